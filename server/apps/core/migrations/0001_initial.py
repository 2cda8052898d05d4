from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Currency",
            fields=[
                ("code", models.CharField(max_length=10, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=80)),
                ("decimal_places", models.PositiveSmallIntegerField()),
            ],
            options={
                "verbose_name_plural": "currencies",
                "db_table": "currency",
                "ordering": ["code"],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("code__regex", "^[A-Z0-9]+$")),
                        name="currency_code_is_upper_case",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("decimal_places__lte", 8)),
                        name="currency_has_at_most_8_decimal_places",
                    ),
                ],
            },
        ),
    ]
