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


class ReplyRouter:
    """Sends `POST /assistant/messages` to Channels. Channels' `URLRouter` ignores the method."""

    def __init__(self, django_application: Application) -> None:
        self.django_application = django_application
        self.reply_application: Application = ConsumerRequestLogger(ReplyConsumer.as_asgi())

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        if scope["type"] == "lifespan":
            await _handle_lifespan(receive, send)
            return
        path = scope["path"].removeprefix(scope.get("root_path", ""))
        is_question = scope.get("method") == "POST" and path == f"/{MESSAGES_PATH}"
        application = self.reply_application if is_question else self.django_application
        await application(scope, receive, send)


async def _handle_lifespan(receive: Any, send: Any) -> None:
    """Build the question index at startup, which would otherwise delay the first reply."""
    await receive()
    await send({"type": "lifespan.startup.complete"})
    try:
        await run_with_database(get_question_index)
    except DatabaseError as error:
        logger.warning("The question index will be built on first use: %s", error)
    await receive()
    await send({"type": "lifespan.shutdown.complete"})
