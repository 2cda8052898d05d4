from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.template.loader import render_to_string
from django.utils.html import format_html_join
from unfold.admin import TabularInline
from unfold.contrib.filters.admin import AutocompleteSelectFilter, ChoicesDropdownFilter
from unfold.decorators import display

from apps.compliance.models import DisclosureAcknowledgement
from apps.compliance.selectors.features import resolve_features
from apps.core.admin_base import ExistingRowAdmin, render_list_link
from apps.partners.models import Partner, PartnerStatus
from apps.partners.selectors import find_pending_plan_switch, get_current_plan, get_tier_progress

STATUS_COLORS: dict[str, str] = {
    PartnerStatus.ACTIVE: "success",
    PartnerStatus.UNDER_REVIEW: "warning",
    PartnerStatus.SUSPENDED: "danger",
}
# The text, the model and its foreign key to the partner.
RELATED_LISTS = [
    ("Links", "referrals.referrallink", "partner"),
    ("Events", "referrals.funnelevent", "partner"),
    ("Commissions", "earnings.commission", "partner"),
    ("Payouts", "earnings.payout", "partner"),
    ("Sub-partners", "partners.partner", "master"),
]


class AcknowledgementInline(TabularInline):
    model = DisclosureAcknowledgement
    verbose_name_plural = "Risk disclosure acknowledgements"
    fields = readonly_fields = ("version", "acknowledged_at")
    ordering = ("-version",)
    hide_title = True
    can_delete = False
    max_num = 0

    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return True


@admin.register(Partner)
class PartnerAdmin(ExistingRowAdmin):
    """What the partner typed is read-only, above all the account that receives the money."""

    list_display = ("show_partner", "country", "role", "show_status", "tier_points", "created_at")
    list_select_related = ("user",)
    list_filter = (
        "status",
        "role",
        ("country", ChoicesDropdownFilter),
        ("master", AutocompleteSelectFilter),
    )
    list_filter_submit = True
    search_fields = (
        "display_name",
        "user__email",
        "invite_code__exact",
        "credit_account_id__exact",
    )
    search_help_text = "Name, email, invite code or trading account"
    ordering = ("-created_at",)
    autocomplete_fields = ("master",)
    inlines = (AcknowledgementInline,)
    readonly_fields = (
        "id",
        "show_email",
        "audience",
        "credit_account_id",
        "invite_code",
        "show_plan",
        "show_tier",
        "show_records",
        "show_features",
    )
    fieldsets = (
        (
            None,
            {
                "fields": (
                    ("show_email", "id"),
                    ("credit_account_id", "invite_code"),
                    ("audience", "show_plan"),
                    ("show_tier", "show_records"),
                )
            },
        ),
        (
            "Standing",
            {"fields": (("status", "country"), ("role", "master"), ("tier", "tier_points"))},
        ),
        ("Features", {"fields": ("show_features",)}),
    )

    def has_change_permission(self, request: HttpRequest, obj: Partner | None = None) -> bool:
        is_deleted = obj is not None and obj.deleted_at is not None
        return not is_deleted and super().has_change_permission(request, obj)

    @display(description="Partner", ordering="display_name", header=True)
    def show_partner(self, partner: Partner) -> list[str | None]:
        return [str(partner), partner.user.email if partner.user else None]

    @display(description="Status", ordering="status", label=STATUS_COLORS)
    def show_status(self, partner: Partner) -> tuple[str, str]:
        if partner.deleted_at is not None:
            return "deleted", "Deleted"
        return partner.status, partner.get_status_display()

    @admin.display(description="Email")
    def show_email(self, partner: Partner) -> str:
        return (partner.user and partner.user.email) or self.get_empty_value_display()

    @admin.display(description="Plan")
    def show_plan(self, partner: Partner) -> str:
        plan = get_current_plan(partner=partner)
        switch = find_pending_plan_switch(partner=partner)
        return f"{plan}, then {switch.plan} from {switch.effective_date}" if switch else str(plan)

    @admin.display(description="Tier in the app")
    def show_tier(self, partner: Partner) -> str:
        return str(get_tier_progress(partner=partner).current)

    @admin.display(description="Records")
    def show_records(self, partner: Partner) -> str:
        links = [
            [render_list_link(text, model_label, **{f"{field}__id__exact": partner.id})]
            for text, model_label, field in RELATED_LISTS
        ]
        return format_html_join(" · ", "{}", links)

    @admin.display(description="What this partner gets")
    def show_features(self, partner: Partner) -> str:
        decisions = resolve_features(partner=partner)
        return render_to_string("compliance/feature_decisions.html", {"decisions": decisions})
