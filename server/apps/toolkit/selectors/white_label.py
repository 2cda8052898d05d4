from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from apps.partners.models import Partner
from apps.toolkit.models import AppTemplate, WhiteLabelRequest


def list_offered_templates() -> QuerySet[AppTemplate]:
    return AppTemplate.objects.filter(is_offered=True)


def list_white_label_requests(*, partner: Partner) -> QuerySet[WhiteLabelRequest]:
    return WhiteLabelRequest.objects.filter(partner=partner).select_related("app_template")


def get_white_label_request(*, partner: Partner, request_id: UUID) -> WhiteLabelRequest:
    return get_object_or_404(list_white_label_requests(partner=partner), id=request_id)
