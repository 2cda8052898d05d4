"""What the provider stand-ins share: the consent page, single-use codes and request checks."""

import hashlib
import secrets
import time
from dataclasses import dataclass
from typing import Any
from urllib.parse import urlencode

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.conf import settings
from django.http import (
    HttpRequest,
    HttpResponse,
    HttpResponseBase,
    HttpResponseRedirect,
    JsonResponse,
    QueryDict,
)
from django.shortcuts import render
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.csrf import csrf_exempt

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
SIGNING_KEY_ID = "dev-provider-key"


class OAuthRequestError(Exception):
    """Its argument is an RFC 6749 error code."""


@dataclass(frozen=True)
class Grant:
    """A consent: who gave it, and the query of the authorization request."""

    provider: str
    name: str
    email: str
    shares_email: bool
    query: QueryDict

    @property
    def subject(self) -> str:
        """The account id at the provider, which is stable for one email."""
        return hashlib.sha256(f"{self.provider}:{self.email.lower()}".encode()).hexdigest()[:21]


grants_by_code: dict[str, Grant] = {}


def require(condition: object, error_code: str) -> None:
    if not condition:
        raise OAuthRequestError(error_code)


def redeem_code(provider: str, parameters: QueryDict) -> Grant:
    require(parameters.get("grant_type") == "authorization_code", "unsupported_grant_type")
    grant = grants_by_code.pop(parameters.get("code", ""), None)
    if grant is None or grant.provider != provider:
        raise OAuthRequestError("invalid_grant")
    require(parameters.get("redirect_uri") == grant.query["redirect_uri"], "invalid_grant")
    return grant


def sign_id_token(grant: Grant, issuer: str, **claims: Any) -> str:
    now = int(time.time())
    registered_claims = {
        "iss": issuer,
        "aud": grant.query["client_id"],
        "sub": grant.subject,
        "iat": now,
        "exp": now + 600,
    }
    key = jwt.Key.load(SIGNING_KEY, "RS256")
    return jwt.encode(registered_claims | claims, key, "RS256", {"kid": SIGNING_KEY_ID})


@method_decorator(csrf_exempt, name="dispatch")
class FakeEndpoint(View):
    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            return super().dispatch(request, *args, **kwargs)
        except OAuthRequestError as error:
            return JsonResponse({"error": str(error)}, status=400)


class FakeConsentPage(FakeEndpoint):
    """Lets the developer sign in as anyone, cancel, or make the provider fail."""

    provider: str
    client_id: str
    response_type = "code"
    cancellation_error = "access_denied"
    withhold_email_label = ""

    def validate_query(self, query: QueryDict) -> None:
        registered_uri = f"{settings.PUBLIC_URL}/auth/oauth/{self.provider}/callback"
        require(query.get("client_id") == self.client_id, "invalid_client")
        require(query.get("redirect_uri") == registered_uri, "redirect_uri_mismatch")
        require(query.get("response_type") == self.response_type, "unsupported_response_type")
        require(query.get("state") and query.get("scope"), "invalid_request")

    def get(self, request: HttpRequest) -> HttpResponse:
        self.validate_query(request.GET)
        context = {"provider": self.provider, "withhold_email_label": self.withhold_email_label}
        return render(request, "oauth/consent.html", context)

    def post(self, request: HttpRequest) -> HttpResponse:
        self.validate_query(request.GET)
        if request.POST["decision"] == "allow":
            grant = Grant(
                provider=self.provider,
                name=request.POST["name"],
                email=request.POST["email"],
                shares_email="withhold_email" not in request.POST,
                query=request.GET,
            )
            result = self.authorize_grant(grant)
        elif request.POST["decision"] == "cancel":
            result = {"error": self.cancellation_error}
        else:
            result = {"error": "server_error"}
        return self.send_result(request, result | {"state": request.GET.get("state", "")})

    def authorize_grant(self, grant: Grant) -> dict[str, str]:
        code = secrets.token_urlsafe()
        grants_by_code[code] = grant
        return {"code": code}

    def send_result(self, request: HttpRequest, result: dict[str, str]) -> HttpResponse:
        return HttpResponseRedirect(f"{request.GET['redirect_uri']}?{urlencode(result)}")
