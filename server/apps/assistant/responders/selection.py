import logging
from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import dataclass

from apps.assistant.responders.base import Delta, ReplyEvent, Responder
from apps.assistant.responders.model import ModelResponder
from apps.assistant.responders.retrieval import RetrievalResponder
from apps.assistant.selectors.messages import Exchange
from apps.core.model_client import ModelError, is_model_configured

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class FallbackResponder:
    """Switches to `fallback` if the model fails before the partner has seen any of its text."""

    primary: Responder
    fallback: Responder

    async def stream_reply(self, exchange: Exchange) -> AsyncGenerator[ReplyEvent, None]:
        has_sent_text = False
        try:
            async with aclosing(self.primary.stream_reply(exchange)) as events:
                async for event in events:
                    has_sent_text = has_sent_text or isinstance(event, Delta)
                    yield event
        except ModelError as error:
            if has_sent_text:
                raise
            logger.warning("Answering by retrieval: %s", error)
            async for event in self.fallback.stream_reply(exchange):
                yield event


def create_responder() -> Responder:
    if is_model_configured():
        return FallbackResponder(ModelResponder(), RetrievalResponder())
    return RetrievalResponder()
