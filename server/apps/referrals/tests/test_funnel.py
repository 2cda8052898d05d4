from datetime import UTC, date, datetime, timedelta
from random import Random
from zoneinfo import ZoneInfo

import pytest

from apps.referrals.models import EventStage, FunnelEvent, FunnelStage
from tests.factories import FunnelEventFactory, LinkFactory, PartnerFactory


@pytest.fixture
def fetch_funnel(api, link):
    def create_events_and_fetch(client_counts):
        for stage, client_count in zip(FunnelStage, client_counts, strict=True):
            FunnelEventFactory.create_batch(client_count, link=link, stage=stage)
        return api.get("/funnel").json()

    return create_events_and_fetch


def list_conversions(funnel):
    return [stage["conversionPct"] for stage in funnel["stages"][1:]]


def list_client_counts(funnel):
    return [stage["clientCount"] for stage in funnel["stages"]]


def get_target_stage(step):
    return step and step["toStage"]


def test_conversion_divides_each_stage_by_the_previous_stage(fetch_funnel):
    assert list_conversions(fetch_funnel([100, 40, 10, 8, 2])) == [40, 25, 80, 25]


def test_biggest_drop_off_is_the_step_that_loses_most_clients(fetch_funnel):
    assert fetch_funnel([100, 40, 10, 8, 2])["biggestDropOff"] == {
        "fromStage": "click",
        "toStage": "signup",
        "lostClientCount": 60,
    }


@pytest.mark.parametrize(
    ("client_counts", "biggest_drop_off", "lowest_conversion"),
    [
        pytest.param([100, 40, 10, 8, 2], "signup", "kyc", id="different steps"),
        pytest.param([20, 2, 2, 2, 2], "signup", None, id="same step is marked once"),
        pytest.param([30, 20, 10, 10, 10], "signup", "kyc", id="equal losses take the earlier"),
        pytest.param([40, 20, 10, 5, 5], "signup", None, id="equal rates take the earlier"),
        pytest.param([10, 9, 0, 0, 0], "signup", None, id="10 clients qualify and 9 do not"),
        pytest.param([9, 0, 0, 0, 0], None, None, id="too few clients"),
        pytest.param([10, 10, 10, 10, 10], None, None, id="no loss"),
        pytest.param([10, 12, 12, 12, 12], None, None, id="a gain is not a drop-off"),
    ],
)
def test_marked_steps(fetch_funnel, client_counts, biggest_drop_off, lowest_conversion):
    funnel = fetch_funnel(client_counts)

    assert get_target_stage(funnel["biggestDropOff"]) == biggest_drop_off
    assert get_target_stage(funnel["lowestConversion"]) == lowest_conversion


def test_conversion_is_null_only_when_the_earlier_stage_is_empty(fetch_funnel):
    assert list_conversions(fetch_funnel([3, 0, 0, 1, 0])) == [0, None, None, 0]


def test_conversion_can_pass_100_percent(fetch_funnel):
    assert list_conversions(fetch_funnel([2, 2, 5, 5, 5]))[1] == 250


@pytest.mark.parametrize("stage", FunnelStage)
def test_repeating_client_counts_once(api, link, stage):
    FunnelEventFactory.create_batch(4, link=link, stage=stage, client_ref="same-client")

    assert sum(list_client_counts(api.get("/funnel").json())) == 1


def test_client_of_two_links_counts_once_for_the_partner(api, partner, link):
    for event_link in (link, LinkFactory(partner=partner)):
        FunnelEventFactory(link=event_link, client_ref="same-client")

    assert list_client_counts(api.get("/funnel").json())[0] == 1


def test_empty_period_has_no_events(api):
    assert api.get("/funnel").json()["hasEvents"] is False


def test_later_trade_is_an_event_but_not_a_stage(api, link):
    FunnelEventFactory(link=link, stage=EventStage.TRADE)

    funnel = api.get("/funnel").json()

    assert (funnel["hasEvents"], list_client_counts(funnel)) == (True, [0, 0, 0, 0, 0])


@pytest.mark.parametrize(
    ("at", "expected_count"),
    [
        ("2026-10-24T21:59:59.999999Z", 0),
        ("2026-10-24T22:00:00Z", 1),
        ("2026-10-25T22:59:59.999999Z", 1),
        ("2026-10-25T23:00:00Z", 0),
    ],
)
def test_period_bounds_follow_the_programme_time_zone(api, link, settings, at, expected_count):
    settings.TIME_ZONE = "Europe/Berlin"
    FunnelEventFactory(link=link, at=at)

    funnel = api.get("/funnel?from=2026-10-25&to=2026-10-25").json()

    assert list_client_counts(funnel)[0] == expected_count


@pytest.mark.parametrize(
    ("seed", "time_zone"),
    enumerate(["UTC", "Europe/Berlin", "America/Los_Angeles", "Asia/Kolkata"]),
)
def test_funnel_matches_a_brute_force_count(api, partner, settings, seed, time_zone):
    settings.TIME_ZONE = time_zone
    random = Random(seed)
    links = LinkFactory.create_batch(3, partner=partner)
    all_links = [*links, LinkFactory(partner=PartnerFactory())]
    events = FunnelEvent.objects.bulk_create(
        FunnelEventFactory.build(
            link=random.choice(all_links),
            stage=random.choice(EventStage.values),
            client_ref=f"client-{random.randrange(80)}",
            at=datetime(2026, 10, 20, tzinfo=UTC) + timedelta(minutes=30 * random.randrange(960)),
        )
        for _ in range(800)
    )

    for _ in range(20):
        first_day = date(2026, 10, 19) + timedelta(days=random.randrange(20))
        last_day = first_day + timedelta(days=random.randrange(10))
        link = random.choice([None, *links])
        clients = {
            (event.stage, event.client_ref)
            for event in events
            if event.link in ([link] if link else links)
            and first_day <= event.at.astimezone(ZoneInfo(time_zone)).date() <= last_day
        }
        query = {"from": first_day, "to": last_day} | ({"linkId": link.id} if link else {})

        assert list_client_counts(api.get("/funnel", query).json()) == [
            sum(client_stage == stage for client_stage, _ in clients) for stage in FunnelStage
        ]
