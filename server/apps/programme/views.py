from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.compliance.models import Feature
from apps.compliance.permissions import FeatureAPIView
from apps.core.schema import document_operation
from apps.partners.base_views import PartnerAPIView
from apps.partners.serializers import PlanSwitchSerializer
from apps.programme.selectors import get_plan_overview, get_tier_overview
from apps.programme.serializers import (
    NewPlanSwitchSerializer,
    PlanOverviewSerializer,
    TierOverviewSerializer,
)
from apps.programme.services import cancel_plan_switch, request_plan_switch


class PlansView(FeatureAPIView):
    required_feature = Feature.PLAN_SWITCH

    @document_operation("listPlans", tags=["plans"], response=PlanOverviewSerializer)
    def get(self, request: Request) -> Response:
        return Response(PlanOverviewSerializer(get_plan_overview(partner=self.partner)).data)


class PlanSwitchView(FeatureAPIView):
    required_feature = Feature.PLAN_SWITCH

    @document_operation(
        "requestPlanSwitch",
        tags=["plans", "me"],
        request=NewPlanSwitchSerializer,
        response=PlanSwitchSerializer,
        status=201,
    )
    def post(self, request: Request) -> Response:
        body = self.parse_body(NewPlanSwitchSerializer)
        switch = request_plan_switch(partner=self.partner, **body)
        return Response(PlanSwitchSerializer(switch).data, status=status.HTTP_201_CREATED)

    @document_operation("cancelPlanSwitch", tags=["plans", "me"], response=None, status=204)
    def delete(self, request: Request) -> Response:
        cancel_plan_switch(partner=self.partner)
        return Response(status=status.HTTP_204_NO_CONTENT)


class TiersView(PartnerAPIView):
    @document_operation("listTiers", tags=["tiers"], response=TierOverviewSerializer)
    def get(self, request: Request) -> Response:
        return Response(TierOverviewSerializer(get_tier_overview(partner=self.partner)).data)
