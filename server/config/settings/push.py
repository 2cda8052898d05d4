"""A gateway without credentials is switched off, and its devices receive nothing."""

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from config.env import env
from config.validation import read_json_object, read_url, refuse_to_start, require_variables


def _is_private_key(pem: str, key_class: type) -> bool:
    try:
        key = load_pem_private_key(pem.encode(), None, unsafe_skip_rsa_key_validation=True)
    except (TypeError, ValueError):
        return False
    return isinstance(key, key_class)


APNS_BASE_URL = read_url("APNS_BASE_URL", default="https://api.push.apple.com").rstrip("/")
APNS_TOPIC: str = env.str("APNS_TOPIC", default="com.tributary.partners")
APNS_TEAM_ID: str = env.str("APNS_TEAM_ID", default="")
APNS_KEY_ID: str = env.str("APNS_KEY_ID", default="")
APNS_PRIVATE_KEY: str = env.str("APNS_PRIVATE_KEY", default="", multiline=True)
if APNS_TEAM_ID or APNS_KEY_ID or APNS_PRIVATE_KEY:
    require_variables("APNS_TEAM_ID", "APNS_KEY_ID", "APNS_PRIVATE_KEY")
    if not _is_private_key(APNS_PRIVATE_KEY, EllipticCurvePrivateKey):
        refuse_to_start("APNS_PRIVATE_KEY must be the text of a .p8 file")

FCM_BASE_URL = read_url("FCM_BASE_URL", default="https://fcm.googleapis.com").rstrip("/")
FCM_SERVICE_ACCOUNT = read_json_object("FCM_SERVICE_ACCOUNT")
if FCM_SERVICE_ACCOUNT and not (
    FCM_SERVICE_ACCOUNT.keys() >= {"client_email", "private_key", "project_id", "token_uri"}
    and _is_private_key(str(FCM_SERVICE_ACCOUNT["private_key"]), RSAPrivateKey)
):
    refuse_to_start("FCM_SERVICE_ACCOUNT must be the text of a service account's JSON key file")
