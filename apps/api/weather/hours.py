"""The hourly time axis and the record types stored along it.

An hour number counts hours since the Unix epoch and names the END of an hour: hour N is the
interval from N - 1 (exclusive) to N (inclusive). A `range` of hour numbers describes an array.
"""

import math
from datetime import UTC, datetime

import numpy as np
from numpy.typing import NDArray

from weather.readings import READING_VARIABLES

SECONDS_PER_HOUR = 3600
# Exact for rain counters in thousandths of an inch (0.0254 mm), and within float32's precision.
STORED_DECIMALS = 4

# A structured array with one record per hour; NaN is an unknown value.
HourRecords = NDArray[np.void]


def _define_record_type(*field_names: str) -> np.dtype[np.void]:
    return np.dtype([(name, "<f4") for name in field_names])


# Both types are the binary layout of database columns: changing one requires a data migration.
STATION_HOUR = _define_record_type(
    *(variable.name for variable in READING_VARIABLES), "covered_seconds", "reading_count"
)
FORECAST_HOUR = _define_record_type("air_temp_c", "rel_humidity_pct", "rain_mm", "wind_speed_kmh")


def create_unknown_hours(hour_count: int, record_type: np.dtype[np.void]) -> HourRecords:
    return np.full(hour_count, np.nan, dtype=record_type)


def get_field_values(records: HourRecords, field_name: str) -> NDArray[np.float64]:
    """Return one field as float64, without float32's representation error."""
    return np.asarray(records[field_name], dtype=np.float64).round(STORED_DECIMALS)


def get_hour_number(timestamp: float) -> int:
    """Return the number of the hour that contains `timestamp` (Unix seconds)."""
    return math.ceil(timestamp / SECONDS_PER_HOUR)


def get_hour_end(hour_number: int) -> datetime:
    return datetime.fromtimestamp(hour_number * SECONDS_PER_HOUR, UTC)


def get_hour_range(first_timestamp: float, last_timestamp: float) -> range:
    """Return the hours that contain both timestamps and all hours between them."""
    return range(get_hour_number(first_timestamp), get_hour_number(last_timestamp) + 1)
