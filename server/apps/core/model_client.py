"""The client of the operator's chat-completions endpoint. Every failure is a `ModelError`."""

import asyncio
import json
import ssl
from collections import defaultdict
from collections.abc import AsyncGenerator, Mapping, Sequence
from contextlib import aclosing
from dataclasses import dataclass, field
from functools import cache
from typing import Any

import httpx
from asgiref.sync import async_to_sync
from django.conf import settings
from httpx_sse import aconnect_sse

CONNECT_TIMEOUT_SECONDS = 5
RETRY_DELAYS_SECONDS = (0.25, 1.0)
MAX_RETRY_AFTER_SECONDS = 5
RETRYABLE_STATUSES = {httpx.codes.TOO_MANY_REQUESTS, httpx.codes.SERVICE_UNAVAILABLE}
REASONING_START, REASONING_END = "<think>", "</think>"

ModelMessage = Mapping[str, Any]


class ModelError(Exception):
    pass


class ModelUnavailableError(ModelError):
    """The endpoint refused the request before producing any output, so a retry is safe."""

    def __init__(self, message: str, retry_after_seconds: int = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


@dataclass
class ToolCall:
    """`arguments` is the model's raw text, which may be invalid JSON."""

    id: str = ""
    name: str = ""
    arguments: str = ""


def is_model_configured() -> bool:
    return bool(settings.ASSISTANT_BASE_URL and settings.ASSISTANT_MODEL)


def fetch_completion(messages: Sequence[ModelMessage]) -> str:
    """Return the whole reply to `messages`. For synchronous callers such as Celery tasks."""

    async def join_text() -> str:
        return "".join(
            [item async for item in stream_completion(messages) if isinstance(item, str)]
        )

    return async_to_sync(join_text)()


async def stream_completion(
    messages: Sequence[ModelMessage], tools: Sequence[Mapping[str, Any]] = ()
) -> AsyncGenerator[str | ToolCall, None]:
    """Yield text as it arrives, then each complete tool call. Reasoning is discarded."""
    body = {"model": settings.ASSISTANT_MODEL, "messages": messages, "stream": True}
    if tools:
        body["tools"] = tools
    for delay in (*RETRY_DELAYS_SECONDS, None):
        try:
            async with aclosing(_stream_attempt(body)) as items:
                async for item in items:
                    yield item
            return
        except ModelUnavailableError as error:
            if delay is None or error.retry_after_seconds > MAX_RETRY_AFTER_SECONDS:
                raise
            await asyncio.sleep(max(delay, error.retry_after_seconds))


async def _stream_attempt(body: Mapping[str, Any]) -> AsyncGenerator[str | ToolCall, None]:
    url = settings.ASSISTANT_BASE_URL.rstrip("/").removesuffix("/v1") + "/v1/chat/completions"
    completion = _Completion()
    try:
        async with (
            _create_client() as client,
            aconnect_sse(client, "POST", url, json=body) as source,
        ):
            _check_status(source.response)
            async for event in source.aiter_sse():
                if event.data == "[DONE]":
                    break
                if event.data and (text := completion.add_chunk(event.data)):
                    yield text
    except (httpx.ConnectError, httpx.ConnectTimeout) as error:
        raise ModelUnavailableError("Cannot connect to ASSISTANT_BASE_URL.") from error
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise ModelError(f"The model request failed with {type(error).__name__}.") from error
    for call in completion.list_tool_calls():
        yield call


@cache
def _get_ssl_context() -> ssl.SSLContext:
    """Loading the certificates blocks the event loop, so all clients share one context."""
    return httpx.create_ssl_context()


def _create_client() -> httpx.AsyncClient:
    api_key = settings.ASSISTANT_API_KEY
    return httpx.AsyncClient(
        headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
        timeout=httpx.Timeout(
            settings.ASSISTANT_READ_TIMEOUT_SECONDS, connect=CONNECT_TIMEOUT_SECONDS
        ),
        verify=_get_ssl_context(),
    )


def _check_status(response: httpx.Response) -> None:
    message = f"The model endpoint answered HTTP {response.status_code}."
    if response.status_code in RETRYABLE_STATUSES:
        retry_after = response.headers.get("Retry-After", "")
        raise ModelUnavailableError(message, int(retry_after) if retry_after.isdecimal() else 0)
    if not response.is_success:
        raise ModelError(message)


@dataclass
class _Completion:
    """Accumulates the chunks of one response."""

    tool_calls: dict[int, ToolCall] = field(default_factory=lambda: defaultdict(ToolCall))
    finish_reason: str | None = None
    leading_text: str | None = ""

    def add_chunk(self, data: str) -> str:
        """Return the reply text in the chunk."""
        try:
            chunk = json.loads(data)
            if chunk.get("error"):
                raise ModelError("The model endpoint reported an error mid-stream.")
            return "".join(self._add_choice(choice) for choice in chunk.get("choices") or [])
        except (ValueError, TypeError, AttributeError) as error:
            raise ModelError("The model endpoint sent a malformed chunk.") from error

    def list_tool_calls(self) -> list[ToolCall]:
        if self.finish_reason is None:
            raise ModelError("The model stream ended without a finish reason.")
        # The token limit can cut a call's arguments short.
        return [] if self.finish_reason == "length" else list(self.tool_calls.values())

    def _add_choice(self, choice: Mapping[str, Any]) -> str:
        self.finish_reason = choice.get("finish_reason") or self.finish_reason
        delta = choice.get("delta") or {}
        for fragment in delta.get("tool_calls") or []:
            call = self.tool_calls[fragment.get("index", 0)]
            function = fragment.get("function") or {}
            call.id = fragment.get("id") or call.id
            call.name = function.get("name") or call.name
            call.arguments += function.get("arguments") or ""
        return self._remove_reasoning(delta.get("content") or "")

    def _remove_reasoning(self, text: str) -> str:
        """Buffer the start of the reply until it is known to be outside a `<think>` block."""
        if self.leading_text is None:
            return text
        text = (self.leading_text + text).lstrip()
        if text.startswith(REASONING_START) and REASONING_END in text:
            text = text.partition(REASONING_END)[2].lstrip()
        is_undecided = text.startswith(REASONING_START) or REASONING_START.startswith(text)
        self.leading_text = text if is_undecided else None
        return "" if is_undecided else text
