from celery import shared_task

from apps.programme.services import apply_due_plan_switches


@shared_task
def record_due_plan_switches() -> int:
    return apply_due_plan_switches()
