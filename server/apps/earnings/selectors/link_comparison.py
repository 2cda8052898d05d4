from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Sum

from apps.core.money import Money
from apps.core.periods import Period
from apps.core.selectors import allocate_by_currency
from apps.earnings.selectors.commissions import filter_commissions
from apps.partners.models import Partner
from apps.referrals.models import EventStage
from apps.referrals.selectors.events import build_link_client_count
from apps.referrals.selectors.links import list_links


@dataclass(frozen=True)
class LinkComparison:
    period: Period
    currencies: list[str]
    results: list[dict[str, Any]]


def compare_links(*, partner: Partner, period: Period) -> LinkComparison:
    commissions = filter_commissions(partner=partner, period=period)
    sums = commissions.values_list("currency", "link").annotate(Sum("amount")).order_by("link_id")
    earnings_by_link: dict[UUID | None, list[Money]]
    totals, earnings_by_link = allocate_by_currency(sums)

    links = list_links(partner=partner).values(
        "id",
        "label",
        "campaign",
        "archived",
        "is_default",
        click_count=build_link_client_count(EventStage.CLICK, period),
        signup_count=build_link_client_count(EventStage.SIGNUP, period),
        depositor_count=build_link_client_count(EventStage.DEPOSIT, period),
        first_trade_count=build_link_client_count(EventStage.FIRST_TRADE, period),
    )
    results = [{**link, "earnings": earnings_by_link.get(link["id"], [])} for link in links]
    return LinkComparison(period, [total.currency for total in totals], results)
