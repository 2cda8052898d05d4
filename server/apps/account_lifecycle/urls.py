from django.urls import path

from apps.account_lifecycle import views

urlpatterns = [path("me", views.MeView.as_view())]
