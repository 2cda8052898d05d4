from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.compliance.models import Feature
from apps.compliance.permissions import FeatureAPIView
from apps.compliance.selectors.warnings import get_promotional_warning
from apps.core.pagination import get_page
from apps.core.schema import document_operation
from apps.core.serializers import PeriodQuerySerializer
from apps.network.invites import find_invite, find_inviting_master
from apps.network.selectors import (
    SubPartnerSort,
    describe_sub_partners,
    get_network_summary,
    get_sub_partner,
    search_sub_partners,
)
from apps.network.serializers import (
    NetworkQuerySerializer,
    NetworkSerializer,
    SubPartnerDetailSerializer,
)
from apps.partners.selectors import get_programme
from apps.referrals.selectors.funnel import get_funnel


class NetworkView(FeatureAPIView):
    required_feature = Feature.NETWORK

    @document_operation(
        "getNetwork",
        tags=["network"],
        parameters=[NetworkQuerySerializer],
        response=NetworkSerializer,
    )
    def get(self, request: Request) -> Response:
        query = self.parse_query(NetworkQuerySerializer)
        summary = get_network_summary(partner=self.partner, period=query["period"])
        main_currency = summary.commissions[0].currency if summary.commissions else None
        sub_partners = search_sub_partners(
            partner=self.partner,
            summary=summary,
            search=query.get("search", ""),
            sort=query.get("sort", SubPartnerSort.COMMISSION),
            currency=query.get("currency", main_currency),
        )
        page = get_page(sub_partners, request, ordering=("position",))
        network = {
            **vars(summary),
            "invite": find_invite(partner=self.partner),
            "results": describe_sub_partners(sub_partners=page["results"], summary=summary),
            "next": page["next"],
        }
        return Response(NetworkSerializer(network).data)


class SubPartnerView(FeatureAPIView):
    required_feature = Feature.NETWORK

    @document_operation(
        "getSubPartner",
        tags=["network"],
        parameters=[PeriodQuerySerializer],
        response=SubPartnerDetailSerializer,
    )
    def get(self, request: Request, sub_partner_id: UUID) -> Response:
        period = self.parse_query(PeriodQuerySerializer)["period"]
        sub_partner = get_sub_partner(partner=self.partner, sub_partner_id=sub_partner_id)
        summary = get_network_summary(partner=self.partner, period=period)
        [row] = describe_sub_partners(sub_partners=[sub_partner], summary=summary)
        funnel = get_funnel(partner=sub_partner, period=period)
        return Response(SubPartnerDetailSerializer({**row, "funnel": funnel}).data)


@require_safe
@never_cache
def render_invite_page(request: HttpRequest, invite_code: str) -> HttpResponse:
    """Every code that cannot recruit gets the same 404 page, which does not name its owner."""
    master = find_inviting_master(invite_code=invite_code)
    context = {
        "master_name": master.display_name if master else None,
        "invite": find_invite(partner=master) if master else None,
        "programme": get_programme(),
        "risk_warning": get_promotional_warning(country=master.country if master else "").standard,
    }
    status_code = status.HTTP_200_OK if master else status.HTTP_404_NOT_FOUND
    return render(request, "network/invite.html", context, status=status_code)
