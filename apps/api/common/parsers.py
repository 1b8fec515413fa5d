from collections.abc import Mapping
from typing import IO, Any

from django.conf import settings
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser
from rest_framework.request import Request

from common.errors import PayloadTooLargeError

BYTES_PER_MEGABYTE = 1024 * 1024


def require_content_length(request: Request, max_byte_count: int) -> None:
    """Raise 413 before the body is read if Content-Length exceeds `max_byte_count`."""
    content_length = request.META.get("CONTENT_LENGTH", "")
    if str(content_length).isdecimal() and int(content_length) > max_byte_count:
        raise PayloadTooLargeError(f"The limit is {max_byte_count // BYTES_PER_MEGABYTE} MB.")


class JsonBodyParser(JSONParser):
    """Parses a camelCase JSON body of bounded size into snake_case keys."""

    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> Any:
        if parser_context is not None:
            require_content_length(parser_context["request"], settings.DATA_UPLOAD_MAX_MEMORY_SIZE)
        try:
            return underscoreize(super().parse(stream, media_type, parser_context))
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
