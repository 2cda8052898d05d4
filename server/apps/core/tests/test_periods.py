from datetime import UTC, date, datetime, timedelta

import pytest

from apps.core.periods import Granularity, Period, PeriodPreset
from tests.clients import get_error


def build_period(first_day, last_day):
    return Period(date.fromisoformat(first_day), date.fromisoformat(last_day))


@pytest.mark.parametrize(
    ("preset", "first_day", "last_day"),
    [
        ("last_7_days", "2028-03-04", "2028-03-10"),
        ("last_30_days", "2028-02-10", "2028-03-10"),
        ("last_90_days", "2027-12-12", "2028-03-10"),
        ("this_month", "2028-03-01", "2028-03-10"),
        ("last_month", "2028-02-01", "2028-02-29"),
        ("this_year", "2028-01-01", "2028-03-10"),
        ("last_12_months", "2027-04-01", "2028-03-10"),
    ],
)
def test_preset_covers_its_days(time_machine, preset, first_day, last_day):
    time_machine.move_to(datetime(2028, 3, 10, 12, tzinfo=UTC))

    assert Period.from_preset(PeriodPreset(preset)) == build_period(first_day, last_day)


@pytest.mark.parametrize(
    ("today", "preset", "first_day", "last_day"),
    [
        ("2027-03-10", "last_7_days", "2027-02-25", "2027-03-03"),
        ("2027-03-10", "this_month", "2027-02-01", "2027-02-10"),
        ("2027-03-30", "this_month", "2027-02-01", "2027-02-28"),
        ("2027-01-01", "this_month", "2026-12-01", "2026-12-01"),
        ("2027-03-10", "last_month", "2027-01-01", "2027-01-31"),
    ],
)
def test_previous_period_is_comparable(time_machine, today, preset, first_day, last_day):
    time_machine.move_to(datetime.fromisoformat(f"{today}T12:00Z"))

    previous_period = Period.from_preset(PeriodPreset(preset)).get_previous()

    assert previous_period == build_period(first_day, last_day)


def test_current_month_follows_the_programme_time_zone(settings, time_machine):
    settings.TIME_ZONE = "Pacific/Auckland"
    time_machine.move_to(datetime.fromisoformat("2027-01-31T12:00+00:00"))

    assert Period.from_preset(PeriodPreset.THIS_MONTH) == build_period("2027-02-01", "2027-02-01")


@pytest.mark.parametrize(
    ("time_zone", "day", "hour_count"),
    [
        ("Europe/Berlin", "2026-03-29", 23),
        ("Europe/Berlin", "2026-10-25", 25),
        # The clocks change at midnight, so this day has no 00:00.
        ("America/Santiago", "2026-09-06", 23),
    ],
)
def test_day_length_follows_daylight_saving(settings, time_zone, day, hour_count):
    settings.TIME_ZONE = time_zone
    period = build_period(day, day)

    assert period.end.astimezone(UTC) - period.start.astimezone(UTC) == timedelta(hours=hour_count)


@pytest.mark.parametrize(
    ("day_count", "expected"), [(90, Granularity.DAY), (91, Granularity.MONTH)]
)
def test_granularity_is_daily_up_to_90_days(day_count, expected):
    assert Period.from_last_days(day_count).granularity == expected


def test_monthly_buckets_include_partial_months():
    starts = build_period("2026-11-20", "2027-03-02").list_bucket_starts()

    assert (starts[0], starts[-1], len(starts)) == (date(2026, 11, 1), date(2027, 3, 1), 5)


@pytest.mark.parametrize(
    ("query", "field", "code"),
    [
        ("from=2026-01-01&to=2027-01-02", "to", "period_too_long"),
        ("from=2026-01-02&to=2026-01-01", "to", "period_reversed"),
        ("from=2026-01-01", "to", "required"),
        ("to=2026-01-01", "from", "required"),
        ("from=2026-02-30&to=2026-03-01", "from", "invalid"),
        ("from=0001-01-01&to=0001-01-02", "from", "date_out_of_range"),
        ("from=2100-12-31&to=9999-12-31", "to", "date_out_of_range"),
        ("period=last_7_days&from=2026-01-01&to=2026-01-02", "period", "period_conflict"),
        ("period=yesterday", "period", "invalid_choice"),
    ],
)
def test_invalid_period_names_its_field(api, query, field, code):
    assert get_error(api.get(f"/funnel?{query}")) == (422, field, code)


def test_period_of_366_days_is_accepted(api):
    period = {"from": "2026-01-01", "to": "2027-01-01"}

    assert api.get("/funnel", period).json()["period"] == period
