"""Ends a user's access, and manages the login that outlives a deleted account."""

from datetime import timedelta
from uuid import UUID

from allauth.socialaccount.models import SocialAccount, SocialToken
from django.contrib.sessions.backends.db import SessionStore
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import (
    LOGIN_RETENTION_DAYS,
    AppleRevocation,
    AuthSession,
    OAuthCode,
    Provider,
    User,
    VerificationCode,
)
from apps.accounts.selectors import is_login_retained_on_deletion
from apps.accounts.services.apple import queue_revocation
from apps.core.errors import SessionExpiredError


def lock_user(*, user: User) -> User:
    """Reload `user` under a row lock, which serialises onboarding, reset and deletion."""
    try:
        return User.objects.select_for_update(no_key=True).get(id=user.id)
    except User.DoesNotExist as error:
        raise SessionExpiredError from error


def end_all_sessions(*, user: User, except_session_id: UUID | None = None) -> None:
    """Also delete the unused codes, each of which could start a new session."""
    sessions = user.sessions.all()
    (sessions.exclude(id=except_session_id) if except_session_id else sessions).delete()
    user.oauth_codes.all().delete()
    user.verification_codes.all().delete()


def remove_social_accounts(*, user: User) -> None:
    apple_tokens = SocialToken.objects.filter(account__user=user, account__provider=Provider.APPLE)
    for token in apple_tokens.exclude(token_secret=""):
        queue_revocation(
            revocation=AppleRevocation.objects.create(refresh_token=token.token_secret)
        )
    SocialAccount.objects.filter(user=user).delete()


def delete_login(*, user: User) -> None:
    end_all_sessions(user=user)
    remove_social_accounts(user=user)
    if is_login_retained_on_deletion(user=user):
        User.objects.filter(id=user.id).update(
            first_name="", last_name="", deleted_at=timezone.now()
        )
    else:
        user.delete()


def erase_retained_login(*, email: str) -> None:
    """Free `email` for a new user.

    The row is never reused: it keeps its verified address, so the owner's provider sign-in would
    link into the account of whoever registered next.
    """
    _erase_users(email=email, deleted_at__isnull=False)


def erase_expired_rows() -> None:
    now = timezone.now()
    _erase_users(deleted_at__lte=now - timedelta(days=LOGIN_RETENTION_DAYS))
    for model in (AuthSession, OAuthCode, VerificationCode):
        model.objects.filter(expires_at__lte=now).delete()
    SessionStore.clear_expired()


def retry_apple_revocations() -> None:
    for revocation in AppleRevocation.objects.all():
        queue_revocation(revocation=revocation)


@transaction.atomic
def _erase_users(**conditions: object) -> None:
    # The lock waits for a concurrent onboarding, which clears `deleted_at`.
    for user in User.objects.select_for_update().filter(**conditions):
        user.delete()
