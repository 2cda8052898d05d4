from itertools import product
from typing import Any

from apps.assistant.answers import Action, Answer
from apps.assistant.cards import FunnelCardSerializer
from apps.assistant.formatting import (
    capitalize_first,
    describe_period,
    format_amounts,
    format_count,
    format_list,
    format_percentage,
    join_paragraphs,
    quote_text,
)
from apps.assistant.screens import Screen
from apps.assistant.tools.context import Filters, Metric, ToolContext
from apps.core.periods import Period, PeriodPreset
from apps.referrals.models import FunnelStage, ReferralLink
from apps.referrals.selectors import funnel as funnel_selectors
from apps.referrals.selectors import kpis as kpi_selectors
from apps.referrals.selectors.funnel import Funnel, FunnelStep, StageCount

MAX_COMPARED_SCOPES = 6
STAGE_NAMES = {
    FunnelStage.CLICK: "click",
    FunnelStage.SIGNUP: "sign-up",
    FunnelStage.KYC: "KYC",
    FunnelStage.DEPOSIT: "deposit",
    FunnelStage.FIRST_TRADE: "first trade",
}
STAGE_NOUNS = {
    FunnelStage.CLICK: "click",
    FunnelStage.SIGNUP: "sign-up",
    FunnelStage.KYC: "KYC-verified client",
    FunnelStage.DEPOSIT: "depositor",
    FunnelStage.FIRST_TRADE: "first-time trader",
}
STAGE_BY_METRIC = {
    Metric.CLICKS: FunnelStage.CLICK,
    Metric.SIGNUPS: FunnelStage.SIGNUP,
    Metric.KYC: FunnelStage.KYC,
    Metric.DEPOSITS: FunnelStage.DEPOSIT,
    Metric.FIRST_TRADES: FunnelStage.FIRST_TRADE,
}
KPI_METRICS = (Metric.ACTIVE_CLIENTS, Metric.FIRST_TRADES, Metric.DEPOSITS, Metric.VOLUME)
ABOVE_100_NOTE = "A step can pass 100% because some clients began before the period."

Scope = tuple[ReferralLink | None, Period]


def get_funnel(context: ToolContext, filters: Filters) -> Answer:
    scopes = _list_scopes(filters)
    funnels = [_fetch_funnel(context, scope) for scope in scopes]
    named_stages = {STAGE_BY_METRIC[item] for item in filters.metrics if item in STAGE_BY_METRIC}
    paragraphs = []
    for scope, funnel in zip(scopes, funnels, strict=True):
        if len(named_stages) > 1 and funnel.has_events:
            paragraphs += [
                _describe_span(funnel, named_stages, scope),
                _describe_stages(funnel, scope),
            ]
        elif Metric.CONVERSION in filters.metrics and funnel.has_events:
            paragraphs.append(_describe_stages(funnel, scope))
        else:
            paragraphs.append(describe_drop_off(funnel, scope))
    return Answer(
        text=join_paragraphs(*paragraphs, _describe_ignored_filters(filters)),
        topics=["funnel"],
        cards=[
            create_funnel_card(funnel, link)
            for (link, _), funnel in zip(scopes[:2], funnels, strict=False)
            if funnel.has_events
        ],
        actions=[create_performance_action(scopes[0])],
    )


def get_kpis(context: ToolContext, filters: Filters) -> Answer:
    metrics = [item for item in filters.metrics if item in (*STAGE_BY_METRIC, *KPI_METRICS)]
    metrics = metrics or list(KPI_METRICS)
    period_metrics: list[Metric] = [metric for metric in metrics if metric != Metric.ACTIVE_CLIENTS]
    scopes = _list_scopes(filters)
    paragraphs = []
    if period_metrics:
        rows = [(scope, _describe_metrics(context, scope, period_metrics)) for scope in scopes]
        paragraphs.append(_format_rows(rows))
    if Metric.ACTIVE_CLIENTS in metrics:
        paragraphs += [_describe_active_clients(context, link) for link in dict(scopes) or [None]]
        if filters.periods and not period_metrics:
            paragraphs.append("Active clients are always counted over that period.")
    return Answer(
        text=join_paragraphs(*paragraphs, _describe_ignored_filters(filters)),
        topics=["kpis"],
        actions=[create_performance_action(scopes[0])],
        suggestions=["Is that up or down?", "Where am I losing people?"][len(scopes) > 1 :],
    )


def create_funnel_card(funnel: Funnel, link: ReferralLink | None) -> dict[str, Any]:
    return FunnelCardSerializer({"funnel": funnel, "link_label": link and link.label}).data


def create_performance_action(scope: Scope) -> Action:
    link, period = scope
    return Action(Screen.PERFORMANCE, dates=period, link_id=link.id if link else None)


def describe_step(step: FunnelStep) -> str:
    return f"{STAGE_NAMES[step.from_stage]} to {STAGE_NAMES[step.to_stage]}"


def describe_scope(scope: Scope) -> str:
    link, period = scope
    links = f"from {quote_text(link.label)}" if link else "across all links"
    return f"{links} {describe_period(period)}"


