from tests.route import Route

ROUTES = [
    Route("PUT", "/push-token", body={"platform": "ios", "token": "ab" * 32}),
    Route("DELETE", "/push-token"),
]
