from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.contrib.filters.admin import AutocompleteSelectFilter

from apps.core.admin_base import OperatorRowAdmin, ReadOnlyAdmin
from apps.referrals.models import FunnelEvent, ReferralLink


@admin.register(ReferralLink)
class ReferralLinkAdmin(ReadOnlyAdmin):
    list_display = ("label", "code", "partner", "campaign", "is_default", "archived", "created_at")
    list_filter = (("partner", AutocompleteSelectFilter), "archived")
    list_filter_submit = True
    search_fields = ("code__exact", "label", "partner__display_name")
    search_help_text = "Code, label or partner"
    ordering = ("-created_at",)
    fields = ("id", "partner", "code", "show_url", "label", "campaign", "is_default", "archived")

    @admin.display(description="Address")
    def show_url(self, link: ReferralLink) -> str:
        return link.url if link.code else self.get_empty_value_display()


@admin.register(FunnelEvent)
class FunnelEventAdmin(OperatorRowAdmin):
    list_display = ("external_id", "at", "partner", "link", "stage", "client_ref", "show_amount")
    list_filter = (("partner", AutocompleteSelectFilter), "stage")
    ordering = ("-id",)
    autocomplete_fields = ("partner", "link", "currency")
    fieldsets = (
        (None, {"fields": ("partner", "external_id", "link", "client_ref", "stage", "at")}),
        ("Deposits and trades", {"fields": ("amount", "currency", "platform")}),
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).prefetch_related("link")
