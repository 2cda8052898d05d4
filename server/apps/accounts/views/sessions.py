from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import ThrottledPublicAPIView
from apps.accounts.serializers import (
    CredentialsSerializer,
    RefreshTokenSerializer,
    TokenPairSerializer,
)
from apps.accounts.services.credentials import authenticate_user, register_user
from apps.accounts.services.sessions import end_session, refresh_session, start_session
from apps.core.schema import document_operation


class RegisterView(ThrottledPublicAPIView):
    @document_operation(
        "registerUser",
        tags=["auth"],
        request=CredentialsSerializer,
        response=TokenPairSerializer,
        status=201,
    )
    def post(self, request: Request) -> Response:
        tokens = start_session(user=register_user(**self.parse_body(CredentialsSerializer)))
        return Response(TokenPairSerializer(tokens).data, status=status.HTTP_201_CREATED)


class LoginView(ThrottledPublicAPIView):
    @document_operation(
        "logInUser", tags=["auth"], request=CredentialsSerializer, response=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        user = authenticate_user(request=request, **self.parse_body(CredentialsSerializer))
        return Response(TokenPairSerializer(start_session(user=user)).data)


class RefreshView(ThrottledPublicAPIView):
    throttle_scope = "refresh"

    @document_operation(
        "refreshSession",
        tags=["auth"],
        request=RefreshTokenSerializer,
        response=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        tokens = refresh_session(**self.parse_body(RefreshTokenSerializer))
        return Response(TokenPairSerializer(tokens).data)


class LogoutView(ThrottledPublicAPIView):
    throttle_scope = "refresh"

    @document_operation(
        "endSession", tags=["auth"], request=RefreshTokenSerializer, response=None, status=204
    )
    def post(self, request: Request) -> Response:
        end_session(**self.parse_body(RefreshTokenSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
