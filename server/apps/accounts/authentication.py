from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from apps.accounts.models import User

SESSION_CLAIM = "sid"


class SessionJWTAuthentication(JWTAuthentication):
    """Accepts an access token only while its `AuthSession` exists."""

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        try:
            return User.objects.filter_app_users().get(sessions__id=validated_token[SESSION_CLAIM])
        except (KeyError, User.DoesNotExist) as error:
            raise AuthenticationFailed from error


class SessionJWTScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "apps.accounts.authentication.SessionJWTAuthentication"
