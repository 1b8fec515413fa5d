from datetime import UTC, datetime, timedelta

import numpy as np
from rest_framework.test import APIClient

from weather.hour_store import STATION_HOURS
from weather.hours import get_field_values, get_hour_range

NOW = datetime(2025, 6, 10, 12, tzinfo=UTC)
HOUR = timedelta(hours=1)
MINUTE = timedelta(minutes=1)
DAY = timedelta(days=1)


def build_reading(time=NOW, **overrides):
    return {"time": time.isoformat(), "airTempC": 15, "relHumidityPct": 70, "rainMm": 0, **overrides}


def post_readings(station, readings, key=None):
    return APIClient().post(
        f"/stations/{station.external_id}/readings",
        {"readings": readings},
        HTTP_AUTHORIZATION=f"Bearer {key or station.key}",
    )


def list_values(values):
    """Return an array as a list with None for NaN."""
    return [None if np.isnan(value) else value for value in values.tolist()]


def load_stored_values(station, field_name, first_time=NOW, last_time=NOW):
    hours = get_hour_range(first_time.timestamp(), last_time.timestamp())
    return list_values(
        get_field_values(STATION_HOURS.load_hours([station.id], hours)[station.id], field_name)
    )


def sum_stored_rain(station):
    return round(sum(filter(None, load_stored_values(station, "rain_mm", NOW - 400 * DAY, NOW + DAY))), 3)
