from datetime import timedelta
from unittest.mock import Mock

import pytest
import requests
from allauth.socialaccount.models import SocialAccount
from django.utils import timezone

from apps.account_lifecycle.tasks import erase_expired_logins
from apps.account_lifecycle.tests.test_onboarding import PROFILE
from apps.accounts.models import AppleRevocation, AuthSession, User
from apps.accounts.tests.helpers import (
    EMAIL,
    NEW_PASSWORD,
    authorize,
    create_client_from_tokens,
    create_user,
    log_in,
    register,
    sign_in_with,
)
from dev.server.oauth.apple import authorized_emails
from tests.clients import create_api_client
from tests.factories import PartnerFactory, UserFactory


@pytest.fixture
def retained_user():
    user = create_user(verified=True, first_name="Amara")
    PartnerFactory(user=user)
    sign_in_with("google").delete("/account")
    return user


@pytest.fixture
def run_daily_job_after(time_machine):
    def move_clock_and_run(days):
        time_machine.move_to(timezone.now() + timedelta(days=days))
        erase_expired_logins()

    return move_clock_and_run


def test_retained_login_has_no_name_or_provider(retained_user):
    account = create_client_from_tokens(log_in()).get("/me").json()

    assert (account["suggestedName"], account["providers"]) == (None, [])


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (31, 0)])
def test_login_is_erased_after_30_days(retained_user, run_daily_job_after, days, expected_count):
    run_daily_job_after(days)

    assert User.objects.count() == expected_count


def test_onboarding_again_keeps_the_login(retained_user, run_daily_job_after):
    create_client_from_tokens(log_in()).put("/me", PROFILE)

    run_daily_job_after(31)

    assert log_in().status_code == 200


def test_daily_job_deletes_expired_sessions(run_daily_job_after):
    create_api_client(UserFactory())

    run_daily_job_after(31)

    assert (User.objects.count(), AuthSession.objects.count()) == (1, 0)


def test_deleting_a_retained_login_erases_it(retained_user):
    create_client_from_tokens(log_in()).delete("/account")

    assert not User.objects.exists()


def test_registration_replaces_the_retained_login_with_an_unverified_user(retained_user):
    register(password=NEW_PASSWORD)

    assert User.objects.get().id != retained_user.id
    assert authorize("google") == {"error": "email_in_use"}


def test_refused_registration_keeps_the_retained_login(retained_user):
    register(password="short")

    assert log_in().status_code == 200


def test_provider_sign_in_replaces_the_retained_login(retained_user):
    account = sign_in_with("facebook").get("/me").json()

    assert (account["hasPassword"], account["emailVerified"]) == (False, False)


def test_user_without_a_password_is_erased_at_once():
    api = sign_in_with("google")
    PartnerFactory(user=User.objects.get())
    assert api.get("/account/deletion-summary").json()["loginRetentionDays"] is None

    api.delete("/account")

    assert (User.objects.count(), SocialAccount.objects.count()) == (0, 0)


def test_deletion_revokes_the_apple_token():
    api = sign_in_with("apple")
    assert EMAIL in authorized_emails

    api.delete("/account")

    assert EMAIL not in authorized_emails
    assert not AppleRevocation.objects.exists()


def test_apple_outage_delays_only_the_revocation(committing_db, monkeypatch):
    api = sign_in_with("apple")
    with monkeypatch.context() as patch:
        patch.setattr(requests.Session, "send", Mock(side_effect=requests.ConnectionError))
        assert api.delete("/account").status_code == 204
    assert EMAIL in authorized_emails

    erase_expired_logins()

    assert EMAIL not in authorized_emails
