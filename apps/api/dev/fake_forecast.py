"""Stand-in for Open-Meteo's forecast endpoint, built from its documented parameters and replies."""

import json
import math
import time
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Any, ClassVar
from urllib.parse import parse_qsl, urlsplit

from dev.generated_weather import GeneratedWeather
from dev.http_server import FakeRequestHandler
from weather.hours import SECONDS_PER_HOUR, get_field_values

MAX_PAST_HOUR_COUNT = 93 * 24
# Each variable's field in the generated weather, and its default unit.
VARIABLES = {
    "temperature_2m": ("air_temp_c", "°C"),
    "relative_humidity_2m": ("rel_humidity_pct", "%"),
    "precipitation": ("rain_mm", "mm"),
    "wind_speed_10m": ("wind_speed_kmh", "km/h"),
}


@dataclass(frozen=True)
class FakeResponse:
    status: int
    body: str
    headers: dict[str, str] = field(default_factory=dict)


@dataclass
class FakeForecastService:
    """The weather to serve, the last request, and the failures that a test has configured."""

    weather: GeneratedWeather = field(default_factory=GeneratedWeather)
    request_count: int = 0
    last_parameters: dict[str, str] = field(default_factory=dict)
    queued_responses: list[FakeResponse] = field(default_factory=list)
    required_api_key: str | None = None

    def handle_request(self, url: str, api_key: str | None) -> FakeResponse:
        parameters = dict(parse_qsl(urlsplit(url).query))
        self.request_count += 1
        self.last_parameters = parameters
        if self.queued_responses:
            return self.queued_responses.pop(0)
        if urlsplit(url).path != "/v1/forecast":
            return build_error_response(HTTPStatus.NOT_FOUND, "Not Found")
        if self.required_api_key not in (None, api_key):
            return build_error_response(HTTPStatus.UNAUTHORIZED, "API key required")
        try:
            locations = self._build_locations(parameters)
        except (KeyError, ValueError) as error:
            return build_error_response(HTTPStatus.BAD_REQUEST, f"Invalid parameter: {error}")
        return FakeResponse(HTTPStatus.OK, json.dumps(locations if len(locations) > 1 else locations[0]))

    def _build_locations(self, parameters: dict[str, str]) -> list[dict[str, Any]]:
        past_hour_count = int(parameters["past_hours"])
        if past_hour_count > MAX_PAST_HOUR_COUNT or parameters["timeformat"] != "unixtime":
            raise ValueError("past_hours or timeformat")
        current_hour = int(time.time()) // SECONDS_PER_HOUR
        hours = range(current_hour - past_hour_count, current_hour + int(parameters["forecast_hours"]))
        coordinates = zip(parameters["latitude"].split(","), parameters["longitude"].split(","), strict=True)
        names = parameters["hourly"].split(",")
        return [self._build_location(float(lat), float(lon), hours, names) for lat, lon in coordinates]

    def _build_location(self, lat: float, lon: float, hours: range, names: list[str]) -> dict[str, Any]:
        records = self.weather.generate_hours(lat, lon, hours)
        hourly: dict[str, list[Any]] = {"time": [hour * SECONDS_PER_HOUR for hour in hours]}
        for name in names:
            values = get_field_values(records, VARIABLES[name][0]).tolist()
            hourly[name] = [None if math.isnan(value) else value for value in values]
        return {
            "latitude": lat,
            "longitude": lon,
            "utc_offset_seconds": 0,
            "timezone": "GMT",
            "hourly_units": {"time": "unixtime"} | {name: VARIABLES[name][1] for name in names},
            "hourly": hourly,
        }


class FakeForecastHandler(FakeRequestHandler):
    service: ClassVar[FakeForecastService] = FakeForecastService()

    def do_GET(self) -> None:
        response = self.service.handle_request(self.path, self.headers["X-Api-Key"])
        self.send_json(response.status, response.body, response.headers)


def build_error_response(status: int, reason: str, headers: dict[str, str] | None = None) -> FakeResponse:
    return FakeResponse(status, json.dumps({"error": True, "reason": reason}), headers or {})
