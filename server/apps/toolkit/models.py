import uuid
from decimal import Decimal
from pathlib import PurePath

from django.contrib.postgres.fields import ArrayField
from django.core.validators import RegexValidator
from django.db import models
from django.db.models.functions import Now

from apps.core.models import UUIDModel, create_choice_constraint
from apps.partners.models import Audience, IdempotentModel, Partner
from apps.referrals.models import FunnelStage

FALLBACK_LOCALE = "en"
LOCALE_PATTERN = r"[a-z]{2,3}(-[a-z0-9]{2,8})*"
MAX_LOCALE_LENGTH = 35
MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 500
MAX_CAPTION_LENGTH = 600

MAX_APP_NAME_LENGTH = 30
MAX_MARKUP_PCT = Decimal(5)

MAX_EVENT_NAME_LENGTH = 80
MAX_CITY_LENGTH = 60
MAX_DESCRIPTION_LENGTH = 1000
MAX_ATTENDEES = 100_000
SPONSORSHIP_CURRENCY = "USD"

MAX_NOTE_LENGTH = 1000
IMAGE_DIRECTORY = "toolkit"


def generate_image_path(instance: models.Model, filename: str) -> str:
    """Return a random path, since images are served to anyone who has their URL."""
    return f"{IMAGE_DIRECTORY}/{uuid.uuid4().hex}{PurePath(filename).suffix}"


def list_conversion_stage_choices() -> list[tuple[str, str]]:
    return [(stage.value, stage.label) for stage in FunnelStage if stage != FunnelStage.CLICK]


class ContentItem(UUIDModel):
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    body = models.TextField(
        max_length=MAX_BODY_LENGTH, help_text="Tells the partner where and how to use the item."
    )
    caption = models.TextField(
        max_length=MAX_CAPTION_LENGTH,
        help_text="The text to publish. The app adds the ad label, the link and the risk warning.",
    )
    image = models.ImageField(
        upload_to=generate_image_path,
        blank=True,
        db_default="",
        help_text="JPEG, PNG or WebP. Cards show it at 2:1, such as 1200 × 600.",
    )
    locale = models.CharField(
        max_length=MAX_LOCALE_LENGTH,
        default=FALLBACK_LOCALE,
        db_default=FALLBACK_LOCALE,
        help_text="A lower-case language tag, such as en, es or pt-br.",
    )
    original = models.ForeignKey(
        "self",
        on_delete=models.SET_NULL,
        null=True,
        blank=True,
        related_name="translations",
        limit_choices_to={"original": None},
        help_text="The item that this one translates, and replaces in its locale.",
    )
    audiences = ArrayField(
        models.CharField(max_length=20, choices=Audience), blank=True, default=list, db_default=[]
    )
    target_stage = models.CharField(
        max_length=20,
        choices=list_conversion_stage_choices,
        blank=True,
        db_default="",
        help_text="The funnel stage that the item helps clients to reach.",
    )
    is_model_drafted = models.BooleanField(default=False, db_default=False, editable=False)
    published_at = models.DateTimeField(
        null=True, blank=True, help_text="Partners see the item from this time. Empty is a draft."
    )

    class Meta:
        db_table = "content_item"
        constraints = [
            models.CheckConstraint(
                name="content_item_locale_is_lower_case_language_tag",
                condition=models.Q(locale__regex=f"^{LOCALE_PATTERN}$"),
                violation_error_message="Write the locale in lower case, such as en, es or pt-br.",
            ),
            models.UniqueConstraint(
                name="content_item_has_one_translation_per_locale", fields=["original", "locale"]
            ),
        ]

    def __str__(self) -> str:
        return self.title


class SavedContent(models.Model):
    partner = models.ForeignKey(Partner, on_delete=models.PROTECT)
    content = models.ForeignKey(ContentItem, on_delete=models.CASCADE)
    saved_at = models.DateTimeField(db_default=Now())

    class Meta:
        db_table = "saved_content"
        constraints = [
            models.UniqueConstraint(name="saved_content_is_unique", fields=["partner", "content"])
        ]

    def __str__(self) -> str:
        return f"{self.content_id} saved by {self.partner_id}"


class AppLayout(models.TextChoices):
    """The home screen that the app draws in its live preview."""

    CHART = "chart"
    WATCHLIST = "watchlist"
    PORTFOLIO = "portfolio"


