from typing import Any

from django.db.models.fields.files import FieldFile
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.core.serializers import Serializer
from apps.toolkit.images import build_image_url


@extend_schema_field({"type": "string", "format": "uri", "nullable": True})
class ImageUrlField(serializers.Field[FieldFile, str, str | None, Any]):
    def to_representation(self, value: FieldFile) -> str | None:
        return build_image_url(value)


class TwoDecimalField(serializers.DecimalField):
    """Accepts any plausible magnitude, so that the caller's range check words the error."""

    default_error_messages = {
        "invalid": "Write a number such as 2500 or 2.50.",
        "max_decimal_places": "Use two decimal places at most.",
        "max_digits": "That number has too many digits.",
        "max_whole_digits": "That number has too many digits.",
    }

    def __init__(self, **options: Any) -> None:
        super().__init__(max_digits=20, decimal_places=2, **options)


class PartnerRequestSerializer(Serializer):
    id = serializers.UUIDField()
    note = serializers.CharField(allow_null=True, help_text="From the operator.")
    created_at = serializers.DateTimeField()
