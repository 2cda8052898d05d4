"""The production settings, with outside services pointed at the stand-ins on loopback."""

from dev.server.environment.base import STATE_DIRECTORY

# isort: split
from config.settings import *  # noqa: F403
from config.settings import base

DEBUG = True
ALLOWED_HOSTS = ["*"]
INSTALLED_APPS = [*base.INSTALLED_APPS, "dev.server", "dev.server.oauth"]
ROOT_URLCONF = "dev.server.urls"

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
# The preview watches the sign-in popup, which this header would make appear closed.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = STATE_DIRECTORY / "mail"

if not base.REDIS_URL:
    CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
    _broker_directory = STATE_DIRECTORY / "broker"
    _broker_directory.mkdir(parents=True, exist_ok=True)
    CELERY_BROKER_URL = "filesystem://"
    CELERY_BROKER_TRANSPORT_OPTIONS = {
        "data_folder_in": str(_broker_directory),
        "data_folder_out": str(_broker_directory),
        "control_folder": str(STATE_DIRECTORY / "broker-control"),
    }
