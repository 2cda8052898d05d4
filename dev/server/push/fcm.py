"""Stand-ins for FCM's HTTP v1 API and for Google's token endpoint."""

import json
import re
import uuid
from http import HTTPStatus
from typing import Any
from urllib.parse import parse_qsl

import httpx
import jwt
from django.conf import settings
from django.core import signing

from dev.server.push.credentials import derive_public_key
from dev.server.push.devices import devices

ACCESS_TOKEN_LIFETIME_SECONDS = 3600
MAX_DATA_BYTES = 4096
MAX_TTL_SECONDS = 28 * 24 * 3600
QUOTA_RETRY_AFTER_SECONDS = 120
MESSAGE_FIELDS = {"android", "apns", "data", "fcm_options", "notification", "token", "webpush"}
RESERVED_DATA_KEY_PATTERN = re.compile(r"from$|message_type$|gcm|google")

access_token_signer = signing.TimestampSigner(salt="fcm-stand-in")


class FcmError(Exception):
    def __init__(self, status_code: int, error_code: str = "", *, field: str = "") -> None:
        details: list[dict[str, Any]] = []
        if error_code:
            detail_type = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
            details.append({"@type": detail_type, "errorCode": error_code})
        if field:
            detail_type = "type.googleapis.com/google.rpc.BadRequest"
            details.append({"@type": detail_type, "fieldViolations": [{"field": field}]})
        error = {"code": status_code, "message": HTTPStatus(status_code).phrase, "details": details}
        headers = {"retry-after": str(QUOTA_RETRY_AFTER_SECONDS)} if status_code == 429 else {}
        self.response = httpx.Response(status_code, headers=headers, json={"error": error})


def handle_token_request(request: httpx.Request) -> httpx.Response:
    form = dict(parse_qsl(request.content.decode()))
    if form.get("grant_type") != "urn:ietf:params:oauth:grant-type:jwt-bearer":
        return httpx.Response(400, json={"error": "unsupported_grant_type"})
    account = settings.FCM_SERVICE_ACCOUNT
    try:
        claims = jwt.decode(
            form.get("assertion", ""),
            derive_public_key(account["private_key"], "RS256"),
            algorithms=["RS256"],
            audience=account["token_uri"],
            issuer=account["client_email"],
            options={"require": ["exp", "iat", "scope"]},
        )
    except jwt.InvalidTokenError:
        return httpx.Response(400, json={"error": "invalid_grant"})
    if claims["exp"] - claims["iat"] > ACCESS_TOKEN_LIFETIME_SECONDS:
        return httpx.Response(400, json={"error": "invalid_grant"})
    if claims["scope"] != "https://www.googleapis.com/auth/firebase.messaging":
        return httpx.Response(400, json={"error": "invalid_scope"})
    body = {
        "access_token": access_token_signer.sign(uuid.uuid4().hex),
        "expires_in": ACCESS_TOKEN_LIFETIME_SECONDS - 1,
        "token_type": "Bearer",
    }
    return httpx.Response(200, json=body)


def handle_send_request(request: httpx.Request) -> httpx.Response:
    project_path = f"projects/{settings.FCM_SERVICE_ACCOUNT['project_id']}"
    try:
        _validate_access_token(request.headers)
        if not request.url.path.endswith(f"/v1/{project_path}/messages:send"):
            raise FcmError(403)
        message = _parse_message(request)
        _validate_data(message.get("data", {}))
        _validate_android_options(message.get("android", {}))
        _validate_device_state(message["token"])
    except FcmError as error:
        return error.response
    message_id = uuid.uuid4().hex
    data = message.get("data", {})
    # The app displays each message under its `notificationId`, so a repeat replaces the first.
    devices[message["token"]].receive_payload(data.get("notificationId", message_id), data)
    return httpx.Response(200, json={"name": f"{project_path}/messages/{message_id}"})


def _require_valid_field(is_valid: bool, field: str) -> None:
    if not is_valid:
        raise FcmError(400, "INVALID_ARGUMENT", field=field)


def _validate_access_token(headers: httpx.Headers) -> None:
    access_token = headers.get("authorization", "").removeprefix("Bearer ")
    try:
        access_token_signer.unsign(access_token, max_age=ACCESS_TOKEN_LIFETIME_SECONDS)
    except signing.BadSignature as error:
        raise FcmError(401) from error


def _parse_message(request: httpx.Request) -> dict[str, Any]:
    try:
        message = dict(json.loads(request.content)["message"])
    except (KeyError, TypeError, ValueError) as error:
        raise FcmError(400, "INVALID_ARGUMENT", field="message") from error
    _require_valid_field(message.keys() <= MESSAGE_FIELDS, "message")
    is_token_valid = re.fullmatch(r"[\w-]+:[\w-]{20,}", str(message.get("token"))) is not None
    _require_valid_field(is_token_valid, "message.token")
    return message


def _validate_data(data: dict[str, Any]) -> None:
    for key, value in data.items():
        is_valid = isinstance(value, str) and not RESERVED_DATA_KEY_PATTERN.match(key)
        _require_valid_field(is_valid, "message.data")
    byte_count = sum(len(f"{key}{value}".encode()) for key, value in data.items())
    _require_valid_field(byte_count <= MAX_DATA_BYTES, "message.data")


def _validate_android_options(options: dict[str, Any]) -> None:
    priority = str(options.get("priority", "normal")).lower()
    _require_valid_field(priority in ("high", "normal"), "message.android.priority")
    ttl = re.fullmatch(r"(\d+)(\.\d+)?s", str(options.get("ttl", "0s")))
    _require_valid_field(ttl is not None and int(ttl[1]) <= MAX_TTL_SECONDS, "message.android.ttl")


def _validate_device_state(device_token: str) -> None:
    match devices[device_token].state:
        case "uninstalled":
            raise FcmError(404, "UNREGISTERED")
        case "throttled":
            raise FcmError(429, "QUOTA_EXCEEDED")
        case "outage":
            raise FcmError(503, "UNAVAILABLE")
