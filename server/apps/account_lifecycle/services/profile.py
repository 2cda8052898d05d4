from typing import Any
from uuid import UUID

from django.db import transaction

from apps.account_lifecycle.services.onboarding import onboard_partner
from apps.accounts.models import User
from apps.accounts.services.logins import lock_user
from apps.accounts.services.mail import queue_notice
from apps.accounts.services.sessions import require_fresh_sign_in
from apps.compliance.services import acknowledge_disclosure
from apps.core.codes import normalize_base32_code
from apps.core.errors import RuleError
from apps.partners.models import Partner
from apps.partners.selectors import find_partner, get_programme
from apps.partners.services import lock_partner

REQUIRED_ONBOARDING_FIELDS = ("display_name", "country", "audience", "risk_disclosure_version")


@transaction.atomic
def save_profile(*, user: User, session_id: UUID, changes: dict[str, Any]) -> None:
    """Onboard `user` on the first call, then apply only the fields in `changes`."""
    # The lock makes a repeated first call wait for the partner that the other one creates.
    lock_user(user=user)
    partner = lock_partner(partner=find_partner(user=user) or _onboard_from_changes(user, changes))
    _apply_changes(partner, changes)
    if changes.get("credit_account_id", partner.credit_account_id) != partner.credit_account_id:
        require_fresh_sign_in(session_id=session_id)
        _change_trading_account(user, partner, changes["credit_account_id"])


def _onboard_from_changes(user: User, changes: dict[str, Any]) -> Partner:
    for field in REQUIRED_ONBOARDING_FIELDS:
        if field not in changes:
            raise RuleError(field=field, code="required", message="This field is required.")
    required_values = {field: changes[field] for field in REQUIRED_ONBOARDING_FIELDS}
    return onboard_partner(user=user, invite_code=changes.get("invite_code", ""), **required_values)


def _apply_changes(partner: Partner, changes: dict[str, Any]) -> None:
    _reject_fixed_field_changes(partner, changes)
    notification_settings = changes.get("notification_settings", {})
    partner.display_name = changes.get("display_name", partner.display_name)
    partner.audience = changes.get("audience", partner.audience)
    partner.notify_payouts = notification_settings.get("payouts", partner.notify_payouts)
    partner.notify_requests = notification_settings.get("requests", partner.notify_requests)
    partner.save()
    if "risk_disclosure_version" in changes:
        acknowledge_disclosure(partner=partner, version=changes["risk_disclosure_version"])


def _change_trading_account(user: User, partner: Partner, account_id: str) -> None:
    partner.credit_account_id = account_id
    partner.save(update_fields=["credit_account_id"])
    support = get_programme().support_email or "support"
    queue_notice(
        user=user,
        subject="Your trading account was changed",
        paragraphs=[
            f"Your commissions now go to the trading account ending in {account_id[-4:]}.",
            "If this wasn’t you, reset your password from the sign-in screen and contact "
            f"{support} straight away.",
        ],
    )


def _reject_fixed_field_changes(partner: Partner, changes: dict[str, Any]) -> None:
    if changes.get("country", partner.country) != partner.country:
        message = "Contact support to change your country."
        raise RuleError(field="country", code="read_only", message=message)
    invite_code = normalize_base32_code(changes.get("invite_code", ""))
    if invite_code and (partner.master is None or partner.master.invite_code != invite_code):
        message = "An invite code can only be used when you join."
        raise RuleError(field="invite_code", code="read_only", message=message)
