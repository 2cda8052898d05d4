import secrets

from django.http import HttpRequest, JsonResponse, QueryDict

from apps.accounts.services.oauth import hash_s256
from dev.server.environment.accounts import DEFAULTS
from dev.server.oauth.base import FakeConsentPage, FakeEndpoint, redeem_code, require, sign_id_token


class FakeGoogleConsentPage(FakeConsentPage):
    provider = "google"
    client_id = DEFAULTS["GOOGLE_CLIENT_ID"]

    def validate_query(self, query: QueryDict) -> None:
        super().validate_query(query)
        require(query.get("code_challenge_method") == "S256", "invalid_request")
        require(set(query.get("scope", "").split()) == {"email", "profile"}, "invalid_scope")


class FakeGoogleToken(FakeEndpoint):
    def post(self, request: HttpRequest) -> JsonResponse:
        form = request.POST
        require(form.get("client_id") == DEFAULTS["GOOGLE_CLIENT_ID"], "invalid_client")
        require(form.get("client_secret") == DEFAULTS["GOOGLE_CLIENT_SECRET"], "invalid_client")
        grant = redeem_code("google", form)
        code_challenge = hash_s256(form.get("code_verifier", ""))
        require(code_challenge == grant.query["code_challenge"], "invalid_grant")
        given_name, _, family_name = grant.name.partition(" ")
        id_token = sign_id_token(
            grant,
            "https://accounts.google.com",
            email=grant.email,
            email_verified=True,
            given_name=given_name,
            family_name=family_name,
        )
        return JsonResponse(
            {
                "access_token": secrets.token_urlsafe(),
                "token_type": "Bearer",
                "expires_in": 3599,
                "id_token": id_token,
            }
        )
