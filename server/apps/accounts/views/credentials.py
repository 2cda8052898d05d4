from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.base_views import ThrottledPublicAPIView, UserAPIView
from apps.accounts.models import CodePurpose
from apps.accounts.serializers import (
    EmailSerializer,
    MailedCodeSerializer,
    PasswordChangeSerializer,
    PasswordSerializer,
)
from apps.accounts.services.codes import request_code
from apps.accounts.services.credentials import (
    change_password,
    confirm_password,
    request_email_verification,
    verify_email,
)
from apps.accounts.services.sessions import record_reauthentication
from apps.core.schema import document_operation


class EmailCodeView(UserAPIView):
    @document_operation("requestEmailCode", tags=["auth"], response=None, status=202)
    def post(self, request: Request) -> Response:
        request_email_verification(user=self.user)
        return Response(status=status.HTTP_202_ACCEPTED)


class EmailVerificationView(UserAPIView):
    @document_operation(
        "verifyEmail", tags=["me"], request=MailedCodeSerializer, response=None, status=204
    )
    def post(self, request: Request) -> Response:
        verify_email(user=self.user, **self.parse_body(MailedCodeSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetCodeView(ThrottledPublicAPIView):
    @document_operation(
        "requestPasswordReset", tags=["auth"], request=EmailSerializer, response=None, status=202
    )
    def post(self, request: Request) -> Response:
        """Answers 202 whether or not the address has an account."""
        request_code(purpose=CodePurpose.PASSWORD_RESET, **self.parse_body(EmailSerializer))
        return Response(status=status.HTTP_202_ACCEPTED)


class PasswordView(UserAPIView):
    @document_operation(
        "changePassword", tags=["auth"], request=PasswordChangeSerializer, response=None, status=204
    )
    def put(self, request: Request) -> Response:
        """Ends every other session."""
        passwords = self.parse_body(PasswordChangeSerializer)
        change_password(request=request, user=self.user, session_id=self.session_id, **passwords)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordReauthenticationView(UserAPIView):
    @document_operation(
        "reauthenticateWithPassword",
        tags=["auth"],
        request=PasswordSerializer,
        response=None,
        status=204,
    )
    def post(self, request: Request) -> Response:
        """Satisfies `reauthentication_required` for this session."""
        password = self.parse_body(PasswordSerializer)["password"]
        confirm_password(request=request, user=self.user, password=password, field="password")
        record_reauthentication(session_id=self.session_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
