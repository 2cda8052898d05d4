import pytest

from apps.referrals.models import FunnelEvent
from tests.back_office import create_staff_client, get_admin_url, submit_form
from tests.factories import FunnelEventFactory, PartnerFactory


@pytest.fixture
def add_event(link):
    def submit(**changes):
        values = {
            "partner": link.partner_id,
            "link": link.id,
            "external_id": "E-1",
            "client_ref": "client-1",
            "stage": "click",
            "at_0": "2026-11-01",
            "at_1": "09:00",
        }
        return submit_form(create_staff_client(), FunnelEvent, **values | changes)

    return submit


def test_added_event_reaches_the_link_row(api, add_event):
    add_event()

    assert api.get("/links").json()["results"][0]["clickCount"] == 1


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"amount": "5"}, "currency"),
        ({"at_0": "9999-12-31"}, "at"),
        ({"client_ref": " "}, "client_ref"),
    ],
)
def test_event_form_names_the_invalid_field(add_event, changes, field):
    assert add_event(**changes) == [field]


def test_event_form_refuses_the_link_of_another_partner(add_event):
    assert add_event(partner=PartnerFactory().id) == ["link"]


def test_search_matches_the_whole_external_id(link):
    event, _ = (FunnelEventFactory(link=link, external_id=name) for name in ("E-1", "E-12"))

    response = create_staff_client().get(get_admin_url(FunnelEvent, "changelist"), {"q": "E-1"})

    assert list(response.context["cl"].result_list) == [event]
