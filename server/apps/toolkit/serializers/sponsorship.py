from decimal import Decimal

from rest_framework import serializers

from apps.core.pagination import PageSerializer
from apps.core.serializers import AmountField, Serializer, SingleLineField, create_enum_field
from apps.partners.models import Tier
from apps.partners.serializers import TierRuleSerializer
from apps.toolkit.models import (
    MAX_ATTENDEES,
    MAX_CITY_LENGTH,
    MAX_DESCRIPTION_LENGTH,
    MAX_EVENT_NAME_LENGTH,
    SponsorshipStatus,
)
from apps.toolkit.serializers.common import PartnerRequestSerializer, TwoDecimalField

ATTENDEES_RANGE_MESSAGE = f"Enter from 1 to {MAX_ATTENDEES:,} people."


class SponsorshipLimitsSerializer(Serializer):
    tier = create_enum_field(Tier)
    cap = AmountField()
    currency = serializers.CharField()
    is_locked = serializers.BooleanField()
    upgrade = TierRuleSerializer(allow_null=True, help_text="The next tier with a higher cap.")
    open_count = serializers.IntegerField()
    max_open_count = serializers.IntegerField()
    min_notice_days = serializers.IntegerField()
    earliest_event_date = serializers.DateField()


class NewSponsorshipSerializer(Serializer):
    event_name = SingleLineField(max_length=MAX_EVENT_NAME_LENGTH)
    event_date = serializers.DateField()
    attendees = serializers.IntegerField(
        min_value=1,
        max_value=MAX_ATTENDEES,
        error_messages={"min_value": ATTENDEES_RANGE_MESSAGE, "max_value": ATTENDEES_RANGE_MESSAGE},
    )
    city = SingleLineField(max_length=MAX_CITY_LENGTH)
    amount = TwoDecimalField(
        min_value=Decimal("0.01"),
        error_messages={"min_value": "Enter an amount above zero."},
        help_text="In USD.",
    )
    description = serializers.CharField(max_length=MAX_DESCRIPTION_LENGTH)


class SponsorshipStatusChangeSerializer(Serializer):
    status = create_enum_field(SponsorshipStatus)
    at = serializers.DateTimeField()


class SponsorshipSerializer(PartnerRequestSerializer):
    event_name = serializers.CharField()
    event_date = serializers.DateField()
    attendees = serializers.IntegerField()
    city = serializers.CharField()
    amount = AmountField()
    currency = serializers.CharField()
    description = serializers.CharField()
    status = create_enum_field(SponsorshipStatus)
    status_history = SponsorshipStatusChangeSerializer(many=True)


class SponsorshipPageSerializer(PageSerializer):
    results = SponsorshipSerializer(many=True)