class AppTemplate(models.Model):
    id = models.SlugField(primary_key=True)
    name = models.CharField(max_length=60)
    description = models.TextField(max_length=300)
    highlights = ArrayField(
        models.CharField(max_length=30),
        blank=True,
        default=list,
        db_default=[],
        help_text="Short feature names, separated by commas.",
    )
    image = models.ImageField(
        upload_to=generate_image_path,
        blank=True,
        db_default="",
        help_text="JPEG, PNG or WebP. The catalogue shows it at 2:1, such as 1200 × 600.",
    )
    layout = models.CharField(max_length=20, choices=AppLayout, default=AppLayout.CHART)
    accent_color = models.CharField(
        max_length=7,
        validators=[RegexValidator(r"^#[0-9A-Fa-f]{6}\Z", "Write a colour such as #1F3DF5.")],
        help_text="A dark colour such as #1F3DF5. The live preview draws white text on it.",
    )
    is_offered = models.BooleanField(default=True, db_default=True)
    position = models.PositiveSmallIntegerField(default=0, db_default=0)

    class Meta:
        db_table = "app_template"
        ordering = ["position", "id"]
        constraints = [create_choice_constraint("app_template", "layout", AppLayout)]

    def __str__(self) -> str:
        return self.name


class WhiteLabelStatus(models.TextChoices):
    SUBMITTED = "submitted"
    IN_REVIEW = "in_review", "In review"
    APPROVED = "approved"
    REJECTED = "rejected"
    LIVE = "live"


class SponsorshipStatus(models.TextChoices):
    SUBMITTED = "submitted"
    IN_REVIEW = "in_review", "In review"
    APPROVED = "approved"
    REJECTED = "rejected"
    PAID = "paid"


OPEN_STATUSES = ("submitted", "in_review")
REQUEST_ORDERING = ("-created_at", "id")


class PartnerRequest(IdempotentModel):
    """A request that the operator reviews.

    A database trigger appends `{status, at}` to `status_history` whenever `status` changes, so
    updates by plain SQL are recorded too.
    """

    note = models.TextField(
        max_length=MAX_NOTE_LENGTH, null=True, blank=True, help_text="The partner reads this."
    )
    status_history = models.JSONField(default=list, db_default=[], editable=False)

    class Meta(IdempotentModel.Meta):
        abstract = True

    def __str__(self) -> str:
        # The admin's change log keeps this text after an account is deleted.
        return f"Request {self.id.hex[:8]}"


class WhiteLabelRequest(PartnerRequest):
    app_template = models.ForeignKey(AppTemplate, on_delete=models.PROTECT, related_name="+")
    app_name = models.CharField(max_length=MAX_APP_NAME_LENGTH)
    markup_pct = models.DecimalField("markup (%)", max_digits=3, decimal_places=2)
    logo = models.ImageField(upload_to=generate_image_path, blank=True, db_default="")
    status = models.CharField(
        max_length=20,
        choices=WhiteLabelStatus,
        default=WhiteLabelStatus.SUBMITTED,
        db_default=WhiteLabelStatus.SUBMITTED,
    )

    class Meta(PartnerRequest.Meta):
        db_table = "white_label_request"
        verbose_name = "white-label request"
        constraints = [
            *IdempotentModel.Meta.constraints,
            create_choice_constraint("white_label_request", "status", WhiteLabelStatus),
            models.CheckConstraint(
                name="white_label_request_markup_is_in_range",
                condition=models.Q(markup_pct__gte=0, markup_pct__lte=MAX_MARKUP_PCT),
            ),
        ]


class SponsorshipRequest(PartnerRequest):
    currency = SPONSORSHIP_CURRENCY

    event_name = models.CharField(max_length=MAX_EVENT_NAME_LENGTH)
    event_date = models.DateField()
    attendees = models.PositiveIntegerField()
    city = models.CharField(max_length=MAX_CITY_LENGTH)
    amount = models.DecimalField("amount (USD)", max_digits=12, decimal_places=2)
    description = models.TextField(max_length=MAX_DESCRIPTION_LENGTH)
    status = models.CharField(
        max_length=20,
        choices=SponsorshipStatus,
        default=SponsorshipStatus.SUBMITTED,
        db_default=SponsorshipStatus.SUBMITTED,
    )

    class Meta(PartnerRequest.Meta):
        db_table = "sponsorship_request"
        constraints = [
            *IdempotentModel.Meta.constraints,
            create_choice_constraint("sponsorship_request", "status", SponsorshipStatus),
            models.CheckConstraint(
                name="sponsorship_request_amount_is_positive", condition=models.Q(amount__gt=0)
            ),
            models.CheckConstraint(
                name="sponsorship_request_attendees_is_in_range",
                condition=models.Q(attendees__gte=1, attendees__lte=MAX_ATTENDEES),
            ),
        ]
