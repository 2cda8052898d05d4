from typing import cast

from rest_framework.throttling import ScopedRateThrottle

from apps.accounts.models import User
from apps.core.base_views import BaseAPIView, PublicAPIView


class UserAPIView(BaseAPIView):
    """For routes that also serve a user who has not onboarded."""

    @property
    def user(self) -> User:
        return cast(User, self.request.user)


class ThrottledPublicAPIView(PublicAPIView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "credentials"
