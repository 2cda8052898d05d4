from django.urls import path

from dev.server.mail import views

urlpatterns = [path("messages", views.list_messages)]
