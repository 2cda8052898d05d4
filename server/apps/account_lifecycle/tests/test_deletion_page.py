import pytest
from django.core import mail
from rest_framework.throttling import SimpleRateThrottle

from apps.accounts.tests.helpers import get_mailed_code, get_wrong_code
from apps.partners.models import Partner

PATH = "/delete-account"


@pytest.fixture
def email(partner):
    return partner.user.email


def is_partner_deleted():
    return Partner.objects.get().deleted_at is not None


def test_page_is_public_and_says_what_is_kept(client):
    assert "nothing that identifies you" in client.get(PATH).text


def test_mailed_code_deletes_the_account(client, email):
    client.post(PATH, {"email": f" {email.upper()} "})

    response = client.post(PATH, {"email": email, "code": get_mailed_code()})

    assert "Your account is deleted" in response.text
    assert is_partner_deleted()


def test_wrong_code_deletes_nothing(client, email):
    client.post(PATH, {"email": email})

    response = client.post(PATH, {"email": email, "code": get_wrong_code()})

    assert "That code is wrong" in response.text
    assert not is_partner_deleted()


def test_unknown_email_reaches_the_code_step_without_a_mail(client):
    response = client.post(PATH, {"email": "unknown@example.com"})

    assert (response.context["step"], mail.outbox) == ("code", [])


def test_malformed_email_is_shown_again_as_text(client):
    response = client.post(PATH, {"email": "<b>name"})

    assert "Enter a valid email address" in response.text
    assert "&lt;b&gt;name" in response.text


def test_form_is_throttled_per_address(client, monkeypatch):
    monkeypatch.setitem(SimpleRateThrottle.THROTTLE_RATES, "credentials", "1/min")

    assert [client.post(PATH).status_code for _ in range(2)] == [422, 429]
