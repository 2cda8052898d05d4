from collections.abc import AsyncGenerator
from dataclasses import dataclass
from typing import Protocol

from apps.assistant.answers import Answer
from apps.assistant.selectors.messages import Exchange


@dataclass(frozen=True)
class Status:
    """What the responder is doing, for the typing indicator."""

    text: str


@dataclass(frozen=True)
class Delta:
    text: str


ReplyEvent = Status | Delta | Answer


class Responder(Protocol):
    def stream_reply(self, exchange: Exchange) -> AsyncGenerator[ReplyEvent, None]:
        """Yield statuses and deltas, then one `Answer` whose text is the deltas joined."""
