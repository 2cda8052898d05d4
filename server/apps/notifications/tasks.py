import time

from celery import shared_task

from apps.notifications.services.delivery import delete_expired_deliveries, send_next_delivery
from apps.notifications.services.outbox import process_status_changes

MAX_RUN_SECONDS = 10


@shared_task
def deliver_notifications() -> None:
    """Work through status changes and due deliveries. Overlapping runs share a backlog.

    A run ends after `MAX_RUN_SECONDS`, so that a backlog does not starve other tasks.
    """
    deadline = time.monotonic() + MAX_RUN_SECONDS
    delete_expired_deliveries()
    while time.monotonic() < deadline:
        change_count = process_status_changes()
        if change_count == 0 and not send_next_delivery():
            return
