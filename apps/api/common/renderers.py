from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer

CONTAINER_TYPES = (dict, list, tuple)


class JsonBodyRenderer(JSONRenderer):
    """Renders snake_case keys as camelCase.

    The library's renderer runs a regular expression on every key, which takes half the time of a sync page.
    """

    # A lone surrogate that an error message quotes from the request has no UTF-8 encoding.
    ensure_ascii = True

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return super().render(_camelize_keys(data), accepted_media_type, renderer_context)


def _camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            _camelize_key(key): _camelize_keys(value) if isinstance(value, CONTAINER_TYPES) else value
            for key, value in data.items()
        }
    if isinstance(data, CONTAINER_TYPES):
        return [_camelize_keys(item) for item in data]
    return data


@lru_cache(maxsize=4096)
def _camelize_key(key: Any) -> Any:
    [camel_case_key] = camelize({key: None})
    return camel_case_key
