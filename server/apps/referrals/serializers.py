from rest_framework import serializers

from apps.core.serializers import (
    MoneySerializer,
    PeriodQuerySerializer,
    PeriodSerializer,
    Serializer,
    SingleLineField,
    create_enum_field,
)
from apps.referrals.models import MAX_CAMPAIGN_LENGTH, MAX_LABEL_LENGTH, FunnelStage


class LinkSummarySerializer(Serializer):
    id = serializers.UUIDField()
    code = serializers.CharField()
    url = serializers.CharField()
    label = serializers.CharField()  # type: ignore[assignment]
    campaign = serializers.CharField(allow_null=True)
    archived = serializers.BooleanField()
    is_default = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class LinkSerializer(LinkSummarySerializer):
    click_count = serializers.IntegerField()
    signup_count = serializers.IntegerField()


class LinkCollectionSerializer(Serializer):
    results = LinkSerializer(many=True)


class NewLinkSerializer(Serializer):
    label = SingleLineField(max_length=MAX_LABEL_LENGTH)  # type: ignore[assignment]
    campaign = SingleLineField(
        max_length=MAX_CAMPAIGN_LENGTH, required=False, allow_blank=True, allow_null=True
    )

    def validate_campaign(self, campaign: str | None) -> str | None:
        return campaign or None


class LinkChangesSerializer(NewLinkSerializer):
    label = SingleLineField(max_length=MAX_LABEL_LENGTH, required=False)
    archived = serializers.BooleanField(required=False)
    is_default = serializers.BooleanField(required=False)


class PerformanceQuerySerializer(PeriodQuerySerializer):
    link_id = serializers.UUIDField(required=False)


class StageCountSerializer(Serializer):
    stage = create_enum_field(FunnelStage)
    client_count = serializers.IntegerField()
    conversion_pct = serializers.FloatField(
        allow_null=True, help_text="From the previous stage; null when that stage has no clients."
    )


class FunnelStepSerializer(Serializer):
    from_stage = create_enum_field(FunnelStage)
    to_stage = create_enum_field(FunnelStage)
    lost_client_count = serializers.IntegerField()


class FunnelSerializer(Serializer):
    period = PeriodSerializer()
    stages = StageCountSerializer(many=True)
    biggest_drop_off = FunnelStepSerializer(allow_null=True)
    lowest_conversion = FunnelStepSerializer(
        allow_null=True, help_text="Null when it is the same step as `biggestDropOff`."
    )
    has_events = serializers.BooleanField()


class PeriodKpisSerializer(Serializer):
    period = PeriodSerializer()
    first_time_trader_count = serializers.IntegerField()
    deposits = MoneySerializer(many=True)
    volume = MoneySerializer(many=True)


class KpisSerializer(PeriodKpisSerializer):
    active_client_count = serializers.IntegerField(help_text="Always the last 30 days.")
    previous_period = PeriodKpisSerializer()
