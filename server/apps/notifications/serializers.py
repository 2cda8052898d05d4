import re
from typing import Any

from rest_framework import serializers

from apps.core.errors import RuleError
from apps.core.serializers import Serializer, create_enum_field
from apps.notifications.models import MAX_PUSH_TOKEN_LENGTH, PushPlatform

# An APNs token becomes a URL path segment, so nothing but hexadecimal digits may pass.
TOKEN_PATTERNS = {
    PushPlatform.IOS: re.compile(r"[0-9a-fA-F]+"),
    PushPlatform.ANDROID: re.compile(r"[!-~]+"),
}


class PushTokenSerializer(Serializer):
    platform = create_enum_field(PushPlatform)
    token = serializers.CharField(max_length=MAX_PUSH_TOKEN_LENGTH)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not TOKEN_PATTERNS[attrs["platform"]].fullmatch(attrs["token"]):
            message = "This isn’t a push token for that kind of phone."
            raise RuleError(field="token", code="invalid", message=message)
        return attrs
