"""Reads back the files that Django's file-based mail backend writes."""

from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from typing import cast

from django.conf import settings
from django.http import HttpRequest, JsonResponse

MESSAGE_SEPARATOR = b"-" * 79 + b"\n"
MAX_MESSAGE_COUNT = 20


def list_messages(request: HttpRequest) -> JsonResponse:
    """Return the latest messages, newest first. `?to=` selects one recipient."""
    recipient = request.GET.get("to")
    paths = sorted(Path(settings.EMAIL_FILE_PATH).glob("*.log"), key=_get_modification_time)
    messages = [
        _parse_message(source)
        for path in paths
        # The last part is empty, or a message that the worker is still writing.
        for source in path.read_bytes().split(MESSAGE_SEPARATOR)[:-1]
    ]
    results = [message for message in reversed(messages) if recipient in (None, message["to"])]
    return JsonResponse({"results": results[:MAX_MESSAGE_COUNT]})


def _get_modification_time(path: Path) -> int:
    return path.stat().st_mtime_ns


def _parse_message(source: bytes) -> dict[str, str]:
    message = message_from_bytes(source, policy=policy.default)
    return {
        "id": message["Message-ID"],
        "to": message["To"],
        "subject": message["Subject"],
        "text": cast(EmailMessage, message.get_body(["plain"])).get_content(),
    }
