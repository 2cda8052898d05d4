from dataclasses import dataclass
from datetime import date
from itertools import product

from apps.assistant.answers import Action, Answer
from apps.assistant.cards import EarningsCardSerializer
from apps.assistant.formatting import (
    capitalize_first,
    describe_period,
    escape_text,
    format_amounts,
    format_date_range,
    format_list,
    join_paragraphs,
    join_words,
    quote_text,
)
from apps.assistant.screens import Screen
from apps.assistant.tools.context import Filters, Order, ToolContext
from apps.core.formatting import format_date, format_money
from apps.core.money import Money
from apps.core.periods import Granularity, Period, PeriodPreset
from apps.earnings.selectors.breakdown import Breakdown, Group, GroupBy, get_breakdown
from apps.earnings.selectors.commissions import filter_commissions, sum_commissions

MAX_LISTED_ROWS = 6
MAX_LISTED_BUCKETS = 14


@dataclass(frozen=True)
class Criterion:
    """One value of one dimension, such as the platform MT5."""

    dimension: GroupBy
    key: str
    phrase: str


Selection = tuple[Criterion, ...]


def get_earnings(context: ToolContext, filters: Filters) -> Answer:
    periods = filters.list_periods(PeriodPreset.THIS_MONTH)
    selections = _list_selections(filters)
    group_by = selections[0][0].dimension if selections[0] else filters.group_by or GroupBy.TYPE
    breakdown = get_breakdown(partner=context.partner, period=periods[0], group_by=group_by)
    report = _EarningsReport(context, filters, breakdown)
    if len(periods) > 1 or len(selections) > 1:
        paragraphs = [report.describe_comparison(periods, selections)]
    else:
        paragraphs = [report.describe_total(selections[0])]
    if filters.group_by and not selections[0]:
        paragraphs = [report.describe_top_group(), *paragraphs, report.describe_groups()]
    elif filters.group_by not in (None, *(criterion.dimension for criterion in selections[0])):
        paragraphs.append(f"I can split only your whole earnings by {filters.group_by}.")
    has_card = breakdown.currencies and len(selections[0]) < 2 and group_by != GroupBy.PERIOD
    return Answer(
        text=join_paragraphs(*paragraphs),
        topics=["earnings"],
        cards=[EarningsCardSerializer(breakdown).data] if has_card else [],
        actions=[Action(Screen.EARNINGS, dates=periods[0], group_by=group_by)],
        suggestions=_list_suggestions(filters, periods),
    )


def list_adjustments(context: ToolContext, filters: Filters) -> Answer:
    period = filters.list_periods(PeriodPreset.LAST_90_DAYS)[0]
    commissions = filter_commissions(partner=context.partner, period=period)
    rows = commissions.filter(amount__lt=0).select_related("currency").order_by("-period_date")
    lines = [
        f"**{format_money(Money(row.currency_id, row.rounded_amount))}** on "
        f"{format_date(row.period_date)}, {row.get_type_display()}"
        + (f": {quote_text(row.note)}" if row.note else "")
        for row in rows[:MAX_LISTED_ROWS]
    ]
    text = f"None of your commissions was reversed {describe_period(period)}."
    if lines:
        text = format_list(f"Your latest reversals {describe_period(period)}:", lines)
    return Answer(text, topics=["adjustments"], actions=[Action(Screen.EARNINGS, dates=period)])


def _list_selections(filters: Filters) -> list[Selection]:
    """Return every combination of the named values. With none named, one empty selection."""
    dimensions = [
        [
            Criterion(GroupBy.TYPE, kind.value, f"in {kind.label} commission")
            for kind in filters.commission_types
        ],
        [
            Criterion(GroupBy.LINK, str(link.id), f"from {quote_text(link.label)}")
            for link in filters.links
        ],
        [
            Criterion(GroupBy.PLATFORM, name, f"on {escape_text(name)}")
            for name in filters.platforms
        ],
    ]
    return list(product(*filter(None, dimensions)))


def _list_suggestions(filters: Filters, periods: list[Period]) -> list[str]:
    is_last_month = Period.from_preset(PeriodPreset.LAST_MONTH) in periods
    return [
        "And this year?" if is_last_month else "And last month?",
        "Split it by link" if filters.group_by == GroupBy.PLATFORM else "Split it by platform",
        "When is my next payout?",
    ]


