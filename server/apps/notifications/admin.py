from django.contrib import admin

from apps.core.admin_base import ReadOnlyAdmin
from apps.notifications.models import PushDelivery


@admin.register(PushDelivery)
class PushDeliveryAdmin(ReadOnlyAdmin):
    list_display = ("title", "push_token", "attempt_count", "last_error", "next_attempt_at")
    list_select_related = ("push_token",)
    ordering = ("next_attempt_at",)
