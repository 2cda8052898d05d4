import json
import logging
from datetime import timedelta

import httpx
import pytest
import time_machine
from django.core.cache import cache
from django.utils import timezone

from apps.notifications.gateways.base import get_http_client
from apps.notifications.models import DELIVERY_LIFETIME, PushDelivery, PushToken
from apps.notifications.services.delivery import (
    LEASE_DURATION,
    claim_next_delivery,
    compute_retry_delay,
)
from apps.notifications.services.outbox import process_status_changes
from apps.notifications.tasks import deliver_notifications
from apps.notifications.tests.helpers import (
    credit_payout,
    list_titles,
    make_deliveries_due,
    register_device,
)
from dev.server.push.http2_server import serve_apns_over_http2


def build_fcm_response(status_code, *details):
    return httpx.Response(status_code, json={"error": {"details": details}})


def notify_partner(partner):
    payout = credit_payout(partner)
    deliver_notifications()
    return payout


def test_apns_payload_has_an_alert_and_the_apps_keys(partner, device, transport):
    payout = notify_partner(partner)

    text = {"title": "Payout credited", "body": "10.00 USD is now in your trading account."}
    assert device.payloads == [
        {
            "aps": {"alert": text, "sound": "default"},
            "notificationId": transport.requests[0].headers["apns-collapse-id"],
            "kind": "payout",
            "targetId": str(payout.id),
            **text,
        }
    ]


def test_fcm_message_is_data_only_with_high_priority(partner, android_device, transport):
    notify_partner(partner)

    message = json.loads(transport.requests[-1].content)["message"]
    assert message.keys() == {"token", "data", "android"}
    assert message["data"].keys() == {"notificationId", "kind", "targetId", "title", "body"}
    assert message["android"]["priority"] == "high"


def test_apns_is_reached_over_http2(partner, settings, tmp_path, monkeypatch):
    device = register_device(partner)
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "apns.pem"))
    get_http_client.cache_clear()

    with serve_apns_over_http2(tmp_path / "apns.pem") as base_url, get_http_client():
        settings.APNS_BASE_URL = base_url
        notify_partner(partner)
    get_http_client.cache_clear()

    assert list_titles(device) == ["Payout credited"]


def test_accepted_delivery_leaves_the_outbox(partner, any_device):
    notify_partner(partner)

    assert (any_device.accepted_count, PushDelivery.objects.count()) == (1, 0)


def test_bearer_token_is_reused(partner, any_device, transport):
    notify_partner(partner)
    notify_partner(partner)

    first_request, second_request = transport.requests[-2:]
    assert first_request.headers["authorization"] == second_request.headers["authorization"]


def test_expired_bearer_token_is_renewed_at_once(partner, any_device, monkeypatch):
    monkeypatch.setattr(cache, "get_backend_timeout", lambda timeout: None)
    notify_partner(partner)

    with time_machine.travel(timezone.now() + timedelta(minutes=61)):
        notify_partner(partner)

    assert any_device.accepted_count == 2


@pytest.mark.parametrize("state", ["outage", "throttled"])
def test_delivery_resumes_after_the_gateway_recovers(partner, any_device, state):
    any_device.set_state(state)
    notify_partner(partner)
    assert any_device.payloads == []

    any_device.set_state("reachable")
    make_deliveries_due()
    deliver_notifications()

    assert list_titles(any_device) == ["Payout credited"]


@pytest.mark.parametrize(
    ("platform", "result", "expected_seconds"),
    [
        ("ios", httpx.ConnectError("refused"), 10),
        ("ios", httpx.Response(400, json={"reason": "IdleTimeout"}), 10),
        ("ios", httpx.Response(503, json={"reason": "ServiceUnavailable"}), 900),
        ("android", httpx.ReadTimeout("no response"), 10),
        ("android", httpx.Response(502, html="<h1>Bad Gateway</h1>"), 10),
        ("android", httpx.Response(429), 60),
        ("android", httpx.Response(429, headers={"retry-after": "300"}), 300),
    ],
)
def test_retry_waits_as_the_gateway_requires(
    partner, transport, platform, result, expected_seconds
):
    register_device(partner, platform)
    transport.scripted_results = [result]
    start_time = timezone.now() + timedelta(hours=1)

    with time_machine.travel(start_time, tick=False):
        notify_partner(partner)

    delay = PushDelivery.objects.get().next_attempt_at - start_time
    assert expected_seconds <= delay.total_seconds() <= expected_seconds * 1.25


