from uuid import UUID

from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.compliance.models import Feature
from apps.compliance.permissions import FeatureAPIView
from apps.core.idempotency import IDEMPOTENCY_PARAMETER, get_idempotency_key
from apps.core.pagination import PageQuerySerializer, get_page
from apps.core.parsers import JSONParser
from apps.core.schema import document_operation
from apps.toolkit.models import MAX_MARKUP_PCT, REQUEST_ORDERING
from apps.toolkit.selectors.white_label import (
    get_white_label_request,
    list_offered_templates,
    list_white_label_requests,
)
from apps.toolkit.serializers.white_label import (
    AppCatalogueSerializer,
    NewWhiteLabelSerializer,
    WhiteLabelPageSerializer,
    WhiteLabelSerializer,
)
from apps.toolkit.services.white_label import create_white_label_request


class BaseWhiteLabelView(FeatureAPIView):
    required_feature = Feature.WHITE_LABEL


class AppCatalogueView(BaseWhiteLabelView):
    @document_operation("getAppCatalogue", tags=["appCatalogue"], response=AppCatalogueSerializer)
    def get(self, request: Request) -> Response:
        catalogue = {"results": list_offered_templates(), "max_markup_pct": MAX_MARKUP_PCT}
        return Response(AppCatalogueSerializer(catalogue).data)


class WhiteLabelListView(BaseWhiteLabelView):
    parser_classes = (CamelCaseMultiPartParser, JSONParser)

    @document_operation(
        "listWhiteLabelRequests",
        tags=["whiteLabel"],
        parameters=[PageQuerySerializer],
        response=WhiteLabelPageSerializer,
    )
    def get(self, request: Request) -> Response:
        requests = list_white_label_requests(partner=self.partner)
        page = get_page(requests, request, ordering=REQUEST_ORDERING)
        return Response(WhiteLabelPageSerializer(page).data)

    @document_operation(
        "createWhiteLabelRequest",
        tags=["whiteLabel"],
        parameters=[IDEMPOTENCY_PARAMETER],
        request=NewWhiteLabelSerializer,
        response=WhiteLabelSerializer,
        status=201,
    )
    def post(self, request: Request) -> Response:
        white_label = create_white_label_request(
            partner=self.partner,
            idempotency_key=get_idempotency_key(request),
            **self.parse_body(NewWhiteLabelSerializer),
        )
        return Response(WhiteLabelSerializer(white_label).data, status=status.HTTP_201_CREATED)


class WhiteLabelView(BaseWhiteLabelView):
    @document_operation("getWhiteLabelRequest", tags=["whiteLabel"], response=WhiteLabelSerializer)
    def get(self, request: Request, request_id: UUID) -> Response:
        white_label = get_white_label_request(partner=self.partner, request_id=request_id)
        return Response(WhiteLabelSerializer(white_label).data)
