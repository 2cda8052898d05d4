"""Runs the SQL of docs/operator-guide.md as written and reads the effects through the API."""

import re

import pytest
from django.conf import settings
from django.db import IntegrityError

from apps.earnings.models import Commission, Payout
from apps.referrals.models import FunnelEvent
from apps.toolkit.tests.factories import SponsorshipRequestFactory
from tests.database import execute_sql
from tests.factories import LinkFactory, PartnerFactory, PayoutFactory

GUIDE = (settings.BASE_DIR.parent / "docs" / "operator-guide.md").read_text()
EXAMPLES = dict(re.findall(r"^### ([^\n]+)\n.*?```sql\n(.*?)```", GUIDE, re.DOTALL | re.MULTILINE))
NOVEMBER = {"from": "2026-11-01", "to": "2026-11-30"}


@pytest.fixture
def partner(db):
    return PartnerFactory(credit_account_id="CR90074821", default_link__code="K7QX2M4PZA")


@pytest.fixture
def insert_row(partner, link):
    """Return a function that inserts the required columns of a valid row, with `changes`."""
    shared = {"external_id": "X-1", "partner_id": partner.id}
    money = {"amount": "25.00", "currency": "USD"}
    columns_by_table = {
        "funnel_event": {"link_id": link.id, "client_ref": "c", "stage": "click", "at": "now"},
        "commission": {**money, "type": "cpa", "platform": "MT5", "period_date": "today"},
        "payout": {**money, "status": "pending", "account_id_last4": "4821"},
    }

    def insert(table, **changes):
        row = shared | columns_by_table[table] | changes
        placeholders = ", ".join(["%s"] * len(row))
        execute_sql(
            f"INSERT INTO {table} ({', '.join(row)}) VALUES ({placeholders})", [*row.values()]
        )

    return insert


def run_examples(*titles):
    for title in titles:
        execute_sql(EXAMPLES[title])


def fetch_total(api):
    return api.get("/commissions", NOVEMBER).json()["currencies"][0]["total"]


def fetch_payout(api):
    (payout,) = api.get("/payouts").json()["results"]
    return api.get(f"/payouts/{payout['id']}").json()


def test_every_example_can_be_repeated_without_adding_rows(partner):
    run_examples(*EXAMPLES, *EXAMPLES)

    assert len(EXAMPLES) == GUIDE.count("```sql")
    assert [model.objects.count() for model in (FunnelEvent, Commission, Payout)] == [6, 1, 1]


def test_loaded_events_reach_the_funnel(api):
    run_examples("Load events")

    stages = api.get("/funnel", NOVEMBER).json()["stages"]

    assert [stage["clientCount"] for stage in stages] == [2, 1, 1, 1, 1]


def test_loaded_amounts_reach_the_kpis(api):
    run_examples("Load events")

    kpis = api.get("/kpis", NOVEMBER).json()

    assert (kpis["deposits"][0]["amount"], kpis["volume"][0]["amount"]) == ("100.00", "850.00")


def test_commission_loaded_twice_counts_once(api):
    run_examples("Load commissions", "Load commissions")

    assert fetch_total(api) == "25.00"


def test_reload_corrects_a_commission(api):
    run_examples("Load commissions")

    execute_sql(EXAMPLES["Load commissions"].replace("25.00", "27.50"))

    assert fetch_total(api) == "27.50"


def test_created_payout_covers_its_commissions(api):
    run_examples("Load commissions", "Create a payout")

    payout = fetch_payout(api)

    expected = {"status": "pending", "amount": "25.00", "accountIdLast4": "4821"}
    assert payout.items() >= (expected | {"commissionCount": 1}).items()


def test_failed_payout_returns_to_the_balance(api):
    run_examples("Load commissions", "Create a payout", "Mark a payout failed")

    assert api.get("/balance").json()["unpaid"] == [{"currency": "USD", "amount": "25.00"}]


def test_credited_payout_shows_as_credited(api):
    run_examples("Load commissions", "Create a payout", "Mark a payout credited")

    assert fetch_payout(api)["status"] == "credited"