@dataclass(frozen=True)
class _EarningsReport:
    context: ToolContext
    filters: Filters
    breakdown: Breakdown

    @property
    def currency_suffix(self) -> str:
        return f" in {self.filters.currency}" if self.filters.currency else ""

    @property
    def group_noun(self) -> str:
        group_by = self.breakdown.group_by
        return self.breakdown.granularity if group_by == GroupBy.PERIOD else group_by

    def describe_total(self, selection: Selection) -> str:
        period = self.breakdown.period
        amounts = self.get_amounts(period, selection)
        phrases = [criterion.phrase for criterion in selection] or ["in total"]
        scope = " ".join([*phrases, describe_period(period)])
        if not amounts:
            scope = scope.removeprefix("in total ")
            return f"No commissions{self.currency_suffix} are recorded {scope}."
        return f"You earned {format_amounts(amounts)}{self.currency_suffix} {scope}."

    def describe_comparison(self, periods: list[Period], selections: list[Selection]) -> str:
        is_unequal = periods[1:] == [Period.from_preset(PeriodPreset.LAST_MONTH)] and (
            periods[0] == Period.from_preset(PeriodPreset.THIS_MONTH)
        )
        if is_unequal:
            # A month in progress compares fairly only with the same days of the month before.
            periods = list(dict.fromkeys([*periods, periods[0].get_previous()]))
        combinations = list(product(selections, periods))
        amounts = [
            self.get_amounts(period, selection)
            for selection, period in combinations[:MAX_LISTED_ROWS]
        ]
        lines = [
            capitalize_first(
                " ".join([*(item.phrase for item in selection), describe_period(period)])
            )
            + f": {format_amounts(row_amounts)}"
            for (selection, period), row_amounts in zip(combinations, amounts, strict=False)
        ]
        trend = None
        if len(selections) == 1 and (is_unequal or self.filters.compare_with_previous):
            trend = _describe_trend(amounts[0], amounts[-1], periods[-1])
        return join_paragraphs(
            format_list(f"Here is what you earned{self.currency_suffix}:", lines),
            trend,
            "Open Earnings for the rest." if len(combinations) > len(lines) else None,
        )

    def describe_top_group(self) -> str:
        """Answer "best month" or "worst platform" first, in the currency with the largest total."""
        order = self.filters.order
        items = [
            item
            for item in self.breakdown.currencies
            if self.filters.currency in (None, item.currency)
        ]
        if not order or not items:
            return ""
        group = (max if order == Order.BEST else min)(items[0].groups, key=lambda row: row.amount)
        return (
            f"Your {order} {self.group_noun} in {items[0].currency} is "
            f"**{self.get_group_name(group)}**, with "
            f"{format_amounts([Money(items[0].currency, group.amount)])}."
        )

    def describe_groups(self) -> str:
        paragraphs = []
        order = self.filters.order
        for item in self.breakdown.currencies:
            if self.filters.currency not in (None, item.currency):
                continue
            groups = item.groups
            if order:
                groups = sorted(groups, key=lambda group: group.amount, reverse=order == Order.BEST)
            is_complete = (
                self.breakdown.group_by == GroupBy.PERIOD
                and len(groups) <= MAX_LISTED_BUCKETS
                and not order
            )
            listed_groups = groups if is_complete else groups[:MAX_LISTED_ROWS]
            lines = [
                f"{self.get_group_name(group)}: "
                + format_amounts([Money(item.currency, group.amount)])
                for group in listed_groups
            ]
            if len(listed_groups) < len(groups):
                lines.append("The rest are in Earnings")
            paragraphs.append(format_list(self.get_groups_heading(item.currency), lines))
        return join_paragraphs(*paragraphs)

    def get_groups_heading(self, currency: str) -> str:
        order = {Order.BEST: ", highest first", Order.WORST: ", lowest first", None: ""}
        return f"{currency} by {self.group_noun}{order[self.filters.order]}:"

    def get_group_name(self, group: Group) -> str:
        if self.breakdown.group_by != GroupBy.PERIOD:
            return escape_text(group.name)
        day = date.fromisoformat(group.group_key)
        return format_date(day) if self.breakdown.granularity == Granularity.DAY else f"{day:%b %Y}"

    def get_amounts(self, period: Period, selection: Selection) -> list[Money]:
        if len(selection) == 1:
            amounts = self.get_group_amounts(period, selection[0])
        else:
            commissions = filter_commissions(partner=self.context.partner, period=period)
            lookups = {criterion.dimension.value: criterion.key for criterion in selection}
            amounts = sum_commissions(commissions.filter(**lookups))
        return [money for money in amounts if self.filters.currency in (None, money.currency)]

    def get_group_amounts(self, period: Period, criterion: Criterion) -> list[Money]:
        """Read the row from the breakdown, whose rounding can differ from the row's own sum."""
        breakdown = self.breakdown
        if period != breakdown.period:
            breakdown = get_breakdown(
                partner=self.context.partner, period=period, group_by=criterion.dimension
            )
        return [
            Money(item.currency, group.amount)
            for item in breakdown.currencies
            for group in item.groups
            if group.group_key == criterion.key
        ]


def _describe_trend(current: list[Money], previous: list[Money], previous_period: Period) -> str:
    changes = {money.currency: money.amount for money in current}
    for money in previous:
        changes[money.currency] = changes.get(money.currency, 0) - money.amount
    directions = [
        f"**{'up' if change > 0 else 'down' if change < 0 else 'level'}** in {currency}"
        for currency, change in changes.items()
    ]
    if not directions:
        return ""
    return f"Against {format_date_range(previous_period)}, you are {join_words(directions)}."
