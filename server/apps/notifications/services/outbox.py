"""Turns the status changes that the triggers record into one delivery per device."""

from django.db import transaction

from apps.notifications.models import PushDelivery, StatusChange
from apps.notifications.selectors import find_current_target, list_recipient_tokens
from apps.notifications.wording import build_notification_text

BATCH_SIZE = 100


@transaction.atomic
def process_status_changes() -> int:
    """Process the oldest batch that no other worker holds, and return its size."""
    changes = list(
        StatusChange.objects.select_for_update(of=["self"], skip_locked=True)
        .select_related("partner")
        .order_by("created_at")[:BATCH_SIZE]
    )
    for change in changes:
        _replace_deliveries(change)
    StatusChange.objects.filter(id__in=[change.id for change in changes]).delete()
    return len(changes)


def _replace_deliveries(change: StatusChange) -> None:
    target = find_current_target(change=change)
    if target is None:
        return
    # An unsent notification of an earlier status would now be wrong.
    PushDelivery.objects.filter(target_id=change.target_id).delete()
    text = build_notification_text(target)
    if text is None:
        return
    PushDelivery.objects.bulk_create(
        PushDelivery(
            push_token=push_token,
            notification_id=change.id,
            kind=change.kind,
            target_id=change.target_id,
            title=text.title,
            body=text.body,
        )
        for push_token in list_recipient_tokens(partner=change.partner, kind=change.kind)
    )
