from datetime import timedelta

import pytest
from django.db import IntegrityError

from apps.compliance.models import ClosedCountry, DisclosureAcknowledgement, RiskWarning
from apps.compliance.selectors.warnings import GENERAL_WARNING
from apps.core.periods import get_current_date
from apps.partners.models import Plan

GENERAL_TEXTS = (GENERAL_WARNING.standard, GENERAL_WARNING.short)


def create_warning(days_to_review=30, country="NG", loss_percentage="71"):
    return RiskWarning.objects.create(
        country=country,
        standard_text="{percentage} of accounts lose money here.",
        short_text="{percentage} lose.",
        loss_percentage=loss_percentage,
        review_date=get_current_date() + timedelta(days=days_to_review),
    )


def fetch_texts(api):
    warning = api.get("/me").json()["riskWarning"]
    return warning["standard"], warning["short"]


def test_general_warning_has_no_figure():
    assert not any(character.isdigit() for character in "".join(GENERAL_TEXTS))


def test_country_without_a_warning_gets_the_general_one(api):
    create_warning(country="FR")

    assert fetch_texts(api) == GENERAL_TEXTS


@pytest.mark.parametrize(("stored", "shown"), [("70.00", "70%"), ("74.50", "74.5%"), ("0", "0%")])
def test_current_warning_carries_the_loss_percentage(api, stored, shown):
    create_warning(loss_percentage=stored)

    assert fetch_texts(api) == (f"{shown} of accounts lose money here.", f"{shown} lose.")


def test_warning_is_current_on_its_review_date(api):
    create_warning(days_to_review=0)

    assert fetch_texts(api)[1] == "71% lose."


def test_warning_past_its_review_date_gives_way_to_the_general_one(api):
    create_warning(days_to_review=-1)

    assert fetch_texts(api) == GENERAL_TEXTS


def test_current_warning_brings_its_offline_fallback(api):
    review_date = create_warning().review_date

    warning = api.get("/me").json()["riskWarning"]

    assert warning["reviewDate"] == review_date.isoformat()
    assert warning["general"] == vars(GENERAL_WARNING)


def test_placeholder_without_a_percentage_is_refused(db):
    with pytest.raises(IntegrityError, match="risk_warning_placeholder_has_percentage"):
        create_warning(loss_percentage=None)


def test_each_acknowledged_version_is_recorded_once(api, partner):
    for version in (1, 2, 2):
        api.put("/me", {"riskDisclosureVersion": version})

    acknowledgements = DisclosureAcknowledgement.objects.filter(partner=partner)
    assert sorted(acknowledgements.values_list("version", flat=True)) == [1, 2]


def test_older_app_does_not_lower_the_acknowledged_version(api):
    api.put("/me", {"riskDisclosureVersion": 2})

    account = api.put("/me", {"riskDisclosureVersion": 1}).json()

    assert account["partner"]["riskDisclosureVersion"] == 2


def test_country_list_marks_closed_countries(api):
    ClosedCountry.objects.create(country="US")

    countries = api.get("/countries").json()["results"]

    assert [country["code"] for country in countries if not country["signupOpen"]] == ["US"]


def test_country_list_closes_countries_without_a_plan_for_a_new_partner(api):
    Plan.objects.filter(requires_role="").update(countries=["GH"])

    countries = api.get("/countries").json()["results"]

    assert [country["code"] for country in countries if country["signupOpen"]] == ["GH"]
