"""HTTP client for any server that speaks Open-Meteo's forecast protocol."""

from collections.abc import Sequence
from http import HTTPStatus

import httpx
from django.conf import settings

from common.tls import get_ssl_context
from weather.open_meteo.replies import (
    HOURLY_VARIABLES,
    ForecastReplyError,
    LocationForecast,
    parse_forecast_reply,
)

REQUEST_TIMEOUT = httpx.Timeout(30, connect=5)
_MAX_REASON_LENGTH = 200


class ForecastRequestError(Exception):
    """A request failed. `status_code` is None for a network error or an unusable body."""

    def __init__(
        self, message: str, status_code: int | None = None, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.retry_after_seconds = retry_after_seconds

    @property
    def is_permanent(self) -> bool:
        """Whether the same request will fail again until an operator changes the settings."""
        return (
            self.status_code is not None
            and self.status_code < HTTPStatus.INTERNAL_SERVER_ERROR
            and self.status_code not in {HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS}
        )


def fetch_forecasts(
    coordinates: Sequence[tuple[float, float]], past_hour_count: int, forecast_hour_count: int
) -> list[LocationForecast]:
    """Fetch one forecast per (latitude, longitude) pair in a single request."""
    parameters = {
        "latitude": ",".join(f"{latitude:.4f}" for latitude, _ in coordinates),
        "longitude": ",".join(f"{longitude:.4f}" for _, longitude in coordinates),
        "hourly": ",".join(HOURLY_VARIABLES),
        "past_hours": str(past_hour_count),
        "forecast_hours": str(forecast_hour_count),
        # Any other zone applies today's UTC offset to rows on both sides of a clock change.
        "timezone": "GMT",
        "timeformat": "unixtime",
    }
    try:
        response = httpx.get(
            f"{settings.FORECAST_API_URL.rstrip('/').removesuffix('/v1/forecast')}/v1/forecast",
            params=parameters,
            headers={"X-Api-Key": settings.FORECAST_API_KEY} if settings.FORECAST_API_KEY else {},
            timeout=REQUEST_TIMEOUT,
            verify=get_ssl_context(),
        )
        _raise_for_status(response)
        forecasts = parse_forecast_reply(response.content)
    except (httpx.HTTPError, ForecastReplyError) as error:
        raise ForecastRequestError(f"Forecast request failed: {error!r}") from error
    if len(forecasts) != len(coordinates):
        raise ForecastRequestError(
            f"Forecast reply has {len(forecasts)} locations, expected {len(coordinates)}"
        )
    return forecasts


def _raise_for_status(response: httpx.Response) -> None:
    if response.status_code == HTTPStatus.OK:
        return
    retry_after = response.headers.get("Retry-After", "")
    raise ForecastRequestError(
        f"Forecast request failed with status {response.status_code}: {response.text[:_MAX_REASON_LENGTH]}",
        response.status_code,
        int(retry_after) if retry_after.isdecimal() else None,
    )
