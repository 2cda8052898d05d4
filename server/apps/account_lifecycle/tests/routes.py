from tests.route import Route


def get_identity(owner):
    return {"id": owner.id, "email": owner.user.email}


ROUTES = [
    Route("GET", "/me", get_identity),
    Route("PUT", "/me", get_identity, body={"displayName": "Renamed"}),
]
