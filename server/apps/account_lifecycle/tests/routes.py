from tests.factories import PayoutFactory
from tests.route import Route


def get_identity(owner):
    return {"id": owner.id, "email": owner.user.email}


def create_pending_payout(owner):
    PayoutFactory(partner=owner, amount="7654.32")
    return {"amount": "7654.32"}


ROUTES = [
    Route("GET", "/me", get_identity),
    Route("PUT", "/me", get_identity, body={"displayName": "Renamed"}),
    Route("POST", "/auth/password/reset", is_public=True),
    Route("DELETE", "/account", get_identity),
    Route("GET", "/account/deletion-summary", create_pending_payout),
]
