import pytest
from django.db import IntegrityError

from apps.toolkit.tests.factories import SponsorshipRequestFactory, WhiteLabelRequestFactory
from tests.database import execute_sql

REQUEST_KINDS = {
    "/whitelabel": WhiteLabelRequestFactory,
    "/sponsorships": SponsorshipRequestFactory,
}


@pytest.fixture(params=REQUEST_KINDS)
def path(request):
    return request.param


@pytest.fixture
def row(path, partner):
    return REQUEST_KINDS[path](partner=partner)


def update_by_sql(row, assignments):
    execute_sql(f"UPDATE {row._meta.db_table} SET {assignments} WHERE id = %s", [row.id])


def fetch_statuses(api, path, row):
    return [change["status"] for change in api.get(f"{path}/{row.id}").json()["statusHistory"]]


def test_plain_sql_updates_extend_the_timeline(api, path, row):
    update_by_sql(row, "status = 'in_review'")
    update_by_sql(row, "status = 'approved'")

    assert fetch_statuses(api, path, row) == ["submitted", "in_review", "approved"]


def test_note_reaches_the_partner_without_a_timeline_entry(api, path, row):
    update_by_sql(row, "note = 'Send us the agenda.'")

    assert api.get(f"{path}/{row.id}").json()["note"] == "Send us the agenda."
    assert fetch_statuses(api, path, row) == ["submitted"]


def test_saving_a_stale_instance_keeps_the_timeline(api, path, row):
    update_by_sql(row, "status = 'in_review'")
    row.status = "rejected"

    row.save()

    assert fetch_statuses(api, path, row) == ["submitted", "in_review", "rejected"]


def test_database_refuses_unknown_status(row):
    with pytest.raises(IntegrityError, match="status_is_known"):
        update_by_sql(row, "status = 'done'")
