"""Merging of station and forecast hours, with humidity calibration and the rain gauge check."""

from dataclasses import dataclass
from datetime import datetime

import numpy as np

from epidemiology.arrays import BoolArray, FloatArray, replace_unknown
from epidemiology.hourly_weather import HOURS_PER_DAY, HourlyWeather, HourSource
from weather.aggregation import MAX_INTERVAL_SECONDS, aggregate_hours
from weather.hours import (
    FORECAST_HOUR,
    SECONDS_PER_HOUR,
    HourRecords,
    create_unknown_hours,
    get_field_values,
    get_hour_end,
    get_hour_range,
)
from weather.readings import ReadingSeries

MIN_COVERED_SECONDS = 30 * 60
CALIBRATION_DAY_COUNT = 14
MIN_PAIRED_HOUR_COUNT = 72
MAX_HUMIDITY_BIAS_PCT = 5.0
SATURATED_HUMIDITY_PCT = 95.0
BLOCKED_GAUGE_RAIN_MM = 10.0
BLOCKED_GAUGE_WINDOW_HOURS = 48


@dataclass(frozen=True)
class Calibration:
    """`humidity_bias_pct` is None below `MIN_PAIRED_HOUR_COUNT` paired hours."""

    humidity_bias_pct: float | None
    paired_hour_count: int


@dataclass(frozen=True)
class MergedWeather:
    hourly: HourlyWeather
    hours: range
    # Per hour: the station measured the rain. It differs from `hourly.source` if a sensor is lost.
    is_station_rain: BoolArray
    calibration: Calibration
    is_gauge_blocked: bool


def merge_weather_sources(
    station: HourRecords, forecast: HourRecords, hours: range, now: datetime
) -> MergedWeather:
    """Take each hour from the station if it covered that hour, otherwise from the forecast.

    A variable that the station did not measure comes from the forecast, so that a station without
    a rain gauge does not make the rain unknown.
    """
    ages_seconds = now.timestamp() - np.arange(hours.start, hours.stop) * SECONDS_PER_HOUR
    # An hour that the next reading can still extend counts with what was measured so far.
    is_covered = (station["covered_seconds"] >= MIN_COVERED_SECONDS) | (ages_seconds < MAX_INTERVAL_SECONDS)
    station_temp_c, station_humidity_pct, leaf_wetness_min = (
        np.where(is_covered, get_field_values(station, name), np.nan)
        for name in ("air_temp_c", "rel_humidity_pct", "leaf_wetness_min")
    )
    forecast_temp_c, forecast_humidity_pct, forecast_rain_mm, wind_speed_kmh = (
        get_field_values(forecast, name)
        for name in ("air_temp_c", "rel_humidity_pct", "rain_mm", "wind_speed_kmh")
    )
    # Rain measured in a fraction of an hour is a lower bound, which the forecast must not undercut.
    measured_rain_mm = get_field_values(station, "rain_mm")
    exceeds_forecast = measured_rain_mm > np.nan_to_num(forecast_rain_mm)
    station_rain_mm = np.where(is_covered | exceeds_forecast, measured_rain_mm, np.nan)

    is_past = ages_seconds >= 0
    is_recent = is_past & (ages_seconds < CALIBRATION_DAY_COUNT * HOURS_PER_DAY * SECONDS_PER_HOUR)
    calibration = _compute_calibration((station_humidity_pct - forecast_humidity_pct)[is_recent])
    is_saturated = is_past & (station_humidity_pct >= SATURATED_HUMIDITY_PCT)
    is_blocked = _find_blocked_hours(station_rain_mm, np.where(is_saturated, forecast_rain_mm, 0))
    is_station_rain = ~np.isnan(station_rain_mm)

    source = np.select(
        [
            _is_any_known(station_temp_c, station_humidity_pct, leaf_wetness_min),
            _is_any_known(forecast_temp_c, forecast_humidity_pct, forecast_rain_mm),
            is_station_rain,
        ],
        [HourSource.STATION, HourSource.FORECAST, HourSource.STATION],
        HourSource.NONE,
    )
    hourly = HourlyWeather(
        start=get_hour_end(hours.start - 1),
        air_temp_c=replace_unknown(station_temp_c, forecast_temp_c),
        rel_humidity_pct=replace_unknown(station_humidity_pct, forecast_humidity_pct),
        rain_mm=replace_unknown(station_rain_mm, forecast_rain_mm),
        leaf_wetness_min=leaf_wetness_min,
        wind_speed_kmh=wind_speed_kmh,
        source=source,
        humidity_bias_pct=calibration.humidity_bias_pct or 0.0,
        substitute_rain_mm=(np.where(is_blocked, forecast_rain_mm, np.nan) if is_blocked.any() else None),
    )
    is_gauge_blocked = bool(is_blocked[is_station_rain][-1:].any())
    return MergedWeather(hourly, hours, is_station_rain, calibration, is_gauge_blocked)


def build_station_weather(readings: ReadingSeries) -> HourlyWeather:
    """Return the hours of sorted, non-empty `readings`, without a forecast to fill their gaps."""
    hours = get_hour_range(int(readings.timestamps[0]), int(readings.timestamps[-1]))
    forecast = create_unknown_hours(len(hours), FORECAST_HOUR)
    station = aggregate_hours(readings, hours)
    return merge_weather_sources(station, forecast, hours, get_hour_end(hours[-1])).hourly


def _is_any_known(*series: FloatArray) -> BoolArray:
    return np.asarray(np.isfinite(series).any(axis=0))


def _compute_calibration(differences_pct: FloatArray) -> Calibration:
    paired_differences = differences_pct[~np.isnan(differences_pct)]
    if len(paired_differences) < MIN_PAIRED_HOUR_COUNT:
        return Calibration(None, len(paired_differences))
    bias_pct = np.clip(paired_differences.mean(), -MAX_HUMIDITY_BIAS_PCT, MAX_HUMIDITY_BIAS_PCT)
    return Calibration(round(float(bias_pct), 2), len(paired_differences))


def _find_blocked_hours(station_rain_mm: FloatArray, saturated_rain_mm: FloatArray) -> BoolArray:
    """Mark the gauge's zero hours from the first missed rain until it next measures any.

    `saturated_rain_mm` is the forecast's rain in the hours when the station's air was saturated.
    """
    is_zero = station_rain_mm == 0
    missed_indices = np.flatnonzero(is_zero & (saturated_rain_mm > 0))
    # Hours between two measured rains share a run id.
    run_ids = np.cumsum(station_rain_mm > 0)
    run_totals_mm = np.bincount(run_ids[missed_indices], saturated_rain_mm[missed_indices])
    is_blocked = np.zeros(len(station_rain_mm), dtype=np.bool_)
    for run_id in np.flatnonzero(run_totals_mm.round(3) >= BLOCKED_GAUGE_RAIN_MM):
        indices = missed_indices[run_ids[missed_indices] == run_id]
        running_totals_mm = np.append(0, np.cumsum(saturated_rain_mm[indices]))
        window_ends = np.searchsorted(indices, indices + BLOCKED_GAUGE_WINDOW_HOURS)
        window_totals_mm = (running_totals_mm[window_ends] - running_totals_mm[:-1]).round(3)
        window_starts = indices[window_totals_mm >= BLOCKED_GAUGE_RAIN_MM]
        if len(window_starts):
            is_blocked[window_starts[0] : np.searchsorted(run_ids, run_id, side="right")] = True
    is_blocked &= is_zero
    return is_blocked
