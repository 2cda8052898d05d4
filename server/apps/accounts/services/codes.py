"""Single-use codes that prove access to a mailbox."""

from datetime import timedelta

from allauth.account.adapter import get_adapter
from django.core.cache import cache
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework import status

from apps.accounts.models import CodePurpose, User, VerificationCode
from apps.accounts.selectors import find_app_user
from apps.accounts.services.mail import deliver_mail, retrying_task
from apps.core.errors import ApiError, RuleError

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 3
MAX_CODES_PER_HOUR = 5

SUBJECT_AND_INSTRUCTION_BY_PURPOSE: dict[str, tuple[str, str]] = {
    CodePurpose.EMAIL_VERIFICATION: (
        "Verify your email",
        "To verify your email, open your profile in Tributary and enter this code.",
    ),
    CodePurpose.PASSWORD_RESET: (
        "Reset your password",
        "Enter this code in Tributary to choose a new password.",
    ),
    CodePurpose.ACCOUNT_DELETION: (
        "Confirm your account deletion",
        "Enter this code on the deletion page to delete your Tributary account for good.",
    ),
}


class CodeLimitError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS

    def __init__(self) -> None:
        message = "That’s too many codes for now. Use the latest one, or try again in an hour."
        super().__init__(code="throttled", message=message)


def request_code(*, email: str, purpose: CodePurpose) -> None:
    """Mail a code if `email` has an account. The caller cannot tell whether it has."""
    _count_code_request(email)
    if user := find_app_user(email=email):
        issue_code(user=user, purpose=purpose)


@transaction.atomic
def issue_code(*, user: User, purpose: CodePurpose) -> None:
    """Replace the user's code for `purpose` and queue its mail."""
    row, _ = VerificationCode.objects.update_or_create(
        user=user,
        purpose=purpose,
        defaults={
            "code_hash": "",
            "attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )
    transaction.on_commit(lambda: send_code.delay(str(row.id)), robust=True)


@retrying_task
def send_code(verification_code_id: str) -> None:
    """Generate the code in the worker, so that neither the broker nor the database holds it."""
    with transaction.atomic():
        unsent_rows = VerificationCode.objects.filter(code_hash="", expires_at__gt=timezone.now())
        row = unsent_rows.select_for_update().filter(id=verification_code_id).first()
        if row is None:
            return
        code = get_adapter().generate_email_verification_code()
        row.code_hash = _hash_code(row, code)
        row.save()
        subject, instruction = SUBJECT_AND_INSTRUCTION_BY_PURPOSE[row.purpose]
        caution = (
            f"It works for {CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone. "
            "If you didn’t ask for it, you can ignore this email."
        )
        deliver_mail(
            recipient=row.user.email, subject=subject, paragraphs=[instruction, caution], code=code
        )


def consume_code(*, email: str, purpose: CodePurpose, code: str) -> User:
    """Return the code's user. Call it outside a transaction, or a failed attempt is not counted."""
    with transaction.atomic():
        row = (
            VerificationCode.objects.select_for_update()
            .filter(
                user=find_app_user(email=email),
                purpose=purpose,
                attempt_count__lt=MAX_ATTEMPT_COUNT,
                expires_at__gt=timezone.now(),
            )
            .first()
        )
        if row is not None:
            if constant_time_compare(row.code_hash, _hash_code(row, code)):
                row.delete()
                return row.user
            row.attempt_count += 1
            row.save()
    message = (
        f"That code is wrong or has expired. After {MAX_ATTEMPT_COUNT} tries or "
        f"{CODE_LIFETIME_MINUTES} minutes you need a new one."
    )
    raise RuleError(field="code", code="invalid_code", message=message)


def _hash_code(row: VerificationCode, code: str) -> str:
    return salted_hmac(str(row.id), code, algorithm="sha256").hexdigest()


def _count_code_request(email: str) -> None:
    """Use an atomic counter: concurrent requests pass a DRF throttle, and each adds attempts."""
    key = salted_hmac("code-requests", email, algorithm="sha256").hexdigest()
    cache.add(key, 0, timeout=60 * 60)
    if cache.incr(key) > MAX_CODES_PER_HOUR:
        raise CodeLimitError
