from collections.abc import Awaitable, Callable
from typing import Any

from apps.assistant.consumers import ReplyConsumer
from apps.assistant.urls import MESSAGES_PATH

Application = Callable[..., Awaitable[None]]


class ReplyRouter:
    """Sends `POST /assistant/messages` to Channels. Channels' `URLRouter` ignores the method."""

    def __init__(self, django_application: Application) -> None:
        self.django_application = django_application
        self.reply_application: Application = ReplyConsumer.as_asgi()

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        path = scope.get("path", "").removeprefix(scope.get("root_path", ""))
        is_question = scope.get("method") == "POST" and path == f"/{MESSAGES_PATH}"
        application = self.reply_application if is_question else self.django_application
        await application(scope, receive, send)
