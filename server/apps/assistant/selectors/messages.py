from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from django.db.models import QuerySet

from apps.assistant.formatting import find_preset
from apps.assistant.models import ChatMessage, MessageRole
from apps.assistant.screens import Screen, is_screen_available
from apps.assistant.selectors.articles import list_visible_articles
from apps.compliance.models import Feature
from apps.compliance.selectors.features import list_enabled_features
from apps.core.periods import Period
from apps.partners.models import Partner

MESSAGE_ORDERING = ("-created_at", "id")
HISTORY_MESSAGE_COUNT = 12
HISTORY_MAX_AGE = timedelta(hours=12)


@dataclass(frozen=True)
class Exchange:
    """A stored question, the messages before it (oldest first), and its reply if it has one."""

    partner: Partner
    question: ChatMessage
    history: list[ChatMessage]
    reply: ChatMessage | None = None


def list_messages(*, partner: Partner) -> QuerySet[ChatMessage]:
    messages = ChatMessage.objects.filter(partner=partner).select_related("question")
    return messages.order_by(*MESSAGE_ORDERING)


def get_exchange(*, partner: Partner, question: ChatMessage) -> Exchange:
    messages = list_messages(partner=partner)
    recent_messages = messages.filter(
        created_at__lt=question.created_at, created_at__gt=question.created_at - HISTORY_MAX_AGE
    )
    return Exchange(
        partner=partner,
        question=question,
        history=list(recent_messages[:HISTORY_MESSAGE_COUNT])[::-1],
        reply=messages.filter(role=MessageRole.ASSISTANT, question=question).first(),
    )


def present_messages(*, partner: Partner, messages: Iterable[ChatMessage]) -> list[dict[str, Any]]:
    """Resolve actions and sources against today's flags, which can change after a reply."""
    features = list_enabled_features(partner=partner)
    articles = list_visible_articles(partner=partner, features=features)
    titles = dict(articles.values_list("slug", "title"))
    return [
        {
            **vars(message),
            "idempotency_key": (message.question or message).idempotency_key,
            "actions": present_actions(message.actions, features),
            "sources": [
                {"slug": slug, "title": titles[slug]}
                for slug in message.source_slugs
                if slug in titles
            ],
        }
        for message in messages
    ]


def present_actions(
    stored_actions: Iterable[dict[str, Any]], features: list[Feature]
) -> list[dict[str, Any]]:
    return [
        _present_action(action)
        for action in stored_actions
        if is_screen_available(action["screen"], features)
    ]


def read_stored_period(stored: dict[str, Any]) -> Period:
    first_day, last_day = (date.fromisoformat(stored[key]) for key in ("first_day", "last_day"))
    return Period(first_day, last_day, stored["is_calendar_month"])


def _present_action(action: dict[str, Any]) -> dict[str, Any]:
    dates = read_stored_period(action["dates"]) if action.get("dates") else None
    return {
        **action,
        "label": Screen(action["screen"]).label,
        "dates": dates,
        "period": find_preset(dates) if dates else None,
    }
