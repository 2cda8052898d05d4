from rest_framework import serializers

from apps.core.serializers import AmountField, Serializer, create_enum_field
from apps.partners.models import PlanType, Tier


class PlanSerializer(Serializer):
    id = serializers.CharField()
    name = serializers.CharField()
    type = create_enum_field(PlanType)
    rate_text = serializers.CharField()
    description = serializers.CharField()


class PlanSwitchSerializer(Serializer):
    plan = PlanSerializer()
    effective_date = serializers.DateField()


class TierRuleSerializer(Serializer):
    tier = create_enum_field(Tier)
    min_points = serializers.IntegerField()
    sponsorship_cap = AmountField(help_text="In USD.")
    benefits = serializers.ListField(child=serializers.CharField())


class TierProgressSerializer(Serializer):
    points = serializers.IntegerField()
    current = TierRuleSerializer()
    next = TierRuleSerializer(allow_null=True)
    points_to_next = serializers.IntegerField(allow_null=True)
