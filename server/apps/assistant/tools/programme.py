from django.utils import timezone

from apps.assistant.answers import Action, Answer
from apps.assistant.cards import TierCardSerializer
from apps.assistant.formatting import (
    describe_period,
    escape_text,
    format_amounts,
    format_count,
    format_list,
    format_numbered_list,
    join_paragraphs,
    join_words,
    quote_text,
)
from apps.assistant.screens import Screen
from apps.assistant.selectors.placeholders import (
    describe_plan,
    describe_support_contact,
    list_known_plans,
)
from apps.assistant.tools.context import Filters, Order, ToolContext
from apps.compliance.models import Feature
from apps.core.formatting import format_date
from apps.core.periods import PeriodPreset
from apps.network import selectors as network_selectors
from apps.partners import selectors as partner_selectors
from apps.partners.models import PartnerStatus, TierRule
from apps.programme.selectors import get_next_effective_date
from apps.toolkit.formatting import format_sponsorship_cap
from apps.toolkit.models import PartnerRequest
from apps.toolkit.selectors import sponsorship as sponsorship_selectors
from apps.toolkit.selectors.white_label import list_white_label_requests

MAX_LISTED_ROWS = 5


def get_tier_progress(context: ToolContext, filters: Filters) -> Answer:
    rules = partner_selectors.list_tier_rules()
    progress = partner_selectors.get_tier_progress(partner=context.partner, rules=rules)
    target = next((rule for rule in rules if rule.tier == filters.tier), None)
    text = f"You are **{progress.current}**, with **{format_count(progress.points, 'point')}**."
    if progress.next is None:
        text += " That is the highest tier."
    else:
        text += (
            f" You need **{progress.points_to_next:,} more** to reach {progress.next}, which "
            f"starts at {progress.next.min_points:,}."
        )
    if target not in (None, progress.next, progress.current):
        text += f" {target} starts at **{target.min_points:,}** points."
    described_rules = [target] if target else [progress.current, progress.next]
    return Answer(
        text=join_paragraphs(
            text,
            format_list(
                "", (_describe_benefits(context, rule) for rule in described_rules if rule)
            ),
            partner_selectors.get_programme().tier_points_text if progress.next else None,
        ),
        topics=["tier"],
        cards=[TierCardSerializer({"progress": progress}).data],
        actions=[Action(Screen.TIERS)],
        suggestions=["How do tiers work?"],
    )


def list_plans(context: ToolContext, filters: Filters) -> Answer:
    current_plan = partner_selectors.get_current_plan(partner=context.partner)
    text = f"Your plan is {describe_plan(current_plan)}."
    if switch := partner_selectors.find_pending_plan_switch(partner=context.partner):
        plan_name = escape_text(switch.plan.name)
        text += f" You switch to **{plan_name}** on {format_date(switch.effective_date)}."
    other_plans = [plan for plan in list_known_plans(context.partner) if plan != current_plan]
    if not other_plans or Feature.PLAN_SWITCH not in context.features:
        return Answer(text, topics=["plans"], suggestions=["How are commissions calculated?"])
    lines = [f"{describe_plan(plan)}. {escape_text(plan.description)}" for plan in other_plans]
    return Answer(
        text=join_paragraphs(
            text,
            format_list("Also offered to you:", lines),
            "To choose another, cancel the pending switch first."
            if switch
            else f"A switch made today starts on {format_date(get_next_effective_date())}.",
        ),
        topics=["plans"],
        actions=[Action(Screen.PLANS)],
        suggestions=["Which plan suits me?", "How do I switch plan?"],
    )


def get_sponsorship_limits(context: ToolContext, filters: Filters) -> Answer:
    limits = sponsorship_selectors.get_sponsorship_limits(partner=context.partner)
    text = f"Event sponsorship is locked at {limits.tier.label}."
    conditions = None
    if not limits.is_locked:
        cap = format_sponsorship_cap(limits.cap)
        text = f"At {limits.tier.label} you can ask for up to **{cap}** for an event."
        conditions = format_list(
            "",
            [
                f"The event must be at least {limits.min_notice_days} days away, so on or after "
                f"{format_date(limits.earliest_event_date)}",
                f"You have {limits.open_count} of {limits.max_open_count} open requests",
                "The programme team decides on each request",
            ],
        )
    named_rule = TierRule.objects.filter(tier=filters.tier).exclude(tier=limits.tier).first()
    if rule := named_rule or limits.upgrade:
        text += (
            f" At {rule}, from {rule.min_points:,} points, the limit is "
            f"**{format_sponsorship_cap(rule.sponsorship_cap)}**."
        )
    return Answer(
        text=join_paragraphs(text, conditions),
        topics=["sponsorship"],
        actions=[Action(Screen.TIERS if limits.is_locked else Screen.SPONSORSHIP)],
        suggestions=["How do I apply for sponsorship?", "How far am I from the next tier?"],
    )


