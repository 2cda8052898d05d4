import pytest

from apps.partners.models import Programme, TierRule
from tests.clients import create_api_client
from tests.factories import PartnerFactory

pytestmark = pytest.mark.django_db


def fetch_tiers(**partner_fields):
    return create_api_client(PartnerFactory(**partner_fields).user).get("/tiers").json()


def test_lists_five_tiers_with_thresholds_and_caps():
    rules = fetch_tiers()["results"]

    assert [(rule["tier"], rule["minPoints"], rule["sponsorshipCap"]) for rule in rules] == [
        ("bronze", 0, "0.00"),
        ("silver", 1_000, "500.00"),
        ("gold", 5_000, "2000.00"),
        ("platinum", 20_000, "5000.00"),
        ("platinum_plus", 50_000, "15000.00"),
    ]


@pytest.mark.parametrize(
    ("points", "expected_tier", "expected_points_to_next"),
    [
        (0, "bronze", 1_000),
        (999, "bronze", 1),
        (1_000, "silver", 4_000),
        (4_999, "silver", 1),
        (5_000, "gold", 15_000),
        (19_999, "gold", 1),
        (20_000, "platinum", 30_000),
        (49_999, "platinum", 1),
        (50_000, "platinum_plus", None),
    ],
)
def test_tier_rises_at_its_threshold(points, expected_tier, expected_points_to_next):
    progress = fetch_tiers(tier_points=points)["progress"]

    assert progress["current"]["tier"] == expected_tier
    assert progress["pointsToNext"] == expected_points_to_next


def test_stored_tier_above_the_points_is_kept():
    assert fetch_tiers(tier="gold", tier_points=10)["progress"]["current"]["tier"] == "gold"


def test_top_tier_has_no_next_tier():
    assert fetch_tiers(tier="platinum_plus")["progress"]["next"] is None


def test_benefits_come_from_the_operator():
    TierRule.objects.filter(tier="bronze").update(benefits=["Weekly webinar"])

    assert fetch_tiers()["results"][0]["benefits"] == ["Weekly webinar"]


def test_points_text_comes_from_the_operator():
    Programme.objects.update(tier_points_text="One point per verified client.")

    assert fetch_tiers()["pointsText"] == "One point per verified client."
