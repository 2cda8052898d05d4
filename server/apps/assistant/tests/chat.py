"""Asks questions without HTTP (`Chat`) and through the ASGI application (`ReplyStream`)."""

import json
from datetime import UTC, datetime

from asgiref.testing import ApplicationCommunicator
from django.core.handlers.asgi import ASGIHandler

from apps.assistant.retrieval.composer import compose_answer
from apps.assistant.retrieval.interpreter import Interpreter
from apps.assistant.routing import ReplyRouter
from apps.assistant.selectors.messages import get_exchange
from apps.assistant.services import create_question
from apps.assistant.tools.context import ToolContext

# A Wednesday.
NOW = datetime(2026, 11, 18, 12, tzinfo=UTC)
TIMEOUT_SECONDS = 60


class Chat:
    def __init__(self, partner):
        self.partner = partner

    def ask(self, text, **context):
        question = create_question(partner=self.partner, text=text, context=context)
        exchange = get_exchange(partner=self.partner, question=question)
        tool_context = ToolContext(self.partner)
        return compose_answer(tool_context, Interpreter(tool_context).interpret_exchange(exchange))


class ReplyStream:
    def __init__(self, token, idempotency_key=None):
        headers = {"content-type": "application/json", "accept": "text/event-stream"}
        if token:
            headers["authorization"] = f"Bearer {token}"
        if idempotency_key:
            headers["idempotency-key"] = idempotency_key
        scope = {
            "type": "http",
            "method": "POST",
            "path": "/assistant/messages",
            "headers": [(name.encode(), value.encode()) for name, value in headers.items()],
        }
        self.communicator = ApplicationCommunicator(ReplyRouter(ASGIHandler()), scope)
        self.status = None
        self.headers = {}
        self.chunks = []

    async def open(self, body):
        content = body if isinstance(body, bytes) else json.dumps(body).encode()
        await self.communicator.send_input({"type": "http.request", "body": content})
        start = await self.communicator.receive_output(TIMEOUT_SECONDS)
        self.status, self.headers = start["status"], dict(start["headers"])
        return self

    async def read_chunk(self):
        """Return whether more follows."""
        message = await self.communicator.receive_output(TIMEOUT_SECONDS)
        self.chunks.append(message["body"].decode())
        return message["more_body"]

    async def read_until_delta(self):
        while not self.text:
            await self.read_chunk()
        return self

    async def read_to_end(self):
        while await self.read_chunk():
            pass
        await self.disconnect()
        return self

    async def disconnect(self):
        await self.communicator.send_input({"type": "http.disconnect"})
        await self.communicator.wait(TIMEOUT_SECONDS)

    @property
    def events(self):
        frames = [chunk.split("\n") for chunk in self.chunks if chunk.startswith("event: ")]
        return [
            (name.removeprefix("event: "), json.loads(data.removeprefix("data: ")))
            for name, data, *_ in frames
        ]

    @property
    def text(self):
        return "".join(data["text"] for name, data in self.events if name == "delta")

    @property
    def message(self):
        return dict(self.events)["done"]["message"]

    @property
    def error(self):
        body = json.loads("".join(self.chunks))
        return self.status, body["field"], body["code"]