def list_requests(context: ToolContext, filters: Filters) -> Answer:
    lines: list[str] = []
    actions = []
    if Feature.SPONSORSHIP in context.features:
        events = sponsorship_selectors.list_sponsorship_requests(partner=context.partner)
        lines += [
            _describe_request(f"Sponsorship for {quote_text(row.event_name)}", row.status, row)
            for row in events.order_by("-created_at")[:MAX_LISTED_ROWS]
        ]
        actions.append(Action(Screen.SPONSORSHIP))
    if Feature.WHITE_LABEL in context.features:
        apps = list_white_label_requests(partner=context.partner)
        lines += [
            _describe_request(f"White-label app {quote_text(row.app_name)}", row.status, row)
            for row in apps.order_by("-created_at")[:MAX_LISTED_ROWS]
        ]
        actions.append(Action(Screen.WHITE_LABEL))
    text = format_list("Your latest requests:", lines) if lines else "You have no requests to show."
    return Answer(text, topics=["requests"], actions=actions)


def get_network_summary(context: ToolContext, filters: Filters) -> Answer:
    periods = filters.list_periods(PeriodPreset.THIS_MONTH)[:2]
    summaries = [
        network_selectors.get_network_summary(partner=context.partner, period=period)
        for period in periods
    ]
    totals = join_words(
        f"{format_amounts(summary.commissions)} {describe_period(summary.period)}"
        for summary in summaries
    )
    return Answer(
        text=join_paragraphs(
            f"You have **{format_count(summaries[0].sub_partner_count, 'sub-partner')}**. "
            f"In network commission you earned {totals}.",
            _describe_sub_partners(context, filters, summaries[0]),
        ),
        topics=["network"],
        actions=[Action(Screen.NETWORK, dates=periods[0])],
        suggestions=["How do I invite a sub-partner?"],
    )


def get_account_status(context: ToolContext, filters: Filters) -> Answer:
    text = "Your account is **active**. What it includes can still depend on your country."
    if context.partner.status != PartnerStatus.ACTIVE:
        text = (
            f"Your account is **{context.partner.get_status_display().lower()}**, so parts of the "
            "app are paused. You can still see your earnings and payouts. I can’t see the "
            f"reason; ask {describe_support_contact()}."
        )
    return Answer(text, topics=["account_status"], actions=[Action(Screen.PROFILE)])


def _describe_benefits(context: ToolContext, rule: TierRule) -> str:
    benefits = [escape_text(benefit) for benefit in rule.benefits]
    if rule.sponsorship_cap > 0 and Feature.SPONSORSHIP in context.features:
        benefits.append(f"Event sponsorship up to {format_sponsorship_cap(rule.sponsorship_cap)}")
    return f"**{rule}**: {'; '.join(benefits) or 'No extra benefits'}"


def _describe_request(name: str, status: str, request: PartnerRequest) -> str:
    day = format_date(timezone.localdate(request.created_at))
    note = f". {quote_text(request.note)}" if request.note else ""
    return f"{name}, sent {day}: **{status.replace('_', ' ')}**{note}"


def _describe_sub_partners(
    context: ToolContext, filters: Filters, summary: network_selectors.NetworkSummary
) -> str | None:
    """Show the commission that each brought the master, never a sub-partner's own earnings."""
    sub_partners = network_selectors.search_sub_partners(
        partner=context.partner,
        summary=summary,
        search="",
        sort=network_selectors.SubPartnerSort.COMMISSION,
        currency=summary.commissions[0].currency if summary.commissions else None,
    ).order_by("-position" if filters.order == Order.WORST else "position")
    if filters.sub_partner_ids:
        sub_partners = sub_partners.filter(id__in=filters.sub_partner_ids)
    rows = network_selectors.describe_sub_partners(
        sub_partners=list(sub_partners[:MAX_LISTED_ROWS]), summary=summary
    )
    lines = [
        f"{quote_text(row['display_name'])}: {format_amounts(row['commissions'])}, "
        f"{format_count(row['active_client_count'], 'active client')}"
        for row in rows
    ]
    heading = f"What each brought you {describe_period(summary.period)}:"
    return format_numbered_list(heading, lines) if lines else None
