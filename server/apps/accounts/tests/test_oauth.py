from datetime import timedelta
from unittest.mock import Mock

import pytest
import requests
from django.contrib.auth import SESSION_KEY
from django.utils import timezone

from apps.accounts.models import OAuthCode, Provider, User
from apps.accounts.services.oauth import hash_s256
from apps.accounts.tests.helpers import (
    CODE_VERIFIER,
    EMAIL,
    authorize,
    create_browser,
    create_user,
    exchange_code,
    get_authorization_url,
    parse_redirect,
    post_anonymously,
    sign_in_with,
)
from tests.clients import get_error
from tests.concurrency import run_concurrently

INVALID_CODE = (422, "code", "invalid_code")
for_each_provider = pytest.mark.parametrize("provider", Provider.values)


@pytest.fixture
def remove_apple_credentials(settings):
    providers = settings.SOCIALACCOUNT_PROVIDERS
    return lambda: setattr(
        settings, "SOCIALACCOUNT_PROVIDERS", {key: providers[key] for key in ("google", "facebook")}
    )


def test_challenge_matches_the_example_in_rfc_7636():
    assert hash_s256(CODE_VERIFIER) == "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


@for_each_provider
def test_first_sign_in_creates_a_user_without_a_password(provider):
    account = sign_in_with(provider, email="Name@Example.COM").get("/me").json()

    assert (account["email"], account["providers"]) == (EMAIL, [provider])
    assert (account["hasPassword"], account["partner"]) == (False, None)


@for_each_provider
def test_second_sign_in_finds_the_user_and_keeps_the_name(provider):
    email = f"returning-{provider}@example.com"
    sign_in_with(provider, email=email)

    account = sign_in_with(provider, email=email).get("/me").json()

    assert (User.objects.count(), account["suggestedName"]) == (1, "Sam Carter")


@pytest.mark.parametrize(
    ("provider", "expected"), [("google", True), ("apple", True), ("facebook", False)]
)
def test_email_is_verified_only_if_the_provider_vouches_for_it(provider, expected):
    assert sign_in_with(provider).get("/me").json()["emailVerified"] is expected


def test_facebook_users_without_an_email_get_separate_accounts():
    for email in ("first@example.com", "second@example.com"):
        sign_in_with("facebook", email=email, withhold_email="on")

    assert list(User.objects.values_list("email", flat=True)) == ["", ""]


def test_apple_relay_address_becomes_the_email():
    account = sign_in_with("apple", withhold_email="on").get("/me").json()

    assert account["email"].endswith("@privaterelay.appleid.com")


@for_each_provider
def test_browser_is_never_signed_in(provider):
    browser = create_browser()

    assert list(authorize(provider, browser=browser)) == ["code"]
    assert SESSION_KEY not in browser.session


@for_each_provider
def test_cancelling_returns_to_the_app(provider):
    assert authorize(provider, decision="cancel") == {"error": "cancelled"}


@for_each_provider
def test_provider_error_returns_to_the_app(provider):
    assert authorize(provider, decision="fail") == {"error": "provider_error"}


@for_each_provider
def test_unreachable_provider_returns_to_the_app_and_logs_no_secret(provider, monkeypatch, caplog):
    error = requests.ConnectionError("/oauth/access_token?client_secret=top-secret")
    monkeypatch.setattr(requests.adapters.HTTPAdapter, "send", Mock(side_effect=error))

    assert authorize(provider) == {"error": "provider_error"}
    assert "top-secret" not in caplog.text


def test_callback_without_the_browser_session_is_expired():
    response = create_browser().get("/auth/oauth/google/callback?code=code&state=unknown")

    assert parse_redirect(response) == {"error": "expired"}


def test_redirect_target_comes_from_settings(settings):
    settings.OAUTH_RETURN_URL = "com.tributary.partners://oauth/callback"

    response = create_browser().get("/auth/browser?attempt=altered&next=https://other.example")

    assert response["Location"] == "com.tributary.partners://oauth/callback?error=expired"


def test_authorization_url_expires_after_10_minutes(time_machine):
    url = get_authorization_url("google")
    time_machine.move_to(timezone.now() + timedelta(minutes=11))

    assert parse_redirect(create_browser().get(url)) == {"error": "expired"}


def test_malformed_challenge_is_refused():
    response = post_anonymously("/auth/oauth/google", codeChallenge="plain")

    assert get_error(response) == (422, "codeChallenge", "invalid")


def test_provider_without_credentials_is_not_listed(anonymous_api, remove_apple_credentials):
    remove_apple_credentials()

    assert anonymous_api.get("/auth/providers").json() == {"providers": ["google", "facebook"]}


def test_provider_without_credentials_cannot_be_started(remove_apple_credentials):
    remove_apple_credentials()

    response = post_anonymously("/auth/oauth/apple", codeChallenge=hash_s256(CODE_VERIFIER))

    assert get_error(response) == (404, None, "not_found")


def test_provider_removed_during_a_sign_in_returns_to_the_app(remove_apple_credentials):
    url = get_authorization_url("apple")
    remove_apple_credentials()

    assert parse_redirect(create_browser().get(url)) == {"error": "provider_error"}


def test_code_is_stored_hashed():
    code = authorize("google")["code"]

    assert OAuthCode.objects.get().code_hash == hash_s256(code)


def test_code_is_exchanged_once_under_concurrency(committing_db):
    code = authorize("google")["code"]

    responses = run_concurrently([lambda: exchange_code("google", code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_wrong_verifier_is_refused_and_uses_the_code_up():
    code = authorize("google")["code"]

    assert get_error(exchange_code("google", code, "x" * 43)) == INVALID_CODE
    assert get_error(exchange_code("google", code)) == INVALID_CODE


def test_code_belongs_to_one_provider():
    assert get_error(exchange_code("apple", authorize("google")["code"])) == INVALID_CODE


def test_code_expires_after_60_seconds(time_machine):
    code = authorize("google")["code"]
    time_machine.move_to(timezone.now() + timedelta(seconds=61))

    assert get_error(exchange_code("google", code)) == INVALID_CODE


@pytest.mark.parametrize("provider", ["google", "apple"])
def test_identity_links_when_both_sides_verified_the_email(provider):
    create_user(verified=True)

    account = sign_in_with(provider).get("/me").json()

    assert (account["hasPassword"], account["providers"]) == (True, [provider])


@pytest.mark.parametrize(
    ("provider", "verified"), [("google", False), ("apple", False), ("facebook", True)]
)
def test_identity_does_not_link_when_one_side_is_unverified(provider, verified):
    create_user(verified=verified)

    assert authorize(provider) == {"error": "email_in_use"}


def test_identity_does_not_link_to_staff():
    create_user(verified=True, is_staff=True)

    assert authorize("google") == {"error": "email_in_use"}


@pytest.mark.parametrize("fields", [{"is_active": False}, {"is_staff": True}], ids=str)
def test_linked_user_who_became_inactive_or_staff_is_refused(fields):
    code = authorize("google")["code"]
    User.objects.update(**fields)

    assert get_error(exchange_code("google", code)) == INVALID_CODE
    assert authorize("google") == {"error": "account_disabled"}
