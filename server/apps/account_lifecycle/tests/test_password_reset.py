import pytest
from django.core import mail
from django.utils import timezone

from apps.accounts.models import AuthSession, User
from apps.accounts.tests.helpers import (
    EMAIL,
    NEW_PASSWORD,
    authorize,
    create_client_from_tokens,
    create_user,
    exchange_code,
    get_mailed_code,
    get_wrong_code,
    log_in,
    post_anonymously,
    register,
    sign_in_with,
)
from apps.notifications.models import PushToken
from tests.clients import create_api_client, get_error
from tests.factories import PartnerFactory

INVALID_CODE = (422, "code", "invalid_code")


@pytest.fixture
def user():
    return create_user(verified=True)


def request_code(email=EMAIL):
    return post_anonymously("/auth/password/code", email=email)


def submit_reset(code, password=NEW_PASSWORD, email=EMAIL):
    return post_anonymously("/auth/password/reset", email=email, code=code, password=password)


def reset_password():
    request_code()
    return create_client_from_tokens(submit_reset(get_mailed_code()))


def test_reset_signs_in_and_replaces_the_password(user):
    assert reset_password().get("/me").status_code == 200
    assert (log_in().status_code, log_in(password=NEW_PASSWORD).status_code) == (422, 200)


def test_reset_normalizes_the_typed_email(user):
    request_code(" Name@Example.COM ")

    assert submit_reset(get_mailed_code(), email=" NAME@example.com").status_code == 200


def test_unknown_email_gets_202_and_no_mail():
    assert (request_code().status_code, mail.outbox) == (202, [])


def test_unknown_email_has_the_same_hourly_limit():
    assert [request_code().status_code for _ in range(6)] == [202] * 5 + [429]


def test_unknown_email_gets_the_error_of_a_wrong_code(user):
    request_code()

    wrong_code_response = submit_reset(get_wrong_code())

    assert get_error(wrong_code_response) == INVALID_CODE
    assert submit_reset("123456", email="unknown@example.com").json() == wrong_code_response.json()


@pytest.mark.parametrize("fields", [{"is_active": False}, {"is_staff": True}], ids=str)
def test_inactive_users_and_staff_get_no_code(fields):
    create_user(verified=True, **fields)

    assert (request_code().status_code, mail.outbox) == (202, [])


def test_code_stops_working_when_the_user_becomes_staff(user):
    request_code()
    User.objects.update(is_staff=True)

    assert get_error(submit_reset(get_mailed_code())) == INVALID_CODE


def test_code_works_once(user):
    request_code()
    code = get_mailed_code()
    submit_reset(code)

    assert get_error(submit_reset(code)) == INVALID_CODE


def test_verification_code_cannot_reset_a_password():
    register()

    assert get_error(submit_reset(get_mailed_code())) == INVALID_CODE


def test_weak_password_does_not_use_the_code_up(user):
    request_code()

    assert get_error(submit_reset(get_mailed_code(), "short")) == (422, "password", "weak_password")
    assert submit_reset(get_mailed_code()).status_code == 200


def test_reset_ends_earlier_sessions_and_their_push_tokens(user):
    earlier_device = create_api_client(user)
    PushToken.objects.create(
        session=AuthSession.objects.get(), platform="ios", token="a", registered_at=timezone.now()
    )

    reset_password()

    assert earlier_device.get("/me").status_code == 401
    assert not PushToken.objects.exists()


def test_reset_of_a_verified_address_keeps_providers_and_trading_account():
    sign_in_with("google")
    PartnerFactory(user=User.objects.get(), credit_account_id="CR90074821")

    account = reset_password().get("/me").json()

    assert (account["providers"], account["hasPassword"]) == (["google"], True)
    assert account["partner"]["creditAccountId"] == "CR90074821"


def test_reset_of_an_unverified_address_removes_the_earlier_registrant():
    sign_in_with("facebook")
    PartnerFactory(user=User.objects.get(), credit_account_id="CR90074821")

    account = reset_password().get("/me").json()

    assert (account["providers"], account["emailVerified"]) == ([], True)
    assert account["partner"]["creditAccountId"] is None


def test_reset_voids_a_provider_sign_in_that_is_under_way():
    code = authorize("facebook")["code"]

    reset_password()

    assert get_error(exchange_code("facebook", code)) == INVALID_CODE
