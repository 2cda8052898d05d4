from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.core.base_views import PublicAPIView


class HealthView(PublicAPIView):
    @extend_schema(exclude=True)
    def get(self, request: Request) -> Response:
        return Response(status=status.HTTP_204_NO_CONTENT)
