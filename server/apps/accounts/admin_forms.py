from typing import Any, cast

from allauth.account.adapter import get_adapter
from django import forms
from django.http import HttpRequest
from unfold.forms import AuthenticationForm, UserChangeForm, UserCreationForm

from apps.accounts.models import User


class StaffLoginForm(AuthenticationForm):
    """Authenticates through allauth's adapter, which limits failures per address and per email."""

    def clean(self) -> dict[str, Any]:
        if not self.errors:
            email, password = self.cleaned_data["username"].lower(), self.cleaned_data["password"]
            request = cast(HttpRequest, self.request)
            user = get_adapter().authenticate(request, email=email, password=password)
            if not isinstance(user, User) or not user.is_active:
                raise self.get_invalid_login_error()
            self.confirm_login_allowed(user)
            self.user_cache = user
        return self.cleaned_data


class StaffEmailForm(forms.ModelForm):  # type: ignore[type-arg]
    def clean_email(self) -> str:
        email: str = self.cleaned_data["email"].lower()
        if not email:
            raise forms.ValidationError("Enter an email address.")
        if User.objects.filter(email=email).exclude(id=self.instance.id).exists():
            raise forms.ValidationError("A partner or a staff member already has this address.")
        return email


class StaffCreationForm(StaffEmailForm, UserCreationForm):
    pass


class StaffChangeForm(StaffEmailForm, UserChangeForm):
    pass
