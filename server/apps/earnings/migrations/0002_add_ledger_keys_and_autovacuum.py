from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("earnings", "0001_initial")]
    operations = [
        migrations.RunSQL(
            """
            ALTER TABLE payout
                ADD CONSTRAINT payout_currency_is_known
                    FOREIGN KEY (currency) REFERENCES currency (code);
            ALTER TABLE commission
                ADD CONSTRAINT commission_currency_is_known
                    FOREIGN KEY (currency) REFERENCES currency (code),
                ADD CONSTRAINT commission_link_belongs_to_partner
                    FOREIGN KEY (link_id, partner_id) REFERENCES referral_link (id, partner_id),
                ADD CONSTRAINT commission_payout_belongs_to_partner
                    FOREIGN KEY (payout_id, partner_id) REFERENCES payout (id, partner_id)
            """,
            """
            ALTER TABLE payout DROP CONSTRAINT payout_currency_is_known;
            ALTER TABLE commission
                DROP CONSTRAINT commission_currency_is_known,
                DROP CONSTRAINT commission_link_belongs_to_partner,
                DROP CONSTRAINT commission_payout_belongs_to_partner
            """,
        ),
        # Index-only scans need a current visibility map; the default thresholds are 20% of the table.
        migrations.RunSQL(
            """
            ALTER TABLE commission SET (
                autovacuum_vacuum_scale_factor = 0,
                autovacuum_vacuum_threshold = 2000,
                autovacuum_vacuum_insert_scale_factor = 0,
                autovacuum_vacuum_insert_threshold = 20000
            )
            """,
            migrations.RunSQL.noop,
        ),
    ]
