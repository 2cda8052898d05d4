from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from apps.accounts.models import AuthSession, Provider, User
from apps.accounts.tests.helpers import (
    CODE_VERIFIER,
    EMAIL,
    authorize,
    create_client_from_tokens,
    log_in,
    post_anonymously,
    sign_in_with,
)
from tests.clients import create_api_client, get_error
from tests.factories import PASSWORD, PartnerFactory

REAUTHENTICATION_REQUIRED = (403, None, "reauthentication_required")


def age_sign_ins():
    AuthSession.objects.update(authenticated_at=timezone.now() - timedelta(minutes=16))


def set_trading_account(api, account_id="CR90074821"):
    return api.put("/me", {"creditAccountId": account_id})


def create_stale_social_partner(provider):
    api = sign_in_with(provider)
    PartnerFactory(user=User.objects.get(email=EMAIL))
    age_sign_ins()
    return api


def reauthenticate_with(api, provider, **consent):
    code = authorize(provider, intent="reauthenticate", **consent)["code"]
    body = {"provider": provider, "code": code, "codeVerifier": CODE_VERIFIER}
    return api.post("/auth/reauthenticate/oauth", body)


def test_update_changes_only_the_fields_sent(api):
    profile = api.get("/me").json()["partner"]

    response = api.put("/me", {"displayName": "Renamed"})

    assert response.json()["partner"] == profile | {"displayName": "Renamed"}


def test_one_notification_toggle_leaves_the_other(api):
    partner = api.put("/me", {"notificationSettings": {"payouts": False}}).json()["partner"]

    assert partner["notificationSettings"] == {"payouts": False, "requests": True}


def test_country_is_fixed(api):
    assert get_error(api.put("/me", {"country": "GH"})) == (422, "country", "read_only")


def test_invite_code_is_fixed(api):
    response = api.put("/me", {"inviteCode": PartnerFactory(role="master").invite_code})

    assert get_error(response) == (422, "inviteCode", "read_only")


def test_trading_account_is_normalized(api):
    partner = set_trading_account(api, " cr 9007 4821 ").json()["partner"]

    assert partner["creditAccountId"] == "CR90074821"


@pytest.mark.parametrize("account_id", ["", None, "123", "=1+1+1", "name@example.com", "1" * 41])
def test_malformed_trading_account_is_refused(api, account_id):
    assert get_error(set_trading_account(api, account_id))[:2] == (422, "creditAccountId")


def test_trading_account_change_mails_only_the_last_four_characters(api, partner):
    set_trading_account(api)

    [message] = mail.outbox
    assert message.to == [partner.user.email]
    assert "ending in 4821" in message.body
    assert "CR9007" not in message.body


def test_unchanged_trading_account_needs_no_sign_in_and_sends_no_mail():
    api = create_api_client(PartnerFactory(credit_account_id="CR90074821").user)
    age_sign_ins()

    assert (set_trading_account(api).status_code, mail.outbox) == (200, [])


def test_stale_session_changes_nothing(api, partner):
    age_sign_ins()

    response = api.put("/me", {"displayName": "Renamed", "creditAccountId": "CR90074821"})

    assert get_error(response) == REAUTHENTICATION_REQUIRED
    assert api.get("/me").json()["partner"]["displayName"] == partner.display_name


def test_token_refresh_is_not_a_fresh_sign_in(partner):
    refresh_token = log_in(partner.user.email).json()["refreshToken"]
    age_sign_ins()

    api = create_client_from_tokens(post_anonymously("/auth/refresh", refreshToken=refresh_token))

    assert get_error(set_trading_account(api)) == REAUTHENTICATION_REQUIRED


def test_password_reauthenticates_only_its_own_session(api, partner):
    other_device = create_api_client(partner.user)
    age_sign_ins()

    api.post("/auth/reauthenticate/password", {"password": PASSWORD})

    assert get_error(set_trading_account(other_device)) == REAUTHENTICATION_REQUIRED
    assert set_trading_account(api).status_code == 200


def test_wrong_password_does_not_reauthenticate(api):
    age_sign_ins()

    response = api.post("/auth/reauthenticate/password", {"password": "wrong"})

    assert get_error(response) == (422, "password", "wrong_password")
    assert get_error(set_trading_account(api)) == REAUTHENTICATION_REQUIRED


@pytest.mark.parametrize("provider", Provider.values)
def test_provider_reauthenticates(provider):
    api = create_stale_social_partner(provider)

    reauthenticate_with(api, provider)

    assert set_trading_account(api).status_code == 200


def test_identity_of_another_user_does_not_reauthenticate():
    sign_in_with("google", email="other@example.com")
    api = create_stale_social_partner("google")

    response = reauthenticate_with(api, "google", email="other@example.com")

    assert get_error(response) == (422, None, "wrong_account")
    assert get_error(set_trading_account(api)) == REAUTHENTICATION_REQUIRED


def test_reauthentication_with_an_unknown_identity_creates_no_user():
    assert authorize("google", intent="reauthenticate") == {"error": "wrong_account"}
    assert not User.objects.exists()


def test_partner_without_an_email_can_set_a_trading_account():
    api = sign_in_with("facebook", withhold_email="on")
    PartnerFactory(user=User.objects.get())

    assert (set_trading_account(api).status_code, mail.outbox) == (200, [])
