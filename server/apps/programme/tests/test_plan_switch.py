from datetime import UTC, date, datetime
from functools import partial

import pytest

from apps.partners.models import Plan
from apps.programme.tasks import record_due_plan_switches
from tests.clients import create_api_client, get_error
from tests.concurrency import run_concurrently
from tests.factories import PartnerFactory

pytestmark = pytest.mark.usefixtures("freeze_in_january")

LAST_SECOND_OF_JANUARY = datetime(2027, 1, 31, 23, 59, 59, tzinfo=UTC)
FIRST_SECOND_OF_FEBRUARY = datetime(2027, 2, 1, tzinfo=UTC)


@pytest.fixture
def freeze_in_january(time_machine):
    """Freeze close enough to February for an access token to outlive the month."""
    time_machine.move_to(LAST_SECOND_OF_JANUARY, tick=False)


@pytest.fixture
def pending_switch(api):
    assert request_switch(api, "turnover").status_code == 201


def request_switch(api, plan_id, **body):
    return api.post("/plan-switch", {"planId": plan_id, **body})


def fetch_plan_ids(api):
    """Return the current plan's id and the pending plan's id."""
    plans = api.get("/plans").json()
    switch = plans["pendingSwitch"]
    return plans["currentPlan"]["id"], switch["plan"]["id"] if switch else None


def read_plan_columns(partner):
    partner.refresh_from_db()
    return partner.plan_id, partner.pending_plan_id, partner.pending_plan_from


@pytest.mark.parametrize(
    ("now", "time_zone", "expected_date"),
    [
        ("2027-01-31T23:59:59Z", "UTC", "2027-02-01"),
        ("2027-02-01T00:00:00Z", "UTC", "2027-03-01"),
        ("2027-12-31T12:00:00Z", "UTC", "2028-01-01"),
        ("2028-02-29T12:00:00Z", "UTC", "2028-03-01"),
        ("2027-01-31T14:59:59Z", "Asia/Tokyo", "2027-02-01"),
        ("2027-01-31T15:00:00Z", "Asia/Tokyo", "2027-03-01"),
    ],
)
def test_switch_starts_on_the_first_of_next_month_in_the_programme_time_zone(
    partner, settings, time_machine, now, time_zone, expected_date
):
    time_machine.move_to(datetime.fromisoformat(now), tick=False)
    settings.TIME_ZONE = time_zone
    api = create_api_client(partner.user)

    assert api.get("/plans").json()["nextEffectiveDate"] == expected_date
    assert request_switch(api, "cpa").json()["effectiveDate"] == expected_date


def test_switch_is_pending_until_the_month_ends(api, pending_switch):
    assert fetch_plan_ids(api) == ("revshare", "turnover")


def test_switch_is_in_force_from_its_date_without_the_job(api, pending_switch, time_machine):
    time_machine.move_to(FIRST_SECOND_OF_FEBRUARY)

    assert fetch_plan_ids(api) == ("turnover", None)


def test_second_switch_is_refused_and_names_the_first(api, pending_switch):
    response = request_switch(api, "cpa")

    assert get_error(response) == (422, "planId", "switch_pending")
    assert "Turnover on 1 Feb 2027" in response.json()["message"]
    assert fetch_plan_ids(api) == ("revshare", "turnover")


def test_new_switch_keeps_a_due_switch_that_the_job_has_not_recorded(
    api, partner, pending_switch, time_machine
):
    time_machine.move_to(FIRST_SECOND_OF_FEBRUARY)

    request_switch(api, "revshare")

    assert read_plan_columns(partner) == ("turnover", "revshare", date(2027, 3, 1))


def test_switch_to_the_current_plan_is_refused(api):
    assert get_error(request_switch(api, "revshare")) == (422, "planId", "plan_unchanged")


@pytest.mark.parametrize("plan_id", ["master", "cpa", "unknown"])
def test_switch_to_a_plan_that_is_not_offered_is_refused(api, plan_id):
    Plan.objects.filter(id="cpa").update(countries=["GH"])

    assert get_error(request_switch(api, plan_id)) == (422, "planId", "plan_unavailable")


def test_confirmed_date_is_accepted_until_the_month_ends(api):
    assert request_switch(api, "cpa", effectiveDate="2027-02-01").status_code == 201


def test_confirmed_date_is_refused_after_the_month_ends(api, time_machine):
    time_machine.move_to(FIRST_SECOND_OF_FEBRUARY)

    response = request_switch(api, "cpa", effectiveDate="2027-02-01")

    assert get_error(response) == (422, "effectiveDate", "effective_date_changed")


def test_switch_can_be_cancelled_until_the_month_ends(api, pending_switch):
    assert api.delete("/plan-switch").status_code == 204
    assert fetch_plan_ids(api) == ("revshare", None)


def test_switch_cannot_be_cancelled_from_its_date(api, pending_switch, time_machine):
    time_machine.move_to(FIRST_SECOND_OF_FEBRUARY)

    assert get_error(api.delete("/plan-switch")) == (422, None, "no_pending_switch")
    assert fetch_plan_ids(api) == ("turnover", None)


def test_cancelling_allows_another_switch(api, pending_switch):
    api.delete("/plan-switch")

    assert request_switch(api, "cpa").status_code == 201


def test_job_leaves_a_switch_before_its_date(partner, pending_switch):
    record_due_plan_switches()

    assert read_plan_columns(partner) == ("revshare", "turnover", date(2027, 2, 1))


@pytest.mark.parametrize("now", [FIRST_SECOND_OF_FEBRUARY, datetime(2027, 4, 9, tzinfo=UTC)])
def test_job_records_a_switch_on_or_after_its_date(partner, pending_switch, time_machine, now):
    time_machine.move_to(now)

    record_due_plan_switches()

    assert read_plan_columns(partner) == ("turnover", None, None)


def test_job_records_each_switch_once(pending_switch, time_machine):
    time_machine.move_to(FIRST_SECOND_OF_FEBRUARY)

    assert [record_due_plan_switches(), record_due_plan_switches()] == [1, 0]


def test_beat_schedules_the_job(settings):
    tasks = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert record_due_plan_switches.name in tasks


def test_20_concurrent_requests_create_one_pending_switch(committing_db):
    partner = PartnerFactory()
    plan_ids = ["turnover", "cpa"] * 10
    calls = [
        partial(request_switch, create_api_client(partner.user), plan_id) for plan_id in plan_ids
    ]

    responses = run_concurrently(calls)

    accepted, *refused = sorted(responses, key=lambda response: response.status_code)
    assert [get_error(response) for response in refused] == [(422, "planId", "switch_pending")] * 19
    assert read_plan_columns(partner)[:2] == ("revshare", accepted.json()["plan"]["id"])
