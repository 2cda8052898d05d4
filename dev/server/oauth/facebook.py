import hmac
import secrets

from django.http import HttpRequest, HttpResponse, JsonResponse

from dev.server.environment.accounts import DEFAULTS
from dev.server.oauth.base import FakeConsentPage, FakeEndpoint, Grant, redeem_code, require

APP_SECRET = DEFAULTS["FACEBOOK_APP_SECRET"]

grants_by_access_token: dict[str, Grant] = {}


class FakeFacebookConsentPage(FakeConsentPage):
    provider = "facebook"
    client_id = DEFAULTS["FACEBOOK_APP_ID"]
    withhold_email_label = "Don’t share my email"

    def send_result(self, request: HttpRequest, result: dict[str, str]) -> HttpResponse:
        """Append Facebook's fragment, which browsers carry through to the deep link."""
        response = super().send_result(request, result)
        response["Location"] += "#_=_"
        return response


class FakeFacebookToken(FakeEndpoint):
    def get(self, request: HttpRequest) -> JsonResponse:
        require(request.GET.get("client_id") == DEFAULTS["FACEBOOK_APP_ID"], "invalid_client")
        require(request.GET.get("client_secret") == APP_SECRET, "invalid_client")
        access_token = secrets.token_urlsafe()
        grants_by_access_token[access_token] = redeem_code("facebook", request.GET)
        return JsonResponse(
            {"access_token": access_token, "token_type": "bearer", "expires_in": 5183944}
        )


class FakeFacebookProfile(FakeEndpoint):
    def get(self, request: HttpRequest) -> JsonResponse:
        access_token = request.GET.get("access_token", "")
        proof = hmac.new(APP_SECRET.encode(), access_token.encode(), "sha256").hexdigest()
        require(access_token in grants_by_access_token, "invalid_token")
        require(request.GET.get("appsecret_proof") == proof, "invalid_request")
        grant = grants_by_access_token[access_token]
        profile = {"id": grant.subject, "name": grant.name}
        if grant.shares_email and "email" in grant.query.get("scope", "").split(","):
            profile["email"] = grant.email
        fields = request.GET.get("fields", "id,name").split(",")
        return JsonResponse({field: profile[field] for field in fields if field in profile})
