"""Derives what devices show of a station and publishes it to the change feed."""

from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID

import numpy as np
from django.db import transaction

from alerts.pushes import PushMessage, enqueue_push
from epidemiology.hourly_weather import HOURS_PER_DAY
from farms.models import Membership
from sync.feed import record_changes
from weather.hour_store import STATION_HOURS
from weather.hours import HourRecords, get_field_values, get_hour_number
from weather.loading import load_unit_weather
from weather.locks import lock_farm_and_station
from weather.models import Station, StationStatus, StationWarning

STATION_ENTITY = "station"
FAULT_WARNING_DURATION = timedelta(hours=24)
# Long enough that a blocked gauge stays flagged through a dry summer.
DIAGNOSIS_PERIOD = timedelta(days=92)


@transaction.atomic
def publish_station(station_id: UUID, now: datetime) -> Station:
    """Update the station's derived fields, and tell the members if it has just gone offline."""
    station = lock_farm_and_station(station_id)
    previous_status, station.status = station.status, station.compute_status(now)
    unit_weather = load_unit_weather(station.list_units(), now - DIAGNOSIS_PERIOD, now)
    station.calibrations = [
        {"unit_id": str(unit_id), **asdict(weather.calibration)} for unit_id, weather in unit_weather.items()
    ]
    last_day = _load_last_day(station, now)
    station.latest_values = _summarize_latest_values(station, last_day)
    is_gauge_blocked = any(weather.is_gauge_blocked for weather in unit_weather.values())
    station.warnings = _list_warnings(station, last_day, now, is_gauge_blocked=is_gauge_blocked)
    station.is_publication_due = False
    station.published_at = now
    station.save()
    record_changes(station.farm_id, STATION_ENTITY, [station.id])
    if station.status == StationStatus.OFFLINE != previous_status and unit_weather:
        _notify_offline(station)
    return station


def has_unpublished_change(station: Station, now: datetime) -> bool:
    """Return whether `station` has new data, or its status has changed with time."""
    return station.is_publication_due or station.compute_status(now) != station.status


def list_unpublished_station_ids(now: datetime) -> list[UUID]:
    stations = Station.objects.only("is_publication_due", "last_reading_at", "status")
    return [station.id for station in stations.iterator() if has_unpublished_change(station, now)]


def _load_last_day(station: Station, now: datetime) -> HourRecords:
    last_hour = get_hour_number((station.last_reading_at or now).timestamp())
    hours = range(last_hour - HOURS_PER_DAY + 1, last_hour + 1)
    return STATION_HOURS.load_hours([station.id], hours)[station.id]


def _sum_known_values(records: HourRecords, field_name: str) -> float | None:
    values = get_field_values(records, field_name)
    return None if np.isnan(values).all() else round(float(np.nansum(values)), 2)


def _summarize_latest_values(station: Station, last_day: HourRecords) -> dict[str, object] | None:
    reading = (
        station.readings.filter(time=station.last_reading_at).first() if station.last_reading_at else None
    )
    if reading is None:
        return None
    return {
        "time": reading.time.isoformat(),
        "air_temp_c": None if reading.air_temp_c is None else round(reading.air_temp_c, 2),
        "rel_humidity_pct": reading.rel_humidity_pct,
        "day_rain_mm": _sum_known_values(last_day, "rain_mm"),
        "day_leaf_wetness_min": _sum_known_values(last_day, "leaf_wetness_min"),
    }


def _list_warnings(
    station: Station, last_day: HourRecords, now: datetime, *, is_gauge_blocked: bool
) -> list[StationWarning]:
    cutoff = (now - FAULT_WARNING_DURATION).timestamp()
    warnings = {warning for warning, timestamp in station.fault_timestamps.items() if timestamp > cutoff}
    if is_gauge_blocked:
        warnings.add(StationWarning.GAUGE_BLOCKED)
    # A console's first upload only sets the rain baseline.
    has_several_readings = (_sum_known_values(last_day, "reading_count") or 0) > 1
    if has_several_readings and _sum_known_values(last_day, "rain_mm") is None:
        warnings.add(StationWarning.RAIN_MISSING)
    return [warning for warning in StationWarning if warning in warnings]


def _notify_offline(station: Station) -> None:
    memberships = Membership.objects.filter(farm_id=station.farm_id, user__isnull=False)
    message = PushMessage(
        title=f"{station.name} is offline",
        body="It has sent no reading for 24 hours. RowRose uses the forecast until it is back.",
        data={"screen": "stations", "farmId": str(station.farm_id)},
        collapse_id=f"station-{station.id}",
    )
    enqueue_push(memberships.values_list("user_id", flat=True), message)
