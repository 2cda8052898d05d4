"""Commissions per currency, split into groups and into a time series that both match the total."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple, TypeVar

from django.db.models import DateField, F, Func, QuerySet, Sum, TextChoices, TextField, Value
from django.db.models.functions import Cast, Coalesce

from apps.core.money import allocate_total, round_amount
from apps.core.periods import Granularity, Period
from apps.core.selectors import get_decimal_places_by_currency
from apps.earnings.models import Commission, CommissionType
from apps.earnings.selectors.commissions import filter_commissions, sum_commissions
from apps.partners.models import Partner
from apps.referrals.selectors.links import list_links

Key = TypeVar("Key", bound=Hashable)

NO_LINK_KEY = "none"
MAX_SEGMENTS = 4


class GroupBy(TextChoices):
    TYPE = "type"
    PLATFORM = "platform"
    PERIOD = "period"
    LINK = "link"


class MonthStart(Func):
    """Unlike `TruncMonth`, needs no time zone conversion in PostgreSQL or in Python."""

    template = "date_trunc('month', %(expressions)s::timestamp)::date"
    output_field = DateField()


class Cell(NamedTuple):
    bucket_start: date
    key: str
    amount: Decimal


@dataclass(frozen=True)
class Group:
    group_key: str
    name: str
    amount: Decimal


@dataclass(frozen=True)
class Segment:
    """`group_key` is None for the sum of the groups that have no segment of their own."""

    group_key: str | None
    amount: Decimal


@dataclass(frozen=True)
class Bucket:
    date: date
    total: Decimal
    segments: list[Segment]


@dataclass(frozen=True)
class CurrencyBreakdown:
    currency: str
    total: Decimal
    previous_total: Decimal
    groups: list[Group]
    segment_keys: list[str | None]
    series: list[Bucket]


@dataclass(frozen=True)
class Breakdown:
    period: Period
    previous_period: Period
    granularity: Granularity
    group_by: GroupBy
    currencies: list[CurrencyBreakdown]


def get_breakdown(*, partner: Partner, period: Period, group_by: GroupBy) -> Breakdown:
    commissions = filter_commissions(partner=partner, period=period)
    previous_period = period.get_previous()
    previous_totals = {
        money.currency: money.amount
        for money in sum_commissions(filter_commissions(partner=partner, period=previous_period))
    }
    names = _get_group_names(partner, group_by)
    decimal_places = get_decimal_places_by_currency()

    currencies = []
    for currency, cells in _fetch_cells(commissions, period, group_by).items():
        places = decimal_places[currency]
        total = round_amount(sum((cell.amount for cell in cells), Decimal()), places)
        group_amounts = allocate_total(total, _sum_by(cells, lambda cell: cell.key), places)
        ranked_keys = sorted(group_amounts, key=lambda key: (-abs(group_amounts[key]), key))
        segment_keys = _select_segment_keys(ranked_keys)
        series = _build_series(cells, period, segment_keys, total, places)
        if group_by == GroupBy.PERIOD:
            groups = _list_period_groups(series)
        else:
            groups = [Group(key, names.get(key, key), group_amounts[key]) for key in ranked_keys]
        previous_total = previous_totals.get(currency, round_amount(Decimal(), places))
        currencies.append(
            CurrencyBreakdown(currency, total, previous_total, groups, segment_keys, series)
        )
    currencies.sort(key=lambda item: (-abs(item.total), item.currency))
    return Breakdown(period, previous_period, period.granularity, group_by, currencies)


def _fetch_cells(
    commissions: QuerySet[Commission], period: Period, group_by: GroupBy
) -> dict[str, list[Cell]]:
    """Sum per currency, bucket and group. Grouping by period stacks its bars by type."""
    column = GroupBy.TYPE if group_by == GroupBy.PERIOD else group_by
    is_daily = period.granularity == Granularity.DAY
    bucket = F("period_date") if is_daily else MonthStart("period_date")
    # Parsing each link id into a UUID would cost more than the query.
    key = Coalesce(Cast(column.value, TextField()), Value(NO_LINK_KEY), output_field=TextField())
    rows: Iterable[Any] = commissions.values_list("currency", bucket, key).annotate(Sum("amount"))
    cells = defaultdict(list)
    for currency, *cell_values in rows:
        cells[currency].append(Cell(*cell_values))
    return cells


def _get_group_names(partner: Partner, group_by: GroupBy) -> dict[str, str]:
    if group_by == GroupBy.TYPE:
        return {value: str(label) for value, label in CommissionType.choices}
    if group_by == GroupBy.LINK:
        labels = list_links(partner=partner).values_list("id", "label")
        return {str(link_id): label for link_id, label in labels} | {NO_LINK_KEY: "No link"}
    return {}


def _sum_by(cells: Iterable[Cell], get_key: Callable[[Cell], Key]) -> dict[Key, Decimal]:
    """Keys are in a fixed order, so equal remainders round the same way on every request."""
    sums: dict[Key, Decimal] = defaultdict(Decimal)
    for cell in cells:
        sums[get_key(cell)] += cell.amount
    return {key: sums[key] for key in sorted(sums, key=str)}


def _select_segment_keys(ranked_keys: list[str]) -> list[str | None]:
    if len(ranked_keys) <= MAX_SEGMENTS:
        return [*ranked_keys]
    return [*ranked_keys[: MAX_SEGMENTS - 1], None]


def _build_series(
    cells: list[Cell], period: Period, segment_keys: list[str | None], total: Decimal, places: int
) -> list[Bucket]:
    cells_by_bucket: dict[date, list[Cell]] = {start: [] for start in period.list_bucket_starts()}
    for cell in cells:
        cells_by_bucket[cell.bucket_start].append(cell)
    exact_sums = {
        start: _sum_by(bucket_cells, lambda cell: cell.key if cell.key in segment_keys else None)
        for start, bucket_cells in cells_by_bucket.items()
    }
    exact_totals = {start: sum(sums.values(), Decimal()) for start, sums in exact_sums.items()}

    series = []
    for start, bucket_total in allocate_total(total, exact_totals, places).items():
        amounts = allocate_total(bucket_total, exact_sums[start], places)
        segments = [Segment(key, amounts[key]) for key in segment_keys if key in amounts]
        series.append(Bucket(start, bucket_total, segments))
    return series


def _list_period_groups(series: list[Bucket]) -> list[Group]:
    return [
        Group(bucket.date.isoformat(), bucket.date.isoformat(), bucket.total)
        for bucket in reversed(series)
        if bucket.segments
    ]
