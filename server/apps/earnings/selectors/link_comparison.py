from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import Sum

from apps.core.money import Money, allocate_total, round_amount
from apps.core.periods import Period
from apps.core.selectors import get_decimal_places_by_currency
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
    earnings_by_link: dict[UUID | None, list[Money]] = defaultdict(list)
    decimal_places = get_decimal_places_by_currency()
    sums = _sum_commissions_by_link(partner, period)
    totals = {currency: sum(amounts.values(), Decimal()) for currency, amounts in sums.items()}
    currencies = sorted(totals, key=lambda currency: (-abs(totals[currency]), currency))
    for currency in currencies:
        places = decimal_places[currency]
        amounts = allocate_total(round_amount(totals[currency], places), sums[currency], places)
        for link_id, amount in amounts.items():
            earnings_by_link[link_id].append(Money(currency, amount))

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
    results = [{**link, "earnings": earnings_by_link[link["id"]]} for link in links]
    return LinkComparison(period, currencies, results)


def _sum_commissions_by_link(
    partner: Partner, period: Period
) -> dict[str, dict[UUID | None, Decimal]]:
    commissions = filter_commissions(partner=partner, period=period)
    rows = commissions.values_list("currency", "link").annotate(Sum("amount")).order_by("link_id")
    sums: dict[str, dict[UUID | None, Decimal]] = defaultdict(dict)
    for currency, link_id, amount in rows:
        sums[currency][link_id] = amount
    return sums
