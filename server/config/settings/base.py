import os
from pathlib import Path
from urllib.parse import urlsplit

from config.env import env
from config.validation import (
    read_integer,
    read_json_object,
    read_origin,
    read_time_zone,
    read_url,
    refuse_to_start,
    require_variables,
)

require_variables("DATABASE_URL", "JWT_SIGNING_KEY", "LANDING_URL", "PUBLIC_URL", "SECRET_KEY")

BASE_DIR = Path(__file__).resolve().parents[2]

DEBUG = False
# `env` would read a key that starts with "$" as the name of another variable.
SECRET_KEY = os.environ["SECRET_KEY"]
JWT_SIGNING_KEY = os.environ["JWT_SIGNING_KEY"]
PUBLIC_URL = read_origin("PUBLIC_URL")
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])
LANDING_URL = read_url("LANDING_URL")
APP_LINK_PREFIX: str = env.str("APP_LINK_PREFIX", default="com.tributary.partners://")
TRUSTED_PROXY_COUNT = read_integer("TRUSTED_PROXY_COUNT", default=0, minimum=0)

TIME_ZONE = read_time_zone("PROGRAMME_TIME_ZONE")
LANGUAGE_CODE = "en-gb"

INSTALLED_APPS = [
    "unfold",
    "unfold.contrib.filters",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "allauth",
    "allauth.account",
    "allauth.socialaccount",
    "allauth.socialaccount.providers.apple",
    "allauth.socialaccount.providers.facebook",
    "allauth.socialaccount.providers.google",
    "django_celery_beat",
    "django_countries",
    "django_structlog",
    "drf_spectacular",
    "rest_framework",
    "apps.core",
    "apps.accounts",
    "apps.partners",
    "apps.compliance",
    "apps.referrals",
    "apps.earnings",
    "apps.programme",
    "apps.network",
    "apps.toolkit",
    "apps.assistant",
    "apps.notifications",
    "apps.account_lifecycle",
]

MIDDLEWARE = [
    "apps.core.middleware.ProbeMiddleware",
    "apps.core.middleware.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]
if env.bool("SERVE_STATIC_FILES", default=True):
    # First, because it is the only async middleware: the rest then share one thread switch.
    MIDDLEWARE.insert(0, "servestatic.middleware.ServeStaticMiddleware")

ROOT_URLCONF = "config.urls"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

if not env.str("DATABASE_URL").startswith(("postgres://", "postgresql://")):
    refuse_to_start("DATABASE_URL must be a URL such as postgres://user:password@host/tributary")
DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 2,
    "max_size": read_integer("DATABASE_POOL_SIZE", default=10, minimum=2),
    "timeout": 10,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL: str = env.str("REDIS_URL", default="")
if REDIS_URL and not REDIS_URL.startswith(("redis://", "rediss://")):
    refuse_to_start("REDIS_URL must be a URL such as redis://host:6379/0")
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"socket_connect_timeout": 2, "socket_timeout": 2},
    }
}

STATIC_URL = "static/"
STATIC_ROOT = BASE_DIR / "staticfiles"
MEDIA_URL = "media/"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
STORAGES = {
    "default": {
        "BACKEND": env.str(
            "STORAGE_BACKEND", default="django.core.files.storage.FileSystemStorage"
        ),
        "OPTIONS": read_json_object("STORAGE_OPTIONS"),
    },
    "staticfiles": {"BACKEND": "servestatic.storage.CompressedStaticFilesStorage"},
}

DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024

SECURE_SSL_REDIRECT = True
# Without a proxy that overwrites this header, any client could send it.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
