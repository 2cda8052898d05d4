import pytest
from django.contrib.admin.models import LogEntry

from apps.earnings.models import Commission, Payout
from tests.back_office import create_staff_client, get_admin_url, submit_form
from tests.factories import LinkFactory, PartnerFactory, PayoutFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def payout(partner):
    return PayoutFactory(partner=partner)


def submit_dialog(client, payout, action, **values):
    return client.post(get_admin_url(payout, action), {"_form_submitted": True, **values})


def fetch_payout(api, payout):
    return api.get(f"/payouts/{payout.id}").json()


def add_commission(partner, /, **changes):
    values = {
        "partner": partner.id,
        "external_id": "C-1",
        "period_date": "2026-11-01",
        "type": "cpa",
        "platform": "MT5",
        "amount": "-12.5",
        "currency": "USD",
    }
    return submit_form(create_staff_client(), Commission, **values | changes)


def test_mark_credited_sets_the_status_and_the_time(api, payout):
    submit_dialog(create_staff_client(), payout, "credit_payout")

    body = fetch_payout(api, payout)
    assert (body["status"], body["creditedAt"] is None) == ("credited", False)


def test_mark_credited_is_recorded_in_the_history(payout):
    submit_dialog(create_staff_client(), payout, "credit_payout")

    assert LogEntry.objects.get(object_id=payout.id).change_message == "Marked credited."


def test_mark_failed_gives_the_partner_the_reason(api, payout):
    submit_dialog(create_staff_client(), payout, "fail_payout", reason="Account closed.")

    body = fetch_payout(api, payout)
    assert (body["status"], body["failureReason"]) == ("failed", "Account closed.")


def test_mark_failed_needs_a_reason(api, payout):
    submit_dialog(create_staff_client(), payout, "fail_payout", reason=" ")

    assert fetch_payout(api, payout)["status"] == "pending"


def test_opening_the_dialog_changes_nothing(api, payout):
    create_staff_client().get(get_admin_url(payout, "credit_payout"))

    assert fetch_payout(api, payout)["status"] == "pending"


def test_staff_with_view_permission_cannot_mark_a_payout(payout):
    response = submit_dialog(create_staff_client("view_payout"), payout, "credit_payout")

    assert response.status_code == 403


def test_bulk_credit_skips_payouts_that_are_not_pending(api, partner, payout):
    payouts = [payout, PayoutFactory(partner=partner, status="failed")]
    selection = {"action": "credit_selected", "_selected_action": [row.id for row in payouts]}

    create_staff_client().post(get_admin_url(Payout, "changelist"), selection)

    assert [fetch_payout(api, row)["status"] for row in payouts] == ["credited", "failed"]


def test_failed_status_in_the_form_needs_a_reason(payout):
    assert submit_form(create_staff_client(), payout, status="failed") == ["failure_reason"]


def test_crediting_a_failed_payout_in_the_form_replaces_the_reason_with_a_time(api, partner):
    payout = PayoutFactory(partner=partner, status="failed", failure_reason="Account closed.")

    submit_form(create_staff_client(), payout, status="credited")

    body = fetch_payout(api, payout)
    assert (body["failureReason"], body["creditedAt"] is None) == (None, False)


def test_payout_cannot_be_deleted(payout):
    assert create_staff_client().get(get_admin_url(payout, "delete")).status_code == 403


def test_added_commission_reaches_the_balance(api, partner):
    add_commission(partner)

    assert api.get("/balance").json()["unpaid"] == [{"currency": "USD", "amount": "-12.50"}]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("amount", "1000000000000001"),
        ("amount", "NaN"),
        ("currency", "usd"),
        ("period_date", "0001-01-01"),
        ("partner", "00000000-0000-4000-8000-000000000000"),
        ("partner", "not-a-uuid"),
        ("platform", "a\x00b"),
        ("type", ""),
    ],
)
def test_commission_form_names_the_invalid_field(partner, field, value):
    assert add_commission(partner, **{field: value}) == [field]


def test_list_filter_with_a_malformed_partner_id_is_not_a_server_error():
    url = get_admin_url(Commission, "changelist")

    response = create_staff_client().get(url, {"partner__id__exact": "not-a-uuid"}, follow=True)

    assert response.status_code == 200


def test_commission_form_refuses_a_repeated_external_id(partner):
    add_commission(partner)

    assert add_commission(partner) == ["external_id"]


@pytest.mark.parametrize(("field", "factory"), [("link", LinkFactory), ("payout", PayoutFactory)])
def test_commission_form_refuses_a_row_of_another_partner(partner, field, factory):
    assert add_commission(partner, **{field: factory(partner=PartnerFactory()).id}) == [field]
