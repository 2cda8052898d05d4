"""Recognises single expressions of time, such as `last week`, `5 dec` or `q4 2026`."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta

from apps.core.periods import ONE_DAY, Period, PeriodPreset, get_current_date, get_month_start

MONTH_NAMES = [
    "january",
    "february",
    "march",
    "april",
    "may",
    "june",
    "july",
    "august",
    "september",
    "october",
    "november",
    "december",
]
WEEKDAY_NAMES = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
ORDINAL_NAMES = ["first", "second", "third", "fourth"]
NUMBER_WORDS = {
    word: number
    for number, word in enumerate(
        [
            "one",
            "two",
            "three",
            "four",
            "five",
            "six",
            "seven",
            "eight",
            "nine",
            "ten",
            "eleven",
            "twelve",
            "thirteen",
            "fourteen",
        ],
        1,
    )
} | {"a": 1, "couple": 2, "fifteen": 15, "twenty": 20, "thirty": 30, "sixty": 60, "ninety": 90}
DAYS_BY_UNIT = {"d": 1, "w": 7, "f": 14, "m": 30, "q": 90, "y": 365}

# "may" is a month unless it starts a question.
MONTH = "|".join([*MONTH_NAMES, "sept", *(name[:3] for name in MONTH_NAMES)]).replace(
    "may", "may(?! (?:i|we|be|have|not)\\b)"
)
DAY = r"\d\d?(?:st|nd|rd|th)?"
_NUMBER = "|".join([r"\d{1,4}", *NUMBER_WORDS])
_YEAR = r"(?: (?:of |in )?(?P<year>(?:19|20)\d\d|last year|this year))?"
_UNIT = "day|week|fortnight|month|quarter|year"


class AmbiguousDateError(ValueError):
    pass


Match = re.Match[str]


@dataclass(frozen=True)
class DateRule:
    """`build` gets the year for an expression that can omit it, such as `october`."""

    pattern: re.Pattern[str]
    build: Callable[[Match, int], Period]

    @property
    def takes_year(self) -> bool:
        return "year" in self.pattern.groupindex


def read_year(match: Match) -> int | None:
    text = match.groupdict().get("year")
    if not text:
        return None
    if text.isdigit():
        return int(text) if len(text) > 2 else 2000 + int(text)
    return get_current_date().year - (text == "last year")


def _read_number(text: str) -> int:
    return NUMBER_WORDS.get(text) or int(text.rstrip("stndrh"))


def _read_month(match: Match) -> int:
    return [name[:3] for name in MONTH_NAMES].index(match["month"][:3]) + 1


def _create_day(day: date) -> Period:
    return Period(day, day)


def _create_months(first_day: date, month_count: int) -> Period:
    return Period(first_day, get_month_start(first_day, month_count) - ONE_DAY, month_count == 1)


def create_calendar_unit(unit: str, offset: int) -> Period:
    """Return the day, week (from Monday), month, quarter or year `offset` units from today's."""
    today = get_current_date()
    if unit == "day":
        return _create_day(today + timedelta(days=offset))
    if unit == "week":
        monday = today + timedelta(days=7 * offset - today.weekday())
        return Period(monday, monday + timedelta(days=6))
    month_count = {"month": 1, "quarter": 3, "year": 12}[unit]
    month_offset = offset * month_count - (today.month - 1) % month_count
    return _create_months(get_month_start(today, month_offset), month_count)


