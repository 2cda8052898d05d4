from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import FunnelEventFactory, LinkFactory


@pytest.fixture
def create_event(link):
    def create(stage, amount=None, currency="USD", days_ago=0, **fields):
        FunnelEventFactory(
            stage=stage,
            amount=amount,
            currency_id=currency if amount else None,
            at=timezone.now() - timedelta(days=days_ago),
            **{"link": link, **fields},
        )

    return create


def test_repeat_deposits_are_all_summed(api, create_event):
    create_event("deposit", "100", client_ref="same-client")
    create_event("deposit", "50", client_ref="same-client")

    assert api.get("/kpis").json()["deposits"] == [{"currency": "USD", "amount": "150.00"}]


def test_currencies_are_never_summed_together(api, create_event):
    create_event("deposit", "1500", "JPY")
    create_event("deposit", "10", "USD")

    assert api.get("/kpis").json()["deposits"] == [
        {"currency": "JPY", "amount": "1500"},
        {"currency": "USD", "amount": "10.00"},
    ]


def test_event_without_an_amount_adds_no_row(api, create_event):
    create_event("deposit")

    assert api.get("/kpis").json()["deposits"] == []


def test_volume_sums_first_and_later_trades(api, create_event):
    for stage, amount in [("first_trade", "20"), ("trade", "5"), ("deposit", "100")]:
        create_event(stage, amount)

    assert api.get("/kpis").json()["volume"] == [{"currency": "USD", "amount": "25.00"}]


def test_later_trade_is_not_a_first_time_trader(api, create_event):
    create_event("first_trade")
    create_event("trade")

    assert api.get("/kpis").json()["firstTimeTraderCount"] == 1


@pytest.mark.parametrize(
    ("stage", "days_ago", "expected_count"),
    [("first_trade", 0, 1), ("trade", 29, 1), ("trade", 30, 0), ("deposit", 0, 0)],
)
def test_active_client_traded_in_the_last_30_days_whatever_the_period(
    api, create_event, stage, days_ago, expected_count
):
    create_event(stage, days_ago=days_ago)

    assert api.get("/kpis?period=last_7_days").json()["activeClientCount"] == expected_count


def test_client_with_several_trades_is_one_active_client(api, create_event):
    create_event("first_trade", client_ref="same-client")
    create_event("trade", client_ref="same-client")

    assert api.get("/kpis").json()["activeClientCount"] == 1


def test_previous_period_covers_the_days_just_before(api, create_event):
    for days_ago, amount in [(6, "1"), (7, "20"), (13, "300"), (14, "4000")]:
        create_event("deposit", amount, days_ago=days_ago)

    previous_period = api.get("/kpis?period=last_7_days").json()["previousPeriod"]

    assert previous_period["deposits"] == [{"currency": "USD", "amount": "320.00"}]


def test_link_filter_leaves_out_other_links(api, partner, link, create_event):
    create_event("first_trade", "10")
    create_event("first_trade", "99", link=LinkFactory(partner=partner))

    kpis = api.get("/kpis", {"linkId": link.id}).json()

    assert (kpis["activeClientCount"], kpis["volume"][0]["amount"]) == (1, "10.00")
