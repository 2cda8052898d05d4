from decimal import Decimal
from typing import Any

from django.core.files.base import ContentFile, File
from rest_framework import serializers

from apps.core.pagination import PageSerializer
from apps.core.serializers import AmountField, Serializer, SingleLineField, create_enum_field
from apps.toolkit.images import MAX_IMAGE_MEGABYTES, MAX_IMAGE_MEGAPIXELS, encode_logo
from apps.toolkit.models import MAX_APP_NAME_LENGTH, MAX_MARKUP_PCT, AppLayout, WhiteLabelStatus
from apps.toolkit.serializers.common import (
    ImageUrlField,
    PartnerRequestSerializer,
    TwoDecimalField,
)

MARKUP_RANGE_MESSAGE = f"Choose a markup from 0 to {MAX_MARKUP_PCT} percent."


class AppTemplateSerializer(Serializer):
    id = serializers.CharField()
    name = serializers.CharField()
    description = serializers.CharField()
    highlights = serializers.ListField(child=serializers.CharField())
    image_url = ImageUrlField(source="image")
    layout = create_enum_field(AppLayout)
    accent_color = serializers.CharField()


class AppCatalogueSerializer(Serializer):
    results = AppTemplateSerializer(many=True)
    max_markup_pct = AmountField()


class NewWhiteLabelSerializer(Serializer):
    app_template_id = serializers.CharField()
    app_name = SingleLineField(max_length=MAX_APP_NAME_LENGTH)
    markup_pct = TwoDecimalField(
        min_value=Decimal(0),
        max_value=MAX_MARKUP_PCT,
        error_messages={"min_value": MARKUP_RANGE_MESSAGE, "max_value": MARKUP_RANGE_MESSAGE},
    )
    logo = serializers.FileField(
        required=False,
        allow_null=True,
        help_text=(
            f"JPEG, PNG or WebP of at most {MAX_IMAGE_MEGABYTES} MB "
            f"and {MAX_IMAGE_MEGAPIXELS} megapixels."
        ),
    )

    def validate_logo(self, logo: "File[Any] | None") -> "ContentFile[bytes] | None":
        return encode_logo(logo) if logo else None


class WhiteLabelStatusChangeSerializer(Serializer):
    status = create_enum_field(WhiteLabelStatus)
    at = serializers.DateTimeField()


class WhiteLabelSerializer(PartnerRequestSerializer):
    app_template = AppTemplateSerializer()
    app_name = serializers.CharField()
    markup_pct = AmountField()
    logo_url = ImageUrlField(source="logo")
    status = create_enum_field(WhiteLabelStatus)
    status_history = WhiteLabelStatusChangeSerializer(many=True)


class WhiteLabelPageSerializer(PageSerializer):
    results = WhiteLabelSerializer(many=True)
