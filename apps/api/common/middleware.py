from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


def disable_caching(get_response: RequestHandler) -> RequestHandler:
    """Default to `Cache-Control: no-store`: a phone's HTTP cache would keep responses after sign-out."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request
