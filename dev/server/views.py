import uuid
from typing import Any, cast

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.core.base_views import PublicAPIView
from dev.server.faults import SCOPE_COOKIE, Fault, active_faults, clear_faults
from dev.server.seed.personas import PASSWORD, create_persona


class FaultsView(PublicAPIView):
    def post(self, request: Request) -> Response:
        fields = cast(dict[str, Any], request.data)
        active_faults.append(Fault(scope=request.COOKIES.get(SCOPE_COOKIE), **fields))
        return Response(status=status.HTTP_204_NO_CONTENT)

    def delete(self, request: Request) -> Response:
        clear_faults(request.COOKIES.get(SCOPE_COOKIE))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PersonaView(PublicAPIView):
    def post(self, request: Request, persona: str) -> Response:
        """Create a fresh copy of a seeded persona, so that a test can change it freely."""
        email = f"{persona}-{uuid.uuid4().hex[:8]}@tributary.example"
        partner = create_persona(persona, email)
        return Response({"email": email, "password": PASSWORD, "partner_id": partner.id})
