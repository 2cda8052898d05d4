import os
from typing import Any

from celery import Celery
from celery.signals import setup_logging
from django_structlog.celery.steps import DjangoStructLogInitStep

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

celery_app = Celery("tributary")
celery_app.config_from_object("django.conf:settings", namespace="CELERY")
celery_app.steps["worker"].add(DjangoStructLogInitStep)
celery_app.autodiscover_tasks()


@setup_logging.connect
def keep_django_logging(**kwargs: Any) -> None:
    """Celery replaces the `LOGGING` configuration unless this signal has a receiver."""
