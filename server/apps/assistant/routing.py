import asyncio
import logging
from typing import Any

from django.db import DatabaseError

from apps.assistant.consumers import ReplyConsumer
from apps.assistant.database import run_with_database
from apps.assistant.retrieval.index import get_question_index
from apps.assistant.urls import MESSAGES_PATH
from apps.core.asgi import Application
from apps.core.consumer_log import ConsumerRequestLogger

logger = logging.getLogger(__name__)

# The app requests these before any question. Building the index then spares the first reply.
INDEX_TRIGGER_PATHS = ("/me", f"/{MESSAGES_PATH}")


class ReplyRouter:
    """Sends `POST /assistant/messages` to Channels. Channels' `URLRouter` ignores the method."""

    def __init__(self, django_application: Application) -> None:
        self.django_application = django_application
        self.reply_application: Application = ConsumerRequestLogger(ReplyConsumer.as_asgi())
        self.index_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        path = scope.get("path", "").removeprefix(scope.get("root_path", ""))
        is_question = scope.get("method") == "POST" and path == f"/{MESSAGES_PATH}"
        if path in INDEX_TRIGGER_PATHS and not is_question and self.index_task is None:
            self.index_task = asyncio.create_task(_build_question_index())
        application = self.reply_application if is_question else self.django_application
        await application(scope, receive, send)


async def _build_question_index() -> None:
    try:
        await run_with_database(get_question_index)
    except DatabaseError as error:
        logger.warning("The question index will be built on first use: %s", error)
