from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.db import models

from apps.core.idempotency import MAX_IDEMPOTENCY_KEY_LENGTH
from apps.core.models import UUIDModel, create_choice_constraint, create_country_field

INVITE_CODE_LENGTH = 8
MAX_DISPLAY_NAME_LENGTH = 60
MAX_CREDIT_ACCOUNT_ID_LENGTH = 40


class Audience(models.TextChoices):
    PPC = "ppc", "Paid ads"
    MARKETER = "marketer"
    CREATOR = "creator"
    COMMUNITY_OWNER = "community_owner"
    EDUCATOR = "educator"
    ADVISOR = "advisor"
    MASTER_PARTNER = "master_partner"


class PartnerRole(models.TextChoices):
    PARTNER = "partner"
    MASTER = "master"


class PartnerStatus(models.TextChoices):
    ACTIVE = "active"
    UNDER_REVIEW = "under_review"
    SUSPENDED = "suspended"


class Tier(models.TextChoices):
    """In ascending order."""

    BRONZE = "bronze"
    SILVER = "silver"
    GOLD = "gold"
    PLATINUM = "platinum"
    PLATINUM_PLUS = "platinum_plus", "Platinum+"


class PlanType(models.TextChoices):
    REVSHARE = "revshare", "Revenue share"
    TURNOVER = "turnover"
    CPA = "cpa", "CPA"
    MASTER = "master"


class Programme(models.Model):
    """The operator's programme-wide text. The table holds one row."""

    id = models.PositiveSmallIntegerField(primary_key=True, default=1, editable=False)
    support_email = models.EmailField(blank=True)
    payout_schedule_text = models.TextField(max_length=500)
    tier_points_text = models.TextField(max_length=1000, help_text="How partners earn points.")
    app_store_url = models.URLField("App Store URL", blank=True)
    play_store_url = models.URLField("Google Play URL", blank=True)

    class Meta:
        db_table = "programme"
        constraints = [
            models.CheckConstraint(name="programme_has_one_row", condition=models.Q(id=1))
        ]

    def __str__(self) -> str:
        return "Programme"


class Plan(models.Model):
    id = models.SlugField(primary_key=True)
    name = models.CharField(max_length=60)
    type = models.CharField(max_length=20, choices=PlanType)
    rate_text = models.CharField(max_length=120)
    description = models.TextField(max_length=500)
    countries = ArrayField(
        models.CharField(max_length=2),
        blank=True,
        default=list,
        db_default=[],
        help_text="Upper-case ISO codes, separated by commas. Empty means every country.",
    )
    requires_role = models.CharField(max_length=20, choices=PartnerRole, blank=True, db_default="")
    position = models.PositiveSmallIntegerField(default=0, db_default=0)

    class Meta:
        db_table = "plan"
        ordering = ["position", "id"]
        constraints = [create_choice_constraint("plan", "type", PlanType)]

    def __str__(self) -> str:
        return self.name


class TierRule(models.Model):
    tier = models.CharField(primary_key=True, max_length=20, choices=Tier)
    min_points = models.PositiveIntegerField()
    sponsorship_cap = models.DecimalField(max_digits=12, decimal_places=2, help_text="In USD.")
    benefits = ArrayField(models.CharField(max_length=120), blank=True, default=list)

    class Meta:
        db_table = "tier_rule"
        ordering = ["min_points"]
        constraints = [create_choice_constraint("tier_rule", "tier", Tier)]

    def __str__(self) -> str:
        return self.get_tier_display()

    def clean(self) -> None:
        if (self.sponsorship_cap or 0) < 0:
            raise ValidationError({"sponsorship_cap": "Enter 0 or more."})
        points_by_tier = dict(TierRule.objects.values_list("tier", "min_points"))
        points_by_tier[self.tier] = self.min_points
        thresholds = [points_by_tier[tier] for tier in Tier.values]
        if thresholds[0] != 0 or thresholds != sorted(set(thresholds)):
            message = "Bronze starts at 0, and each tier needs more points than the one below."
            raise ValidationError({"min_points": message})


class Partner(UUIDModel):
    """After deletion the row stays, without a user, as the key of the operator's records."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, null=True, blank=True
    )
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    country = create_country_field()
    audience = models.CharField(max_length=20, choices=Audience)
    role = models.CharField(max_length=20, choices=PartnerRole, default=PartnerRole.PARTNER)
    status = models.CharField(max_length=20, choices=PartnerStatus, default=PartnerStatus.ACTIVE)
    master = models.ForeignKey(
        "self", on_delete=models.PROTECT, null=True, blank=True, related_name="sub_partners"
    )
    tier = models.CharField(max_length=20, choices=Tier, default=Tier.BRONZE)
    tier_points = models.PositiveIntegerField(default=0)
    plan = models.ForeignKey(Plan, on_delete=models.PROTECT, related_name="+")
    pending_plan = models.ForeignKey(
        Plan, on_delete=models.PROTECT, null=True, blank=True, related_name="+"
    )
    pending_plan_from = models.DateField(null=True, blank=True)
    credit_account_id = models.CharField(
        max_length=MAX_CREDIT_ACCOUNT_ID_LENGTH, null=True, blank=True
    )
    invite_code = models.CharField(max_length=INVITE_CODE_LENGTH, null=True, unique=True)
    notify_payouts = models.BooleanField(default=True)
    notify_requests = models.BooleanField(default=True)
    deleted_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        db_table = "partner"
        constraints = [
            create_choice_constraint("partner", "role", PartnerRole),
            create_choice_constraint("partner", "status", PartnerStatus),
            create_choice_constraint("partner", "tier", Tier),
            models.CheckConstraint(
                name="partner_country_is_upper_case_iso_code",
                condition=models.Q(country__regex=r"^[A-Z]{2}$")
                | models.Q(deleted_at__isnull=False),
            ),
            models.CheckConstraint(
                name="partner_is_not_own_master", condition=~models.Q(master=models.F("id"))
            ),
            models.CheckConstraint(
                name="partner_pending_plan_has_date",
                condition=models.Q(pending_plan__isnull=True, pending_plan_from__isnull=True)
                | models.Q(pending_plan__isnull=False, pending_plan_from__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return self.display_name or f"Deleted partner {self.id}"

    def clean(self) -> None:
        """A network is one level deep."""
        if self.master is None:
            return
        if self.master == self or self.sub_partners.exists():
            raise ValidationError({"master": "A master cannot also be a sub-partner."})
        is_master = self.master.role == PartnerRole.MASTER and self.master.master_id is None
        if not is_master or self.master.deleted_at is not None:
            raise ValidationError({"master": "Choose a master who is not a sub-partner."})


class IdempotentModel(UUIDModel):
    """A row that a partner creates at most once per `Idempotency-Key`."""

    partner = models.ForeignKey(Partner, on_delete=models.PROTECT)
    idempotency_key = models.CharField(
        max_length=MAX_IDEMPOTENCY_KEY_LENGTH, null=True, editable=False
    )

    class Meta:
        abstract = True
        constraints = [
            models.UniqueConstraint(
                name="%(class)s_idempotency_key_is_unique", fields=["partner", "idempotency_key"]
            )
        ]
