"""Splits a question into the terms that show its intent and the filters that it names."""

import re
from dataclasses import dataclass
from functools import cached_property

from apps.assistant.retrieval.dates import DATE_WORDS
from apps.assistant.retrieval.filters import (
    AUDIENCE_WORDS,
    GROUPING_CUES,
    find_commission_types,
    find_currency,
    find_grouping,
    find_implied_periods,
    find_metrics,
    find_order,
    find_payout_status,
    find_tier,
)
from apps.assistant.retrieval.lexicon import (
    COMMON_WORDS,
    STOP_WORDS,
    Term,
    is_given_name,
    split_terms,
    split_words,
)
from apps.assistant.retrieval.names import (
    CHANNEL_CONCEPTS,
    DETERMINERS,
    FIGURE_CONCEPTS,
    LABEL_CONCEPTS,
    NameMatcher,
    list_keys,
    mask_mentions,
)
from apps.assistant.retrieval.periods import PERIOD_MASK, PeriodMentions, find_periods
from apps.assistant.retrieval.spelling import SpellingCorrector
from apps.assistant.tools.context import Filters, ToolContext

LINK_NOUNS = ("link", "campaign", "url")
TIMING_WORDS = {"when", "date", "day", "days", "often", "schedule", "long", "payday", "eta"}
# A number after one of these is not a date: "top 5", "minus 100".
COUNTING_CONCEPTS = {"best", "worst", "latest", "reversal"}
FILTER_PREPOSITIONS = {"from", "via", "through", "on", "in", "for", "during", "since", "over", "at"}
SEASON_WORDS = frozenset(
    [
        "summer",
        "winter",
        "spring",
        "autumn",
        "christmas",
        "xmas",
        "easter",
        "ramadan",
        "eid",
        "diwali",
        "holiday",
        "holidays",
        "season",
    ]
)
# Words that narrow a period or a selection in a way that the filters cannot express.
QUALIFIER_PATTERN = re.compile(
    rf"\b(?:(?:before|until|till|early|mid|late|end of|start of|beginning of|middle of|half of|"
    rf"around|same (?:period|time|days?|week|month)(?: as| of| in)?) (?:the )?{PERIOD_MASK}|"
    r"(?:except|excluding|exclude|without|apart from|other than|besides|not (?:from|on|in))"
    r" (?:for |my |the )*(?:@\w+|cpa|revshare|turnover|network)|"
    rf"{'|'.join(sorted(SEASON_WORDS))}|black friday|"
    r"countr(?:y|ies)|mt4|mt5|metatrader|ctrader|tradingview)\b"
    rf"|{PERIOD_MASK} (?:of )?{PERIOD_MASK}"
)


@dataclass(frozen=True)
class ParsedQuestion:
    """`readings` has the terms with uncertain names masked and, if that differs, unmasked.

    `plain_words` has only certain names masked. `unresolved` is a filter that matched nothing.
    """

    readings: list[list[Term]]
    plain_words: list[str]
    filters: Filters
    period_mentions: PeriodMentions
    link_mention_count: int
    unresolved: str | None
    has_unknown_words: bool

    @property
    def terms(self) -> list[Term]:
        return self.readings[0]

    @cached_property
    def concepts(self) -> set[str | None]:
        return {term.concept for term in self.terms}


