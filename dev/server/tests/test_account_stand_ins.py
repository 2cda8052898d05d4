import pytest
from django.core.mail import send_mail

from dev.server.oauth.views import PREVIEW_COOKIE


def test_sign_in_result_reaches_a_phone_by_deep_link(client):
    response = client.get("/dev/oauth/return?code=abc")

    assert response["Location"] == "com.tributary.partners://oauth/callback?code=abc"


def test_sign_in_result_reaches_the_preview_by_its_callback_page(client):
    client.cookies[PREVIEW_COOKIE] = "true"

    assert "/deep-link.html?url=com.tributary" in client.get("/dev/oauth/return")["Location"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "google/authorize"),
        ("post", "google/token"),
        ("post", "apple/token"),
        ("post", "apple/revoke"),
        ("get", "facebook/oauth/access_token"),
    ],
)
def test_provider_refuses_an_unknown_client(client, method, path):
    response = getattr(client, method)(f"/dev/oauth/{path}", {"client_id": "unknown"})

    assert (response.status_code, response.json()) == (400, {"error": "invalid_client"})


def test_inbox_lists_the_mail_of_one_recipient(client, settings, tmp_path):
    settings.EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
    settings.EMAIL_FILE_PATH = tmp_path
    for recipient in ("first@example.com", "second@example.com"):
        send_mail("Subject", "It’s 123456", None, [recipient], html_message="<p>HTML</p>")

    [message] = client.get("/dev/mail/messages?to=first@example.com").json()["results"]

    assert (message["subject"], message["text"]) == ("Subject", "It’s 123456")
