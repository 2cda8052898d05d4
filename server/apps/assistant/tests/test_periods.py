import pytest

from apps.assistant.retrieval.lexicon import split_words
from apps.assistant.retrieval.periods import PeriodProblem, find_periods

pytestmark = pytest.mark.usefixtures("fixed_date")


def list_periods(text):
    periods = find_periods(split_words(text)).periods
    return [f"{period.first_day}..{period.last_day}" for period in periods]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("today", "2026-11-18..2026-11-18"),
        ("the day before yesterday", "2026-11-16..2026-11-16"),
        ("this week", "2026-11-16..2026-11-18"),
        ("last week's", "2026-11-09..2026-11-15"),
        ("in the last week", "2026-11-12..2026-11-18"),
        ("on Monday", "2026-11-16..2026-11-16"),
        ("last Wednesday", "2026-11-11..2026-11-11"),
        ("last weekend", "2026-11-14..2026-11-15"),
        ("MTD", "2026-11-01..2026-11-18"),
        ("last month", "2026-10-01..2026-10-31"),
        ("two months ago", "2026-09-01..2026-09-30"),
        ("past 14 days", "2026-11-05..2026-11-18"),
        ("30d", "2026-10-20..2026-11-18"),
        ("last three months", "2026-08-21..2026-11-18"),
        ("in May", "2026-05-01..2026-05-31"),
        ("December", "2025-12-01..2025-12-31"),
        ("last November", "2025-11-01..2025-11-30"),
        ("October last year", "2025-10-01..2025-10-31"),
        ("Feb 2024", "2024-02-01..2024-02-29"),
        ("Q3", "2026-07-01..2026-09-30"),
        ("last quarter", "2026-07-01..2026-09-30"),
        ("this year", "2026-01-01..2026-11-18"),
        ("in 2025", "2025-01-01..2025-12-31"),
        ("the 3rd of October", "2026-10-03..2026-10-03"),
        ("1-15 Oct", "2026-10-01..2026-10-15"),
        ("Oct 1–15", "2026-10-01..2026-10-15"),
        ("between 3 and 17 October", "2026-10-03..2026-10-17"),
        ("from 1 Nov to 30 Nov", "2026-11-01..2026-11-18"),
        ("Dec 20 - Jan 5", "2025-12-20..2026-01-05"),
        ("Oct to Dec 2025", "2025-10-01..2025-12-31"),
        ("2026-08-01 to 2026-08-15", "2026-08-01..2026-08-15"),
        ("01/10/2026 to 15/10/2026", "2026-10-01..2026-10-15"),
        ("10/25", "2026-10-25..2026-10-25"),
        ("since September", "2026-09-01..2026-11-18"),
        ("the last week of October", "2026-10-25..2026-10-31"),
    ],
)
def test_period_is_resolved(text, expected):
    assert list_periods(text) == [expected]


@pytest.mark.parametrize("text", ["Sept vs Oct", "compare September to October", "Sep and Oct"])
def test_compared_periods_stay_separate(text):
    assert list_periods(text) == ["2026-09-01..2026-09-30", "2026-10-01..2026-10-31"]


@pytest.mark.parametrize("text", ["may I see it", "top 5 links", "on MT5", "can I earn $2000"])
def test_text_without_period_has_none(text):
    assert list_periods(text) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("31 September", PeriodProblem.INVALID),
        ("20 Oct to 5 Oct", PeriodProblem.INVALID),
        ("last 0 days", PeriodProblem.INVALID),
        ("last 9999 years", PeriodProblem.INVALID),
        ("3/4/2026", PeriodProblem.AMBIGUOUS),
        ("next month", PeriodProblem.FUTURE),
        ("March 2030", PeriodProblem.FUTURE),
        ("last 367 days", PeriodProblem.TOO_LONG),
    ],
)
def test_unusable_period_is_reported(text, expected):
    assert find_periods(split_words(text)).problem == expected