def test_updated_points_and_role_reach_the_profile(api):
    run_examples("Update a partner")

    profile = api.get("/me").json()["partner"]

    assert (profile["tier"], profile["role"]) == ("gold", "master")


def test_decision_reaches_the_request(api, partner):
    request = SponsorshipRequestFactory(partner=partner)

    run_examples("Decide a request")

    assert api.get(f"/sponsorships/{request.id}").json()["status"] == "approved"


@pytest.mark.parametrize("model", [FunnelEvent, Commission, Payout])
def test_required_columns_suffice(insert_row, model):
    insert_row(model._meta.db_table)

    assert model.objects.get().external_id == "X-1"


@pytest.mark.parametrize(
    ("table", "changes", "constraint"),
    [
        ("funnel_event", {"stage": "Click"}, "stage_is_known"),
        ("funnel_event", {"amount": "1"}, "amount_has_currency"),
        ("funnel_event", {"client_ref": ""}, "client_ref_is_not_empty"),
        ("funnel_event", {"client_ref": " "}, "client_ref_is_not_empty"),
        ("funnel_event", {"at": "1999-12-31 23:59Z"}, "at_is_in_range"),
        ("funnel_event", {"at": "2101-01-01 00:00Z"}, "at_is_in_range"),
        ("funnel_event", {"at": "infinity"}, "at_is_in_range"),
        ("commission", {"type": "bonus"}, "type_is_known"),
        ("commission", {"period_date": "infinity"}, "period_date_is_in_range"),
        ("payout", {"status": "paid"}, "status_is_known"),
        ("payout", {"credited_at": "infinity"}, "credited_at_is_in_range"),
        *[
            (table, changes, constraint)
            for table in ("funnel_event", "commission", "payout")
            for changes, constraint in [
                ({"currency": "usd"}, "currency_is_known"),
                ({"currency": " USD"}, "currency_is_known"),
                ({"currency": "USD", "amount": "NaN"}, "amount_is_in_range"),
                ({"currency": "USD", "amount": "1000000000000000.01"}, "amount_is_in_range"),
                ({"currency": "USD", "amount": "-1000000000000000.01"}, "amount_is_in_range"),
            ]
        ],
    ],
    ids=str,
)
def test_bad_row_is_refused_by_a_named_constraint(insert_row, table, changes, constraint):
    with pytest.raises(IntegrityError, match=f'"{table}_{constraint}"'):
        insert_row(table, **changes)


@pytest.mark.parametrize(
    ("table", "relation", "factory"),
    [
        ("funnel_event", "link", LinkFactory),
        ("commission", "link", LinkFactory),
        ("commission", "payout", PayoutFactory),
    ],
)
def test_reference_to_a_row_of_another_partner_is_refused(insert_row, table, relation, factory):
    foreign_row = factory(partner=PartnerFactory())

    with pytest.raises(IntegrityError, match=f"{table}_{relation}_belongs_to_partner"):
        insert_row(table, **{f"{relation}_id": foreign_row.id})


@pytest.mark.parametrize("table", ["funnel_event", "commission", "payout"])
def test_repeated_external_id_is_refused(insert_row, table):
    insert_row(table)

    with pytest.raises(IntegrityError, match=f"{table}_external_id_is_unique"):
        insert_row(table)


@pytest.mark.parametrize(
    ("assignment", "constraint"),
    [
        ("status = 'banned'", "partner_status_is_known"),
        ("role = 'admin'", "partner_role_is_known"),
        ("tier = 'diamond'", "partner_tier_is_known"),
        ("country = 'ng'", "partner_country_is_upper_case_iso_code"),
        ("master_id = id", "partner_is_not_own_master"),
    ],
)
def test_bad_partner_update_is_refused_by_a_named_constraint(partner, assignment, constraint):
    with pytest.raises(IntegrityError, match=constraint):
        execute_sql(f"UPDATE partner SET {assignment}")
