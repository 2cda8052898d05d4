import logging

from django.core.cache import cache
from django.db import DatabaseError, connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from redis import RedisError
from rest_framework import status

from apps.core.error_responses import UNAVAILABLE_BODY

logger = logging.getLogger(__name__)


@never_cache
@require_safe
def check_health(request: HttpRequest) -> HttpResponse:
    """Answer 204 while the process runs, whatever the state of PostgreSQL and Redis."""
    return HttpResponse(status=status.HTTP_204_NO_CONTENT)


@never_cache
@require_safe
def check_readiness(request: HttpRequest) -> HttpResponse:
    """Answer 204 if PostgreSQL and Redis respond, and 503 otherwise."""
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        cache.get("readiness")
    except (DatabaseError, RedisError) as error:
        logger.error("Readiness check failed: %r", error)
        return JsonResponse(UNAVAILABLE_BODY, status=status.HTTP_503_SERVICE_UNAVAILABLE)
    return HttpResponse(status=status.HTTP_204_NO_CONTENT)
