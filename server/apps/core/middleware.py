from collections.abc import Callable

import structlog
from django.http import HttpRequest, HttpResponse
from django_structlog.middlewares import RequestMiddleware

from apps.core.urls import urlpatterns as probe_routes

Handler = Callable[[HttpRequest], HttpResponse]


class ProbeMiddleware:
    """Answers the health routes before the host check, the HTTPS redirect and the request log.

    A load balancer's probe uses plain HTTP and sends the instance's own address as `Host`.
    """

    def __init__(self, get_response: Handler) -> None:
        self.get_response = get_response
        self.views_by_path: dict[str, Handler] = {
            f"/{route.pattern}": route.callback for route in probe_routes
        }

    def __call__(self, request: HttpRequest) -> HttpResponse:
        handler = self.views_by_path.get(request.path_info, self.get_response)
        return handler(request)


class RequestLogMiddleware(RequestMiddleware):
    """Logs one line per request and returns its id in the `X-Request-ID` header."""

    @staticmethod
    def format_request(request: HttpRequest) -> str:
        """Omit the query string, which holds the code and state of an OAuth callback."""
        return f"{request.method} {request.path}"

    def handle_response(self, request: HttpRequest, response: HttpResponse) -> None:
        request_id = structlog.contextvars.get_contextvars().get("request_id")
        if request_id is not None:
            response["X-Request-ID"] = request_id
        super().handle_response(request, response)
