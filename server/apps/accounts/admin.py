from typing import Any

from django.contrib import admin
from django.contrib.auth import admin as auth_admin
from django.contrib.auth.models import Group
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.forms import AdminPasswordChangeForm

from apps.accounts.admin_forms import StaffChangeForm, StaffCreationForm
from apps.accounts.models import User
from apps.core.admin_base import BaseAdmin, PermanentRowAdmin

admin.site.unregister(Group)


@admin.register(Group)
class StaffGroupAdmin(auth_admin.GroupAdmin, BaseAdmin):  # type: ignore[misc]
    compressed_fields = False


@admin.register(User)
class StaffAdmin(auth_admin.UserAdmin, PermanentRowAdmin):  # type: ignore[misc, type-arg]
    """Partners' logins are out of reach here, so staff cannot set a partner's password.

    Staff are deactivated, not deleted, which keeps their change history.
    """

    form = StaffChangeForm
    add_form = StaffCreationForm
    change_password_form = AdminPasswordChangeForm
    list_display = ("email", "is_active", "is_superuser", "last_login")
    list_filter = ("is_active", "groups")
    search_fields = ("email",)
    ordering = ("email",)
    filter_horizontal = ()
    autocomplete_fields = ("groups",)
    fieldsets = ((None, {"fields": ("email", "password", "is_active", "is_superuser", "groups")}),)
    add_fieldsets: Any = ((None, {"fields": ("email", "password1", "password2")}),)

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return User.objects.filter(is_staff=True).order_by("email")

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        obj.is_staff = True
        obj.save()
