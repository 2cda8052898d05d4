from dataclasses import dataclass
from datetime import date

from apps.core.periods import get_current_date, get_month_start
from apps.partners.models import Partner, Plan, TierRule
from apps.partners.selectors import (
    PlanSwitch,
    TierProgress,
    find_pending_plan_switch,
    get_current_plan,
    get_programme,
    get_tier_progress,
    list_offered_plans,
    list_tier_rules,
)


@dataclass(frozen=True)
class PlanOverview:
    results: list[Plan]
    current_plan: Plan
    pending_switch: PlanSwitch | None
    next_effective_date: date


@dataclass(frozen=True)
class TierOverview:
    results: list[TierRule]
    progress: TierProgress
    points_text: str


def get_next_effective_date() -> date:
    """Return the date on which a switch requested today takes effect."""
    return get_month_start(get_current_date(), month_offset=1)


def get_plan_overview(*, partner: Partner) -> PlanOverview:
    return PlanOverview(
        results=list(list_offered_plans(country=partner.country, role=partner.role)),
        current_plan=get_current_plan(partner=partner),
        pending_switch=find_pending_plan_switch(partner=partner),
        next_effective_date=get_next_effective_date(),
    )


def get_tier_overview(*, partner: Partner) -> TierOverview:
    rules = list_tier_rules()
    return TierOverview(
        results=rules,
        progress=get_tier_progress(partner=partner, rules=rules),
        points_text=get_programme().tier_points_text,
    )
