"""The merged hourly weather series that every model reads."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import IntEnum
from typing import TypeVar

import numpy as np
from numpy.typing import NDArray

from epidemiology.arrays import FloatArray, IntArray

HOUR = timedelta(hours=1)
HOURS_PER_DAY = 24
MICROSECONDS_PER_HOUR = HOUR / timedelta(microseconds=1)

ScalarT = TypeVar("ScalarT", np.float64, np.int64)


class HourSource(IntEnum):
    """Values of `HourlyWeather.source`."""

    NONE = 0
    STATION = 1
    FORECAST = 2


@dataclass(frozen=True, slots=True, eq=False)
class HourlyWeather:
    """Consecutive past and forecast hours, in arrays of equal length. NaN is unknown, never dry.

    Element `i` covers the hour that ends at `start + (i + 1) h`. The running hour holds what the
    station has measured so far, or else the forecast.
    """

    start: datetime  # Start of element 0: a whole hour in UTC.
    air_temp_c: FloatArray  # Mean of the hour.
    rel_humidity_pct: FloatArray  # Mean of the hour, without calibration.
    rain_mm: FloatArray  # Total of the hour.
    leaf_wetness_min: FloatArray  # Wet minutes of the hour; NaN without a sensor.
    wind_speed_kmh: FloatArray  # Mean of the hour; NaN excludes no spray hour.
    source: IntArray  # `HourSource` of each hour.
    # Mean station humidity minus forecast humidity, already limited to ±5 points.
    humidity_bias_pct: float = 0.0
    # The forecast service's rain in the hours of a possibly blocked gauge, NaN in all others.
    substitute_rain_mm: FloatArray | None = None

    @property
    def hour_count(self) -> int:
        return len(self.air_temp_c)

    def get_time(self, offset_hours: float) -> datetime:
        """Return `start + offset_hours`: element `i` starts at offset `i` and ends at `i + 1`."""
        return self.start + HOUR * offset_hours

    def get_times(self, offsets_hours: FloatArray | IntArray) -> list[datetime | None]:
        """Return `get_time` of each of `offsets_hours`, and None for NaN."""
        durations = np.rint(offsets_hours * MICROSECONDS_PER_HOUR).astype("timedelta64[us]").tolist()
        return [None if duration is None else self.start + duration for duration in durations]

    def get_offset_hours(self, time: datetime) -> float:
        """Return the hours from `start` to `time`."""
        return (time - self.start) / HOUR

    def get_index(self, time: datetime) -> int:
        """Return the index of the hour that contains or ends at `time`; it may be out of range."""
        return math.ceil(self.get_offset_hours(time)) - 1

    def select_hours(self, start: datetime, hour_count: int) -> "HourlyWeather":
        """Return `hour_count` hours from the whole hour `start`, unknown outside this series."""
        shift = round(self.get_offset_hours(start))
        first_index = max(shift, 0)
        end_index = min(shift + hour_count, self.hour_count)

        def select_values(values: NDArray[ScalarT], unknown: ScalarT) -> NDArray[ScalarT]:
            selected = np.full(hour_count, unknown)
            if first_index < end_index:
                selected[first_index - shift : end_index - shift] = values[first_index:end_index]
            return selected

        nan = np.float64(np.nan)
        substitute = self.substitute_rain_mm
        return HourlyWeather(
            start=start,
            air_temp_c=select_values(self.air_temp_c, nan),
            rel_humidity_pct=select_values(self.rel_humidity_pct, nan),
            rain_mm=select_values(self.rain_mm, nan),
            leaf_wetness_min=select_values(self.leaf_wetness_min, nan),
            wind_speed_kmh=select_values(self.wind_speed_kmh, nan),
            source=select_values(self.source, np.int64(HourSource.NONE)),
            humidity_bias_pct=self.humidity_bias_pct,
            substitute_rain_mm=None if substitute is None else select_values(substitute, nan),
        )
