"""The one path by which live readings enter, whatever protocol carried them."""

from dataclasses import dataclass
from datetime import datetime, timedelta

import numpy as np
from rest_framework.exceptions import AuthenticationFailed

from common.secrets import hash_secret
from common.tasks import enqueue_on_commit
from risk.requests import request_recomputation
from weather.models import Station, StationWarning
from weather.reading_store import store_readings
from weather.readings import (
    AIR_TEMPERATURE,
    HUMIDITY,
    IMPOSSIBLE_TIME_MESSAGE,
    LEAF_WETNESS,
    RAIN,
    ReadingSeries,
    combine_readings,
    drop_impossible_values,
    find_impossible_times,
)
from weather.tasks import publish_station_change

# Devices see a station's latest values at most this often, however often it posts.
MIN_PUBLICATION_INTERVAL = timedelta(minutes=1)

_VARIABLE_WARNINGS = {
    AIR_TEMPERATURE: StationWarning.IMPOSSIBLE_TEMPERATURE,
    HUMIDITY: StationWarning.IMPOSSIBLE_HUMIDITY,
    RAIN: StationWarning.IMPOSSIBLE_RAIN,
    LEAF_WETNESS: StationWarning.IMPOSSIBLE_LEAF_WETNESS,
}


@dataclass(frozen=True)
class Rejection:
    """A dropped value of the reading at `index`, or the whole reading if `field_name` is "time"."""

    index: int
    field_name: str
    message: str


@dataclass(frozen=True)
class IngestResult:
    accepted_count: int
    rejections: list[Rejection]


def authenticate_station(key: str, external_id: str | None = None) -> Station:
    """Return the station that `key` belongs to. Station IDs are unique only within a farm."""
    station = Station.objects.filter(key_digest=hash_secret(key)).only("external_id").first()
    if station is None or external_id not in (None, station.external_id):
        raise AuthenticationFailed("The station ID or key is wrong.", "invalid_station_key")
    return station


def ingest_readings(station: Station, readings: ReadingSeries, now: datetime) -> IngestResult:
    """Store the possible values of `readings` and report the others.

    The caller holds the station's row lock (see `lock_station`). No farm lock is taken.
    """
    valid_readings, impossible_values = drop_impossible_values(readings)
    rejections = [Rejection(value.index, value.variable.name, value.message) for value in impossible_values]
    for value in impossible_values:
        record_fault(station, _VARIABLE_WARNINGS[value.variable], now)

    has_impossible_time = find_impossible_times(readings, now)
    for index in np.flatnonzero(has_impossible_time).tolist():
        rejections.append(Rejection(index, "time", IMPOSSIBLE_TIME_MESSAGE))
        record_fault(station, StationWarning.WRONG_CLOCK, now)

    accepted_readings = combine_readings(valid_readings.select_rows(~has_impossible_time))
    if len(accepted_readings):
        gains_rain = store_readings(station, accepted_readings, now)
        latest_time = accepted_readings.get_time(-1)
        station.last_reading_at = max(latest_time, station.last_reading_at or latest_time)
        request_recomputation(
            station.farm_id, accepted_readings.get_time(0), station_id=station.id, is_urgent=gains_rain
        )
    save_ingest_state(station, now)
    return IngestResult(len(accepted_readings), rejections)


def record_fault(station: Station, warning: StationWarning, now: datetime) -> None:
    station.fault_timestamps[warning] = now.timestamp()


def save_ingest_state(station: Station, now: datetime) -> None:
    """Save the locked `station`, and publish it now or leave that to the next sweep."""
    is_first_change = not station.is_publication_due
    station.is_publication_due = True
    station.save()
    is_interval_over = now - station.published_at >= MIN_PUBLICATION_INTERVAL
    if (is_first_change and is_interval_over) or station.compute_status(now) != station.status:
        enqueue_on_commit(publish_station_change, str(station.id))
