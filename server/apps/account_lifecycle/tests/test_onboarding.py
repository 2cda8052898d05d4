import pytest

from apps.compliance.models import ClosedCountry, DisclosureAcknowledgement
from apps.partners.models import Partner, Plan
from apps.referrals.models import ReferralLink
from tests.clients import create_api_client, get_error
from tests.concurrency import run_concurrently
from tests.factories import PartnerFactory, UserFactory

PROFILE = {
    "displayName": "Amara Okafor",
    "country": "NG",
    "audience": "creator",
    "riskDisclosureVersion": 1,
}


@pytest.fixture
def onboard():
    api = create_api_client(UserFactory())
    return lambda **changes: api.put("/me", PROFILE | changes)


@pytest.fixture
def master():
    return PartnerFactory(role="master", invite_code="R4TK7QXM", display_name="Daniel Mensah")


def test_onboarding_creates_a_bronze_partner_on_revenue_share(onboard):
    partner = onboard().json()["partner"]

    assert (partner["tier"], partner["planId"], partner["role"]) == (
        "bronze",
        "revshare",
        "partner",
    )


def test_onboarding_creates_a_live_default_link(onboard):
    link = onboard().json()["partner"]["defaultLink"]

    assert link["url"].endswith(f"?ref={ReferralLink.objects.get().code}")


@pytest.mark.parametrize("field", PROFILE)
def test_onboarding_names_a_missing_field(field):
    body = {name: value for name, value in PROFILE.items() if name != field}

    assert get_error(create_api_client(UserFactory()).put("/me", body)) == (422, field, "required")


def test_onboarding_normalizes_typed_name_and_country(onboard):
    partner = onboard(displayName="  Amara \n Okafor ", country="ng").json()["partner"]

    assert (partner["displayName"], partner["country"]) == ("Amara Okafor", "NG")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "   "),
        ("displayName", "x" * 61),
        ("displayName", "A\x00"),
        ("country", "XX"),
        ("country", "56"),
        ("audience", "trader"),
        ("riskDisclosureVersion", 0),
    ],
)
def test_onboarding_refuses_an_invalid_value(onboard, field, value):
    assert get_error(onboard(**{field: value}))[:2] == (422, field)


def test_onboarding_ignores_fields_that_the_operator_sets(onboard):
    partner = onboard(role="master", tier="gold", audience="master_partner").json()["partner"]

    assert (partner["role"], partner["tier"]) == ("partner", "bronze")


def test_typed_invite_code_joins_the_master(onboard, master):
    assert onboard(inviteCode="r4tk 7qxm").json()["partner"]["masterName"] == "Daniel Mensah"


@pytest.mark.parametrize("invite_code", ["", "  ", None])
def test_empty_invite_code_means_no_master(onboard, invite_code):
    assert onboard(inviteCode=invite_code).json()["partner"]["masterName"] is None


def test_unknown_invite_code_creates_nothing(onboard):
    assert get_error(onboard(inviteCode="R4TK7QXM")) == (422, "inviteCode", "invalid_invite_code")
    assert not Partner.objects.exists()


def test_invite_code_of_an_ordinary_partner_is_refused(onboard, partner):
    assert get_error(onboard(inviteCode=partner.invite_code))[2] == "invalid_invite_code"


def test_closed_country_is_refused(onboard):
    ClosedCountry.objects.create(country="NG")

    assert get_error(onboard()) == (422, "country", "country_closed")


def test_first_offered_plan_replaces_unavailable_revenue_share(onboard):
    Plan.objects.filter(id="revshare").update(countries=["GH"])

    assert onboard().json()["partner"]["planId"] == "turnover"


def test_country_without_a_plan_is_refused(onboard):
    Plan.objects.update(countries=["GH"])

    assert get_error(onboard()) == (422, "country", "country_closed")


def test_repeated_onboarding_returns_the_same_partner(onboard, master):
    assert onboard(inviteCode="r4tk 7qxm").json() == onboard(inviteCode="r4tk 7qxm").json()


def test_concurrent_onboarding_creates_one_partner_and_link(committing_db):
    user = UserFactory()

    responses = run_concurrently([lambda: create_api_client(user).put("/me", PROFILE)] * 3)

    assert [response.status_code for response in responses] == [200] * 3
    assert (Partner.objects.count(), ReferralLink.objects.count()) == (1, 1)


def test_every_acknowledged_disclosure_version_is_kept(onboard):
    for version in (1, 2, 1):
        response = onboard(riskDisclosureVersion=version)

    assert sorted(DisclosureAcknowledgement.objects.values_list("version", flat=True)) == [1, 2]
    assert response.json()["partner"]["riskDisclosureVersion"] == 2
