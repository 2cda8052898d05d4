"""Makes chosen routes slow or failing. `POST /dev/faults` adds a fault and `DELETE` clears them."""

import asyncio
from dataclasses import dataclass
from typing import Any, Literal

from django.http import parse_cookie

from apps.core.asgi import Application, Message, Receive, Send, send_json
from apps.core.error_responses import build_error_body

SCOPE_COOKIE = "faultScope"
DELTA_EVENT = b"event: delta"


@dataclass
class Fault:
    """Applies to requests whose path starts with `path` and that carry the same scope cookie.

    `lose_response` runs the request and then answers 503. `cut_stream` closes the response after
    `delta_count` delta events, and `slow_stream` waits `delay_ms` before each.
    `remaining_count` limits how many requests fail.
    """

    kind: Literal["delay", "401", "422", "503", "lose_response", "cut_stream", "slow_stream"]
    scope: str | None
    path: str = "/"
    method: str | None = None
    remaining_count: int | None = None
    delay_ms: int = 3000
    delta_count: int = 3
    field: str | None = None


active_faults: list[Fault] = []


def clear_faults(scope: str | None) -> None:
    active_faults[:] = [fault for fault in active_faults if fault.scope != scope]


class FaultInjector:
    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        fault = _consume_fault(scope) if scope["type"] == "http" else None
        if fault is None:
            await self.application(scope, receive, send)
        elif fault.kind == "delay":
            await asyncio.sleep(fault.delay_ms / 1000)
            await self.application(scope, receive, send)
        elif fault.kind == "cut_stream":
            await self.application(scope, receive, _cut_after_deltas(send, fault.delta_count))
        elif fault.kind == "slow_stream":
            await self.application(scope, receive, _delay_deltas(send, fault.delay_ms))
        elif fault.kind == "lose_response":
            await self.application(scope, receive, _replace_with_error(send))
        else:
            await _send_error(send, int(fault.kind), fault.field)


def _consume_fault(request: dict[str, Any]) -> Fault | None:
    if request["path"].startswith(("/dev/", "/admin/", "/static/", "/health")):
        return None
    cookies = parse_cookie(dict(request["headers"]).get(b"cookie", b"").decode())
    for fault in active_faults:
        if (
            fault.scope == cookies.get(SCOPE_COOKIE)
            and request["path"].startswith(fault.path)
            and fault.method in (None, request["method"])
            and fault.remaining_count != 0
        ):
            if fault.remaining_count is not None:
                fault.remaining_count -= 1
            return fault
    return None


def _replace_with_error(send: Send) -> Send:
    async def send_error_at_end(message: Message) -> None:
        if message["type"] == "http.response.body" and not message.get("more_body"):
            await _send_error(send, 503, None)

    return send_error_at_end


async def _send_error(send: Send, status: int, field: str | None) -> None:
    body = build_error_body("injected_fault", f"The dev server was told to answer {status}.", field)
    await send_json(send, status, body)


def _delay_deltas(send: Send, delay_ms: int) -> Send:
    async def send_slowly(message: Message) -> None:
        if DELTA_EVENT in message.get("body", b""):
            await asyncio.sleep(delay_ms / 1000)
        await send(message)

    return send_slowly


def _cut_after_deltas(send: Send, delta_count: int) -> Send:
    remaining_count = delta_count

    async def send_until_cut(message: Message) -> None:
        nonlocal remaining_count
        if remaining_count <= 0:
            return
        remaining_count -= message.get("body", b"").count(DELTA_EVENT)
        await send({**message, "more_body": False} if remaining_count <= 0 else message)

    return send_until_cut
