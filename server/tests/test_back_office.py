"""Rules for every back-office page, and the dashboard."""

import pytest
from allauth.socialaccount.models import SocialAccount, SocialToken
from django.contrib import admin
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.core.admin_navigation import PAGES_BY_GROUP
from apps.core.models import Currency
from dev.server.seed.personas import create_persona
from dev.server.seed.programme import seed_programme
from dev.server.seed.toolkit import seed_toolkit_catalogue, seed_toolkit_requests
from tests.back_office import create_staff_client, get_admin_url, submit_form
from tests.factories import (
    CommissionFactory,
    FunnelEventFactory,
    LinkFactory,
    PartnerFactory,
    PayoutFactory,
)

MODELS = sorted(admin.site._registry, key=lambda model: model._meta.label_lower)

pytestmark = pytest.mark.django_db


@pytest.fixture
def seeded_rows():
    seed_programme()
    seed_toolkit_catalogue()
    seed_toolkit_requests(create_persona("under_review", "review@example.com"))


def add_partner_with_records():
    partner = PartnerFactory()
    FunnelEventFactory(link=LinkFactory(partner=partner), amount=1, currency_id="USD")
    CommissionFactory(partner=partner, payout=PayoutFactory(partner=partner))


def count_queries(client, url):
    with CaptureQueriesContext(connection) as queries:
        client.get(url)
    return len(queries)


def test_sidebar_lists_every_registered_model():
    labels = [label for pages in PAGES_BY_GROUP.values() for label, _, _ in pages]

    assert sorted(labels) == [model._meta.label_lower for model in MODELS]


def test_no_page_shows_social_logins():
    assert not {SocialAccount, SocialToken} & set(MODELS)


def test_every_list_search_and_row_page_opens(staff, seeded_rows):
    urls = []
    for model in MODELS:
        list_url = get_admin_url(model, "changelist")
        urls += [list_url, f"{list_url}?q=😀", f"{list_url}?q=%00"]
        urls += [get_admin_url(row, "change") for row in model.objects.all()[:1]]

    assert [url for url in urls if staff.get(url, follow=True).status_code != 200] == []


@pytest.mark.parametrize("model", MODELS)
def test_empty_add_form_gets_field_errors_or_is_forbidden(staff, model):
    assert staff.post(get_admin_url(model, "add"), {}).status_code in (200, 403)


@pytest.mark.parametrize("model", MODELS)
def test_list_query_count_does_not_grow_with_rows(staff, model):
    url = get_admin_url(model, "changelist")
    add_partner_with_records()
    initial_count = count_queries(staff, url)

    for _ in range(3):
        add_partner_with_records()

    assert count_queries(staff, url) <= initial_count


def test_dashboard_counts_what_waits_for_staff(staff, seeded_rows):
    queues = staff.get("/admin/").context["queues"]

    assert {queue.title: queue.rows.count() for queue in queues} == {
        "Pending payouts": 1,
        "Risk warnings due for review": 2,
        "Open sponsorship requests": 1,
        "Open white-label requests": 0,
        "Partners under review": 1,
    }


def test_dashboard_links_list_the_counted_rows(staff, seeded_rows):
    for queue in staff.get("/admin/").context["queues"]:
        assert set(staff.get(queue.get_list_url()).context["cl"].result_list) == set(queue.rows)


def test_dashboard_and_sidebar_show_only_permitted_pages():
    context = create_staff_client("view_payout").get("/admin/").context

    pages = [item["title"] for group in context["sidebar_navigation"] for item in group["items"]]
    assert pages == ["Dashboard", "Payouts"]
    assert [queue.title for queue in context["queues"]] == ["Pending payouts"]


@pytest.mark.parametrize(
    ("changes", "error_fields"),
    [({}, []), ({"code": "doge"}, ["code"]), ({"decimal_places": 9}, ["decimal_places"])],
)
def test_currency_form_names_the_invalid_field(staff, changes, error_fields):
    values = {"code": "DOGE", "name": "Dogecoin", "decimal_places": 8}

    assert submit_form(staff, Currency, **values | changes) == error_fields
