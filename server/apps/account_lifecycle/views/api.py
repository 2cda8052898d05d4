from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.account_lifecycle.selectors import get_account, get_deletion_summary
from apps.account_lifecycle.serializers import (
    AccountSerializer,
    DeletionSummarySerializer,
    PasswordResetSerializer,
    ProfileChangesSerializer,
)
from apps.account_lifecycle.services.deletion import delete_account
from apps.account_lifecycle.services.password_reset import reset_password
from apps.account_lifecycle.services.profile import save_profile
from apps.accounts.base_views import ThrottledPublicAPIView, UserAPIView
from apps.accounts.serializers import TokenPairSerializer
from apps.accounts.services.sessions import require_fresh_sign_in, start_session
from apps.core.schema import document_operation


class MeView(UserAPIView):
    @document_operation("getAccount", tags=["me"], response=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_account(user=self.user)).data)

    @document_operation(
        "saveProfile", tags=["me"], request=ProfileChangesSerializer, response=AccountSerializer
    )
    def put(self, request: Request) -> Response:
        """The first call is onboarding. Later calls change only the fields sent."""
        changes = self.parse_body(ProfileChangesSerializer)
        save_profile(user=self.user, session_id=self.session_id, changes=changes)
        return self.get(request)


class PasswordResetView(ThrottledPublicAPIView):
    @document_operation(
        "resetPassword",
        tags=["auth"],
        request=PasswordResetSerializer,
        response=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        """Ends every session and starts a new one."""
        user = reset_password(**self.parse_body(PasswordResetSerializer))
        return Response(TokenPairSerializer(start_session(user=user)).data)


class AccountView(UserAPIView):
    @document_operation("deleteAccount", tags=["auth"], response=None, status=204)
    def delete(self, request: Request) -> Response:
        """Needs a fresh sign-in, or else is 403 `reauthentication_required`."""
        require_fresh_sign_in(session_id=self.session_id)
        delete_account(user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeletionSummaryView(UserAPIView):
    @document_operation(
        "getDeletionSummary", tags=["deletionSummary"], response=DeletionSummarySerializer
    )
    def get(self, request: Request) -> Response:
        return Response(DeletionSummarySerializer(get_deletion_summary(user=self.user)).data)
