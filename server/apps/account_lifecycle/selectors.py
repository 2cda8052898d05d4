from typing import Any

from django.conf import settings
from django.db.models import Sum

from apps.accounts.models import LOGIN_RETENTION_DAYS, User
from apps.accounts.selectors import (
    is_email_verified,
    is_login_retained_on_deletion,
    list_linked_providers,
)
from apps.compliance.models import Feature
from apps.compliance.selectors.features import list_enabled_features
from apps.compliance.selectors.warnings import get_acknowledged_version, get_promotional_warning
from apps.core.periods import get_current_date
from apps.core.selectors import get_decimal_places_by_currency, round_totals
from apps.earnings.models import PayoutStatus
from apps.earnings.selectors.payouts import get_unpaid_balances, list_payouts
from apps.partners.models import MAX_DISPLAY_NAME_LENGTH, Partner
from apps.partners.selectors import (
    find_partner,
    find_pending_plan_switch,
    get_current_plan,
    get_programme,
    get_tier_progress,
)
from apps.referrals.selectors.links import get_default_link, list_links


def get_account(*, user: User) -> dict[str, Any]:
    """Return the body of `GET /me`."""
    partner = find_partner(user=user)
    features = list_enabled_features(partner=partner) if partner else []
    return {
        "email": user.email,
        "email_verified": is_email_verified(user=user),
        "has_password": user.has_usable_password(),
        "providers": list_linked_providers(user=user),
        "suggested_name": _suggest_display_name(user),
        "partner": _get_profile(partner, features) if partner else None,
        "enabled_features": features,
        "risk_warning": get_promotional_warning(country=partner.country if partner else ""),
        "programme": {
            "time_zone": settings.TIME_ZONE,
            "current_date": get_current_date(),
            "support_email": get_programme().support_email or None,
        },
    }


def get_deletion_summary(*, user: User) -> dict[str, Any]:
    """Return what the deletion confirmation names."""
    partner = find_partner(user=user)
    is_retained = is_login_retained_on_deletion(user=user)
    return {
        "partner": _get_partner_deletion_summary(partner) if partner else None,
        "login_retention_days": LOGIN_RETENTION_DAYS if is_retained else None,
    }


def _get_partner_deletion_summary(partner: Partner) -> dict[str, Any]:
    pending_payouts = list_payouts(partner=partner).filter(status=PayoutStatus.PENDING).order_by()
    pending_totals = dict(pending_payouts.values_list("currency").annotate(Sum("amount")))
    return {
        "link_count": list_links(partner=partner).count(),
        "sub_partner_count": partner.sub_partners.filter(deleted_at=None).count(),
        "pending_payout_count": pending_payouts.count(),
        "pending_payout_totals": round_totals(pending_totals, get_decimal_places_by_currency()),
        "unpaid_earnings": [
            balance for balance in get_unpaid_balances(partner=partner) if balance.amount > 0
        ],
    }


def _suggest_display_name(user: User) -> str | None:
    full_name = " ".join(f"{user.first_name} {user.last_name}".split())
    return full_name[:MAX_DISPLAY_NAME_LENGTH].strip() or None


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
