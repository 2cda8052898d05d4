from functools import partial

import pytest

from apps.accounts.services.sessions import start_session
from apps.notifications.models import PushDelivery, PushToken, StatusChange
from apps.notifications.services.outbox import process_status_changes
from apps.notifications.services.tokens import delete_push_data
from apps.notifications.tasks import deliver_notifications
from apps.notifications.tests.helpers import credit_payout, generate_token, register_device
from tests.clients import create_api_client, get_error
from tests.concurrency import run_concurrently
from tests.factories import PartnerFactory


def test_new_token_replaces_the_sessions_previous_token(api):
    new_token = generate_token()
    api.put("/push-token", {"platform": "ios", "token": generate_token()})

    api.put("/push-token", {"platform": "ios", "token": new_token})

    assert PushToken.objects.get().token == new_token


def test_repeated_registration_keeps_unsent_notifications(api, partner):
    body = {"platform": "ios", "token": generate_token()}
    api.put("/push-token", body)
    credit_payout(partner)
    process_status_changes()

    api.put("/push-token", body)

    assert PushDelivery.objects.count() == 1


def test_token_moves_to_the_account_that_signs_in(partner, transport):
    token, next_partner = generate_token(), PartnerFactory()
    register_device(partner, token=token)
    device = register_device(next_partner, token=token)
    credit_payout(partner)
    payout = credit_payout(next_partner)

    deliver_notifications()

    assert [payload["targetId"] for payload in device.payloads] == [str(payout.id)]


def test_next_account_does_not_receive_unsent_notifications_of_the_previous(partner, transport):
    token = generate_token()
    device = register_device(partner, token=token)
    credit_payout(partner)
    process_status_changes()

    register_device(PartnerFactory(), token=token)
    deliver_notifications()

    assert device.payloads == []


def test_concurrent_registrations_of_one_token_leave_one_row(committing_db):
    token = generate_token()
    partners = PartnerFactory.create_batch(4)

    run_concurrently([partial(register_device, partner, token=token) for partner in partners])

    assert PushToken.objects.count() == 1


def test_sign_out_deletes_the_token(partner):
    tokens = start_session(user=partner.user)
    client = create_api_client()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {tokens.access_token}")
    client.put("/push-token", {"platform": "ios", "token": generate_token()})
    assert PushToken.objects.exists()

    client.post("/auth/logout", {"refreshToken": tokens.refresh_token})

    assert not PushToken.objects.exists()


def test_unregistering_leaves_the_other_devices(api, device):
    other_token = PushToken.objects.get()
    api.put("/push-token", {"platform": "ios", "token": generate_token()})

    api.delete("/push-token")

    assert PushToken.objects.get() == other_token


def test_delete_push_data_leaves_nothing_of_the_partner(partner, device):
    credit_payout(partner)
    process_status_changes()
    credit_payout(partner)

    delete_push_data(partner=partner)

    assert [model.objects.count() for model in (PushToken, PushDelivery, StatusChange)] == [0, 0, 0]


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"platform": "web", "token": "ab"}, "platform"),
        ({"platform": "ios", "token": ""}, "token"),
        ({"platform": "ios", "token": "ab/cd?ef"}, "token"),
        ({"platform": "android", "token": "two words"}, "token"),
        ({"platform": "android", "token": "x" * 1025}, "token"),
    ],
)
def test_invalid_registration_is_refused(api, body, expected_field):
    assert get_error(api.put("/push-token", body))[:2] == (422, expected_field)
