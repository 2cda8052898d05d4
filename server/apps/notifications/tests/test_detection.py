from datetime import timedelta
from decimal import Decimal

import psycopg
import pytest
from django.db import connection
from django.utils import timezone

from apps.accounts.models import AuthSession
from apps.compliance.models import Feature, FeatureRule
from apps.notifications.models import PushDelivery, StatusChange
from apps.notifications.services.outbox import BATCH_SIZE, process_status_changes
from apps.notifications.tasks import deliver_notifications
from apps.notifications.tests.helpers import (
    credit_payout,
    list_titles,
    register_device,
    update_status,
)
from apps.toolkit.tests.factories import SponsorshipRequestFactory, WhiteLabelRequestFactory
from tests.database import execute_sql
from tests.factories import PartnerFactory, PayoutFactory

LOAD_PAYOUTS = """
    INSERT INTO payout (external_id, partner_id, amount, currency, status, account_id_last4, credited_at)
    SELECT 'load-' || index, %(partner_id)s, 10, 'USD', %(status)s, '4821', now() - %(age)s::interval
    FROM generate_series(1, %(row_count)s) AS index
    ON CONFLICT (external_id) DO UPDATE SET status = excluded.status, credited_at = excluded.credited_at
"""  # noqa: E501


def load_payouts(partner, *, status, age=None, row_count=3):
    parameters = {"partner_id": partner.id, "status": status, "age": age, "row_count": row_count}
    execute_sql(LOAD_PAYOUTS, parameters)


@pytest.mark.parametrize(
    ("factory", "status", "expected_title"),
    [
        (PayoutFactory, "credited", "Payout credited"),
        (PayoutFactory, "failed", "Payout failed"),
        (WhiteLabelRequestFactory, "in_review", "App request in review"),
        (WhiteLabelRequestFactory, "approved", "App request approved"),
        (WhiteLabelRequestFactory, "rejected", "App request not approved"),
        (WhiteLabelRequestFactory, "live", "Your app is live"),
        (SponsorshipRequestFactory, "in_review", "Sponsorship in review"),
        (SponsorshipRequestFactory, "approved", "Sponsorship approved"),
        (SponsorshipRequestFactory, "rejected", "Sponsorship not approved"),
        (SponsorshipRequestFactory, "paid", "Sponsorship paid"),
    ],
)
def test_sql_update_notifies(partner, device, factory, status, expected_title):
    row = factory(partner=partner)

    update_status(row, status)
    deliver_notifications()

    assert [(p["kind"], p["targetId"], p["title"]) for p in device.payloads] == [
        (row._meta.db_table, str(row.id), expected_title)
    ]


def test_model_save_notifies(partner, device):
    payout = PayoutFactory(partner=partner)
    payout.status = "credited"

    payout.save()
    deliver_notifications()

    assert list_titles(device) == ["Payout credited"]


@pytest.mark.parametrize(
    ("amount", "currency", "expected_amount"),
    [("1234567.505", "USD", "1,234,567.51 USD"), ("0.00000001", "BTC", "0.00000001 BTC")],
)
def test_body_has_the_rounded_amount(partner, device, amount, currency, expected_amount):
    credit_payout(partner, amount=Decimal(amount), currency_id=currency)

    deliver_notifications()

    assert device.payloads[0]["body"] == f"{expected_amount} is now in your trading account."


def test_partners_text_is_not_treated_as_a_template(partner, device):
    update_status(SponsorshipRequestFactory(partner=partner, event_name="{0} 東京"), "approved")

    deliver_notifications()

    assert device.payloads[0]["body"] == "We’re sponsoring “{0} 東京”."


def test_negative_payout_is_silent(partner, device):
    credit_payout(partner, amount=Decimal(-5))

    deliver_notifications()

    assert device.payloads == []


def test_submitting_a_request_records_no_change(partner):
    WhiteLabelRequestFactory(partner=partner)

    assert not StatusChange.objects.exists()


def test_payout_inserted_as_just_credited_notifies(partner, device):
    load_payouts(partner, status="credited", age="2 hours", row_count=1)

    deliver_notifications()

    assert list_titles(device) == ["Payout credited"]


@pytest.mark.parametrize(
    ("status", "age"),
    [("credited", "2 days"), ("credited", None), ("failed", None), ("pending", None)],
)
def test_load_of_past_payouts_records_no_change(partner, status, age):
    load_payouts(partner, status=status, age=age)

    assert not StatusChange.objects.exists()


