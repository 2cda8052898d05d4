"""The CSV statement: one row per commission, with its unrounded amount."""

import csv
import tempfile
from collections.abc import AsyncIterator
from decimal import Decimal
from typing import IO

from apps.core.periods import Period
from apps.core.selectors import get_decimal_places_by_currency
from apps.earnings.models import CommissionType
from apps.earnings.selectors.commissions import filter_commissions
from apps.partners.models import Partner

HEADER = [
    "Date",
    "Type",
    "Platform",
    "Link",
    "Campaign",
    "Amount",
    "Currency",
    "Reference",
    "Payout reference",
    "Note",
]
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
BYTE_ORDER_MARK = "\ufeff"
CHUNK_LENGTH = 64 * 1024


def write_statement(*, partner: Partner, period: Period) -> IO[str]:
    """Write to a temporary file, so that a slow download holds no database connection."""
    rows = (
        filter_commissions(partner=partner, period=period)
        .order_by("period_date", "id")
        .values_list(
            "period_date",
            "type",
            "amount",
            "currency",
            "platform",
            "link__label",
            "link__campaign",
            "external_id",
            "payout__external_id",
            "note",
        )
    )
    decimal_places = get_decimal_places_by_currency()
    type_names = dict(CommissionType.choices)
    file = tempfile.TemporaryFile("w+", encoding="utf-8", newline="")  # noqa: SIM115
    # Without the mark, Excel reads the file in the system code page.
    file.write(BYTE_ORDER_MARK)
    writer = csv.writer(file)
    writer.writerow(HEADER)
    for period_date, commission_type, amount, currency, *texts in rows.iterator(chunk_size=5000):
        platform, label, campaign, *references = map(_escape_formula, texts)
        type_name = type_names[commission_type]
        amount_text = _format_amount(amount, decimal_places[currency])
        writer.writerow(
            [period_date, type_name, platform, label, campaign, amount_text, currency, *references]
        )
    file.seek(0)
    return file


async def stream_file(file: IO[str]) -> AsyncIterator[str]:
    with file:
        while chunk := file.read(CHUNK_LENGTH):
            yield chunk


def _escape_formula(text: str | None) -> str:
    return f"'{text}" if text and text.startswith(FORMULA_PREFIXES) else text or ""


def _format_amount(amount: Decimal, decimal_places: int) -> str:
    """Drop trailing zeros, but keep the currency's own decimal places."""
    integer_part, _, fraction = f"{amount:f}".partition(".")
    fraction = fraction.rstrip("0").ljust(decimal_places, "0")
    return f"{integer_part}.{fraction}" if fraction else integer_part
