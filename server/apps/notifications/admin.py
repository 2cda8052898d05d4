from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from apps.core.admin_base import ExistingRowAdmin
from apps.notifications.models import PushDelivery


@admin.register(PushDelivery)
class PushDeliveryAdmin(ExistingRowAdmin):
    list_display = ("title", "push_token", "attempt_count", "last_error", "next_attempt_at")
    list_select_related = ("push_token",)
    ordering = ("next_attempt_at",)

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
