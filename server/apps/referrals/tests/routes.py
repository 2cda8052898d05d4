from apps.compliance.models import Feature
from tests.factories import FunnelEventFactory, LinkFactory
from tests.route import Route


def create_link_with_deposit(owner):
    link = LinkFactory(partner=owner)
    FunnelEventFactory(link=link, stage="deposit", amount="7654.32", currency_id="USD")
    return {"linkId": link.id, "code": link.code, "amount": "7654.32"}


ROUTES = [
    Route("GET", "/links", create_link_with_deposit, feature=Feature.LINK_SHARING),
    Route("POST", "/links", body={"label": "New"}, feature=Feature.LINK_SHARING),
    Route(
        "PATCH",
        "/links/{linkId}",
        create_link_with_deposit,
        body={"label": "Renamed"},
        feature=Feature.LINK_SHARING,
    ),
    Route("GET", "/funnel", create_link_with_deposit, query="?linkId={linkId}"),
    Route("GET", "/kpis", create_link_with_deposit),
    Route("GET", "/kpis", create_link_with_deposit, query="?linkId={linkId}"),
]
