import django.db.models.deletion
import django.db.models.functions.datetime
from django.db import migrations, models

import apps.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("partners", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="ClosedCountry",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "country",
                    models.CharField(
                        choices=apps.core.models.list_country_choices, max_length=2, unique=True
                    ),
                ),
                (
                    "note",
                    models.CharField(
                        blank=True, db_default="", help_text="For staff only.", max_length=200
                    ),
                ),
            ],
            options={
                "verbose_name_plural": "closed countries",
                "db_table": "closed_country",
            },
        ),
        migrations.CreateModel(
            name="FeatureRule",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "country",
                    models.CharField(
                        blank=True,
                        choices=apps.core.models.list_country_choices,
                        help_text="Leave empty to set the programme default.",
                        max_length=2,
                    ),
                ),
                (
                    "feature",
                    models.CharField(
                        choices=[
                            ("link_sharing", "Link Sharing"),
                            ("plan_switch", "Plan Switch"),
                            ("content_feed", "Content Feed"),
                            ("white_label", "White Label"),
                            ("sponsorship", "Sponsorship"),
                            ("network", "Network"),
                            ("assistant", "Assistant"),
                        ],
                        max_length=20,
                    ),
                ),
                ("enabled", models.BooleanField()),
                (
                    "note",
                    models.CharField(
                        blank=True, db_default="", help_text="For staff only.", max_length=200
                    ),
                ),
            ],
            options={
                "db_table": "feature_rule",
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            (
                                "feature__in",
                                [
                                    "link_sharing",
                                    "plan_switch",
                                    "content_feed",
                                    "white_label",
                                    "sponsorship",
                                    "network",
                                    "assistant",
                                ],
                            )
                        ),
                        name="feature_rule_feature_is_known",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("country__regex", "^([A-Z]{2})?$")),
                        name="feature_rule_country_is_upper_case_iso_code",
                    ),
                    models.UniqueConstraint(
                        fields=("country", "feature"), name="feature_rule_is_unique"
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="RiskWarning",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "country",
                    models.CharField(
                        choices=apps.core.models.list_country_choices, max_length=2, unique=True
                    ),
                ),
                (
                    "standard_text",
                    models.TextField(
                        help_text="Write {percentage} for the figure and its % sign.",
                        max_length=600,
                    ),
                ),
                ("short_text", models.CharField(help_text="Used in SMS.", max_length=120)),
                (
                    "loss_percentage",
                    models.DecimalField(blank=True, decimal_places=2, max_digits=5, null=True),
                ),
                (
                    "review_date",
                    models.DateField(help_text="After this date the general warning is used."),
                ),
            ],
            options={
                "db_table": "risk_warning",
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            ("loss_percentage__gte", 0), ("loss_percentage__lte", 100)
                        ),
                        name="risk_warning_percentage_is_in_range",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("loss_percentage__isnull", False),
                            models.Q(
                                models.Q(
                                    ("standard_text__contains", "{percentage}"), _negated=True
                                ),
                                models.Q(("short_text__contains", "{percentage}"), _negated=True),
                            ),
                            _connector="OR",
                        ),
                        name="risk_warning_placeholder_has_percentage",
                        violation_error_message="Enter the loss percentage for {percentage}.",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="DisclosureAcknowledgement",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("version", models.PositiveIntegerField()),
                (
                    "acknowledged_at",
                    models.DateTimeField(db_default=django.db.models.functions.datetime.Now()),
                ),
                (
                    "partner",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="partners.partner",
                    ),
                ),
            ],
            options={
                "db_table": "disclosure_acknowledgement",
                "constraints": [
                    models.UniqueConstraint(
                        fields=("partner", "version"), name="disclosure_acknowledgement_is_unique"
                    )
                ],
            },
        ),
    ]
