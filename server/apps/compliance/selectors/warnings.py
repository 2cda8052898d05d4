from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import Max, QuerySet

from apps.compliance.models import PERCENTAGE_PLACEHOLDER, DisclosureAcknowledgement, RiskWarning
from apps.core.periods import get_current_date
from apps.partners.models import Partner

REVIEW_NOTICE_DAYS = 14


@dataclass(frozen=True)
class WarningText:
    standard: str
    short: str


@dataclass(frozen=True)
class PromotionalWarning(WarningText):
    """`general` replaces the text after `review_date`, also on a phone that is offline by then."""

    review_date: date | None
    general: WarningText


GENERAL_WARNING = WarningText(
    standard=(
        "Trading carries a high risk of losing money and is not suitable for everyone. "
        "Only trade with money you can afford to lose."
    ),
    short="Trading is risky. You can lose money.",
)


def get_promotional_warning(*, country: str) -> PromotionalWarning:
    current_warnings = RiskWarning.objects.filter(review_date__gte=get_current_date())
    warning = current_warnings.filter(country=country).first()
    if warning is None:
        return PromotionalWarning(
            GENERAL_WARNING.standard, GENERAL_WARNING.short, None, GENERAL_WARNING
        )
    return PromotionalWarning(
        standard=_insert_percentage(warning.standard_text, warning),
        short=_insert_percentage(warning.short_text, warning),
        review_date=warning.review_date,
        general=GENERAL_WARNING,
    )


def get_review_deadline() -> date:
    """A warning whose review date is this date or earlier is due for review."""
    return get_current_date() + timedelta(days=REVIEW_NOTICE_DAYS)


def filter_due_for_review(warnings: QuerySet[RiskWarning]) -> QuerySet[RiskWarning]:
    return warnings.filter(review_date__lte=get_review_deadline())


def get_acknowledged_version(*, partner: Partner) -> int:
    acknowledgements = DisclosureAcknowledgement.objects.filter(partner=partner)
    version: int = acknowledgements.aggregate(latest=Max("version", default=0))["latest"]
    return version


def _insert_percentage(text: str, warning: RiskWarning) -> str:
    if warning.loss_percentage is None:
        return text
    return text.replace(PERCENTAGE_PLACEHOLDER, f"{warning.loss_percentage.normalize():f}%")
