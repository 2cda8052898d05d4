from decimal import Decimal
from typing import Any

from apps.assistant.answers import Action, Answer
from apps.assistant.formatting import (
    describe_period,
    format_amounts,
    format_count,
    format_list,
    format_numbered_list,
    join_paragraphs,
    quote_text,
)
from apps.assistant.screens import Screen
from apps.assistant.tools.context import Filters, Metric, Order, ToolContext
from apps.core.periods import Period, PeriodPreset
from apps.earnings.selectors.link_comparison import LinkComparison, compare_links

MAX_RANKED_LINKS = 5
MAX_NAMED_LINKS = 8
# The comparison's column for each metric, and its noun.
COUNT_COLUMNS = {
    Metric.CLICKS: ("click_count", "click"),
    Metric.SIGNUPS: ("signup_count", "sign-up"),
    Metric.DEPOSITS: ("depositor_count", "depositor"),
    Metric.FIRST_TRADES: ("first_trade_count", "first trade"),
}
RANKABLE_METRICS = (Metric.CONVERSION, *COUNT_COLUMNS, Metric.EARNINGS)

Row = dict[str, Any]


def list_links(context: ToolContext, filters: Filters) -> Answer:
    """Rank the partner's links, or those in `filters.links`, by the first metric."""
    periods = filters.list_periods(PeriodPreset.LAST_30_DAYS)[:2]
    is_narrowed = filters.platforms or filters.commission_types
    has_other_metric = filters.metrics and not {*filters.metrics} & {*RANKABLE_METRICS}
    return Answer(
        text=join_paragraphs(
            *(_describe_ranking(context, filters, period) for period in periods),
            "This covers every platform and commission type." if is_narrowed else None,
            "Links can be ranked by clicks, sign-ups, depositors, first trades or earnings only."
            if has_other_metric
            else None,
        ),
        topics=["link_ranking"],
        actions=[Action(Screen.LINK_COMPARISON, dates=periods[0])],
        suggestions=[
            "Which link is doing best?"
            if filters.order == Order.WORST
            else "Which link is weakest?",
            "What should I improve first?",
        ],
    )


def get_link_addresses(context: ToolContext, filters: Filters) -> Answer:
    active_links = [link for link in context.links if not link.archived]
    link = filters.links[0] if filters.links else context.links[0]
    name = "Your default link is" if link.is_default else "That link is"
    state = ", which is archived" if link.archived else ""
    names = [quote_text(item.label) for item in active_links[:MAX_NAMED_LINKS]]
    if len(active_links) > MAX_NAMED_LINKS:
        names.append("The rest are in Links")
    heading = f"You have **{format_count(len(active_links), 'active link')}**:"
    return Answer(
        text=join_paragraphs(
            f"{name} {quote_text(link.label)}{state}: {link.url}",
            format_list(heading, names) if len(active_links) > 1 and not filters.links else None,
            "Share it from the app, so that the ad label and the risk warning go with it.",
        ),
        topics=["link_addresses"],
        actions=[Action(Screen.LINK, link_id=link.id), Action(Screen.LINKS)],
        suggestions=["How do I create a new link?", "Which link is doing best?"],
    )


def _describe_ranking(context: ToolContext, filters: Filters, period: Period) -> str:
    comparison = compare_links(partner=context.partner, period=period)
    link_ids = {link.id for link in filters.links}
    is_worst_first = filters.order == Order.WORST
    rows = [
        row
        for row in comparison.results
        if (row["id"] in link_ids if link_ids else not (is_worst_first and row["archived"]))
    ]
    if not any(row["click_count"] or row["signup_count"] or row["earnings"] for row in rows):
        return f"There is no link activity {describe_period(period)}, so there is nothing to rank."

    default_metric = Metric.EARNINGS if any(row["earnings"] for row in rows) else Metric.SIGNUPS
    metric = next((item for item in RANKABLE_METRICS if item in filters.metrics), default_metric)
    currency = filters.currency or next(iter(comparison.currencies), "")
    rows.sort(key=lambda row: _get_sort_key(row, metric, currency), reverse=not is_worst_first)
    return join_paragraphs(
        f"**{quote_text(rows[0]['label'])}** is your {'weakest' if is_worst_first else 'best'} "
        f"{'of these links' if link_ids else 'link'} by "
        f"{_describe_metric(metric, comparison, currency)} {describe_period(period)}.",
        format_numbered_list(
            "Weakest first:" if is_worst_first else "Best first:",
            (_describe_row(row, metric) for row in rows[:MAX_RANKED_LINKS]),
        ),
        "Compare links shows the rest." if len(rows) > MAX_RANKED_LINKS else None,
    )


def _get_sort_key(row: Row, metric: Metric, currency: str) -> tuple[Decimal, int]:
    if metric == Metric.EARNINGS:
        amounts = [money.amount for money in row["earnings"] if money.currency == currency]
        value = sum(amounts, Decimal())
    elif metric == Metric.CONVERSION:
        value = Decimal(row["signup_count"]) / max(row["click_count"], 1)
    else:
        value = Decimal(row[COUNT_COLUMNS[metric][0]])
    return value, row["click_count"]


def _describe_metric(metric: Metric, comparison: LinkComparison, currency: str) -> str:
    if metric == Metric.EARNINGS:
        return f"{currency} earnings" if len(comparison.currencies) > 1 else "earnings"
    return "sign-ups per click" if metric == Metric.CONVERSION else f"{COUNT_COLUMNS[metric][1]}s"


def _describe_row(row: Row, metric: Metric) -> str:
    phrases = {item: format_count(row[key], noun) for item, (key, noun) in COUNT_COLUMNS.items()}
    phrases[Metric.EARNINGS] = f"{format_amounts(row['earnings'], is_bold=False)} earned"
    phrases[Metric.CONVERSION] = f"{phrases[Metric.SIGNUPS]} from {phrases[Metric.CLICKS]}"
    second_metric = Metric.EARNINGS if metric in (Metric.SIGNUPS, Metric.CONVERSION) else None
    detail = phrases[second_metric or Metric.SIGNUPS]
    return f"{quote_text(row['label'])}: **{phrases[metric]}**, {detail}"
