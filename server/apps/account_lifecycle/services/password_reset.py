from django.db import transaction

from apps.accounts.models import CodePurpose, User
from apps.accounts.selectors import is_email_verified
from apps.accounts.services.codes import consume_code
from apps.accounts.services.credentials import (
    mark_email_verified,
    replace_password,
    validate_password,
)
from apps.accounts.services.logins import lock_user, remove_social_accounts
from apps.partners.models import Partner


def reset_password(*, email: str, code: str, password: str) -> User:
    """Set the password and end every session, which also deletes their push tokens."""
    validate_password(password=password, field="password")
    user = consume_code(email=email, purpose=CodePurpose.PASSWORD_RESET, code=code)
    with transaction.atomic():
        user = lock_user(user=user)
        if not is_email_verified(user=user):
            _reclaim_unverified_account(user)
        replace_password(user=user, password=password)
    return user


def _reclaim_unverified_account(user: User) -> None:
    """Someone else may have registered this address. Remove their access and their account id."""
    remove_social_accounts(user=user)
    Partner.objects.filter(user=user).update(credit_account_id=None)
    mark_email_verified(user=user)
