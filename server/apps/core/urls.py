"""The health routes. `ProbeMiddleware` serves each of them ahead of the other middleware."""

from django.urls import path

from apps.core import views

urlpatterns = [path("health", views.check_health), path("ready", views.check_readiness)]
