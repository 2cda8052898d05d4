"""Streams a reply as server-sent events."""

import asyncio
import json
import logging
from contextlib import aclosing
from io import BytesIO
from typing import Any

from channels.generic.http import AsyncHttpConsumer
from django.core.handlers.asgi import ASGIRequest
from django.http import HttpResponse, JsonResponse
from djangorestframework_camel_case.util import camelize
from rest_framework import status
from rest_framework.response import Response

from apps.assistant.answers import Answer
from apps.assistant.database import run_with_database
from apps.assistant.models import ChatMessage, MessageStatus
from apps.assistant.responders.base import Delta, Status
from apps.assistant.responders.selection import create_responder
from apps.assistant.selectors.messages import Exchange, present_messages
from apps.assistant.serializers import ReplyDoneEventSerializer
from apps.assistant.services import store_reply
from apps.assistant.views import AcceptedQuestionResponse, MessagesView
from apps.core.error_responses import TOO_LARGE_BODY, respond_server_error

logger = logging.getLogger(__name__)

# 2,000 characters take 24,000 bytes when each is an escaped surrogate pair.
MAX_BODY_BYTES = 32 * 1024
KEEP_ALIVE_INTERVAL_SECONDS = 5
STREAM_HEADERS = [
    (b"content-type", b"text/event-stream; charset=utf-8"),
    (b"cache-control", b"no-store, no-transform"),
    (b"x-accel-buffering", b"no"),
]
REPLY_FAILED = {"code": "reply_failed", "message": "I couldn’t finish that answer. Try again."}
CHAT_CLEARED = {"code": "chat_cleared", "message": "This chat was cleared. Ask again."}


class ReplyConsumer(AsyncHttpConsumer):
    """Responds from a task, because Channels delivers no disconnect while a handler runs."""

    def __init__(self) -> None:
        super().__init__()
        self.request_body = b""
        self.streamed_text = ""
        self.response_task: asyncio.Task[None] | None = None

    async def http_request(self, message: Any) -> None:
        if self.response_task is not None:
            return
        self.request_body += message.get("body", b"")
        if len(self.request_body) > MAX_BODY_BYTES or not message.get("more_body"):
            self.response_task = asyncio.create_task(self.respond())

    async def disconnect(self) -> None:
        if self.response_task is not None:
            self.response_task.cancel()
            await asyncio.wait([self.response_task])

    async def respond(self) -> None:
        response = await run_with_database(_accept_question, self.scope, self.request_body)
        if not isinstance(response, AcceptedQuestionResponse):
            headers = [(name.encode(), value.encode()) for name, value in response.items()]
            await self.send_response(response.status_code, response.content, headers=headers)
            return
        await self.send_headers(headers=STREAM_HEADERS)
        await self.send_comment()
        keep_alive_task = asyncio.create_task(self.send_keep_alives())
        try:
            await self.stream_exchange(response.exchange)
        except Exception:
            logger.exception("The reply to question %s failed", response.exchange.question.id)
            await self.send_event("error", REPLY_FAILED)
        finally:
            keep_alive_task.cancel()
        await self.send_body(b"")

    async def stream_exchange(self, exchange: Exchange) -> None:
        reply = exchange.reply
        if reply is not None and reply.status == MessageStatus.COMPLETE:
            await self.send_event("delta", {"text": reply.text})
        else:
            reply = await self.generate_reply(exchange)
        if reply is None:
            await self.send_event("error", CHAT_CLEARED)
        else:
            await self.send_event("done", await run_with_database(_serialize_done, exchange, reply))

    async def generate_reply(self, exchange: Exchange) -> ChatMessage | None:
        """Store the reply. After a failure or a disconnect, store the text sent so far."""
        try:
            answer = await self.relay_events(exchange)
        except BaseException:
            if self.streamed_text:
                await _store_answer(exchange, Answer(self.streamed_text), MessageStatus.PARTIAL)
            raise
        return await _store_answer(exchange, answer, MessageStatus.COMPLETE)

    async def relay_events(self, exchange: Exchange) -> Answer:
        async with aclosing(create_responder().stream_reply(exchange)) as events:
            async for event in events:
                if isinstance(event, Status):
                    await self.send_event("status", {"text": event.text})
                elif isinstance(event, Delta):
                    self.streamed_text += event.text
                    await self.send_event("delta", {"text": event.text})
                else:
                    return event
        raise RuntimeError("The responder ended without an Answer.")

    async def send_event(self, name: str, data: dict[str, Any]) -> None:
        payload = json.dumps(camelize(data))  # type: ignore[no-untyped-call]
        await self.send_body(f"event: {name}\ndata: {payload}\n\n".encode(), more_body=True)

    async def send_comment(self) -> None:
        await self.send_body(b": keep-alive\n\n", more_body=True)

    async def send_keep_alives(self) -> None:
        while True:
            await asyncio.sleep(KEEP_ALIVE_INTERVAL_SECONDS)
            await self.send_comment()


def _accept_question(scope: Any, body: bytes) -> HttpResponse:
    """Run the DRF view, so that authentication, flags, limits and errors match other routes."""
    if len(body) > MAX_BODY_BYTES:
        return JsonResponse(TOO_LARGE_BODY, status=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE)
    request = ASGIRequest(scope, BytesIO(body))
    request.META["CONTENT_LENGTH"] = str(len(body))
    try:
        response: Response = MessagesView.as_view()(request)
        response.render()
    except Exception:
        logger.exception("Accepting a question failed")
        return respond_server_error(request)
    return response


async def _store_answer(
    exchange: Exchange, answer: Answer, message_status: MessageStatus
) -> ChatMessage | None:
    """A disconnect does not cancel the write, even while it waits for a worker thread."""
    return await asyncio.shield(
        run_with_database(
            store_reply,
            partner=exchange.partner,
            question=exchange.question,
            answer=answer,
            status=message_status,
        )
    )


def _serialize_done(exchange: Exchange, reply: ChatMessage) -> dict[str, Any]:
    question, message = present_messages(
        partner=exchange.partner, messages=[exchange.question, reply]
    )
    return ReplyDoneEventSerializer({"question": question, "message": message}).data
