"""What `config.asgi` puts around the application."""

import gc
import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings
from django.urls import get_resolver
from rest_framework import status

from apps.core.error_responses import TOO_LARGE_BODY

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]

# Leaves room above the 5 MB image limit, so that a slightly larger image gets a field error.
MAX_MULTIPART_BYTES = 6 * 1024 * 1024


def freeze_startup_objects() -> None:
    """Import every view, then exempt what is loaded from garbage collection.

    A full collection otherwise walks all modules and stalls a request for about 100 ms.
    """
    get_resolver().url_patterns  # noqa: B018
    gc.collect()
    gc.freeze()


async def send_json(send: Send, status_code: int, body: Mapping[str, Any]) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": status_code, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(body).encode()})


class BodySizeLimiter:
    """Answers 413 as soon as a body is known to be too large.

    Django applies its own limit only after it has spooled the whole body to disk, and not to files.
    """

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.application(scope, receive, send)
            return
        headers = dict(scope["headers"])
        is_multipart = headers.get(b"content-type", b"").lower().startswith(b"multipart/form-data")
        max_bytes = MAX_MULTIPART_BYTES if is_multipart else settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        if int(headers.get(b"content-length", 0)) > max_bytes:
            await _send_too_large(send)
        else:
            await self.application(scope, _limit_receive(receive, send, max_bytes), send)


def _limit_receive(receive: Receive, send: Send, max_bytes: int) -> Receive:
    """A chunked body declares no length. Past `max_bytes`, the application sees a disconnect."""
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        message = await receive()
        received_bytes += len(message.get("body", b""))
        if received_bytes <= max_bytes:
            return message
        await _send_too_large(send)
        return {"type": "http.disconnect"}

    return receive_within_limit


async def _send_too_large(send: Send) -> None:
    await send_json(send, status.HTTP_413_REQUEST_ENTITY_TOO_LARGE, TOO_LARGE_BODY)
