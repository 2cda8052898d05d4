from decimal import Decimal

from django.core.files.base import ContentFile
from django.db import transaction

from apps.core.errors import RuleError
from apps.partners.models import Partner
from apps.partners.selectors import find_by_idempotency_key
from apps.partners.services import lock_partner
from apps.toolkit.models import OPEN_STATUSES, WhiteLabelRequest
from apps.toolkit.selectors.white_label import list_offered_templates, list_white_label_requests

# Bounds the storage that one account can fill with logos.
MAX_OPEN_WHITE_LABEL_REQUESTS = 20


@transaction.atomic
def create_white_label_request(
    *,
    partner: Partner,
    app_template_id: str,
    app_name: str,
    markup_pct: Decimal,
    logo: "ContentFile[bytes] | None" = None,
    idempotency_key: str | None = None,
) -> WhiteLabelRequest:
    """`logo` must come from `encode_logo`."""
    lock_partner(partner=partner)
    requests = list_white_label_requests(partner=partner)
    if existing_request := find_by_idempotency_key(requests, idempotency_key):
        return existing_request
    template = list_offered_templates().filter(id=app_template_id).first()
    if template is None:
        message = "This app is no longer offered. Choose another one."
        raise RuleError(field="app_template_id", code="template_unavailable", message=message)
    if requests.filter(status__in=OPEN_STATUSES).count() >= MAX_OPEN_WHITE_LABEL_REQUESTS:
        message = (
            f"You have {MAX_OPEN_WHITE_LABEL_REQUESTS} apps waiting for review. "
            "Send this one after we decide on another."
        )
        raise RuleError(code="too_many_open_requests", message=message)
    return WhiteLabelRequest.objects.create(
        partner=partner,
        app_template=template,
        app_name=app_name,
        markup_pct=markup_pct,
        logo=logo or "",
        idempotency_key=idempotency_key,
    )
