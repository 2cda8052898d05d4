from datetime import datetime
from typing import Any

from django.contrib import admin
from django.contrib.admin.utils import flatten_fieldsets
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils import formats, timezone
from django.utils.html import format_html_join
from unfold.dataclasses import UnfoldAction
from unfold.decorators import action, display

from apps.core.admin_base import ExistingRowAdmin
from apps.toolkit.admin.thumbnails import render_thumbnail
from apps.toolkit.models import OPEN_STATUSES, SponsorshipRequest, WhiteLabelRequest
from apps.toolkit.selectors.sponsorship import get_sponsorship_limits

QueuedRequest = SponsorshipRequest | WhiteLabelRequest

STATUS_COLORS = {
    "submitted": "info",
    "in_review": "warning",
    "approved": "success",
    "rejected": "danger",
    "live": "success",
    "paid": "success",
}
DECISION_FIELDS = ("status", "note")


class RequestQueueAdmin(ExistingRowAdmin):
    """The partner's input is read-only. Staff set the status and the note."""

    list_filter = ("status",)
    ordering = ("-created_at",)
    actions = ("review_selected", "approve_selected", "reject_selected")
    actions_submit_line = ("approve_request", "reject_request")  # type: ignore[assignment]

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        fields = flatten_fieldsets(self.get_fieldsets(request, obj))
        return [field for field in fields if field not in DECISION_FIELDS]

    @display(description="Status", ordering="status", label=STATUS_COLORS)
    def show_status(self, row: QueuedRequest) -> tuple[str, str]:
        return row.status, row.get_status_display()

    @display(description="History")
    def show_history(self, row: QueuedRequest) -> str:
        return format_html_join("", "<div>{}: {}</div>", map(_describe_change, row.status_history))

    @admin.action(description="Start reviewing selected requests", permissions=["change"])
    def review_selected(self, request: HttpRequest, rows: QuerySet[Any]) -> None:
        self.update_open_requests(request, rows, "in_review")

    @admin.action(description="Approve selected requests", permissions=["change"])
    def approve_selected(self, request: HttpRequest, rows: QuerySet[Any]) -> None:
        self.update_open_requests(request, rows, "approved")

    @admin.action(description="Reject selected requests", permissions=["change"])
    def reject_selected(self, request: HttpRequest, rows: QuerySet[Any]) -> None:
        self.update_open_requests(request, rows, "rejected")

    @action(description="Approve", permissions=["change"])  # type: ignore[operator]
    def approve_request(self, request: HttpRequest, row: QueuedRequest) -> None:
        self.update_status(request, row, "approved")

    @action(description="Reject", permissions=["change"])  # type: ignore[operator]
    def reject_request(self, request: HttpRequest, row: QueuedRequest) -> None:
        self.update_status(request, row, "rejected")

    def get_actions_submit_line(self, request: HttpRequest, object_id: Any) -> list[UnfoldAction]:
        is_open = self.model.objects.filter(id=object_id, status__in=OPEN_STATUSES).exists()
        return super().get_actions_submit_line(request, object_id) if is_open else []

    def update_open_requests(self, request: HttpRequest, rows: QuerySet[Any], status: str) -> None:
        open_rows = list(rows.filter(status__in=OPEN_STATUSES))
        for row in open_rows:
            self.update_status(request, row, status)
        self.message_user(
            request, f"Open requests updated: {len(open_rows)}. Decided requests are unchanged."
        )

    def update_status(self, request: HttpRequest, row: QueuedRequest, status: str) -> None:
        row.status = status
        row.save(update_fields=["status"])
        self.log_change(request, row, f"Status: {row.get_status_display()}.")


def _describe_change(change: dict[str, str]) -> tuple[str, str]:
    changed_at = timezone.localtime(datetime.fromisoformat(change["at"]))
    status = change["status"].replace("_", " ").capitalize()
    return status, formats.date_format(changed_at, "DATETIME_FORMAT")


@admin.register(WhiteLabelRequest)
class WhiteLabelRequestAdmin(RequestQueueAdmin):
    list_display = (
        "app_name",
        "partner",
        "app_template",
        "markup_pct",
        "show_status",
        "created_at",
    )
    search_fields = ("app_name", "partner__display_name")
    fieldsets = (
        (None, {"fields": ("partner", "app_template", "app_name", "markup_pct", "show_logo")}),
        ("Decision", {"fields": ("show_history", *DECISION_FIELDS)}),
    )

    @display(description="Logo")
    def show_logo(self, row: WhiteLabelRequest) -> str:
        return render_thumbnail(row.logo, height_px=96)


@admin.register(SponsorshipRequest)
class SponsorshipRequestAdmin(RequestQueueAdmin):
    list_display = ("event_name", "partner", "event_date", "amount", "show_status", "created_at")
    search_fields = ("event_name", "city", "partner__display_name")
    fieldsets = (
        (None, {"fields": ("partner", "show_cap", "amount")}),
        ("Event", {"fields": ("event_name", "event_date", "city", "attendees", "description")}),
        ("Decision", {"fields": ("show_history", *DECISION_FIELDS)}),
    )

    @display(description="Current cap")
    def show_cap(self, row: SponsorshipRequest) -> str:
        limits = get_sponsorship_limits(partner=row.partner)
        return f"{limits.cap:,} {limits.currency} ({limits.tier.label})"
