"""The programme's own data. The partner page shows feature decisions, so `compliance` has it."""

from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.postgres.forms import SimpleArrayField
from django.http import HttpRequest
from django.shortcuts import redirect
from unfold.widgets import UnfoldAdminSelect2MultipleWidget, UnfoldAdminTextareaWidget

from apps.core.admin_base import BaseAdmin, ExistingRowAdmin
from apps.core.models import list_country_choices
from apps.partners.models import Plan, Programme, TierRule
from apps.partners.selectors import get_programme


@admin.register(Programme)
class ProgrammeAdmin(ExistingRowAdmin):
    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return redirect("admin:partners_programme_change", get_programme().id)


class PlanForm(forms.ModelForm):  # type: ignore[type-arg]
    countries = forms.MultipleChoiceField(
        choices=list_country_choices,
        required=False,
        widget=UnfoldAdminSelect2MultipleWidget,
        help_text="Leave empty to offer the plan in every country.",
    )


@admin.register(Plan)
class PlanAdmin(BaseAdmin):
    form = PlanForm
    list_display = ("name", "type", "rate_text", "show_countries", "requires_role", "position")
    fields = (
        ("id", "type"),
        "name",
        "rate_text",
        "description",
        "countries",
        "requires_role",
        "position",
    )
    fixed_fields = ("id",)

    @admin.display(description="Countries")
    def show_countries(self, plan: Plan) -> str:
        return ", ".join(plan.countries) or "All"


class TierRuleForm(forms.ModelForm):  # type: ignore[type-arg]
    benefits = SimpleArrayField(
        forms.CharField(max_length=120, required=False),
        delimiter="\n",
        required=False,
        widget=UnfoldAdminTextareaWidget,
        help_text="One on each line.",
    )

    def clean_benefits(self) -> list[str]:
        return [benefit for benefit in self.cleaned_data["benefits"] if benefit]


@admin.register(TierRule)
class TierRuleAdmin(ExistingRowAdmin):
    form = TierRuleForm
    list_display = fields = ("tier", "min_points", "sponsorship_cap", "benefits")
    fixed_fields = ("tier",)
