import pytest

from tests.clients import fetch_all_pages
from tests.factories import CommissionFactory, PayoutFactory


def fetch_unpaid(api):
    return {row["currency"]: row["amount"] for row in api.get("/balance").json()["unpaid"]}


@pytest.mark.parametrize(
    ("status", "expected"), [("pending", "60.00"), ("credited", "60.00"), ("failed", "100.00")]
)
def test_balance_subtracts_every_payout_that_has_not_failed(api, partner, status, expected):
    CommissionFactory(partner=partner, amount=100, period_date="2020-01-01")
    PayoutFactory(partner=partner, amount=40, status=status)

    assert fetch_unpaid(api) == {"USD": expected}


def test_balance_is_per_currency_and_can_be_negative(api, partner):
    CommissionFactory(partner=partner, amount=100)
    PayoutFactory(partner=partner, amount=40, currency_id="EUR")

    assert fetch_unpaid(api) == {"USD": "100.00", "EUR": "-40.00"}


def test_balance_leaves_out_a_remainder_below_the_minor_unit(api, partner):
    CommissionFactory(partner=partner, amount="10.004")
    PayoutFactory(partner=partner, amount=10)

    assert fetch_unpaid(api) == {}


def test_payouts_are_listed_newest_first(api, partner):
    for month in ("02", "03", "01"):
        PayoutFactory(partner=partner, external_id=month, created_at=f"2026-{month}-01T00:00Z")

    assert [row["reference"] for row in fetch_all_pages(api, "/payouts")] == ["03", "02", "01"]


def test_detail_gives_the_failure_reason(api, partner):
    payout = PayoutFactory(partner=partner, status="failed", failure_reason="Account closed.")

    assert api.get(f"/payouts/{payout.id}").json()["failureReason"] == "Account closed."


def test_detail_summarises_the_commissions_that_it_covers(api, partner):
    payout = PayoutFactory(partner=partner)
    for day in ("2026-11-20", "2026-11-02"):
        CommissionFactory(partner=partner, payout=payout, period_date=day)
    CommissionFactory(partner=partner)

    detail = api.get(f"/payouts/{payout.id}").json()

    assert detail["commissionCount"] == 2
    assert detail["firstCommissionDate"] == "2026-11-02"
    assert detail["lastCommissionDate"] == "2026-11-20"


def test_commission_pages_hold_exactly_the_rows_of_the_payout(api, partner):
    payout = PayoutFactory(partner=partner)
    commissions = CommissionFactory.create_batch(65, partner=partner, payout=payout)
    CommissionFactory(partner=partner)

    rows = fetch_all_pages(api, f"/payouts/{payout.id}/commissions")

    assert [row["reference"] for row in rows] == [row.external_id for row in reversed(commissions)]
