from django.urls import path

from apps.programme import views

urlpatterns = [
    path("plans", views.PlansView.as_view()),
    path("plan-switch", views.PlanSwitchView.as_view()),
    path("tiers", views.TiersView.as_view()),
]
