import re
from collections.abc import AsyncGenerator

from apps.assistant.answers import Answer
from apps.assistant.database import run_with_database
from apps.assistant.responders.base import Delta, ReplyEvent, Status
from apps.assistant.retrieval.composer import compose_answer, find_tool
from apps.assistant.retrieval.interpreter import Interpretation, Interpreter
from apps.assistant.selectors.messages import Exchange
from apps.assistant.tools.context import ToolContext

DELTA_PATTERN = re.compile(r"(?:\S+\s*){1,3}")


class RetrievalResponder:
    """Matches the question to example questions and calls the tools. It has no language model."""

    async def stream_reply(self, exchange: Exchange) -> AsyncGenerator[ReplyEvent, None]:
        context = ToolContext(exchange.partner)
        interpretations = await run_with_database(interpret_exchange, context, exchange)
        if tool := find_tool(interpretations[0]):
            yield Status(tool.status)
        answer = await run_with_database(compose_answer, context, interpretations)
        for event in list_answer_events(answer):
            yield event


def interpret_exchange(context: ToolContext, exchange: Exchange) -> list[Interpretation]:
    return Interpreter(context).interpret_exchange(exchange)


def list_answer_events(answer: Answer) -> list[ReplyEvent]:
    return [*map(Delta, DELTA_PATTERN.findall(answer.text)), answer]