def test_correction_of_past_payouts_records_no_change(partner):
    load_payouts(partner, status="pending")

    load_payouts(partner, status="credited", age="30 days")

    assert not StatusChange.objects.exists()


def test_repeated_load_notifies_once(partner, device):
    for _ in range(2):
        load_payouts(partner, status="credited", age="1 minute", row_count=1)
        deliver_notifications()

    assert device.accepted_count == 1


def test_backlog_larger_than_a_batch_is_processed(partner, device):
    load_payouts(partner, status="credited", age="1 minute", row_count=BATCH_SIZE + 1)

    change_counts = [process_status_changes() for _ in range(3)]

    assert (change_counts, PushDelivery.objects.count()) == ([BATCH_SIZE, 1, 0], BATCH_SIZE + 1)


def test_change_that_commits_after_a_later_one_is_delivered(committing_db, transport):
    partner = PartnerFactory()
    device = register_device(partner)
    slow_payout = PayoutFactory(partner=partner)

    with psycopg.connect(**connection.get_connection_params()) as operator:
        operator.execute("UPDATE payout SET status = 'failed' WHERE id = %s", [slow_payout.id])
        credit_payout(partner)
        deliver_notifications()
    deliver_notifications()

    assert list_titles(device) == ["Payout credited", "Payout failed"]


def test_changes_in_quick_succession_notify_only_of_the_last(partner, device):
    request = WhiteLabelRequestFactory(partner=partner)
    for status in ("approved", "in_review", "approved"):
        update_status(request, status)

    deliver_notifications()

    assert list_titles(device) == ["App request approved"]


def test_reverted_change_cancels_its_unsent_notification(partner, device):
    payout = credit_payout(partner)
    process_status_changes()

    update_status(payout, "pending")
    deliver_notifications()

    assert device.payloads == []


def test_every_device_of_the_partner_is_notified(partner, device, android_device):
    other_device = register_device(PartnerFactory())
    credit_payout(partner)

    deliver_notifications()

    assert [len(each.payloads) for each in (device, android_device, other_device)] == [1, 1, 0]


@pytest.mark.parametrize(
    ("toggle", "expected_title"),
    [("notify_payouts", "Sponsorship approved"), ("notify_requests", "Payout credited")],
)
def test_toggle_silences_only_its_own_kind(transport, db, toggle, expected_title):
    partner = PartnerFactory(**{toggle: False})
    device = register_device(partner)
    credit_payout(partner)
    update_status(SponsorshipRequestFactory(partner=partner), "approved")

    deliver_notifications()

    assert list_titles(device) == [expected_title]


@pytest.mark.parametrize(
    ("factory", "feature"),
    [
        (WhiteLabelRequestFactory, Feature.WHITE_LABEL),
        (SponsorshipRequestFactory, Feature.SPONSORSHIP),
    ],
)
def test_unavailable_feature_is_silent(partner, device, factory, feature):
    FeatureRule.objects.create(country=partner.country, feature=feature, enabled=False)
    update_status(factory(partner=partner), "approved")

    deliver_notifications()

    assert device.payloads == []


def test_feature_withdrawn_while_a_notification_waits_is_silent(partner, device):
    update_status(SponsorshipRequestFactory(partner=partner), "approved")
    process_status_changes()

    update_status(partner, "suspended")
    deliver_notifications()

    assert (device.payloads, PushDelivery.objects.count()) == ([], 0)


def test_deleted_partner_is_not_notified(partner, device):
    execute_sql("UPDATE partner SET deleted_at = now(), user_id = NULL WHERE id = %s", [partner.id])
    credit_payout(partner)

    deliver_notifications()

    assert (device.payloads, StatusChange.objects.count()) == ([], 0)


def test_device_with_an_expired_session_is_not_notified(partner, device):
    AuthSession.objects.update(expires_at=timezone.now() - timedelta(minutes=1))
    credit_payout(partner)

    deliver_notifications()

    assert device.payloads == []


def test_gateway_without_credentials_gets_no_deliveries(partner, device, android_device, settings):
    settings.APNS_PRIVATE_KEY = ""
    credit_payout(partner)

    process_status_changes()

    assert PushDelivery.objects.get().push_token.platform == "android"


def test_idle_run_does_not_read_the_operators_tables(db, django_assert_max_num_queries):
    with django_assert_max_num_queries(8) as captured:
        deliver_notifications()

    assert [query for query in captured.captured_queries if '"payout"' in query["sql"]] == []
