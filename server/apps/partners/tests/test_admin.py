import pytest

from apps.partners.models import Plan, TierRule
from tests.back_office import create_staff_client, submit_form

pytestmark = pytest.mark.django_db


def edit_silver(**changes):
    return submit_form(create_staff_client(), TierRule.objects.get(tier="silver"), **changes)


def edit_cpa(**changes):
    return submit_form(create_staff_client(), Plan.objects.get(id="cpa"), **changes)


def test_benefits_are_typed_one_on_each_line():
    edit_silver(benefits="Email, chat and phone\r\n\r\nRewards\r\n")

    assert TierRule.objects.get(tier="silver").benefits == ["Email, chat and phone", "Rewards"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("min_points", 0), ("min_points", 5000), ("min_points", ""), ("sponsorship_cap", -1)],
)
def test_tier_form_names_the_invalid_field(field, value):
    assert edit_silver(**{field: value}) == [field]


def test_plan_can_be_limited_to_countries():
    edit_cpa(countries=["DE", "FR"])

    assert Plan.objects.get(id="cpa").countries == ["DE", "FR"]


def test_clearing_the_countries_offers_the_plan_everywhere():
    edit_cpa(countries=["DE"])

    edit_cpa(countries=[])

    assert Plan.objects.get(id="cpa").countries == []


def test_plan_form_refuses_an_unknown_country():
    assert edit_cpa(countries=["XX"]) == ["countries"]
