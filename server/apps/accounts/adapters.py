"""The allauth hooks that end every provider sign-in with a deep link instead of a web page."""

import logging
from typing import Any, NoReturn

from allauth.account.adapter import DefaultAccountAdapter
from allauth.core.exceptions import ImmediateHttpResponse
from allauth.socialaccount.adapter import DefaultSocialAccountAdapter
from allauth.socialaccount.models import SocialLogin
from django.contrib.auth.base_user import AbstractBaseUser
from django.db import IntegrityError, transaction
from django.http import HttpRequest, HttpResponse

from apps.accounts.app_redirect import AppRedirect, OAuthFailure
from apps.accounts.models import OAuthIntent, User
from apps.accounts.selectors import find_app_user, is_email_verified
from apps.accounts.services.logins import erase_retained_login
from apps.accounts.services.oauth import OAuthAttempt, issue_oauth_code

logger = logging.getLogger(__name__)

CANCELLATION_ERRORS = {"access_denied", "user_cancelled_authorize"}


class AccountAdapter(DefaultAccountAdapter):
    def pre_login(
        self, request: HttpRequest, user: AbstractBaseUser, **options: Any
    ) -> HttpResponse:
        """Always return a response, which stops allauth from signing the browser in."""
        app_user = User.objects.filter_app_users().filter(id=user.pk).first()
        if app_user is None:
            return AppRedirect(error=OAuthFailure.ACCOUNT_DISABLED)
        attempt = _get_attempt(options["signal_kwargs"]["sociallogin"])
        return AppRedirect(code=issue_oauth_code(user=app_user, attempt=attempt))


class SocialAccountAdapter(DefaultSocialAccountAdapter):
    def pre_social_login(self, request: HttpRequest, sociallogin: SocialLogin) -> None:
        if sociallogin.is_existing:
            return
        if _get_attempt(sociallogin).intent == OAuthIntent.REAUTHENTICATE:
            _abort_sign_in(OAuthFailure.WRONG_ACCOUNT)
        try:
            self._save_new_identity(request, sociallogin)
        except IntegrityError:
            _abort_sign_in(OAuthFailure.EMAIL_IN_USE)

    @transaction.atomic
    def _save_new_identity(self, request: HttpRequest, sociallogin: SocialLogin) -> None:
        """Link to the address's user if both sides verified it, or else create a user."""
        for address in sociallogin.email_addresses:
            erase_retained_login(email=address.email)
            user = find_app_user(email=address.email)
            if user and address.verified and is_email_verified(user=user):
                sociallogin.connect(request, user)
                return
        self.save_user(request, sociallogin)

    def on_authentication_error(
        self,
        request: HttpRequest,
        provider: Any,
        error: Any = None,
        exception: Exception | None = None,
        extra_context: dict[str, Any] | None = None,
    ) -> None:
        if request.GET.get("error") in CANCELLATION_ERRORS:
            _abort_sign_in(OAuthFailure.CANCELLED)
        if "state" not in (extra_context or {}):
            _abort_sign_in(OAuthFailure.EXPIRED)
        # An exception's text can hold Facebook's token URL, which contains the app secret.
        cause = type(exception).__name__ if exception else request.GET.get("error")
        logger.warning("Sign-in with provider %s failed: %r", provider.id, cause)
        _abort_sign_in(OAuthFailure.PROVIDER_ERROR)


def _get_attempt(sociallogin: SocialLogin) -> OAuthAttempt:
    return OAuthAttempt(**sociallogin.state["data"])


def _abort_sign_in(failure: OAuthFailure) -> NoReturn:
    raise ImmediateHttpResponse(AppRedirect(error=failure))
