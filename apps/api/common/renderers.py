import re
from collections.abc import Mapping
from functools import lru_cache
from typing import Any

import msgspec
from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer

from common.key_conversion import convert_keys

# A key from its first underscore to its colon. No string value matches, because a quote inside a string
# follows a backslash. The length limit keeps the search linear in a value that is full of underscores.
KEY_SUFFIX_PATTERN = re.compile(rb'(_\w{1,64}+":)')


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

    Keys are converted in the encoded text, so `data` may hold JSON as `msgspec.Raw`, which is never decoded.
    msgspec encodes neither a lone surrogate nor a `str` subclass. Data read from PostgreSQL holds neither.
    """

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        body = msgspec.json.encode(data, enc_hook=self.encoder_class().default)
        # A negative indent removes the spaces that PostgreSQL puts around colons and after commas.
        parts = KEY_SUFFIX_PATTERN.split(msgspec.json.format(body, indent=-1))
        parts[1::2] = map(_camelize_key_suffix, parts[1::2])
        return b"".join(parts)


@lru_cache(maxsize=4096)
def _camelize_key_suffix(suffix: bytes) -> bytes:
    return str(_camelize_key(suffix.decode())).encode()


@lru_cache(maxsize=4096)
def _camelize_key(key: Any) -> Any:
    [camel_case_key] = camelize({key: None})
    return camel_case_key
