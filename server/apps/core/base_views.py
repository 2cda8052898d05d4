from typing import Any

from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.views import APIView


class BaseAPIView(APIView):
    """Requires a token, validates input through serializers and forbids HTTP caching."""

    def parse_body(self, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
        return _validate(serializer_class(data=self.request.data))

    def parse_query(self, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
        return _validate(serializer_class(data=self.request.query_params))

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        """Each route has one media type, which for a statement is not the renderer's."""
        return super().perform_content_negotiation(request, force=True)

    def finalize_response(
        self, request: Request, response: Response, *args: Any, **kwargs: Any
    ) -> Response:
        response["Cache-Control"] = "no-store"
        return super().finalize_response(request, response, *args, **kwargs)


class PublicAPIView(BaseAPIView):
    """Has no authenticator, so an expired Bearer header cannot fail the request."""

    authentication_classes = ()
    permission_classes = ()


def _validate(serializer: Serializer[Any]) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
