import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.clients import create_api_client
from tests.factories import (
    CommissionFactory,
    FunnelEventFactory,
    LinkFactory,
    PartnerFactory,
    PayoutFactory,
)
from tests.route_table import READ_ROUTES


def add_activity(master, currency):
    link = LinkFactory(partner=master)
    for stage in ("click", "signup", "deposit", "first_trade"):
        FunnelEventFactory(link=link, stage=stage, amount=10, currency_id=currency)
    CommissionFactory(
        partner=master,
        link=link,
        type="network",
        currency_id=currency,
        source_partner=PartnerFactory(master=master),
        payout=PayoutFactory(partner=master, currency_id=currency),
    )


def count_queries(route, client, identifiers):
    with CaptureQueriesContext(connection) as queries:
        assert route.send(client, identifiers).status_code == 200
    return len(queries)


@pytest.mark.parametrize("route", READ_ROUTES, ids=str)
def test_query_count_does_not_grow_with_rows(route, db):
    master = PartnerFactory(role="master", tier="gold")
    client = create_api_client(master.user)
    identifiers = route.create_rows(master)
    add_activity(master, "USD")
    initial_count = count_queries(route, client, identifiers)

    for currency in ("EUR", "JPY", "BTC"):
        route.create_rows(master)
        add_activity(master, currency)

    assert count_queries(route, client, identifiers) <= initial_count
