from uuid import UUID

from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from rest_framework.request import Request
from rest_framework.response import Response

from apps.core.pagination import PageQuerySerializer, get_page
from apps.core.schema import document_operation
from apps.core.serializers import PeriodQuerySerializer
from apps.earnings import serializers
from apps.earnings.selectors import payouts
from apps.earnings.selectors.breakdown import GroupBy, get_breakdown
from apps.earnings.selectors.link_comparison import compare_links
from apps.earnings.statements import stream_file, write_statement
from apps.partners.base_views import PartnerAPIView
from apps.partners.selectors import get_programme


class BreakdownView(PartnerAPIView):
    @document_operation(
        "getCommissions",
        tags=["earnings", "links"],
        parameters=[serializers.BreakdownQuerySerializer],
        response=serializers.BreakdownSerializer,
    )
    def get(self, request: Request) -> Response:
        query = self.parse_query(serializers.BreakdownQuerySerializer)
        breakdown = get_breakdown(
            partner=self.partner, period=query["period"], group_by=GroupBy(query["group_by"])
        )
        return Response(serializers.BreakdownSerializer(breakdown).data)


class StatementView(PartnerAPIView):
    @document_operation(
        "exportStatement",
        tags=["earnings"],
        parameters=[PeriodQuerySerializer],
        response=OpenApiTypes.STR,
        status=(200, "text/csv"),
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        period = self.parse_query(PeriodQuerySerializer)["period"]
        file = write_statement(partner=self.partner, period=period)
        name = f"tributary-statement-{period.first_day}-to-{period.last_day}.csv"
        return StreamingHttpResponse(
            stream_file(file),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": content_disposition_header(True, name)},
        )


class LinkComparisonView(PartnerAPIView):
    @document_operation(
        "compareLinks",
        tags=["performance", "links"],
        parameters=[PeriodQuerySerializer],
        response=serializers.LinkComparisonSerializer,
    )
    def get(self, request: Request) -> Response:
        comparison = compare_links(partner=self.partner, **self.parse_query(PeriodQuerySerializer))
        return Response(serializers.LinkComparisonSerializer(comparison).data)


class BalanceView(PartnerAPIView):
    @document_operation("getBalance", tags=["payouts"], response=serializers.BalanceSerializer)
    def get(self, request: Request) -> Response:
        balance = {
            "unpaid": payouts.get_unpaid_balances(partner=self.partner),
            "payout_schedule_text": get_programme().payout_schedule_text,
        }
        return Response(serializers.BalanceSerializer(balance).data)


class PayoutsView(PartnerAPIView):
    @document_operation(
        "listPayouts",
        tags=["payouts"],
        parameters=[PageQuerySerializer],
        response=serializers.PayoutPageSerializer,
    )
    def get(self, request: Request) -> Response:
        rows = payouts.list_payouts(partner=self.partner)
        page = get_page(rows, request, ordering=payouts.PAYOUT_ORDERING)
        return Response(serializers.PayoutPageSerializer(page).data)


class PayoutView(PartnerAPIView):
    @document_operation("getPayout", tags=["payouts"], response=serializers.PayoutDetailSerializer)
    def get(self, request: Request, payout_id: UUID) -> Response:
        payout = payouts.get_payout(partner=self.partner, payout_id=payout_id)
        return Response(serializers.PayoutDetailSerializer(payout).data)


class PayoutCommissionsView(PartnerAPIView):
    @document_operation(
        "listPayoutCommissions",
        tags=["payouts"],
        parameters=[PageQuerySerializer],
        response=serializers.CommissionPageSerializer,
    )
    def get(self, request: Request, payout_id: UUID) -> Response:
        rows = payouts.list_payout_commissions(partner=self.partner, payout_id=payout_id)
        page = get_page(rows, request, ordering=payouts.COMMISSION_ORDERING)
        return Response(serializers.CommissionPageSerializer(page).data)
