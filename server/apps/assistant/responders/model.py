import asyncio
import json
import time
from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import replace
from typing import Any

from apps.assistant.answers import Answer, merge_answers
from apps.assistant.database import run_with_database
from apps.assistant.responders import grounding
from apps.assistant.responders.base import Delta, ReplyEvent, Status
from apps.assistant.responders.prompt import build_messages, build_tool_message
from apps.assistant.responders.retrieval import interpret_exchange, list_answer_events
from apps.assistant.responders.tool_calls import ToolCallError, describe_tools, run_tool_call
from apps.assistant.retrieval.composer import compose_answer, find_policy_answer
from apps.assistant.retrieval.intents import TOOL_BY_INTENT
from apps.assistant.selectors.messages import Exchange
from apps.assistant.tools.articles import describe_risk_warning
from apps.assistant.tools.context import ToolContext
from apps.assistant.tools.registry import TOOLS
from apps.core.model_client import ModelError, ToolCall, stream_completion

MAX_TOOL_ROUNDS = 4
MAX_CALLS_PER_ROUND = 4
MAX_REPLY_LENGTH = 6000
# Waking the event loop costs more than parsing a token, and takes the GIL from other requests.
# After the first delta, tokens therefore collect in the socket buffer and are read in batches.
READ_WINDOW_SECONDS = 0.02
READ_PAUSE_SECONDS = 0.25
OMISSION_NOTE = "I left out a part of this answer that I couldn’t confirm."


class ModelResponder:
    """Lets the operator's model write the reply from the tools' results. Raises `ModelError`."""

    async def stream_reply(self, exchange: Exchange) -> AsyncGenerator[ReplyEvent, None]:
        conversation = _Conversation(exchange)
        if policy_answer := await run_with_database(conversation.prepare):
            for event in list_answer_events(policy_answer):
                yield event
            return
        for round_index in range(MAX_TOOL_ROUNDS + 1):
            may_call_tools = round_index < MAX_TOOL_ROUNDS
            async with aclosing(conversation.stream_round(may_call_tools)) as deltas:
                async for delta in deltas:
                    yield delta
            if not conversation.pending_calls:
                break
            if not may_call_tools:
                raise ModelError(f"The model still called tools after {MAX_TOOL_ROUNDS} rounds.")
            if tool := TOOLS.get(conversation.pending_calls[0].name):
                yield Status(tool.status)
            await run_with_database(conversation.run_pending_calls)
        if not conversation.text.strip():
            raise ModelError("The model's reply has no text.")
        for paragraph in conversation.list_closing_paragraphs():
            yield conversation.add_text(f"\n\n{paragraph}")
        yield replace(merge_answers(conversation.tool_answers), text=conversation.text)


class _Conversation:
    """The state of one reply. `prepare` and `run_pending_calls` use the database."""

    def __init__(self, exchange: Exchange) -> None:
        self.exchange = exchange
        self.context = ToolContext(exchange.partner)
        self.messages: list[dict[str, Any]] = []
        self.tools: list[dict[str, Any]] = []
        self.pending_calls: list[ToolCall] = []
        self.tool_answers: list[Answer] = []
        self.grounded_figures: set[str] = set()
        self.risk_warning = ""
        self.text = ""
        self.has_omission = False
        self.read_deadline = 0.0

    def prepare(self) -> Answer | None:
        """Return the fixed answer to a question that must not reach the model."""
        interpretations = interpret_exchange(self.context, self.exchange)
        for interpretation in interpretations:
            if answer := find_policy_answer(self.context, interpretation):
                return answer
        self.messages = build_messages(self.context, self.exchange)
        self.tools = describe_tools(self.context)
        self.risk_warning = describe_risk_warning(self.context)
        if self.exchange.question.context:
            # The model cannot name the screen's payout or link, so it gets the result up front.
            call = ToolCall("screen001", TOOL_BY_INTENT[interpretations[0].intent], "{}")
            self._add_calls([call], "")
            self._add_result(call, compose_answer(self.context, interpretations))
        return None

    async def stream_round(self, may_call_tools: bool) -> AsyncGenerator[Delta, None]:
        """Release the model's text a sentence at a time, once that sentence has been checked."""
        calls: list[ToolCall] = []
        round_start, unfinished_text = len(self.text), ""
        tools = self.tools if may_call_tools else []
        async with aclosing(stream_completion(self.messages, tools)) as items:
            async for item in items:
                if isinstance(item, ToolCall):
                    calls.append(
                        replace(item, id=item.id or f"call{len(self.messages)}{len(calls)}")
                    )
                    continue
                sentences, unfinished_text = grounding.split_sentences(unfinished_text + item)
                if len(self.text) + len(unfinished_text) > MAX_REPLY_LENGTH:
                    raise ModelError(f"The model's reply exceeds {MAX_REPLY_LENGTH} characters.")
                for sentence in filter(self._accept_sentence, sentences):
                    yield self.add_text(grounding.simplify_markup(sentence))
                await self._pause_between_batches()
        if unfinished_text and self._accept_sentence(unfinished_text):
            separator = "\n\n" if calls else ""
            yield self.add_text(grounding.simplify_markup(unfinished_text) + separator)
        self.pending_calls = calls[:MAX_CALLS_PER_ROUND]
        if calls:
            self._add_calls(self.pending_calls, self.text[round_start:])

    def run_pending_calls(self) -> None:
        for call in self.pending_calls:
            try:
                self._add_result(call, run_tool_call(self.context, call))
            except ToolCallError as error:
                self.messages.append(
                    build_tool_message(call.id, {"error": str(error)}, self.context)
                )

    def list_closing_paragraphs(self) -> list[str]:
        """Campaign guidance carries the risk warning, whether or not the model repeated it."""
        needs_warning = any(self.risk_warning in answer.text for answer in self.tool_answers)
        paragraphs = [OMISSION_NOTE] if self.has_omission else []
        if needs_warning and self.risk_warning not in self.text:
            paragraphs.append(self.risk_warning)
        return paragraphs

    def add_text(self, text: str) -> Delta:
        self.text += text
        return Delta(text)

    async def _pause_between_batches(self) -> None:
        if time.monotonic() < self.read_deadline:
            return
        if self.text:
            await asyncio.sleep(READ_PAUSE_SECONDS)
        self.read_deadline = time.monotonic() + READ_WINDOW_SECONDS

    def _accept_sentence(self, sentence: str) -> bool:
        if grounding.is_acceptable(sentence, self.grounded_figures):
            return True
        if not self.text:
            raise ModelError("The model's first sentence has an unconfirmed figure or claim.")
        self.has_omission = True
        return False

    def _add_calls(self, calls: list[ToolCall], text: str) -> None:
        tool_calls = [
            {
                "id": call.id,
                "type": "function",
                "function": {"name": call.name, "arguments": _get_valid_json(call.arguments)},
            }
            for call in calls
        ]
        self.messages.append({"role": "assistant", "content": text, "tool_calls": tool_calls})

    def _add_result(self, call: ToolCall, answer: Answer) -> None:
        self.tool_answers.append(answer)
        self.grounded_figures |= grounding.extract_figures(answer.text)
        self.messages.append(build_tool_message(call.id, {"summary": answer.text}, self.context))


def _get_valid_json(arguments: str) -> str:
    """Servers parse earlier calls to render their chat template, and fail on invalid JSON."""
    try:
        json.loads(arguments)
    except (ValueError, RecursionError):
        return "{}"
    return arguments
