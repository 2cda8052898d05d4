"""What tools and responders produce."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from typing import Any, TypeVar
from uuid import UUID

from apps.assistant.screens import Screen
from apps.core.periods import Period

Item = TypeVar("Item")

ARTICLE_PREFIX = "article:"
MAX_CARDS = 2
MAX_ACTIONS = 3
MAX_SOURCES = 3
MAX_SUGGESTIONS = 3


@dataclass(frozen=True)
class Action:
    screen: Screen
    dates: Period | None = None
    link_id: UUID | None = None
    group_by: str | None = None
    payout_id: UUID | None = None


@dataclass(frozen=True)
class Answer:
    """`topics` names the tools, articles or refusals behind the text. `cards` are serialized."""

    text: str
    topics: list[str] = field(default_factory=list)
    cards: list[dict[str, Any]] = field(default_factory=list)
    actions: list[Action] = field(default_factory=list)
    source_slugs: list[str] = field(default_factory=list)
    suggestions: list[str] = field(default_factory=list)


def merge_answers(answers: Sequence[Answer]) -> Answer:
    return Answer(
        text="\n\n".join(answer.text for answer in answers if answer.text),
        topics=_merge_lists(answer.topics for answer in answers),
        cards=_merge_lists(answer.cards for answer in answers)[:MAX_CARDS],
        actions=_merge_lists(answer.actions for answer in answers)[:MAX_ACTIONS],
        source_slugs=_merge_lists(answer.source_slugs for answer in answers)[:MAX_SOURCES],
        suggestions=_merge_lists(answer.suggestions for answer in answers)[:MAX_SUGGESTIONS],
    )


def _merge_lists(lists: Iterable[list[Item]]) -> list[Item]:
    items = [item for sublist in lists for item in sublist]
    return [item for index, item in enumerate(items) if item not in items[:index]]
