from tests.factories import CommissionFactory, LinkFactory, PayoutFactory
from tests.route import Route


def create_ledger_rows(owner):
    link = LinkFactory(partner=owner)
    payout = PayoutFactory(partner=owner, status="failed")
    CommissionFactory(partner=owner, link=link, payout=payout, amount="7654.32")
    return {"payoutId": payout.id, "linkId": link.id, "amount": "7654.32"}


ROUTES = [
    Route("GET", path, create_ledger_rows)
    for path in [
        "/commissions",
        "/statement",
        "/link-comparison",
        "/balance",
        "/payouts",
        "/payouts/{payoutId}",
        "/payouts/{payoutId}/commissions",
    ]
]
