from decimal import Decimal

import pytest
from hypothesis import given, settings, strategies

from apps.core.models import AMOUNT_LIMIT
from apps.core.money import allocate_total, round_amount

AMOUNTS = strategies.decimals(-AMOUNT_LIMIT, AMOUNT_LIMIT, places=8)


@pytest.mark.parametrize(
    ("amount", "decimal_places", "expected"),
    [
        ("0.005", 2, "0.01"),
        ("-0.005", 2, "-0.01"),
        ("-0.004", 2, "0.00"),
        ("1500.5", 0, "1501"),
        ("0.00012345", 8, "0.00012345"),
        ("999999999999999.99499999", 2, "999999999999999.99"),
    ],
)
def test_amount_rounds_half_away_from_zero(amount, decimal_places, expected):
    assert f"{round_amount(Decimal(amount), decimal_places):f}" == expected


def test_largest_remainder_receives_the_missing_minor_unit():
    amounts = {"a": Decimal("0.333"), "b": Decimal("0.334"), "c": Decimal("0.333")}

    allocated = allocate_total(Decimal(1), amounts, 2)

    assert allocated == {"a": Decimal("0.33"), "b": Decimal("0.34"), "c": Decimal("0.33")}


@settings(derandomize=True, deadline=None)
@given(strategies.lists(AMOUNTS, max_size=20), strategies.integers(0, 8))
def test_allocation_matches_the_total_within_one_minor_unit_a_row(amounts, decimal_places):
    total = round_amount(sum(amounts, Decimal()), decimal_places)

    allocated = allocate_total(total, dict(enumerate(amounts)), decimal_places)

    assert sum(allocated.values()) == total
    for index, amount in enumerate(amounts):
        assert abs(allocated[index] - amount) < Decimal(10) ** -decimal_places
