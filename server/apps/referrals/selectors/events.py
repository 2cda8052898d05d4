from typing import Any

from django.db.models import IntegerField, OuterRef, QuerySet, Subquery

from apps.core.periods import Period
from apps.partners.models import Partner
from apps.referrals.models import FunnelEvent, ReferralLink


class RowCount(Subquery):
    template = "(SELECT COUNT(*) FROM (%(subquery)s) AS counted)"
    output_field = IntegerField()


def filter_events(*, partner: Partner, link: ReferralLink | None) -> QuerySet[FunnelEvent]:
    """Filter by partner or by link, never both: each has its own covering index.

    `link` must belong to `partner`; `get_link` guarantees it.
    """
    return (
        FunnelEvent.objects.filter(link=link)
        if link
        else FunnelEvent.objects.filter(partner=partner)
    )


def filter_by_period(events: QuerySet[FunnelEvent], period: Period) -> QuerySet[FunnelEvent]:
    return events.filter(at__gte=period.start, at__lt=period.end)


def select_clients(events: QuerySet[FunnelEvent]) -> QuerySet[FunnelEvent, Any]:
    """Counting these rows uses the index order, whereas `COUNT(DISTINCT)` always sorts."""
    return events.values("client_ref").distinct()


def build_link_client_count(stage: str, period: Period | None = None) -> RowCount:
    """Return an annotation for a link queryset: its distinct clients at `stage`."""
    events = FunnelEvent.objects.filter(link=OuterRef("id"), stage=stage)
    return RowCount(select_clients(filter_by_period(events, period) if period else events))
