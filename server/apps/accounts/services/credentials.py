from allauth.account.adapter import get_adapter
from allauth.account.models import EmailAddress
from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction
from django.http import HttpRequest
from rest_framework.exceptions import Throttled

from apps.accounts.models import User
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
            user = User.objects.create_user(email, password)
            EmailAddress.objects.create(user=user, email=user.email, primary=True)
    except IntegrityError as error:
        message = "That email already has an account. Sign in instead."
        raise RuleError(field="email", code="email_in_use", message=message) from error
    return user


def authenticate_user(*, request: HttpRequest, email: str, password: str) -> User:
    try:
        user = get_adapter().authenticate(request, email=email, password=password)
    except ValidationError as error:
        raise Throttled from error
    if not isinstance(user, User) or not user.is_active or user.is_staff:
        message = "That email and password don’t match."
        raise RuleError(field="password", code="invalid_credentials", message=message)
    return user
