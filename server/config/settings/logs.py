import logging

import structlog
from structlog.typing import Processor

from config.validation import read_choice

_level = read_choice("LOG_LEVEL", default="info", choices=["debug", "info", "warning", "error"])
_format = read_choice("LOG_FORMAT", default="json", choices=["json", "text"])

_context_processors: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.stdlib.add_log_level,
    structlog.stdlib.add_logger_name,
]
_renderer: Processor = (
    structlog.processors.JSONRenderer()
    if _format == "json"
    else structlog.dev.ConsoleRenderer(colors=False)
)

structlog.configure(
    processors=[
        structlog.stdlib.filter_by_level,
        *_context_processors,
        structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
    ],
    logger_factory=structlog.stdlib.LoggerFactory(),
    cache_logger_on_first_use=True,
)

_levels_by_logger = {
    # These log whole URLs, which hold device tokens and OAuth codes, or whole headers.
    "hpack": "WARNING",
    "httpcore": "WARNING",
    "httpx": "WARNING",
    "urllib3": "WARNING",
    "uvicorn.access": "WARNING",
    # RequestLogMiddleware already logs each failed request.
    "django.request": "CRITICAL",
    # These log each run of each task, and one task runs every 3 seconds.
    "celery.app.trace": "WARNING",
    "celery.beat": "WARNING",
    "celery.worker.strategy": "WARNING",
    "django_structlog.celery": "WARNING",
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "structured": {
            "()": structlog.stdlib.ProcessorFormatter,
            "foreign_pre_chain": _context_processors,
            "processors": [
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                # A plain traceback, since the structured kind includes local variables.
                structlog.processors.format_exc_info,
                _renderer,
            ],
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "structured"}},
    "root": {"handlers": ["console"], "level": _level.upper()},
    "loggers": {
        # Listing a logger removes the handlers that Django or uvicorn gave it.
        "django": {"level": "NOTSET", "propagate": True},
        "uvicorn": {"level": "NOTSET", "propagate": True},
        **{name: {"level": level, "propagate": True} for name, level in _levels_by_logger.items()},
    },
}

DJANGO_STRUCTLOG_CELERY_ENABLED = True
DJANGO_STRUCTLOG_IP_LOGGING_ENABLED = False
DJANGO_STRUCTLOG_REQUEST_STARTED_LOG_LEVEL = logging.DEBUG
DJANGO_STRUCTLOG_REQUEST_CANCELLED_LOG_LEVEL = logging.INFO
DJANGO_STRUCTLOG_STATUS_4XX_LOG_LEVEL = logging.INFO
