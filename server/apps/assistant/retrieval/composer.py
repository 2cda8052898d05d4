"""Turns an interpretation into an answer."""

from dataclasses import replace

from apps.assistant.answers import ARTICLE_PREFIX, MAX_SUGGESTIONS, Answer, merge_answers
from apps.assistant.formatting import escape_text, join_paragraphs, join_words, quote_text
from apps.assistant.models import HelpArticle
from apps.assistant.retrieval.follow_ups import is_time_phrase
from apps.assistant.retrieval.index import get_question_index
from apps.assistant.retrieval.intent_choice import CONFIDENT_SCORE
from apps.assistant.retrieval.intents import (
    FIGURE_INTENTS,
    PERIOD_INTENTS,
    REFUSALS,
    SMALL_TALK,
    TOOL_BY_INTENT,
    UNSURE,
)
from apps.assistant.retrieval.interpreter import Interpretation
from apps.assistant.retrieval.periods import PeriodProblem
from apps.assistant.selectors.articles import rank_articles
from apps.assistant.selectors.placeholders import describe_support_contact, fill_placeholders
from apps.assistant.tools.articles import summarize_article
from apps.assistant.tools.campaigns import get_campaign_advice
from apps.assistant.tools.context import ToolContext
from apps.assistant.tools.registry import TOOLS, Tool, create_unavailable_answer
from apps.compliance.models import Feature
from apps.core.periods import MAX_PERIOD_DAYS

MAX_NAMED_LINKS = 6
DEFAULT_INTENTS = ("earnings", "funnel", "balance")
PERIOD_HINT = "Try “last month”, “in October”, “past 14 days” or “1 to 15 December”."
PERIOD_PROBLEM_TEXTS = {
    PeriodProblem.INVALID: f"Those dates don’t form a period that I can look up. {PERIOD_HINT}",
    PeriodProblem.AMBIGUOUS: (
        "That date could be day/month or month/day. Write the month’s name, as in “3 April”."
    ),
    PeriodProblem.FUTURE: f"That period hasn’t begun, so it has no figures yet. {PERIOD_HINT}",
    PeriodProblem.TOO_LONG: (
        f"I can look at up to {MAX_PERIOD_DAYS} days at a time. Ask for one year or less."
    ),
}
ALL_TIME_NOTE = (
    f"I can look at up to {MAX_PERIOD_DAYS} days at a time, so this isn’t an all-time figure."
)
DOUBT_NOTE = "If that isn’t what you meant, try one of the questions below."
REFUSAL_SOURCES = {
    "trading_advice": "promotion-rules",
    "client_bonus": "promotion-rules",
    "forbidden_claim": "promotion-rules",
    "earnings_promise": "how-commissions-work",
}


def find_tool(interpretation: Interpretation) -> Tool | None:
    return TOOLS.get(TOOL_BY_INTENT.get(interpretation.intent, ""))


def compose_answer(context: ToolContext, interpretations: list[Interpretation]) -> Answer:
    answers = [_answer_question(context, item) for item in interpretations]
    first = interpretations[0]
    if first.score < CONFIDENT_SCORE and first.intent not in {UNSURE, *REFUSALS, *SMALL_TALK}:
        other_intents = tuple(item for item in first.nearest_intents if item != first.intent)
        answers[0] = replace(
            answers[0],
            text=join_paragraphs(answers[0].text, DOUBT_NOTE),
            suggestions=_list_nearest_questions(context, other_intents),
        )
    return merge_answers(list({answer.text: answer for answer in answers}.values()))


def find_policy_answer(context: ToolContext, interpretation: Interpretation) -> Answer | None:
    """Return the fixed answer to a request that no responder may serve."""
    intent = interpretation.intent
    if intent in REFUSALS:
        sources = context.articles.filter(slug=REFUSAL_SOURCES.get(intent))
        return Answer(
            REFUSALS[intent],
            topics=[intent],
            source_slugs=[article.slug for article in sources],
            suggestions=_list_nearest_questions(context, ()),
        )
    return None if _is_available(context, intent) else create_unavailable_answer()


