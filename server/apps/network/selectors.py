from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import (
    Case,
    F,
    Func,
    JSONField,
    OuterRef,
    QuerySet,
    Subquery,
    Sum,
    TextChoices,
    TextField,
    Value,
    When,
    Window,
)
from django.db.models.functions import Cast, Coalesce, Greatest, Lower, RowNumber
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.core.models import create_amount_field
from apps.core.money import Money
from apps.core.periods import Period
from apps.core.selectors import allocate_by_currency
from apps.earnings.models import CommissionType
from apps.earnings.selectors.commissions import filter_commissions
from apps.partners.models import Partner, TierRule
from apps.partners.selectors import get_tier_progress, list_tier_rules
from apps.referrals.models import FunnelEvent
from apps.referrals.selectors.events import RowCount, select_clients
from apps.referrals.selectors.kpis import filter_active_client_events


class SubPartnerSort(TextChoices):
    COMMISSION = "commission"
    ACTIVE_CLIENTS = "active_clients"
    TIER = "tier"
    NAME = "name"
    NEWEST = "newest"


@dataclass(frozen=True)
class NetworkSummary:
    """Per currency, the sub-partners' and the unattributed commissions add up to `commissions`."""

    period: Period
    sub_partner_count: int
    commissions: list[Money]
    commissions_by_sub_partner: dict[UUID, list[Money]]
    unattributed_commissions: list[Money]


def list_sub_partners(*, partner: Partner) -> QuerySet[Partner]:
    return Partner.objects.filter(master=partner, deleted_at__isnull=True)


def get_network_summary(*, partner: Partner, period: Period) -> NetworkSummary:
    """Return the network commissions of the master `partner`, largest currency total first."""
    totals, commissions_by_id = allocate_by_currency(
        _sum_commissions_by_sub_partner(partner, period)
    )
    return NetworkSummary(
        period=period,
        sub_partner_count=list_sub_partners(partner=partner).count(),
        commissions=totals,
        commissions_by_sub_partner={key: value for key, value in commissions_by_id.items() if key},
        unattributed_commissions=commissions_by_id.get(None, []),
    )


def search_sub_partners(
    *, partner: Partner, summary: NetworkSummary, search: str, sort: str, currency: str | None
) -> QuerySet[Partner]:
    """Annotate `active_client_count` and `position`, the row's index from 1 under `sort`.

    Pages are cut by `position`, which is unique and of one type whatever the sort key is.
    `currency` selects the commissions that `SubPartnerSort.COMMISSION` compares.
    """
    sub_partners = _list_sub_partners_with_counts(partner)
    for word in search.split():
        sub_partners = sub_partners.filter(display_name__unaccent__icontains=word)
    name = Lower("display_name__unaccent")
    sort_keys: dict[str, Any] = {
        SubPartnerSort.COMMISSION: _build_commission_lookup(summary, currency).desc(),
        SubPartnerSort.ACTIVE_CLIENTS: F("active_client_count").desc(),
        SubPartnerSort.TIER: _build_effective_points().desc(),
        SubPartnerSort.NAME: name,
        SubPartnerSort.NEWEST: F("created_at").desc(),
    }
    return sub_partners.annotate(
        position=Window(RowNumber(), order_by=[sort_keys[sort], name, "id"])
    )


def get_sub_partner(*, partner: Partner, sub_partner_id: UUID) -> Partner:
    return get_object_or_404(_list_sub_partners_with_counts(partner), id=sub_partner_id)


def describe_sub_partners(
    *, sub_partners: list[Any], summary: NetworkSummary
) -> list[dict[str, Any]]:
    """Return the only fields that a master may see. Each row needs `active_client_count`."""
    rules = list_tier_rules()
    return [
        {
            "id": sub_partner.id,
            "display_name": sub_partner.display_name,
            "tier": get_tier_progress(partner=sub_partner, rules=rules).current.tier,
            "sign_up_date": timezone.localdate(sub_partner.created_at),
            "active_client_count": sub_partner.active_client_count,
            "commissions": summary.commissions_by_sub_partner.get(sub_partner.id, []),
        }
        for sub_partner in sub_partners
    ]


def _list_sub_partners_with_counts(partner: Partner) -> QuerySet[Partner]:
    events = filter_active_client_events(FunnelEvent.objects.filter(partner=OuterRef("id")))
    return list_sub_partners(partner=partner).annotate(
        active_client_count=RowCount(select_clients(events))
    )


def _sum_commissions_by_sub_partner(
    partner: Partner, period: Period
) -> Iterable[tuple[str, UUID | None, Decimal]]:
    """Return rows of currency, sub-partner id and sum. Any other source has the id `None`."""
    sub_partner_id = Case(
        When(source_partner__in=list_sub_partners(partner=partner), then="source_partner")
    )
    return (
        filter_commissions(partner=partner, period=period)
        .filter(type=CommissionType.NETWORK)
        .annotate(sub_partner_id=sub_partner_id)
        .values_list("currency", "sub_partner_id")
        .annotate(Sum("amount"))
        .order_by("sub_partner_id")
    )


def _build_commission_lookup(summary: NetworkSummary, currency: str | None) -> Coalesce:
    """Look each row's amount up in `summary`; a subquery would read each row's whole history."""
    amounts_by_id = {
        str(sub_partner_id): str(money.amount)
        for sub_partner_id, commissions in summary.commissions_by_sub_partner.items()
        for money in commissions
        if money.currency == currency
    }
    amount = Func(
        Value(amounts_by_id, JSONField()),
        Cast("id", TextField()),
        function="jsonb_extract_path_text",
    )
    return Coalesce(Cast(amount, create_amount_field()), Decimal(0))


def _build_effective_points() -> Greatest:
    """A stored tier above the points counts as that tier's threshold."""
    stored_tier_rule = TierRule.objects.filter(tier=OuterRef("tier"))
    return Greatest("tier_points", Subquery(stored_tier_rule.values("min_points")))
