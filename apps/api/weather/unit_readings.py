"""A unit's forecast and merged past hours, as the Reading rows of the API."""

import math
import re
from dataclasses import replace
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from epidemiology.hourly_weather import HourSource
from epidemiology.microclimate.season_weather import SeasonWeather
from farms.models import VineyardUnit
from risk.inputs import get_site
from weather.hour_store import FORECAST_HOURS, STATION_HOURS
from weather.hours import STATION_HOUR, create_unknown_hours, get_hour_end, get_hour_number
from weather.loading import UnitWeather, load_unit_weather
from weather.merging import CALIBRATION_DAY_COUNT, MergedWeather, merge_weather_sources
from weather.models import WeatherSource

FORECAST_ROW_COUNT = 48
READING_HISTORY = timedelta(days=31)
# Source key, station revision, cell revision and the last hour delivered.
_CURSOR_PATTERN = re.compile(r"(.+)_(\d{1,15})_(\d{1,15})_(\d{1,15})")
_VALUE_FIELDS = ("air_temp_c", "rel_humidity_pct", "rain_mm", "leaf_wetness_min", "wind_speed_kmh")


def get_unit_forecast(unit: VineyardUnit, now: datetime) -> dict[str, Any]:
    """Return the stored forecast of the 48 hours that end after `now`, however old it is."""
    weather = load_unit_weather([unit], now - timedelta(days=CALIBRATION_DAY_COUNT), now)[unit.id]
    cell_id, fetched_at = weather.cell_id, weather.forecast_fetched_at
    first_hour = get_hour_number(math.floor(now.timestamp()) + 1)
    hours = range(first_hour, first_hour + FORECAST_ROW_COUNT)
    records = FORECAST_HOURS.load_hours([cell_id], hours)[cell_id]
    forecast = merge_weather_sources(create_unknown_hours(len(hours), STATION_HOUR), records, hours, now)
    calibrated_hourly = replace(forecast.hourly, humidity_bias_pct=weather.hourly.humidity_bias_pct)
    return {
        "fetched_at": fetched_at,
        "age_minutes": (now - fetched_at) // timedelta(minutes=1) if fetched_at else None,
        "readings": _build_rows(unit, None, replace(forecast, hourly=calibrated_hourly), hours, now),
    }


def get_unit_readings(unit: VineyardUnit, cursor: str, now: datetime) -> dict[str, Any]:
    """Return the merged hours up to the running hour, from the first that changed after `cursor`."""
    weather = load_unit_weather([unit], now - READING_HISTORY, now)[unit.id]
    past_hours = range(weather.hours.start, get_hour_number(now.timestamp()) + 1)
    hours = range(_find_first_changed_hour(weather, cursor, past_hours), past_hours.stop)
    return {
        "source_key": weather.source_key,
        "cursor": f"{weather.source_key}_{weather.station_revision}_{weather.cell_revision}_{hours[-1]}",
        "history_from": get_hour_end(past_hours.start),
        "changed_from": get_hour_end(hours.start),
        "readings": _build_rows(unit, weather.station_id, weather, hours, now),
    }


def _find_first_changed_hour(weather: UnitWeather, cursor: str, hours: range) -> int:
    match = _CURSOR_PATTERN.fullmatch(cursor)
    if match is None or match[1] != weather.source_key:
        return hours.start
    station_revision, cell_revision, last_hour = (int(group) for group in match.groups()[1:])
    # The two hours before the running one can change source without a write, as they close.
    return min(
        max(last_hour - 2, hours.start),
        STATION_HOURS.find_first_changed_hour(weather.station_id, station_revision, hours),
        FORECAST_HOURS.find_first_changed_hour(weather.cell_id, cell_revision, hours),
    )


def _build_rows(
    unit: VineyardUnit, station_id: UUID | None, weather: MergedWeather, hours: range, now: datetime
) -> list[dict[str, Any]]:
    """Return a row for each of `hours` of which anything is known."""
    columns = {name: getattr(weather.hourly, name).round(3).tolist() for name in _VALUE_FIELDS}
    season = SeasonWeather(weather.hourly, get_site(unit), now)
    rows = []
    for hour in hours:
        index = hour - weather.hours.start
        if weather.hourly.source[index] == HourSource.NONE:
            continue
        is_measured = weather.hourly.source[index] == HourSource.STATION
        source_id = str(station_id if is_measured else WeatherSource.FORECAST)
        rows.append(
            {
                "id": f"{unit.id}:{hour}",
                "station_id": source_id,
                "unit_id": unit.id,
                "time": get_hour_end(hour),
                **{
                    name: None if math.isnan(values[index]) else values[index]
                    for name, values in columns.items()
                },
                "is_wet": season.is_wet[season.hourly.get_index(get_hour_end(hour))],
                "source": _get_source(is_measured),
                "rain_source": _get_source(weather.is_station_rain[index]),
            }
        )
    return rows


def _get_source(is_measured: bool) -> WeatherSource:
    return WeatherSource.STATION if is_measured else WeatherSource.FORECAST
