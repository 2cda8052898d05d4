from typing import Any
from uuid import UUID

from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.compliance.models import Feature
from apps.compliance.permissions import FeatureAPIView
from apps.core.idempotency import IDEMPOTENCY_PARAMETER, get_idempotency_key
from apps.core.schema import document_operation
from apps.partners.base_views import PartnerAPIView
from apps.referrals.models import ReferralLink
from apps.referrals.selectors.funnel import get_funnel
from apps.referrals.selectors.kpis import get_kpis
from apps.referrals.selectors.links import get_link, list_links_with_counts
from apps.referrals.serializers import (
    FunnelSerializer,
    KpisSerializer,
    LinkChangesSerializer,
    LinkCollectionSerializer,
    LinkSerializer,
    NewLinkSerializer,
    PerformanceQuerySerializer,
)
from apps.referrals.services import create_link, update_link


class BaseLinkView(FeatureAPIView):
    required_feature = Feature.LINK_SHARING

    def serialize_link(self, link: ReferralLink) -> dict[str, Any]:
        return LinkSerializer(list_links_with_counts(partner=self.partner).get(id=link.id)).data


class LinksView(BaseLinkView):
    @document_operation("listLinks", tags=["links"], response=LinkCollectionSerializer)
    def get(self, request: Request) -> Response:
        links = list_links_with_counts(partner=self.partner)
        return Response(LinkCollectionSerializer({"results": links}).data)

    @document_operation(
        "createLink",
        tags=["links"],
        parameters=[IDEMPOTENCY_PARAMETER],
        request=NewLinkSerializer,
        response=LinkSerializer,
        status=201,
    )
    def post(self, request: Request) -> Response:
        link = create_link(
            partner=self.partner,
            idempotency_key=get_idempotency_key(request),
            **self.parse_body(NewLinkSerializer),
        )
        return Response(self.serialize_link(link), status=status.HTTP_201_CREATED)


class LinkView(BaseLinkView):
    @document_operation(
        "updateLink", tags=["links", "me"], request=LinkChangesSerializer, response=LinkSerializer
    )
    def patch(self, request: Request, link_id: UUID) -> Response:
        changes = self.parse_body(LinkChangesSerializer)
        link = update_link(partner=self.partner, link_id=link_id, changes=changes)
        return Response(self.serialize_link(link))


class BasePerformanceView(PartnerAPIView):
    def parse_filters(self) -> dict[str, Any]:
        query = self.parse_query(PerformanceQuerySerializer)
        link_id = query.get("link_id")
        link = get_link(partner=self.partner, link_id=link_id) if link_id else None
        return {"period": query["period"], "link": link}


class FunnelView(BasePerformanceView):
    @document_operation(
        "getFunnel",
        tags=["performance"],
        parameters=[PerformanceQuerySerializer],
        response=FunnelSerializer,
    )
    def get(self, request: Request) -> Response:
        funnel = get_funnel(partner=self.partner, **self.parse_filters())
        return Response(FunnelSerializer(funnel).data)


class KpisView(BasePerformanceView):
    @document_operation(
        "getKpis",
        tags=["performance"],
        parameters=[PerformanceQuerySerializer],
        response=KpisSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(KpisSerializer(get_kpis(partner=self.partner, **self.parse_filters())).data)
