from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal
from random import Random

import pytest

from apps.core.periods import get_current_date
from apps.earnings.models import Commission, CommissionType
from apps.earnings.selectors.breakdown import GroupBy
from tests.factories import CommissionFactory, LinkFactory

MINOR_UNITS = {"USD": Decimal("0.01"), "JPY": Decimal(1), "BTC": Decimal("0.00000001")}


def fetch_currencies(api, **query):
    return api.get("/commissions", query).json()["currencies"]


def get_amounts_by_name(currency):
    return {group["name"]: group["amount"] for group in currency["groups"]}


def sum_field(rows, field="amount"):
    return sum(Decimal(row[field]) for row in rows)


def test_period_without_commissions_has_no_currencies(api):
    assert fetch_currencies(api) == []


def test_platform_grouping_has_a_row_for_each_platform(api, partner):
    for platform, amount in [("MT5", "100"), ("MT5", "20.5"), ("cTrader", "79.25")]:
        CommissionFactory(partner=partner, platform=platform, amount=amount)

    (usd,) = fetch_currencies(api, groupBy="platform")

    assert get_amounts_by_name(usd) == {"MT5": "120.50", "cTrader": "79.25"}


def test_commissions_without_a_link_form_their_own_row(api, partner, link):
    CommissionFactory(partner=partner, link=link, amount=7)
    CommissionFactory(partner=partner, amount=3)

    (usd,) = fetch_currencies(api, groupBy="link")

    assert get_amounts_by_name(usd) == {link.label: "7.00", "No link": "3.00"}


def test_period_grouping_lists_days_with_commissions_newest_first(api, partner):
    for day in ("2026-11-01", "2026-11-03"):
        CommissionFactory(partner=partner, period_date=day)

    (usd,) = fetch_currencies(api, groupBy="period", **{"from": "2026-11-01", "to": "2026-11-30"})

    assert list(get_amounts_by_name(usd)) == ["2026-11-03", "2026-11-01"]


def test_each_currency_has_its_own_total_and_decimal_places(api, partner):
    for currency, amount in [("JPY", 1500), ("USD", 10), ("USDT", "5.5"), ("BTC", "0.00012345")]:
        CommissionFactory(partner=partner, currency_id=currency, amount=amount)

    totals = {row["currency"]: row["total"] for row in fetch_currencies(api)}

    assert totals == {"JPY": "1500", "USD": "10.00", "USDT": "5.500000", "BTC": "0.00012345"}


def test_clawback_is_a_negative_segment(api, partner):
    CommissionFactory(partner=partner, type="revshare", amount=100)
    CommissionFactory(partner=partner, type="cpa", amount=-130)

    (usd,) = fetch_currencies(api)

    assert usd["total"] == "-30.00"
    assert usd["series"][-1]["segments"] == [
        {"groupKey": "cpa", "amount": "-130.00"},
        {"groupKey": "revshare", "amount": "100.00"},
    ]


@pytest.mark.parametrize("time_zone", ["UTC", "Europe/Berlin"])
def test_daylight_saving_weekend_has_three_bars(api, partner, settings, time_zone):
    settings.TIME_ZONE = time_zone
    CommissionFactory(partner=partner, period_date="2026-10-25")

    (usd,) = fetch_currencies(api, **{"from": "2026-10-24", "to": "2026-10-26"})

    assert [(bar["date"], bar["total"]) for bar in usd["series"]] == [
        ("2026-10-24", "0.00"),
        ("2026-10-25", "10.00"),
        ("2026-10-26", "0.00"),
    ]


@pytest.mark.parametrize("first_day", ["2026-10-30", "2026-01-01"], ids=["daily", "monthly"])
def test_period_date_is_not_shifted_by_the_time_zone(api, partner, settings, first_day):
    settings.TIME_ZONE = "America/Los_Angeles"
    CommissionFactory(partner=partner, period_date="2026-11-01")

    (usd,) = fetch_currencies(api, **{"from": first_day, "to": "2026-11-30"})

    assert [bar["date"] for bar in usd["series"] if bar["segments"]] == ["2026-11-01"]


def test_smaller_groups_share_the_last_segment(api, partner):
    for amount, platform in enumerate("ABCDE", start=1):
        CommissionFactory(partner=partner, platform=platform, amount=amount)

    (usd,) = fetch_currencies(api, groupBy="platform")

    assert usd["segmentKeys"] == ["E", "D", "C", None]
    assert usd["series"][-1]["segments"][-1] == {"groupKey": None, "amount": "3.00"}


def test_previous_total_covers_the_days_just_before(api, partner):
    for days_ago, amount in [(6, 1), (7, 20), (13, 300), (14, 4000)]:
        period_date = get_current_date() - timedelta(days=days_ago)
        CommissionFactory(partner=partner, period_date=period_date, amount=amount)

    (usd,) = fetch_currencies(api, period="last_7_days")

    assert usd["previousTotal"] == "320.00"


@pytest.mark.parametrize("group_by", GroupBy)
@pytest.mark.parametrize(("seed", "day_count"), [(1, 7), (2, 90), (3, 91), (4, 366)])
def test_groups_bars_and_segments_add_up_to_the_total(api, partner, group_by, seed, day_count):
    random = Random(seed)
    links = [None, *LinkFactory.create_batch(6, partner=partner)]
    first_day = date(2026, 1, 15)
    last_day = first_day + timedelta(days=day_count - 1)
    commissions = Commission.objects.bulk_create(
        CommissionFactory.build(
            partner=partner,
            link=random.choice(links),
            type=random.choice(CommissionType.values),
            platform=random.choice("ABCDEF"),
            currency_id=random.choice(list(MINOR_UNITS)),
            amount=Decimal(random.randint(-(10**9), 10 ** random.randint(9, 20))).scaleb(-8),
            period_date=first_day + timedelta(days=random.randint(-2, day_count + 1)),
        )
        for _ in range(300)
    )

    currencies = fetch_currencies(api, groupBy=group_by, **{"from": first_day, "to": last_day})

    assert len(currencies) == len(MINOR_UNITS)
    for currency in currencies:
        total = sum(
            row.amount
            for row in commissions
            if row.currency_id == currency["currency"] and first_day <= row.period_date <= last_day
        ).quantize(MINOR_UNITS[currency["currency"]], ROUND_HALF_UP)
        assert Decimal(currency["total"]) == total
        assert sum_field(currency["groups"]) == total
        assert sum_field(currency["series"], "total") == total
        for bar in currency["series"]:
            assert sum_field(bar["segments"]) == Decimal(bar["total"])
