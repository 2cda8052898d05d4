import json
import socket

import pytest

from apps.core import model_client
from apps.core.model_client import (
    ModelError,
    ModelUnavailableError,
    ToolCall,
    fetch_completion,
    is_model_configured,
    stream_completion,
)
from dev.server.model.views import Scenario

pytest_plugins = ["dev.server.model.fixtures"]

QUESTION = [{"role": "user", "content": "What did I earn last month?"}]


@pytest.fixture(autouse=True)
def remove_retry_delays(monkeypatch):
    monkeypatch.setattr(model_client, "RETRY_DELAYS_SECONDS", (0, 0))


@pytest.mark.parametrize(
    ("base_url", "model", "expected"),
    [("https://model.example", "small", True), ("", "small", False), ("https://m", "", False)],
)
def test_model_needs_address_and_name(settings, base_url, model, expected):
    settings.ASSISTANT_BASE_URL, settings.ASSISTANT_MODEL = base_url, model

    assert is_model_configured() is expected


def test_completion_keeps_unicode_line_separator(fake_model):
    fake_model.scripted_text = "One\u2028two €3"

    assert fetch_completion(QUESTION) == "One\u2028two €3"


def test_base_url_may_end_with_version(fake_model, settings):
    settings.ASSISTANT_BASE_URL += "/v1/"
    fake_model.scripted_text = "Hello"

    assert fetch_completion(QUESTION) == "Hello"


def test_api_key_is_sent_as_bearer_token(fake_model, settings):
    settings.ASSISTANT_API_KEY = "secret"

    fetch_completion(QUESTION)

    assert fake_model.authorization == "Bearer secret"


def test_reasoning_is_discarded(fake_model, settings):
    settings.ASSISTANT_MODEL = Scenario.REASONING
    fake_model.scripted_text = "Hello there"

    assert fetch_completion(QUESTION) == "Hello there"


async def test_tool_call_fragments_are_joined(fake_model):
    tools = [{"type": "function", "function": {"name": "get_earnings"}}]

    items = [item async for item in stream_completion(QUESTION, tools)]

    assert items == [ToolCall("call_1", "get_earnings", json.dumps({"period": "last_month"}))]


def test_rate_limited_request_is_retried(fake_model, settings):
    settings.ASSISTANT_MODEL = Scenario.RATE_LIMITED_ONCE
    fake_model.scripted_text = "Hello"

    assert fetch_completion(QUESTION) == "Hello"


def test_retries_stop_after_three_attempts(fake_model, settings):
    settings.ASSISTANT_MODEL = Scenario.RATE_LIMITED

    with pytest.raises(ModelUnavailableError, match="429"):
        fetch_completion(QUESTION)

    assert len(fake_model.requests) == 3


def test_refused_connection_is_a_model_error(settings):
    with socket.socket() as unlistened_socket:
        unlistened_socket.bind(("127.0.0.1", 0))
        settings.ASSISTANT_BASE_URL = f"http://127.0.0.1:{unlistened_socket.getsockname()[1]}"

        with pytest.raises(ModelUnavailableError, match="Cannot connect"):
            fetch_completion(QUESTION)


def test_stall_times_out(fake_model, settings):
    settings.ASSISTANT_MODEL = Scenario.STALL
    settings.ASSISTANT_READ_TIMEOUT_SECONDS = 0.2

    with pytest.raises(ModelError, match="ReadTimeout"):
        fetch_completion(QUESTION)


@pytest.mark.parametrize(
    ("scenario", "message"),
    [
        (Scenario.ERROR_MID_STREAM, "mid-stream"),
        (Scenario.TRUNCATED, "finish reason"),
        (Scenario.MALFORMED, "malformed"),
        ("unknown-model", "404"),
    ],
)
def test_failure_is_not_retried(fake_model, settings, scenario, message):
    settings.ASSISTANT_MODEL = scenario

    with pytest.raises(ModelError, match=message):
        fetch_completion(QUESTION)

    assert len(fake_model.requests) == 1
