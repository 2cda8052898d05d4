from dataclasses import asdict
from typing import cast

from allauth.socialaccount.adapter import get_adapter
from allauth.socialaccount.models import SocialApp
from django.core.signing import BadSignature
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET
from drf_spectacular.utils import OpenApiParameter
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.app_redirect import AppRedirect, OAuthFailure
from apps.accounts.base_views import ThrottledPublicAPIView, UserAPIView
from apps.accounts.models import OAuthIntent, Provider
from apps.accounts.selectors import list_offered_providers
from apps.accounts.serializers import (
    AuthorizationSerializer,
    OAuthCodeSerializer,
    OAuthReauthenticationSerializer,
    OAuthStartSerializer,
    ProviderListSerializer,
    TokenPairSerializer,
)
from apps.accounts.services.oauth import (
    OAuthAttempt,
    build_authorization_url,
    consume_oauth_code,
    decode_attempt,
    reauthenticate_with_oauth_code,
)
from apps.accounts.services.sessions import start_session
from apps.core.base_views import PublicAPIView
from apps.core.schema import document_operation

PROVIDER_PARAMETER = OpenApiParameter("provider", str, OpenApiParameter.PATH, enum=Provider.values)


class ProviderListView(PublicAPIView):
    @document_operation("listProviders", tags=["providers"], response=ProviderListSerializer)
    def get(self, request: Request) -> Response:
        """The sign-in providers that have credentials on this server."""
        return Response(ProviderListSerializer({"providers": list_offered_providers()}).data)


class OAuthAuthorizationView(ThrottledPublicAPIView):
    @document_operation(
        "startOauth",
        tags=["auth"],
        parameters=[PROVIDER_PARAMETER],
        request=OAuthStartSerializer,
        response=AuthorizationSerializer,
    )
    def post(self, request: Request, provider: str) -> Response:
        """Returns the address that the app opens in the system browser."""
        if provider not in list_offered_providers():
            raise Http404
        attempt = OAuthAttempt(provider=provider, **self.parse_body(OAuthStartSerializer))
        authorization = {"authorization_url": build_authorization_url(attempt=attempt)}
        return Response(AuthorizationSerializer(authorization).data)


class OAuthTokenView(ThrottledPublicAPIView):
    @document_operation(
        "exchangeOauthCode",
        tags=["auth"],
        parameters=[PROVIDER_PARAMETER],
        request=OAuthCodeSerializer,
        response=TokenPairSerializer,
    )
    def post(self, request: Request, provider: str) -> Response:
        user = consume_oauth_code(provider=provider, **self.parse_body(OAuthCodeSerializer))
        return Response(TokenPairSerializer(start_session(user=user)).data)


class OAuthReauthenticationView(UserAPIView):
    @document_operation(
        "reauthenticateWithOauth",
        tags=["auth"],
        request=OAuthReauthenticationSerializer,
        response=None,
        status=204,
    )
    def post(self, request: Request) -> Response:
        """Satisfies `reauthentication_required` for this session."""
        proof = self.parse_body(OAuthReauthenticationSerializer)
        reauthenticate_with_oauth_code(user=self.user, session_id=self.session_id, **proof)
        return Response(status=status.HTTP_204_NO_CONTENT)


@require_GET
@never_cache
def redirect_to_provider(request: HttpRequest) -> HttpResponse:
    """Runs in the system browser, because allauth keeps the OAuth state in a cookie session."""
    try:
        attempt = decode_attempt(signed_attempt=request.GET.get("attempt", ""))
        provider = get_adapter().get_provider(request, attempt.provider)
    except BadSignature:
        return AppRedirect(error=OAuthFailure.EXPIRED)
    except SocialApp.DoesNotExist:
        return AppRedirect(error=OAuthFailure.PROVIDER_ERROR)
    auth_params = provider.get_auth_params()
    if attempt.intent == OAuthIntent.REAUTHENTICATE and attempt.provider == Provider.FACEBOOK:
        # Facebook otherwise passes a signed-in browser through without showing anything.
        auth_params["auth_type"] = "reauthenticate"
    response = provider.redirect(
        request, process="login", data=asdict(attempt), auth_params=auth_params
    )
    return cast(HttpResponse, response)
