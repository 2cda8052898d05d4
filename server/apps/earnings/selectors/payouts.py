from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from django.db.models import Count, Max, Min, QuerySet, Sum
from django.shortcuts import get_object_or_404

from apps.core.money import Money
from apps.core.selectors import get_decimal_places_by_currency, round_totals
from apps.earnings.models import Commission, Payout, PayoutStatus
from apps.partners.models import Partner

PAYOUT_ORDERING = ("-created_at", "id")
COMMISSION_ORDERING = ("-id",)


def list_payouts(*, partner: Partner) -> QuerySet[Payout]:
    payouts = Payout.objects.filter(partner=partner).select_related("currency")
    return payouts.order_by(*PAYOUT_ORDERING)


def get_payout(*, partner: Partner, payout_id: UUID) -> Payout:
    """Add the count and the date range of the commissions that the payout covers."""
    payouts = list_payouts(partner=partner).annotate(
        commission_count=Count("commission"),
        first_commission_date=Min("commission__period_date"),
        last_commission_date=Max("commission__period_date"),
    )
    return get_object_or_404(payouts, id=payout_id)


def list_payout_commissions(*, partner: Partner, payout_id: UUID) -> QuerySet[Commission]:
    payout = get_object_or_404(list_payouts(partner=partner), id=payout_id)
    return Commission.objects.filter(payout=payout).select_related("currency")


def get_unpaid_balances(*, partner: Partner) -> list[Money]:
    """Return all commissions less pending and credited payouts, for each non-zero currency."""
    commissions = Commission.objects.filter(partner=partner)
    payouts = Payout.objects.filter(partner=partner).exclude(status=PayoutStatus.FAILED)
    balances: dict[str, Decimal] = defaultdict(Decimal)
    balances.update(commissions.values_list("currency").annotate(Sum("amount")))
    for currency, paid in payouts.values_list("currency").annotate(Sum("amount")):
        balances[currency] -= paid
    rounded_balances = round_totals(balances, get_decimal_places_by_currency())
    return [money for money in rounded_balances if money.amount]
