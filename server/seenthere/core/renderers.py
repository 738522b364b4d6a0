from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer


class CamelCaseJSONRenderer(JSONRenderer):
    """Converts each distinct key once; the library's renderer runs a regex on every occurrence."""

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return super().render(_camelize_keys(data), accepted_media_type, renderer_context)


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {_camelize_key(key): _camelize_keys(value) for key, value in data.items()}
    if isinstance(data, list):
        return [_camelize_keys(item) for item in data]
    return data


@lru_cache(maxsize=1024)
def _camelize_key(key: str) -> str:
    [camel_case_key] = camelize({key: None})
    return str(camel_case_key)
