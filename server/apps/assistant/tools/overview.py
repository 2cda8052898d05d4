from dataclasses import replace

from apps.assistant.answers import Answer, merge_answers
from apps.assistant.tools.context import Filters, Metric, ToolContext
from apps.assistant.tools.earnings import get_earnings
from apps.assistant.tools.performance import STAGE_BY_METRIC, get_kpis
from apps.core.periods import PeriodPreset


def get_overview(context: ToolContext, filters: Filters) -> Answer:
    """Describe earnings and the funnel's stages for one period."""
    periods = filters.list_periods(PeriodPreset.LAST_30_DAYS)
    filters = replace(filters, periods=tuple(periods), metrics=(Metric.EARNINGS, *STAGE_BY_METRIC))
    answer = merge_answers([get_earnings(context, filters), get_kpis(context, filters)])
    return replace(
        answer,
        topics=["overview", *answer.topics],
        suggestions=["Is that up or down?", "Where am I losing people?"],
    )
