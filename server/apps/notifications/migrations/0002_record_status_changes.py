"""Triggers that record a status change in the transaction that makes it.

A worker that searched the tables by timestamp would miss a transaction that commits late.
"""

from django.db import migrations

# SECURITY DEFINER lets a database role without any right on `status_change` write the tables.
CREATE_FUNCTION = """
SELECT set_config('search_path', quote_ident(current_schema()) || ', pg_temp', true);
CREATE FUNCTION record_status_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    INSERT INTO status_change (partner_id, kind, target_id, status)
    VALUES (NEW.partner_id, TG_TABLE_NAME, NEW.id, NEW.status);
    RETURN NULL;
END
$$
"""

# The conditions on `credited_at` keep a load or a correction of past payouts silent.
CREATE_TRIGGERS = """
CREATE TRIGGER payout_inserted_as_credited AFTER INSERT ON payout FOR EACH ROW
    WHEN (NEW.status = 'credited' AND NEW.credited_at > now() - interval '24 hours')
    EXECUTE FUNCTION record_status_change();
CREATE TRIGGER payout_status_changed AFTER UPDATE ON payout FOR EACH ROW
    WHEN (
        NEW.status <> OLD.status
        AND (NEW.status <> 'credited' OR coalesce(NEW.credited_at, now()) > now() - interval '7 days')
    )
    EXECUTE FUNCTION record_status_change();
CREATE TRIGGER white_label_request_status_changed AFTER UPDATE ON white_label_request FOR EACH ROW
    WHEN (NEW.status <> OLD.status)
    EXECUTE FUNCTION record_status_change();
CREATE TRIGGER sponsorship_request_status_changed AFTER UPDATE ON sponsorship_request FOR EACH ROW
    WHEN (NEW.status <> OLD.status)
    EXECUTE FUNCTION record_status_change()
"""


class Migration(migrations.Migration):
    dependencies = [
        ("earnings", "0001_initial"),
        ("notifications", "0001_initial"),
        ("toolkit", "0002_record_status_history"),
    ]
    operations = [
        migrations.RunSQL([CREATE_FUNCTION], "DROP FUNCTION record_status_change"),
        migrations.RunSQL(
            CREATE_TRIGGERS,
            """
            DROP TRIGGER payout_inserted_as_credited ON payout;
            DROP TRIGGER payout_status_changed ON payout;
            DROP TRIGGER white_label_request_status_changed ON white_label_request;
            DROP TRIGGER sponsorship_request_status_changed ON sponsorship_request
            """,
        ),
    ]
