import datetime
import uuid

import django.contrib.postgres.functions
import django.db.models.deletion
import django.db.models.functions.datetime
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("core", "0002_add_currencies"),
        ("partners", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="ReferralLink",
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
                ("code", models.CharField(max_length=10, null=True, unique=True)),
                ("label", models.CharField(max_length=40)),
                ("campaign", models.CharField(blank=True, max_length=40, null=True)),
                ("archived", models.BooleanField(default=False)),
                ("is_default", models.BooleanField(default=False)),
                (
                    "partner",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, to="partners.partner"
                    ),
                ),
            ],
            options={
                "db_table": "referral_link",
            },
        ),
        migrations.CreateModel(
            name="FunnelEvent",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("external_id", models.CharField(db_collation="C", max_length=200)),
                ("client_ref", models.CharField(db_collation="C", max_length=200)),
                (
                    "stage",
                    models.CharField(
                        choices=[
                            ("click", "Click"),
                            ("signup", "Sign-up"),
                            ("kyc", "KYC"),
                            ("deposit", "Deposit"),
                            ("first_trade", "First Trade"),
                            ("trade", "Later trade"),
                        ],
                        db_collation="C",
                        max_length=20,
                    ),
                ),
                ("at", models.DateTimeField()),
                (
                    "amount",
                    models.DecimalField(blank=True, decimal_places=8, max_digits=28, null=True),
                ),
                ("platform", models.CharField(blank=True, max_length=60, null=True)),
                (
                    "currency",
                    models.ForeignKey(
                        blank=True,
                        db_column="currency",
                        db_constraint=False,
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="core.currency",
                    ),
                ),
                (
                    "partner",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="partners.partner",
                    ),
                ),
                (
                    "link",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        to="referrals.referrallink",
                    ),
                ),
            ],
            options={
                "db_table": "funnel_event",
            },
        ),
        migrations.AddConstraint(
            model_name="referrallink",
            constraint=models.UniqueConstraint(
                fields=("partner", "idempotency_key"), name="referrallink_idempotency_key_is_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="referrallink",
            constraint=models.UniqueConstraint(
                fields=("id", "partner"), name="referral_link_id_and_partner"
            ),
        ),
        migrations.AddConstraint(
            model_name="referrallink",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_default", True)),
                fields=("partner",),
                name="referral_link_default_is_unique",
            ),
        ),
        migrations.AddConstraint(
            model_name="referrallink",
            constraint=models.CheckConstraint(
                condition=models.Q(("archived", True), ("is_default", True), _negated=True),
                name="referral_link_default_is_not_archived",
            ),
        ),
        migrations.AddIndex(
            model_name="funnelevent",
            index=models.Index(
                fields=["partner", "stage", "at"],
                include=("client_ref", "amount", "currency"),
                name="event_by_partner_time",
            ),
        ),
        migrations.AddIndex(
            model_name="funnelevent",
            index=models.Index(
                fields=["partner", "stage", "client_ref", "at"],
                include=("amount", "currency"),
                name="event_by_partner_client",
            ),
        ),
        migrations.AddIndex(
            model_name="funnelevent",
            index=models.Index(
                fields=["link", "stage", "client_ref", "at"],
                include=("amount", "currency"),
                name="event_by_link_client",
            ),
        ),
        migrations.AddConstraint(
            model_name="funnelevent",
            constraint=models.UniqueConstraint(
                fields=("external_id",), name="funnel_event_external_id_is_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="funnelevent",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("stage__in", ["click", "signup", "kyc", "deposit", "first_trade", "trade"])
                ),
                name="funnel_event_stage_is_known",
            ),
        ),
        migrations.AddConstraint(
            model_name="funnelevent",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("amount__gte", -1000000000000000), ("amount__lte", 1000000000000000)
                ),
                name="funnel_event_amount_is_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="funnelevent",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("amount__isnull", True), ("currency__isnull", False), _connector="OR"
                ),
                name="funnel_event_amount_has_currency",
            ),
        ),
        migrations.AddConstraint(
            model_name="funnelevent",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("at__gte", datetime.datetime(2000, 1, 1, 0, 0, tzinfo=datetime.UTC)),
                    ("at__lt", datetime.datetime(2101, 1, 1, 0, 0, tzinfo=datetime.UTC)),
                ),
                name="funnel_event_at_is_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="funnelevent",
            constraint=models.CheckConstraint(
                condition=models.Q(("client_ref__regex", "\\S")),
                name="funnel_event_client_ref_is_not_empty",
            ),
        ),
    ]
