from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework import renderers


@lru_cache(maxsize=1024)
def camelize_key(key: str) -> str:
    return camelize_re.sub(underscore_to_camel, key)


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {camelize_key(key): _camelize_keys(value) for key, value in data.items()}
    if isinstance(data, list | tuple):
        return [_camelize_keys(item) for item in data]
    return data


class JSONRenderer(renderers.JSONRenderer):
    """Writes camelCase keys, without the package renderer's regular expression for each key."""

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return super().render(_camelize_keys(data), accepted_media_type, renderer_context)
