from typing import Any

from django.core.signing import BadSignature, Signer
from django.db.models import QuerySet
from rest_framework import serializers
from rest_framework.pagination import Cursor, CursorPagination
from rest_framework.request import Request

from apps.core.errors import RuleError
from apps.core.serializers import Serializer

PAGE_SIZE = 30


class PageQuerySerializer(Serializer):
    cursor = serializers.CharField(
        required=False, max_length=500, help_text="The `next` value of the previous page."
    )


class PageSerializer(Serializer):
    """Subclasses add `results`."""

    next = serializers.CharField(allow_null=True)


class SignedCursorPagination(CursorPagination):
    """A cursor is signed for one model and ordering, so no altered value reaches a query.

    That also makes DRF's limit of 1,000 on the offset unnecessary. The limit would repeat a page
    for ever once more rows than that share a timestamp, as the rows of one SQL statement do.
    """

    def __init__(self, *, model_label: str, ordering: tuple[str, ...], page_size: int) -> None:
        self.ordering = ordering
        self.page_size = page_size
        self.signer = Signer(salt=f"cursor:{model_label}:{ordering}")

    def encode_cursor(self, cursor: Cursor) -> str:
        return self.signer.sign_object(cursor)

    def decode_cursor(self, request: Request) -> Cursor | None:
        signed_cursor = request.query_params.get(self.cursor_query_param)
        try:
            return Cursor(*self.signer.unsign_object(signed_cursor)) if signed_cursor else None
        except BadSignature as error:
            raise RuleError(field="cursor", code="invalid", message="Reload the list.") from error


def get_page(
    queryset: QuerySet[Any],
    request: Request,
    *,
    ordering: tuple[str, ...],
    page_size: int = PAGE_SIZE,
) -> dict[str, Any]:
    """Return `{results, next}` for the request's `cursor`. `ordering` must be total."""
    paginator = SignedCursorPagination(
        model_label=queryset.model._meta.label, ordering=ordering, page_size=page_size
    )
    results = paginator.paginate_queryset(queryset, request)
    return {"results": results, "next": paginator.get_next_link()}
