"""Apple Push Notification service, with token-based authentication."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus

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

# Apple refuses a provider token older than 60 minutes, and renewals less than 20 minutes apart.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=50)
# Apple's documented delay before a request that got a 5xx status is repeated.
SERVER_ERROR_DELAY = timedelta(minutes=15)


class ApnsGateway(Gateway):
    def is_configured(self) -> bool:
        return bool(settings.APNS_PRIVATE_KEY)

    def post_notification(self, delivery: PushDelivery) -> None:
        alert = {"title": delivery.title, "body": delivery.body}
        response = post_request(
            f"{settings.APNS_BASE_URL}/3/device/{delivery.push_token.token}",
            headers={
                "authorization": f"bearer {_get_provider_token()}",
                "apns-collapse-id": str(delivery.notification_id),
                "apns-expiration": str(int(delivery.expires_at.timestamp())),
                "apns-priority": "10",
                "apns-push-type": "alert",
                "apns-topic": settings.APNS_TOPIC,
            },
            json={"aps": {"alert": alert, "sound": "default"}, **build_payload(delivery)},
        )
        if response.status_code == HTTPStatus.OK:
            return
        error = _parse_error(response)
        if isinstance(error, ExpiredCredentialError):
            cache.delete(_get_cache_key())
        raise error


def _get_cache_key() -> str:
    return f"apns-provider-token:{settings.APNS_TEAM_ID}:{settings.APNS_KEY_ID}"


def _get_provider_token() -> str:
    lifetime_seconds = int(PROVIDER_TOKEN_LIFETIME.total_seconds())
    return str(cache.get_or_set(_get_cache_key(), _sign_provider_token, lifetime_seconds))


def _sign_provider_token() -> str:
    return jwt.encode(
        {"iss": settings.APNS_TEAM_ID, "iat": timezone.now()},
        jwt.Key.load(settings.APNS_PRIVATE_KEY, "ES256"),
        algorithm="ES256",
        headers={"kid": settings.APNS_KEY_ID},
    )


def _parse_error(response: httpx.Response) -> GatewayError:
    body = parse_json_body(response)
    reason = body.get("reason", "")
    message = f"APNs {response.status_code} {reason}".strip()
    if response.is_server_error:
        return RetryableError(message, minimum_delay=SERVER_ERROR_DELAY)
    match reason:
        case "Unregistered" | "ExpiredToken" if "timestamp" in body:
            invalid_since = datetime.fromtimestamp(body["timestamp"] / 1000, UTC)
            return InvalidTokenError(message, invalid_since=invalid_since)
        case "Unregistered" | "ExpiredToken" | "BadDeviceToken" | "DeviceTokenNotForTopic":
            return InvalidTokenError(message)
        case "ExpiredProviderToken":
            return ExpiredCredentialError(message)
        case "TooManyRequests" | "IdleTimeout":
            return RetryableError(message)
    return RejectedError(message)
