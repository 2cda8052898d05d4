"""The page on which a person without the app deletes their account. Google Play requires it."""

from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.cache import never_cache
from rest_framework import status

from apps.account_lifecycle.serializers import WebDeletionSerializer
from apps.account_lifecycle.services.deletion import delete_account_by_code
from apps.accounts.base_views import PerViewRateThrottle
from apps.accounts.models import LOGIN_RETENTION_DAYS, CodePurpose
from apps.accounts.serializers import EmailSerializer
from apps.accounts.services.codes import request_code
from apps.core.errors import ApiError, RuleError
from apps.core.serializers import Serializer
from apps.partners.selectors import get_programme


@method_decorator(never_cache, name="dispatch")
class DeletionPageView(View):
    throttle_scope = "credentials"

    def get(self, request: HttpRequest) -> HttpResponse:
        return self._render_page("email")

    def post(self, request: HttpRequest) -> HttpResponse:
        step = "code" if "code" in request.POST else "email"
        if not PerViewRateThrottle().allow_request(request, self):  # type: ignore[arg-type]
            message = "Too many attempts. Wait a minute and try again."
            return self._render_page(step, message, status.HTTP_429_TOO_MANY_REQUESTS)
        try:
            if step == "email":
                request_code(
                    purpose=CodePurpose.ACCOUNT_DELETION, **self._parse_form(EmailSerializer)
                )
                return self._render_page("code")
            delete_account_by_code(**self._parse_form(WebDeletionSerializer))
        except ApiError as error:
            return self._render_page(step, error.message, error.status_code)
        return self._render_page("done")

    def _parse_form(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        serializer = serializer_class(data=self.request.POST)
        if not serializer.is_valid():
            first_error = next(iter(serializer.errors.values()))[0]
            raise RuleError(code="invalid", message=str(first_error))
        return dict(serializer.validated_data)

    def _render_page(
        self, step: str, error: str = "", status_code: int = status.HTTP_200_OK
    ) -> HttpResponse:
        context = {
            "step": step,
            "error": error,
            "email": self.request.POST.get("email", "").strip(),
            "retention_days": LOGIN_RETENTION_DAYS,
            "support_email": get_programme().support_email,
        }
        return render(self.request, "account_lifecycle/deletion.html", context, status=status_code)
