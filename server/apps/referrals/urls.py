from django.urls import path

from apps.referrals import views

urlpatterns = [
    path("links", views.LinksView.as_view()),
    path("links/<uuid:link_id>", views.LinkView.as_view()),
    path("funnel", views.FunnelView.as_view()),
    path("kpis", views.KpisView.as_view()),
]
