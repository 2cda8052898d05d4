"""Plausible funnel events, commissions and payouts, relative to today."""

import uuid
from collections import defaultdict
from datetime import date, datetime, timedelta
from decimal import Decimal
from random import Random

from django.utils import timezone

from apps.core.periods import get_current_date, get_day_start, get_month_start
from apps.earnings.models import Commission, CommissionType, Payout, PayoutStatus
from apps.partners.models import Partner
from apps.referrals.models import EventStage, FunnelEvent, FunnelStage, ReferralLink

PLATFORMS = ["MT5", "cTrader", "Web Trader", "Options"]
STEP_RATES = [0.24, 0.55, 0.7, 0.8]


def generate_external_id() -> str:
    return uuid.uuid4().hex[:12].upper()


def generate_amount(random: Random, minimum: float, maximum: float) -> Decimal:
    return Decimal(round(random.uniform(minimum, maximum) * 100)).scaleb(-2)


def list_past_days(day_count: int) -> list[date]:
    return [get_current_date() - timedelta(days=age) for age in reversed(range(day_count))]


def get_day_weight(day: date, day_count: int) -> float:
    """Business grows over the history and halves at weekends."""
    growth = 1 - 0.6 * (get_current_date() - day).days / max(day_count, 365)
    return growth * (0.45 if day.weekday() >= 5 else 1)


def build_event(link: ReferralLink, client_ref: str, stage: str, at: datetime) -> FunnelEvent:
    return FunnelEvent(
        external_id=generate_external_id(),
        partner_id=link.partner_id,
        link=link,
        client_ref=client_ref,
        stage=stage,
        at=at,
    )


def create_exact_funnel(link: ReferralLink, client_counts: list[int]) -> None:
    events = []
    for stage, client_count in zip(FunnelStage, client_counts, strict=True):
        for index in range(client_count):
            at = timezone.now() - timedelta(days=1 + index % 20)
            event = build_event(link, f"client-{index}", stage, at)
            if stage in (FunnelStage.DEPOSIT, FunnelStage.FIRST_TRADE):
                event.amount, event.currency_id = Decimal(250 * (index + 1)), "USD"
            events.append(event)
    FunnelEvent.objects.bulk_create(events)


def create_events(
    random: Random, links: list[ReferralLink], *, day_count: int, daily_clicks: int
) -> None:
    weights = [1 / (index + 1) for index in range(len(links))]
    events: list[FunnelEvent] = []
    for day in list_past_days(day_count):
        click_count = round(
            daily_clicks * get_day_weight(day, day_count) * random.uniform(0.7, 1.3)
        )
        for link in random.choices(links, weights, k=click_count):
            at = get_day_start(day) + timedelta(hours=random.uniform(0, 24))
            events += _build_client_events(random, link, at)
    now = timezone.now()
    FunnelEvent.objects.bulk_create([event for event in events if event.at <= now], batch_size=2000)


def _build_client_events(random: Random, link: ReferralLink, at: datetime) -> list[FunnelEvent]:
    stages: list[str] = [FunnelStage.CLICK]
    for stage, rate in zip(FunnelStage.values[1:], STEP_RATES, strict=True):
        if random.random() > rate:
            break
        stages.append(stage)
    if stages[-1] == FunnelStage.FIRST_TRADE:
        stages += [EventStage.TRADE] * random.randint(0, 5)

    client_ref = generate_external_id()
    currency = "EUR" if random.random() < 0.15 else "USD"
    events = []
    for stage in stages:
        event = build_event(link, client_ref, stage, at)
        if stage in (EventStage.DEPOSIT, EventStage.FIRST_TRADE, EventStage.TRADE):
            maximum = 600 if stage == EventStage.DEPOSIT else 4000
            event.amount, event.currency_id = generate_amount(random, 50, maximum), currency
            event.platform = random.choice(PLATFORMS)
        events.append(event)
        at += timedelta(hours=random.uniform(0, 240 if stage in stages[4:] else 14))
    return events


def create_commissions(
    random: Random, links: list[ReferralLink], *, day_count: int, scale: float = 1
) -> None:
    # Type, currency, chance per day, smallest and largest amount.
    patterns = [
        (CommissionType.REVSHARE, "USD", 1, 25, 55),
        (CommissionType.REVSHARE, "USD", 1, 15, 45),
        (CommissionType.TURNOVER, "USD", 1, 20, 50),
        (CommissionType.CPA, "USD", 0.4, 30, 40),
        (CommissionType.REVSHARE, "EUR", 0.5, 6, 20),
    ]
    weights = [1 / (index + 1) for index in range(len(links))]
    commissions = []
    for day in list_past_days(day_count):
        weight = scale * get_day_weight(day, day_count)
        commissions += [
            Commission(
                external_id=generate_external_id(),
                partner_id=links[0].partner_id,
                link=random.choices(links, weights)[0],
                type=commission_type,
                platform=random.choices(PLATFORMS, [5, 3, 2, 1])[0],
                amount=generate_amount(random, minimum * weight, maximum * weight),
                currency_id=currency,
                period_date=day,
            )
            for commission_type, currency, chance, minimum, maximum in patterns
            if random.random() <= chance
        ]
    Commission.objects.bulk_create(commissions)


def create_commission(partner: Partner, *, days_ago: int, **fields: object) -> None:
    Commission.objects.create(
        external_id=generate_external_id(),
        partner=partner,
        period_date=get_current_date() - timedelta(days=days_ago),
        **{"type": CommissionType.REVSHARE, "platform": "MT5", "currency_id": "USD", **fields},
    )


def create_payouts(partner: Partner) -> None:
    """Pay each past month. The latest USD payout is pending and the latest EUR one failed."""
    this_month = get_month_start(get_current_date())
    commissions_by_payout: dict[tuple[date, str], list[Commission]] = defaultdict(list)
    for commission in Commission.objects.filter(partner=partner, period_date__lt=this_month):
        payout_date = get_month_start(commission.period_date, 1)
        commissions_by_payout[payout_date, commission.currency_id].append(commission)

    for (payout_date, currency), commissions in commissions_by_payout.items():
        created_at = get_day_start(payout_date) + timedelta(hours=6, minutes=currency == "USD")
        payout = Payout(
            external_id=generate_external_id(),
            partner=partner,
            amount=sum((commission.amount for commission in commissions), Decimal()),
            currency_id=currency,
            status=PayoutStatus.PENDING,
            account_id_last4=(partner.credit_account_id or "")[-4:],
            created_at=min(created_at, timezone.now()),
        )
        if payout_date < this_month:
            payout.status = PayoutStatus.CREDITED
            payout.credited_at = created_at + timedelta(hours=3, minutes=12)
        elif currency == "EUR":
            payout.status = PayoutStatus.FAILED
            payout.failure_reason = "Your trading account has no euro wallet."
        payout.save()
        Commission.objects.filter(id__in=[row.id for row in commissions]).update(payout=payout)
