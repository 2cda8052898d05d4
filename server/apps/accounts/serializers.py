import re

from rest_framework import serializers

from apps.accounts.models import OAuthIntent, Provider
from apps.core.serializers import Serializer, create_enum_field


class LowerCaseEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=128, trim_whitespace=False)


class MailedCodeField(serializers.CharField):
    """Accepts spaces and dashes. A malformed code is refused before it costs an attempt."""

    def to_internal_value(self, data: str) -> str:
        code = re.sub(r"[\s-]", "", super().to_internal_value(data))
        if not re.fullmatch(r"[0-9]{6}", code):
            raise serializers.ValidationError("Enter the 6 digits from the email.", "invalid")
        return code


class EmailSerializer(Serializer):
    email = LowerCaseEmailField()


class PasswordSerializer(Serializer):
    password = PasswordField()


class CredentialsSerializer(Serializer):
    email = LowerCaseEmailField()
    password = PasswordField()


class PasswordChangeSerializer(Serializer):
    current_password = PasswordField()
    new_password = PasswordField()


class MailedCodeSerializer(Serializer):
    code = MailedCodeField()


class RefreshTokenSerializer(Serializer):
    refresh_token = serializers.CharField(max_length=1000)


class TokenPairSerializer(Serializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class ProviderListSerializer(Serializer):
    providers = serializers.ListField(child=create_enum_field(Provider))


class OAuthStartSerializer(Serializer):
    code_challenge = serializers.RegexField(r"^[A-Za-z0-9_-]{43}$", help_text="PKCE, S256.")
    intent = create_enum_field(OAuthIntent, default=OAuthIntent.SIGN_IN.value)


class AuthorizationSerializer(Serializer):
    authorization_url = serializers.CharField()


class OAuthCodeSerializer(Serializer):
    code = serializers.CharField(max_length=100)
    code_verifier = serializers.RegexField(r"^[A-Za-z0-9._~-]{43,128}$")


class OAuthReauthenticationSerializer(OAuthCodeSerializer):
    provider = create_enum_field(Provider)
