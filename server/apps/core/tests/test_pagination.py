from datetime import timedelta

import pytest
from django.utils import timezone

from apps.core.pagination import PAGE_SIZE
from apps.earnings.models import Payout
from tests.clients import fetch_all_pages, get_error
from tests.factories import PayoutFactory


@pytest.fixture
def cursor(api, partner):
    for age in range(1, PAGE_SIZE + 2):
        PayoutFactory(partner=partner, created_at=timezone.now() - timedelta(days=age))
    return api.get("/payouts").json()["next"]


def test_full_last_page_has_no_next_cursor(api, partner):
    PayoutFactory.create_batch(PAGE_SIZE, partner=partner)

    assert api.get("/payouts").json()["next"] is None


def test_new_row_does_not_shift_the_next_page(api, partner, cursor):
    PayoutFactory(partner=partner)

    assert len(api.get("/payouts", {"cursor": cursor}).json()["results"]) == 1


def test_pages_cover_more_than_1000_rows_with_one_timestamp(api, partner):
    payouts = Payout.objects.bulk_create(PayoutFactory.build_batch(1100, partner=partner))

    rows = fetch_all_pages(api, "/payouts")

    assert sorted(row["id"] for row in rows) == sorted(str(payout.id) for payout in payouts)


@pytest.mark.parametrize("template", ["A{}", "{}A", "bz0x", "\x00", "a:b", "😀:😀"])
def test_altered_cursor_is_refused(api, cursor, template):
    response = api.get("/payouts", {"cursor": template.format(cursor)})

    assert get_error(response) == (422, "cursor", "invalid")


def test_cursor_of_another_list_is_refused(api, partner, cursor):
    payout = PayoutFactory(partner=partner)

    response = api.get(f"/payouts/{payout.id}/commissions", {"cursor": cursor})

    assert get_error(response) == (422, "cursor", "invalid")
