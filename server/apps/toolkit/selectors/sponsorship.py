from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from apps.core.periods import get_current_date
from apps.partners.models import Partner, Tier, TierRule
from apps.partners.selectors import get_tier_progress, list_tier_rules
from apps.toolkit.models import OPEN_STATUSES, SPONSORSHIP_CURRENCY, SponsorshipRequest

MAX_OPEN_SPONSORSHIPS = 3
MIN_NOTICE_DAYS = 14


@dataclass(frozen=True)
class SponsorshipLimits:
    """`upgrade` is the lowest tier above `tier` with a higher cap."""

    tier: Tier
    cap: Decimal
    upgrade: TierRule | None
    open_count: int
    earliest_event_date: date
    currency: str = SPONSORSHIP_CURRENCY
    max_open_count: int = MAX_OPEN_SPONSORSHIPS
    min_notice_days: int = MIN_NOTICE_DAYS

    @property
    def is_locked(self) -> bool:
        return self.cap <= 0


def list_sponsorship_requests(*, partner: Partner) -> QuerySet[SponsorshipRequest]:
    return SponsorshipRequest.objects.filter(partner=partner)


def get_sponsorship_request(*, partner: Partner, request_id: UUID) -> SponsorshipRequest:
    return get_object_or_404(list_sponsorship_requests(partner=partner), id=request_id)


def get_sponsorship_limits(*, partner: Partner) -> SponsorshipLimits:
    rules = list_tier_rules()
    current_rule = get_tier_progress(partner=partner, rules=rules).current
    higher_rules = rules[rules.index(current_rule) + 1 :]
    cap = current_rule.sponsorship_cap
    open_requests = list_sponsorship_requests(partner=partner).filter(status__in=OPEN_STATUSES)
    return SponsorshipLimits(
        tier=Tier(current_rule.tier),
        cap=cap,
        upgrade=next((rule for rule in higher_rules if rule.sponsorship_cap > cap), None),
        open_count=open_requests.count(),
        earliest_event_date=get_current_date() + timedelta(days=MIN_NOTICE_DAYS),
    )
