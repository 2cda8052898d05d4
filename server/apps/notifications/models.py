from datetime import datetime, timedelta

from django.db import models
from django.db.models.functions import Now

from apps.accounts.models import AuthSession
from apps.core.models import UUIDModel
from apps.partners.models import Partner

MAX_PUSH_TOKEN_LENGTH = 1024
DELIVERY_LIFETIME = timedelta(days=7)


class PushPlatform(models.TextChoices):
    IOS = "ios", "iOS"
    ANDROID = "android"


class NotificationKind(models.TextChoices):
    """Each value is also the name of the table that holds the notification's target."""

    PAYOUT = "payout"
    WHITE_LABEL_REQUEST = "white_label_request", "White-label request"
    SPONSORSHIP_REQUEST = "sponsorship_request"


class PushToken(models.Model):
    """A device's address at its gateway. It is deleted with the session that registered it."""

    session = models.OneToOneField(AuthSession, on_delete=models.CASCADE)
    platform = models.CharField(max_length=10, choices=PushPlatform)
    token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, unique=True)
    registered_at = models.DateTimeField()

    class Meta:
        db_table = "push_token"

    def __str__(self) -> str:
        return f"{self.get_platform_display()} device {self.pk}"


class StatusChange(UUIDModel):
    """An unprocessed change, inserted by a database trigger in the operator's transaction."""

    partner = models.ForeignKey(Partner, on_delete=models.PROTECT, related_name="+")
    kind = models.CharField(max_length=30, choices=NotificationKind)
    target_id = models.UUIDField()
    status = models.CharField(max_length=20)

    class Meta:
        db_table = "status_change"
        indexes = [models.Index(name="status_change_by_age", fields=["created_at"])]

    def __str__(self) -> str:
        return f"{self.kind} {self.target_id}: {self.status}"


class PushDelivery(models.Model):
    """The outbox: one notification that the gateway has yet to accept for one device."""

    # Without a database constraint, a concurrent insert cannot make a sign-out fail.
    push_token = models.ForeignKey(PushToken, on_delete=models.CASCADE, db_constraint=False)
    notification_id = models.UUIDField()
    kind = models.CharField(max_length=30, choices=NotificationKind)
    target_id = models.UUIDField(db_index=True)
    title = models.TextField()
    body = models.TextField()
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(db_default=Now(), db_index=True)
    last_error = models.TextField(blank=True)
    created_at = models.DateTimeField(db_default=Now())

    class Meta:
        db_table = "push_delivery"
        verbose_name = "unsent notification"

    def __str__(self) -> str:
        return self.title

    @property
    def expires_at(self) -> datetime:
        return self.created_at + DELIVERY_LIFETIME
