from dataclasses import dataclass
from datetime import date
from typing import TypeVar

from django.db.models import Q, QuerySet

from apps.accounts.models import User
from apps.core.periods import get_current_date
from apps.partners.models import IdempotentModel, Partner, Plan, Programme, Tier, TierRule

Row = TypeVar("Row", bound=IdempotentModel)


@dataclass(frozen=True)
class TierProgress:
    points: int
    current: TierRule
    next: TierRule | None

    @property
    def points_to_next(self) -> int | None:
        return self.next.min_points - self.points if self.next else None


@dataclass(frozen=True)
class PlanSwitch:
    plan: Plan
    effective_date: date


def find_partner(*, user: User) -> Partner | None:
    return Partner.objects.filter(user=user).first()


def find_by_idempotency_key(rows: QuerySet[Row], idempotency_key: str | None) -> Row | None:
    return rows.filter(idempotency_key=idempotency_key).first() if idempotency_key else None


def get_programme() -> Programme:
    return Programme.objects.get()


def list_tier_rules() -> list[TierRule]:
    """Return the rules from the lowest tier to the highest."""
    return sorted(TierRule.objects.all(), key=lambda rule: Tier.values.index(rule.tier))


def get_tier_progress(*, partner: Partner, rules: list[TierRule] | None = None) -> TierProgress:
    """The current tier is the higher of the stored tier and the one that the points reach."""
    rules = rules or list_tier_rules()
    index = max(
        index
        for index, rule in enumerate(rules)
        if rule.tier == partner.tier or rule.min_points <= partner.tier_points
    )
    next_rule = rules[index + 1] if index + 1 < len(rules) else None
    return TierProgress(points=partner.tier_points, current=rules[index], next=next_rule)


def list_plans_for_role(*, role: str) -> QuerySet[Plan]:
    return Plan.objects.filter(requires_role__in=["", role])


def list_offered_plans(*, country: str, role: str) -> QuerySet[Plan]:
    return list_plans_for_role(role=role).filter(Q(countries=[]) | Q(countries__contains=[country]))


def get_current_plan(*, partner: Partner) -> Plan:
    """A switch is in force from its date, whether or not a job has recorded it."""
    switch = _find_plan_switch(partner)
    return switch.plan if switch and switch.effective_date <= get_current_date() else partner.plan


def find_pending_plan_switch(*, partner: Partner) -> PlanSwitch | None:
    switch = _find_plan_switch(partner)
    return switch if switch and switch.effective_date > get_current_date() else None


def _find_plan_switch(partner: Partner) -> PlanSwitch | None:
    if partner.pending_plan is None or partner.pending_plan_from is None:
        return None
    return PlanSwitch(plan=partner.pending_plan, effective_date=partner.pending_plan_from)
