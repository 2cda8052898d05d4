from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import UserAPIView
from apps.core.schema import document_operation
from apps.notifications.serializers import PushTokenSerializer
from apps.notifications.services.tokens import register_push_token, unregister_push_token


class PushTokenView(UserAPIView):
    @document_operation(
        "registerPushToken", tags=["push"], request=PushTokenSerializer, response=None, status=204
    )
    def put(self, request: Request) -> Response:
        register_push_token(session_id=self.session_id, **self.parse_body(PushTokenSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @document_operation("unregisterPushToken", tags=["push"], response=None, status=204)
    def delete(self, request: Request) -> Response:
        unregister_push_token(session_id=self.session_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
