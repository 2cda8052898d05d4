"""The data cards of a reply, in the shapes that the dashboards' routes use."""

from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from apps.core.serializers import AmountField, PeriodSerializer, Serializer, create_enum_field
from apps.earnings.selectors.breakdown import GroupBy
from apps.earnings.serializers import BreakdownGroupSerializer, PayoutSerializer
from apps.partners.serializers import TierProgressSerializer
from apps.referrals.serializers import FunnelSerializer


def create_discriminator_field(value: str) -> serializers.Field[Any, Any, Any, Any]:
    @extend_schema_field({"type": "string", "enum": [value]})
    class DiscriminatorField(serializers.CharField):
        def get_attribute(self, instance: Any) -> str:
            return value

    return DiscriminatorField()


class FunnelCardSerializer(Serializer):
    type = create_discriminator_field("funnel")
    funnel = FunnelSerializer()
    link_label = serializers.CharField(allow_null=True, help_text="Null means all links.")


class EarningsCardCurrencySerializer(Serializer):
    currency = serializers.CharField()
    total = AmountField()
    groups = BreakdownGroupSerializer(many=True)


class EarningsCardSerializer(Serializer):
    type = create_discriminator_field("earnings")
    period = PeriodSerializer()
    group_by = create_enum_field(GroupBy)
    currencies = EarningsCardCurrencySerializer(many=True)


class PayoutCardSerializer(Serializer):
    type = create_discriminator_field("payout")
    payout = PayoutSerializer()


class TierCardSerializer(Serializer):
    type = create_discriminator_field("tier")
    progress = TierProgressSerializer()


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="ReplyCard",
        serializers={
            "funnel": FunnelCardSerializer,
            "earnings": EarningsCardSerializer,
            "payout": PayoutCardSerializer,
            "tier": TierCardSerializer,
        },
        resource_type_field_name="type",
    )
)
class StoredCardField(serializers.JSONField):
    """Passes on a card that one of the serializers above has already rendered."""
