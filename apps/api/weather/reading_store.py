"""Storage of readings and their hourly aggregates. Callers hold the station's row lock and save it."""

import math
from datetime import UTC, datetime, timedelta

import numpy as np

from epidemiology.arrays import BoolArray
from weather.aggregation import MAX_INTERVAL_SECONDS, aggregate_hours
from weather.hour_store import STATION_HOURS
from weather.hours import SECONDS_PER_HOUR, HourRecords, get_hour_end, get_hour_range
from weather.models import Reading, Station
from weather.readings import READING_VARIABLES, ReadingSeries, combine_readings

READING_RETENTION = timedelta(days=7)
_MAX_INTERVAL = timedelta(seconds=MAX_INTERVAL_SECONDS)
_ROUNDING_TOLERANCE = 0.001
_VALUE_FIELDS = [variable.name for variable in READING_VARIABLES]


def store_readings(station: Station, readings: ReadingSeries, now: datetime) -> bool:
    """Upsert sorted, non-empty `readings` and aggregate again every hour that they can affect.

    Return whether an hour gained rain.
    """
    hours = _find_affected_hours(station, readings)
    stored_readings = _load_readings(station, hours)
    all_readings = combine_readings(stored_readings, readings)
    is_received = np.isin(all_readings.timestamps, readings.timestamps)
    _upsert_readings(station, all_readings.select_rows(is_received), now)

    stored_records = STATION_HOURS.load_hours([station.id], hours)[station.id]
    new_records = aggregate_hours(all_readings, hours)
    # An imported or pruned hour has no readings to aggregate again, so it is replaced only as a whole.
    has_all_readings = _match_records(aggregate_hours(stored_readings, hours), stored_records)
    loses_rain = np.nan_to_num(new_records["rain_mm"]) < stored_records["rain_mm"]
    is_replaced = has_all_readings | (_covers_as_much(new_records, stored_records) & ~loses_rain)
    records = np.where(is_replaced, new_records, stored_records)
    _replace_hours(station, hours, stored_records, records)
    gains_rain = records["rain_mm"] > np.nan_to_num(stored_records["rain_mm"]) + _ROUNDING_TOLERANCE
    return bool(gains_rain.any())


def store_history(station: Station, readings: ReadingSeries, now: datetime) -> None:
    """Store the hours of a file's sorted, non-empty `readings`, except those already covered better.

    A file and a live upload sample the same rain at different times, so overlapping data is not added.
    """
    hours = get_hour_range(int(readings.timestamps[0]), int(readings.timestamps[-1]))
    for hour in {hours[0], hours[-1]}:
        _store_boundary_readings(station, readings, hour, now)
    stored_records = STATION_HOURS.load_hours([station.id], hours)[station.id]
    new_records = aggregate_hours(readings, hours)
    is_replaced = _covers_as_much(new_records, stored_records)
    # A file with fewer columns does not erase the other variables.
    for name in _VALUE_FIELDS:
        np.copyto(new_records[name], stored_records[name], where=np.isnan(new_records[name]))
    _replace_hours(station, hours, stored_records, np.where(is_replaced, new_records, stored_records))


def prune_readings(now: datetime) -> None:
    """Delete old readings. An offline station keeps its last week, to which its backlog will connect."""
    for station_id, last_reading_at in Station.objects.values_list("id", "last_reading_at"):
        if last_reading_at is not None:
            Reading.objects.filter(
                station_id=station_id,
                time__lt=last_reading_at - READING_RETENTION,
                received_at__lt=now - READING_RETENTION,
            ).delete()


def _find_affected_hours(station: Station, readings: ReadingSeries) -> range:
    """Return the hours of `readings` and of their neighbours, whose intervals they also define."""
    start, end = readings.get_time(0) - _MAX_INTERVAL, readings.get_time(-1) + _MAX_INTERVAL
    if station.last_reading_at and station.last_reading_at < readings.get_time(0):
        start = max(start, station.last_reading_at)
    return get_hour_range(start.timestamp(), end.timestamp())


def _store_boundary_readings(station: Station, readings: ReadingSeries, hour: int, now: datetime) -> None:
    """Keep a file's readings of a partial `hour`, which the adjacent file or live uploads complete."""
    is_kept = np.ceil(readings.timestamps / SECONDS_PER_HOUR) == hour
    stored_timestamps = _load_readings(station, range(hour, hour + 1)).timestamps
    if len(stored_timestamps):
        is_kept &= (readings.timestamps < stored_timestamps[0]) | (
            readings.timestamps > stored_timestamps[-1]
        )
    if is_kept.any():
        store_readings(station, readings.select_rows(is_kept), now)


def _match_records(first: HourRecords, second: HourRecords) -> BoolArray:
    """Mark the hours that were aggregated from the same readings, allowing for rounding."""
    names = ("reading_count", "covered_seconds", "rain_mm")
    matches = [
        np.isclose(first[name], second[name], atol=_ROUNDING_TOLERANCE, equal_nan=True) for name in names
    ]
    return np.asarray(np.all(matches, axis=0))


def _covers_as_much(new_records: HourRecords, stored_records: HourRecords) -> BoolArray:
    # The interval of a single reading is only assumed.
    is_assumed = (new_records["reading_count"] <= 1) & (stored_records["reading_count"] > 1)
    covers_as_much = new_records["covered_seconds"] >= np.nan_to_num(stored_records["covered_seconds"])
    return np.asarray(covers_as_much & ~is_assumed)


def _replace_hours(
    station: Station, hours: range, stored_records: HourRecords, new_records: HourRecords
) -> None:
    stored_count, new_count = (
        int(np.nansum(records["reading_count"], dtype=np.float64))
        for records in (stored_records, new_records)
    )
    station.reading_count += new_count - stored_count
    station.revision += 1
    is_covered = new_records["covered_seconds"] > 0
    records = np.where(is_covered, new_records, stored_records)
    STATION_HOURS.store_hours({station.id: records}, hours, {station.id: station.revision})


def _load_readings(station: Station, hours: range) -> ReadingSeries:
    time_range = (get_hour_end(hours.start - 1) - _MAX_INTERVAL, get_hour_end(hours[-1]) + _MAX_INTERVAL)
    rows = (
        station.readings.filter(time__range=time_range).order_by("time").values_list("time", *_VALUE_FIELDS)
    )
    return ReadingSeries.from_rows([row[0].timestamp() for row in rows], [row[1:] for row in rows])


def _upsert_readings(station: Station, readings: ReadingSeries, now: datetime) -> None:
    rows = [
        Reading(
            station=station,
            time=datetime.fromtimestamp(timestamp, UTC),
            received_at=now,
            **{
                name: value
                for name, value in zip(_VALUE_FIELDS, values, strict=True)
                if not math.isnan(value)
            },
        )
        for timestamp, values in zip(readings.timestamps.tolist(), readings.values.tolist(), strict=True)
    ]
    Reading.objects.bulk_create(
        rows,
        batch_size=1000,
        update_conflicts=True,
        unique_fields=["station_id", "time"],
        update_fields=["received_at", *_VALUE_FIELDS],
    )
