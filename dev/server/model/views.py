"""A chat-completions endpoint with the real wire format. The model name selects a `Scenario`."""

import asyncio
import json
import re
import time
from collections import deque
from collections.abc import AsyncIterator, Iterator
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any

from django.http import HttpRequest, HttpResponseBase, JsonResponse, StreamingHttpResponse
from django.views.decorators.csrf import csrf_exempt

from dev.server.model.replies import choose_tool_call, compose_text, split_padded_tokens

PACED_TOKENS_PER_SECOND = 10
PACED_TOKEN_COUNT = 150
FRAGMENT_LENGTH = 5
OPENING_TEXT = "Let me look at that. "


class Scenario(StrEnum):
    NORMAL = "stand-in"
    PACED = "paced"
    REASONING = "reasoning"
    RATE_LIMITED = "rate-limited"
    RATE_LIMITED_ONCE = "rate-limited-once"
    STALL = "stall"
    STALL_MID_STREAM = "stall-mid-stream"
    ERROR_MID_STREAM = "error-mid-stream"
    TRUNCATED = "truncated"
    MALFORMED = "malformed"
    INVALID_ARGUMENTS = "invalid-arguments"
    ENDLESS_TOOL_CALLS = "endless-tool-calls"


@dataclass
class ModelState:
    """Lets a test inspect requests and dictate a tool call or the text of the reply."""

    requests: deque[dict[str, Any]] = field(default_factory=lambda: deque(maxlen=100))
    authorization: str | None = None
    open_stream_count: int = 0
    scripted_tool_call: tuple[str, dict[str, Any]] | None = None
    scripted_text: str | None = None

    def reset(self) -> None:
        self.requests.clear()
        self.scripted_tool_call = self.scripted_text = None


state = ModelState()


@csrf_exempt
async def complete_chat(request: HttpRequest) -> HttpResponseBase:
    body = json.loads(request.body)
    state.requests.append(body)
    state.authorization = request.headers.get("Authorization")
    scenario = body.get("model")
    if scenario not in list(Scenario):
        return _respond_error(404, f"The model {scenario!r} does not exist.")
    if not body.get("stream") or not _has_all_tool_results(body["messages"]):
        return _respond_error(400, "Set stream and answer each tool call with a tool message.")
    if scenario == Scenario.RATE_LIMITED or (
        scenario == Scenario.RATE_LIMITED_ONCE and len(state.requests) == 1
    ):
        return _respond_error(429, "Too many requests.")
    return StreamingHttpResponse(_stream_frames(body), content_type="text/event-stream")


def _respond_error(status: int, message: str) -> JsonResponse:
    return JsonResponse({"error": {"message": message, "code": status}}, status=status)


def _has_all_tool_results(messages: list[dict[str, Any]]) -> bool:
    call_ids = [call["id"] for message in messages for call in message.get("tool_calls", [])]
    return call_ids == [
        message["tool_call_id"] for message in messages if message["role"] == "tool"
    ]


async def _stream_frames(body: dict[str, Any]) -> AsyncIterator[str]:
    state.open_stream_count += 1
    start = time.monotonic()
    try:
        for count, frame in enumerate(_generate_frames(body), start=1):
            yield frame
            if body["model"] == Scenario.PACED:
                # A fixed schedule keeps the rate when the process is short of CPU.
                await asyncio.sleep(start + count / PACED_TOKENS_PER_SECOND - time.monotonic())
        if body["model"] in (Scenario.STALL, Scenario.STALL_MID_STREAM):
            await asyncio.Event().wait()
    finally:
        state.open_stream_count -= 1


def _generate_frames(body: dict[str, Any]) -> Iterator[str]:
    yield ": keep-alive\n\n"
    yield _format_delta({"role": "assistant", "content": None})
    match body["model"]:
        case Scenario.STALL:
            return
        case Scenario.STALL_MID_STREAM | Scenario.TRUNCATED:
            yield _format_delta({"content": OPENING_TEXT})
        case Scenario.ERROR_MID_STREAM:
            yield _format_delta({"content": OPENING_TEXT})
            yield _format_frame({"error": {"message": "Out of memory.", "code": 500}})
        case Scenario.MALFORMED:
            yield "data: {not json\n\n"
        case _:
            yield from _generate_reply_frames(body)
            yield _format_frame({"choices": [], "usage": {"total_tokens": 1}})
            yield "data: [DONE]\n\n"


def _generate_reply_frames(body: dict[str, Any]) -> Iterator[str]:
    if body["model"] == Scenario.REASONING:
        yield _format_delta({"reasoning_content": "The partner wants a figure."})
        for text in ("<th", "ink>Private", " thoughts</think>", "\n\n"):
            yield _format_delta({"content": text})
    if call := _find_tool_call(body):
        yield from _generate_tool_call_frames(f"call_{len(body['messages'])}", *call)
        return
    text = state.scripted_text or compose_text(body)
    if body["model"] == Scenario.PACED:
        tokens = split_padded_tokens(text, PACED_TOKEN_COUNT)
    else:
        tokens = re.findall(r"\S+\s*", text)
    for token in tokens:
        yield _format_delta({"content": token})
    yield _format_delta({}, finish_reason="stop")


def _find_tool_call(body: dict[str, Any]) -> tuple[str, str] | None:
    if body["model"] == Scenario.ENDLESS_TOOL_CALLS:
        return "get_tier_progress", "{}"
    call = choose_tool_call(body)
    if call is None:
        return None
    name, arguments = state.scripted_tool_call or call
    is_invalid = body["model"] == Scenario.INVALID_ARGUMENTS
    return name, '{"period": ' if is_invalid else json.dumps(arguments)


def _generate_tool_call_frames(call_id: str, name: str, arguments: str) -> Iterator[str]:
    header = {"index": 0, "id": call_id, "type": "function", "function": {"name": name}}
    yield _format_delta({"tool_calls": [header]})
    for offset in range(0, len(arguments), FRAGMENT_LENGTH):
        function = {"arguments": arguments[offset : offset + FRAGMENT_LENGTH]}
        yield _format_delta({"tool_calls": [{"index": 0, "function": function}]})
    yield _format_delta({}, finish_reason="tool_calls")


def _format_delta(delta: dict[str, Any], finish_reason: str | None = None) -> str:
    choice = {"index": 0, "delta": delta, "finish_reason": finish_reason}
    return _format_frame({"object": "chat.completion.chunk", "choices": [choice]})


def _format_frame(payload: dict[str, Any]) -> str:
    return f"data: {json.dumps(payload, ensure_ascii=False)}\n\n"
