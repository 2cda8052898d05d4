"""Finds the periods in a question. One that cannot be resolved is reported, never replaced."""

import re
from dataclasses import dataclass, field, replace
from enum import StrEnum

from apps.assistant.retrieval.dates import (
    DATE_RULES,
    DAY,
    MONTH,
    AmbiguousDateError,
    DateRule,
    create_calendar_unit,
    read_year,
)
from apps.core.periods import (
    EARLIEST_DATE,
    MAX_PERIOD_DAYS,
    ONE_DAY,
    Period,
    PeriodPreset,
    get_current_date,
)

PERIOD_MASK = "@period"
RANGE_WORDS = ("to", "until", "till", "through", "thru", "up to", "to the", "until the")
ALL_TIME_PATTERN = re.compile(
    r"\b(?:all ?time|life ?time|ever|so far|to date|(?:un)?til+ now|since (?:i (?:joined|started|"
    r"began|signed up)|joining|(?:the )?(?:start|beginning)|day (?:one|1)))\b"
)
PREVIOUS_PATTERN = re.compile(
    r"\b(?:(?:the )?(?:day|week|month|quarter|year|period|one) before(?: that| it)?"
    r"(?! yesterday| last)|before that|"
    r"(?:previous|prior|last) period|(?<=vs )previous \d+ days|(?<=the )previous \d+ days|"
    r"same (?:days|time|period|point) (?:of )?(?=last month)last month)\b"
)
# Rewrites that give both ends of a range their month: "1 to 15 dec" and "dec 1 to 15".
_JOINER = "to|and|until|till|through|thru"
RANGE_REWRITES = [
    (rf"(?<![\w/.-])({DAY}) ({_JOINER}) (?:the )?({DAY}) (?:of )?({MONTH})\b", r"\1 \4 \2 \3 \4"),
    (rf"\b({MONTH}) ({DAY}) ({_JOINER}) ({DAY})\b(?! (?:of )?(?:{MONTH}))", r"\1 \2 \3 \1 \4"),
]


class PeriodProblem(StrEnum):
    INVALID = "invalid"
    AMBIGUOUS = "ambiguous"
    FUTURE = "future"
    TOO_LONG = "too_long"


@dataclass(frozen=True)
class PeriodMentions:
    """`words` has `PERIOD_MASK` in place of each period."""

    words: list[str]
    periods: list[Period] = field(default_factory=list)
    problem: PeriodProblem | None = None
    is_all_time: bool = False
    refers_to_previous: bool = False


@dataclass(frozen=True)
class _Expression:
    rule: DateRule
    match: re.Match[str]

    @property
    def is_missing_year(self) -> bool:
        return self.rule.takes_year and read_year(self.match) is None

    def resolve(self, latest_year: int | None = None) -> Period:
        """Without a year of its own, take the latest occurrence that has begun."""
        today = get_current_date()
        year = read_year(self.match) or min(latest_year or today.year, today.year)
        period = self.rule.build(self.match, year)
        if self.is_missing_year and period.first_day > today:
            return self.rule.build(self.match, year - 1)
        return period


def find_periods(words: list[str]) -> PeriodMentions:
    text = " ".join(words)
    if not re.search(rf"\b(?:{MONTH}) {DAY} (?:{_JOINER}) {DAY} (?:{MONTH})\b", text):
        for pattern, replacement in RANGE_REWRITES:
            text = re.sub(pattern, replacement, text)
    text, previous_count = PREVIOUS_PATTERN.subn("@previous", text)
    groups = _group_ranges(text, _find_expressions(text))
    masked_text = text
    for group in reversed(groups):
        start, end = group[0].match.start(), group[-1].match.end()
        masked_text = f"{masked_text[:start]}{PERIOD_MASK}{masked_text[end:]}"
    masked_text = re.sub(rf"\b(?:since|after|between) (?:the )?(?={PERIOD_MASK})", "", masked_text)
    masked_text, all_time_count = ALL_TIME_PATTERN.subn("" if groups else PERIOD_MASK, masked_text)
    mentions = PeriodMentions(masked_text.split(), refers_to_previous=previous_count > 0)
    if all_time_count and not groups:
        period = Period.from_preset(PeriodPreset.LAST_12_MONTHS)
        return replace(mentions, periods=[period], is_all_time=True)
    try:
        shared_year = _find_shared_year(groups)
        periods = [_resolve_group(text, group, shared_year) for group in groups]
    except AmbiguousDateError:
        return replace(mentions, problem=PeriodProblem.AMBIGUOUS)
    except (ValueError, OverflowError):
        return replace(mentions, problem=PeriodProblem.INVALID)
    clipped_periods = [_clip_to_today(period) for period in periods]
    if problem := next(filter(None, map(_find_problem, periods, clipped_periods)), None):
        return replace(mentions, problem=problem)
    return replace(mentions, periods=list(dict.fromkeys(clipped_periods)))


