from rest_framework import serializers

from apps.core.pagination import PageQuerySerializer, PageSerializer
from apps.core.serializers import (
    MoneySerializer,
    PeriodQuerySerializer,
    PeriodSerializer,
    Serializer,
    create_enum_field,
)
from apps.network.selectors import SubPartnerSort
from apps.partners.models import MAX_DISPLAY_NAME_LENGTH, Tier
from apps.referrals.serializers import FunnelSerializer, FunnelStepSerializer


class NetworkQuerySerializer(PeriodQuerySerializer, PageQuerySerializer):
    search = serializers.CharField(
        max_length=MAX_DISPLAY_NAME_LENGTH,
        required=False,
        allow_blank=True,
        help_text="Every word must occur in the name. Ignores case and accents.",
    )
    sort = create_enum_field(SubPartnerSort, required=False, help_text="Default: `commission`.")
    currency = serializers.CharField(
        max_length=10,
        required=False,
        help_text="The currency that `sort=commission` compares. Default: first of `commissions`.",
    )


class InviteSerializer(Serializer):
    code = serializers.CharField()
    url = serializers.CharField()


class SubPartnerSerializer(Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    tier = create_enum_field(Tier)
    sign_up_date = serializers.DateField()
    active_client_count = serializers.IntegerField(help_text="Always the last 30 days.")
    commissions = MoneySerializer(many=True, help_text="What the master earned from them.")


class NetworkSerializer(PageSerializer):
    period = PeriodSerializer()
    invite = InviteSerializer(allow_null=True, help_text="Null while the master is suspended.")
    sub_partner_count = serializers.IntegerField(help_text="Ignores `search`.")
    commissions = MoneySerializer(many=True)
    unattributed_commissions = MoneySerializer(
        many=True, help_text="The part of `commissions` that is not from a current sub-partner."
    )
    results = SubPartnerSerializer(many=True)


class SubPartnerDetailSerializer(SubPartnerSerializer):
    funnel = FunnelSerializer()
    weakest_step = FunnelStepSerializer(source="funnel.weakest_step", allow_null=True)
