"""Sends the outbox. A delivery is deleted only after its outcome is known."""

import random
from datetime import datetime, timedelta

import structlog
from django.db import transaction
from django.utils import timezone

from apps.notifications.gateways import GATEWAYS, list_configured_platforms
from apps.notifications.gateways.base import InvalidTokenError, RejectedError, RetryableError
from apps.notifications.models import DELIVERY_LIFETIME, PushDelivery, PushToken
from apps.notifications.selectors import is_deliverable

# How long a claimed delivery is hidden from other workers, and so how late a crash makes it.
LEASE_DURATION = timedelta(seconds=60)
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=15)
MAX_JITTER_FACTOR = 1.25

logger = structlog.get_logger(__name__)


def send_next_delivery() -> bool:
    """Attempt the delivery that has been due longest. Return False if none is due."""
    delivery = claim_next_delivery()
    if delivery is None:
        return False
    # A queryset, because a sign-out may delete the row during the request.
    row = PushDelivery.objects.filter(id=delivery.id)
    with structlog.contextvars.bound_contextvars(
        notification_id=str(delivery.notification_id), attempt_count=delivery.attempt_count
    ):
        try:
            if is_deliverable(delivery=delivery):
                _send_delivery(delivery)
        except RetryableError as error:
            logger.warning("push_deferred", reason=str(error))
            delay = compute_retry_delay(delivery.attempt_count, error.minimum_delay)
            row.update(next_attempt_at=timezone.now() + delay, last_error=str(error))
        else:
            row.delete()
    return True


@transaction.atomic
def claim_next_delivery() -> PushDelivery | None:
    """Lease a due delivery, so that no row lock is held during the request to the gateway."""
    now = timezone.now()
    delivery = (
        PushDelivery.objects.select_for_update(of=["self"], skip_locked=True)
        .select_related("push_token")
        .filter(next_attempt_at__lte=now, push_token__platform__in=list_configured_platforms())
        .order_by("next_attempt_at")
        .first()
    )
    if delivery is not None:
        delivery.attempt_count += 1
        delivery.next_attempt_at = now + LEASE_DURATION
        delivery.save(update_fields=["attempt_count", "next_attempt_at"])
    return delivery


def compute_retry_delay(attempt_count: int, minimum_delay: timedelta) -> timedelta:
    multiplier: int = min(2 ** (attempt_count - 1), MAX_RETRY_DELAY // FIRST_RETRY_DELAY)
    return max(FIRST_RETRY_DELAY * multiplier, minimum_delay) * random.uniform(1, MAX_JITTER_FACTOR)


def delete_expired_deliveries() -> None:
    expired = PushDelivery.objects.filter(created_at__lt=timezone.now() - DELIVERY_LIFETIME)
    delivery_count, _ = expired.delete()
    if delivery_count:
        logger.error("push_expired", delivery_count=delivery_count)


def _send_delivery(delivery: PushDelivery) -> None:
    """Return once the outcome is final. Raise `RetryableError` otherwise."""
    try:
        GATEWAYS[delivery.push_token.platform].send_notification(delivery)
    except InvalidTokenError as error:
        logger.warning("push_token_invalid", reason=str(error))
        _delete_invalid_token(delivery.push_token, error.invalid_since)
    except RejectedError as error:
        logger.error("push_rejected", reason=str(error))
    else:
        logger.info("push_sent", platform=delivery.push_token.platform)


def _delete_invalid_token(push_token: PushToken, invalid_since: datetime | None) -> None:
    """Delete `push_token` unless the device has registered again since it became invalid."""
    PushToken.objects.filter(
        id=push_token.id, registered_at__lte=invalid_since or push_token.registered_at
    ).delete()
