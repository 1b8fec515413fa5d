"""Station readings as arrays, and the range check that every input format goes through."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import NamedTuple, Self

import numpy as np
from numpy.typing import ArrayLike, NDArray

from epidemiology.arrays import BoolArray, FloatArray

MAX_BATCH_READING_COUNT = 5000
# A console without a time signal starts its clock in 1970 or 2000.
EARLIEST_READING_TIME = datetime(2001, 1, 1, tzinfo=UTC)
MAX_CLOCK_SKEW = timedelta(minutes=2)
IMPOSSIBLE_TIME_MESSAGE = "The time is in the future or before 2001. Check the station's clock."


class Variable(NamedTuple):
    """A measured quantity and its physically possible range, inclusive."""

    name: str
    label: str
    unit: str
    minimum: float
    maximum: float


AIR_TEMPERATURE = Variable("air_temp_c", "temperature", "°C", -60, 60)
# A failed humidity probe reports exactly 0 %.
HUMIDITY = Variable("rel_humidity_pct", "humidity", "%", 1, 100)
# The maximum is the highest one-hour total on record.
RAIN = Variable("rain_mm", "rain", "mm", 0, 305)
LEAF_WETNESS = Variable("leaf_wetness_min", "leaf wetness", "min", 0, 60)
READING_VARIABLES = (AIR_TEMPERATURE, HUMIDITY, RAIN, LEAF_WETNESS)


@dataclass(frozen=True)
class ReadingSeries:
    """Readings of one station.

    `timestamps` holds Unix seconds. `values` has one row per reading and one column per entry of
    `READING_VARIABLES`; NaN is a missing value.
    """

    timestamps: NDArray[np.int64]
    values: FloatArray

    @classmethod
    def from_rows(cls, timestamps: ArrayLike, rows: ArrayLike) -> Self:
        values = np.array(rows, dtype=np.float64).reshape(-1, len(READING_VARIABLES))
        return cls(np.array(timestamps, dtype=np.int64), values)

    def __len__(self) -> int:
        return len(self.timestamps)

    def get_time(self, index: int) -> datetime:
        return datetime.fromtimestamp(int(self.timestamps[index]), UTC)

    def select_rows(self, mask: BoolArray) -> "ReadingSeries":
        return ReadingSeries(self.timestamps[mask], self.values[mask])


@dataclass(frozen=True)
class ImpossibleValue:
    index: int
    variable: Variable
    value: float

    @property
    def message(self) -> str:
        _, label, unit, minimum, maximum = self.variable
        return (
            f"{label.capitalize()} of {self.value:g} {unit} is outside the possible range "
            f"({minimum:g} to {maximum:g} {unit})."
        )


def drop_impossible_values(readings: ReadingSeries) -> tuple[ReadingSeries, list[ImpossibleValue]]:
    """Replace each out-of-range value with NaN and report it. Row indices do not change."""
    minimums = np.array([variable.minimum for variable in READING_VARIABLES])
    maximums = np.array([variable.maximum for variable in READING_VARIABLES])
    is_impossible = (readings.values < minimums) | (readings.values > maximums)
    impossible_values = [
        ImpossibleValue(int(row), READING_VARIABLES[column], float(readings.values[row, column]))
        for row, column in np.argwhere(is_impossible)
    ]
    values = np.where(is_impossible, np.nan, readings.values)
    return ReadingSeries(readings.timestamps, values), impossible_values


def find_impossible_times(readings: ReadingSeries, now: datetime) -> BoolArray:
    return np.logical_or(
        readings.timestamps < EARLIEST_READING_TIME.timestamp(),
        readings.timestamps > (now + MAX_CLOCK_SKEW).timestamp(),
    )


def combine_readings(*batches: ReadingSeries) -> ReadingSeries:
    """Return one reading per timestamp, in time order, without the readings that hold no value.

    Where a timestamp repeats, the last known value of each variable wins.
    """
    values = np.concatenate([batch.values for batch in batches])
    timestamps, row_indices = np.unique(
        np.concatenate([batch.timestamps for batch in batches]), return_inverse=True
    )
    combined_values = np.full((len(timestamps), len(READING_VARIABLES)), np.nan)
    for column, combined_column in zip(values.T, combined_values.T, strict=True):
        is_known = ~np.isnan(column)
        combined_column[row_indices[is_known]] = column[is_known]
    has_value = np.count_nonzero(~np.isnan(combined_values), axis=1) > 0
    return ReadingSeries(timestamps, combined_values).select_rows(has_value)
