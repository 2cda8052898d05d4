import uuid
from decimal import Decimal

import django.contrib.postgres.fields
import django.contrib.postgres.functions
import django.core.validators
import django.db.models.deletion
import django.db.models.functions.datetime
from django.db import migrations, models

import apps.toolkit.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("partners", "0002_add_programme_defaults"),
    ]

    operations = [
        migrations.CreateModel(
            name="AppTemplate",
            fields=[
                ("id", models.SlugField(primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=60)),
                ("description", models.TextField(max_length=300)),
                (
                    "highlights",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=30),
                        blank=True,
                        db_default=[],
                        default=list,
                        help_text="Short feature names, separated by commas.",
                        size=None,
                    ),
                ),
                (
                    "image",
                    models.ImageField(
                        blank=True,
                        db_default="",
                        help_text="JPEG, PNG or WebP. The catalogue shows it at 2:1, such as 1200 × 600.",
                        upload_to=apps.toolkit.models.generate_image_path,
                    ),
                ),
                (
                    "layout",
                    models.CharField(
                        choices=[
                            ("chart", "Chart"),
                            ("watchlist", "Watchlist"),
                            ("portfolio", "Portfolio"),
                        ],
                        default="chart",
                        max_length=20,
                    ),
                ),
                (
                    "accent_color",
                    models.CharField(
                        help_text="A dark colour such as #1F3DF5. The live preview draws white text on it.",
                        max_length=7,
                        validators=[
                            django.core.validators.RegexValidator(
                                "^#[0-9A-Fa-f]{6}\\Z", "Write a colour such as #1F3DF5."
                            )
                        ],
                    ),
                ),
                ("is_offered", models.BooleanField(db_default=True, default=True)),
                ("position", models.PositiveSmallIntegerField(db_default=0, default=0)),
            ],
            options={
                "db_table": "app_template",
                "ordering": ["position", "id"],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("layout__in", ["chart", "watchlist", "portfolio"])),
                        name="app_template_layout_is_known",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="ContentItem",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        db_default=django.contrib.postgres.functions.RandomUUID(),
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        db_default=django.db.models.functions.datetime.Now(), editable=False
                    ),
                ),
                ("title", models.CharField(max_length=80)),
                (
                    "body",
                    models.TextField(
                        help_text="Tells the partner where and how to use the item.", max_length=500
                    ),
                ),
                (
                    "caption",
                    models.TextField(
                        help_text="The text to publish. The app adds the ad label, the link and the risk warning.",
                        max_length=600,
                    ),
                ),
                (
                    "image",
                    models.ImageField(
                        blank=True,
                        db_default="",
                        help_text="JPEG, PNG or WebP. Cards show it at 2:1, such as 1200 × 600.",
                        upload_to=apps.toolkit.models.generate_image_path,
                    ),
                ),
                (
                    "locale",
                    models.CharField(
                        db_default="en",
                        default="en",
                        help_text="A lower-case language tag, such as en, es or pt-br.",
                        max_length=35,
                    ),
                ),
                (
                    "audiences",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("ppc", "Paid ads"),
                                ("marketer", "Marketer"),
                                ("creator", "Creator"),
                                ("community_owner", "Community Owner"),
                                ("educator", "Educator"),
                                ("advisor", "Advisor"),
                                ("master_partner", "Master Partner"),
                            ],
                            max_length=20,
                        ),
                        blank=True,
                        db_default=[],
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "target_stage",
                    models.CharField(
                        blank=True,
                        choices=apps.toolkit.models.list_conversion_stage_choices,
                        db_default="",
                        help_text="The funnel stage that the item helps clients to reach.",
                        max_length=20,
                    ),
                ),
                (
                    "is_model_drafted",
                    models.BooleanField(db_default=False, default=False, editable=False),
                ),
                (
                    "published_at",
                    models.DateTimeField(
                        blank=True,
                        help_text="Partners see the item from this time. Empty is a draft.",
                        null=True,
                    ),
                ),
                (
                    "original",
                    models.ForeignKey(
                        blank=True,
                        help_text="The item that this one translates, and replaces in its locale.",
                        limit_choices_to={"original": None},
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="translations",
                        to="toolkit.contentitem",
                    ),
                ),
            ],
            options={
                "db_table": "content_item",
            },
        ),
        migrations.CreateModel(
            name="SavedContent",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "saved_at",
                    models.DateTimeField(db_default=django.db.models.functions.datetime.Now()),
                ),
                (
                    "content",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="toolkit.contentitem"
                    ),
                ),
                (
                    "partner",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, to="partners.partner"
                    ),
                ),
            ],
            options={
                "db_table": "saved_content",
            },
        ),
        migrations.CreateModel(
            name="SponsorshipRequest",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        db_default=django.contrib.postgres.functions.RandomUUID(),
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        db_default=django.db.models.functions.datetime.Now(), editable=False
                    ),
                ),
                ("idempotency_key", models.CharField(editable=False, max_length=64, null=True)),
                (
                    "note",
                    models.TextField(
                        blank=True, help_text="The partner reads this.", max_length=1000, null=True
                    ),
                ),
                ("status_history", models.JSONField(db_default=[], default=list, editable=False)),
                ("event_name", models.CharField(max_length=80)),
                ("event_date", models.DateField()),
                ("attendees", models.PositiveIntegerField()),
                ("city", models.CharField(max_length=60)),
                (
                    "amount",
                    models.DecimalField(
                        decimal_places=2, max_digits=12, verbose_name="amount (USD)"
                    ),
                ),
                ("description", models.TextField(max_length=1000)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("submitted", "Submitted"),
                            ("in_review", "In review"),
                            ("approved", "Approved"),
                            ("rejected", "Rejected"),
                            ("paid", "Paid"),
                        ],
                        db_default="submitted",
                        default="submitted",
                        max_length=20,
                    ),
                ),
                (
                    "partner",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, to="partners.partner"
                    ),
                ),
            ],
            options={
                "db_table": "sponsorship_request",
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="WhiteLabelRequest",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        db_default=django.contrib.postgres.functions.RandomUUID(),
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        db_default=django.db.models.functions.datetime.Now(), editable=False
                    ),
                ),
                ("idempotency_key", models.CharField(editable=False, max_length=64, null=True)),
                (
                    "note",
                    models.TextField(
                        blank=True, help_text="The partner reads this.", max_length=1000, null=True
                    ),
                ),
                ("status_history", models.JSONField(db_default=[], default=list, editable=False)),
                ("app_name", models.CharField(max_length=30)),
                (
                    "markup_pct",
                    models.DecimalField(decimal_places=2, max_digits=3, verbose_name="markup (%)"),
                ),
                (
                    "logo",
                    models.ImageField(
                        blank=True, db_default="", upload_to=apps.toolkit.models.generate_image_path
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("submitted", "Submitted"),
                            ("in_review", "In review"),
                            ("approved", "Approved"),
                            ("rejected", "Rejected"),
                            ("live", "Live"),
                        ],
                        db_default="submitted",
                        default="submitted",
                        max_length=20,
                    ),
                ),
                (
                    "app_template",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="toolkit.apptemplate",
                    ),
                ),
                (
                    "partner",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, to="partners.partner"
                    ),
                ),
            ],
            options={
                "verbose_name": "white-label request",
                "db_table": "white_label_request",
                "abstract": False,
            },
        ),
        migrations.AddConstraint(
            model_name="contentitem",
            constraint=models.CheckConstraint(
                condition=models.Q(("locale__regex", "^[a-z]{2,3}(-[a-z0-9]{2,8})*$")),
                name="content_item_locale_is_lower_case_language_tag",
                violation_error_message="Write the locale in lower case, such as en, es or pt-br.",
            ),
        ),
        migrations.AddConstraint(
            model_name="contentitem",
            constraint=models.UniqueConstraint(
                fields=("original", "locale"), name="content_item_has_one_translation_per_locale"
            ),
        ),
        migrations.AddConstraint(
            model_name="savedcontent",
            constraint=models.UniqueConstraint(
                fields=("partner", "content"), name="saved_content_is_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="sponsorshiprequest",
            constraint=models.UniqueConstraint(
                fields=("partner", "idempotency_key"),
                name="sponsorshiprequest_idempotency_key_is_unique",
            ),
        ),
        migrations.AddConstraint(
            model_name="sponsorshiprequest",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("status__in", ["submitted", "in_review", "approved", "rejected", "paid"])
                ),
                name="sponsorship_request_status_is_known",
            ),
        ),
        migrations.AddConstraint(
            model_name="sponsorshiprequest",
            constraint=models.CheckConstraint(
                condition=models.Q(("amount__gt", 0)), name="sponsorship_request_amount_is_positive"
            ),
        ),
        migrations.AddConstraint(
            model_name="sponsorshiprequest",
            constraint=models.CheckConstraint(
                condition=models.Q(("attendees__gte", 1), ("attendees__lte", 100000)),
                name="sponsorship_request_attendees_is_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="whitelabelrequest",
            constraint=models.UniqueConstraint(
                fields=("partner", "idempotency_key"),
                name="whitelabelrequest_idempotency_key_is_unique",
            ),
        ),
        migrations.AddConstraint(
            model_name="whitelabelrequest",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("status__in", ["submitted", "in_review", "approved", "rejected", "live"])
                ),
                name="white_label_request_status_is_known",
            ),
        ),
        migrations.AddConstraint(
            model_name="whitelabelrequest",
            constraint=models.CheckConstraint(
                condition=models.Q(("markup_pct__gte", 0), ("markup_pct__lte", Decimal("5"))),
                name="white_label_request_markup_is_in_range",
            ),
        ),
    ]
