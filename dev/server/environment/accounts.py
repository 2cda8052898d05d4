import os

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec

from dev.server.environment import base

# Under another host name the providers are cross-site, as Apple's form POST is in production.
_public_url = os.environ.get("PUBLIC_URL", base.DEFAULTS["PUBLIC_URL"]).rstrip("/")
PROVIDER_PAGE_URL = f"{_public_url.replace('//localhost', '//127.0.0.1')}/dev/oauth"
PROVIDER_API_URL = f"http://127.0.0.1:{base.API_PORT}/dev/oauth"

# Derived from a constant, so that the API and the worker hold the same key.
APPLE_CLIENT_KEY = ec.derive_private_key(2027, ec.SECP256R1())

DEFAULTS = {
    "DEFAULT_FROM_EMAIL": "Tributary <no-reply@tributary.example>",
    "EMAIL_URL": "consolemail://",
    "OAUTH_RETURN_URL": "/dev/oauth/return",
    "GOOGLE_CLIENT_ID": "dev-google-client",
    "GOOGLE_CLIENT_SECRET": "dev-google-secret",
    "GOOGLE_AUTHORIZE_URL": f"{PROVIDER_PAGE_URL}/google/authorize",
    "GOOGLE_TOKEN_URL": f"{PROVIDER_API_URL}/google/token",
    "APPLE_SERVICES_ID": "com.tributary.partners.dev",
    "APPLE_KEY_ID": "DEVKEY0001",
    "APPLE_TEAM_ID": "DEVTEAM001",
    "APPLE_PRIVATE_KEY": APPLE_CLIENT_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode(),
    "APPLE_REVOKE_URL": f"{PROVIDER_API_URL}/apple/revoke",
    "FACEBOOK_APP_ID": "dev-facebook-app",
    "FACEBOOK_APP_SECRET": "dev-facebook-secret",
    "FACEBOOK_GRAPH_API_VERSION": "v24.0",
    "FACEBOOK_AUTHORIZE_URL": f"{PROVIDER_PAGE_URL}/facebook/authorize",
    "FACEBOOK_GRAPH_API_URL": f"{PROVIDER_API_URL}/facebook",
}
