"""Fills an article's `{placeholders}`, so that limits and rates are never copied into prose."""

import re
from collections.abc import Callable

from django.conf import settings

from apps.assistant.formatting import escape_text, format_list, join_words
from apps.compliance.selectors.warnings import get_promotional_warning
from apps.core.periods import MAX_PERIOD_DAYS
from apps.partners.models import Partner, Plan, PlanType, TierRule
from apps.partners.selectors import (
    get_current_plan,
    get_programme,
    list_offered_plans,
    list_tier_rules,
)
from apps.referrals.models import MAX_LABEL_LENGTH
from apps.referrals.selectors.funnel import MIN_CLIENTS_FOR_DROP_OFF
from apps.referrals.selectors.kpis import ACTIVE_CLIENT_DAYS
from apps.referrals.services import MAX_LINKS_PER_PARTNER
from apps.toolkit.formatting import format_sponsorship_cap
from apps.toolkit.models import MAX_ATTENDEES, MAX_MARKUP_PCT
from apps.toolkit.selectors.sponsorship import MAX_OPEN_SPONSORSHIPS, MIN_NOTICE_DAYS

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")


def describe_support_contact() -> str:
    return get_programme().support_email or "the programme team"


def describe_plan(plan: Plan) -> str:
    return f"**{escape_text(plan.name)}**: {escape_text(plan.rate_text)}"


def describe_tier(rule: TierRule) -> str:
    benefits = f". {escape_text(', '.join(rule.benefits))}" if rule.benefits else ""
    return f"**{rule}**: from {rule.min_points:,} points{benefits}"


def list_known_plans(partner: Partner) -> list[Plan]:
    """Return the offered plans, and the current one even if it is no longer offered."""
    offered_plans = list_offered_plans(country=partner.country, role=partner.role)
    return list(dict.fromkeys([*offered_plans, get_current_plan(partner=partner)]))


def _describe_rate(partner: Partner, plan_type: PlanType) -> str:
    rates = [plan.rate_text for plan in list_known_plans(partner) if plan.type == plan_type]
    return escape_text(join_words(rates or ["Not offered on your account"], "or"))


def _describe_sponsorship_caps() -> str:
    rules = [rule for rule in list_tier_rules() if rule.sponsorship_cap > 0]
    return format_list(
        "", (f"**{rule}**: up to {format_sponsorship_cap(rule.sponsorship_cap)}" for rule in rules)
    )


PLACEHOLDERS: dict[str, Callable[[Partner], object]] = {
    "support_contact": lambda _: describe_support_contact(),
    "payout_schedule": lambda _: get_programme().payout_schedule_text,
    "tier_points_text": lambda _: get_programme().tier_points_text,
    "time_zone": lambda _: settings.TIME_ZONE,
    "risk_warning": lambda partner: get_promotional_warning(country=partner.country).standard,
    "current_plan": lambda partner: escape_text(get_current_plan(partner=partner).name),
    "plan_list": lambda partner: format_list("", map(describe_plan, list_known_plans(partner))),
    "revshare_rate": lambda partner: _describe_rate(partner, PlanType.REVSHARE),
    "turnover_rate": lambda partner: _describe_rate(partner, PlanType.TURNOVER),
    "cpa_rate": lambda partner: _describe_rate(partner, PlanType.CPA),
    "master_rate": lambda partner: _describe_rate(partner, PlanType.MASTER),
    "tier_list": lambda _: format_list("", map(describe_tier, list_tier_rules())),
    "sponsorship_caps": lambda _: _describe_sponsorship_caps(),
    "sponsorship_notice_days": lambda _: MIN_NOTICE_DAYS,
    "max_open_sponsorships": lambda _: MAX_OPEN_SPONSORSHIPS,
    "max_attendees": lambda _: f"{MAX_ATTENDEES:,}",
    "max_markup": lambda _: f"{MAX_MARKUP_PCT}%",
    "max_links": lambda _: f"{MAX_LINKS_PER_PARTNER:,}",
    "max_label_length": lambda _: MAX_LABEL_LENGTH,
    "max_period_days": lambda _: MAX_PERIOD_DAYS,
    "active_client_days": lambda _: ACTIVE_CLIENT_DAYS,
    "min_clients_for_drop_off": lambda _: MIN_CLIENTS_FOR_DROP_OFF,
}


def fill_placeholders(text: str, *, partner: Partner) -> str:
    """An unknown name stays as it is written."""

    def get_value(match: re.Match[str]) -> str:
        return str(PLACEHOLDERS[match[1]](partner)) if match[1] in PLACEHOLDERS else match[0]

    return PLACEHOLDER_PATTERN.sub(get_value, text.replace("\r\n", "\n")).strip()


def list_unknown_placeholders(text: str) -> list[str]:
    return [name for name in PLACEHOLDER_PATTERN.findall(text) if name not in PLACEHOLDERS]
