"""Decides a question's intent and filters, in the light of the questions before it."""

import re
from dataclasses import dataclass, field, replace
from typing import Any
from uuid import UUID

from apps.assistant.models import MessageRole
from apps.assistant.retrieval import follow_ups
from apps.assistant.retrieval.index import get_question_index
from apps.assistant.retrieval.intents import (
    FIGURE_INTENTS,
    PERIOD_INTENTS,
    REFUSALS,
    SMALL_TALK,
    UNSURE,
)
from apps.assistant.retrieval.parsing import ParsedQuestion, QuestionParser
from apps.assistant.retrieval.periods import PeriodProblem
from apps.assistant.retrieval.ranking import IntentScore
from apps.assistant.retrieval.screening import find_refusal
from apps.assistant.selectors.messages import Exchange, read_stored_period
from apps.assistant.tools.context import Filters, Metric, ToolContext
from apps.earnings.models import CommissionType
from apps.earnings.selectors.breakdown import GroupBy

MIN_SCORE = 0.58
MIN_SIMILARITY = 0.17
CONFIDENT_SCORE = 1.0
CERTAIN_SCORE = 2.0
REFUSAL_MARGIN = 0.08
PROTECTED_INTENTS = {"trading_advice", "other_partner"}
FOLLOW_UP_INTENTS = PERIOD_INTENTS | {"campaign_advice"}
MAX_CLAUSES = 3
NEAREST_INTENT_COUNT = 8
CLAUSE_BOUNDARY = re.compile(
    r"[?\n]+|[,.]? (?:and|also|and also|plus),? (?=(?:how|what|when|where|which|why)\b)",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Interpretation:
    """`unresolved` or `period_problem` means that `filters` is not what the partner asked for."""

    intent: str
    filters: Filters = field(default_factory=Filters)
    score: float = CERTAIN_SCORE
    nearest_intents: tuple[str, ...] = ()
    unresolved: str | None = None
    period_problem: PeriodProblem | None = None
    is_all_time: bool = False


class Interpreter:
    def __init__(self, context: ToolContext) -> None:
        self.context = context
        self.index = get_question_index()
        self.parser = QuestionParser(context, self.index.corrector)

    def interpret_exchange(self, exchange: Exchange) -> list[Interpretation]:
        """Return one interpretation for each question in the message."""
        previous = None
        for message in exchange.history:
            if message.role == MessageRole.USER:
                latest = self.interpret_message(message.text, message.context, previous)[-1]
                previous = previous if latest.intent in SMALL_TALK else latest
        return self.interpret_message(exchange.question.text, exchange.question.context, previous)

    def interpret_message(
        self, text: str, screen_context: dict[str, Any], previous: Interpretation | None
    ) -> list[Interpretation]:
        whole = self.interpret_question(text, previous)
        if whole.intent in REFUSALS:
            return [whole]
        if screen_context:
            return [self._apply_screen_context(whole, screen_context)]
        clauses = [clause for clause in CLAUSE_BOUNDARY.split(text) if clause.strip()]
        if not 1 < len(clauses) <= MAX_CLAUSES:
            return [whole]
        parts: list[Interpretation] = []
        for clause in clauses:
            previous = self.interpret_question(clause, previous, is_continuation=bool(parts))
            parts.append(previous)
        if refusals := [part for part in parts if part.intent in REFUSALS]:
            return refusals[:1]
        parts = [part for part in parts if part.intent not in ("greeting", "thanks")]
        return parts if parts and all(part.score >= CONFIDENT_SCORE for part in parts) else [whole]

    def interpret_question(
        self, text: str, previous: Interpretation | None, *, is_continuation: bool = False
    ) -> Interpretation:
        question = self.parser.parse_question(text)
        if refusal := find_refusal(text, question.plain_words, self.parser.is_known):
            return Interpretation(refusal)
        ranking = self._rank_intents(question)
        is_elliptical = previous is not None and follow_ups.is_elliptical(question, previous.intent)
        if previous and is_elliptical:
            intent, score = previous.intent, CERTAIN_SCORE
        else:
            intent, score = _choose_intent(question, ranking)
        refers_back = is_continuation or follow_ups.refers_back(question)
        if not is_elliptical and not (refers_back and intent in FOLLOW_UP_INTENTS):
            previous = None

        filters = question.filters
        if previous:
            filters = follow_ups.inherit_filters(
                question, previous.filters, intent == previous.intent
            )
        filters = follow_ups.apply_comparison(
            question, filters, previous.filters if previous else None
        )
        interpretation = Interpretation(
            intent=_refine_intent(intent, question, filters),
            filters=filters,
            score=score,
            nearest_intents=tuple(item.intent for item in ranking[:NEAREST_INTENT_COUNT]),
            unresolved=question.unresolved,
            period_problem=question.period_mentions.problem,
            is_all_time=question.period_mentions.is_all_time,
        )
        return (
            _keep_open_problems(interpretation, question, previous) if previous else interpretation
        )

    def _rank_intents(self, question: ParsedQuestion) -> list[IntentScore]:
        rankings = [self.index.ranker.rank_intents(terms) for terms in question.readings]
        return max(rankings, key=lambda ranking: ranking[0].score if ranking else 0)

    def _apply_screen_context(
        self, interpretation: Interpretation, screen_context: dict[str, Any]
    ) -> Interpretation:
        """The screen's payout, period and link apply unless the text names its own."""
        intent, filters = interpretation.intent, interpretation.filters
        if payout_id := screen_context.get("payout_id"):
            return Interpretation("payouts", Filters(payout_id=UUID(payout_id)))
        if not filters.periods and (period := screen_context.get("period")):
            filters = replace(filters, periods=(read_stored_period(period),))
        if not filters.links and (link_id := screen_context.get("link_id")):
            links = tuple(link for link in self.context.links if str(link.id) == link_id)
            filters = replace(filters, links=links)
        if intent not in FIGURE_INTENTS | {"campaign_advice"}:
            return Interpretation("funnel", filters)
        return replace(interpretation, filters=filters)


def _choose_intent(question: ParsedQuestion, ranking: list[IntentScore]) -> tuple[str, float]:
    best = ranking[0] if ranking else IntentScore(UNSURE, 0, 0)
    if follow_ups.has_only_filters(question) and best.intent not in FIGURE_INTENTS:
        return "overview", CERTAIN_SCORE
    # Declining a fair question costs less than serving one that had to be declined.
    for item in ranking[1:3]:
        if item.intent in PROTECTED_INTENTS and item.score > best.score - REFUSAL_MARGIN:
            best = item
    is_confident = best.score >= MIN_SCORE and best.similarity >= MIN_SIMILARITY
    return best.intent if is_confident else UNSURE, best.score


def _refine_intent(intent: str, question: ParsedQuestion, filters: Filters) -> str:
    """Among the intents that report figures, the named metrics and filters decide."""
    if intent not in FIGURE_INTENTS:
        return intent
    metrics = {*filters.metrics}
    funnel_metrics = metrics - {Metric.EARNINGS}
    is_future = question.period_mentions.problem == PeriodProblem.FUTURE
    if (is_future or "guarantee" in question.concepts) and metrics and not funnel_metrics:
        return "earnings_promise"
    if filters.sub_partner_ids or filters.commission_types == (CommissionType.NETWORK,):
        return "network"
    is_by_link = filters.group_by == GroupBy.LINK and (filters.order or funnel_metrics)
    is_link_group = len(filters.links) > max(question.link_mention_count, 2)
    compares_links = len(filters.links) != 1 and filters.group_by in (None, GroupBy.LINK)
    if is_by_link or is_link_group or (intent == "link_ranking" and compares_links):
        return "link_ranking"
    if Metric.CONVERSION in metrics or question.concepts & {"drop_off", "funnel"}:
        return "funnel"
    if funnel_metrics:
        if intent == "funnel" and question.concepts & {"negation", "worst"}:
            return "funnel"
        return "overview" if Metric.EARNINGS in metrics else "kpis"
    if metrics or filters.platforms or filters.commission_types or filters.group_by:
        return "earnings"
    return "overview" if intent == "link_ranking" else intent


def _keep_open_problems(
    interpretation: Interpretation, question: ParsedQuestion, previous: Interpretation
) -> Interpretation:
    """A filter that failed to resolve stays a problem until a follow-up replaces it."""
    named = question.filters
    if not named.periods and not interpretation.period_problem:
        interpretation = replace(interpretation, period_problem=previous.period_problem)
    is_time_phrase = follow_ups.is_time_phrase(previous.unresolved or "")
    is_replaced = named.periods if is_time_phrase else named.links or named.platforms
    if (
        not is_replaced
        and not interpretation.unresolved
        and not follow_ups.clears_filters(question)
    ):
        interpretation = replace(interpretation, unresolved=previous.unresolved)
    return interpretation
