from celery.schedules import crontab

from config.settings.base import REDIS_URL, TIME_ZONE

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TIMEZONE = TIME_ZONE
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BEAT_SCHEDULER = "django_celery_beat.schedulers:DatabaseScheduler"
CELERY_BEAT_SCHEDULE = {
    "deliver-notifications": {
        "task": "apps.notifications.tasks.deliver_notifications",
        "schedule": 3,
        # Each run reads its work from the database, so runs missed in an outage can be dropped.
        "options": {"expire_seconds": 30},
    },
    "record-due-plan-switches": {
        "task": "apps.programme.tasks.record_due_plan_switches",
        "schedule": crontab(minute=1),
    },
    "draft-content-items": {
        "task": "apps.toolkit.tasks.draft_content_items",
        "schedule": crontab(hour=6, minute=0, day_of_week="mon"),
    },
    "erase-expired-logins": {
        "task": "apps.account_lifecycle.tasks.erase_expired_logins",
        "schedule": crontab(hour=3, minute=0),
    },
}
