from decimal import Decimal

from apps.core.formatting import format_money
from apps.core.money import Money
from apps.toolkit.models import SPONSORSHIP_CURRENCY


def format_sponsorship_cap(cap: Decimal) -> str:
    return format_money(Money(SPONSORSHIP_CURRENCY, cap)).removesuffix(".00")
