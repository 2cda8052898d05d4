import re

from django_countries import countries
from rest_framework import serializers

from apps.accounts.models import Provider
from apps.accounts.serializers import CredentialsSerializer, EmailSerializer, MailedCodeSerializer
from apps.compliance.models import Feature
from apps.compliance.serializers import RiskWarningSerializer
from apps.core.serializers import MoneySerializer, Serializer, SingleLineField, create_enum_field
from apps.partners.models import (
    MAX_CREDIT_ACCOUNT_ID_LENGTH,
    MAX_DISPLAY_NAME_LENGTH,
    Audience,
    PartnerRole,
    PartnerStatus,
    Tier,
)
from apps.partners.serializers import PlanSerializer, PlanSwitchSerializer, TierProgressSerializer
from apps.referrals.serializers import LinkSummarySerializer


class NotificationSettingsSerializer(Serializer):
    payouts = serializers.BooleanField()
    requests = serializers.BooleanField()


class NotificationChangesSerializer(Serializer):
    payouts = serializers.BooleanField(required=False)
    requests = serializers.BooleanField(required=False)


class PartnerSerializer(Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    country = serializers.CharField()
    country_name = serializers.CharField()
    audience = create_enum_field(Audience)
    role = create_enum_field(PartnerRole)
    status = create_enum_field(PartnerStatus)
    master_name = serializers.CharField(allow_null=True)
    tier = create_enum_field(Tier)
    tier_points = serializers.IntegerField()
    tier_progress = TierProgressSerializer()
    plan_id = serializers.CharField()
    plan = PlanSerializer()
    pending_plan_switch = PlanSwitchSerializer(allow_null=True)
    invite_code = serializers.CharField()
    default_link = LinkSummarySerializer(allow_null=True, help_text="Null without `link_sharing`.")
    credit_account_id = serializers.CharField(allow_null=True)
    notification_settings = NotificationSettingsSerializer()
    risk_disclosure_version = serializers.IntegerField()


class ProgrammeSerializer(Serializer):
    time_zone = serializers.CharField()
    current_date = serializers.DateField()
    support_email = serializers.CharField(allow_null=True)


class AccountSerializer(Serializer):
    email = serializers.CharField(help_text="Empty when the sign-in provider supplied none.")
    email_verified = serializers.BooleanField()
    has_password = serializers.BooleanField()
    providers = serializers.ListField(child=create_enum_field(Provider))
    suggested_name = serializers.CharField(allow_null=True, help_text="From the sign-in provider.")
    partner = PartnerSerializer(allow_null=True)
    enabled_features = serializers.ListField(child=create_enum_field(Feature))
    risk_warning = RiskWarningSerializer()
    programme = ProgrammeSerializer()


class ProfileChangesSerializer(Serializer):
    display_name = SingleLineField(max_length=MAX_DISPLAY_NAME_LENGTH, required=False)
    country = serializers.CharField(max_length=2, required=False)
    audience = create_enum_field(Audience, required=False)
    invite_code = serializers.CharField(
        max_length=20, required=False, allow_blank=True, allow_null=True
    )
    risk_disclosure_version = serializers.IntegerField(min_value=1, max_value=10000, required=False)
    notification_settings = NotificationChangesSerializer(required=False)
    credit_account_id = serializers.CharField(
        max_length=MAX_CREDIT_ACCOUNT_ID_LENGTH,
        required=False,
        help_text="A change needs a fresh sign-in, or else is 403 `reauthentication_required`.",
    )

    def validate_country(self, country: str) -> str:
        if country.upper() not in countries:
            raise serializers.ValidationError("Choose a country from the list.", "invalid_choice")
        return country.upper()

    def validate_invite_code(self, invite_code: str | None) -> str:
        return invite_code or ""

    def validate_credit_account_id(self, typed_id: str) -> str:
        account_id = "".join(typed_id.split())
        if not re.fullmatch(r"[A-Za-z0-9][A-Za-z0-9-]{3,}", account_id):
            message = "An account ID has at least 4 letters or digits, and no symbols but dashes."
            raise serializers.ValidationError(message, "invalid")
        return account_id.upper()


class PasswordResetSerializer(CredentialsSerializer, MailedCodeSerializer):
    pass


class WebDeletionSerializer(EmailSerializer, MailedCodeSerializer):
    pass


class PartnerDeletionSummarySerializer(Serializer):
    link_count = serializers.IntegerField()
    sub_partner_count = serializers.IntegerField()
    pending_payout_count = serializers.IntegerField()
    pending_payout_totals = MoneySerializer(many=True)
    unpaid_earnings = MoneySerializer(many=True, help_text="Earned and not yet in a payout.")


class DeletionSummarySerializer(Serializer):
    partner = PartnerDeletionSummarySerializer(allow_null=True)
    login_retention_days = serializers.IntegerField(
        allow_null=True, help_text="Null when the login is erased at once."
    )
