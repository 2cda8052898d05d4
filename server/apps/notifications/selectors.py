from django.utils import timezone

from apps.compliance.models import Feature
from apps.compliance.selectors.features import list_enabled_features
from apps.earnings.models import Payout
from apps.notifications.gateways import list_configured_platforms
from apps.notifications.models import NotificationKind, PushDelivery, PushToken, StatusChange
from apps.notifications.wording import Target
from apps.partners.models import Partner
from apps.toolkit.models import SponsorshipRequest, WhiteLabelRequest

TARGET_MODELS: dict[str, type[Target]] = {
    NotificationKind.PAYOUT: Payout,
    NotificationKind.WHITE_LABEL_REQUEST: WhiteLabelRequest,
    NotificationKind.SPONSORSHIP_REQUEST: SponsorshipRequest,
}
REQUIRED_FEATURES: dict[str, Feature] = {
    NotificationKind.WHITE_LABEL_REQUEST: Feature.WHITE_LABEL,
    NotificationKind.SPONSORSHIP_REQUEST: Feature.SPONSORSHIP,
}


def find_current_target(*, change: StatusChange) -> Target | None:
    """Return the changed row, unless it has been deleted or changed again since `change`."""
    rows = TARGET_MODELS[change.kind]._default_manager
    return rows.filter(id=change.target_id, partner=change.partner, status=change.status).first()


def list_recipient_tokens(*, partner: Partner, kind: str) -> list[PushToken]:
    """Return the signed-in devices on which `partner` accepts, and can open, this `kind`."""
    if partner.deleted_at is not None or not _is_subscribed(partner, kind):
        return []
    return list(
        PushToken.objects.filter(
            platform__in=list_configured_platforms(),
            session__expires_at__gt=timezone.now(),
            session__user__is_active=True,
            session__user__partner=partner,
        )
    )


def is_deliverable(*, delivery: PushDelivery) -> bool:
    """Repeat the recipient checks, whose result may have changed while `delivery` waited."""
    partner = Partner.objects.filter(user__sessions=delivery.push_token.session_id).first()
    if partner is None:
        return False
    return delivery.push_token in list_recipient_tokens(partner=partner, kind=delivery.kind)


def _is_subscribed(partner: Partner, kind: str) -> bool:
    if kind == NotificationKind.PAYOUT:
        return partner.notify_payouts
    required_feature = REQUIRED_FEATURES[kind]
    return partner.notify_requests and required_feature in list_enabled_features(partner=partner)
