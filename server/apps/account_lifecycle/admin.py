"""The back office's dashboard, which spans every app."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils import formats

from apps.compliance.models import RiskWarning
from apps.compliance.selectors.warnings import filter_due_for_review
from apps.core.admin_base import build_list_url
from apps.core.admin_navigation import get_page_urls
from apps.core.formatting import format_amount_with_code
from apps.earnings.models import Payout, PayoutStatus
from apps.partners.models import Partner, PartnerStatus
from apps.toolkit.models import OPEN_STATUSES, SponsorshipRequest, WhiteLabelRequest

PREVIEW_ROW_COUNT = 4

admin.site.index_title = "Dashboard"
admin.site.index_template = "account_lifecycle/dashboard.html"


@dataclass(frozen=True)
class Queue:
    """Rows that wait for staff, most urgent first. `filters` select them on their list page."""

    title: str
    rows: QuerySet[Any]
    filters: dict[str, str]
    describe_row: Callable[[Any], tuple[str, str]]

    @property
    def model_label(self) -> str:
        return str(self.rows.model._meta.label_lower)

    def get_list_url(self) -> str:
        return build_list_url(self.model_label, **self.filters)

    def list_preview_rows(self) -> list[tuple[str, str, str]]:
        """Return the address, the name and the detail of the first rows."""
        view_name = f"admin:{self.model_label.replace('.', '_')}_change"
        return [
            (reverse(view_name, args=[row.pk]), *self.describe_row(row))
            for row in self.rows[:PREVIEW_ROW_COUNT]
        ]


def list_queues() -> list[Queue]:
    open_filter = {"status__in": ",".join(OPEN_STATUSES)}
    return [
        Queue(
            "Pending payouts",
            Payout.objects.filter(status=PayoutStatus.PENDING).order_by("created_at"),
            {"status__exact": PayoutStatus.PENDING},
            lambda row: (str(row.partner), format_amount_with_code(row.amount, row.currency)),
        ),
        Queue(
            "Risk warnings due for review",
            filter_due_for_review(RiskWarning.objects.order_by("review_date")),
            {"review": "due"},
            lambda row: (str(row), formats.date_format(row.review_date)),
        ),
        Queue(
            "Open sponsorship requests",
            SponsorshipRequest.objects.filter(status__in=OPEN_STATUSES).order_by("event_date"),
            open_filter,
            lambda row: (row.event_name, formats.date_format(row.event_date)),
        ),
        Queue(
            "Open white-label requests",
            WhiteLabelRequest.objects.filter(status__in=OPEN_STATUSES).order_by("created_at"),
            open_filter,
            lambda row: (row.app_name, str(row.partner)),
        ),
        Queue(
            "Partners under review",
            Partner.objects.filter(status=PartnerStatus.UNDER_REVIEW, deleted_at=None).order_by(
                "created_at"
            ),
            {"status__exact": PartnerStatus.UNDER_REVIEW, "deleted_at__isnull": "true"},
            lambda row: (str(row), row.get_country_display()),
        ),
    ]


def add_dashboard(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    permitted_labels = get_page_urls(request)
    queues = [queue for queue in list_queues() if queue.model_label in permitted_labels]
    return context | {"queues": queues}
