"""A stand-in for APNs, written from Apple's description of requests and of each `reason`."""

import json
import re
import time
import uuid

import httpx
import jwt
from django.conf import settings

from dev.server.push.credentials import derive_public_key
from dev.server.push.devices import devices

BUNDLE_ID = "com.tributary.partners"
MAX_PAYLOAD_BYTES = 4096
MAX_COLLAPSE_ID_BYTES = 64
MAX_PROVIDER_TOKEN_AGE_SECONDS = 3600


class ApnsError(Exception):
    def __init__(self, status_code: int, reason: str, **fields: int) -> None:
        self.response = httpx.Response(status_code, json={"reason": reason, **fields})


def handle_apns_request(request: httpx.Request) -> httpx.Response:
    try:
        device_token = _parse_device_token(request)
        _validate_provider_token(request.headers)
        _validate_headers(request.headers)
        _validate_payload(request.content)
        _validate_device_state(device_token)
    except ApnsError as error:
        return error.response
    apns_id = str(uuid.uuid4())
    collapse_id = request.headers.get("apns-collapse-id", apns_id)
    devices[device_token].receive_payload(collapse_id, json.loads(request.content))
    return httpx.Response(200, headers={"apns-id": apns_id})


def _parse_device_token(request: httpx.Request) -> str:
    if request.method != "POST":
        raise ApnsError(405, "MethodNotAllowed")
    _, separator, device_token = request.url.path.partition("/3/device/")
    if not separator:
        raise ApnsError(404, "BadPath")
    if not re.fullmatch(r"([0-9a-fA-F]{2}){32,100}", device_token):
        raise ApnsError(400, "BadDeviceToken")
    return device_token


def _validate_provider_token(headers: httpx.Headers) -> None:
    scheme, _, token = headers.get("authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise ApnsError(403, "MissingProviderToken")
    try:
        claims = jwt.decode(
            token,
            derive_public_key(settings.APNS_PRIVATE_KEY, "ES256"),
            algorithms=["ES256"],
            issuer=settings.APNS_TEAM_ID,
            options={"require": ["iss", "iat"]},
        )
    except jwt.InvalidTokenError as error:
        raise ApnsError(403, "InvalidProviderToken") from error
    if jwt.get_unverified_header(token).get("kid") != settings.APNS_KEY_ID:
        raise ApnsError(403, "InvalidProviderToken")
    if time.time() - claims["iat"] > MAX_PROVIDER_TOKEN_AGE_SECONDS:
        raise ApnsError(403, "ExpiredProviderToken")


def _validate_headers(headers: httpx.Headers) -> None:
    if "apns-topic" not in headers:
        raise ApnsError(400, "MissingTopic")
    if headers["apns-topic"] != BUNDLE_ID:
        raise ApnsError(400, "DeviceTokenNotForTopic")
    if headers.get("apns-push-type") != "alert":
        raise ApnsError(400, "InvalidPushType")
    if headers.get("apns-priority", "10") not in ("1", "5", "10"):
        raise ApnsError(400, "BadPriority")
    if not headers.get("apns-expiration", "0").isdecimal():
        raise ApnsError(400, "BadExpirationDate")
    if len(headers.get("apns-collapse-id", "").encode()) > MAX_COLLAPSE_ID_BYTES:
        raise ApnsError(400, "BadCollapseId")


def _validate_payload(content: bytes) -> None:
    if len(content) > MAX_PAYLOAD_BYTES:
        raise ApnsError(413, "PayloadTooLarge")
    try:
        json.loads(content)["aps"]["alert"]
    except (KeyError, TypeError, ValueError) as error:
        raise ApnsError(400, "PayloadEmpty") from error


def _validate_device_state(device_token: str) -> None:
    device = devices[device_token]
    match device.state:
        case "uninstalled":
            raise ApnsError(410, "Unregistered", timestamp=device.state_changed_at_ms)
        case "throttled":
            raise ApnsError(429, "TooManyRequests")
        case "outage":
            raise ApnsError(503, "ServiceUnavailable")
