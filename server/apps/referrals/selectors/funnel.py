from dataclasses import dataclass
from fractions import Fraction
from itertools import pairwise

from apps.core.money import round_amount
from apps.core.periods import Period
from apps.partners.models import Partner
from apps.referrals.models import EventStage, FunnelStage, ReferralLink
from apps.referrals.selectors.events import filter_by_period, filter_events, select_clients

MIN_CLIENTS_FOR_DROP_OFF = 10


@dataclass(frozen=True)
class StageCount:
    stage: FunnelStage
    client_count: int
    conversion_pct: float | None


@dataclass(frozen=True)
class FunnelStep:
    from_stage: FunnelStage
    to_stage: FunnelStage
    from_count: int
    to_count: int

    @property
    def lost_client_count(self) -> int:
        return self.from_count - self.to_count

    @property
    def conversion_pct(self) -> float | None:
        if self.from_count == 0:
            return None
        return float(round_amount(Fraction(100 * self.to_count, self.from_count), 2))


@dataclass(frozen=True)
class Funnel:
    period: Period
    stages: list[StageCount]
    biggest_drop_off: FunnelStep | None
    lowest_conversion: FunnelStep | None
    has_events: bool

    @property
    def weakest_step(self) -> FunnelStep | None:
        """The step with the lowest conversion, whether or not it also loses the most clients."""
        return self.lowest_conversion or self.biggest_drop_off


def get_funnel(*, partner: Partner, period: Period, link: ReferralLink | None = None) -> Funnel:
    events = filter_by_period(filter_events(partner=partner, link=link), period)
    counts = {stage: select_clients(events.filter(stage=stage)).count() for stage in FunnelStage}
    steps = [
        FunnelStep(earlier, later, counts[earlier], counts[later])
        for earlier, later in pairwise(FunnelStage)
    ]
    losing_steps = [
        step
        for step in steps
        if step.from_count >= MIN_CLIENTS_FOR_DROP_OFF and step.lost_client_count > 0
    ]
    # max() and min() return the first of equal items, so a tie goes to the earlier step.
    biggest = max(losing_steps, key=lambda step: step.lost_client_count, default=None)
    lowest = min(
        losing_steps, key=lambda step: Fraction(step.to_count, step.from_count), default=None
    )
    return Funnel(
        period=period,
        stages=[
            StageCount(FunnelStage.CLICK, counts[FunnelStage.CLICK], None),
            *(StageCount(step.to_stage, step.to_count, step.conversion_pct) for step in steps),
        ],
        biggest_drop_off=biggest,
        lowest_conversion=None if lowest == biggest else lowest,
        has_events=any(counts.values()) or events.filter(stage=EventStage.TRADE).exists(),
    )
