from tests.route import Route

ROUTES = [
    Route("POST", "/auth/register", is_public=True),
    Route("POST", "/auth/login", is_public=True),
    Route("POST", "/auth/refresh", is_public=True),
    Route("POST", "/auth/logout", is_public=True),
]
