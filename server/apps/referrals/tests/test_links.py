import re
from functools import partial

import pytest

from apps.referrals import services
from apps.referrals.models import ReferralLink
from tests.clients import create_api_client, get_error
from tests.concurrency import run_concurrently
from tests.factories import FunnelEventFactory, LinkFactory, PartnerFactory


def create_link(api, idempotency_key=None, **body):
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return api.post("/links", {"label": "YouTube", **body}, headers=headers)


def list_links(api):
    return api.get("/links").json()["results"]


def list_default_ids(api):
    return [link["id"] for link in list_links(api) if link["isDefault"]]


def test_new_link_has_a_base32_code(api):
    assert re.fullmatch("[A-Z2-7]{10}", create_link(api).json()["code"])


@pytest.mark.parametrize(
    ("landing_url", "expected"),
    [
        ("https://broker.example/", "https://broker.example/?ref=CODE"),
        (
            "https://broker.example/s?promo&lang=es#form",
            "https://broker.example/s?promo&lang=es&ref=CODE#form",
        ),
        ("https://broker.example/?ref=OLD&a=%20b", "https://broker.example/?a=%20b&ref=CODE"),
    ],
)
def test_url_keeps_the_landing_address(settings, landing_url, expected):
    settings.LANDING_URL = landing_url

    assert ReferralLink(code="CODE").url == expected


@pytest.mark.parametrize("label", ["x" * 40, "😀" * 40, "قناة التداول", "<b>Q4</b> 'a' \\ 100%"])
def test_label_is_stored_as_typed(api, label):
    create_link(api, label=label)

    assert label in [link["label"] for link in list_links(api)]


def test_pasted_white_space_is_collapsed(api):
    assert create_link(api, label="  Gold\n guide ").json()["label"] == "Gold guide"


@pytest.mark.parametrize(
    ("label", "code"),
    [
        ("", "blank"),
        (" \n", "blank"),
        (None, "null"),
        ("x" * 41, "max_length"),
        ("a\x00b", "null_characters_not_allowed"),
    ],
)
def test_invalid_label_is_refused(api, label, code):
    assert get_error(create_link(api, label=label)) == (422, "label", code)


def test_blank_campaign_clears_the_campaign(api, partner):
    link = LinkFactory(partner=partner, campaign="summer")

    assert api.patch(f"/links/{link.id}", {"campaign": " "}).json()["campaign"] is None


def test_rename_keeps_the_other_fields(api, partner):
    link = LinkFactory(partner=partner, campaign="summer", archived=True)

    body = api.patch(f"/links/{link.id}", {"label": "Renamed"}).json()

    assert (body["code"], body["campaign"], body["archived"]) == (link.code, "summer", True)


def test_list_has_the_default_link_first_and_then_the_newest(api, link):
    older_id, newer_id = (create_link(api).json()["id"] for _ in range(2))

    assert [row["id"] for row in list_links(api)] == [str(link.id), newer_id, older_id]


def test_repeat_clicks_count_once_in_the_link_row(api, link):
    FunnelEventFactory.create_batch(4, link=link, client_ref="same-client")
    FunnelEventFactory.create_batch(2, link=link, stage="signup")

    (row,) = list_links(api)

    assert (row["clickCount"], row["signupCount"]) == (1, 2)


def test_archived_link_keeps_its_history(api, partner):
    link = LinkFactory(partner=partner)
    FunnelEventFactory(link=link)

    assert api.patch(f"/links/{link.id}", {"archived": True}).json()["clickCount"] == 1


def test_archived_link_can_be_restored(api, partner):
    link = LinkFactory(partner=partner, archived=True)

    assert api.patch(f"/links/{link.id}", {"archived": False}).json()["archived"] is False


def test_new_default_replaces_the_old_one(api, partner):
    link = LinkFactory(partner=partner)

    api.patch(f"/links/{link.id}", {"isDefault": True})

    assert list_default_ids(api) == [str(link.id)]


@pytest.mark.parametrize(("field", "value"), [("archived", True), ("isDefault", False)])
def test_default_link_needs_a_replacement_first(api, link, field, value):
    response = api.patch(f"/links/{link.id}", {field: value})

    assert get_error(response) == (422, field, "default_link_required")


def test_archived_link_cannot_become_the_default(api, partner):
    link = LinkFactory(partner=partner, archived=True)

    response = api.patch(f"/links/{link.id}", {"isDefault": True})

    assert get_error(response) == (422, "isDefault", "link_archived")


def test_partner_can_have_1000_links_and_no_more(api, partner):
    ReferralLink.objects.bulk_create(LinkFactory.build_batch(998, partner=partner))

    assert create_link(api).status_code == 201
    assert get_error(create_link(api)) == (422, None, "link_limit_reached")


def test_retry_returns_the_first_link(api):
    assert create_link(api, "key").json() == create_link(api, "key").json()


def test_retry_succeeds_at_the_limit(api, monkeypatch):
    monkeypatch.setattr(services, "MAX_LINKS_PER_PARTNER", 2)
    create_link(api, "key")

    assert create_link(api, "key").status_code == 201


def test_idempotency_key_is_scoped_to_the_partner(api):
    other_api = create_api_client(PartnerFactory().user)

    assert create_link(api, "key").json()["id"] != create_link(other_api, "key").json()["id"]


def test_overlong_idempotency_key_is_refused(api):
    assert get_error(create_link(api, "k" * 65)) == (422, "Idempotency-Key", "invalid")


@pytest.mark.usefixtures("committing_db")
class TestConcurrentRequests:
    @pytest.fixture
    def clients(self, partner):
        return [create_api_client(partner.user) for _ in range(6)]

    def test_retries_create_one_link(self, clients):
        responses = run_concurrently([partial(create_link, client, "key") for client in clients])

        assert len({response.json()["id"] for response in responses}) == 1

    def test_limit_holds(self, api, clients, monkeypatch):
        monkeypatch.setattr(services, "MAX_LINKS_PER_PARTNER", 3)

        run_concurrently([partial(create_link, client) for client in clients])

        assert len(list_links(api)) == 3

    def test_one_default_remains(self, api, partner, clients):
        calls = [
            partial(client.patch, f"/links/{LinkFactory(partner=partner).id}", {"isDefault": True})
            for client in clients
        ]

        assert {response.status_code for response in run_concurrently(calls)} == {200}
        assert len(list_default_ids(api)) == 1
