from collections.abc import Mapping
from functools import lru_cache
from typing import Any

import msgspec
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


class StoredDataRenderer(JSONRenderer):
    """Renders the same JSON values as JsonBodyRenderer, with a faster encoder for large responses.

    msgspec encodes neither a lone surrogate nor a `str` subclass. Data read from PostgreSQL holds neither.
    """

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return msgspec.json.encode(convert_keys(data, _camelize_key), enc_hook=self.encoder_class().default)


@lru_cache(maxsize=4096)
def _camelize_key(key: Any) -> Any:
    [camel_case_key] = camelize({key: None})
    return camel_case_key
