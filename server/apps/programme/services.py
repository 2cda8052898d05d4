from datetime import date

from django.db import transaction
from django.db.models import F

from apps.core.errors import RuleError
from apps.core.formatting import format_date
from apps.core.periods import get_current_date
from apps.partners.models import Partner, Plan
from apps.partners.selectors import (
    PlanSwitch,
    find_pending_plan_switch,
    get_current_plan,
    list_offered_plans,
)
from apps.partners.services import lock_partner
from apps.programme.selectors import get_next_effective_date


@transaction.atomic
def request_plan_switch(
    *, partner: Partner, plan_id: str, effective_date: date | None = None
) -> PlanSwitch:
    """`effective_date` is the date that the partner confirmed; a stale one is refused."""
    partner = lock_partner(partner=partner)
    _require_no_pending_switch(partner)
    current_plan = get_current_plan(partner=partner)
    switch = PlanSwitch(_get_offered_plan(partner, plan_id), get_next_effective_date())
    if switch.plan == current_plan:
        message = f"You’re already on {current_plan.name}."
        raise RuleError(field="plan_id", code="plan_unchanged", message=message)
    if effective_date not in (None, switch.effective_date):
        message = (
            f"A switch would now start on {format_date(switch.effective_date)}. "
            "Check the date and confirm again."
        )
        raise RuleError(field="effective_date", code="effective_date_changed", message=message)
    # `current_plan` may come from a due switch that the job has not recorded yet.
    partner.plan = current_plan
    partner.pending_plan = switch.plan
    partner.pending_plan_from = switch.effective_date
    partner.save(update_fields=["plan", "pending_plan", "pending_plan_from"])
    return switch


@transaction.atomic
def cancel_plan_switch(*, partner: Partner) -> None:
    partner = lock_partner(partner=partner)
    if find_pending_plan_switch(partner=partner) is None:
        plan = get_current_plan(partner=partner)
        message = f"There’s no switch left to cancel. You’re on {plan.name}."
        raise RuleError(code="no_pending_switch", message=message)
    partner.pending_plan = None
    partner.pending_plan_from = None
    partner.save(update_fields=["pending_plan", "pending_plan_from"])


def apply_due_plan_switches() -> int:
    """Move each due `pending_plan` into `plan` and return the number of partners changed."""
    return Partner.objects.filter(pending_plan_from__lte=get_current_date()).update(
        plan=F("pending_plan"), pending_plan=None, pending_plan_from=None
    )


def _require_no_pending_switch(partner: Partner) -> None:
    if switch := find_pending_plan_switch(partner=partner):
        message = (
            f"You’re already switching to {switch.plan.name} on "
            f"{format_date(switch.effective_date)}. Cancel that switch first."
        )
        raise RuleError(field="plan_id", code="switch_pending", message=message)


def _get_offered_plan(partner: Partner, plan_id: str) -> Plan:
    plan = list_offered_plans(country=partner.country, role=partner.role).filter(id=plan_id).first()
    if plan is None:
        message = "That plan isn’t available on your account."
        raise RuleError(field="plan_id", code="plan_unavailable", message=message)
    return plan
