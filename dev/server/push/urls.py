from django.urls import path, re_path

from dev.server.push import views

urlpatterns = [
    re_path(r"^(?:apns|fcm)/", views.serve_gateway),
    path("devices/<str:token>", views.DeviceView.as_view()),
    path("devices/<str:token>/payouts", views.DevicePayoutsView.as_view()),
]
