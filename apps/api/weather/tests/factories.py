from datetime import timedelta

from django.db import transaction

from weather.ingest import ingest_readings
from weather.locks import lock_station
from weather.readings import ReadingSeries
from weather.stations import create_station


def create_linked_station(*units, external_id="WS-1"):
    """Return a station that serves `units`, with its plain key as the attribute `key`."""
    station, key = create_station(units[0].farm_id, external_id, "Hilltop", [unit.id for unit in units])
    station.key = key
    return station


def build_series(end, count, interval=timedelta(hours=1), values=(15, 70, 0, None)):
    """Return `count` equal readings, the last at `end`."""
    timestamps = [(end - interval * index).timestamp() for index in reversed(range(count))]
    return ReadingSeries.from_rows(timestamps, [values] * count)


def store_series(station, readings, now):
    with transaction.atomic():
        return ingest_readings(lock_station(station.id), readings, now)
