from django.db import migrations

# An update starts from OLD, so saving a stale model instance cannot drop entries.
CREATE_FUNCTION = """
CREATE FUNCTION record_request_status() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        NEW.status_history := OLD.status_history;
        IF NEW.status <> OLD.status THEN
            NEW.status_history := NEW.status_history
                || jsonb_build_object('status', NEW.status, 'at', statement_timestamp());
        END IF;
    ELSIF NEW.status_history = '[]' THEN
        NEW.status_history := jsonb_build_array(
            jsonb_build_object('status', NEW.status, 'at', NEW.created_at)
        );
    END IF;
    RETURN NEW;
END
$$
"""


def create_trigger(table):
    return migrations.RunSQL(
        f"""
        CREATE TRIGGER record_request_status BEFORE INSERT OR UPDATE ON {table}
            FOR EACH ROW EXECUTE FUNCTION record_request_status()
        """,
        f"DROP TRIGGER record_request_status ON {table}",
    )


class Migration(migrations.Migration):
    dependencies = [("toolkit", "0001_initial")]
    operations = [
        migrations.RunSQL([CREATE_FUNCTION], "DROP FUNCTION record_request_status"),
        create_trigger("white_label_request"),
        create_trigger("sponsorship_request"),
    ]
