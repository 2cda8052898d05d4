from django.apps import apps
from django.contrib import admin
from django.contrib.admin.models import LogEntry

from apps.core.admin_base import PermanentRowAdmin, ReadOnlyAdmin
from apps.core.models import Currency

# The pages of allauth show stored OAuth tokens. Providers and the job schedule are settings.
for app_label in ("account", "socialaccount", "django_celery_beat"):
    app_models = apps.get_app_config(app_label).get_models()
    admin.site.unregister([model for model in app_models if admin.site.is_registered(model)])


@admin.register(Currency)
class CurrencyAdmin(PermanentRowAdmin):
    list_display = ("code", "name", "decimal_places")
    search_fields = ("code", "name")
    fields = ("code", "name", "decimal_places")
    fixed_fields = ("code",)


@admin.register(LogEntry)
class ChangeHistoryAdmin(ReadOnlyAdmin):
    """Unlike a row's own History page, this also lists changes to rows that were deleted."""

    list_display = ("action_time", "user", "action_flag", "show_kind", "show_row", "show_change")
    list_display_links = None
    list_filter = ("action_flag", ("content_type", admin.RelatedOnlyFieldListFilter))
    list_select_related = ("user", "content_type")
    search_fields = ("object_repr", "user__email")

    @admin.display(description="Kind")
    def show_kind(self, entry: LogEntry) -> str | None:
        return entry.content_type.name.capitalize() if entry.content_type else None

    @admin.display(description="Row")
    def show_row(self, entry: LogEntry) -> str:
        return entry.object_repr

    @admin.display(description="Change")
    def show_change(self, entry: LogEntry) -> str:
        return entry.get_change_message()
