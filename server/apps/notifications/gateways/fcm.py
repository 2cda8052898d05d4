"""Firebase Cloud Messaging, HTTP v1, with a service account."""

from datetime import timedelta
from http import HTTPStatus
from typing import Any

import httpx
import jwt
from django.conf import settings
from django.core.cache import cache
from django.utils import timezone

from apps.notifications.gateways.base import (
    ExpiredCredentialError,
    Gateway,
    GatewayError,
    InvalidTokenError,
    RejectedError,
    RetryableError,
    build_payload,
    parse_json_body,
    post_request,
)
from apps.notifications.models import PushDelivery

SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ACCESS_TOKEN_MARGIN_SECONDS = 60
DEFAULT_QUOTA_DELAY = timedelta(seconds=60)


class FcmGateway(Gateway):
    def is_configured(self) -> bool:
        return bool(settings.FCM_SERVICE_ACCOUNT)

    def post_notification(self, delivery: PushDelivery) -> None:
        project_id = settings.FCM_SERVICE_ACCOUNT["project_id"]
        response = post_request(
            f"{settings.FCM_BASE_URL}/v1/projects/{project_id}/messages:send",
            headers={"authorization": f"Bearer {_get_access_token()}"},
            json={"message": _build_message(delivery)},
        )
        if response.status_code == HTTPStatus.OK:
            return
        error = _parse_error(response)
        if isinstance(error, ExpiredCredentialError):
            cache.delete(_get_cache_key())
        raise error


def _build_message(delivery: PushDelivery) -> dict[str, Any]:
    """Return a data-only message: Android shows a `notification` block without running the app."""
    ttl_seconds = max(0, int((delivery.expires_at - timezone.now()).total_seconds()))
    return {
        "token": delivery.push_token.token,
        "data": build_payload(delivery),
        "android": {"priority": "high", "ttl": f"{ttl_seconds}s"},
    }


def _get_cache_key() -> str:
    return f"fcm-access-token:{settings.FCM_SERVICE_ACCOUNT['client_email']}"


def _get_access_token() -> str:
    if access_token := cache.get(_get_cache_key()):
        return str(access_token)
    response = post_request(
        settings.FCM_SERVICE_ACCOUNT["token_uri"],
        data={"grant_type": GRANT_TYPE, "assertion": _sign_assertion()},
    )
    body = parse_json_body(response)
    if "access_token" not in body:
        message = f"Google token endpoint {response.status_code} {body.get('error', '')}"
        raise RetryableError(message.strip())
    lifetime_seconds = body["expires_in"] - ACCESS_TOKEN_MARGIN_SECONDS
    cache.set(_get_cache_key(), body["access_token"], lifetime_seconds)
    return str(body["access_token"])


def _sign_assertion() -> str:
    account = settings.FCM_SERVICE_ACCOUNT
    issued_at = timezone.now()
    claims = {
        "iss": account["client_email"],
        "aud": account["token_uri"],
        "scope": SCOPE,
        "iat": issued_at,
        "exp": issued_at + timedelta(hours=1),
    }
    return jwt.encode(claims, jwt.Key.load(account["private_key"], "RS256"), algorithm="RS256")


def _parse_error(response: httpx.Response) -> GatewayError:
    details = parse_json_body(response).get("error", {}).get("details", [])
    error_code = next((detail["errorCode"] for detail in details if "errorCode" in detail), "")
    invalid_fields = [
        violation.get("field")
        for detail in details
        for violation in detail.get("fieldViolations", [])
    ]
    message = f"FCM {response.status_code} {error_code}".strip()
    if error_code in ("UNREGISTERED", "SENDER_ID_MISMATCH") or "message.token" in invalid_fields:
        return InvalidTokenError(message)
    if response.status_code == HTTPStatus.UNAUTHORIZED and not error_code:
        return ExpiredCredentialError(message)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        delay = _parse_retry_after(response) or DEFAULT_QUOTA_DELAY
        return RetryableError(message, minimum_delay=delay)
    if response.is_server_error:
        return RetryableError(message, minimum_delay=_parse_retry_after(response))
    return RejectedError(message)


def _parse_retry_after(response: httpx.Response) -> timedelta:
    seconds = response.headers.get("retry-after", "")
    return timedelta(seconds=int(seconds) if seconds.isdecimal() else 0)
