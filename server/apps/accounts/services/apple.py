"""Revokes Sign in with Apple tokens, which the App Store requires on account deletion."""

import logging
from datetime import timedelta

import jwt
from allauth.socialaccount.adapter import get_adapter
from django.conf import settings
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import AppleRevocation
from apps.accounts.services.mail import retrying_task

logger = logging.getLogger(__name__)


def queue_revocation(*, revocation: AppleRevocation) -> None:
    transaction.on_commit(lambda: revoke_apple_token.delay(str(revocation.id)), robust=True)


@retrying_task
def revoke_apple_token(revocation_id: str) -> None:
    """Keep the row on any failure: Apple answers 200 even for a token that is already invalid."""
    revocation = AppleRevocation.objects.filter(id=revocation_id).first()
    if revocation is None:
        return
    form = _build_client_credentials() | {
        "token": revocation.refresh_token,
        "token_type_hint": "refresh_token",
    }
    with get_adapter().get_requests_session() as session:  # type: ignore[no-untyped-call]
        response = session.post(settings.APPLE_REVOKE_URL, data=form)
    if not response.ok:
        logger.error("Apple refused revocation %s: %s", revocation_id, response.text)
    response.raise_for_status()
    revocation.delete()


def _build_client_credentials() -> dict[str, str]:
    app = settings.SOCIALACCOUNT_PROVIDERS["apple"]["APP"]
    claims = {
        "iss": app["key"],
        "sub": app["client_id"],
        "aud": "https://appleid.apple.com",
        "iat": timezone.now(),
        "exp": timezone.now() + timedelta(minutes=5),
    }
    key = jwt.Key.load(app["settings"]["certificate_key"], "ES256")
    client_secret = jwt.encode(claims, key, algorithm="ES256", headers={"kid": app["secret"]})
    return {"client_id": app["client_id"], "client_secret": client_secret}
