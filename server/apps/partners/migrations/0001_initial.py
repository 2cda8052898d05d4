import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.functions
import django.db.models.deletion
import django.db.models.functions.datetime
from django.conf import settings
from django.db import migrations, models

import apps.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Plan",
            fields=[
                ("id", models.SlugField(primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=60)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("revshare", "Revenue share"),
                            ("turnover", "Turnover"),
                            ("cpa", "CPA"),
                            ("master", "Master"),
                        ],
                        max_length=20,
                    ),
                ),
                ("rate_text", models.CharField(max_length=120)),
                ("description", models.TextField(max_length=500)),
                (
                    "countries",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=2),
                        blank=True,
                        db_default=[],
                        default=list,
                        help_text="Upper-case ISO codes, separated by commas. Empty means every country.",
                        size=None,
                    ),
                ),
                (
                    "requires_role",
                    models.CharField(
                        blank=True,
                        choices=[("partner", "Partner"), ("master", "Master")],
                        db_default="",
                        max_length=20,
                    ),
                ),
                ("position", models.PositiveSmallIntegerField(db_default=0, default=0)),
            ],
            options={
                "db_table": "plan",
                "ordering": ["position", "id"],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("type__in", ["revshare", "turnover", "cpa", "master"])),
                        name="plan_type_is_known",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Programme",
            fields=[
                (
                    "id",
                    models.PositiveSmallIntegerField(
                        default=1, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("support_email", models.EmailField(blank=True, max_length=254)),
                ("payout_schedule_text", models.TextField(max_length=500)),
                (
                    "tier_points_text",
                    models.TextField(help_text="How partners earn points.", max_length=1000),
                ),
                ("app_store_url", models.URLField(blank=True, verbose_name="App Store URL")),
                ("play_store_url", models.URLField(blank=True, verbose_name="Google Play URL")),
            ],
            options={
                "db_table": "programme",
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("id", 1)), name="programme_has_one_row"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="TierRule",
            fields=[
                (
                    "tier",
                    models.CharField(
                        choices=[
                            ("bronze", "Bronze"),
                            ("silver", "Silver"),
                            ("gold", "Gold"),
                            ("platinum", "Platinum"),
                            ("platinum_plus", "Platinum+"),
                        ],
                        max_length=20,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("min_points", models.PositiveIntegerField()),
                (
                    "sponsorship_cap",
                    models.DecimalField(decimal_places=2, help_text="In USD.", max_digits=12),
                ),
                (
                    "benefits",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=120),
                        blank=True,
                        default=list,
                        size=None,
                    ),
                ),
            ],
            options={
                "db_table": "tier_rule",
                "ordering": ["min_points"],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            ("tier__in", ["bronze", "silver", "gold", "platinum", "platinum_plus"])
                        ),
                        name="tier_rule_tier_is_known",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Partner",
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
                ("display_name", models.CharField(max_length=60)),
                (
                    "country",
                    models.CharField(choices=apps.core.models.list_country_choices, max_length=2),
                ),
                (
                    "audience",
                    models.CharField(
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
                ),
                (
                    "role",
                    models.CharField(
                        choices=[("partner", "Partner"), ("master", "Master")],
                        default="partner",
                        max_length=20,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("active", "Active"),
                            ("under_review", "Under Review"),
                            ("suspended", "Suspended"),
                        ],
                        default="active",
                        max_length=20,
                    ),
                ),
                (
                    "tier",
                    models.CharField(
                        choices=[
                            ("bronze", "Bronze"),
                            ("silver", "Silver"),
                            ("gold", "Gold"),
                            ("platinum", "Platinum"),
                            ("platinum_plus", "Platinum+"),
                        ],
                        default="bronze",
                        max_length=20,
                    ),
                ),
                ("tier_points", models.PositiveIntegerField(default=0)),
                ("pending_plan_from", models.DateField(blank=True, null=True)),
                ("credit_account_id", models.CharField(blank=True, max_length=40, null=True)),
                ("invite_code", models.CharField(max_length=8, null=True, unique=True)),
                ("notify_payouts", models.BooleanField(default=True)),
                ("notify_requests", models.BooleanField(default=True)),
                ("deleted_at", models.DateTimeField(blank=True, null=True)),
                (
                    "master",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="sub_partners",
                        to="partners.partner",
                    ),
                ),
                (
                    "user",
                    models.OneToOneField(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "pending_plan",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="partners.plan",
                    ),
                ),
                (
                    "plan",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="partners.plan",
                    ),
                ),
            ],
            options={
                "db_table": "partner",
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("role__in", ["partner", "master"])),
                        name="partner_role_is_known",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("status__in", ["active", "under_review", "suspended"])),
                        name="partner_status_is_known",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("tier__in", ["bronze", "silver", "gold", "platinum", "platinum_plus"])
                        ),
                        name="partner_tier_is_known",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("country__regex", "^[A-Z]{2}$"),
                            ("deleted_at__isnull", False),
                            _connector="OR",
                        ),
                        name="partner_country_is_upper_case_iso_code",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("master", models.F("id")), _negated=True),
                        name="partner_is_not_own_master",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(
                                ("pending_plan__isnull", True), ("pending_plan_from__isnull", True)
                            ),
                            models.Q(
                                ("pending_plan__isnull", False),
                                ("pending_plan_from__isnull", False),
                            ),
                            _connector="OR",
                        ),
                        name="partner_pending_plan_has_date",
                    ),
                ],
            },
        ),
    ]
