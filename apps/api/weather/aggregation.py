"""Aggregation of readings at any interval up to one hour into hourly records."""

import numpy as np
from numpy.typing import NDArray

from epidemiology.arrays import FloatArray
from weather.hours import (
    SECONDS_PER_HOUR,
    STATION_HOUR,
    STORED_DECIMALS,
    HourRecords,
    create_unknown_hours,
)
from weather.readings import ReadingSeries

# One hour plus the jitter of an hourly logger. A longer gap between readings is an outage.
MAX_INTERVAL_SECONDS = 65 * 60


def aggregate_hours(readings: ReadingSeries, hours: range) -> HourRecords:
    """Return one `STATION_HOUR` record per entry of `hours`.

    `readings` must be sorted and unique (see `combine_readings`). Rain and wet minutes are divided
    between the hours that their interval overlaps. Temperature and humidity are sample means.
    """
    records = create_unknown_hours(len(hours), STATION_HOUR)
    if not len(readings):
        return records
    intervals = _ReadingIntervals(readings.timestamps, hours)
    air_temp_c, rel_humidity_pct, rain_mm, leaf_wetness_min = readings.values.T
    records["air_temp_c"] = intervals.compute_means(air_temp_c)
    records["rel_humidity_pct"] = intervals.compute_means(rel_humidity_pct)
    records["rain_mm"] = intervals.compute_totals(rain_mm)
    records["leaf_wetness_min"] = np.minimum(intervals.compute_totals(leaf_wetness_min), 60)
    records["covered_seconds"] = intervals.distribute_amounts(intervals.durations)
    records["reading_count"] = intervals.count_readings()
    return records


def _infer_durations(timestamps: NDArray[np.int64]) -> FloatArray:
    """Return the length in seconds of the interval that ends at each timestamp.

    It is the time since the previous reading. The first reading after an outage has none, so it
    takes the time until the next reading, limited to the elapsed part of its own hour.
    """
    gaps = np.diff(timestamps.astype(np.float64), prepend=-np.inf, append=np.inf)
    previous_gaps, next_gaps = gaps[:-1], gaps[1:]
    seconds_into_hour = (timestamps - 1) % SECONDS_PER_HOUR + 1
    follows_outage = previous_gaps > MAX_INTERVAL_SECONDS
    return np.where(follows_outage, np.minimum(next_gaps, seconds_into_hour), previous_gaps)


class _ReadingIntervals:
    """Maps per-reading values onto a range of hours."""

    def __init__(self, timestamps: NDArray[np.int64], hours: range) -> None:
        self.durations = _infer_durations(timestamps)
        boundaries = np.arange(hours.start - 1, hours.stop) * SECONDS_PER_HOUR
        # For each boundary: the number of readings that ended by then, and the elapsed fraction
        # of the following reading's interval.
        self._ended_counts = np.searchsorted(timestamps, boundaries, side="right")
        following_starts = np.append(timestamps - self.durations, np.inf)[self._ended_counts]
        following_durations = np.append(self.durations, 1)[self._ended_counts]
        self._fractions = np.clip((boundaries - following_starts) / following_durations, 0, 1)

    def count_readings(self) -> NDArray[np.intp]:
        return np.diff(self._ended_counts)

    def distribute_amounts(self, amounts: FloatArray) -> FloatArray:
        """Sum `amounts` per hour, spreading each evenly over its interval."""
        partial_amounts = np.append(amounts, 0)[self._ended_counts] * self._fractions
        # Rounding the running total, not each hour, conserves the sum.
        running_totals: FloatArray = self._accumulate_values(amounts) + partial_amounts
        return np.diff(running_totals.round(STORED_DECIMALS))

    def compute_totals(self, amounts: FloatArray) -> FloatArray:
        """Return hourly totals, NaN where no known amount overlaps the hour."""
        totals = self.distribute_amounts(np.nan_to_num(amounts))
        return np.where(self._count_known_seconds(amounts) > 0, totals, np.nan)

    def compute_means(self, samples: FloatArray) -> FloatArray:
        """Return hourly means. An hour without a sample takes the reading that overlaps it."""
        known_samples = np.nan_to_num(samples)
        sums = np.diff(self._accumulate_values(known_samples))
        counts = np.diff(self._accumulate_values(np.isfinite(samples).astype(np.float64)))
        weighted_sums = self.distribute_amounts(known_samples * self.durations)
        with np.errstate(invalid="ignore", divide="ignore"):
            overlapping_means = weighted_sums / self._count_known_seconds(samples)
            return np.where(counts > 0, sums / counts, overlapping_means)

    def _accumulate_values(self, values: FloatArray) -> FloatArray:
        running_totals: FloatArray = np.append(0.0, np.cumsum(values))
        return running_totals[self._ended_counts]

    def _count_known_seconds(self, values: FloatArray) -> FloatArray:
        return self.distribute_amounts(np.where(np.isnan(values), 0, self.durations))
