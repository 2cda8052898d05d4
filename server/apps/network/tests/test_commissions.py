from datetime import date

import pytest
from django.utils import timezone

from apps.partners.models import Partner
from tests.factories import CommissionFactory


def get_amounts(money_list):
    return {money["currency"]: money["amount"] for money in money_list}


def test_totals_stay_separate_per_currency(api, create_sub_partner):
    create_sub_partner(commissions={"USD": "10", "JPY": "1500"})
    create_sub_partner(commissions={"USD": "2.5", "BTC": "0.00012345"})

    assert get_amounts(api.get("/network").json()["commissions"]) == {
        "JPY": "1500",
        "USD": "12.50",
        "BTC": "0.00012345",
    }


def test_rounded_rows_add_up_to_the_total(api, create_sub_partner):
    for _ in range(3):
        create_sub_partner(commissions={"USD": "0.335"})

    network = api.get("/network").json()

    row_amounts = [get_amounts(row["commissions"])["USD"] for row in network["results"]]
    assert get_amounts(network["commissions"]) == {"USD": "1.01"}
    assert sorted(row_amounts) == ["0.33", "0.34", "0.34"]


def test_clawback_can_make_the_total_negative(api, create_sub_partner):
    create_sub_partner(commissions={"USD": "100"})
    create_sub_partner(commissions={"USD": "-130"})

    assert get_amounts(api.get("/network").json()["commissions"]) == {"USD": "-30.00"}


def test_other_commission_types_are_excluded(api, partner, create_sub_partner):
    CommissionFactory(partner=partner, type="revshare", source_partner=create_sub_partner())

    assert api.get("/network").json()["commissions"] == []


@pytest.mark.parametrize(("day", "is_included"), [(9, False), (10, True), (20, True), (21, False)])
def test_period_includes_its_first_and_last_day(api, partner, day, is_included):
    CommissionFactory(partner=partner, type="network", period_date=date(2026, 6, day))

    network = api.get("/network?from=2026-06-10&to=2026-06-20").json()

    assert bool(network["commissions"]) is is_included


@pytest.mark.parametrize("change", [{"master": None}, {"deleted_at": timezone.now()}])
def test_commission_from_a_former_sub_partner_is_unattributed(api, create_sub_partner, change):
    create_sub_partner(commissions={"USD": "5"})
    former_sub_partner = create_sub_partner(commissions={"USD": "20"})
    Partner.objects.filter(id=former_sub_partner.id).update(**change)

    network = api.get("/network").json()

    assert get_amounts(network["commissions"]) == {"USD": "25.00"}
    assert get_amounts(network["unattributedCommissions"]) == {"USD": "20.00"}


def test_commission_without_a_source_is_unattributed(api, partner):
    CommissionFactory(partner=partner, type="network", amount="7")

    assert get_amounts(api.get("/network").json()["unattributedCommissions"]) == {"USD": "7.00"}
