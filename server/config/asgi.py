import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

django_application = get_asgi_application()

# These import models, which need the apps that the call above loads.
from apps.assistant.routing import ReplyRouter  # noqa: E402
from apps.core.asgi import BodySizeLimiter, freeze_startup_objects  # noqa: E402

application = BodySizeLimiter(ReplyRouter(django_application))

freeze_startup_objects()
