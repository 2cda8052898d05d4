from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("core", "0002_add_currencies"),
        ("partners", "0002_add_programme_defaults"),
        ("referrals", "0002_add_event_keys_and_autovacuum"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="funnelevent",
            name="event_by_partner_client",
        ),
        migrations.RemoveIndex(
            model_name="funnelevent",
            name="event_by_link_client",
        ),
        migrations.AddIndex(
            model_name="funnelevent",
            index=models.Index(
                condition=models.Q(("stage", "click")),
                fields=["partner", "client_ref", "at"],
                name="click_by_partner_client",
            ),
        ),
        migrations.AddIndex(
            model_name="funnelevent",
            index=models.Index(
                condition=models.Q(("stage", "click")),
                fields=["link", "client_ref", "at"],
                name="click_by_link_client",
            ),
        ),
        migrations.AddIndex(
            model_name="funnelevent",
            index=models.Index(
                condition=models.Q(("stage", "click"), _negated=True),
                fields=["partner", "stage", "client_ref", "at"],
                include=("amount", "currency"),
                name="conversion_by_partner_client",
            ),
        ),
        migrations.AddIndex(
            model_name="funnelevent",
            index=models.Index(
                condition=models.Q(("stage", "click"), _negated=True),
                fields=["link", "stage", "client_ref", "at"],
                include=("amount", "currency"),
                name="conversion_by_link_client",
            ),
        ),
    ]
