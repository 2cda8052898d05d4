"""Carries the subject and filters of one question into the next."""

import re
from dataclasses import replace

from apps.assistant.retrieval.dates import DATE_WORDS
from apps.assistant.retrieval.intents import FIGURE_INTENTS, PERIOD_INTENTS, REFUSALS
from apps.assistant.retrieval.lexicon import STOP_WORDS, Term
from apps.assistant.retrieval.names import CHANNEL_CONCEPTS
from apps.assistant.retrieval.parsing import SEASON_WORDS, ParsedQuestion
from apps.assistant.retrieval.periods import PERIOD_MASK, get_current_counterpart
from apps.assistant.tools.context import Filters, Metric
from apps.core.periods import PeriodPreset, get_current_date

CONNECTIVES = {
    "what",
    "how",
    "same",
    "instead",
    "by",
    "per",
    "each",
    "else",
    "no",
    "meant",
    "sorry",
    "which",
    "part",
    "portion",
    "side",
    "bit",
}
PROGRESS_WORDS = {"growing", "grown", "improving", "improved", "increasing", "increased", "rising"}
NAME_CONCEPTS = {"@period", "@previous", "@link", "@platform"}
METRIC_CONCEPTS = {metric.value for metric in Metric}
_PERIOD_CONCEPTS = {"@period", "@previous", "comparison", "trend", "currency"}
_FIGURE_CONCEPTS = {
    *_PERIOD_CONCEPTS,
    *NAME_CONCEPTS,
    *CHANNEL_CONCEPTS,
    *("revshare", "turnover", "cpa", "split", "platform", "type", "time_unit"),
    *("quantity", "best", "worst"),
}
# What a follow-up can consist of, given the intent before it.
FOLLOW_UP_CONCEPTS = {
    **dict.fromkeys(FIGURE_INTENTS, _FIGURE_CONCEPTS),
    "adjustments": _PERIOD_CONCEPTS,
    "network": _PERIOD_CONCEPTS | {"@subpartner", "best", "worst"},
    "payouts": _PERIOD_CONCEPTS | {"pending", "failed", "credited"},
    "tier": {"tier_name"},
    "sponsorship": {"tier_name"},
    "link_addresses": {"@link"},
    "campaign_advice": {"@link", "@period"},
    "trading_advice": {"market", "trade_action", "currency", "tier_name", "@period"},
    "other_partner": {"@period"},
    "earnings_promise": set(),
}
BACK_REFERENCE_PATTERN = re.compile(
    r"^(?:ok |okay |so )*(?:and|what about|how about|same|now|split it|break it)\b"
    r"|\b(?:of (?:them|those|these)|that|it|them|there|then)$|\b(?:of (?:them|those|these)|"
    r"(?:that|same) (?:link|period|month|week|time))\b"
)
DETAIL_PATTERN = re.compile(
    r"(?:ok |can you |please )*(?:(?:tell me |explain |say )?more(?: details?| info)?|go on|"
    r"elaborate|details|explain)(?: (?:about |on )?(?:that|it|this))?(?: please)?"
)
ALL_PATTERN = re.compile(r"\b(?:all (?:my )?(?:links|platforms)|overall|in total|altogether)\b")
BASELINE_PATTERN = re.compile(
    r"\b(?:vs|versus|than|against|compared? (?:it |that )?(?:to|with)|"
    r"(?:down|up) (?:on|from)|with)"
    rf" (?:in |the )?{PERIOD_MASK}"
)


def is_elliptical(question: ParsedQuestion, previous_intent: str) -> bool:
    """Tell whether the question only changes a filter, as in "and last month?"."""
    concepts = FOLLOW_UP_CONCEPTS.get(previous_intent)
    if concepts is None or (previous_intent in REFUSALS and not refers_back(question)):
        return False
    terms = _list_content_terms(question)
    if [term.text for term in terms] == ["why"]:
        return previous_intent in PERIOD_INTENTS
    if previous_intent in PERIOD_INTENTS and refers_back(question):
        terms = _remove_unresolved_terms(question, terms)
        if not terms:
            return bool(question.unresolved) or clears_filters(question)
    if previous_intent in FIGURE_INTENTS and (
        refers_back(question) or question.plain_words[:1] == ["by"]
    ):
        concepts = concepts | METRIC_CONCEPTS | {"link", "client"}
    return bool(terms) and all(term.concept in concepts for term in terms)


