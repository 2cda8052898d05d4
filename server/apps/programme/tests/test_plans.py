import pytest

from apps.partners.models import Plan
from tests.clients import create_api_client
from tests.factories import PartnerFactory

pytestmark = pytest.mark.django_db


def fetch_plans(**partner_fields):
    return create_api_client(PartnerFactory(**partner_fields).user).get("/plans").json()


def list_plan_ids(**partner_fields):
    return [plan["id"] for plan in fetch_plans(**partner_fields)["results"]]


def test_plan_carries_its_rate_and_description():
    assert fetch_plans()["results"][0] == {
        "id": "revshare",
        "name": "Revenue share",
        "type": "revshare",
        "rateText": "Up to 45% of net revenue",
        "description": "Earn for as long as your clients trade.",
    }


def test_master_plan_is_hidden_from_partner_role():
    assert list_plan_ids(role="partner") == ["revshare", "turnover", "cpa"]


def test_master_plan_is_offered_to_master_role():
    assert list_plan_ids(role="master") == ["revshare", "turnover", "cpa", "master"]


@pytest.mark.parametrize(("country", "is_offered"), [("NG", True), ("ZA", False)])
def test_plan_with_countries_is_offered_only_there(country, is_offered):
    Plan.objects.filter(id="cpa").update(countries=["GH", "NG"])

    assert ("cpa" in list_plan_ids(country=country)) is is_offered


def test_current_plan_is_returned_after_it_is_withdrawn():
    Plan.objects.filter(id="cpa").update(countries=["GH"])

    assert fetch_plans(country="NG", plan_id="cpa")["currentPlan"]["id"] == "cpa"
