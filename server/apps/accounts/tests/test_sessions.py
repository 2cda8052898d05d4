from datetime import timedelta

import jwt
import pytest
from django.utils import timezone

from apps.accounts.models import AuthSession, User
from apps.accounts.services.sessions import start_session
from apps.accounts.tests.helpers import create_client_from_tokens, log_in, post_anonymously
from tests.clients import create_api_client, get_error
from tests.concurrency import run_concurrently
from tests.factories import UserFactory

SESSION_EXPIRED = (401, None, "session_expired")


@pytest.fixture
def login(time_machine):
    time_machine.move_to(timezone.now())
    return log_in(UserFactory().email)


def refresh(token_response):
    return post_anonymously("/auth/refresh", refreshToken=token_response.json()["refreshToken"])


def log_out(token_response):
    return post_anonymously("/auth/logout", refreshToken=token_response.json()["refreshToken"])


def fetch_account(token_response):
    return create_client_from_tokens(token_response).get("/me")


def get_jti(token_response):
    token = token_response.json()["refreshToken"]
    return jwt.decode(token, options={"verify_signature": False})["jti"]


def test_access_token_expires_after_15_minutes(login, time_machine):
    time_machine.shift(timedelta(minutes=16))

    assert get_error(fetch_account(login)) == SESSION_EXPIRED
    assert fetch_account(refresh(login)).status_code == 200


def test_refresh_token_expires_after_30_days(login, time_machine):
    time_machine.shift(timedelta(days=31))

    assert get_error(refresh(login)) == SESSION_EXPIRED


def test_refresh_extends_the_session(login, time_machine):
    time_machine.shift(timedelta(days=20))
    refreshed = refresh(login)
    time_machine.shift(timedelta(days=20))

    assert refresh(refreshed).status_code == 200


def test_refresh_rotates_the_token(login):
    assert get_jti(refresh(login)) != get_jti(login)


def test_concurrent_refreshes_get_the_same_token(committing_db):
    token = start_session(user=UserFactory()).refresh_token

    responses = run_concurrently(
        [lambda: post_anonymously("/auth/refresh", refreshToken=token)] * 4
    )

    assert {get_jti(response) for response in responses} == {AuthSession.objects.get().current_jti}


def test_refresh_succeeds_again_after_lost_responses(login, time_machine):
    for _ in range(3):
        time_machine.shift(timedelta(minutes=5))
        response = refresh(login)

    assert refresh(response).status_code == 200


def test_reuse_of_an_older_token_ends_the_session(login):
    latest = refresh(refresh(login))

    assert get_error(refresh(login)) == SESSION_EXPIRED
    assert get_error(fetch_account(latest)) == SESSION_EXPIRED


def test_two_holders_of_one_token_cannot_alternate(login, time_machine):
    first_holder = refresh(login)
    time_machine.shift(timedelta(seconds=31))
    second_holder = refresh(login)

    assert get_error(refresh(first_holder)) == SESSION_EXPIRED
    assert get_error(refresh(second_holder)) == SESSION_EXPIRED


def test_refresh_refuses_an_access_token(login):
    response = post_anonymously("/auth/refresh", refreshToken=login.json()["accessToken"])

    assert get_error(response) == SESSION_EXPIRED


def test_refresh_for_an_erased_user_is_401(login):
    User.objects.all().delete()

    assert get_error(refresh(login)) == SESSION_EXPIRED


@pytest.mark.parametrize("fields", [{"is_active": False}, {"is_staff": True}], ids=str)
def test_session_ends_when_the_user_becomes_inactive_or_staff(login, fields):
    User.objects.update(**fields)

    assert get_error(fetch_account(login)) == SESSION_EXPIRED
    assert get_error(refresh(login)) == SESSION_EXPIRED


def test_back_office_cookie_does_not_authenticate_the_api(client):
    client.force_login(UserFactory(is_staff=True))

    assert get_error(client.get("/me")) == SESSION_EXPIRED


def test_sign_out_revokes_both_tokens(login):
    assert log_out(login).status_code == 204
    assert get_error(fetch_account(login)) == SESSION_EXPIRED
    assert get_error(refresh(login)) == SESSION_EXPIRED


def test_sign_out_leaves_other_devices_signed_in(login):
    other_device = create_api_client(User.objects.get())

    log_out(login)

    assert other_device.get("/me").status_code == 200
