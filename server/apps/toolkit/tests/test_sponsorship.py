from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
import time_machine

from apps.core.periods import get_current_date
from apps.partners.models import Partner, TierRule
from apps.toolkit.models import SponsorshipRequest
from apps.toolkit.tests.factories import SponsorshipRequestFactory
from tests.clients import create_api_client, get_error
from tests.concurrency import run_concurrently
from tests.factories import PartnerFactory


@pytest.fixture
def partner(db):
    return PartnerFactory(tier="silver")


def get_date_in(day_count):
    return str(get_current_date() + timedelta(days=day_count))


def post_sponsorship(api, headers=None, **changes):
    body = {
        "eventName": "Lagos traders’ meetup",
        "eventDate": get_date_in(30),
        "attendees": 120,
        "city": "Lagos",
        "amount": "400",
        "description": "An evening workshop.",
    }
    return api.post("/sponsorships", body | changes, headers=headers)


def set_tier(partner, tier):
    Partner.objects.filter(id=partner.id).update(tier=tier)


def test_new_request_is_listed_as_submitted(api):
    created = post_sponsorship(api).json()

    assert api.get("/sponsorships").json()["results"] == [created]
    assert (created["status"], created["amount"], created["currency"]) == (
        "submitted",
        "400.00",
        "USD",
    )


@pytest.mark.parametrize(
    ("tier", "cap"), [("silver", 500), ("gold", 2000), ("platinum", 5000), ("platinum_plus", 15000)]
)
def test_amount_may_reach_the_tier_cap_but_not_exceed_it(api, partner, tier, cap):
    set_tier(partner, tier)

    assert post_sponsorship(api, amount=f"{cap}.00").status_code == 201
    assert get_error(post_sponsorship(api, amount=f"{cap}.01")) == (
        422,
        "amount",
        "amount_over_cap",
    )


@pytest.mark.parametrize(
    ("tier", "expected_message"),
    [
        ("silver", "Your Silver limit is $500. Gold raises it to $2,000."),
        ("gold", "Your Gold limit is $2,000. Platinum raises it to $5,000."),
        ("platinum_plus", "Your Platinum+ limit is $15,000."),
    ],
)
def test_cap_error_cites_the_cap_and_the_next_one(api, partner, tier, expected_message):
    set_tier(partner, tier)

    assert post_sponsorship(api, amount="20000").json()["message"] == expected_message


def test_cap_error_skips_a_tier_whose_cap_is_no_higher(api):
    TierRule.objects.filter(tier="silver").update(sponsorship_cap=2000)

    message = post_sponsorship(api, amount="2500").json()["message"]

    assert message == "Your Silver limit is $2,000. Platinum raises it to $5,000."


def test_bronze_partner_is_refused(api, partner):
    set_tier(partner, "bronze")

    response = post_sponsorship(api)

    assert get_error(response) == (422, None, "sponsorship_locked")
    assert response.json()["message"] == "Sponsorship unlocks at Silver."


@pytest.mark.parametrize(("points", "expected_locked"), [(999, True), (1000, False)])
def test_points_unlock_sponsorship_at_the_silver_threshold(db, points, expected_locked):
    api = create_api_client(PartnerFactory(tier_points=points).user)

    assert api.get("/sponsorships/limits").json()["isLocked"] is expected_locked


def test_event_needs_14_days_of_notice(api):
    assert post_sponsorship(api, eventDate=get_date_in(14)).status_code == 201
    assert get_error(post_sponsorship(api, eventDate=get_date_in(13))) == (
        422,
        "eventDate",
        "event_too_soon",
    )


@time_machine.travel(datetime(2027, 3, 1, 23, 30, tzinfo=UTC))
def test_notice_is_counted_in_the_programme_time_zone(partner, settings):
    settings.TIME_ZONE = "Asia/Tokyo"

    response = post_sponsorship(create_api_client(partner.user), eventDate="2027-03-15")

    assert response.json()["message"] == "We need 14 days’ notice. Choose 16 Mar 2027 or later."


@pytest.mark.parametrize(
    ("field", "valid_value", "invalid_value"),
    [
        ("attendees", 1, 0),
        ("attendees", 100_000, 100_001),
        ("amount", "0.01", "0"),
        ("amount", "10.99", "10.999"),
        ("eventDate", "2100-12-31", "2101-01-01"),
        ("eventName", "a" * 80, "a" * 81),
        ("eventName", "a", " "),
        ("city", "a" * 60, "a" * 61),
        ("description", "a" * 1000, "a" * 1001),
    ],
    ids=lambda value: str(value)[:12],
)
def test_field_boundary(api, field, valid_value, invalid_value):
    assert post_sponsorship(api, **{field: valid_value}).status_code == 201
    assert get_error(post_sponsorship(api, **{field: invalid_value}))[:2] == (422, field)


@pytest.mark.parametrize("amount", ["2,500", "NaN", "Infinity", "1e999", "-5", None])
def test_amount_that_is_not_a_positive_decimal_is_refused(api, amount):
    assert get_error(post_sponsorship(api, amount=amount))[:2] == (422, "amount")


def test_fourth_open_request_is_refused(api, partner):
    SponsorshipRequestFactory(partner=partner, status="submitted")
    SponsorshipRequestFactory(partner=partner, status="in_review")

    assert post_sponsorship(api).status_code == 201
    assert get_error(post_sponsorship(api)) == (422, None, "too_many_open_requests")


def test_decided_requests_are_not_open(api, partner):
    for status in ["approved", "rejected", "paid"]:
        SponsorshipRequestFactory(partner=partner, status=status)

    assert api.get("/sponsorships/limits").json()["openCount"] == 0


def test_retry_of_the_third_request_returns_the_same_row(api, partner):
    SponsorshipRequestFactory.create_batch(2, partner=partner)

    first, second = (post_sponsorship(api, {"Idempotency-Key": "key"}) for _ in range(2))

    assert second.json() == first.json()
    assert SponsorshipRequest.objects.count() == 3


def test_20_concurrent_requests_never_open_a_fourth(committing_db):
    user = PartnerFactory(tier="silver").user
    clients = [create_api_client(user) for _ in range(20)]

    responses = run_concurrently([partial(post_sponsorship, api) for api in clients])

    assert sorted(response.status_code for response in responses) == [201] * 3 + [422] * 17
    assert SponsorshipRequest.objects.count() == 3
