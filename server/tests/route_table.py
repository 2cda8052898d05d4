from importlib import import_module

from django.conf import settings

ROUTES = [
    route
    for app in settings.INSTALLED_APPS
    if app.startswith("apps.")
    for route in import_module(f"{app}.tests.routes").ROUTES
]
PRIVATE_ROUTES = [route for route in ROUTES if not route.is_public]
READ_ROUTES = [route for route in PRIVATE_ROUTES if route.method == "GET"]
# An operation can be listed several times, with different query strings.
OPERATIONS = list({(route.method, route.path): route for route in ROUTES}.values())
