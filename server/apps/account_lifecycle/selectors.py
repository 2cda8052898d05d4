from typing import Any

from django.conf import settings

from apps.accounts.models import User
from apps.compliance.models import Feature
from apps.compliance.selectors.features import list_enabled_features
from apps.compliance.selectors.warnings import get_acknowledged_version, get_promotional_warning
from apps.core.periods import get_current_date
from apps.partners.models import Partner
from apps.partners.selectors import (
    find_partner,
    find_pending_plan_switch,
    get_current_plan,
    get_programme,
    get_tier_progress,
)
from apps.referrals.selectors.links import get_default_link


def get_account(*, user: User) -> dict[str, Any]:
    """Return the body of `GET /me`."""
    partner = find_partner(user=user)
    features = list_enabled_features(partner=partner) if partner else []
    return {
        "email": user.email,
        "partner": _get_profile(partner, features) if partner else None,
        "enabled_features": features,
        "risk_warning": get_promotional_warning(country=partner.country if partner else ""),
        "programme": {
            "time_zone": settings.TIME_ZONE,
            "current_date": get_current_date(),
            "support_email": get_programme().support_email or None,
        },
    }


def _get_profile(partner: Partner, features: list[Feature]) -> dict[str, Any]:
    tier_progress = get_tier_progress(partner=partner)
    plan = get_current_plan(partner=partner)
    can_share = Feature.LINK_SHARING in features
    return {
        "id": partner.id,
        "display_name": partner.display_name,
        "country": partner.country,
        "country_name": partner.get_country_display(),
        "audience": partner.audience,
        "role": partner.role,
        "status": partner.status,
        "master_name": (partner.master.display_name or None) if partner.master else None,
        "tier": tier_progress.current.tier,
        "tier_points": partner.tier_points,
        "tier_progress": tier_progress,
        "plan_id": plan.id,
        "plan": plan,
        "pending_plan_switch": find_pending_plan_switch(partner=partner),
        "invite_code": partner.invite_code,
        "default_link": get_default_link(partner=partner) if can_share else None,
        "credit_account_id": partner.credit_account_id,
        "notification_settings": {
            "payouts": partner.notify_payouts,
            "requests": partner.notify_requests,
        },
        "risk_disclosure_version": get_acknowledged_version(partner=partner),
    }
