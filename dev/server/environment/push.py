import json
import os
from collections.abc import Callable
from contextlib import suppress

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.asymmetric.types import PrivateKeyTypes
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.server.environment.base import API_PORT, STATE_DIRECTORY

STAND_IN_URL = f"http://127.0.0.1:{API_PORT}/dev/push"


def read_or_create_key(file_name: str, generate_key: Callable[[], PrivateKeyTypes]) -> str:
    """Return a PEM private key that the API, the worker and beat share through a file."""
    path = STATE_DIRECTORY / file_name
    if not path.exists():
        STATE_DIRECTORY.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_suffix(f".{os.getpid()}")
        temporary_path.write_bytes(
            generate_key().private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        )
        # When processes start together, the first link wins and all of them read that key.
        with suppress(FileExistsError):
            path.hardlink_to(temporary_path)
        temporary_path.unlink()
    return path.read_text()


DEFAULTS = {
    "APNS_BASE_URL": f"{STAND_IN_URL}/apns",
    "APNS_KEY_ID": "DEVKEY0001",
    "APNS_PRIVATE_KEY": read_or_create_key(
        "apns.p8", lambda: ec.generate_private_key(ec.SECP256R1())
    ),
    "APNS_TEAM_ID": "DEVTEAM001",
    "FCM_BASE_URL": f"{STAND_IN_URL}/fcm",
    "FCM_SERVICE_ACCOUNT": json.dumps(
        {
            "client_email": "push@tributary-dev.iam.gserviceaccount.example",
            "private_key": read_or_create_key(
                "fcm.pem", lambda: rsa.generate_private_key(public_exponent=65537, key_size=2048)
            ),
            "project_id": "tributary-dev",
            "token_uri": f"{STAND_IN_URL}/fcm/token",
        }
    ),
}
