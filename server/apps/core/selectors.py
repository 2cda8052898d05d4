from collections import defaultdict
from collections.abc import Iterable, Mapping
from decimal import Decimal

from apps.core.models import Currency
from apps.core.money import Key, Money, allocate_total, round_amount


def get_decimal_places_by_currency() -> dict[str, int]:
    return dict(Currency.objects.values_list("code", "decimal_places"))


def round_totals(totals: Mapping[str, Decimal], decimal_places: Mapping[str, int]) -> list[Money]:
    """Round each currency's total. The largest figure comes first."""
    rounded_totals = [
        Money(currency, round_amount(total, decimal_places[currency]))
        for currency, total in totals.items()
    ]
    return sorted(rounded_totals, key=lambda money: (-abs(money.amount), money.currency))


def allocate_by_currency(
    rows: Iterable[tuple[str, Key, Decimal]],
) -> tuple[list[Money], dict[Key, list[Money]]]:
    """Return each currency's rounded total, and each key's shares, which add up to those totals.

    `rows` holds one sum for each currency and key. Its order breaks ties between equal remainders.
    """
    sums: dict[str, dict[Key, Decimal]] = defaultdict(dict)
    for currency, key, amount in rows:
        sums[currency][key] = amount

    decimal_places = get_decimal_places_by_currency()
    totals = round_totals(
        {currency: sum(amounts.values(), Decimal()) for currency, amounts in sums.items()},
        decimal_places,
    )
    shares: dict[Key, list[Money]] = {}
    for total in totals:
        amounts = allocate_total(total.amount, sums[total.currency], decimal_places[total.currency])
        for key, amount in amounts.items():
            shares.setdefault(key, []).append(Money(total.currency, amount))
    return totals, shares
