from allauth.account.models import EmailAddress
from allauth.socialaccount.models import SocialAccount
from django.conf import settings

from apps.accounts.models import Provider, User


def list_offered_providers() -> list[Provider]:
    return [provider for provider in Provider if provider in settings.SOCIALACCOUNT_PROVIDERS]


def list_linked_providers(*, user: User) -> list[Provider]:
    linked_ids = set(SocialAccount.objects.filter(user=user).values_list("provider", flat=True))
    return [provider for provider in list_offered_providers() if provider in linked_ids]


def is_email_verified(*, user: User) -> bool:
    return bool(EmailAddress.objects.filter(user=user, email=user.email, verified=True).exists())


def find_app_user(*, email: str) -> User | None:
    return User.objects.filter_app_users().filter(email=email).first()


def is_login_retained_on_deletion(*, user: User) -> bool:
    """Only a password login is retained, and only once: deleting it again erases it."""
    return user.has_usable_password() and user.deleted_at is None
