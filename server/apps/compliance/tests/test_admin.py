from datetime import timedelta

import pytest
from django.contrib.admin.models import LogEntry
from django.utils import timezone
from django.utils.html import strip_tags

from apps.compliance.models import FeatureRule, RiskWarning
from apps.compliance.services import acknowledge_disclosure
from apps.core.periods import get_current_date
from tests.back_office import get_admin_url, submit_form
from tests.factories import PartnerFactory

pytestmark = pytest.mark.django_db


def read_page_text(client, row):
    return " ".join(strip_tags(client.get(get_admin_url(row, "change")).text).split())


def add_warning(staff, days_to_review=30, **changes):
    values = {
        "country": "NG",
        "standard_text": "{percentage} of accounts lose money.",
        "short_text": "{percentage} lose.",
        "loss_percentage": "71",
        "review_date": get_current_date() + timedelta(days=days_to_review),
    }
    return submit_form(staff, RiskWarning, **values | changes)


@pytest.mark.parametrize("country", ["NG", ""])
def test_added_rule_applies_to_the_next_request(staff, api, country):
    submit_form(staff, FeatureRule, country=country, feature="assistant")

    assert "assistant" not in api.get("/me").json()["enabledFeatures"]


@pytest.mark.parametrize("country", ["NG", ""])
def test_second_rule_for_a_country_and_feature_is_refused(staff, country):
    FeatureRule.objects.create(country=country, feature="assistant", enabled=True)

    assert submit_form(staff, FeatureRule, country=country, feature="assistant") == ["__all__"]


def test_rule_history_has_the_old_and_new_values(staff):
    rule = FeatureRule.objects.create(country="NG", feature="assistant", enabled=False)

    submit_form(staff, rule, enabled=True)

    assert LogEntry.objects.get().change_message == "Enabled: “False” → “True”."


def test_added_warning_reaches_the_partner(staff, api):
    add_warning(staff)

    assert api.get("/me").json()["riskWarning"]["short"] == "71% lose."


@pytest.mark.parametrize(
    ("field", "value"),
    [("short_text", "70% lose."), ("loss_percentage", ""), ("loss_percentage", "101")],
)
def test_warning_form_names_the_invalid_field(staff, field, value):
    assert add_warning(staff, **{field: value}) == [field]


def test_review_filter_lists_past_and_imminent_warnings(staff):
    for country, days_to_review in [("GH", -1), ("ZA", 14), ("NG", 15)]:
        add_warning(staff, days_to_review, country=country)

    response = staff.get(get_admin_url(RiskWarning, "changelist"), {"review": "due"})

    assert [warning.country for warning in response.context["cl"].result_list] == ["GH", "ZA"]


def test_partner_page_explains_each_feature(staff, partner):
    FeatureRule.objects.create(country="NG", feature="sponsorship", enabled=False)

    assert "Sponsorship Off Country rule: Nigeria" in read_page_text(staff, partner)


def test_partner_page_lists_acknowledgements(staff, partner):
    acknowledge_disclosure(partner=partner, version=7301)

    assert "7301" in read_page_text(staff, partner)


def test_status_change_reaches_the_partner(staff, api, partner):
    submit_form(staff, partner, status="suspended")

    assert api.get("/me").json()["partner"]["status"] == "suspended"


def test_staff_cannot_change_the_trading_account(staff, api, partner):
    submit_form(staff, partner, credit_account_id="CR1")

    assert api.get("/me").json()["partner"]["creditAccountId"] is None


def test_deleted_partner_is_read_only(staff):
    partner = PartnerFactory(user=None, display_name="", country="", deleted_at=timezone.now())

    assert staff.get(get_admin_url(partner, "change")).context["has_change_permission"] is False


def test_partner_can_be_given_a_master(staff, partner):
    assert submit_form(staff, partner, master=PartnerFactory(role="master").id) == []


def test_master_must_have_the_master_role(staff, partner):
    assert submit_form(staff, partner, master=PartnerFactory().id) == ["master"]


def test_master_with_sub_partners_cannot_be_given_a_master(staff):
    master = PartnerFactory(master=PartnerFactory(role="master")).master

    assert submit_form(staff, master, master=PartnerFactory(role="master").id) == ["master"]
