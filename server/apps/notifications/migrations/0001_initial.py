import uuid

import django.contrib.postgres.functions
import django.db.models.deletion
import django.db.models.functions.datetime
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("partners", "0002_add_programme_defaults"),
    ]

    operations = [
        migrations.CreateModel(
            name="PushToken",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "platform",
                    models.CharField(
                        choices=[("ios", "iOS"), ("android", "Android")], max_length=10
                    ),
                ),
                ("token", models.CharField(max_length=1024, unique=True)),
                ("registered_at", models.DateTimeField()),
                (
                    "session",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE, to="accounts.authsession"
                    ),
                ),
            ],
            options={
                "db_table": "push_token",
            },
        ),
        migrations.CreateModel(
            name="PushDelivery",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("notification_id", models.UUIDField()),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("payout", "Payout"),
                            ("white_label_request", "White-label request"),
                            ("sponsorship_request", "Sponsorship Request"),
                        ],
                        max_length=30,
                    ),
                ),
                ("target_id", models.UUIDField(db_index=True)),
                ("title", models.TextField()),
                ("body", models.TextField()),
                ("attempt_count", models.PositiveIntegerField(default=0)),
                (
                    "next_attempt_at",
                    models.DateTimeField(
                        db_default=django.db.models.functions.datetime.Now(), db_index=True
                    ),
                ),
                ("last_error", models.TextField(blank=True)),
                (
                    "created_at",
                    models.DateTimeField(db_default=django.db.models.functions.datetime.Now()),
                ),
                (
                    "push_token",
                    models.ForeignKey(
                        db_constraint=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="notifications.pushtoken",
                    ),
                ),
            ],
            options={
                "verbose_name": "unsent notification",
                "db_table": "push_delivery",
            },
        ),
        migrations.CreateModel(
            name="StatusChange",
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
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("payout", "Payout"),
                            ("white_label_request", "White-label request"),
                            ("sponsorship_request", "Sponsorship Request"),
                        ],
                        max_length=30,
                    ),
                ),
                ("target_id", models.UUIDField()),
                ("status", models.CharField(max_length=20)),
                (
                    "partner",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="partners.partner",
                    ),
                ),
            ],
            options={
                "db_table": "status_change",
                "indexes": [models.Index(fields=["created_at"], name="status_change_by_age")],
            },
        ),
    ]
