from datetime import timedelta
from decimal import Decimal

from apps.compliance.models import ClosedCountry, Feature, FeatureRule, RiskWarning
from apps.core.periods import get_current_date
from apps.partners.models import Programme

RESTRICTED_COUNTRY = "FR"
CLOSED_COUNTRY = "US"


def seed_programme() -> None:
    """Create the operator's contact, country rules and warnings. The figures are samples."""
    Programme.objects.update(
        support_email="partners@broker.example",
        app_store_url="https://apps.example/tributary",
        play_store_url="https://play.example/tributary",
    )
    FeatureRule.objects.bulk_create(
        FeatureRule(country=RESTRICTED_COUNTRY, feature=feature, enabled=False, note="Sample rule")
        for feature in (Feature.LINK_SHARING, Feature.CONTENT_FEED, Feature.SPONSORSHIP)
    )
    ClosedCountry.objects.create(country=CLOSED_COUNTRY, note="Sample rule")
    for country, days_to_review in [("NG", 365), ("ZA", 10), ("GH", -5)]:
        RiskWarning.objects.create(
            country=country,
            standard_text=(
                "Leveraged products can lose you money quickly. {percentage} of retail accounts "
                "lose money with this broker. Make sure you understand the risk and can afford it."
            ),
            short_text="{percentage} of retail accounts lose money.",
            loss_percentage=Decimal(71),
            review_date=get_current_date() + timedelta(days=days_to_review),
        )
