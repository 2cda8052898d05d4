"""Asks the model for content. A draft has no `published_at`, so no partner sees it."""

import json
import logging
from typing import Any

from rest_framework import serializers

from apps.core.model_client import ModelError, fetch_completion, is_model_configured
from apps.core.serializers import Serializer, SingleLineField
from apps.referrals.models import FunnelStage
from apps.toolkit.models import MAX_BODY_LENGTH, MAX_CAPTION_LENGTH, MAX_TITLE_LENGTH, ContentItem

logger = logging.getLogger(__name__)

RECENT_TITLE_COUNT = 40
GOALS_BY_STAGE = {
    FunnelStage.SIGNUP: "decide whether to open an account",
    FunnelStage.KYC: "complete identity verification",
    FunnelStage.DEPOSIT: "understand deposits and withdrawals",
    FunnelStage.FIRST_TRADE: "place a careful first trade",
}
PROMPT = """\
Write one educational social media post in English for the partners of a trading broker.
It should help a reader to {goal}.
Promise no profit or income, give no trading advice, offer no bonus, and state no fee or figure.
Include no link and no risk warning: the app adds both.
Reply with only a JSON object that has three strings:
- title: a heading of at most {max_title_length} characters
- body: one sentence that tells the partner where to use the post
- caption: the post, of at most {max_caption_length} characters
Choose a subject that these titles do not cover: {recent_titles}"""


class DraftSerializer(Serializer):
    title = SingleLineField(max_length=MAX_TITLE_LENGTH)
    body = serializers.CharField(max_length=MAX_BODY_LENGTH)
    caption = serializers.CharField(max_length=MAX_CAPTION_LENGTH)


def create_content_drafts() -> None:
    """Draft one item for each funnel step that has no model draft awaiting review."""
    if not is_model_configured():
        return
    pending_drafts = ContentItem.objects.filter(is_model_drafted=True, published_at=None)
    for stage, goal in GOALS_BY_STAGE.items():
        if pending_drafts.filter(target_stage=stage).exists():
            continue
        try:
            reply = fetch_completion([{"role": "user", "content": _build_prompt(goal)}])
            fields = _parse_draft(reply)
        except ModelError as error:
            logger.warning("No content draft for stage %s: %s", stage, error)
        else:
            ContentItem.objects.create(**fields, target_stage=stage, is_model_drafted=True)


def _build_prompt(goal: str) -> str:
    titles = ContentItem.objects.order_by("-created_at").values_list("title", flat=True)
    return PROMPT.format(
        goal=goal,
        max_title_length=MAX_TITLE_LENGTH,
        max_caption_length=MAX_CAPTION_LENGTH,
        recent_titles="; ".join(titles[:RECENT_TITLE_COUNT]),
    )


def _parse_draft(reply: str) -> dict[str, Any]:
    """Models often wrap the object in a code fence or a sentence, which is ignored."""
    try:
        serializer = DraftSerializer(data=json.loads(reply[reply.find("{") : reply.rfind("}") + 1]))
    except ValueError as error:
        raise ModelError("The reply holds no JSON object.") from error
    if not serializer.is_valid():
        raise ModelError(f"The reply has invalid fields: {', '.join(serializer.errors)}.")
    return dict(serializer.validated_data)
