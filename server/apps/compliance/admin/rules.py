from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.contrib.filters.admin import ChoicesDropdownFilter
from unfold.decorators import display

from apps.compliance.models import ClosedCountry, FeatureRule, RiskWarning
from apps.compliance.selectors.warnings import (
    REVIEW_NOTICE_DAYS,
    filter_due_for_review,
    get_promotional_warning,
    get_review_deadline,
)
from apps.core.admin_base import BaseAdmin
from apps.core.periods import get_current_date


class AuditedAdmin(BaseAdmin):
    """Records old and new values in the change history, where Django records only field names."""

    def construct_change_message(
        self, request: HttpRequest, form: Any, formsets: Any, add: bool = False
    ) -> Any:
        changes = []
        for name in form.changed_data:
            old_value = "" if add else f"“{form[name].initial}” → "
            changes.append(f"{form[name].label}: {old_value}“{form.cleaned_data[name]}”.")
        return " ".join(changes) or "No change."


@admin.register(FeatureRule)
class FeatureRuleAdmin(AuditedAdmin):
    list_display = ("feature", "show_scope", "show_state", "note")
    list_filter = ("feature", "enabled", ("country", ChoicesDropdownFilter))
    list_filter_submit = True
    ordering = ("country", "feature")

    @admin.display(description="Country", ordering="country")
    def show_scope(self, rule: FeatureRule) -> str:
        return rule.get_country_display() or "Programme default"

    @display(description="State", ordering="enabled", label={"On": "success", "Off": "danger"})
    def show_state(self, rule: FeatureRule) -> str:
        return "On" if rule.enabled else "Off"


@admin.register(ClosedCountry)
class ClosedCountryAdmin(AuditedAdmin):
    list_display = ("country", "note")
    ordering = ("country",)


class ReviewFilter(admin.SimpleListFilter):
    title = "review"
    parameter_name = "review"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("due", f"Past or within {REVIEW_NOTICE_DAYS} days")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return filter_due_for_review(queryset) if self.value() == "due" else queryset


@admin.register(RiskWarning)
class RiskWarningAdmin(AuditedAdmin):
    list_display = ("country", "loss_percentage", "review_date", "show_state", "short_text")
    list_filter = (ReviewFilter,)
    ordering = ("review_date",)
    readonly_fields = ("show_delivered_text",)

    @display(
        description="State", label={"Current": "success", "Due": "warning", "Expired": "danger"}
    )
    def show_state(self, warning: RiskWarning) -> str:
        if warning.review_date < get_current_date():
            return "Expired"
        return "Due" if warning.review_date <= get_review_deadline() else "Current"

    @admin.display(description="Partners now share")
    def show_delivered_text(self, warning: RiskWarning) -> str:
        return get_promotional_warning(country=warning.country).standard
