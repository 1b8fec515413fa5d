from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer

from common.key_conversion import convert_keys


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
        return super().render(convert_keys(data, _camelize_key), accepted_media_type, renderer_context)


@lru_cache(maxsize=4096)
def _camelize_key(key: Any) -> Any:
    [camel_case_key] = camelize({key: None})
    return camel_case_key
