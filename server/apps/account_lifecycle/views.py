from rest_framework.request import Request
from rest_framework.response import Response

from apps.account_lifecycle.selectors import get_account
from apps.account_lifecycle.serializers import AccountSerializer, ProfileChangesSerializer
from apps.account_lifecycle.services.profile import save_profile
from apps.accounts.base_views import UserAPIView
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
        save_profile(user=self.user, changes=self.parse_body(ProfileChangesSerializer))
        return self.get(request)
