from typing import Any, cast

import httpx
from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.core.base_views import PublicAPIView
from dev.server.push.devices import devices
from dev.server.push.gateways import handle_gateway_request


@csrf_exempt
def serve_gateway(request: HttpRequest) -> HttpResponse:
    response = handle_gateway_request(
        httpx.Request(
            str(request.method), request.path, headers=dict(request.headers), content=request.body
        )
    )
    return HttpResponse(response.content, status=response.status_code, headers=response.headers)


class DeviceView(PublicAPIView):
    def get(self, request: Request, token: str) -> Response:
        """List every notification that the device has received. The preview polls this."""
        return Response({"payloads": devices[token].payloads})

    def put(self, request: Request, token: str) -> Response:
        devices[token].set_state(cast(dict[str, Any], request.data)["state"])
        return Response(status=status.HTTP_204_NO_CONTENT)
