"""Binds a provider sign-in in the system browser to the app that started it, with PKCE."""

import hashlib
import secrets
from dataclasses import asdict, dataclass
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from django.conf import settings
from django.core import signing
from django.db import transaction
from django.urls import reverse
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.utils.http import urlsafe_base64_encode

from apps.accounts.models import OAuthCode, User
from apps.accounts.services.sessions import record_reauthentication
from apps.core.errors import RuleError

AUTHORIZATION_URL_LIFETIME = timedelta(minutes=10)
OAUTH_CODE_LIFETIME = timedelta(seconds=60)
SIGNING_SALT = "oauth-attempt"


@dataclass(frozen=True)
class OAuthAttempt:
    provider: str
    code_challenge: str
    intent: str


def build_authorization_url(*, attempt: OAuthAttempt) -> str:
    query = urlencode({"attempt": signing.dumps(asdict(attempt), salt=SIGNING_SALT)})
    return f"{settings.PUBLIC_URL}{reverse('oauth_start')}?{query}"


def decode_attempt(*, signed_attempt: str) -> OAuthAttempt:
    """Raise `signing.BadSignature` if `signed_attempt` was altered or has expired."""
    fields = signing.loads(signed_attempt, salt=SIGNING_SALT, max_age=AUTHORIZATION_URL_LIFETIME)
    return OAuthAttempt(**fields)


def issue_oauth_code(*, user: User, attempt: OAuthAttempt) -> str:
    code = secrets.token_urlsafe(32)
    OAuthCode.objects.create(
        user=user,
        provider=attempt.provider,
        code_hash=hash_s256(code),
        code_challenge=attempt.code_challenge,
        expires_at=timezone.now() + OAUTH_CODE_LIFETIME,
    )
    return code


def consume_oauth_code(*, provider: str, code: str, code_verifier: str) -> User:
    """Return the code's user. The first exchange uses the code up, even if it fails."""
    with transaction.atomic():
        rows = OAuthCode.objects.select_for_update().filter(
            user__in=User.objects.filter_app_users()
        )
        row = rows.filter(code_hash=hash_s256(code)).first()
        if row is not None:
            row.delete()
    if (
        row is None
        or row.provider != provider
        or row.expires_at <= timezone.now()
        or not constant_time_compare(row.code_challenge, hash_s256(code_verifier))
    ):
        raise RuleError(field="code", code="invalid_code", message="That took too long. Try again.")
    return row.user


def reauthenticate_with_oauth_code(
    *, user: User, session_id: UUID, provider: str, code: str, code_verifier: str
) -> None:
    if consume_oauth_code(provider=provider, code=code, code_verifier=code_verifier) != user:
        message = "That’s a different account. Choose the one you signed in with."
        raise RuleError(code="wrong_account", message=message)
    record_reauthentication(session_id=session_id)


def hash_s256(value: str) -> str:
    """Return the unpadded base64url SHA-256 digest of `value`, as RFC 7636 defines it."""
    return urlsafe_base64_encode(hashlib.sha256(value.encode()).digest())
