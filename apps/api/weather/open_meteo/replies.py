"""Parser of forecast replies in Open-Meteo's format. It needs no database."""

import json
import math
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

import numpy as np

from weather import conversions
from weather.hours import FORECAST_HOUR, SECONDS_PER_HOUR, HourRecords, create_unknown_hours
from weather.readings import AIR_TEMPERATURE, HUMIDITY, RAIN, Variable

WIND_SPEED = Variable("wind_speed_kmh", "wind speed", "km/h", 0, 400)

# Each requested variable, with the conversion for every unit that the protocol can declare.
HOURLY_VARIABLES = {
    "temperature_2m": (AIR_TEMPERATURE, {"°C": conversions.IDENTITY, "°F": conversions.FAHRENHEIT}),
    "relative_humidity_2m": (HUMIDITY, {"%": conversions.IDENTITY}),
    "precipitation": (RAIN, {"mm": conversions.IDENTITY, "inch": conversions.INCHES}),
    "wind_speed_10m": (
        WIND_SPEED,
        {
            "km/h": conversions.IDENTITY,
            "m/s": conversions.METRES_PER_SECOND,
            "mp/h": conversions.MILES_PER_HOUR,
            "kn": conversions.KNOTS,
        },
    ),
}


class ForecastReplyError(Exception):
    """The reply is not a usable forecast."""


@dataclass(frozen=True)
class LocationForecast:
    hours: range
    records: HourRecords

    @property
    def is_empty(self) -> bool:
        return bool(np.isnan(self.records["air_temp_c"]).all())


def parse_forecast_reply(body: bytes) -> list[LocationForecast]:
    """Return one forecast per location, in request order. Null and impossible values are NaN.

    Raises `ForecastReplyError` for truncated JSON, a missing variable or an unknown unit.
    """
    try:
        reply = json.loads(body)
        locations = reply if isinstance(reply, list) else [reply]
        forecasts = [_parse_location(location) for location in locations]
    except (AttributeError, LookupError, OverflowError, TypeError, ValueError) as error:
        raise ForecastReplyError(f"Forecast reply is malformed: {error!r}") from error
    if len({forecast.hours for forecast in forecasts}) > 1:
        raise ForecastReplyError("Forecast reply's locations differ in hourly.time")
    return forecasts


def _parse_location(location: dict[str, Any]) -> LocationForecast:
    hourly, units = location["hourly"], location["hourly_units"]
    missing_names = [
        name
        for name, (variable, _) in HOURLY_VARIABLES.items()
        if name not in hourly and variable is not WIND_SPEED
    ]
    if missing_names:
        raise ForecastReplyError(f"Forecast reply lacks hourly {', '.join(missing_names)}")
    hours = _parse_hours(hourly["time"], location["utc_offset_seconds"])
    records = create_unknown_hours(len(hours), FORECAST_HOUR)
    for name, (variable, unit_conversions) in HOURLY_VARIABLES.items():
        raw_values = hourly.get(name, [])
        # The unit of a variable that the model does not provide is "undefined".
        if all(value is None for value in raw_values):
            continue
        conversion = unit_conversions.get(units[name])
        if conversion is None:
            raise ForecastReplyError(f"Forecast reply has {name} in unknown unit {units[name]!r}")
        if len(raw_values) != len(hours):
            raise ForecastReplyError(
                f"Forecast reply has {len(raw_values)} {name} values for {len(hours)} times"
            )
        values = np.array(
            [math.nan if value is None else conversion.to_metric(value) for value in raw_values]
        )
        is_possible = (values >= variable.minimum) & (values <= variable.maximum)
        records[variable.name] = np.where(is_possible, values, np.nan)
    return LocationForecast(hours, records)


def _parse_hours(times: list[int | str], utc_offset_seconds: int) -> range:
    # In a zone such as UTC+9:30 the service relabels whole-hour data with the offset's minutes.
    label_shift_seconds = int(math.fmod(utc_offset_seconds, SECONDS_PER_HOUR))
    timestamps = [_parse_timestamp(time, utc_offset_seconds) + label_shift_seconds for time in times]
    first_hour = timestamps[0] // SECONDS_PER_HOUR
    hours = range(first_hour, first_hour + len(times))
    if timestamps != [hour * SECONDS_PER_HOUR for hour in hours]:
        raise ForecastReplyError("Forecast reply's hourly.time is not consecutive whole hours")
    return hours


def _parse_timestamp(time: int | str, utc_offset_seconds: int) -> int:
    if isinstance(time, int):
        return time
    return int(datetime.fromisoformat(time).replace(tzinfo=UTC).timestamp()) - utc_offset_seconds
