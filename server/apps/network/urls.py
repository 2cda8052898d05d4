from django.urls import path

from apps.network import views

urlpatterns = [
    path("network", views.NetworkView.as_view()),
    path("network/<uuid:sub_partner_id>", views.SubPartnerView.as_view()),
    path("invite/<str:invite_code>", views.render_invite_page, name="invite-page"),
]