@pytest.mark.parametrize(
    ("attempt_count", "expected_seconds"), [(1, 10), (2, 20), (3, 40), (8, 900), (5000, 900)]
)
def test_retry_delay_doubles_up_to_a_limit(attempt_count, expected_seconds):
    delay = compute_retry_delay(attempt_count, timedelta())

    assert expected_seconds <= delay.total_seconds() <= expected_seconds * 1.25


def test_outage_of_one_gateway_does_not_hold_up_the_other(partner, device, android_device):
    device.set_state("outage")

    notify_partner(partner)

    assert list_titles(android_device) == ["Payout credited"]


def test_refused_service_account_is_retried(partner, android_device, monkeypatch):
    monkeypatch.setattr("apps.notifications.gateways.fcm.SCOPE", "unknown")

    notify_partner(partner)

    assert PushDelivery.objects.get().last_error == "Google token endpoint 400 invalid_scope"


def test_claimed_delivery_is_hidden_from_other_workers(partner, device):
    credit_payout(partner)
    process_status_changes()
    claim_next_delivery()

    deliver_notifications()

    assert device.payloads == []


def test_delivery_of_a_killed_worker_is_sent_after_its_lease(partner, device, transport):
    transport.scripted_results = [SystemExit()]
    with pytest.raises(SystemExit):
        notify_partner(partner)

    with time_machine.travel(timezone.now() + LEASE_DURATION):
        deliver_notifications()

    assert list_titles(device) == ["Payout credited"]


def test_resend_after_a_lost_response_collapses(partner, any_device, transport):
    transport.scripted_results = [httpx.ReadTimeout("response lost")]
    notify_partner(partner)
    transport.handle_request(transport.requests[-1])

    make_deliveries_due()
    deliver_notifications()

    assert (any_device.accepted_count, len(any_device.payloads)) == (2, 1)


def test_uninstalled_app_loses_its_token(partner, any_device):
    PushToken.objects.update(registered_at=timezone.now() - timedelta(days=1))
    any_device.set_state("uninstalled")

    notify_partner(partner)

    assert (PushToken.objects.count(), PushDelivery.objects.count()) == (0, 0)


def test_token_registered_after_apns_saw_it_invalid_is_kept(partner, device):
    with time_machine.travel(timezone.now() - timedelta(days=1)):
        device.set_state("uninstalled")

    notify_partner(partner)

    assert PushToken.objects.count() == 1


@pytest.mark.parametrize(("platform", "token"), [("ios", "abc"), ("android", "truncated")])
def test_malformed_token_is_deleted(partner, transport, platform, token):
    register_device(partner, platform, token)

    notify_partner(partner)

    assert PushToken.objects.count() == 0


@pytest.mark.parametrize(
    ("platform", "response"),
    [
        ("ios", httpx.Response(403, json={"reason": "InvalidProviderToken"})),
        ("ios", httpx.Response(429, json={"reason": "TooManyProviderTokenUpdates"})),
        ("android", build_fcm_response(400, {"errorCode": "INVALID_ARGUMENT"})),
        ("android", build_fcm_response(401, {"errorCode": "THIRD_PARTY_AUTH_ERROR"})),
    ],
)
def test_rejected_request_keeps_the_token_and_is_not_retried(
    partner, transport, platform, response
):
    register_device(partner, platform)
    transport.scripted_results = [response]

    notify_partner(partner)

    assert (PushToken.objects.count(), PushDelivery.objects.count()) == (1, 0)


def test_delivery_is_dropped_after_its_lifetime(partner, device):
    credit_payout(partner)
    process_status_changes()

    with time_machine.travel(timezone.now() + DELIVERY_LIFETIME + timedelta(minutes=1)):
        deliver_notifications()

    assert (device.payloads, PushDelivery.objects.count()) == ([], 0)


def test_log_omits_the_device_token(partner, device, caplog):
    caplog.set_level(logging.DEBUG)

    notify_partner(partner)

    assert "push_sent" in caplog.text
    assert PushToken.objects.get().token not in caplog.text
