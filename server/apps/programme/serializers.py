from rest_framework import serializers

from apps.core.serializers import Serializer
from apps.partners.serializers import (
    PlanSerializer,
    PlanSwitchSerializer,
    TierProgressSerializer,
    TierRuleSerializer,
)


class PlanOverviewSerializer(Serializer):
    results = PlanSerializer(many=True, help_text="Offered in the partner's country and role.")
    current_plan = PlanSerializer(help_text="Absent from `results` if it is no longer offered.")
    pending_switch = PlanSwitchSerializer(allow_null=True)
    next_effective_date = serializers.DateField(help_text="Of a switch requested today.")


class NewPlanSwitchSerializer(Serializer):
    plan_id = serializers.CharField(max_length=50)
    effective_date = serializers.DateField(
        required=False, help_text="The date that the partner confirmed. A stale date is refused."
    )


class TierOverviewSerializer(Serializer):
    results = TierRuleSerializer(many=True, help_text="From the lowest tier to the highest.")
    progress = TierProgressSerializer()
    points_text = serializers.CharField(help_text="How partners earn points.")
