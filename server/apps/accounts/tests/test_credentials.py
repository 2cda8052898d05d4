import pytest
from django.core import mail
from rest_framework.throttling import SimpleRateThrottle

from apps.accounts.models import User
from apps.accounts.tests.helpers import (
    EMAIL,
    NEW_PASSWORD,
    create_client_from_tokens,
    create_user,
    log_in,
    post_anonymously,
    register,
)
from tests.clients import create_api_client, get_error
from tests.factories import PASSWORD

INVALID_CREDENTIALS = (422, "password", "invalid_credentials")
THROTTLED = (429, None, "throttled")


@pytest.fixture
def user():
    return create_user(verified=True)


@pytest.fixture
def allow_two_requests_per_minute(monkeypatch):
    monkeypatch.setitem(SimpleRateThrottle.THROTTLE_RATES, "credentials", "2/min")


def change_password(api, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return api.put("/auth/password", body)


def test_registration_signs_in_before_the_email_is_verified():
    account = create_client_from_tokens(register()).get("/me").json()

    assert (account["email"], account["emailVerified"], account["partner"]) == (EMAIL, False, None)


def test_registration_normalizes_the_typed_email():
    register(" Name@Example.COM ")

    assert User.objects.get().email == EMAIL


def test_registration_refuses_an_email_in_use_in_any_case(user):
    assert get_error(register("NAME@example.com")) == (422, "email", "email_in_use")


def test_registration_refuses_a_malformed_email():
    assert get_error(register("name@example")) == (422, "email", "invalid")


@pytest.mark.parametrize("password", ["short", "password123", "4815162342108"])
def test_registration_refuses_a_weak_password(password):
    assert get_error(register(password=password)) == (422, "password", "weak_password")


def test_password_keeps_its_surrounding_spaces():
    register(password=f" {PASSWORD} ")

    assert get_error(log_in()) == INVALID_CREDENTIALS
    assert log_in(password=f" {PASSWORD} ").status_code == 200


def test_login_normalizes_the_typed_email(user):
    assert log_in(" Name@Example.COM ").status_code == 200


def test_login_gives_one_error_for_a_wrong_password_and_an_unknown_email(user):
    wrong_password_response = log_in(password="wrong")

    assert get_error(wrong_password_response) == INVALID_CREDENTIALS
    assert log_in("unknown@example.com").json() == wrong_password_response.json()


@pytest.mark.parametrize("fields", [{"is_active": False}, {"is_staff": True}], ids=str)
def test_login_refuses_inactive_users_and_staff(fields):
    create_user(verified=True, **fields)

    assert get_error(log_in()) == INVALID_CREDENTIALS


def test_login_ignores_an_expired_bearer_header(user, anonymous_api):
    anonymous_api.credentials(HTTP_AUTHORIZATION="Bearer expired")

    response = anonymous_api.post("/auth/login", {"email": EMAIL, "password": PASSWORD})

    assert response.status_code == 200


def test_five_wrong_passwords_lock_the_email(user):
    for _ in range(5):
        log_in(password="wrong")

    assert get_error(log_in()) == THROTTLED


@pytest.mark.parametrize(
    "path",
    [
        "/auth/register",
        "/auth/login",
        "/auth/password/code",
        "/auth/password/reset",
        "/auth/oauth/google",
        "/auth/oauth/google/token",
    ],
)
def test_public_route_is_throttled_per_address(path, allow_two_requests_per_minute):
    statuses = [post_anonymously(path).status_code for _ in range(3)]

    assert statuses == [422, 422, 429]


def test_throttle_ignores_a_forwarded_address_from_the_client(
    anonymous_api, allow_two_requests_per_minute
):
    for index in range(3):
        response = anonymous_api.post("/auth/login", HTTP_X_FORWARDED_FOR=f"192.0.2.{index}")

    assert get_error(response) == THROTTLED


def test_throttled_login_leaves_password_reset_available(allow_two_requests_per_minute):
    for _ in range(3):
        log_in()

    assert post_anonymously("/auth/password/code", email=EMAIL).status_code == 202


def test_password_change_replaces_the_password(user):
    change_password(create_api_client(user))

    assert get_error(log_in()) == INVALID_CREDENTIALS
    assert log_in(password=NEW_PASSWORD).status_code == 200


def test_password_change_ends_only_the_other_sessions(user):
    api, other_device = create_api_client(user), create_api_client(user)

    change_password(api)

    assert (api.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)


def test_password_change_sends_a_notice(user):
    change_password(create_api_client(user))

    assert [(message.to, message.subject) for message in mail.outbox] == [
        ([EMAIL], "Your password was changed")
    ]


def test_password_change_needs_the_current_password(user):
    response = change_password(create_api_client(user), current_password="wrong")

    assert get_error(response) == (422, "currentPassword", "wrong_password")


def test_password_change_refuses_a_weak_password(user):
    response = change_password(create_api_client(user), new_password="short")

    assert get_error(response) == (422, "newPassword", "weak_password")


def test_password_change_counts_towards_the_failed_login_limit(user):
    api = create_api_client(user)
    for _ in range(5):
        change_password(api, current_password="wrong")

    assert get_error(change_password(api)) == THROTTLED
