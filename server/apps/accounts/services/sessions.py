from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from apps.accounts.authentication import SESSION_CLAIM
from apps.accounts.models import AuthSession, User
from apps.core.errors import ForbiddenError, SessionExpiredError

CONCURRENT_REFRESH_WINDOW = timedelta(seconds=30)
FRESH_SIGN_IN_WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def start_session(*, user: User) -> TokenPair:
    session = AuthSession(user=user)
    _rotate_session(session)
    return _issue_tokens(session)


def refresh_session(*, refresh_token: str) -> TokenPair:
    """Rotate the session's refresh token.

    The token before the current one stays valid, because its response may have been lost. Any
    older token indicates a second holder and ends the session.
    """
    token = _decode_refresh_token(refresh_token)
    with transaction.atomic():
        sessions = AuthSession.objects.select_for_update(of=["self"])
        app_users = User.objects.filter_app_users()
        session = sessions.filter(id=token[SESSION_CLAIM], user__in=app_users).first()
        if session is None:
            raise SessionExpiredError
        if token["jti"] == session.current_jti:
            session.previous_jti = session.current_jti
            _rotate_session(session)
            return _issue_tokens(session)
        if token["jti"] == session.previous_jti:
            if timezone.now() - session.rotated_at > CONCURRENT_REFRESH_WINDOW:
                _rotate_session(session)
            return _issue_tokens(session)
        session.delete()
    raise SessionExpiredError


def end_session(*, refresh_token: str) -> None:
    AuthSession.objects.filter(id=_decode_refresh_token(refresh_token)[SESSION_CLAIM]).delete()


def record_reauthentication(*, session_id: UUID) -> None:
    AuthSession.objects.filter(id=session_id).update(authenticated_at=timezone.now())


def require_fresh_sign_in(*, session_id: UUID) -> None:
    """Refuse unless the session's user proved their identity within `FRESH_SIGN_IN_WINDOW`."""
    earliest_time = timezone.now() - FRESH_SIGN_IN_WINDOW
    if not AuthSession.objects.filter(id=session_id, authenticated_at__gte=earliest_time).exists():
        raise ForbiddenError(code="reauthentication_required", message="Confirm it’s you first.")


def _decode_refresh_token(refresh_token: str) -> RefreshToken:
    try:
        return RefreshToken(refresh_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise SessionExpiredError from error


def _rotate_session(session: AuthSession) -> None:
    session.current_jti = uuid4().hex
    session.rotated_at = timezone.now()
    session.expires_at = session.rotated_at + RefreshToken.lifetime
    session.save()


def _issue_tokens(session: AuthSession) -> TokenPair:
    token = RefreshToken()
    token["jti"] = session.current_jti
    token[SESSION_CLAIM] = str(session.id)
    return TokenPair(access_token=str(token.access_token), refresh_token=str(token))
