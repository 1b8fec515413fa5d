"""The plain-HTTP routes. Consoles send no headers, so the key is in the path or the query."""

from collections.abc import Mapping
from http import HTTPStatus

from django.http import HttpRequest, HttpResponse, QueryDict
from django.utils import timezone
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_GET, require_POST
from rest_framework.exceptions import AuthenticationFailed

from weather.consoles.ingest import ingest_console_upload
from weather.consoles.uploads import UploadTimeError, parse_console_upload
from weather.ingest import authenticate_station


@csrf_exempt
@require_POST
def receive_ecowitt_upload(request: HttpRequest, key: str) -> HttpResponse:
    return _receive_upload(_flatten_query(request.POST), key)


@never_cache
@require_GET
def receive_ambient_upload(request: HttpRequest, key: str, inline_query: str) -> HttpResponse:
    """Older consoles append their parameters to the path without "?": they arrive as `inline_query`."""
    return _receive_upload(_flatten_query(request.GET or QueryDict(inline_query.lstrip("/"))), key)


@never_cache
@require_GET
def receive_wunderground_upload(request: HttpRequest) -> HttpResponse:
    parameters = _flatten_query(request.GET)
    return _receive_upload(parameters, parameters.get("PASSWORD", ""), parameters.get("ID", ""))


def _flatten_query(query: QueryDict) -> dict[str, str]:
    return {name: values[-1] for name, values in query.lists()}


def _receive_upload(parameters: Mapping[str, str], key: str, external_id: str | None = None) -> HttpResponse:
    now = timezone.now()
    try:
        station = authenticate_station(key, external_id)
        ingest_console_upload(station.id, parse_console_upload(parameters, now), now)
    except AuthenticationFailed as error:
        return _build_text_response(str(error.detail), HTTPStatus.UNAUTHORIZED)
    except UploadTimeError as error:
        return _build_text_response(str(error), HTTPStatus.BAD_REQUEST)
    return _build_text_response("success", HTTPStatus.OK)


def _build_text_response(text: str, status: HTTPStatus) -> HttpResponse:
    return HttpResponse(text, status=status, content_type="text/plain")
