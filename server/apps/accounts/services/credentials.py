from uuid import UUID

from allauth.account.adapter import get_adapter
from allauth.account.models import EmailAddress
from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction
from django.http import HttpRequest
from rest_framework.exceptions import Throttled

from apps.accounts.models import CodePurpose, User
from apps.accounts.selectors import is_email_verified
from apps.accounts.services.codes import consume_code, issue_code, request_code
from apps.accounts.services.logins import end_all_sessions, erase_retained_login
from apps.accounts.services.mail import queue_notice
from apps.core.errors import RuleError


def validate_password(*, password: str, field: str) -> None:
    try:
        get_adapter().clean_password(password)
    except ValidationError as error:
        raise RuleError(field=field, code="weak_password", message=error.messages[0]) from error


def register_user(*, email: str, password: str) -> User:
    validate_password(password=password, field="password")
    try:
        with transaction.atomic():
            erase_retained_login(email=email)
            user = User.objects.create_user(email, password)
            EmailAddress.objects.create(user=user, email=user.email, primary=True)
            issue_code(user=user, purpose=CodePurpose.EMAIL_VERIFICATION)
    except IntegrityError as error:
        message = "That email already has an account. Sign in instead."
        raise RuleError(field="email", code="email_in_use", message=message) from error
    return user


def authenticate_user(*, request: HttpRequest, email: str, password: str) -> User:
    user = _find_user_by_credentials(request, email, password)
    if user is None:
        message = "That email and password don’t match."
        raise RuleError(field="password", code="invalid_credentials", message=message)
    return user


def confirm_password(*, request: HttpRequest, user: User, password: str, field: str) -> None:
    """Check a signed-in user's password under the same failure limit as a sign-in."""
    if _find_user_by_credentials(request, user.email, password) != user:
        raise RuleError(field=field, code="wrong_password", message="That password isn’t right.")


def change_password(
    *, request: HttpRequest, user: User, session_id: UUID, current_password: str, new_password: str
) -> None:
    confirm_password(
        request=request, user=user, password=current_password, field="current_password"
    )
    validate_password(password=new_password, field="new_password")
    replace_password(user=user, password=new_password, kept_session_id=session_id)


@transaction.atomic
def replace_password(*, user: User, password: str, kept_session_id: UUID | None = None) -> None:
    user.set_password(password)
    user.save(update_fields=["password"])
    end_all_sessions(user=user, except_session_id=kept_session_id)
    queue_notice(
        user=user,
        subject="Your password was changed",
        paragraphs=[
            "Your Tributary password was just changed, and your other devices were signed out.",
            "If this wasn’t you, reset your password from the sign-in screen now, then check the "
            "trading account in your profile.",
        ],
    )


def request_email_verification(*, user: User) -> None:
    if not user.email:
        raise RuleError(code="no_email", message="Your account has no email address.")
    if is_email_verified(user=user):
        raise RuleError(code="already_verified", message="Your email is already verified.")
    request_code(email=user.email, purpose=CodePurpose.EMAIL_VERIFICATION)


def verify_email(*, user: User, code: str) -> None:
    """Succeed for a verified address, so that a retry after a lost response is not an error."""
    if not is_email_verified(user=user):
        purpose = CodePurpose.EMAIL_VERIFICATION
        mark_email_verified(user=consume_code(email=user.email, purpose=purpose, code=code))


def mark_email_verified(*, user: User) -> None:
    EmailAddress.objects.update_or_create(
        user=user, email=user.email, defaults={"verified": True, "primary": True}
    )


def _find_user_by_credentials(request: HttpRequest, email: str, password: str) -> User | None:
    try:
        user = get_adapter().authenticate(request, email=email, password=password)
    except ValidationError as error:
        raise Throttled from error
    return User.objects.filter_app_users().filter(id=user.pk).first() if user else None
