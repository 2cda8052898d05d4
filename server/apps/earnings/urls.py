from django.urls import path

from apps.earnings import views

urlpatterns = [
    path("commissions", views.BreakdownView.as_view()),
    path("statement", views.StatementView.as_view()),
    path("link-comparison", views.LinkComparisonView.as_view()),
    path("balance", views.BalanceView.as_view()),
    path("payouts", views.PayoutsView.as_view()),
    path("payouts/<uuid:payout_id>", views.PayoutView.as_view()),
    path("payouts/<uuid:payout_id>/commissions", views.PayoutCommissionsView.as_view()),
]
