import uuid
from typing import Any

import structlog

from apps.core.asgi import Application, Message, Receive, Send

logger = structlog.get_logger(__name__)


class ConsumerRequestLogger:
    """Gives a Channels consumer, which bypasses middleware, a request id and a log line."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        request_id = str(uuid.uuid4())
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = [*message["headers"], (b"x-request-id", request_id.encode())]
                message = {**message, "headers": headers}
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.application(scope, receive, send_with_request_id)
            finally:
                request = f"{scope['method']} {scope['path']}"
                logger.info("request_finished", code=status_code, request=request)
