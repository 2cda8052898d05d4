from collections.abc import Mapping
from decimal import Decimal

from apps.core.models import Currency
from apps.core.money import Money, round_amount


def get_decimal_places_by_currency() -> dict[str, int]:
    return dict(Currency.objects.values_list("code", "decimal_places"))


def round_totals(totals: Mapping[str, Decimal], decimal_places: Mapping[str, int]) -> list[Money]:
    """Round each currency's total. The largest figure comes first."""
    rounded_totals = [
        Money(currency, round_amount(total, decimal_places[currency]))
        for currency, total in totals.items()
    ]
    return sorted(rounded_totals, key=lambda money: (-abs(money.amount), money.currency))
