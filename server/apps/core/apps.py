from django.apps import AppConfig
from django.conf import settings

from config.validation import refuse_to_start


class CoreConfig(AppConfig):
    name = "apps.core"

    def ready(self) -> None:
        """Validate the settings that a module derived from `config.settings` may override."""
        if not settings.CELERY_BROKER_URL:
            refuse_to_start("set REDIS_URL in the environment")
        if settings.SECURE_SSL_REDIRECT and not settings.PUBLIC_URL.startswith("https://"):
            refuse_to_start("PUBLIC_URL must start with https://")
