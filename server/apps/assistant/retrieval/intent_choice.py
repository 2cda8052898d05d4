"""Picks one intent from a ranking, or none if the best is not credible."""

from apps.assistant.answers import ARTICLE_PREFIX
from apps.assistant.retrieval import follow_ups
from apps.assistant.retrieval.intents import FIGURE_INTENTS, UNSURE
from apps.assistant.retrieval.parsing import ParsedQuestion
from apps.assistant.retrieval.periods import PeriodProblem
from apps.assistant.retrieval.ranking import IntentScore
from apps.assistant.tools.context import Filters, Metric
from apps.earnings.models import CommissionType
from apps.earnings.selectors.breakdown import GroupBy

# In cross-validation on the examples, most matches below MIN_SCORE are wrong, and most above
# CONFIDENT_SCORE are right. Between the two, the answer also offers the runners-up. From
# CLEAR_SCORE, a match is credible without a subject.
MIN_SCORE = 0.58
MIN_SIMILARITY = 0.17
MIN_SIMILARITY_WITHOUT_SUBJECT = 0.27
CLOSE_SIMILARITY = 0.55
CONFIDENT_SCORE = 0.9
CLEAR_SCORE = 1.5
CERTAIN_SCORE = 2.0
REFUSAL_SCORE_MARGIN = 0.1
REFUSAL_SIMILARITY_MARGIN = 0.12
PROTECTED_INTENTS = {"trading_advice", "other_partner"}
HOW_TO_CONCEPTS = {"definition", "calculation", "method", "permission", "advice", "change", "plan"}
# Concepts that a question on any subject can have.
GENERIC_CONCEPTS = {
    *(None, "@period", "@previous", "quantity", "method", "definition", "calculation"),
    *("permission", "advice", "improvement", "negation", "comparison", "trend", "best", "worst"),
    *("latest", "distance", "change", "creation", "removal", "limit", "writing", "person"),
}


def choose_intent(question: ParsedQuestion, ranking: list[IntentScore]) -> tuple[str, float]:
    best = ranking[0] if ranking else IntentScore(UNSURE, 0, 0)
    if follow_ups.has_only_filters(question) and best.intent not in FIGURE_INTENTS:
        return "overview", CERTAIN_SCORE
    is_dated_commission = question.filters.periods and question.filters.commission_types
    is_explanation = best.intent == "plans" or best.intent.startswith(ARTICLE_PREFIX)
    if is_dated_commission and is_explanation and not question.concepts & HOW_TO_CONCEPTS:
        return "earnings", CERTAIN_SCORE
    # Declining a fair question costs less than serving one that had to be declined.
    for item in ranking[1:3]:
        is_close = (
            item.score > best.score - REFUSAL_SCORE_MARGIN
            and item.similarity > best.similarity - REFUSAL_SIMILARITY_MARGIN
        )
        if item.intent in PROTECTED_INTENTS and is_close:
            best = item
    return best.intent if _is_credible(question, best) else UNSURE, best.score


def _is_credible(question: ParsedQuestion, match: IntentScore) -> bool:
    """ "Best pizza" has the shape of "best link", so a loose match also needs a subject."""
    if match.score < MIN_SCORE or match.similarity < MIN_SIMILARITY:
        return False
    if match.score >= CLEAR_SCORE:
        return True
    subjects = question.concepts - GENERIC_CONCEPTS
    # One word of a link's label, such as a city, can occur in a question on any subject.
    names_link = "@link" in question.plain_words or question.link_mention_count > 1
    if match.intent in {*PROTECTED_INTENTS, "off_topic"} or names_link or subjects - {"@link"}:
        return True
    is_loose = question.has_unknown_words or bool(subjects)
    return match.similarity >= (CLOSE_SIMILARITY if is_loose else MIN_SIMILARITY_WITHOUT_SUBJECT)


def refine_intent(intent: str, question: ParsedQuestion, filters: Filters) -> str:
    """Among the intents that report figures, the named metrics and filters decide."""
    is_future = question.period_mentions.problem == PeriodProblem.FUTURE
    if intent == "payouts" and is_future:
        return "balance"
    if intent not in FIGURE_INTENTS:
        return intent
    metrics = {*filters.metrics}
    funnel_metrics = metrics - {Metric.EARNINGS}
    is_future = is_future or "guarantee" in question.concepts or "will" in question.plain_words
    if is_future and metrics and not funnel_metrics:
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
