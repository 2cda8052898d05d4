from celery import shared_task

from apps.accounts.services.logins import erase_expired_rows, retry_apple_revocations


@shared_task
def erase_expired_logins() -> None:
    erase_expired_rows()
    retry_apple_revocations()
