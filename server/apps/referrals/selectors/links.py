from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from apps.partners.models import Partner
from apps.referrals.models import EventStage, ReferralLink
from apps.referrals.selectors.events import build_link_client_count


def list_links(*, partner: Partner) -> QuerySet[ReferralLink]:
    return ReferralLink.objects.filter(partner=partner).order_by("-is_default", "-created_at", "id")


def list_links_with_counts(*, partner: Partner) -> QuerySet[ReferralLink]:
    """Add the all-time `click_count` and `signup_count`, both in distinct clients."""
    return list_links(partner=partner).annotate(
        click_count=build_link_client_count(EventStage.CLICK),
        signup_count=build_link_client_count(EventStage.SIGNUP),
    )


def get_link(*, partner: Partner, link_id: UUID) -> ReferralLink:
    return get_object_or_404(list_links(partner=partner), id=link_id)


def get_default_link(*, partner: Partner) -> ReferralLink:
    return list_links(partner=partner).get(is_default=True)
