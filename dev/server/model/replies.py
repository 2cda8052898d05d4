"""What the stand-in says. It follows fixed rules and understands nothing."""

import json
from itertools import count
from typing import Any

TOOL_BY_KEYWORD = {
    "earn": "get_earnings",
    "commission": "get_earnings",
    "funnel": "get_funnel",
    "losing": "get_funnel",
    "deposit": "get_kpis",
    "link": "list_links",
    "payout": "list_payouts",
    "tier": "get_tier_progress",
    "plan": "list_plans",
    "sponsor": "get_sponsorship_limits",
    "network": "get_network_summary",
}
DRAFT_TOPICS = ["a demo account", "position size", "a trading journal", "verification", "spreads"]
TOKEN_LENGTH = 4
PADDING_SENTENCE = " The stand-in model adds this sentence to lengthen its reply."

_draft_indexes = count()


def choose_tool_call(body: dict[str, Any]) -> tuple[str, dict[str, Any]] | None:
    """Return a tool's name and arguments for a question that has no tool result yet."""
    message = body["messages"][-1]
    offered_names = [tool["function"]["name"] for tool in body.get("tools", [])]
    if message["role"] != "user" or not offered_names:
        return None
    question = message["content"].lower()
    for keyword, name in TOOL_BY_KEYWORD.items():
        if keyword in question and name in offered_names:
            return name, {"period": "last_month"} if "last month" in question else {}
    return "search_articles", {"query": question}


def compose_text(body: dict[str, Any]) -> str:
    messages = body["messages"]
    if messages[-1]["role"] == "tool":
        result = json.loads(messages[-1]["content"])
        return str(result.get("summary") or "I couldn’t look that up.")
    prompt = " ".join(message["content"] or "" for message in messages).lower()
    if all(word in prompt for word in ("json", "title", "body", "caption")):
        return json.dumps(_compose_draft())
    return "This is the stand-in model. It repeats what the tools return."


def split_padded_tokens(text: str, token_count: int) -> list[str]:
    """Pad `text` to at least `token_count` tokens of `TOKEN_LENGTH` characters."""
    length = max(len(text), token_count * TOKEN_LENGTH)
    text = (text + PADDING_SENTENCE * token_count)[:length]
    return [text[offset : offset + TOKEN_LENGTH] for offset in range(0, length, TOKEN_LENGTH)]


def _compose_draft() -> dict[str, str]:
    topic = DRAFT_TOPICS[next(_draft_indexes) % len(DRAFT_TOPICS)]
    return {
        "title": f"What beginners ask about {topic}",
        "body": f"Explain {topic} in plain words, with one example and the risks beside it.",
        "caption": f"New to trading? Here is what to know about {topic} before you start.",
    }
