from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from apps.core.models import UUIDModel

LOGIN_RETENTION_DAYS = 30


class UserManager(BaseUserManager["User"]):
    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        user = self.model(email=email.strip().lower(), **fields)
        user.set_password(password)
        user.save()
        return user

    def filter_app_users(self) -> "models.QuerySet[User]":
        """Return the users who may hold an app session. Staff use only the back office."""
        return self.filter(is_active=True, is_staff=False)

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)


class User(UUIDModel, AbstractBaseUser, PermissionsMixin):
    """A login. `email` is lower case, and empty when a sign-in provider supplies none."""

    email = models.EmailField(blank=True)
    first_name = models.CharField(max_length=150, blank=True, default="", db_default="")
    last_name = models.CharField(max_length=150, blank=True, default="", db_default="")
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    deleted_at = models.DateTimeField(
        null=True, blank=True, help_text="Set while the login outlives a deleted account."
    )

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        indexes = [models.Index(name="user_by_email", fields=["email"])]
        constraints = [
            models.UniqueConstraint(
                Lower("email"), condition=~models.Q(email=""), name="user_email_is_unique"
            )
        ]


class AuthSession(UUIDModel):
    """One signed-in device. Its id is the `sid` claim, so deleting it revokes both tokens."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    current_jti = models.CharField(max_length=32)
    previous_jti = models.CharField(max_length=32, blank=True)
    authenticated_at = models.DateTimeField(default=timezone.now)
    rotated_at = models.DateTimeField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.id)


class Provider(models.TextChoices):
    GOOGLE = "google"
    APPLE = "apple"
    FACEBOOK = "facebook"


class OAuthIntent(models.TextChoices):
    SIGN_IN = "sign_in"
    REAUTHENTICATE = "reauthenticate"


class OAuthCode(UUIDModel):
    """The single-use code that carries a provider sign-in from the browser to the app."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="oauth_codes")
    provider = models.CharField(max_length=20, choices=Provider)
    code_hash = models.CharField(max_length=64, unique=True)
    code_challenge = models.CharField(max_length=43)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.id)


class CodePurpose(models.TextChoices):
    EMAIL_VERIFICATION = "email_verification"
    PASSWORD_RESET = "password_reset"
    ACCOUNT_DELETION = "account_deletion"


class VerificationCode(UUIDModel):
    """A mailed single-use code. `code_hash` is empty until the worker has sent the mail."""

    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="verification_codes", db_index=False
    )
    purpose = models.CharField(max_length=20, choices=CodePurpose)
    code_hash = models.CharField(max_length=64, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="verification_code_is_unique", fields=["user", "purpose"])
        ]

    def __str__(self) -> str:
        return str(self.id)


class AppleRevocation(UUIDModel):
    """A refresh token whose user is gone. The row is deleted once Apple has revoked it."""

    refresh_token = models.TextField()

    def __str__(self) -> str:
        return str(self.id)
