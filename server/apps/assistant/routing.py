import gc
import logging
from typing import Any

from django.db import DatabaseError

from apps.assistant.consumers import ReplyConsumer
from apps.assistant.database import run_with_database
from apps.assistant.retrieval.index import get_question_index
from apps.assistant.urls import MESSAGES_PATH
from apps.core.asgi import Application, Receive, Send
from apps.core.consumer_log import ConsumerRequestLogger

logger = logging.getLogger(__name__)


class ReplyRouter:
    """Sends `POST /assistant/messages` to Channels. Channels' `URLRouter` ignores the method."""

    def __init__(self, django_application: Application) -> None:
        self.django_application = django_application
        self.reply_application: Application = ConsumerRequestLogger(ReplyConsumer.as_asgi())

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await _run_lifespan(receive, send)
            return
        path = scope.get("path", "").removeprefix(scope.get("root_path", ""))
        is_question = scope.get("method") == "POST" and path == f"/{MESSAGES_PATH}"
        application = self.reply_application if is_question else self.django_application
        await application(scope, receive, send)


async def _run_lifespan(receive: Receive, send: Send) -> None:
    await receive()
    await _build_question_index()
    await send({"type": "lifespan.startup.complete"})
    await receive()
    await send({"type": "lifespan.shutdown.complete"})


async def _build_question_index() -> None:
    """Run before the process serves requests: the build holds the GIL for seconds."""
    try:
        await run_with_database(get_question_index)
        gc.freeze()
    except DatabaseError as error:
        logger.warning("The question index will be built on first use: %s", error)
