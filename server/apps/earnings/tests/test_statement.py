import csv
import io

import pytest

from tests.clients import read_body
from tests.factories import CommissionFactory, LinkFactory, PayoutFactory

NOVEMBER = {"from": "2026-11-01", "to": "2026-11-30"}


def fetch_rows(api, query=None):
    text = read_body(api.get("/statement", query)).removeprefix("\ufeff")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def test_row_describes_the_commission(api, partner):
    CommissionFactory(
        partner=partner,
        external_id="C-1",
        period_date="2026-11-05",
        link=LinkFactory(partner=partner, label="YouTube", campaign="gold"),
        payout=PayoutFactory(partner=partner, external_id="P-1"),
    )

    assert fetch_rows(api, NOVEMBER) == [
        {
            "Date": "2026-11-05",
            "Type": "Revenue share",
            "Platform": "MT5",
            "Link": "YouTube",
            "Campaign": "gold",
            "Amount": "10.00",
            "Currency": "USD",
            "Reference": "C-1",
            "Payout reference": "P-1",
            "Note": "",
        }
    ]


def test_rows_are_the_days_of_the_period_in_order(api, partner):
    for day in ("2026-12-01", "2026-11-30", "2026-11-01", "2026-10-31"):
        CommissionFactory(partner=partner, period_date=day)

    assert [row["Date"] for row in fetch_rows(api, NOVEMBER)] == ["2026-11-01", "2026-11-30"]


@pytest.mark.parametrize("label", ['Café, "Q4"', "100% 'gold' \\N", "ذهب 😀"])
def test_label_is_one_intact_cell(api, partner, label):
    CommissionFactory(partner=partner, link=LinkFactory(partner=partner, label=label))

    assert fetch_rows(api)[0]["Link"] == label


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r\n=1"])
def test_formula_is_written_as_text(api, partner, text):
    link = LinkFactory(partner=partner, label=text, campaign=text)
    CommissionFactory(partner=partner, link=link, note=text, platform=text, external_id=text)

    (row,) = fetch_rows(api)

    columns = ["Link", "Campaign", "Note", "Platform", "Reference"]
    assert {row[column] for column in columns} == {f"'{text}"}


@pytest.mark.parametrize(
    ("currency", "amount"),
    [("USD", "-130.00"), ("USD", "0.125"), ("JPY", "1500"), ("BTC", "0.00000001")],
)
def test_amount_is_an_unrounded_number(api, partner, currency, amount):
    CommissionFactory(partner=partner, currency_id=currency, amount=amount)

    assert fetch_rows(api)[0]["Amount"] == amount


def test_empty_statement_has_a_byte_order_mark_and_a_header(api):
    assert read_body(api.get("/statement")).startswith("\ufeffDate,Type,")


def test_file_is_named_after_the_period(api):
    disposition = api.get("/statement", NOVEMBER)["Content-Disposition"]

    assert disposition == 'attachment; filename="tributary-statement-2026-11-01-to-2026-11-30.csv"'


def test_client_may_ask_for_csv(api):
    assert api.get("/statement", headers={"Accept": "text/csv"}).status_code == 200
