from uuid import UUID

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.compliance.models import Feature
from apps.compliance.permissions import FeatureAPIView
from apps.core.idempotency import IDEMPOTENCY_PARAMETER, get_idempotency_key
from apps.core.pagination import PageQuerySerializer, get_page
from apps.core.schema import document_operation
from apps.toolkit.models import REQUEST_ORDERING
from apps.toolkit.selectors.sponsorship import (
    get_sponsorship_limits,
    get_sponsorship_request,
    list_sponsorship_requests,
)
from apps.toolkit.serializers.sponsorship import (
    NewSponsorshipSerializer,
    SponsorshipLimitsSerializer,
    SponsorshipPageSerializer,
    SponsorshipSerializer,
)
from apps.toolkit.services.sponsorship import create_sponsorship_request


class BaseSponsorshipView(FeatureAPIView):
    required_feature = Feature.SPONSORSHIP


class SponsorshipLimitsView(BaseSponsorshipView):
    @document_operation(
        "getSponsorshipLimits", tags=["sponsorships"], response=SponsorshipLimitsSerializer
    )
    def get(self, request: Request) -> Response:
        limits = get_sponsorship_limits(partner=self.partner)
        return Response(SponsorshipLimitsSerializer(limits).data)


class SponsorshipListView(BaseSponsorshipView):
    @document_operation(
        "listSponsorshipRequests",
        tags=["sponsorships"],
        parameters=[PageQuerySerializer],
        response=SponsorshipPageSerializer,
    )
    def get(self, request: Request) -> Response:
        requests = list_sponsorship_requests(partner=self.partner)
        page = get_page(requests, request, ordering=REQUEST_ORDERING)
        return Response(SponsorshipPageSerializer(page).data)

    @document_operation(
        "createSponsorshipRequest",
        tags=["sponsorships"],
        parameters=[IDEMPOTENCY_PARAMETER],
        request=NewSponsorshipSerializer,
        response=SponsorshipSerializer,
        status=201,
    )
    def post(self, request: Request) -> Response:
        sponsorship = create_sponsorship_request(
            partner=self.partner,
            idempotency_key=get_idempotency_key(request),
            **self.parse_body(NewSponsorshipSerializer),
        )
        return Response(SponsorshipSerializer(sponsorship).data, status=status.HTTP_201_CREATED)


class SponsorshipView(BaseSponsorshipView):
    @document_operation(
        "getSponsorshipRequest", tags=["sponsorships"], response=SponsorshipSerializer
    )
    def get(self, request: Request, request_id: UUID) -> Response:
        sponsorship = get_sponsorship_request(partner=self.partner, request_id=request_id)
        return Response(SponsorshipSerializer(sponsorship).data)