def describe_drop_off(funnel: Funnel, scope: Scope) -> str:
    biggest, lowest = funnel.biggest_drop_off, funnel.lowest_conversion
    if not funnel.has_events:
        return f"There is no activity {describe_scope(scope)}, so there is no drop-off to show."
    if biggest is None:
        return join_paragraphs(
            _describe_stages(funnel, scope),
            "No step stands out yet. A drop-off needs a loss from a stage with at least "
            f"{funnel_selectors.MIN_CLIENTS_FOR_DROP_OFF} clients.",
        )
    stages = f"{STAGE_NAMES[biggest.from_stage]} and {STAGE_NAMES[biggest.to_stage]}"
    rate = format_percentage((lowest or biggest).conversion_pct or 0)
    return (
        f"Most leave between **{stages}**: {biggest.lost_client_count:,} of "
        f"{biggest.from_count:,}, {describe_scope(scope)}. "
    ) + (
        f"Your lowest rate is **{describe_step(lowest)}**, at {rate}."
        if lowest
        else f"That is also your lowest rate, at {rate}."
    )


def _list_scopes(filters: Filters) -> list[Scope]:
    links: list[ReferralLink | None] = [*filters.links] or [None]
    periods = filters.list_periods(PeriodPreset.LAST_30_DAYS)
    return list(product(links, periods))[:MAX_COMPARED_SCOPES]


def _fetch_funnel(context: ToolContext, scope: Scope) -> Funnel:
    return funnel_selectors.get_funnel(partner=context.partner, link=scope[0], period=scope[1])


def _describe_stage(stage: StageCount) -> str:
    text = f"**{format_count(stage.client_count, STAGE_NOUNS[stage.stage])}**"
    if stage.conversion_pct is None:
        return text
    stages = list(FunnelStage)
    earlier_noun = STAGE_NOUNS[stages[stages.index(stage.stage) - 1]]
    return f"{text} ({format_percentage(stage.conversion_pct)} of {earlier_noun}s)"


def _describe_stages(funnel: Funnel, scope: Scope) -> str:
    is_above_100 = any((stage.conversion_pct or 0) > 100 for stage in funnel.stages)
    return join_paragraphs(
        format_list(f"Your funnel {describe_scope(scope)}:", map(_describe_stage, funnel.stages)),
        ABOVE_100_NOTE if is_above_100 else None,
    )


def _describe_span(funnel: Funnel, named_stages: set[FunnelStage], scope: Scope) -> str:
    """Describe the way from the first named stage to the last, which may skip stages."""
    first, *_, last = [stage for stage in funnel.stages if stage.stage in named_stages]
    step = FunnelStep(first.stage, last.stage, first.client_count, last.client_count)
    if step.conversion_pct is None or step.lost_client_count < 0:
        return ""
    return (
        f"From **{describe_step(step)}**, {step.to_count:,} of {step.from_count:,} continued "
        f"(**{format_percentage(step.conversion_pct)}**) and **{step.lost_client_count:,}** did "
        f"not, {describe_scope(scope)}."
    )


def _describe_metrics(context: ToolContext, scope: Scope, metrics: list[Metric]) -> list[str]:
    stages = {stage.stage: stage for stage in _fetch_funnel(context, scope).stages}
    phrases = {metric: _describe_stage(stages[stage]) for metric, stage in STAGE_BY_METRIC.items()}
    if {Metric.DEPOSITS, Metric.VOLUME} & {*metrics}:
        kpis = kpi_selectors.get_kpis(partner=context.partner, link=scope[0], period=scope[1])
        if kpis.deposits:
            deposits = format_amounts(kpis.deposits)
            phrases[Metric.DEPOSITS] = f"{deposits} in deposits from {phrases[Metric.DEPOSITS]}"
        volume = f"{format_amounts(kpis.volume)} in" if kpis.volume else "**no**"
        phrases[Metric.VOLUME] = f"{volume} trading volume"
    return [phrases[metric] for metric in metrics]


def _format_rows(rows: list[tuple[Scope, list[str]]]) -> str:
    if len(rows[0][1]) > 1:
        return join_paragraphs(
            *(
                format_list(f"{capitalize_first(describe_scope(scope))}:", phrases)
                for scope, phrases in rows
            )
        )
    if len(rows) == 1:
        return f"You had {rows[0][1][0]} {describe_scope(rows[0][0])}."
    return format_list(
        "Side by side:",
        (f"{capitalize_first(describe_scope(scope))}: {phrases[0]}" for scope, phrases in rows),
    )


def _describe_active_clients(context: ToolContext, link: ReferralLink | None) -> str:
    period = Period.from_last_days(kpi_selectors.ACTIVE_CLIENT_DAYS)
    kpis = kpi_selectors.get_kpis(partner=context.partner, period=period, link=link)
    count = format_count(kpis.active_client_count, "active client")
    return f"You have **{count}**, who traded {describe_scope((link, period))}."


def _describe_ignored_filters(filters: Filters) -> str | None:
    if filters.platforms or filters.commission_types or filters.group_by not in (None, "link"):
        return "Only earnings can be split by platform, type or day, so these are overall figures."
    return None
