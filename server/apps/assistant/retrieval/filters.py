"""Reads the filters that are the same for every partner from a question's terms."""

import re

from apps.assistant.retrieval.lexicon import Term
from apps.assistant.tools.context import Metric, Order
from apps.core.periods import Period, PeriodPreset
from apps.earnings.models import CommissionType, PayoutStatus
from apps.earnings.selectors.breakdown import GroupBy
from apps.partners.models import Tier

CURRENCY_PATTERNS = {
    "USD": r"usd|dollars?",
    "EUR": r"eur|euros?|€",
    "GBP": r"gbp|pounds?|£",
    "JPY": r"jpy|yen",
    "BTC": r"btc|bitcoin",
    "USDT": r"usdt",
    "NGN": r"ngn|naira",
}
GROUPING_CONCEPTS = {
    "platform": GroupBy.PLATFORM,
    "type": GroupBy.TYPE,
    "time_unit": GroupBy.PERIOD,
    "link": GroupBy.LINK,
    "campaign": GroupBy.LINK,
}
# These have the concept of a channel, but "how many of my students" counts clients.
AUDIENCE_WORDS = {"students", "mentees", "learners", "followers", "viewers"}
GROUPING_CUES = {"by", "per", "each", "which", "what", "across"}


def find_metrics(terms: list[Term]) -> tuple[Metric, ...]:
    metrics = [Metric(term.concept) for term in terms if term.concept in list(Metric)]
    texts = {term.text for term in terms}
    concepts = {term.concept for term in terms}
    if "rate" in concepts and {*metrics} - {Metric.EARNINGS}:
        metrics.append(Metric.CONVERSION)
    # In "made a deposit" or "money deposited", the word is not about the partner's earnings.
    earnings_words = {term.text for term in terms if term.concept == "earnings"}
    if len({*metrics}) > 1 and not any(
        word.startswith(("earn", "comm", "inc", "rev")) for word in earnings_words
    ):
        metrics = [metric for metric in metrics if metric != Metric.EARNINGS]
    if not metrics and ("client" in concepts or texts & AUDIENCE_WORDS):
        if texts & {"trade", "traded"} and "how much" in texts:
            metrics.append(Metric.VOLUME)
        elif texts & {"active", "trading", "trade", "traded"}:
            metrics.append(Metric.ACTIVE_CLIENTS)
        elif "quantity" in concepts:
            metrics += [Metric.SIGNUPS, Metric.ACTIVE_CLIENTS]
    return tuple(dict.fromkeys(metrics))


def find_commission_types(terms: list[Term]) -> tuple[CommissionType, ...]:
    concepts = [term.concept for term in terms if term.concept in CommissionType.values]
    return tuple(dict.fromkeys(CommissionType(concept) for concept in concepts if concept))


def find_currency(words: list[str]) -> str | None:
    codes = [
        code
        for code, pattern in CURRENCY_PATTERNS.items()
        if any(re.fullmatch(pattern, word) for word in words)
    ]
    return codes[0] if len(codes) == 1 else None


def find_grouping(terms: list[Term]) -> GroupBy | None:
    concepts = {term.concept for term in terms}
    has_cue = bool(concepts & {"split", "best", "worst", "ranking", "comparison", "time_unit"})
    for previous, term in zip([Term(""), *terms], terms, strict=False):
        if term.concept in GROUPING_CONCEPTS and (has_cue or previous.text in GROUPING_CUES):
            return GROUPING_CONCEPTS[term.concept]
        if term.text in ("day", "month") and previous.concept in ("best", "worst"):
            return GroupBy.PERIOD
    return GroupBy.TYPE if "split" in concepts else None


def find_order(terms: list[Term]) -> Order | None:
    concepts = {term.concept for term in terms}
    if "worst" in concepts or {"negation", "link"} <= concepts:
        return Order.WORST
    return Order.BEST if "best" in concepts else None


def find_payout_status(terms: list[Term]) -> PayoutStatus | None:
    concepts = {term.concept for term in terms}
    if concepts & {"failed", "rejected"}:
        return PayoutStatus.FAILED
    if "pending" in concepts:
        return PayoutStatus.PENDING
    # "Was my payout credited?" is about the latest payout, whatever its status.
    text = " ".join(term.text for term in terms)
    is_filter = re.search(r"\b(?:credited|successful) pay|how much .*\b(?:paid|received)", text)
    return PayoutStatus.CREDITED if is_filter else None


def find_tier(words: list[str]) -> Tier | None:
    names = re.findall("|".join(reversed(Tier.values)), "_".join(words))
    return Tier(names[-1]) if names else None


def find_implied_periods(terms: list[Term]) -> tuple[Period, ...]:
    """A split by month, as in "my best month", needs a period of several months."""
    is_monthly = any("month" in term.text for term in terms)
    if is_monthly and find_grouping(terms) == GroupBy.PERIOD:
        return (Period.from_preset(PeriodPreset.LAST_12_MONTHS),)
    return ()
