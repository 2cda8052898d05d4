from django.urls import path

from apps.account_lifecycle.views import api, deletion_page

urlpatterns = [
    path("me", api.MeView.as_view()),
    path("auth/password/reset", api.PasswordResetView.as_view()),
    path("account", api.AccountView.as_view()),
    path("account/deletion-summary", api.DeletionSummaryView.as_view()),
    path("delete-account", deletion_page.DeletionPageView.as_view()),
]
