from datetime import timedelta

from django.utils import timezone

from tests.factories import CommissionFactory, FunnelEventFactory, LinkFactory

COUNT_FIELDS = ["clickCount", "signupCount", "depositorCount", "firstTradeCount"]


def fetch_rows_by_id(api):
    return {row["id"]: row for row in api.get("/link-comparison").json()["results"]}


def test_row_counts_the_clients_of_each_stage_in_the_period(api, link):
    for stage, client_count in [("click", 4), ("signup", 3), ("deposit", 2), ("first_trade", 1)]:
        FunnelEventFactory.create_batch(client_count, link=link, stage=stage)
        FunnelEventFactory(link=link, stage=stage, at=timezone.now() - timedelta(days=30))

    row = fetch_rows_by_id(api)[str(link.id)]

    assert [row[field] for field in COUNT_FIELDS] == [4, 3, 2, 1]


def test_link_without_activity_is_listed(api, link):
    row = fetch_rows_by_id(api)[str(link.id)]

    assert (row["clickCount"], row["earnings"]) == (0, [])


def test_earnings_round_as_in_the_breakdown_by_link(api, partner):
    for link in [None, *LinkFactory.create_batch(8, partner=partner)]:
        CommissionFactory(partner=partner, link=link, amount="0.335")
    (usd,) = api.get("/commissions?groupBy=link").json()["currencies"]

    rows = fetch_rows_by_id(api)

    assert {key: row["earnings"][0]["amount"] for key, row in rows.items() if row["earnings"]} == {
        group["groupKey"]: group["amount"] for group in usd["groups"] if group["groupKey"] != "none"
    }
