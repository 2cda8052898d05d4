from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("admin/", admin.site.urls),
    path("", include("apps.core.urls")),
    path("", include("apps.accounts.urls")),
    path("", include("apps.compliance.urls")),
    path("", include("apps.referrals.urls")),
    path("", include("apps.earnings.urls")),
    path("", include("apps.programme.urls")),
    path("", include("apps.network.urls")),
    path("", include("apps.toolkit.urls")),
    path("", include("apps.assistant.urls")),
    path("", include("apps.notifications.urls")),
    path("", include("apps.account_lifecycle.urls")),
]

handler400 = "apps.core.error_responses.respond_bad_request"
handler404 = "apps.core.error_responses.respond_not_found"
handler500 = "apps.core.error_responses.respond_server_error"
