import secrets

from django.utils import timezone

from apps.notifications.models import PushDelivery
from dev.server.push.devices import devices
from tests.clients import create_api_client
from tests.database import execute_sql
from tests.factories import PayoutFactory


def generate_token(platform="ios"):
    return secrets.token_hex(32) if platform == "ios" else f"instance:{secrets.token_urlsafe(105)}"


def register_device(partner, platform="ios", token=None):
    """Sign `partner` in on a device and return that device at the stand-in gateway."""
    token = token or generate_token(platform)
    body = {"platform": platform, "token": token}
    assert create_api_client(partner.user).put("/push-token", body).status_code == 204
    return devices[token]


def update_status(row, status):
    execute_sql(f"UPDATE {row._meta.db_table} SET status = %s WHERE id = %s", [status, row.id])


def credit_payout(partner, **fields):
    payout = PayoutFactory(partner=partner, **fields)
    update_status(payout, "credited")
    return payout


def list_titles(device):
    return [payload["title"] for payload in device.payloads]


def make_deliveries_due():
    PushDelivery.objects.update(next_attempt_at=timezone.now())
