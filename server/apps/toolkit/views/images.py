from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe

from apps.toolkit.models import IMAGE_DIRECTORY

CACHE_SECONDS = 7 * 24 * 60 * 60


@require_safe
@cache_control(private=True, immutable=True, max_age=CACHE_SECONDS)
def serve_image(request: HttpRequest, name: str, extension: str) -> HttpResponse:
    """Serve an image for a storage without URLs of its own. Its random name is the secret."""
    try:
        with default_storage.open(f"{IMAGE_DIRECTORY}/{name}.{extension}") as file:
            content = file.read()
    except FileNotFoundError as error:
        raise Http404 from error
    return HttpResponse(content, content_type=f"image/{extension}")