def get_current_counterpart(period: Period) -> Period:
    """Return what `vs last week` compares with: the calendar unit of that length in progress."""
    for unit, max_day_count in (("day", 1), ("week", 7), ("month", 31), ("quarter", 92)):
        if period.day_count <= max_day_count:
            return _clip_to_today(create_calendar_unit(unit, 0))
    return Period.from_preset(PeriodPreset.THIS_YEAR)


def _find_expressions(text: str) -> list[_Expression]:
    expressions: list[_Expression] = []
    for rule in DATE_RULES:
        for match in rule.pattern.finditer(text):
            if all(
                match.end() <= other.match.start() or match.start() >= other.match.end()
                for other in expressions
            ):
                expressions.append(_Expression(rule, match))
    return sorted(expressions, key=lambda expression: expression.match.start())


def _group_ranges(text: str, expressions: list[_Expression]) -> list[list[_Expression]]:
    """Pair the two ends of each range. In `compare A to B`, they stay separate periods."""
    groups: list[list[_Expression]] = []
    for expression in expressions:
        if groups and len(groups[-1]) == 1 and _is_range(text, groups[-1][0], expression):
            groups[-1].append(expression)
        else:
            groups.append([expression])
    return groups


def _is_range(text: str, start: _Expression, end: _Expression) -> bool:
    prefix = text[: start.match.start()].removesuffix("the ")
    joiner = text[start.match.end() : end.match.start()].strip()
    if joiner in ("and", "and the"):
        return prefix.endswith("between ") and not re.search(r"differen|compar", prefix)
    has_days = "day" in start.rule.pattern.groupindex
    return joiner in RANGE_WORDS and (has_days or not re.search(r"compar|change", prefix))


def _find_shared_year(groups: list[list[_Expression]]) -> int | None:
    """In `oct vs nov 2025`, the last expression's year applies to the others."""
    return read_year(groups[-1][-1].match) if groups else None


def _resolve_group(text: str, group: list[_Expression], shared_year: int | None) -> Period:
    start = group[0].resolve(shared_year)
    today = get_current_date()
    if len(group) == 1:
        prefix = text[: group[0].match.start()].removesuffix("the ")
        suffix = text[group[0].match.end() :]
        if prefix.endswith("after "):
            return Period(start.last_day + ONE_DAY, today)
        is_open = prefix.endswith("since ") or re.match(
            r" (?:to date|onwards?|(?:(?:un)?til+|(?:up )?to) now)", suffix
        )
        return Period(start.first_day, today) if is_open and start.last_day < today else start
    end = group[1].resolve(start.first_day.year)
    if group[1].is_missing_year:
        end = group[1].rule.build(group[1].match, start.first_day.year)
    if end.last_day < start.first_day and start.first_day.month != end.last_day.month:
        if group[1].is_missing_year:
            end = group[1].rule.build(group[1].match, start.first_day.year + 1)
        elif group[0].is_missing_year:
            start = group[0].resolve(start.first_day.year - 1)
    return Period(start.first_day, end.last_day)


def _clip_to_today(period: Period) -> Period:
    return replace(period, last_day=min(period.last_day, get_current_date()))


def _find_problem(period: Period, clipped_period: Period) -> PeriodProblem | None:
    if period.day_count < 1 or period.first_day < EARLIEST_DATE:
        return PeriodProblem.INVALID
    if period.first_day > get_current_date():
        return PeriodProblem.FUTURE
    return PeriodProblem.TOO_LONG if clipped_period.day_count > MAX_PERIOD_DAYS else None
