from typing import Any

from rest_framework import serializers

from apps.core.pagination import PageSerializer
from apps.core.periods import Granularity
from apps.core.serializers import (
    AmountField,
    MoneySerializer,
    PeriodQuerySerializer,
    PeriodSerializer,
    Serializer,
    create_enum_field,
    format_amount,
)
from apps.earnings.models import CommissionType, PayoutStatus
from apps.earnings.selectors.breakdown import Bucket, GroupBy


class BreakdownQuerySerializer(PeriodQuerySerializer):
    group_by = create_enum_field(GroupBy, default=GroupBy.TYPE.value)


class BreakdownGroupSerializer(Serializer):
    group_key = serializers.CharField(
        help_text="A type, a platform, a bucket's first date, a link id, or `none` for no link."
    )
    name = serializers.CharField()
    amount = AmountField()


class BreakdownSegmentSerializer(Serializer):
    group_key = serializers.CharField(allow_null=True, help_text="Null sums the smaller groups.")
    amount = AmountField()


class BreakdownBucketSerializer(Serializer):
    date = serializers.DateField()
    total = AmountField()
    segments = BreakdownSegmentSerializer(many=True)

    def to_representation(self, instance: Bucket) -> dict[str, Any]:
        """Skip DRF's per-field calls, which dominate a response of a thousand segments."""
        return {
            "date": instance.date.isoformat(),
            "total": format_amount(instance.total),
            "segments": [
                {"group_key": segment.group_key, "amount": format_amount(segment.amount)}
                for segment in instance.segments
            ],
        }


class CurrencyBreakdownSerializer(Serializer):
    currency = serializers.CharField()
    total = AmountField()
    previous_total = AmountField()
    groups = BreakdownGroupSerializer(many=True)
    segment_keys = serializers.ListField(
        child=serializers.CharField(allow_null=True),
        help_text="The stacking order, at most 4. Commission types when grouping by period.",
    )
    series = BreakdownBucketSerializer(many=True)


class BreakdownSerializer(Serializer):
    period = PeriodSerializer()
    previous_period = PeriodSerializer()
    granularity = create_enum_field(Granularity)
    group_by = create_enum_field(GroupBy)
    currencies = CurrencyBreakdownSerializer(many=True)


class LinkResultSerializer(Serializer):
    id = serializers.UUIDField()
    label = serializers.CharField()  # type: ignore[assignment]
    campaign = serializers.CharField(allow_null=True)
    archived = serializers.BooleanField()
    is_default = serializers.BooleanField()
    click_count = serializers.IntegerField()
    signup_count = serializers.IntegerField()
    depositor_count = serializers.IntegerField()
    first_trade_count = serializers.IntegerField()
    earnings = MoneySerializer(many=True)


class LinkComparisonSerializer(Serializer):
    period = PeriodSerializer()
    currencies = serializers.ListField(child=serializers.CharField())
    results = LinkResultSerializer(many=True)


class BalanceSerializer(Serializer):
    unpaid = MoneySerializer(many=True, help_text="Earned, not yet in a payout.")
    payout_schedule_text = serializers.CharField()


class LedgerRowSerializer(Serializer):
    reference = serializers.CharField(source="external_id")
    amount = AmountField(source="rounded_amount")
    currency = serializers.CharField(source="currency_id")


class PayoutSerializer(LedgerRowSerializer):
    id = serializers.UUIDField()
    currency_name = serializers.CharField(source="currency.name")
    status = create_enum_field(PayoutStatus)
    account_id_last4 = serializers.CharField()
    created_at = serializers.DateTimeField()
    credited_at = serializers.DateTimeField(allow_null=True)
    failure_reason = serializers.CharField(allow_null=True)


class PayoutPageSerializer(PageSerializer):
    results = PayoutSerializer(many=True)


class PayoutDetailSerializer(PayoutSerializer):
    commission_count = serializers.IntegerField()
    first_commission_date = serializers.DateField(allow_null=True)
    last_commission_date = serializers.DateField(allow_null=True)


class CommissionSerializer(LedgerRowSerializer):
    type = create_enum_field(CommissionType)
    platform = serializers.CharField()
    period_date = serializers.DateField()
    note = serializers.CharField(allow_null=True)


class CommissionPageSerializer(PageSerializer):
    results = CommissionSerializer(many=True)
