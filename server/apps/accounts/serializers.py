from rest_framework import serializers

from apps.core.serializers import Serializer


class LowerCaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class CredentialsSerializer(Serializer):
    email = LowerCaseEmailField(max_length=254)
    password = serializers.CharField(max_length=128, trim_whitespace=False)


class RefreshTokenSerializer(Serializer):
    refresh_token = serializers.CharField(max_length=1000)


class TokenPairSerializer(Serializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
