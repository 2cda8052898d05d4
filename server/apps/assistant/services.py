from dataclasses import asdict
from datetime import timedelta
from typing import Any

from django.db import transaction

from apps.assistant.answers import Answer
from apps.assistant.models import ChatMessage, MessageRole, MessageStatus
from apps.assistant.selectors.messages import list_messages
from apps.earnings.selectors.payouts import get_payout
from apps.partners.models import Partner
from apps.partners.selectors import find_by_idempotency_key
from apps.partners.services import lock_partner
from apps.referrals.selectors.links import get_link

# Keeps a reply directly after its question, also when a retry stores it much later.
REPLY_TIME_OFFSET = timedelta(microseconds=1)


@transaction.atomic
def create_question(
    *,
    partner: Partner,
    text: str,
    context: dict[str, Any] | None = None,
    idempotency_key: str | None = None,
) -> ChatMessage:
    """Raise `Http404` if `context` names a link or a payout that is not the partner's."""
    lock_partner(partner=partner)
    if question := find_by_idempotency_key(list_messages(partner=partner), idempotency_key):
        return question
    context = context or {}
    stored_context: dict[str, Any] = {}
    if link_id := context.get("link_id"):
        stored_context["link_id"] = get_link(partner=partner, link_id=link_id).id
    if payout_id := context.get("payout_id"):
        stored_context["payout_id"] = get_payout(partner=partner, payout_id=payout_id).id
    if period := context.get("period"):
        stored_context["period"] = asdict(period)
    question = ChatMessage.objects.create(
        partner=partner,
        role=MessageRole.USER,
        text=text,
        context=stored_context,
        idempotency_key=idempotency_key,
    )
    question.refresh_from_db(fields=["context"])
    return question


@transaction.atomic
def store_reply(
    *, partner: Partner, question: ChatMessage, answer: Answer, status: MessageStatus
) -> ChatMessage | None:
    """Create the reply or replace a partial one. Return None if `question` has been deleted.

    A complete reply is final, so an abandoned stream cannot overwrite the result of its retry.
    """
    lock_partner(partner=partner)
    messages = list_messages(partner=partner)
    if not messages.filter(id=question.id).exists():
        return None
    if complete_reply := messages.filter(question=question, status=MessageStatus.COMPLETE).first():
        return complete_reply
    ChatMessage.objects.update_or_create(
        partner=partner,
        question=question,
        defaults={
            "role": MessageRole.ASSISTANT,
            "status": status,
            "created_at": question.created_at + REPLY_TIME_OFFSET,
            "text": answer.text,
            "cards": answer.cards,
            "actions": [asdict(action) for action in answer.actions],
            "source_slugs": answer.source_slugs,
            "suggestions": answer.suggestions,
        },
    )
    return messages.get(question=question)


@transaction.atomic
def clear_messages(*, partner: Partner) -> None:
    lock_partner(partner=partner)
    ChatMessage.objects.filter(partner=partner).delete()
