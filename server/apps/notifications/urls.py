from django.urls import path

from apps.notifications import views

urlpatterns = [path("push-token", views.PushTokenView.as_view())]
