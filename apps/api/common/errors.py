"""The one error body of the API: {code, message, fieldErrors?}."""

import logging
from typing import Any, Self

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, ValidationError
from rest_framework.response import Response

logger = logging.getLogger(__name__)

BYTES_PER_MEGABYTE = 1024 * 1024


class ApiError(APIException):
    status_code: int = status.HTTP_400_BAD_REQUEST


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "payload_too_large"

    @classmethod
    def from_limit(cls, max_byte_count: int) -> Self:
        return cls(f"The limit is {max_byte_count // BYTES_PER_MEGABYTE} MB.")


class ServiceUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "RowRose is unavailable at the moment. Try again shortly."


def build_error_body(error: APIException) -> dict[str, Any]:
    if not isinstance(error, ValidationError):
        return {"code": error.get_codes(), "message": str(error.detail)}
    if not isinstance(error.detail, dict):
        return {"code": "invalid", "message": " ".join(flatten_messages(error.detail))}
    field_errors = {field_name: flatten_messages(detail) for field_name, detail in error.detail.items()}
    return {"code": "invalid", "message": flatten_messages(field_errors)[0], "field_errors": field_errors}


def flatten_messages(detail: object) -> list[str]:
    if isinstance(detail, dict):
        return flatten_messages(list(detail.values()))
    if isinstance(detail, list):
        return [message for item in detail for message in flatten_messages(item)]
    # A message may quote the input, and a lone surrogate in it cannot be encoded as UTF-8.
    return [str(detail).encode(errors="replace").decode()]


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    # rest_framework.views imports the parser and authentication classes, which import this module.
    from rest_framework.views import exception_handler

    if isinstance(exception, Http404):
        exception = NotFound()
    if isinstance(exception, RequestDataTooBig):
        exception = PayloadTooLargeError.from_limit(settings.DATA_UPLOAD_MAX_MEMORY_SIZE)
    if isinstance(exception, InterfaceError | OperationalError):
        logger.error("A database operation failed", exc_info=exception)
        exception = ServiceUnavailableError()
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        response.data = build_error_body(exception)
    return response


def handle_unknown_route(_request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body(NotFound()), status=status.HTTP_404_NOT_FOUND)


def handle_server_error(_request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_error_body(APIException()), status=status.HTTP_500_INTERNAL_SERVER_ERROR)
