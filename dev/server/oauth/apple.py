import json
import secrets

import jwt
from django.http import HttpRequest, HttpResponse, JsonResponse, QueryDict
from django.shortcuts import render
from jwt.algorithms import RSAAlgorithm

from dev.server.environment.accounts import APPLE_CLIENT_KEY, DEFAULTS
from dev.server.oauth.base import (
    SIGNING_KEY,
    SIGNING_KEY_ID,
    FakeConsentPage,
    FakeEndpoint,
    Grant,
    OAuthRequestError,
    redeem_code,
    require,
    sign_id_token,
)

ISSUER = "https://appleid.apple.com"
CLIENT_ID = DEFAULTS["APPLE_SERVICES_ID"]

authorized_emails: set[str] = set()
emails_by_refresh_token: dict[str, str] = {}


def sign_apple_id_token(grant: Grant) -> str:
    email = grant.email if grant.shares_email else f"{grant.subject}@privaterelay.appleid.com"
    return sign_id_token(grant, ISSUER, email=email, email_verified="true")


def validate_client(form: QueryDict) -> None:
    client_secret = form.get("client_secret", "")
    try:
        jwt.decode(
            client_secret,
            jwt.Key.load(APPLE_CLIENT_KEY.public_key(), "ES256"),
            algorithms=["ES256"],
            audience=ISSUER,
            issuer=DEFAULTS["APPLE_TEAM_ID"],
            subject=CLIENT_ID,
            options={"require": ["sub", "iat", "exp"]},
        )
    except jwt.PyJWTError as error:
        raise OAuthRequestError("invalid_client") from error
    key_id = jwt.get_unverified_header(client_secret).get("kid")
    require(key_id == DEFAULTS["APPLE_KEY_ID"], "invalid_client")
    require(form.get("client_id") == CLIENT_ID, "invalid_client")


class FakeAppleConsentPage(FakeConsentPage):
    provider = "apple"
    client_id = CLIENT_ID
    response_type = "code id_token"
    cancellation_error = "user_cancelled_authorize"
    withhold_email_label = "Hide my email"

    def validate_query(self, query: QueryDict) -> None:
        super().validate_query(query)
        require(query.get("response_mode") == "form_post", "invalid_request")

    def authorize_grant(self, grant: Grant) -> dict[str, str]:
        """Send the name only with the first authorization, as Apple does."""
        result = super().authorize_grant(grant) | {"id_token": sign_apple_id_token(grant)}
        if grant.email not in authorized_emails:
            first_name, _, last_name = grant.name.partition(" ")
            result["user"] = json.dumps({"name": {"firstName": first_name, "lastName": last_name}})
            authorized_emails.add(grant.email)
        return result

    def send_result(self, request: HttpRequest, result: dict[str, str]) -> HttpResponse:
        context = {"action": request.GET["redirect_uri"], "fields": result}
        return render(request, "oauth/form_post.html", context)


class FakeAppleToken(FakeEndpoint):
    def post(self, request: HttpRequest) -> JsonResponse:
        validate_client(request.POST)
        grant = redeem_code("apple", request.POST)
        refresh_token = secrets.token_urlsafe()
        emails_by_refresh_token[refresh_token] = grant.email
        return JsonResponse(
            {
                "access_token": secrets.token_urlsafe(),
                "token_type": "Bearer",
                "expires_in": 3600,
                "refresh_token": refresh_token,
                "id_token": sign_apple_id_token(grant),
            }
        )


class FakeAppleKeys(FakeEndpoint):
    def get(self, request: HttpRequest) -> JsonResponse:
        key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        return JsonResponse({"keys": [key | {"kid": SIGNING_KEY_ID, "alg": "RS256"}]})


class FakeAppleRevocation(FakeEndpoint):
    def post(self, request: HttpRequest) -> HttpResponse:
        validate_client(request.POST)
        require(request.POST.get("token_type_hint") == "refresh_token", "invalid_request")
        authorized_emails.discard(emails_by_refresh_token.pop(request.POST.get("token", ""), ""))
        return HttpResponse()


def list_authorized_emails(request: HttpRequest) -> JsonResponse:
    """Not an Apple route: it lets a test see that a token was revoked."""
    return JsonResponse({"emails": sorted(authorized_emails)})
