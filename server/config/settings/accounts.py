from datetime import timedelta
from typing import Any

from config.env import env
from config.settings.base import APP_LINK_PREFIX, JWT_SIGNING_KEY, TRUSTED_PROXY_COUNT
from config.validation import refuse_to_start, require_variables

AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = ["allauth.account.auth_backends.AuthenticationBackend"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
# The user's email is unique through a partial index, which this check does not recognise.
SILENCED_SYSTEM_CHECKS = ["auth.W004"]

ACCOUNT_ADAPTER = "apps.accounts.adapters.AccountAdapter"
ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*", "password1*"]
ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_EMAIL_VERIFICATION = "none"
ALLAUTH_TRUSTED_PROXY_COUNT = TRUSTED_PROXY_COUNT
ALLAUTH_USER_CODE_FORMAT = {"numeric": True, "dashed": False, "length": 6}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=30),
    "SIGNING_KEY": JWT_SIGNING_KEY,
}

require_variables("EMAIL_URL", "DEFAULT_FROM_EMAIL")
if env.str("EMAIL_URL").partition("://")[0] not in env.EMAIL_SCHEMES:
    refuse_to_start("EMAIL_URL must be a URL such as smtp+tls://user:password@host:587")
_mail_server = env.email_url("EMAIL_URL")
EMAIL_BACKEND = _mail_server["EMAIL_BACKEND"]
EMAIL_HOST = _mail_server["EMAIL_HOST"]
EMAIL_PORT = _mail_server["EMAIL_PORT"] or 25
EMAIL_HOST_USER = _mail_server["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _mail_server["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _mail_server.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _mail_server.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")

OAUTH_RETURN_URL: str = env.str("OAUTH_RETURN_URL", default=f"{APP_LINK_PREFIX}oauth/callback")
APPLE_REVOKE_URL: str = env.str("APPLE_REVOKE_URL", default="https://appleid.apple.com/auth/revoke")

SOCIALACCOUNT_ADAPTER = "apps.accounts.adapters.SocialAccountAdapter"
SOCIALACCOUNT_EMAIL_REQUIRED = False
SOCIALACCOUNT_EMAIL_VERIFICATION = "none"
SOCIALACCOUNT_QUERY_EMAIL = True
# Account deletion revokes Apple's refresh token, so it has to be stored.
SOCIALACCOUNT_STORE_TOKENS = True

# A provider is offered when its first variable is set, which makes its others required.
SOCIALACCOUNT_PROVIDERS: dict[str, dict[str, Any]] = {}

if _google_client_id := env.str("GOOGLE_CLIENT_ID", default=""):
    require_variables("GOOGLE_CLIENT_SECRET")
    SOCIALACCOUNT_PROVIDERS["google"] = {
        "APP": {"client_id": _google_client_id, "secret": env.str("GOOGLE_CLIENT_SECRET")},
        "AUTH_PARAMS": {"prompt": "select_account"},
        "OAUTH_PKCE_ENABLED": True,
        "AUTHORIZE_URL": env.str(
            "GOOGLE_AUTHORIZE_URL", default="https://accounts.google.com/o/oauth2/v2/auth"
        ),
        "ACCESS_TOKEN_URL": env.str(
            "GOOGLE_TOKEN_URL", default="https://oauth2.googleapis.com/token"
        ),
    }

if _apple_services_id := env.str("APPLE_SERVICES_ID", default=""):
    require_variables("APPLE_KEY_ID", "APPLE_TEAM_ID", "APPLE_PRIVATE_KEY")
    SOCIALACCOUNT_PROVIDERS["apple"] = {
        "APP": {
            "client_id": _apple_services_id,
            "secret": env.str("APPLE_KEY_ID"),
            "key": env.str("APPLE_TEAM_ID"),
            "settings": {"certificate_key": env.str("APPLE_PRIVATE_KEY", multiline=True)},
        }
    }

if _facebook_app_id := env.str("FACEBOOK_APP_ID", default=""):
    require_variables("FACEBOOK_APP_SECRET", "FACEBOOK_GRAPH_API_VERSION")
    _graph_version = env.str("FACEBOOK_GRAPH_API_VERSION")
    SOCIALACCOUNT_PROVIDERS["facebook"] = {
        "APP": {"client_id": _facebook_app_id, "secret": env.str("FACEBOOK_APP_SECRET")},
        "FIELDS": ["id", "name", "email"],
        "VERSION": _graph_version,
        "AUTHORIZE_URL": env.str(
            "FACEBOOK_AUTHORIZE_URL",
            default=f"https://www.facebook.com/{_graph_version}/dialog/oauth",
        ),
        "GRAPH_API_URL": env.str(
            "FACEBOOK_GRAPH_API_URL", default=f"https://graph.facebook.com/{_graph_version}"
        ),
    }
