from django.urls import path

from apps.assistant import views

MESSAGES_PATH = "assistant/messages"

urlpatterns = [
    path(MESSAGES_PATH, views.MessagesView.as_view()),
    path("assistant/suggestions", views.SuggestionsView.as_view()),
    path("assistant/articles/<slug:slug>", views.ArticleView.as_view()),
]
