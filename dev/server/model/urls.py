from django.urls import path

from dev.server.model.views import complete_chat

urlpatterns = [path("v1/chat/completions", complete_chat)]
