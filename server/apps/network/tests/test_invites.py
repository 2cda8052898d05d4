import pytest
from pytest_django.asserts import assertContains, assertNotContains

from apps.compliance.models import FeatureRule
from apps.compliance.selectors.warnings import GENERAL_WARNING
from apps.network.invites import find_inviting_master
from apps.partners.models import Partner, Programme

pytestmark = pytest.mark.usefixtures("partner")

INVITE_PATH = "/invite/R4TK7QXM"


def test_network_returns_the_code_and_the_public_link(api, settings):
    settings.PUBLIC_URL = "https://partners.example"

    assert api.get("/network").json()["invite"] == {
        "code": "R4TK7QXM",
        "url": "https://partners.example/invite/R4TK7QXM",
    }


def test_suspended_master_keeps_the_network_without_an_invite(api):
    Partner.objects.update(status="suspended")

    assert api.get("/network").json()["invite"] is None


@pytest.mark.parametrize("typed_code", ["R4TK7QXM", "r4tk 7qxm", " R4TK-7QXM."])
def test_code_is_read_as_typed(partner, typed_code):
    assert find_inviting_master(invite_code=typed_code) == partner


@pytest.mark.parametrize(
    ("change", "is_valid"),
    [
        ({"status": "under_review"}, True),
        ({"status": "suspended"}, False),
        ({"role": "partner"}, False),
    ],
)
def test_code_is_valid_only_for_a_master_who_is_not_suspended(change, is_valid):
    Partner.objects.update(**change)

    assert (find_inviting_master(invite_code="R4TK7QXM") is not None) is is_valid


def test_code_of_a_sub_partner_is_invalid_even_with_master_role(create_sub_partner):
    sub_partner = create_sub_partner(role="master")

    assert find_inviting_master(invite_code=sub_partner.invite_code) is None


def test_code_is_invalid_where_the_network_flag_is_off(partner):
    FeatureRule.objects.create(country=partner.country, feature="network", enabled=False)

    assert find_inviting_master(invite_code="R4TK7QXM") is None


def test_page_names_the_master(client):
    assertContains(client.get(INVITE_PATH), "Daniel Mensah invited you")


def test_page_opens_the_app_with_the_normalised_code(client, settings):
    settings.APP_LINK_PREFIX = "com.tributary.partners://"

    response = client.get("/invite/r4tk7qxm")

    assertContains(response, 'href="com.tributary.partners://invite?code=R4TK7QXM"')


def test_page_links_to_the_configured_stores_only(client):
    Programme.objects.update(app_store_url="https://apps.example/tributary")

    response = client.get(INVITE_PATH)

    assertContains(response, 'href="https://apps.example/tributary"')
    assertNotContains(response, "Google Play")


def test_page_carries_the_risk_warning(client):
    assertContains(client.get(INVITE_PATH), GENERAL_WARNING.standard)


def test_page_escapes_the_name_of_the_master(client):
    Partner.objects.update(display_name='"><script>')

    assertNotContains(client.get(INVITE_PATH), "<script>")


def test_page_of_an_invalid_code_equals_the_page_of_an_unknown_code(client):
    Partner.objects.update(role="partner")

    response = client.get(INVITE_PATH)

    assertContains(response, "This invite isn’t available", status_code=404)
    assert response.content == client.get("/invite/AAAAAAAA").content
