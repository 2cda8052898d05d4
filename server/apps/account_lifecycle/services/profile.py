from typing import Any

from django.db import transaction

from apps.account_lifecycle.services.onboarding import onboard_partner
from apps.accounts.models import User
from apps.compliance.services import acknowledge_disclosure
from apps.core.codes import normalize_base32_code
from apps.core.errors import RuleError
from apps.partners.models import Partner
from apps.partners.selectors import find_partner
from apps.partners.services import lock_partner

REQUIRED_ONBOARDING_FIELDS = ("display_name", "country", "audience", "risk_disclosure_version")


@transaction.atomic
def save_profile(*, user: User, changes: dict[str, Any]) -> None:
    """Onboard `user` on the first call, then apply only the fields in `changes`."""
    # The lock makes a repeated first call wait for the partner that the other one creates.
    User.objects.select_for_update(no_key=True).get(id=user.id)
    partner = find_partner(user=user) or _onboard_from_changes(user, changes)
    _apply_changes(lock_partner(partner=partner), changes)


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


def _reject_fixed_field_changes(partner: Partner, changes: dict[str, Any]) -> None:
    if changes.get("country", partner.country) != partner.country:
        message = "Contact support to change your country."
        raise RuleError(field="country", code="read_only", message=message)
    invite_code = normalize_base32_code(changes.get("invite_code", ""))
    if invite_code and (partner.master is None or partner.master.invite_code != invite_code):
        message = "An invite code can only be used when you join."
        raise RuleError(field="invite_code", code="read_only", message=message)
