from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from apps.assistant.cards import StoredCardField
from apps.assistant.models import (
    MAX_QUESTION_LENGTH,
    ArticleCategory,
    MessageRole,
    MessageStatus,
)
from apps.assistant.screens import Screen
from apps.core.pagination import PageSerializer
from apps.core.periods import PeriodPreset
from apps.core.serializers import (
    PeriodQuerySerializer,
    PeriodSerializer,
    Serializer,
    create_enum_field,
)
from apps.earnings.selectors.breakdown import GroupBy


class OptionalPeriodSerializer(PeriodQuerySerializer):
    """Leaves `period` out, in place of defaulting it, when the input names none."""

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return super().validate(attrs) if attrs.keys() & {"period", "from", "to"} else attrs


class QuestionContextSerializer(OptionalPeriodSerializer):
    link_id = serializers.UUIDField(required=False)
    payout_id = serializers.UUIDField(required=False)


class NewMessageSerializer(Serializer):
    text = serializers.CharField(
        max_length=MAX_QUESTION_LENGTH,
        error_messages={
            "blank": "Type a question first.",
            "max_length": f"Keep your question to {MAX_QUESTION_LENGTH:,} characters.",
        },
    )
    context = QuestionContextSerializer(  # type: ignore[assignment]
        required=False, help_text="The filters or the payout of the screen that asks."
    )


class ReplyActionSerializer(Serializer):
    screen = create_enum_field(Screen)
    label = serializers.CharField()  # type: ignore[assignment]
    period = create_enum_field(
        PeriodPreset, allow_null=True, help_text="The preset that covers `dates` today, if any."
    )
    dates = PeriodSerializer(allow_null=True)
    link_id = serializers.UUIDField(allow_null=True)
    group_by = create_enum_field(GroupBy, allow_null=True)
    payout_id = serializers.UUIDField(allow_null=True)


class ReplySourceSerializer(Serializer):
    slug = serializers.CharField()
    title = serializers.CharField()


class ChatMessageSerializer(Serializer):
    id = serializers.UUIDField()
    role = create_enum_field(MessageRole)
    text = serializers.CharField()
    status = create_enum_field(MessageStatus)
    created_at = serializers.DateTimeField()
    idempotency_key = serializers.CharField(
        allow_null=True, help_text="The question’s key, on both the question and its reply."
    )
    cards = serializers.ListField(child=StoredCardField())
    actions = ReplyActionSerializer(many=True)
    sources = ReplySourceSerializer(many=True)
    suggestions = serializers.ListField(child=serializers.CharField())


class ChatMessagePageSerializer(PageSerializer):
    results = ChatMessageSerializer(many=True)


class ReplyTextEventSerializer(Serializer):
    """The data of a `status` or `delta` event."""

    text = serializers.CharField()


class ReplyDoneEventSerializer(Serializer):
    message = ChatMessageSerializer()
    question = ChatMessageSerializer()


class ReplyErrorEventSerializer(Serializer):
    code = serializers.CharField()
    message = serializers.CharField()


REPLY_EVENT_SCHEMA = PolymorphicProxySerializer(
    component_name="ReplyEvent",
    serializers=[ReplyTextEventSerializer, ReplyDoneEventSerializer, ReplyErrorEventSerializer],
    resource_type_field_name=None,
)


class HelpArticleSerializer(ReplySourceSerializer):
    category = create_enum_field(ArticleCategory)
    body = serializers.CharField(help_text="In the same markup as a reply.")
    actions = ReplyActionSerializer(many=True)


class AssistantTopicSerializer(Serializer):
    category = create_enum_field(ArticleCategory)
    questions = serializers.ListField(child=serializers.CharField())


class AssistantSuggestionsSerializer(Serializer):
    suggestions = serializers.ListField(child=serializers.CharField())
    topics = AssistantTopicSerializer(many=True)
