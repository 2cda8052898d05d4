from collections.abc import Callable, Sequence
from typing import Any, TypeVar

from drf_spectacular.utils import extend_schema

from apps.core.serializers import ErrorBodySerializer

Handler = TypeVar("Handler", bound=Callable[..., Any])


def document_operation(
    operation_id: str,
    *,
    tags: Sequence[str],
    response: Any,
    status: Any = 200,
    request: Any = None,
    parameters: Sequence[Any] = (),
) -> Callable[[Handler], Handler]:
    """Describe a handler in the OpenAPI file.

    `operation_id` names the app's hook. `tags` are its cache tags: a write makes the app refetch
    every read that shares one.
    """
    return extend_schema(
        operation_id=operation_id,
        tags=tags,
        request=request,
        parameters=parameters,
        responses={status: response, "4XX": ErrorBodySerializer, "5XX": ErrorBodySerializer},
    )
