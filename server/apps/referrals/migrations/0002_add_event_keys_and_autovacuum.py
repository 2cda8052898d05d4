from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("referrals", "0001_initial")]
    operations = [
        migrations.RunSQL(
            """
            ALTER TABLE funnel_event
                ADD CONSTRAINT funnel_event_currency_is_known
                    FOREIGN KEY (currency) REFERENCES currency (code),
                ADD CONSTRAINT funnel_event_link_belongs_to_partner
                    FOREIGN KEY (link_id, partner_id) REFERENCES referral_link (id, partner_id)
            """,
            """
            ALTER TABLE funnel_event
                DROP CONSTRAINT funnel_event_currency_is_known,
                DROP CONSTRAINT funnel_event_link_belongs_to_partner
            """,
        ),
        # Index-only scans need a current visibility map; the default thresholds are 20% of the table.
        migrations.RunSQL(
            """
            ALTER TABLE funnel_event SET (
                autovacuum_vacuum_scale_factor = 0,
                autovacuum_vacuum_threshold = 2000,
                autovacuum_vacuum_insert_scale_factor = 0,
                autovacuum_vacuum_insert_threshold = 20000
            )
            """,
            migrations.RunSQL.noop,
        ),
    ]
