from urllib.parse import quote

from django.conf import settings
from django.http import HttpRequest, HttpResponse

from dev.server.environment.base import PREVIEW_PORT

PREVIEW_COOKIE = "isPreview"


def return_to_app(request: HttpRequest) -> HttpResponse:
    """Forward a sign-in result to the deep link, or to the preview's callback page.

    The preview sets `PREVIEW_COOKIE` before it opens the popup, and a phone does not. Cookies
    ignore the port, so one dev server serves both.
    """
    location = f"{settings.APP_LINK_PREFIX}oauth/callback?{request.GET.urlencode()}"
    if PREVIEW_COOKIE in request.COOKIES:
        location = f"http://localhost:{PREVIEW_PORT}/deep-link.html?url={quote(location, safe='')}"
    return HttpResponse(status=302, headers={"Location": location})
