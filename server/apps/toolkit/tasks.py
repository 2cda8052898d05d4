from celery import shared_task

from apps.toolkit.services.drafting import create_content_drafts


@shared_task
def draft_content_items() -> None:
    create_content_drafts()
