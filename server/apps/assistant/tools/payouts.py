from dataclasses import replace
from datetime import datetime

from django.db.models import Q
from django.utils import timezone

from apps.assistant.answers import Action, Answer
from apps.assistant.cards import PayoutCardSerializer
from apps.assistant.formatting import (
    describe_period,
    format_amounts,
    format_count,
    format_date_range,
    format_list,
    join_paragraphs,
    quote_text,
)
from apps.assistant.screens import Screen
from apps.assistant.selectors.placeholders import describe_support_contact
from apps.assistant.tools.context import Filters, ToolContext
from apps.core.formatting import format_date, format_money
from apps.core.money import Money
from apps.core.periods import Period
from apps.earnings.models import Payout, PayoutStatus
from apps.earnings.selectors import payouts as payout_selectors
from apps.partners.selectors import get_programme

MAX_LISTED_PAYOUTS = 5
MISSING_ACCOUNT_NOTE = "Add your trading account in Profile, so that payouts can reach you."


def list_payouts(context: ToolContext, filters: Filters) -> Answer:
    """Describe the newest matching payout in full, and list the others."""
    payouts = payout_selectors.list_payouts(partner=context.partner)
    if filters.payout_id:
        payouts = payouts.filter(id=filters.payout_id)
    if filters.payout_status:
        payouts = payouts.filter(status=filters.payout_status)
    if filters.currency:
        payouts = payouts.filter(currency=filters.currency)
    ranges = [Q(created_at__gte=item.start, created_at__lt=item.end) for item in filters.periods]
    rows = list(payouts.filter(Q(*ranges, _connector=Q.OR))[: MAX_LISTED_PAYOUTS + 1])

    noun = " ".join(filter(None, [filters.payout_status, filters.currency, "payout"]))
    scope = "".join(f" {describe_period(period)}" for period in filters.periods)
    if not rows and filters.periods:
        latest = list_payouts(context, replace(filters, periods=()))
        return replace(latest, text=f"You have no {noun}s created{scope}. {latest.text}")
    if not rows:
        text = f"You have no {noun}s. {get_programme().payout_schedule_text}"
        return Answer(text, topics=["payouts"], actions=[Action(Screen.PAYOUTS)])

    payout = payout_selectors.get_payout(partner=context.partner, payout_id=rows[0].id)
    subject = "This payout" if filters.payout_id else f"Your latest {noun}{scope}"
    lines = [_describe_row(row) for row in rows[1:MAX_LISTED_PAYOUTS]]
    if len(rows) > MAX_LISTED_PAYOUTS:
        lines.append("The rest are in your payout list")
    return Answer(
        text=join_paragraphs(
            _describe_payout(payout, subject),
            _describe_next_step(context, payout),
            format_list("Before that:", lines) if lines else None,
        ),
        topics=["payouts"],
        cards=[PayoutCardSerializer({"payout": payout}).data],
        actions=[Action(Screen.PAYOUT, payout_id=payout.id), Action(Screen.PAYOUTS)],
        suggestions=["When is my next payout?", "How do payouts work?"],
    )


def get_balance(context: ToolContext, filters: Filters) -> Answer:
    """Describe what is still to be paid, and when."""
    balances = payout_selectors.get_unpaid_balances(partner=context.partner)
    pending = payout_selectors.list_payouts(partner=context.partner).filter(
        status=PayoutStatus.PENDING
    )
    pending_lines = [_describe_row(payout) for payout in pending[:MAX_LISTED_PAYOUTS]]
    balance = "As of today, nothing is waiting to go into a payout."
    if balances:
        balance = f"As of today, {format_amounts(balances)} is earned and not yet in a payout."
    schedule = get_programme().payout_schedule_text
    has_account = bool(context.partner.credit_account_id)
    return Answer(
        text=join_paragraphs(
            f"{schedule} {balance}" if filters.is_about_timing else f"{balance} {schedule}",
            format_list("Already on the way:", pending_lines) if pending_lines else None,
            None if has_account else MISSING_ACCOUNT_NOTE,
        ),
        topics=["balance"],
        actions=[Action(Screen.PAYOUTS), *([] if has_account else [Action(Screen.PROFILE)])],
        suggestions=["Show my latest payouts", "How do payouts work?"],
    )


def _format_payout_amount(payout: Payout) -> str:
    return f"**{format_money(Money(payout.currency_id, payout.rounded_amount))}**"


def _format_day(instant: datetime) -> str:
    return format_date(timezone.localdate(instant))


def _describe_row(payout: Payout) -> str:
    day = _format_day(payout.created_at)
    return f"{_format_payout_amount(payout)}, created {day}, {payout.status}"


def _describe_payout(payout: Payout, subject: str) -> str:
    """`payout` carries the annotations of `get_payout`."""
    outcome = {
        PayoutStatus.PENDING: "It is **pending**.",
        PayoutStatus.FAILED: "It **failed**.",
        PayoutStatus.CREDITED: "It was **credited** to your trading account"
        + (f" on {_format_day(payout.credited_at)}." if payout.credited_at else "."),
    }[PayoutStatus(payout.status)]
    text = (
        f"{subject} is {_format_payout_amount(payout)}, created on "
        f"{_format_day(payout.created_at)}. {outcome}"
    )
    details = vars(payout)
    if details["commission_count"]:
        dates = Period(details["first_commission_date"], details["last_commission_date"])
        count = format_count(details["commission_count"], "commission")
        text += f" It covers {count} dated {format_date_range(dates)}."
    return text


def _describe_next_step(context: ToolContext, payout: Payout) -> str | None:
    if payout.status == PayoutStatus.CREDITED:
        return None
    contact = describe_support_contact()
    has_account = bool(context.partner.credit_account_id)
    if payout.status == PayoutStatus.PENDING:
        if not has_account:
            return MISSING_ACCOUNT_NOTE
        return (
            "You don’t need to do anything while the broker processes it. If it seems stuck, "
            f"send its reference to {contact}."
        )
    reason = "The broker gave no reason."
    if payout.failure_reason:
        reason = f"The broker’s reason: {quote_text(payout.failure_reason)}"
    return (
        f"{reason} The amount still counts as earned. {'Check' if has_account else 'Add'} your "
        f"trading account in Profile, then send the payout’s reference to {contact}."
    )
