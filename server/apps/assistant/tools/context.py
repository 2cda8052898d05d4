from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property
from uuid import UUID

from django.db.models import QuerySet

from apps.assistant.models import HelpArticle
from apps.assistant.selectors.articles import list_visible_articles
from apps.compliance.models import Feature
from apps.compliance.selectors.features import list_enabled_features
from apps.core.periods import MAX_PERIOD_DAYS, Period, PeriodPreset
from apps.earnings.models import CommissionType, PayoutStatus
from apps.earnings.selectors.breakdown import GroupBy
from apps.earnings.selectors.commissions import filter_commissions
from apps.network.selectors import list_sub_partners
from apps.partners.models import Partner, Tier
from apps.partners.selectors import get_programme
from apps.referrals.models import ReferralLink
from apps.referrals.selectors.links import list_links


class Metric(StrEnum):
    EARNINGS = "earnings"
    CLICKS = "clicks"
    SIGNUPS = "signups"
    KYC = "kyc"
    DEPOSITS = "deposits"
    FIRST_TRADES = "first_trades"
    ACTIVE_CLIENTS = "active_clients"
    VOLUME = "volume"
    CONVERSION = "conversion"


class Order(StrEnum):
    BEST = "best"
    WORST = "worst"


@dataclass(frozen=True)
class Filters:
    """The arguments of every tool. Several periods, links or platforms are compared."""

    periods: tuple[Period, ...] = ()
    compare_with_previous: bool = False
    links: tuple[ReferralLink, ...] = ()
    platforms: tuple[str, ...] = ()
    commission_types: tuple[CommissionType, ...] = ()
    currency: str | None = None
    group_by: GroupBy | None = None
    metrics: tuple[Metric, ...] = ()
    order: Order | None = None
    payout_id: UUID | None = None
    payout_status: PayoutStatus | None = None
    tier: Tier | None = None
    sub_partner_ids: tuple[UUID, ...] = ()
    is_about_timing: bool = False
    query: str = ""

    def list_periods(self, default: PeriodPreset) -> list[Period]:
        periods = list(self.periods) or [Period.from_preset(default)]
        if self.compare_with_previous and len(periods) == 1:
            periods.append(periods[0].get_previous())
        return periods


class ToolContext:
    """The signed-in partner. No tool takes a partner from its arguments."""

    def __init__(self, partner: Partner) -> None:
        self.partner = partner

    @cached_property
    def features(self) -> list[Feature]:
        return list_enabled_features(partner=self.partner)

    @cached_property
    def links(self) -> list[ReferralLink]:
        return list(list_links(partner=self.partner))

    @cached_property
    def platforms(self) -> list[str]:
        period = Period.from_last_days(MAX_PERIOD_DAYS)
        commissions = filter_commissions(partner=self.partner, period=period)
        return sorted(commissions.values_list("platform", flat=True).distinct())

    @cached_property
    def sub_partner_names(self) -> dict[UUID, str]:
        if Feature.NETWORK not in self.features:
            return {}
        return dict(list_sub_partners(partner=self.partner).values_list("id", "display_name"))

    @cached_property
    def support_email(self) -> str:
        return get_programme().support_email

    @cached_property
    def articles(self) -> QuerySet[HelpArticle]:
        return list_visible_articles(partner=self.partner, features=self.features)
