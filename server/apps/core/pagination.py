from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination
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


def get_page(
    queryset: QuerySet[Any],
    request: Request,
    *,
    ordering: tuple[str, ...],
    page_size: int = PAGE_SIZE,
) -> dict[str, Any]:
    """Return `{results, next}` for the request's `cursor`. `ordering` must be total."""
    paginator = CursorPagination()
    paginator.ordering = ordering
    paginator.page_size = page_size
    try:
        results = paginator.paginate_queryset(queryset, request)
    except (NotFound, ValidationError, ValueError) as error:
        raise RuleError(field="cursor", code="invalid", message="Reload the list.") from error
    next_url = paginator.get_next_link()
    next_cursor = parse_qs(urlsplit(next_url).query)["cursor"][0] if next_url else None
    return {"results": results, "next": next_cursor}
