from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.partners.models import Partner
from apps.partners.services import lock_partner
from apps.toolkit.models import ContentItem, SavedContent
from apps.toolkit.selectors.content import get_published_content


@transaction.atomic
def save_content(*, partner: Partner, content_id: UUID) -> None:
    lock_partner(partner=partner)
    content = get_published_content(content_id=content_id)
    SavedContent.objects.get_or_create(partner=partner, content=content)


def unsave_content(*, partner: Partner, content_id: UUID) -> None:
    get_object_or_404(SavedContent, partner=partner, content_id=content_id).delete()


def publish_drafts(*, items: QuerySet[ContentItem]) -> None:
    """Published and scheduled items keep their publication time."""
    items.filter(published_at=None).update(published_at=timezone.now())
