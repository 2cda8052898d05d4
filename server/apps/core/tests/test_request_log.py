import logging
from unittest.mock import AsyncMock

import pytest

from apps.core.consumer_log import ConsumerRequestLogger


@pytest.fixture(autouse=True)
def capture_all_levels(caplog):
    caplog.set_level(logging.DEBUG)


def find_request_event(caplog):
    events = [record.msg for record in caplog.records if isinstance(record.msg, dict)]
    return next(event for event in events if event["event"] == "request_finished")


def test_response_header_matches_the_logged_request_id(api, caplog):
    response = api.get("/me")

    assert find_request_event(caplog)["request_id"] == response["X-Request-ID"]


def test_log_names_the_user_and_the_status(api, partner, caplog):
    api.get("/me")

    event = find_request_event(caplog)
    assert (event["request"], event["code"]) == ("GET /me", 200)
    assert event["user_id"] == str(partner.user_id)


def test_log_omits_query_string_headers_and_body(anonymous_api, caplog):
    anonymous_api.post(
        "/auth/login?code=secret-code",
        {"email": "secret-name@example.com", "password": "secret-password"},
        HTTP_AUTHORIZATION="Bearer secret-token",
    )

    assert "POST /auth/login" in caplog.text
    assert "secret-" not in caplog.text


async def test_consumer_gets_a_request_id_and_a_log_line(caplog):
    async def respond(scope, receive, send):
        await send({"type": "http.response.start", "status": 202, "headers": []})

    send = AsyncMock()

    await ConsumerRequestLogger(respond)({"method": "POST", "path": "/stream"}, AsyncMock(), send)

    event = find_request_event(caplog)
    assert (event["request"], event["code"]) == ("POST /stream", 202)
    assert send.call_args.args[0]["headers"] == [(b"x-request-id", event["request_id"].encode())]
