from enum import StrEnum
from urllib.parse import urlencode, urlsplit

from django.conf import settings
from django.http import HttpResponseRedirect


class OAuthFailure(StrEnum):
    """The values of `error` in the deep link. The app has a message for each."""

    ACCOUNT_DISABLED = "account_disabled"
    CANCELLED = "cancelled"
    EMAIL_IN_USE = "email_in_use"
    EXPIRED = "expired"
    PROVIDER_ERROR = "provider_error"
    WRONG_ACCOUNT = "wrong_account"


class AppRedirect(HttpResponseRedirect):
    """Sends the system browser back to the app. The target never comes from the request."""

    def __init__(self, **parameters: str) -> None:
        self.allowed_schemes = [urlsplit(settings.OAUTH_RETURN_URL).scheme]
        super().__init__(f"{settings.OAUTH_RETURN_URL}?{urlencode(parameters)}")
        self["Cache-Control"] = "no-store"
