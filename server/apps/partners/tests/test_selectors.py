from datetime import timedelta

import pytest

from apps.core.periods import get_current_date
from apps.partners.models import Plan
from apps.partners.selectors import get_current_plan, get_tier_progress, list_offered_plans
from tests.clients import create_api_client, get_error
from tests.factories import PartnerFactory, UserFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("stored_tier", "points", "expected_tier", "points_to_next"),
    [
        ("bronze", 999, "bronze", 1),
        ("bronze", 1000, "silver", 4000),
        ("gold", 10, "gold", 19_990),
        ("silver", 50_000, "platinum_plus", None),
    ],
)
def test_tier_is_the_higher_of_stored_and_earned(
    stored_tier, points, expected_tier, points_to_next
):
    progress = get_tier_progress(partner=PartnerFactory(tier=stored_tier, tier_points=points))

    assert (progress.current.tier, progress.points_to_next) == (expected_tier, points_to_next)


@pytest.mark.parametrize(("days_ahead", "expected_plan"), [(1, "revshare"), (0, "cpa")])
def test_plan_switch_is_in_force_from_its_date(days_ahead, expected_plan):
    effective_date = get_current_date() + timedelta(days=days_ahead)
    partner = PartnerFactory(pending_plan_id="cpa", pending_plan_from=effective_date)

    assert get_current_plan(partner=partner).id == expected_plan


@pytest.mark.parametrize(
    ("country", "role", "expected_plans"),
    [
        ("NG", "partner", ["revshare", "turnover"]),
        ("DE", "partner", ["revshare", "turnover", "cpa"]),
        ("NG", "master", ["revshare", "turnover", "master"]),
    ],
)
def test_offered_plans_follow_country_and_role(country, role, expected_plans):
    Plan.objects.filter(id="cpa").update(countries=["DE", "FR"])

    assert [plan.id for plan in list_offered_plans(country=country, role=role)] == expected_plans


def test_partner_route_requires_onboarding():
    response = create_api_client(UserFactory()).get("/funnel")

    assert get_error(response) == (403, None, "onboarding_required")
