from typing import cast
from uuid import UUID

from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import Token

from apps.accounts.authentication import SESSION_CLAIM
from apps.accounts.models import User
from apps.core.base_views import BaseAPIView, PublicAPIView


class UserAPIView(BaseAPIView):
    """For routes that also serve a user who has not onboarded."""

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    @property
    def session_id(self) -> UUID:
        return UUID(cast(Token, self.request.auth)[SESSION_CLAIM])


class PerViewRateThrottle(ScopedRateThrottle):
    """Counts each view separately, so that failed sign-ins do not block a password reset."""

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return f"{super().get_cache_key(request, view)}_{type(view).__name__}"


class ThrottledPublicAPIView(PublicAPIView):
    throttle_classes = (PerViewRateThrottle,)
    throttle_scope = "credentials"
