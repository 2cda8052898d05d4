import pytest
from django.utils import timezone

from apps.referrals.models import FunnelStage
from apps.referrals.selectors.links import get_default_link
from tests.factories import CommissionFactory, FunnelEventFactory, PayoutFactory


@pytest.fixture
def fetch_detail(api, create_sub_partner):
    def create_events_and_fetch(client_counts):
        sub_partner = create_sub_partner()
        link = get_default_link(partner=sub_partner)
        for stage, client_count in zip(FunnelStage, client_counts, strict=True):
            FunnelEventFactory.create_batch(client_count, link=link, stage=stage)
        return api.get(f"/network/{sub_partner.id}").json()

    return create_events_and_fetch


def test_funnel_counts_the_clients_of_the_sub_partner_only(fetch_detail, link):
    FunnelEventFactory(link=link)

    stages = fetch_detail([5, 4, 3, 2, 1])["funnel"]["stages"]

    assert [stage["clientCount"] for stage in stages] == [5, 4, 3, 2, 1]


def test_weakest_step_has_the_lowest_conversion(fetch_detail):
    assert fetch_detail([40, 16, 4, 3, 2])["weakestStep"] == {
        "fromStage": "signup",
        "toStage": "kyc",
        "lostClientCount": 12,
    }


@pytest.mark.parametrize(("click_count", "has_weakest_step"), [(9, False), (10, True)])
def test_weakest_step_needs_10_clients(fetch_detail, click_count, has_weakest_step):
    detail = fetch_detail([click_count, 1, 1, 1, 1])

    assert (detail["weakestStep"] is not None) is has_weakest_step


def test_commission_is_what_the_master_earned_from_the_sub_partner(api, create_sub_partner):
    create_sub_partner(commissions={"USD": "99"})
    sub_partner = create_sub_partner(commissions={"USD": "12.5"})

    detail = api.get(f"/network/{sub_partner.id}").json()

    assert detail["commissions"] == [{"currency": "USD", "amount": "12.50"}]


@pytest.mark.parametrize("path", ["/network", "/network/{id}"])
def test_response_omits_earnings_payouts_and_contact_details(api, create_sub_partner, path):
    sub_partner = create_sub_partner(credit_account_id="CR90074821")
    CommissionFactory(partner=sub_partner, type="network", amount="1111.11")
    PayoutFactory(partner=sub_partner, amount="2222.22")
    private_values = ["1111.11", "2222.22", "CR90074821", sub_partner.user.email]

    response = api.get(path.format(id=sub_partner.id))

    assert response.status_code == 200
    assert [value for value in private_values if value in response.text] == []


def test_deleted_sub_partner_is_not_found(api, create_sub_partner):
    sub_partner = create_sub_partner(deleted_at=timezone.now())

    assert api.get(f"/network/{sub_partner.id}").status_code == 404
