"""The division of an hourly series into local calendar days."""

from datetime import date, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

import numpy as np

from epidemiology.arrays import BoolArray, FloatArray, IntArray, replace_unknown
from epidemiology.hourly_weather import HOUR, HOURS_PER_DAY, HourlyWeather

DAY = timedelta(days=1)
MIN_KNOWN_HOURS_PER_DAY = 20  # 80 % of a day, rounded up.


class LocalDays:
    """The days from `first_date`, whose midnight lies in the first hour of `hourly`.

    Days have 23 or 25 hours when the clocks change, and the last day may be incomplete.
    """

    def __init__(self, hourly: HourlyWeather, first_date: date, time_zone: str) -> None:
        max_day_count = hourly.hour_count // HOURS_PER_DAY + 2
        timestamps = _compute_midnight_timestamps(first_date, max_day_count, ZoneInfo(time_zone))
        offsets = (timestamps - hourly.start.timestamp()) // HOUR.total_seconds()
        self.first_date = first_date
        self.start_offsets: IntArray = offsets[offsets < hourly.hour_count].astype(np.int64)
        self.hour_counts: IntArray = np.append(self.start_offsets[1:], hourly.hour_count) - self.start_offsets
        self.day_count = len(self.start_offsets)
        # The day index of each hour: `daily_values[day_indices]` is an hourly array.
        self.day_indices: IntArray = np.repeat(np.arange(self.day_count), self.hour_counts)

    def get_day_index(self, local_date: date) -> int:
        return (local_date - self.first_date).days

    def get_date(self, day_index: int) -> date:
        return self.first_date + DAY * day_index

    def get_start_offset(self, local_date: date) -> int:
        """Return the offset of the start of `local_date`, which may lie outside the series."""
        day_index = self.get_day_index(local_date)
        nearest_index = min(max(day_index, 0), self.day_count - 1)
        return self.start_offsets.item(nearest_index) + (day_index - nearest_index) * HOURS_PER_DAY

    def count_hours(self, mask: BoolArray) -> IntArray:
        """Return the number of True hours of each day."""
        return np.add.reduceat(mask.astype(np.int64), self.start_offsets)

    def compute_sums(self, values: FloatArray, min_known_hours: int = MIN_KNOWN_HOURS_PER_DAY) -> FloatArray:
        """Return each day's sum of known values; NaN with fewer than `min_known_hours`."""
        sums = np.add.reduceat(replace_unknown(values, 0.0), self.start_offsets)
        return np.where(self.count_hours(~np.isnan(values)) >= min_known_hours, sums, np.nan)

    def compute_means(self, values: FloatArray) -> FloatArray:
        """Return each day's mean of known values; NaN with too few of them."""
        return self.compute_sums(values) / self.count_hours(~np.isnan(values))

    def spread_over_hours(self, daily_amounts: FloatArray) -> FloatArray:
        """Return an hourly array in which each hour has 1/24 of its day's amount."""
        return np.repeat(daily_amounts / HOURS_PER_DAY, self.hour_counts)


@lru_cache(maxsize=256)
def _compute_midnight_timestamps(first_date: date, day_count: int, zone: ZoneInfo) -> FloatArray:
    """Return the Unix time of `day_count` consecutive local midnights."""
    wall_times = (np.datetime64(first_date) + np.arange(day_count)).astype("datetime64[s]")
    utc_offsets = [
        offset.total_seconds() if offset else 0.0 for offset in map(zone.utcoffset, wall_times.tolist())
    ]
    return wall_times.astype(np.float64) - np.array(utc_offsets, dtype=np.float64)
