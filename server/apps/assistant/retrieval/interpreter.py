"""Decides a question's intent and filters, in the light of the questions before it."""

import re
from dataclasses import dataclass, field, replace
from typing import Any
from uuid import UUID

from apps.assistant.models import MessageRole
from apps.assistant.retrieval import follow_ups
from apps.assistant.retrieval.index import get_question_index
from apps.assistant.retrieval.intent_choice import (
    CERTAIN_SCORE,
    CONFIDENT_SCORE,
    choose_intent,
    refine_intent,
)
from apps.assistant.retrieval.intents import (
    FIGURE_INTENTS,
    PERIOD_INTENTS,
    REFUSALS,
    SMALL_TALK,
)
from apps.assistant.retrieval.lexicon import EMAIL_PATTERN
from apps.assistant.retrieval.parsing import ParsedQuestion, QuestionParser
from apps.assistant.retrieval.periods import PeriodProblem
from apps.assistant.retrieval.ranking import IntentScore, average_rankings
from apps.assistant.retrieval.screening import find_refusal
from apps.assistant.selectors.messages import Exchange, read_stored_period
from apps.assistant.tools.context import Filters, ToolContext

FOLLOW_UP_INTENTS = PERIOD_INTENTS | {"campaign_advice"}
MAX_CLAUSES = 3
NEAREST_INTENT_COUNT = 8
CLAUSE_BOUNDARY = re.compile(
    r"[?\n]+|[,.]? (?:and|also|and also|plus),? (?=(?:how|what|when|where|which|why)\b)",
    re.IGNORECASE,
)
PUNCTUATION_PATTERN = re.compile(r"[.,;:](?!\S)|[!?\n]| [-–—] ")
# A question word and at least five more. A shorter clause, such as "what do I do", has no subject.
ASKING_CLAUSE_PATTERN = re.compile(
    r"(?:(?:so|but|and) )?(?:how|what|when|where|which|why|can|could|do|does|did|is|are)\S*"
    r"(?: \S+){5}",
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
    asks_for_detail: bool = False
    asks_permission: bool = False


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
        # In "how many clicks and how many sign-ups in May", the period covers both clauses.
        is_one_request = all(part.intent in FIGURE_INTENTS for part in parts)
        if is_one_request and parts and not parts[0].filters.periods and whole.filters.periods:
            return [whole]
        return parts if parts and all(part.score >= CONFIDENT_SCORE for part in parts) else [whole]

    def interpret_question(
        self, text: str, previous: Interpretation | None, *, is_continuation: bool = False
    ) -> Interpretation:
        text = self._remove_own_email(text)
        question = self.parser.parse_question(text)
        if refusal := find_refusal(text, question.plain_words, self.parser.is_known):
            return Interpretation(refusal)
        if previous and follow_ups.asks_for_detail(question):
            return replace(previous, asks_for_detail=True)
        ranking = self._rank_message(text, question)
        is_elliptical = previous is not None and follow_ups.is_elliptical(question, previous.intent)
        if previous and is_elliptical:
            intent, score = previous.intent, CERTAIN_SCORE
        elif example_intent := self.index.intent_by_words.get(tuple(question.plain_words)):
            intent, score = example_intent, CERTAIN_SCORE
        else:
            intent, score = choose_intent(question, ranking)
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
            intent=refine_intent(intent, question, filters),
            filters=filters,
            score=score,
            nearest_intents=tuple(item.intent for item in ranking[:NEAREST_INTENT_COUNT]),
            unresolved=question.unresolved,
            period_problem=question.period_mentions.problem,
            is_all_time=question.period_mentions.is_all_time,
            asks_permission="permission" in question.concepts,
        )
        return (
            _keep_open_problems(interpretation, question, previous) if previous else interpretation
        )

    def _remove_own_email(self, text: str) -> str:
        """Any other email address names another person."""
        user = self.context.partner.user
        return EMAIL_PATTERN.sub(
            lambda match: "" if user and match[0].lower() == user.email else match[0], text
        )

    def _rank_message(self, text: str, question: ParsedQuestion) -> list[IntentScore]:
        """In a long message, the clause that asks counts more than the background around it."""
        clauses = [clause.strip() for clause in PUNCTUATION_PATTERN.split(text) if clause.strip()]
        asking_clauses = [clause for clause in clauses if ASKING_CLAUSE_PATTERN.match(clause)]
        if len(clauses) == 1 or len(asking_clauses) != 1:
            return self._rank_intents(question)
        clause = self.parser.parse_question(asking_clauses[0])
        return average_rankings([self._rank_intents(clause), self._rank_intents(question)])

    def _rank_intents(self, question: ParsedQuestion) -> list[IntentScore]:
        rankings = [self.index.ranker.rank_intents(tuple(terms)) for terms in question.readings]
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
