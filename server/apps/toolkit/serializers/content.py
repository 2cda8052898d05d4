import re

from rest_framework import serializers

from apps.core.pagination import PageQuerySerializer, PageSerializer
from apps.core.serializers import Serializer, create_enum_field
from apps.partners.models import Audience
from apps.referrals.models import FunnelStage
from apps.toolkit.models import FALLBACK_LOCALE, LOCALE_PATTERN, MAX_LOCALE_LENGTH
from apps.toolkit.serializers.common import ImageUrlField


class ContentQuerySerializer(PageQuerySerializer):
    locale = serializers.CharField(
        default=FALLBACK_LOCALE,
        help_text="A language tag such as `pt-BR`. English is the fallback.",
    )
    saved = serializers.BooleanField(default=False, help_text="List only the saved items.")

    def validate_locale(self, locale: str) -> str:
        """The phone chooses the tag, so one that cannot be read falls back instead of failing."""
        tag = locale[:MAX_LOCALE_LENGTH].lower().replace("_", "-")
        match = re.match(rf"{LOCALE_PATTERN}\b", tag)
        return match[0] if match else FALLBACK_LOCALE


class ContentItemSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    body = serializers.CharField()
    caption = serializers.CharField()
    image_url = ImageUrlField(source="image")
    locale = serializers.CharField()
    published_at = serializers.DateTimeField()
    saved_at = serializers.DateTimeField(allow_null=True)
    matched_stage = create_enum_field(
        FunnelStage,
        allow_null=True,
        help_text="Set when the item helps with the partner's weakest step, which ends here.",
    )
    matched_audience = create_enum_field(
        Audience, allow_null=True, help_text="Set when the item is for the partner's audience."
    )


class ContentPageSerializer(PageSerializer):
    results = ContentItemSerializer(many=True)


class NewSavedContentSerializer(Serializer):
    content_id = serializers.UUIDField()
