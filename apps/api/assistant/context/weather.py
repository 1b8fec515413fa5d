"""A unit's recent readings and forecast, summarised per period."""

from collections.abc import Callable
from datetime import datetime, timedelta

import numpy as np

from epidemiology.arrays import FloatArray
from epidemiology.hourly_weather import HourlyWeather
from farms.models import VineyardUnit
from sync.entities import Record
from weather.loading import load_unit_weather

# Start and stop offsets in hours from the end of the running hour.
PERIOD_OFFSETS = {
    "last_7_days": (-168, 0),
    "last_48_hours": (-48, 0),
    "last_24_hours": (-24, 0),
    "forecast_next_24_hours": (0, 24),
    "forecast_24_to_48_hours": (24, 48),
}
_LOADED_HISTORY = timedelta(days=8)


def describe_weather(unit: VineyardUnit, now: datetime) -> Record:
    weather = load_unit_weather([unit], now - _LOADED_HISTORY, now)[unit.id]
    hourly = weather.hourly
    next_index = hourly.get_index(now) + 1
    running_hour = slice(next_index - 1, next_index)
    return {
        "source": weather.source,
        "last_station_reading_at": weather.last_reading_at,
        "rain_gauge_possibly_blocked": weather.is_gauge_blocked or None,
        "current_temp_c": _aggregate_known(hourly.air_temp_c[running_hour], np.mean),
        "current_humidity_pct": _aggregate_known(hourly.rel_humidity_pct[running_hour], np.mean),
        **{
            name: _summarize_period(hourly, slice(next_index + start, next_index + stop))
            for name, (start, stop) in PERIOD_OFFSETS.items()
        },
    }


def _summarize_period(hourly: HourlyWeather, hours: slice) -> Record:
    temp_c, rain_mm = hourly.air_temp_c[hours], hourly.rain_mm[hours]
    return {
        "hours_without_data": int(np.isnan(temp_c + rain_mm).sum()) or None,
        "rain_mm": _aggregate_known(rain_mm, np.sum),
        "min_temp_c": _aggregate_known(temp_c, np.min),
        "mean_temp_c": _aggregate_known(temp_c, np.mean),
        "max_temp_c": _aggregate_known(temp_c, np.max),
        "mean_humidity_pct": _aggregate_known(hourly.rel_humidity_pct[hours], np.mean),
        "leaf_wetness_hours": _aggregate_known(hourly.leaf_wetness_min[hours] / 60, np.sum),
        "max_wind_kmh": _aggregate_known(hourly.wind_speed_kmh[hours], np.max),
    }


def _aggregate_known(values: FloatArray, aggregate: Callable[[FloatArray], np.float64]) -> float | None:
    known_values = values[~np.isnan(values)]
    return round(float(aggregate(known_values)), 1) if known_values.size else None
