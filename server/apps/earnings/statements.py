"""The CSV statement: one row per commission, with its unrounded amount.

PostgreSQL formats the rows, which is several times quicker than building them in Python.
"""

import codecs
import tempfile
from collections.abc import AsyncIterator
from typing import IO, Any

from django.db import connection
from django.db.models import (
    Case,
    DecimalField,
    F,
    FilteredRelation,
    Func,
    Q,
    TextField,
    Value,
    When,
)
from django.db.models.functions import Greatest, Left
from django.db.models.lookups import In

from apps.core.periods import Period
from apps.earnings.models import CommissionType
from apps.earnings.selectors.commissions import filter_commissions
from apps.partners.models import Partner

FORMULA_PREFIXES = ["=", "+", "-", "@", "\t", "\r", "\n"]
CHUNK_SIZE = 256 * 1024


def _escape_formula(field: str) -> Case:
    """Make a spreadsheet read the cell as text."""
    is_formula = In(Left(field, 1, output_field=TextField()), FORMULA_PREFIXES)
    escaped_text = Func(Value("'"), field, function="concat")
    return Case(When(is_formula, then=escaped_text), default=field, output_field=TextField())


TYPE_NAME = Case(*(When(type=value, then=Value(name)) for value, name in CommissionType.choices))
# Drops trailing zeros, but keeps the currency's own decimal places.
AMOUNT = Func(
    "amount",
    Greatest(Func("amount", function="min_scale"), "currency__decimal_places"),
    function="round",
    output_field=DecimalField(),
)
COLUMNS: dict[str, Any] = {
    "Date": F("period_date"),
    "Type": TYPE_NAME,
    "Platform": _escape_formula("platform"),
    "Link": _escape_formula("own_link__label"),
    "Campaign": _escape_formula("own_link__campaign"),
    "Amount": AMOUNT,
    "Currency": F("currency"),
    "Reference": _escape_formula("external_id"),
    "Payout reference": _escape_formula("own_payout__external_id"),
    "Note": _escape_formula("note"),
}


def write_statement(*, partner: Partner, period: Period) -> IO[bytes]:
    """Write to a temporary file, so that a slow download holds no database connection."""
    # Without the conditions, each join hashes the rows of every partner.
    commissions = filter_commissions(partner=partner, period=period).annotate(
        own_link=FilteredRelation("link", condition=Q(link__partner=partner)),
        own_payout=FilteredRelation("payout", condition=Q(payout__partner=partner)),
    )
    selection = commissions.order_by("period_date", "id").values_list(*COLUMNS.values())
    sql, parameters = selection.query.sql_with_params()
    query = connection.ops.compose_sql(sql, parameters)  # type: ignore[attr-defined]
    file = tempfile.TemporaryFile()  # noqa: SIM115
    # Without the byte order mark, Excel reads the file in the system code page.
    file.write(codecs.BOM_UTF8 + f"{','.join(COLUMNS)}\n".encode())
    with (
        connection.wrap_database_errors,
        connection.cursor() as cursor,
        cursor.copy(f"COPY ({query}) TO STDOUT (FORMAT csv)") as rows,
    ):
        file.writelines(rows)
    file.seek(0)
    return file


async def stream_file(file: IO[bytes]) -> AsyncIterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_SIZE):
            yield chunk
