import pytest

from apps.referrals.models import FunnelStage
from tests.factories import FunnelEventFactory


@pytest.fixture
def fetch_funnel(api, link):
    def create_events_and_fetch(client_counts):
        for stage, client_count in zip(FunnelStage, client_counts, strict=True):
            FunnelEventFactory.create_batch(client_count, link=link, stage=stage)
        return api.get("/funnel").json()

    return create_events_and_fetch


def list_conversions(funnel):
    return [stage["conversionPct"] for stage in funnel["stages"][1:]]


def test_conversion_divides_each_stage_by_the_previous_stage(fetch_funnel):
    assert list_conversions(fetch_funnel([100, 40, 10, 8, 2])) == [40, 25, 80, 25]


def test_biggest_drop_off_is_the_step_that_loses_most_clients(fetch_funnel):
    assert fetch_funnel([100, 40, 10, 8, 2])["biggestDropOff"] == {
        "fromStage": "click",
        "toStage": "signup",
        "lostClientCount": 60,
    }
