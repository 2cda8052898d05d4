from rest_framework import serializers

from apps.core.serializers import Serializer


class WarningTextSerializer(Serializer):
    standard = serializers.CharField()
    short = serializers.CharField()


class RiskWarningSerializer(WarningTextSerializer):
    review_date = serializers.DateField(allow_null=True)
    general = WarningTextSerializer(help_text="The text to use after `reviewDate`.")


class CountrySerializer(Serializer):
    code = serializers.CharField()
    name = serializers.CharField()
    signup_open = serializers.BooleanField()


class CountryCollectionSerializer(Serializer):
    results = CountrySerializer(many=True)
