import pytest

from apps.compliance.models import Feature, FeatureRule
from apps.compliance.selectors.features import resolve_features
from tests.clients import create_api_client, get_error
from tests.factories import PartnerFactory

# The statuses and roles that may have each feature. A new feature needs a row here.
ELIGIBILITY = {
    "link_sharing": ({"active", "under_review"}, {"partner", "master"}),
    "plan_switch": ({"active"}, {"partner", "master"}),
    "content_feed": ({"active", "under_review", "suspended"}, {"partner", "master"}),
    "white_label": ({"active"}, {"partner", "master"}),
    "sponsorship": ({"active"}, {"partner", "master"}),
    "network": ({"active", "under_review", "suspended"}, {"master"}),
    "assistant": ({"active", "under_review", "suspended"}, {"partner", "master"}),
}
# The programme default, the country's rule (None where there is no row), and the outcome.
RULE_OUTCOMES = [
    (None, None, True),
    (None, False, False),
    (None, True, True),
    (False, None, False),
    (False, False, False),
    (False, True, True),
    (True, None, True),
    (True, False, False),
    (True, True, True),
]

pytestmark = pytest.mark.django_db


def fetch_features(partner):
    return set(create_api_client(partner.user).get("/me").json()["enabledFeatures"])


@pytest.mark.parametrize("role", ["partner", "master"])
@pytest.mark.parametrize("status", ["active", "under_review", "suspended"])
@pytest.mark.parametrize(("programme_default", "country_rule", "is_allowed"), RULE_OUTCOMES)
def test_every_feature_follows_rules_status_and_role(
    programme_default, country_rule, is_allowed, status, role
):
    partner = PartnerFactory(status=status, role=role)
    FeatureRule.objects.bulk_create(
        FeatureRule(country=country, feature=feature, enabled=enabled)
        for country, enabled in [(partner.country, country_rule), ("", programme_default)]
        if enabled is not None
        for feature in Feature
    )

    assert fetch_features(partner) == {
        feature
        for feature, (statuses, roles) in ELIGIBILITY.items()
        if is_allowed and status in statuses and role in roles
    }


@pytest.mark.parametrize("feature", Feature)
def test_rule_affects_only_its_feature(feature):
    master = PartnerFactory(role="master")
    FeatureRule.objects.create(country=master.country, feature=feature, enabled=False)

    assert fetch_features(master) == set(ELIGIBILITY) - {feature}


def test_rule_affects_only_its_country():
    FeatureRule.objects.create(country="FR", feature="assistant", enabled=False)

    assert "assistant" in fetch_features(PartnerFactory(country="NG"))


def test_sub_partner_cannot_have_a_network():
    sub_partner = PartnerFactory(role="master", master=PartnerFactory(role="master"))

    assert "network" not in fetch_features(sub_partner)


def test_decision_names_what_decided_it():
    FeatureRule.objects.create(country="FR", feature="content_feed", enabled=False)

    decisions = resolve_features(partner=PartnerFactory(country="FR", status="under_review"))

    reasons = {decision.feature: decision.reason for decision in decisions}
    assert reasons["link_sharing"] == "Programme default"
    assert reasons["content_feed"] == "Country rule: France"
    assert reasons["plan_switch"] == "Account status: Under Review"
    assert reasons["network"] == "Role: not a master"


def test_suspended_partner_cannot_create_a_link():
    api = create_api_client(PartnerFactory(status="suspended").user)

    assert get_error(api.post("/links", {"label": "New"})) == (403, None, "feature_unavailable")


def test_suspended_partner_gets_no_link_to_share():
    api = create_api_client(PartnerFactory(status="suspended").user)

    assert api.get("/me").json()["partner"]["defaultLink"] is None
