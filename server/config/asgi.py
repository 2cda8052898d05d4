import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

django_application = get_asgi_application()

# The router imports models, which need the apps that the call above loads.
from apps.assistant.routing import ReplyRouter  # noqa: E402

application = ReplyRouter(django_application)
