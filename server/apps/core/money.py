"""Exact arithmetic on amounts. Sums happen in SQL or in decimals, never in floats."""

import math
from collections.abc import Hashable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from typing import TypeVar

Key = TypeVar("Key", bound=Hashable)
Exact = TypeVar("Exact", Decimal, Fraction)


@dataclass(frozen=True)
class Money:
    currency: str
    amount: Decimal


def _convert_from_minor_units(minor_units: int, decimal_places: int) -> Decimal:
    return Decimal(f"{minor_units}e-{decimal_places}")


def round_amount(amount: Decimal | Fraction, decimal_places: int) -> Decimal:
    """Round half away from zero."""
    minor_units = math.floor(abs(Fraction(amount)) * 10**decimal_places + Fraction(1, 2))
    return _convert_from_minor_units(minor_units if amount >= 0 else -minor_units, decimal_places)


def allocate_total(
    total: Decimal, amounts: Mapping[Key, Exact], decimal_places: int
) -> dict[Key, Decimal]:
    """Round `amounts` by largest remainder so that they add up to the rounded `total`."""
    scale: int = 10**decimal_places
    minor_units = {key: math.floor(amount * scale) for key, amount in amounts.items()}
    remainders = {key: amount * scale - minor_units[key] for key, amount in amounts.items()}
    shortfall = int(total * scale) - sum(minor_units.values())
    for key in sorted(remainders, key=remainders.__getitem__, reverse=True)[:shortfall]:
        minor_units[key] += 1
    return {
        key: _convert_from_minor_units(units, decimal_places) for key, units in minor_units.items()
    }
