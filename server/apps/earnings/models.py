from datetime import UTC, datetime
from decimal import Decimal

from django.core.exceptions import ValidationError
from django.db import models

from apps.core.models import (
    Currency,
    UUIDModel,
    create_amount_constraint,
    create_amount_field,
    create_choice_constraint,
)
from apps.core.money import round_amount
from apps.core.periods import EARLIEST_DATE, LATEST_DATE
from apps.partners.models import Partner
from apps.referrals.models import ReferralLink, validate_link_owner


class CommissionType(models.TextChoices):
    REVSHARE = "revshare", "Revenue share"
    TURNOVER = "turnover"
    CPA = "cpa", "CPA"
    NETWORK = "network"


class PayoutStatus(models.TextChoices):
    PENDING = "pending"
    CREDITED = "credited"
    FAILED = "failed"


class LedgerRow(models.Model):
    """Written by the operator. Migrations add named foreign keys in place of Django's."""

    external_id = models.CharField(max_length=200, db_collation="C")
    partner = models.ForeignKey(Partner, on_delete=models.PROTECT, db_index=False)
    amount = create_amount_field()
    currency = models.ForeignKey(
        Currency,
        on_delete=models.PROTECT,
        db_column="currency",
        db_index=False,
        db_constraint=False,
    )

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.external_id

    @property
    def rounded_amount(self) -> Decimal:
        return round_amount(self.amount, self.currency.decimal_places)


class Payout(UUIDModel, LedgerRow):
    status = models.CharField(max_length=20, choices=PayoutStatus)
    account_id_last4 = models.CharField("account id, last 4", max_length=4)
    credited_at = models.DateTimeField(null=True, blank=True)
    failure_reason = models.TextField(null=True, blank=True)

    class Meta:
        db_table = "payout"
        indexes = [
            models.Index(name="payout_by_partner", fields=["partner", "-created_at"]),
            # These two serve the back office's list and its status filter.
            models.Index(name="payout_by_time", fields=["-created_at", "-id"]),
            models.Index(name="payout_by_status", fields=["status", "-created_at", "-id"]),
        ]
        constraints = [
            models.UniqueConstraint(name="payout_external_id_is_unique", fields=["external_id"]),
            models.UniqueConstraint(name="payout_id_and_partner", fields=["id", "partner"]),
            create_choice_constraint("payout", "status", PayoutStatus),
            create_amount_constraint("payout"),
            *(
                models.CheckConstraint(
                    name=f"payout_{field}_is_in_range",
                    condition=models.Q(**{f"{field}__gte": datetime(2000, 1, 1, tzinfo=UTC)})
                    & models.Q(**{f"{field}__lt": datetime(2101, 1, 1, tzinfo=UTC)}),
                )
                for field in ("created_at", "credited_at")
            ),
        ]


class Commission(LedgerRow):
    type = models.CharField(max_length=20, choices=CommissionType)
    platform = models.CharField(max_length=60)
    period_date = models.DateField()
    source_partner = models.ForeignKey(
        Partner, on_delete=models.PROTECT, null=True, blank=True, related_name="+"
    )
    link = models.ForeignKey(
        ReferralLink,
        on_delete=models.PROTECT,
        null=True,
        blank=True,
        db_index=False,
        db_constraint=False,
    )
    payout = models.ForeignKey(
        Payout, on_delete=models.PROTECT, null=True, blank=True, db_constraint=False
    )
    note = models.TextField(null=True, blank=True)

    class Meta:
        db_table = "commission"
        indexes = [
            models.Index(
                name="commission_by_partner_date",
                fields=["partner", "period_date"],
                include=["currency", "amount", "type", "platform", "link"],
            )
        ]
        constraints = [
            models.UniqueConstraint(
                name="commission_external_id_is_unique", fields=["external_id"]
            ),
            create_choice_constraint("commission", "type", CommissionType),
            create_amount_constraint("commission"),
            models.CheckConstraint(
                name="commission_period_date_is_in_range",
                condition=models.Q(period_date__range=(EARLIEST_DATE, LATEST_DATE)),
            ),
        ]

    def clean(self) -> None:
        validate_link_owner(self)
        if self.payout is not None and self.payout.partner_id != self.partner_id:
            raise ValidationError({"payout": "This payout belongs to another partner."})
