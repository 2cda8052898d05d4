from drf_spectacular.utils import OpenApiParameter
from rest_framework.request import Request

from apps.core.errors import RuleError

IDEMPOTENCY_HEADER = "Idempotency-Key"
MAX_IDEMPOTENCY_KEY_LENGTH = 64

IDEMPOTENCY_PARAMETER = OpenApiParameter(
    IDEMPOTENCY_HEADER,
    {"type": "string", "maxLength": MAX_IDEMPOTENCY_KEY_LENGTH},
    OpenApiParameter.HEADER,
    description="A retry with the same key returns the row that the first request created.",
)


def validate_idempotency_key(key: str | None) -> str | None:
    if key and (len(key) > MAX_IDEMPOTENCY_KEY_LENGTH or not key.isprintable()):
        message = f"Use at most {MAX_IDEMPOTENCY_KEY_LENGTH} printable characters."
        raise RuleError(field=IDEMPOTENCY_HEADER, code="invalid", message=message)
    return key or None


def get_idempotency_key(request: Request) -> str | None:
    return validate_idempotency_key(request.headers.get(IDEMPOTENCY_HEADER))
