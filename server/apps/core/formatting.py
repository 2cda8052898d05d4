"""Dates and amounts in the text that partners and staff read."""

from datetime import date
from decimal import Decimal

from apps.core.models import Currency
from apps.core.money import Money, round_amount

CURRENCY_SYMBOLS = {"USD": "$", "EUR": "€", "GBP": "£", "JPY": "¥"}


def format_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def format_money(money: Money) -> str:
    """Write a rounded amount as the app does, such as `$1,200.50` or `0.00012345 BTC`."""
    sign = "−" if money.amount < 0 else ""
    digits = f"{money.amount.copy_abs():,f}"
    symbol = CURRENCY_SYMBOLS.get(money.currency)
    return f"{sign}{symbol}{digits}" if symbol else f"{sign}{digits} {money.currency}"


def format_amount_with_code(amount: Decimal, currency: Currency) -> str:
    """Round a stored amount and write it as `1,200.50 USD`."""
    return f"{round_amount(amount, currency.decimal_places):,f} {currency.code}"
