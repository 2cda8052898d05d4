from django.contrib.staticfiles.urls import staticfiles_urlpatterns
from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.server import views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/faults", views.FaultsView.as_view()),
    path("dev/personas/<slug:persona>", views.PersonaView.as_view()),
    path("dev/oauth/", include("dev.server.oauth.urls")),
    path("dev/mail/", include("dev.server.mail.urls")),
    path("dev/push/", include("dev.server.push.urls")),
    path("dev/model/", include("dev.server.model.urls")),
    path("", include("config.urls")),
    *staticfiles_urlpatterns(),
]
