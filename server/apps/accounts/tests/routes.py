from tests.route import Route

ROUTES = [
    Route("POST", "/auth/register", is_public=True),
    Route("POST", "/auth/login", is_public=True),
    Route("POST", "/auth/refresh", is_public=True),
    Route("POST", "/auth/logout", is_public=True),
    Route("POST", "/auth/email/code"),
    Route("POST", "/auth/email/verify", body={"code": "123456"}),
    Route("PUT", "/auth/password", body={"currentPassword": "wrong", "newPassword": "unused"}),
    Route("POST", "/auth/password/code", is_public=True),
    Route("POST", "/auth/reauthenticate/password", body={"password": "wrong"}),
    Route(
        "POST",
        "/auth/reauthenticate/oauth",
        body={"provider": "google", "code": "unknown", "codeVerifier": "v" * 43},
    ),
    Route("GET", "/auth/providers", is_public=True),
    Route("POST", "/auth/oauth/{provider}", is_public=True),
    Route("POST", "/auth/oauth/{provider}/token", is_public=True),
]
