from dataclasses import dataclass

from django.db.models import QuerySet, Sum

from apps.core.money import Money
from apps.core.periods import Period
from apps.core.selectors import get_decimal_places_by_currency, round_totals
from apps.partners.models import Partner
from apps.referrals.models import EventStage, FunnelEvent, ReferralLink
from apps.referrals.selectors.events import filter_by_period, filter_events, select_clients

ACTIVE_CLIENT_DAYS = 30
TRADE_STAGES = [EventStage.FIRST_TRADE, EventStage.TRADE]


@dataclass(frozen=True)
class PeriodKpis:
    period: Period
    first_time_trader_count: int
    deposits: list[Money]
    volume: list[Money]


@dataclass(frozen=True)
class Kpis(PeriodKpis):
    active_client_count: int
    previous_period: PeriodKpis


def filter_active_client_events(events: QuerySet[FunnelEvent]) -> QuerySet[FunnelEvent]:
    recent_events = filter_by_period(events, Period.from_last_days(ACTIVE_CLIENT_DAYS))
    return recent_events.filter(stage__in=TRADE_STAGES)


def get_kpis(*, partner: Partner, period: Period, link: ReferralLink | None = None) -> Kpis:
    events = filter_events(partner=partner, link=link)
    decimal_places = get_decimal_places_by_currency()
    return Kpis(
        **vars(_get_period_kpis(events, period, decimal_places)),
        active_client_count=select_clients(filter_active_client_events(events)).count(),
        previous_period=_get_period_kpis(events, period.get_previous(), decimal_places),
    )


def _get_period_kpis(
    all_events: QuerySet[FunnelEvent], period: Period, decimal_places: dict[str, int]
) -> PeriodKpis:
    events = filter_by_period(all_events, period)
    return PeriodKpis(
        period=period,
        first_time_trader_count=select_clients(events.filter(stage=EventStage.FIRST_TRADE)).count(),
        deposits=_sum_amounts(events.filter(stage=EventStage.DEPOSIT), decimal_places),
        volume=_sum_amounts(events.filter(stage__in=TRADE_STAGES), decimal_places),
    )


def _sum_amounts(events: QuerySet[FunnelEvent], decimal_places: dict[str, int]) -> list[Money]:
    totals = events.filter(amount__isnull=False).values_list("currency").annotate(Sum("amount"))
    return round_totals(dict(totals), decimal_places)
