import re
from collections.abc import AsyncGenerator

from apps.assistant.database import run_with_database
from apps.assistant.responders.base import Delta, ReplyEvent, Status
from apps.assistant.selectors.messages import Exchange
from apps.assistant.tools.context import Filters, ToolContext
from apps.assistant.tools.registry import TOOLS

TOOL_BY_KEYWORD = {
    "earn": "get_earnings",
    "los": "get_funnel",
    "payout": "list_payouts",
    "tier": "get_tier_progress",
}


class RetrievalResponder:
    async def stream_reply(self, exchange: Exchange) -> AsyncGenerator[ReplyEvent, None]:
        text = exchange.question.text
        names = [name for keyword, name in TOOL_BY_KEYWORD.items() if keyword in text]
        tool = TOOLS[names[0] if names else "search_articles"]
        yield Status(tool.status)
        answer = await run_with_database(
            tool.run, ToolContext(exchange.partner), Filters(query=text)
        )
        for chunk in re.findall(r"(?:\S+\s*){1,3}", answer.text):
            yield Delta(chunk)
        yield answer
