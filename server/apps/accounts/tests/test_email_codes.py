from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest
from django.core import mail
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import VerificationCode
from apps.accounts.services import codes
from apps.accounts.services.credentials import register_user
from apps.accounts.tests.helpers import (
    EMAIL,
    create_client_from_tokens,
    get_mailed_code,
    get_wrong_code,
    post_anonymously,
    register,
    sign_in_with,
)
from tests.clients import get_error
from tests.concurrency import run_concurrently
from tests.factories import PASSWORD

INVALID_CODE = (422, "code", "invalid_code")


@pytest.fixture
def api():
    return create_client_from_tokens(register())


def verify(api, code):
    return api.post("/auth/email/verify", {"code": code})


def test_code_from_the_registration_mail_verifies_the_email(api):
    verify(api, get_mailed_code())

    assert api.get("/me").json()["emailVerified"] is True


def test_mail_has_the_code_in_its_html_part(api):
    assert get_mailed_code() in mail.outbox[0].alternatives[0].content


def test_code_may_be_typed_with_spaces(api):
    code = get_mailed_code()

    assert verify(api, f" {code[:3]} {code[3:]} ").status_code == 204


def test_malformed_code_costs_no_attempt(api):
    assert get_error(verify(api, "12345")) == (422, "code", "invalid")
    assert VerificationCode.objects.get().attempt_count == 0


@pytest.mark.parametrize(("failure_count", "expected_status"), [(2, 204), (3, 422)])
def test_code_allows_three_attempts(api, failure_count, expected_status):
    for _ in range(failure_count):
        assert get_error(verify(api, get_wrong_code())) == INVALID_CODE

    assert verify(api, get_mailed_code()).status_code == expected_status


def test_concurrent_guesses_do_not_exceed_three_attempts(committing_db):
    registration = register()

    run_concurrently(
        [lambda: verify(create_client_from_tokens(registration), get_wrong_code())] * 6
    )

    assert VerificationCode.objects.get().attempt_count == 3


def test_code_expires_after_15_minutes(time_machine):
    time_machine.move_to(timezone.now())
    registration = register()
    time_machine.shift(timedelta(minutes=15, seconds=1))
    tokens = post_anonymously("/auth/refresh", refreshToken=registration.json()["refreshToken"])

    assert get_error(verify(create_client_from_tokens(tokens), get_mailed_code())) == INVALID_CODE


def test_new_code_replaces_the_previous_one(api):
    first_code = get_mailed_code()

    api.post("/auth/email/code")

    assert get_error(verify(api, first_code)) == INVALID_CODE
    assert verify(api, get_mailed_code()).status_code == 204


def test_repeated_verification_succeeds(api):
    verify(api, get_mailed_code())

    assert verify(api, get_mailed_code()).status_code == 204


def test_sixth_code_request_in_an_hour_is_refused(api):
    statuses = [api.post("/auth/email/code").status_code for _ in range(6)]

    assert statuses == [202] * 5 + [429]


def test_verified_email_gets_no_further_code(api):
    verify(api, get_mailed_code())

    assert get_error(api.post("/auth/email/code")) == (422, None, "already_verified")


def test_account_without_an_email_gets_no_code():
    api = sign_in_with("facebook", withhold_email="on")

    assert get_error(api.post("/auth/email/code")) == (422, None, "no_email")


def test_mail_is_sent_only_after_commit(committing_db):
    with transaction.atomic():
        register_user(email=EMAIL, password=PASSWORD)
        assert mail.outbox == []

    assert len(mail.outbox) == 1


def test_registration_survives_a_broker_outage(committing_db, monkeypatch):
    monkeypatch.setattr(codes.send_code, "delay", Mock(side_effect=ConnectionError))

    assert register().status_code == 201


def test_redelivered_task_sends_no_second_mail(api):
    codes.send_code.delay(str(VerificationCode.objects.get().id))

    assert len(mail.outbox) == 1


def test_task_retries_after_a_mail_server_failure(api, monkeypatch):
    VerificationCode.objects.update(code_hash="")
    deliver_mail = Mock(side_effect=[SMTPServerDisconnected, None])
    monkeypatch.setattr(codes, "deliver_mail", deliver_mail)
    monkeypatch.setitem(codes.send_code.app.conf, "CELERY_TASK_EAGER_PROPAGATES", False)

    codes.send_code.delay(str(VerificationCode.objects.get().id))

    assert verify(api, deliver_mail.call_args.kwargs["code"]).status_code == 204
