"""Adapter from console uploads (instantaneous values and counters) to interval readings."""

import math
from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

import numpy as np
from django.db import transaction

from farms.models import VineyardUnit
from weather.aggregation import MAX_INTERVAL_SECONDS
from weather.consoles.rain_counters import (
    BUCKET_COUNTERS,
    PIEZO_COUNTERS,
    CounterState,
    GaugeCounters,
    advance_baseline,
    compute_interval_rain,
)
from weather.consoles.uploads import ConsoleUpload
from weather.grid import locate_grid_cell
from weather.hour_store import FORECAST_HOURS
from weather.hours import SECONDS_PER_HOUR, get_field_values, get_hour_range
from weather.ingest import ingest_readings, record_fault, save_ingest_state
from weather.locks import lock_station
from weather.models import LeafWetnessScale, RainGauge, Station, StationWarning
from weather.readings import ReadingSeries, combine_readings, find_impossible_times

_FULL_SCALE_LEVELS: dict[str, int] = {LeafWetnessScale.PERCENT: 100, LeafWetnessScale.DAVIS: 15}


@transaction.atomic
def ingest_console_upload(station_id: UUID, upload: ConsoleUpload, now: datetime) -> None:
    station = lock_station(station_id)
    if upload.is_outdoor_sensor_lost:
        # The console zeroes its counters meanwhile, so they must not become the baseline.
        record_fault(station, StationWarning.OUTDOOR_SENSOR_LOST, now)
        save_ingest_state(station, now)
        return
    station.fault_timestamps.pop(StationWarning.OUTDOOR_SENSOR_LOST, None)
    wet_minutes = _compute_wet_minutes(station, upload, now)
    readings = ReadingSeries.from_rows(
        [upload.time.timestamp()], [upload.air_temp_c, upload.rel_humidity_pct, math.nan, wet_minutes]
    )
    # The counters of a resent or out-of-order upload are contained in those of a later one.
    is_latest = station.rain_counters_at is None or upload.time > station.rain_counters_at
    if is_latest and upload.rain_counters_mm and not find_impossible_times(readings, now).any():
        readings = combine_readings(readings, _consume_rain_counters(station, upload))
    ingest_readings(station, readings, now)


def _compute_wet_minutes(station: Station, upload: ConsoleUpload, now: datetime) -> float:
    """Return the minutes since the previous upload if the sensor is wet, else 0; NaN if unknown."""
    level_pct = 100 * upload.leaf_wetness_level / _FULL_SCALE_LEVELS[station.leaf_wetness_scale]
    if level_pct < 0 or level_pct > 100:
        record_fault(station, StationWarning.IMPOSSIBLE_LEAF_WETNESS, now)
        return math.nan
    previous_time = station.last_reading_at
    elapsed_seconds = (upload.time - previous_time).total_seconds() if previous_time else math.inf
    if math.isnan(level_pct) or elapsed_seconds <= 0:
        return math.nan
    is_wet = level_pct >= station.leaf_wet_threshold_pct
    return elapsed_seconds / 60 if is_wet and elapsed_seconds <= MAX_INTERVAL_SECONDS else 0


def _select_gauge(station: Station, upload: ConsoleUpload) -> GaugeCounters:
    preferred_gauge, other_gauge = BUCKET_COUNTERS, PIEZO_COUNTERS
    if station.preferred_rain_gauge == RainGauge.PIEZO:
        preferred_gauge, other_gauge = other_gauge, preferred_gauge
    return (
        other_gauge if upload.rain_counters_mm.keys().isdisjoint(preferred_gauge.names) else preferred_gauge
    )


def _consume_rain_counters(station: Station, upload: ConsoleUpload) -> ReadingSeries:
    """Advance the station's baseline and return the rain since the previous one."""
    current = CounterState(upload.time, upload.rain_counters_mm)
    baseline = CounterState(station.rain_counters_at or upload.time, station.rain_counters_mm)
    station.rain_counters_at = upload.time
    station.rain_counters_mm = advance_baseline(baseline, current).counters_mm
    unit = station.get_first_unit()
    time_zone = ZoneInfo(unit.time_zone) if unit else UTC
    rain_mm = compute_interval_rain(baseline, current, _select_gauge(station, upload), time_zone)
    # An unchanged counter does not prove that an outage was dry: the gauge may have had no power.
    if rain_mm and (upload.time - baseline.time).total_seconds() > MAX_INTERVAL_SECONDS:
        return _distribute_outage_rain(unit, rain_mm, baseline.time, upload.time)
    return _build_rain_readings([upload.time.timestamp()], [math.nan if rain_mm is None else rain_mm])


def _distribute_outage_rain(
    unit: VineyardUnit | None, rain_mm: float, start: datetime, end: datetime
) -> ReadingSeries:
    """Divide `rain_mm` between the hours of an outage as the forecast's rain fell, else evenly."""
    hours = get_hour_range(start.timestamp() + 1, end.timestamp())
    timestamps = np.minimum(np.array(hours) * SECONDS_PER_HOUR, end.timestamp())
    weights = np.diff(timestamps, prepend=start.timestamp())
    if unit:
        cell_id = locate_grid_cell(unit.lat, unit.lon).cell_id
        forecast = FORECAST_HOURS.load_hours([cell_id], hours)[cell_id]
        forecast_weights = weights * np.nan_to_num(get_field_values(forecast, "rain_mm"))
        weights = forecast_weights if forecast_weights.any() else weights
    return _build_rain_readings(timestamps.tolist(), (rain_mm * weights / weights.sum()).tolist())


def _build_rain_readings(timestamps: list[float], amounts_mm: list[float]) -> ReadingSeries:
    return ReadingSeries.from_rows(timestamps, [[math.nan, math.nan, mm, math.nan] for mm in amounts_mm])
