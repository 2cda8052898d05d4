from typing import Any

from django.http import HttpRequest
from unfold.admin import ModelAdmin


class BaseAdmin(ModelAdmin):
    """The base of every back-office page."""

    show_full_result_count = False
    list_per_page = 50


class ExistingRowAdmin(BaseAdmin):
    """For rows that only partners create and that staff must not delete."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