def has_only_filters(question: ParsedQuestion) -> bool:
    """Tell whether the question is a metric or a period with filters: "MT5 CPA, July"."""
    terms = _remove_unresolved_terms(question, _list_content_terms(question))
    concepts = {term.concept for term in terms}
    has_currency = question.filters.currency and Metric.CONVERSION not in concepts
    has_source = bool(concepts & NAME_CONCEPTS or question.unresolved or has_currency)
    has_subject = "@period" in concepts or (has_source and bool(concepts & METRIC_CONCEPTS))
    is_small_talk = concepts == {"@period"} and (
        question.unresolved is not None or "you" in question.plain_words
    )
    filter_concepts = _FIGURE_CONCEPTS | METRIC_CONCEPTS | {"link", "campaign", "client"}
    return has_subject and not is_small_talk and concepts <= filter_concepts


def asks_for_detail(question: ParsedQuestion) -> bool:
    return bool(DETAIL_PATTERN.fullmatch(" ".join(question.plain_words)))


def refers_back(question: ParsedQuestion) -> bool:
    return bool(BACK_REFERENCE_PATTERN.search(" ".join(question.plain_words)))


def clears_filters(question: ParsedQuestion) -> bool:
    return bool(ALL_PATTERN.search(" ".join(question.plain_words)))


def is_time_phrase(text: str) -> bool:
    return any(
        word in DATE_WORDS | SEASON_WORDS | {PERIOD_MASK} or word[0].isdigit()
        for word in text.split()
    )


def inherit_filters(question: ParsedQuestion, previous: Filters, is_same_intent: bool) -> Filters:
    """Fill what `question` leaves out. Another intent inherits only the period and the link."""
    named = question.filters
    if not is_same_intent:
        previous = Filters(periods=previous.periods, links=previous.links)
    if clears_filters(question):
        previous = replace(previous, links=(), platforms=(), commission_types=(), currency=None)
    if named.group_by:
        previous = replace(previous, links=(), platforms=(), commission_types=())
    if named.links or named.platforms or named.commission_types:
        previous = replace(previous, group_by=None)
    if named.periods or named.payout_status:
        previous = replace(previous, compare_with_previous=False, payout_id=None)
    changes = {name: value for name, value in vars(named).items() if value}
    return replace(previous, **changes)


def apply_comparison(
    question: ParsedQuestion, filters: Filters, previous: Filters | None
) -> Filters:
    """Resolve "vs last month", "up or down" and "the month before" into periods."""
    named_periods = question.filters.periods
    text = " ".join(term.text for term in question.terms)
    is_comparison = (
        bool(question.concepts & {"comparison", "trend"})
        or text == "why"
        or bool(PROGRESS_WORDS & {*question.plain_words})
    )
    if question.period_mentions.refers_to_previous and not is_comparison and not named_periods:
        base_period = filters.list_periods(PeriodPreset.THIS_MONTH)[0]
        return replace(filters, periods=(base_period.get_previous(),))
    is_comparison = (
        is_comparison or question.period_mentions.refers_to_previous or "than" in text.split()
    )
    compares_names = max(map(len, (filters.links, filters.platforms, filters.commission_types))) > 1
    if not is_comparison or compares_names or len(filters.periods) > 1:
        return filters
    if named_periods and BASELINE_PATTERN.search(text):
        current_period = get_current_counterpart(named_periods[0])
        if previous and previous.periods:
            current_period = previous.periods[0]
        if current_period != named_periods[0] and named_periods[0].last_day < get_current_date():
            return replace(filters, periods=(current_period, named_periods[0]))
    return filters if filters.group_by else replace(filters, compare_with_previous=True)


def _remove_unresolved_terms(question: ParsedQuestion, terms: list[Term]) -> list[Term]:
    unresolved_words = (question.unresolved or "").split()
    return [
        term for term in terms if term.concept == PERIOD_MASK or term.text not in unresolved_words
    ]


def _list_content_terms(question: ParsedQuestion) -> list[Term]:
    ignored_words = STOP_WORDS | CONNECTIVES | {"overall", "altogether"}
    return [term for term in question.terms if term.text not in ignored_words]
