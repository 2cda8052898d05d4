from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("core", "0002_add_currencies"),
        ("earnings", "0002_add_ledger_keys_and_autovacuum"),
        ("partners", "0002_add_programme_defaults"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="payout",
            index=models.Index(fields=["-created_at", "-id"], name="payout_by_time"),
        ),
        migrations.AddIndex(
            model_name="payout",
            index=models.Index(fields=["status", "-created_at", "-id"], name="payout_by_status"),
        ),
    ]
