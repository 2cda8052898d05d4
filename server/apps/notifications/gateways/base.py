from abc import ABC, abstractmethod
from datetime import datetime, timedelta
from functools import cache
from typing import Any

import httpx

from apps.notifications.models import PushDelivery

REQUEST_TIMEOUT = httpx.Timeout(15, connect=5)


class GatewayError(Exception):
    """The gateway did not accept a notification. The message never contains a token."""


class RejectedError(GatewayError):
    """The same request would fail again, but the device token may be valid."""


class RetryableError(GatewayError):
    def __init__(self, message: str, *, minimum_delay: timedelta = timedelta()) -> None:
        super().__init__(message)
        self.minimum_delay = minimum_delay


class ExpiredCredentialError(RetryableError):
    """The gateway refused the cached bearer token, which has been discarded."""


class InvalidTokenError(GatewayError):
    def __init__(self, message: str, *, invalid_since: datetime | None = None) -> None:
        super().__init__(message)
        self.invalid_since = invalid_since


class Gateway(ABC):
    @abstractmethod
    def is_configured(self) -> bool: ...

    @abstractmethod
    def post_notification(self, delivery: PushDelivery) -> None:
        """Make one request. Raise a `GatewayError` unless the gateway accepts it."""

    def send_notification(self, delivery: PushDelivery) -> None:
        try:
            self.post_notification(delivery)
        except ExpiredCredentialError:
            self.post_notification(delivery)


def build_payload(delivery: PushDelivery) -> dict[str, str]:
    """Return the keys that the app reads. FCM accepts only string values."""
    return {
        "notificationId": str(delivery.notification_id),
        "kind": delivery.kind,
        "targetId": str(delivery.target_id),
        "title": delivery.title,
        "body": delivery.body,
    }


@cache
def get_http_client() -> httpx.Client:
    """Return this process's client. APNs requires HTTP/2 and long-lived connections."""
    limits = httpx.Limits(keepalive_expiry=300)
    return httpx.Client(http2=True, timeout=REQUEST_TIMEOUT, limits=limits)


def post_request(url: str, **options: Any) -> httpx.Response:
    try:
        return get_http_client().post(url, **options)
    except httpx.RequestError as error:
        raise RetryableError(f"{type(error).__name__} from {httpx.URL(url).host}") from error


def parse_json_body(response: httpx.Response) -> dict[str, Any]:
    """Return the JSON object in `response`, or an empty one for another body, such as HTML."""
    try:
        body = response.json()
    except ValueError:
        return {}
    return body if isinstance(body, dict) else {}
