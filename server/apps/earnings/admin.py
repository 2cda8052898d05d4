from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.urls import reverse
from django.utils import timezone
from unfold.contrib.filters.admin import AutocompleteSelectFilter
from unfold.decorators import action, display
from unfold.enums import ActionVariant
from unfold.forms import BaseDialogForm
from unfold.widgets import UnfoldAdminTextInputWidget

from apps.core.admin_base import OperatorRowAdmin, PermanentRowAdmin, render_list_link
from apps.earnings.models import Commission, Payout, PayoutStatus
from apps.earnings.services import mark_payout_credited, mark_payout_failed

STATUS_COLORS: dict[str, str] = {
    PayoutStatus.PENDING: "warning",
    PayoutStatus.CREDITED: "success",
    PayoutStatus.FAILED: "danger",
}


class FailureForm(BaseDialogForm):
    reason = forms.CharField(max_length=500, widget=UnfoldAdminTextInputWidget)


class PayoutForm(forms.ModelForm):  # type: ignore[type-arg]
    def clean(self) -> dict[str, Any]:
        """Keep `credited_at` and `failure_reason` consistent with `status`."""
        values = self.cleaned_data
        status = values.get("status")
        if status == PayoutStatus.FAILED and not values.get("failure_reason"):
            self.add_error("failure_reason", "Say why the payout failed. The partner reads this.")
        if status != PayoutStatus.FAILED:
            values["failure_reason"] = None
        is_credited = status == PayoutStatus.CREDITED
        values["credited_at"] = (
            (values.get("credited_at") or timezone.now()) if is_credited else None
        )
        return super().clean() or values


@admin.register(Payout)
class PayoutAdmin(OperatorRowAdmin, PermanentRowAdmin):  # type: ignore[misc]
    form = PayoutForm
    list_display = (
        "external_id",
        "created_at",
        "partner",
        "show_amount",
        "account_id_last4",
        "show_status",
    )
    list_filter = (("partner", AutocompleteSelectFilter), "status")
    ordering = ("-created_at", "-id")
    autocomplete_fields = ("partner", "currency")
    readonly_fields = ("show_commissions",)
    fields = (
        "partner",
        "external_id",
        "amount",
        "currency",
        "account_id_last4",
        "show_commissions",
        "status",
        "credited_at",
        "failure_reason",
    )
    actions = ("credit_selected",)
    actions_detail = ("credit_payout", "fail_payout")  # type: ignore[assignment]

    def has_settle_permission(self, request: HttpRequest, object_id: str | None = None) -> bool:
        payout = self.get_object(request, object_id) if object_id else None
        is_pending = payout is not None and payout.status == PayoutStatus.PENDING
        return is_pending and self.has_change_permission(request, payout)

    @display(description="Status", label=STATUS_COLORS)
    def show_status(self, payout: Payout) -> tuple[str, str]:
        return payout.status, payout.get_status_display()

    @admin.display(description="Commissions")
    def show_commissions(self, payout: Payout) -> str:
        text = f"{payout.commission_set.count():,} covered"
        return render_list_link(text, "earnings.commission", payout__id__exact=payout.id)

    @admin.action(description="Mark selected pending payouts credited", permissions=["change"])
    def credit_selected(self, request: HttpRequest, payouts: QuerySet[Payout]) -> None:
        self.credit_payouts(request, list(payouts))

    @action(  # type: ignore[operator]
        description="Mark credited",
        permissions=["settle"],
        icon="check",
        variant=ActionVariant.PRIMARY,
        dialog={
            "title": "Mark this payout credited?",
            "description": "The partner is notified that the money is in the trading account.",
            "form_class": BaseDialogForm,
            "form_submit_text": "Mark credited",
        },
    )
    def credit_payout(self, request: HttpRequest, form: forms.Form, object_id: str) -> HttpResponse:
        self.credit_payouts(request, [Payout.objects.get(id=object_id)])
        return _reload_payout_page(object_id)

    @action(  # type: ignore[operator]
        description="Mark failed",
        permissions=["settle"],
        icon="close",
        dialog={
            "title": "Mark this payout failed?",
            "description": "The partner is notified and reads the reason.",
            "form_class": FailureForm,
            "form_submit_text": "Mark failed",
        },
    )
    def fail_payout(self, request: HttpRequest, form: FailureForm, object_id: str) -> HttpResponse:
        payout = Payout.objects.get(id=object_id)
        if mark_payout_failed(payout=payout, reason=form.cleaned_data["reason"]):
            self.log_change(request, payout, "Marked failed.")
            self.message_user(request, "The payout is marked failed.")
        return _reload_payout_page(object_id)

    def credit_payouts(self, request: HttpRequest, payouts: list[Payout]) -> None:
        credited_payouts = [payout for payout in payouts if mark_payout_credited(payout=payout)]
        for payout in credited_payouts:
            self.log_change(request, payout, "Marked credited.")
        self.message_user(request, f"Pending payouts marked credited: {len(credited_payouts)}.")


def _reload_payout_page(payout_id: str) -> HttpResponse:
    """The dialog is submitted by htmx, which navigates on this header."""
    url = reverse("admin:earnings_payout_change", args=[payout_id])
    return HttpResponse(headers={"HX-Redirect": url})


@admin.register(Commission)
class CommissionAdmin(OperatorRowAdmin):
    list_display = ("external_id", "period_date", "partner", "type", "platform", "show_amount")
    list_filter = (("partner", AutocompleteSelectFilter), "type")
    ordering = ("-id",)
    autocomplete_fields = ("partner", "currency", "source_partner", "link", "payout")
    fieldsets = (
        (None, {"fields": ("partner", "external_id", "period_date", "type", "platform")}),
        ("Amount", {"fields": ("amount", "currency", "note")}),
        ("Related rows", {"fields": ("link", "source_partner", "payout")}),
    )
