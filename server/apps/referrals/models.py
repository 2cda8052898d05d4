from datetime import UTC, datetime
from urllib.parse import urlsplit

from django.conf import settings
from django.core.exceptions import ValidationError
from django.db import models

from apps.core.models import (
    Currency,
    create_amount_constraint,
    create_amount_field,
    create_choice_constraint,
)
from apps.partners.models import IdempotentModel, Partner

LINK_CODE_LENGTH = 10
MAX_LABEL_LENGTH = 40
MAX_CAMPAIGN_LENGTH = 40


class ReferralLink(IdempotentModel):
    """After account deletion the row stays, without code or label, for the operator's records."""

    code = models.CharField(max_length=LINK_CODE_LENGTH, null=True, unique=True)
    label = models.CharField(max_length=MAX_LABEL_LENGTH)
    campaign = models.CharField(max_length=MAX_CAMPAIGN_LENGTH, null=True, blank=True)
    archived = models.BooleanField(default=False)
    is_default = models.BooleanField(default=False)

    class Meta:
        db_table = "referral_link"
        constraints = [
            *IdempotentModel.Meta.constraints,
            # The target of the composite foreign keys that tie a row's link to its partner.
            models.UniqueConstraint(name="referral_link_id_and_partner", fields=["id", "partner"]),
            models.UniqueConstraint(
                name="referral_link_default_is_unique",
                fields=["partner"],
                condition=models.Q(is_default=True),
            ),
            models.CheckConstraint(
                name="referral_link_default_is_not_archived",
                condition=~models.Q(is_default=True, archived=True),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.label} ({self.code})" if self.code else f"Deleted link {self.id}"

    @property
    def url(self) -> str:
        """The landing address with `ref` set; its other parameters are kept byte for byte."""
        landing = urlsplit(settings.LANDING_URL)
        parameters = [item for item in landing.query.split("&") if item.partition("=")[0] != "ref"]
        query = "&".join([*filter(None, parameters), f"ref={self.code}"])
        return landing._replace(query=query).geturl()


def validate_link_owner(row: "models.Model") -> None:
    """Give the admin a field error where the composite foreign key would refuse `row`."""
    link = getattr(row, "link", None)
    if link is not None and link.partner_id != row.serializable_value("partner"):
        raise ValidationError({"link": "This link belongs to another partner."})


class EventStage(models.TextChoices):
    CLICK = "click"
    SIGNUP = "signup", "Sign-up"
    KYC = "kyc", "KYC"
    DEPOSIT = "deposit"
    FIRST_TRADE = "first_trade"
    TRADE = "trade", "Later trade"


class FunnelStage(models.TextChoices):
    """The stages of `EventStage` that form the funnel, in order."""

    CLICK = "click"
    SIGNUP = "signup", "Sign-up"
    KYC = "kyc", "KYC"
    DEPOSIT = "deposit"
    FIRST_TRADE = "first_trade"


class FunnelEvent(models.Model):
    """Written by the operator. Migrations add named foreign keys in place of Django's."""

    external_id = models.CharField(max_length=200, db_collation="C")
    partner = models.ForeignKey(Partner, on_delete=models.PROTECT, db_index=False)
    link = models.ForeignKey(
        ReferralLink, on_delete=models.PROTECT, db_index=False, db_constraint=False
    )
    client_ref = models.CharField(max_length=200, db_collation="C")
    stage = models.CharField(max_length=20, choices=EventStage, db_collation="C")
    at = models.DateTimeField()
    amount = create_amount_field(null=True, blank=True)
    currency = models.ForeignKey(
        Currency,
        on_delete=models.PROTECT,
        null=True,
        blank=True,
        db_column="currency",
        db_index=False,
        db_constraint=False,
    )
    platform = models.CharField(max_length=60, null=True, blank=True)

    class Meta:
        db_table = "funnel_event"
        # Every dashboard query is an index-only scan of one of these. Clicks are most of the rows
        # and have no amount, so they get narrower indexes, which scan about twice as fast.
        indexes = [
            models.Index(
                name="event_by_partner_time",
                fields=["partner", "stage", "at"],
                include=["client_ref", "amount", "currency"],
            ),
            *(
                models.Index(
                    name=f"click_by_{owner}_client",
                    fields=[owner, "client_ref", "at"],
                    condition=models.Q(stage=EventStage.CLICK),
                )
                for owner in ("partner", "link")
            ),
            *(
                models.Index(
                    name=f"conversion_by_{owner}_client",
                    fields=[owner, "stage", "client_ref", "at"],
                    include=["amount", "currency"],
                    condition=~models.Q(stage=EventStage.CLICK),
                )
                for owner in ("partner", "link")
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                name="funnel_event_external_id_is_unique", fields=["external_id"]
            ),
            create_choice_constraint("funnel_event", "stage", EventStage),
            create_amount_constraint("funnel_event"),
            models.CheckConstraint(
                name="funnel_event_amount_has_currency",
                condition=models.Q(amount__isnull=True) | models.Q(currency__isnull=False),
            ),
            models.CheckConstraint(
                name="funnel_event_at_is_in_range",
                condition=models.Q(
                    at__gte=datetime(2000, 1, 1, tzinfo=UTC),
                    at__lt=datetime(2101, 1, 1, tzinfo=UTC),
                ),
            ),
            models.CheckConstraint(
                name="funnel_event_client_ref_is_not_empty",
                condition=models.Q(client_ref__regex=r"\S"),
            ),
        ]

    def __str__(self) -> str:
        return self.external_id

    def clean(self) -> None:
        validate_link_owner(self)
        if self.amount is not None and self.currency_id is None:
            raise ValidationError({"currency": "An amount needs a currency."})
