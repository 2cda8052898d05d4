from django.core.exceptions import ValidationError
from django.db import models
from django.db.models.functions import Now

from apps.core.models import create_choice_constraint, create_country_field
from apps.partners.models import Partner

PERCENTAGE_PLACEHOLDER = "{percentage}"


class Feature(models.TextChoices):
    LINK_SHARING = "link_sharing"
    PLAN_SWITCH = "plan_switch"
    CONTENT_FEED = "content_feed"
    WHITE_LABEL = "white_label"
    SPONSORSHIP = "sponsorship"
    NETWORK = "network"
    ASSISTANT = "assistant"


class FeatureRule(models.Model):
    country = create_country_field(
        blank=True, help_text="Leave empty to set the programme default."
    )
    feature = models.CharField(max_length=20, choices=Feature)
    enabled = models.BooleanField()
    note = models.CharField(max_length=200, blank=True, db_default="", help_text="For staff only.")

    class Meta:
        db_table = "feature_rule"
        constraints = [
            create_choice_constraint("feature_rule", "feature", Feature),
            models.CheckConstraint(
                name="feature_rule_country_is_upper_case_iso_code",
                condition=models.Q(country__regex=r"^([A-Z]{2})?$"),
            ),
            models.UniqueConstraint(name="feature_rule_is_unique", fields=["country", "feature"]),
        ]

    def __str__(self) -> str:
        scope = f"in {self.get_country_display()}" if self.country else "by default"
        return f"{self.get_feature_display()} {'on' if self.enabled else 'off'} {scope}"


class ClosedCountry(models.Model):
    """A country whose residents cannot onboard. Existing partners are not affected."""

    country = create_country_field(unique=True)
    note = models.CharField(max_length=200, blank=True, db_default="", help_text="For staff only.")

    class Meta:
        db_table = "closed_country"
        verbose_name_plural = "closed countries"

    def __str__(self) -> str:
        return self.get_country_display()


class RiskWarning(models.Model):
    """The promotional warning for partners in one country."""

    country = create_country_field(unique=True)
    standard_text = models.TextField(
        max_length=600, help_text=f"Write {PERCENTAGE_PLACEHOLDER} for the figure and its % sign."
    )
    short_text = models.CharField(max_length=120, help_text="Used in SMS.")
    loss_percentage = models.DecimalField(max_digits=5, decimal_places=2, null=True, blank=True)
    review_date = models.DateField(help_text="After this date the general warning is used.")

    class Meta:
        db_table = "risk_warning"
        constraints = [
            models.CheckConstraint(
                name="risk_warning_percentage_is_in_range",
                condition=models.Q(loss_percentage__gte=0, loss_percentage__lte=100),
            ),
            models.CheckConstraint(
                name="risk_warning_placeholder_has_percentage",
                condition=models.Q(loss_percentage__isnull=False)
                | ~models.Q(standard_text__contains=PERCENTAGE_PLACEHOLDER)
                & ~models.Q(short_text__contains=PERCENTAGE_PLACEHOLDER),
                violation_error_message=f"Enter the loss percentage for {PERCENTAGE_PLACEHOLDER}.",
            ),
        ]

    def __str__(self) -> str:
        return self.get_country_display()

    def clean(self) -> None:
        texts = {"standard_text": self.standard_text, "short_text": self.short_text}
        message = f"Write {PERCENTAGE_PLACEHOLDER} in place of the figure and its % sign."
        errors = {field: message for field, text in texts.items() if "%" in text}
        if self.loss_percentage is None and PERCENTAGE_PLACEHOLDER in "".join(texts.values()):
            errors["loss_percentage"] = f"Enter the figure for {PERCENTAGE_PLACEHOLDER}."
        if self.loss_percentage is not None and not 0 <= self.loss_percentage <= 100:
            errors["loss_percentage"] = "Enter a figure from 0 to 100."
        if errors:
            raise ValidationError(errors)


class DisclosureAcknowledgement(models.Model):
    partner = models.ForeignKey(Partner, on_delete=models.PROTECT, db_index=False)
    version = models.PositiveIntegerField()
    acknowledged_at = models.DateTimeField(db_default=Now())

    class Meta:
        db_table = "disclosure_acknowledgement"
        constraints = [
            models.UniqueConstraint(
                name="disclosure_acknowledgement_is_unique", fields=["partner", "version"]
            )
        ]

    def __str__(self) -> str:
        return f"Version {self.version}"