class QuestionParser:
    def __init__(self, context: ToolContext, corrector: SpellingCorrector) -> None:
        self.corrector = corrector
        self.links = NameMatcher(
            {link: [link.label, link.campaign or "", link.code or ""] for link in context.links},
            LINK_NOUNS,
        )
        self.platforms = NameMatcher(
            {
                name: [_shorten_platform_names(name.lower()), name.replace(" ", "")]
                for name in context.platforms
            },
            ["platform"],
        )
        self.sub_partners = NameMatcher(
            {key: [name] for key, name in context.sub_partner_names.items()}, []
        )
        self.name_words = self.links.words | self.platforms.words | self.sub_partners.words

    def is_known(self, word: str) -> bool:
        return word in self.name_words or self.corrector.is_known(word)

    def parse_question(self, text: str) -> ParsedQuestion:
        words = self._correct_words(text)
        is_known = self.corrector.is_known
        certain_links = [
            item for item in self.links.find_mentions(words, is_known) if item.is_certain
        ]
        words = mask_mentions(words, certain_links, "@link")
        sub_partners = self.sub_partners.find_mentions(words, is_known)
        sub_partners = [
            item for item in sub_partners if item.is_certain or not is_known(words[item.start])
        ]
        plain_words = mask_mentions(words, sub_partners, "@subpartner")

        period_mentions = find_periods(plain_words)
        platforms = self.platforms.find_mentions(period_mentions.words, is_known)
        words = mask_mentions(period_mentions.words, platforms, "@platform")
        likely_links = self.links.find_mentions(words, is_known)
        readings = [split_terms(mask_mentions(words, likely_links, "@link"))]
        if likely_links or platforms:
            readings.append(split_terms(period_mentions.words))

        link_mentions = [*certain_links, *likely_links]
        terms = readings[0]
        filters = Filters(
            periods=tuple(period_mentions.periods) or find_implied_periods(terms),
            links=list_keys(link_mentions),
            platforms=list_keys(platforms),
            commission_types=find_commission_types(terms),
            currency=find_currency(words),
            group_by=find_grouping(terms),
            metrics=find_metrics(terms),
            order=find_order(terms),
            payout_status=find_payout_status(terms),
            tier=find_tier(plain_words),
            sub_partner_ids=list_keys(sub_partners),
            is_about_timing=bool(TIMING_WORDS & {*words}),
            query=text,
        )
        unresolved = self._find_unresolved_filter(terms)
        return ParsedQuestion(
            readings,
            plain_words,
            filters,
            period_mentions,
            len(link_mentions),
            unresolved,
            any(
                not term.concept and term.text.isalpha() and not self.is_known(term.text)
                for term in terms
            ),
        )

    def _correct_words(self, text: str) -> list[str]:
        words = [
            word if is_given_name(word) else self.corrector.correct_word(word, self.name_words)
            for word in split_words(text)
        ]
        return _shorten_platform_names(" ".join(words)).split()

    def _find_unresolved_filter(self, terms: list[Term]) -> str | None:
        """Return the first words that look like a period, link or platform but matched none."""
        if match := QUALIFIER_PATTERN.search(" ".join(term.text for term in terms)):
            return match[0]
        previous = Term("")
        for term, following in zip(terms, [*terms[1:], Term("")], strict=False):
            if term.text in DETERMINERS:
                continue
            if self._is_unresolved(previous, term, following):
                return term.text
            previous = term
        return None

    def _is_unresolved(self, previous: Term, term: Term, following: Term) -> bool:
        if term.concept in CHANNEL_CONCEPTS | {"country"}:
            return term.text not in AUDIENCE_WORDS
        if term.text[0].isdigit():
            return previous.concept not in COUNTING_CONCEPTS and not following.concept
        if term.concept == "latest" and following.concept in ("@link", "event"):
            return True
        if term.text in DATE_WORDS - {"may"}:
            is_bucket = previous.concept in ("best", "worst") and term.text in ("day", "month")
            return not is_bucket and previous.text not in ("of", "is", "good")
        if term.concept not in LABEL_CONCEPTS or term.text in STOP_WORDS:
            return False
        if previous.text in FILTER_PREPOSITIONS:
            return term.text not in COMMON_WORDS | GROUPING_CUES
        is_before_link = following.concept in ("link", "campaign")
        if is_before_link and (term.concept or following.text in LINK_NOUNS[:2]):
            return term.text not in COMMON_WORDS | GROUPING_CUES and not term.text.startswith("wh")
        if self.is_known(term.text):
            return False
        is_modifier = following.concept in FIGURE_CONCEPTS | {"client"} and previous.text not in (
            "i",
            "we",
        )
        is_last = not following.text and (
            previous.concept in FIGURE_CONCEPTS or previous.text in ("about", "and", "by")
        )
        is_subject = following.text in ("doing", "going", "do", "get", "bring")
        return is_before_link or is_modifier or is_last or is_subject


def _shorten_platform_names(text: str) -> str:
    text = re.sub(r"\b(?:meta ?trader|mt) ?([45])\b", r"mt\1", text)
    return re.sub(r"\bc trader\b", "ctrader", text)
