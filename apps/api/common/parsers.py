from collections.abc import Mapping
from functools import cache
from typing import IO, Any

from djangorestframework_camel_case.util import camel_to_underscore
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser
from rest_framework.request import Request

from common.errors import PayloadTooLargeError
from common.key_conversion import convert_keys

MULTIPART_OVERHEAD_BYTE_COUNT = 16 * 1024


def reject_oversized_upload(request: Request, max_byte_count: int) -> None:
    """Raise 413 before the body is read if Content-Length implies a file above `max_byte_count`."""
    content_length = request.META.get("CONTENT_LENGTH", "")
    if (
        str(content_length).isdecimal()
        and int(content_length) > max_byte_count + MULTIPART_OVERHEAD_BYTE_COUNT
    ):
        raise PayloadTooLargeError.from_limit(max_byte_count)


class JsonBodyParser(JSONParser):
    """Parses a camelCase JSON body into snake_case keys."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        try:
            # The cache lasts for one request, since the client chooses the keys.
            return convert_keys(super().parse(stream, media_type, parser_context), cache(camel_to_underscore))
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