def _build_rolling(match: Match, _: int) -> Period:
    count, unit = _read_number(match.groupdict().get("count") or "1"), match["unit"][0]
    if (count, unit) in ((12, "m"), (1, "y")):
        return Period.from_preset(PeriodPreset.LAST_12_MONTHS)
    if unit == "h":
        return Period.from_last_days(-(-count // 24) + 1)
    return Period.from_last_days(count * DAYS_BY_UNIT[unit])


def _build_numeric_date(match: Match, year: int) -> Period:
    """Take the order of day and month from any date in the text that can be read only one way."""
    pairs = re.findall(r"(?<![\d/.-])(\d\d?)[-/.](\d\d?)\b", match.string)
    is_day_first = any(int(first) > 12 for first, _ in pairs)
    is_month_first = any(int(second) > 12 for _, second in pairs)
    first, second = int(match["first"]), int(match["second"])
    if is_day_first == is_month_first and first != second:
        raise AmbiguousDateError(f"{match[0]!r} can be day/month or month/day.")
    return _create_day(date(year, second, first) if is_day_first else date(year, first, second))


def _build_month_part(match: Match, year: int) -> Period:
    month = _create_months(date(year, _read_month(match), 1), 1)
    is_first = match["side"] == "first"
    if match["part"] == "half":
        day_count = 15 if is_first else month.day_count - 15
    else:
        day_count = _read_number(match["count"] or "1") * DAYS_BY_UNIT[match["part"][0]]
    length = timedelta(days=day_count - 1)
    if is_first:
        return Period(month.first_day, month.first_day + length)
    return Period(month.last_day - length, month.last_day)


def _build_last_named_month(match: Match, _: int) -> Period:
    today, month = get_current_date(), _read_month(match)
    return _create_months(date(today.year - (month >= today.month), month, 1), 1)


def _build_year_part(match: Match, year: int) -> Period:
    name = match["index"]
    index = ORDINAL_NAMES.index(name) if name in ORDINAL_NAMES else _read_number(name) - 1
    month_count = 3 if match["part"][0] == "q" else 6
    return _create_months(date(year, index * month_count + 1, 1), month_count)


def _build_weekday(match: Match, _: int) -> Period:
    today = get_current_date()
    is_weekend = match["name"] == "weekend"
    age = (today.weekday() - WEEKDAY_NAMES.index("saturday" if is_weekend else match["name"])) % 7
    if match["last"] and age <= is_weekend:
        age += 7
    first_day = today - timedelta(days=age)
    return Period(first_day, first_day + timedelta(days=is_weekend))


def _build_named_day(match: Match, year: int) -> Period:
    return _create_day(date(year, _read_month(match), _read_number(match["day"])))


def _build_latest_day_of_month(match: Match, _: int) -> Period:
    today, day = get_current_date(), _read_number(match["day"])
    return _create_day(get_month_start(today, -(day > today.day)).replace(day=day))


def _build_month(match: Match, year: int) -> Period:
    return _create_months(date(year, _read_month(match), 1), 1)


_UNIT_BY_INITIAL = {"w": "week", "m": "month", "q": "quarter", "y": "year"}
_RULES: list[tuple[str, Callable[[Match, int], Period]]] = [
    (
        r"(\d{4})[-/.](\d\d?)[-/.](\d\d?)",
        lambda match, _: _create_day(date(*map(int, match.groups()))),
    ),
    (r"(?P<first>\d\d?)[-/.](?P<second>\d\d?)(?:[-/.](?P<year>\d{2,4}))?", _build_numeric_date),
    (
        rf"(?:(?P<side>first|last|final|second(?= half)) (?:(?P<count>{_NUMBER}) )?"
        rf"(?P<part>half|week|day)s?) (?:of|in) (?P<month>{MONTH}){_YEAR}",
        _build_month_part,
    ),
    (rf"(?P<day>{DAY}) (?:of )?(?P<month>{MONTH}){_YEAR}", _build_named_day),
    (rf"(?P<month>{MONTH}) (?:the )?(?P<day>{DAY}){_YEAR}", _build_named_day),
    (rf"last (?P<month>{MONTH})", _build_last_named_month),
    (rf"(?:month of )?(?P<month>{MONTH})s?(?: month)?{_YEAR}", _build_month),
    (rf"(?P<part>[qh])(?P<index>[1-4]){_YEAR}", _build_year_part),
    (
        rf"(?P<index>{'|'.join(ORDINAL_NAMES)}|[1-4](?:st|nd|rd|th)) (?P<part>quarter|half){_YEAR}",
        _build_year_part,
    ),
    (
        r"(?<=the )(?P<day>\d\d?(?:st|nd|rd|th))(?: of (?:the|this) month)?"
        r"(?=$| (?:to|and|until|till|please)\b)",
        _build_latest_day_of_month,
    ),
    (r"day before yesterday", lambda *_: create_calendar_unit("day", -2)),
    (r"(week|month|quarter|year) before last", lambda match, _: create_calendar_unit(match[1], -2)),
    (
        rf"(?P<count>{_NUMBER}) (?:of )?(?P<unit>day|week|month|quarter|year)s? (?:ago|back)",
        lambda match, _: create_calendar_unit(match["unit"], -_read_number(match["count"])),
    ),
    (
        rf"(?:(?:last|past|previous|recent) )?(?!a )(?P<count>{_NUMBER})(?: of)? ?"
        rf"(?P<unit>{_UNIT}|hour|hr|(?<=\d)[dwh])s?",
        _build_rolling,
    ),
    (rf"(?:past|(?<=in the )last|(?<=over the )last) (?P<unit>{_UNIT})", _build_rolling),
    (r"(?:last |this )?(?P<unit>fortnight)", _build_rolling),
    (
        r"(?:last|previous|prior) (week|month|quarter|year)s?",
        lambda match, _: create_calendar_unit(match[1], -1),
    ),
    (
        r"(?:(?:this|current|(?<=for )the|(?:start|beginning) of(?: the| this)?) "
        r"(week|month|quarter|year)s?(?! before)|(week|month|quarter|year) to date)",
        lambda match, _: create_calendar_unit(match[1] or match[2], 0),
    ),
    (r"([wmqy])td", lambda match, _: create_calendar_unit(_UNIT_BY_INITIAL[match[1]], 0)),
    (
        r"(?:next|coming) (week|month|quarter|year)s?",
        lambda match, _: create_calendar_unit(match[1], 1),
    ),
    (r"todays?|tonight|this morning", lambda *_: create_calendar_unit("day", 0)),
    (r"yesterdays?|last night", lambda *_: create_calendar_unit("day", -1)),
    (r"tomorrows?", lambda *_: create_calendar_unit("day", 1)),
    (
        rf"(?:(?P<last>last )|this )?(?<!black )(?P<name>{'|'.join(WEEKDAY_NAMES)}|weekend)",
        _build_weekday,
    ),
    (
        r"(?<![$€£] )(?:year )?(20\d\d)(?! (?:usd|dollars|points|clicks))",
        lambda match, _: _create_months(date(int(match[1]), 1, 1), 12),
    ),
]
# Where two rules match overlapping text, the earlier rule wins.
DATE_RULES = [DateRule(re.compile(rf"(?<![\w/.-])(?:{text})\b"), build) for text, build in _RULES]
DATE_WORDS = frozenset(
    [
        *MONTH_NAMES,
        *(name[:3] for name in MONTH_NAMES),
        *WEEKDAY_NAMES,
        *_UNIT.split("|"),
        *[
            "days",
            "weeks",
            "months",
            "years",
            "hours",
            "sept",
            "today",
            "yesterday",
            "tomorrow",
            "weekend",
            "ago",
        ],
    ]
)
