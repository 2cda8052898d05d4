import uuid
from decimal import Decimal
from typing import Any, cast

import httpx
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.core.base_views import PublicAPIView
from apps.earnings.models import Payout, PayoutStatus
from apps.partners.models import Partner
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


class DevicePayoutsView(PublicAPIView):
    def post(self, request: Request, token: str) -> Response:
        """Credit a payout to the partner who is signed in on the device, as the operator would."""
        partner = get_object_or_404(Partner, user__sessions__pushtoken__token=token)
        Payout.objects.create(
            external_id=f"preview-{uuid.uuid4().hex}",
            partner=partner,
            amount=Decimal(25),
            currency_id="USD",
            status=PayoutStatus.CREDITED,
            account_id_last4=(partner.credit_account_id or "0000")[-4:],
            credited_at=timezone.now(),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
