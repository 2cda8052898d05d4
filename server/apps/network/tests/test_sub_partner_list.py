from datetime import UTC, datetime, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from apps.core.pagination import PAGE_SIZE
from apps.core.periods import Period
from apps.network.selectors import SubPartnerSort
from apps.partners.models import Partner
from apps.referrals.selectors.links import get_default_link
from tests.clients import create_api_client, fetch_all_pages, get_error
from tests.factories import FunnelEventFactory, PartnerFactory


def list_names(api, **query):
    return [row["displayName"] for row in api.get("/network", query).json()["results"]]


def create_trades(sub_partner, count, **fields):
    link = get_default_link(partner=sub_partner)
    FunnelEventFactory.create_batch(count, link=link, stage="trade", **fields)


def insert_sub_partners(master, count):
    return Partner.objects.bulk_create(
        PartnerFactory.build(master=master, user=None, display_name="Same name")
        for _ in range(count)
    )


def test_network_follows_a_role_change_within_one_session(api, partner):
    Partner.objects.filter(id=partner.id).update(role="partner")
    assert get_error(api.get("/network")) == (403, None, "feature_unavailable")

    Partner.objects.filter(id=partner.id).update(role="master")
    assert api.get("/network").status_code == 200


def test_sub_partner_with_master_role_has_no_network(create_sub_partner):
    api = create_api_client(create_sub_partner(role="master").user)

    assert get_error(api.get("/network")) == (403, None, "feature_unavailable")


def test_network_is_one_level_deep(api, create_sub_partner):
    PartnerFactory(master=create_sub_partner("First level"))

    assert list_names(api) == ["First level"]


def test_deleted_sub_partner_is_not_listed_or_counted(api, create_sub_partner):
    create_sub_partner(deleted_at=timezone.now())

    network = api.get("/network").json()

    assert (network["results"], network["subPartnerCount"]) == ([], 0)


def test_row_holds_only_what_a_master_may_see(api, create_sub_partner):
    sub_partner = create_sub_partner(
        commissions={"USD": "241.9"}, tier_points=5000, created_at=datetime(2026, 3, 4, tzinfo=UTC)
    )
    create_trades(sub_partner, 3, client_ref="same-client")

    assert api.get("/network").json()["results"] == [
        {
            "id": str(sub_partner.id),
            "displayName": "Pip Club",
            "tier": "gold",
            "signUpDate": "2026-03-04",
            "activeClientCount": 1,
            "commissions": [{"currency": "USD", "amount": "241.90"}],
        }
    ]


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 0), (0, 1)])
def test_client_is_active_for_30_days_whatever_the_period(
    api, create_sub_partner, offset_seconds, expected_count
):
    traded_at = Period.from_last_days(30).start + timedelta(seconds=offset_seconds)
    create_trades(create_sub_partner(), 1, at=traded_at)

    [row] = api.get("/network?period=last_7_days").json()["results"]

    assert row["activeClientCount"] == expected_count


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("tomas", ["Tomás Rivera"]),
        ("  RIVERA   tomás ", ["Tomás Rivera"]),
        ("%", ["100% Forex"]),
        ("_", []),
        ("d\u2019arcy", ["D'Arcy"]),
        (" ", ["100% Forex", "D'Arcy", "Tomás Rivera"]),
    ],
)
def test_search_matches_words_of_the_name(api, create_sub_partner, search, expected_names):
    for name in ("Tomás Rivera", "100% Forex", "D'Arcy"):
        create_sub_partner(name)

    assert list_names(api, search=search) == expected_names


def test_search_does_not_match_email(api, create_sub_partner):
    assert list_names(api, search=create_sub_partner().user.email) == []


def test_search_leaves_the_totals_unchanged(api, create_sub_partner):
    create_sub_partner(commissions={"USD": "5"})

    network = api.get("/network?search=nobody").json()

    assert network["subPartnerCount"] == 1
    assert network["commissions"] == [{"currency": "USD", "amount": "5.00"}]


@pytest.mark.parametrize(("length", "expected_status"), [(60, 200), (61, 422)])
def test_search_is_limited_to_the_length_of_a_name(api, length, expected_status):
    assert api.get("/network", {"search": "a" * length}).status_code == expected_status


def test_default_sort_is_commission_with_clawbacks_last(api, create_sub_partner):
    create_sub_partner("Clawback", {"USD": "-1"})
    create_sub_partner("None")
    create_sub_partner("Small", {"USD": "9"})
    create_sub_partner("Top", {"USD": "10"})

    assert list_names(api) == ["Top", "Small", "None", "Clawback"]


def test_commission_sort_compares_one_currency(api, create_sub_partner):
    create_sub_partner("Yen", {"JPY": "1500", "USD": "1"})
    create_sub_partner("Dollar", {"USD": "20"})

    assert list_names(api, sort="commission", currency="USD") == ["Dollar", "Yen"]
    assert list_names(api, sort="commission", currency="JPY") == ["Yen", "Dollar"]


def test_sorts_by_active_clients(api, create_sub_partner):
    create_trades(create_sub_partner("One"), 1)
    create_trades(create_sub_partner("Two"), 2)

    assert list_names(api, sort="active_clients") == ["Two", "One"]


def test_sorts_by_the_tier_shown(api, create_sub_partner):
    create_sub_partner("Silver by points", tier_points=4999)
    create_sub_partner("Gold by operator", tier="gold")
    create_sub_partner("Platinum by points", tier_points=20_000)

    expected_names = ["Platinum by points", "Gold by operator", "Silver by points"]
    assert list_names(api, sort="tier") == expected_names


def test_sorts_by_name_ignoring_case_and_accents(api, create_sub_partner):
    for name in ("Zoe", "Émile", "adam"):
        create_sub_partner(name)

    assert list_names(api, sort="name") == ["adam", "Émile", "Zoe"]


def test_sorts_by_newest(api, create_sub_partner):
    create_sub_partner("Earlier", created_at=datetime(2026, 1, 1, tzinfo=UTC))
    create_sub_partner("Later", created_at=datetime(2026, 1, 2, tzinfo=UTC))

    assert list_names(api, sort="newest") == ["Later", "Earlier"]


@pytest.mark.parametrize("field", ["sort", "cursor"])
def test_unknown_query_value_is_refused(api, field):
    assert get_error(api.get("/network", {field: "cD1hYmM="}))[:2] == (422, field)


@pytest.mark.parametrize(("count", "has_next"), [(PAGE_SIZE, False), (PAGE_SIZE + 1, True)])
def test_next_page_starts_after_page_size(api, partner, count, has_next):
    insert_sub_partners(partner, count)

    assert (api.get("/network").json()["next"] is not None) is has_next


def test_pages_return_each_of_1100_tied_rows_once(api, partner):
    expected_ids = sorted(str(row.id) for row in insert_sub_partners(partner, 1100))

    rows = fetch_all_pages(api, "/network")

    assert [row["id"] for row in rows] == expected_ids


@pytest.mark.parametrize("sort", SubPartnerSort.values)
def test_query_count_does_not_grow_with_sub_partners(
    api, create_sub_partner, django_assert_num_queries, sort
):
    create_sub_partner(commissions={"USD": "1"})
    with CaptureQueriesContext(connection) as baseline:
        api.get("/network", {"sort": sort})
    expected_query_count = len(baseline)
    for _ in range(10):
        create_trades(create_sub_partner(commissions={"USD": "1", "EUR": "2"}), 1)

    with django_assert_num_queries(expected_query_count):
        api.get("/network", {"sort": sort})
