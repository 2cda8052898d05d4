from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.widgets import AutocompleteSelect
from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html
from unfold.admin import ModelAdmin
from unfold.paginator import InfinitePaginator

from apps.core.formatting import format_amount_with_code
from apps.core.models import AMOUNT_LIMIT
from apps.core.periods import EARLIEST_DATE, LATEST_DATE

# The limits of the database's constraints, which would otherwise be reported without a field.
LIMITS_BY_FIELD_CLASS: dict[type[Any], tuple[Any, Any]] = {
    models.DecimalField: (-AMOUNT_LIMIT, AMOUNT_LIMIT),
    models.DateField: (EARLIEST_DATE, LATEST_DATE),
    models.DateTimeField: (
        datetime.combine(EARLIEST_DATE, datetime.min.time(), UTC),
        datetime.combine(LATEST_DATE, datetime.max.time(), UTC),
    ),
}


class ValidatedAutocompleteSelect(AutocompleteSelect):
    """Django's widget looks a rejected value up again, which raises for a malformed key."""

    def optgroups(self, name: str, value: Sequence[str], attrs: Any = None) -> Any:
        choices: Any = self.choices
        try:
            for key in value:
                choices.field.to_python(key)
        except ValidationError:
            value = []
        return super().optgroups(name, value, attrs)


class BaseAdmin(ModelAdmin):
    """The base of every back-office page."""

    list_per_page = 50
    warn_unsaved_form = True
    # Fields that are read-only once the row exists.
    fixed_fields: tuple[str, ...] = ()

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> Any:
        return (*super().get_readonly_fields(request, obj), *(self.fixed_fields if obj else ()))

    def formfield_for_choice_field(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        """Start on an empty choice, where Unfold would preselect the first country or status."""
        include_blank = db_field.blank or not db_field.has_default()
        kwargs.setdefault("choices", db_field.get_choices(include_blank, [("", "—")]))
        return super().formfield_for_choice_field(db_field, request, **kwargs)

    def formfield_for_foreignkey(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if db_field.name in self.autocomplete_fields:
            kwargs["widget"] = ValidatedAutocompleteSelect(db_field, self.admin_site)
        return super().formfield_for_foreignkey(db_field, request, **kwargs)

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if isinstance(db_field, models.URLField):
            kwargs["assume_scheme"] = "https"
        field: Any = super().formfield_for_dbfield(db_field, request, **kwargs)
        if isinstance(field, forms.Field) and type(db_field) in LIMITS_BY_FIELD_CLASS:
            minimum, maximum = LIMITS_BY_FIELD_CLASS[type(db_field)]
            field.validators += [MinValueValidator(minimum), MaxValueValidator(maximum)]
        if field and isinstance(db_field, models.TextField):
            field.widget.attrs["rows"] = 10 if (db_field.max_length or 0) > 1000 else 4
        return field


class PermanentRowAdmin(BaseAdmin):
    """For rows that staff must not delete."""

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class ExistingRowAdmin(PermanentRowAdmin):
    """For rows that staff can neither add nor delete, such as those that partners create."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False


class ReadOnlyAdmin(ExistingRowAdmin):
    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class OperatorRowAdmin(BaseAdmin):
    """For the operator's tables, which hold millions of rows: no count, sort or partial search."""

    paginator = InfinitePaginator
    show_full_result_count = False
    sortable_by = ()
    show_facets = admin.ShowFacets.NEVER
    list_disable_select_all = True
    list_filter_submit = True
    search_fields = ("external_id__exact",)
    search_help_text = "Exact external id"
    fixed_fields = ("partner",)

    def get_queryset(self, request: HttpRequest) -> models.QuerySet[Any]:
        # Prefetching after the LIMIT keeps the page's query a scan of one index.
        return super().get_queryset(request).prefetch_related("partner", "currency")

    def get_list_select_related(self, request: HttpRequest) -> tuple[str, ...]:
        return ()

    @admin.display(description="Amount")
    def show_amount(self, row: Any) -> str | None:
        return None if row.amount is None else format_amount_with_code(row.amount, row.currency)


def build_list_url(model_label: str, **filters: Any) -> str:
    """Return the address of the list page of `model_label`, such as `earnings.payout`."""
    return reverse(f"admin:{model_label.replace('.', '_')}_changelist", query=filters)


def render_list_link(text: str, model_label: str, **filters: Any) -> str:
    url = build_list_url(model_label, **filters)
    return format_html('<a class="text-link" href="{}">{}</a>', url, text)
