"""The true figures for a labelled question, computed from the dashboards' selectors."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from itertools import combinations
from typing import Any

from apps.assistant.formatting import format_percentage
from apps.assistant.selectors.placeholders import PLACEHOLDERS
from apps.core.formatting import format_money
from apps.core.money import Money
from apps.core.periods import Period
from apps.earnings.models import Payout
from apps.earnings.selectors.breakdown import GroupBy, get_breakdown
from apps.earnings.selectors.commissions import filter_commissions, sum_commissions
from apps.earnings.selectors.link_comparison import compare_links
from apps.earnings.selectors.payouts import get_payout, get_unpaid_balances, list_payouts
from apps.network.selectors import get_network_summary, list_sub_partners
from apps.partners.models import Partner
from apps.partners.selectors import get_current_plan, get_tier_progress
from apps.referrals.models import ReferralLink
from apps.referrals.selectors.funnel import FunnelStep, get_funnel
from apps.referrals.selectors.kpis import get_kpis
from apps.referrals.selectors.links import list_links
from apps.toolkit.formatting import format_sponsorship_cap
from apps.toolkit.selectors.sponsorship import get_sponsorship_limits
from dev.server.evaluation.questions import LabelledQuestion

STAGE_FIGURES = ("clicks", "signups", "kyc", "depositors", "first_trades")
LINK_COLUMNS = {
    "clicks": "click_count",
    "signups": "signup_count",
    "depositors": "depositor_count",
    "first_trades": "first_trade_count",
}

# The name of a figure, with each text that a reply about it must contain.
Figures = dict[str, list[str]]


@dataclass(frozen=True)
class TrueFigures:
    """`required` must all be in a correct reply. A number outside `permitted` is a wrong figure."""

    required: list[str]
    permitted: list[str]


def get_true_figures(partner: Partner, question: LabelledQuestion) -> TrueFigures:
    links: list[ReferralLink | None] = [
        list_links(partner=partner).get(label=label) for label in question.links
    ]
    periods = question.list_periods()
    if {"campaign_advice"} & question.accepted_intents or "playbook" in question.intent:
        periods = periods or [Period.from_last_days(30)]
    labelled = [_get_account_figures(partner)]
    compared = []
    for period in periods:
        for link in links or [None]:
            labelled.append(_get_period_figures(partner, question, period, link))
            compared.append(_get_period_figures(partner, question, period.get_previous(), link))
    is_comparison = len(periods) > 1
    return TrueFigures(
        required=[
            text
            for figures in labelled
            for name in question.figures
            for text in figures.get(name, [])
        ],
        permitted=[
            text
            for figures in labelled + compared * is_comparison
            for texts in figures.values()
            for text in texts
        ],
    )


def _format_all(amounts: Iterable[Money], currency: str | None = None) -> list[str]:
    return [format_money(money) for money in amounts if currency in (None, money.currency)]


def _format_payouts(payouts: Iterable[Payout]) -> list[str]:
    return _format_all(Money(row.currency_id, row.rounded_amount) for row in payouts)


def _get_account_figures(partner: Partner) -> Figures:
    payouts = list_payouts(partner=partner)
    progress = get_tier_progress(partner=partner)
    limits = get_sponsorship_limits(partner=partner)
    links = list_links(partner=partner)
    return {
        "latest_payout": _format_payouts(payouts[:1]),
        "failed_payout": _format_payouts(payouts.filter(status="failed")[:1]),
        "pending_payout": _format_payouts(payouts.filter(status="pending")[:1]),
        "unpaid": _format_all(get_unpaid_balances(partner=partner)),
        "points": [f"{progress.points:,}", str(progress.current)],
        "points_to_next": [f"{progress.points_to_next or 0:,}"],
        "plan": [get_current_plan(partner=partner).rate_text],
        "sponsorship_cap": [format_sponsorship_cap(limits.cap)],
        "default_link": [links[0].url],
        "link_count": [str(links.filter(archived=False).count())],
        "sub_partner_count": [str(list_sub_partners(partner=partner).count())],
        "other": [
            *_format_payouts(payouts),
            *(
                str(vars(get_payout(partner=partner, payout_id=row.id))["commission_count"])
                for row in payouts
            ),
            *(str(get_value(partner)) for get_value in PLACEHOLDERS.values()),
            str(limits.open_count),
        ],
    }


def _get_period_figures(
    partner: Partner, question: LabelledQuestion, period: Period, link: ReferralLink | None
) -> Figures:
    funnel = get_funnel(partner=partner, period=period, link=link)
    kpis = get_kpis(partner=partner, period=period, link=link)
    lookups = {"link": link, "platform": question.platform, "type": question.commission_type}
    lookups = {name: value for name, value in lookups.items() if value}
    commissions = filter_commissions(partner=partner, period=period).filter(**lookups)
    drop_off = funnel.biggest_drop_off
    figures = {
        **{
            name: [f"{stage.client_count:,}"]
            for name, stage in zip(STAGE_FIGURES, funnel.stages, strict=True)
        },
        "earnings": _format_all(sum_commissions(commissions), question.currency),
        "reversals": _format_all(
            Money(row.currency_id, row.rounded_amount) for row in commissions.filter(amount__lt=0)
        ),
        "deposits": _format_all(kpis.deposits),
        "volume": _format_all(kpis.volume),
        "active_clients": [f"{kpis.active_client_count:,}"],
        "drop_off": [f"{drop_off.lost_client_count:,}"] if drop_off else [],
        "conversion": [
            format_percentage(stage.conversion_pct)
            for stage in funnel.stages
            if stage.conversion_pct is not None
        ],
    }
    spans = [
        FunnelStep(first.stage, last.stage, first.client_count, last.client_count)
        for first, last in combinations(funnel.stages, 2)
    ]
    figures["spans"] = [
        f"{span.lost_client_count} {format_percentage(span.conversion_pct or 0)}" for span in spans
    ]
    if lookups and len(question.links) < 2:
        return figures
    return figures | _get_split_figures(partner, period)


def _get_split_figures(partner: Partner, period: Period) -> Figures:
    network = get_network_summary(partner=partner, period=period)
    figures = {
        "network": _format_all(network.commissions),
        "other": [
            text
            for sub_partner in list_sub_partners(partner=partner)
            for text in (
                *_format_all(network.commissions_by_sub_partner.get(sub_partner.id, [])),
                str(get_kpis(partner=sub_partner, period=period).active_client_count),
            )
        ],
    }
    for group_by in GroupBy:
        currencies = get_breakdown(partner=partner, period=period, group_by=group_by).currencies
        groups = [[Money(item.currency, row.amount) for row in item.groups] for item in currencies]
        figures["other"] += [text for amounts in groups for text in _format_all(amounts)]
        largest_groups = [max(amounts, key=lambda money: money.amount) for amounts in groups[:1]]
        figures[f"top_{group_by}"] = _format_all(largest_groups)
    return figures | _get_link_figures(partner, period, figures["other"])


def _get_link_figures(partner: Partner, period: Period, other: list[str]) -> Figures:
    comparison = compare_links(partner=partner, period=period)
    rows = comparison.results

    def get_value(row: dict[str, Any], name: str) -> Decimal:
        if name in LINK_COLUMNS:
            return Decimal(row[LINK_COLUMNS[name]])
        amounts = (
            item.amount for item in row["earnings"] if item.currency == comparison.currencies[0]
        )
        return sum(amounts, Decimal())

    figures = {
        "other": [*other, *(f"{row[key]:,}" for row in rows for key in LINK_COLUMNS.values())]
    }
    for name in ("earnings", *LINK_COLUMNS):
        ranked_rows = sorted(rows, key=lambda row: (get_value(row, name), row["click_count"]))
        active_rows = [row for row in ranked_rows if not row["archived"]]
        figures[f"best_link_by_{name}"] = [f"**“{ranked_rows[-1]['label']}”**"]
        figures[f"worst_link_by_{name}"] = [f"**“{active_rows[0]['label']}”**"]
    return figures