def _answer_question(context: ToolContext, interpretation: Interpretation) -> Answer:
    intent = interpretation.intent
    if answer := find_policy_answer(context, interpretation):
        return answer
    if intent in SMALL_TALK:
        suggestions = [] if intent == "thanks" else _list_nearest_questions(context, ())
        return Answer(SMALL_TALK[intent], topics=[intent], suggestions=suggestions)
    if article := _find_article(context, intent):
        if interpretation.asks_for_detail:
            body = fill_placeholders(article.body, partner=context.partner)
            return replace(summarize_article(context, article), text=body)
        if (article.audience or article.target_stage) and not interpretation.asks_permission:
            return get_campaign_advice(context, interpretation.filters, article)
        return summarize_article(context, article)
    tool = find_tool(interpretation)
    if tool is None:
        return _create_unsure_answer(context, interpretation)
    if clarification := _find_clarification(context, interpretation):
        return Answer(clarification, topics=["clarification"])
    answer = tool.run(context, interpretation.filters)
    if interpretation.is_all_time and intent in PERIOD_INTENTS:
        return replace(answer, text=join_paragraphs(answer.text, ALL_TIME_NOTE))
    return answer


def _find_article(context: ToolContext, intent: str) -> HelpArticle | None:
    if not intent.startswith(ARTICLE_PREFIX):
        return None
    return context.articles.filter(slug=intent.removeprefix(ARTICLE_PREFIX)).first()


def _is_available(context: ToolContext, intent: str) -> bool:
    if intent in TOOL_BY_INTENT:
        return TOOLS[TOOL_BY_INTENT[intent]].is_available(context)
    return not intent.startswith(ARTICLE_PREFIX) or _find_article(context, intent) is not None


def _find_clarification(context: ToolContext, interpretation: Interpretation) -> str | None:
    """Ask again, without figures, where the answer would be for another period or link."""
    intent, unresolved = interpretation.intent, interpretation.unresolved
    if intent in PERIOD_INTENTS and interpretation.period_problem:
        return PERIOD_PROBLEM_TEXTS[interpretation.period_problem]
    if not unresolved:
        return None
    if intent in PERIOD_INTENTS and is_time_phrase(unresolved):
        return f"I couldn’t tell which days you mean. {PERIOD_HINT}"
    if intent not in FIGURE_INTENTS | {"link_addresses"}:
        return None
    if " @" in unresolved or unresolved.startswith(("except", "exclud", "without")):
        return (
            "I can’t leave one part out of a total. Ask me to split it by link, platform or type."
        )
    return join_paragraphs(
        f"I couldn’t match {quote_text(unresolved)} to one of your links, a platform or a period, "
        "so I won’t guess. I see only your own figures.",
        _describe_known_names(context),
    )


def _describe_known_names(context: ToolContext) -> str:
    sentences = []
    if Feature.LINK_SHARING in context.features:
        labels = [quote_text(link.label) for link in context.links[:MAX_NAMED_LINKS]]
        verb = "include" if len(context.links) > MAX_NAMED_LINKS else "are"
        sentences.append(f"Your links {verb} {join_words(labels)}.")
    if context.platforms:
        sentences.append(f"You have earned on {join_words(map(escape_text, context.platforms))}.")
    return " ".join(sentences)


def _create_unsure_answer(context: ToolContext, interpretation: Interpretation) -> Answer:
    articles = rank_articles(context.articles, interpretation.filters.query)[:1]
    return Answer(
        "I’m not sure what you mean. Try one of the questions below, or put it another way. "
        f"To reach a person, contact {describe_support_contact()}.",
        topics=[interpretation.intent],
        source_slugs=[article.slug for article in articles],
        suggestions=_list_nearest_questions(context, interpretation.nearest_intents),
    )


def _list_nearest_questions(context: ToolContext, nearest_intents: tuple[str, ...]) -> list[str]:
    examples = get_question_index().examples
    intents = [
        intent
        for intent in dict.fromkeys([*nearest_intents, *DEFAULT_INTENTS])
        if intent in examples
        and intent not in {*REFUSALS, *SMALL_TALK}
        and _is_available(context, intent)
    ]
    return [examples[intent][0] for intent in intents[:MAX_SUGGESTIONS]]
