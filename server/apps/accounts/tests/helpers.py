"""Drives the sign-in flows as the app and the system browser do."""

import re
from urllib.parse import parse_qsl, urlsplit

from allauth.account.models import EmailAddress
from django.conf import settings
from django.core import mail
from django.test import Client
from rest_framework.test import APIClient

from apps.accounts.services.oauth import hash_s256
from tests.clients import create_api_client
from tests.factories import PASSWORD, UserFactory

EMAIL = "name@example.com"
NEW_PASSWORD = "another-long-passphrase"
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"


def create_user(*, verified, email=EMAIL, **fields):
    user = UserFactory(email=email, **fields)
    EmailAddress.objects.create(user=user, email=email, primary=True, verified=verified)
    return user


def post_anonymously(path, **body):
    return create_api_client().post(path, body)


def register(email=EMAIL, password=PASSWORD):
    return post_anonymously("/auth/register", email=email, password=password)


def log_in(email=EMAIL, password=PASSWORD):
    return post_anonymously("/auth/login", email=email, password=password)


def create_client_from_tokens(token_response):
    client = APIClient()
    client.default_format = "json"
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token_response.json()['accessToken']}")
    return client


def get_mailed_code():
    return re.search(r"^\d{6}$", mail.outbox[-1].body, re.MULTILINE).group()


def get_wrong_code():
    return f"{(int(get_mailed_code()) + 1) % 10**6:06}"


def create_browser():
    return Client(enforce_csrf_checks=True, HTTP_HOST=urlsplit(settings.PUBLIC_URL).netloc)


def get_authorization_url(provider, **body):
    response = post_anonymously(
        f"/auth/oauth/{provider}", codeChallenge=hash_s256(CODE_VERIFIER), **body
    )
    return response.json()["authorizationUrl"]


def parse_redirect(response):
    return dict(parse_qsl(urlsplit(response["Location"]).query))


def authorize(provider, *, browser=None, intent="sign_in", **consent):
    """Answer the stand-in's consent page, and return the parameters of the deep link."""
    browser = browser or create_browser()
    consent_url = browser.get(get_authorization_url(provider, intent=intent))["Location"]
    form = {"decision": "allow", "name": "Sam Carter", "email": EMAIL} | consent
    response = browser.post(consent_url, form)
    if provider == "apple":
        # A cross-site POST carries none of the browser's Lax cookies.
        response = create_browser().post(response.context["action"], response.context["fields"])
        browser.cookies.update(response.cookies)
    return parse_redirect(browser.get(response["Location"]))


def exchange_code(provider, code, code_verifier=CODE_VERIFIER):
    return post_anonymously(f"/auth/oauth/{provider}/token", code=code, codeVerifier=code_verifier)


def sign_in_with(provider, **consent):
    return create_client_from_tokens(
        exchange_code(provider, authorize(provider, **consent)["code"])
    )
