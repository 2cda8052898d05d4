import pytest

from apps.accounts.models import User
from tests.back_office import create_staff_client, get_admin_url, submit_form
from tests.clients import get_error
from tests.factories import PASSWORD, UserFactory

pytestmark = pytest.mark.django_db


def sign_in(client, email, password=PASSWORD):
    """Return whether the back office accepted the credentials."""
    response = client.post("/admin/login/", {"username": email, "password": password})
    return response.status_code == 302


def add_staff(email):
    return submit_form(
        create_staff_client(), User, email=email, password1=PASSWORD, password2=PASSWORD
    )


def test_added_staff_member_can_sign_in_with_any_letter_case(client):
    add_staff("Ada@Example.com")

    assert sign_in(client, "ADA@example.com")


def test_sign_in_is_refused_after_5_failures(client):
    email = UserFactory(is_staff=True).email
    for _ in range(5):
        sign_in(client, email, "wrong-password")

    assert not sign_in(client, email)


def test_deactivated_staff_member_cannot_sign_in(client):
    assert not sign_in(client, UserFactory(is_staff=True, is_active=False).email)


def test_partner_cannot_sign_in_to_the_back_office(client, partner):
    assert not sign_in(client, partner.user.email)


def test_staff_member_cannot_sign_in_to_the_app(anonymous_api):
    credentials = {"email": UserFactory(is_staff=True).email, "password": PASSWORD}

    response = anonymous_api.post("/auth/login", credentials)

    assert get_error(response) == (422, "password", "invalid_credentials")


def test_staff_member_needs_an_email():
    assert add_staff("") == ["email"]


def test_email_of_a_partner_cannot_become_staff(partner):
    assert add_staff(partner.user.email.upper()) == ["email"]


def test_staff_cannot_set_the_password_of_a_partner(partner):
    url = get_admin_url(partner.user, "change").replace("change", "password")

    assert create_staff_client().get(url).status_code == 404
