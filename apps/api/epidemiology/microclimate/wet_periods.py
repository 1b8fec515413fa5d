"""Wet periods: wet hours joined across short interruptions."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np

from epidemiology.arrays import (
    SUM_DECIMALS,
    BoolArray,
    FloatArray,
    IntArray,
    compute_prefix_sums,
)

# An unknown hour is not dry, so a short outage does not split a period. Design choice.
MAX_UNKNOWN_GAP_HOURS = 6


@dataclass(frozen=True, eq=False)
class WetPeriods:
    """All wet periods of a series.

    Arrays "per wet hour" are parallel to `hour_indices`, and a *position* is an index into them.
    """

    hour_indices: IntArray  # Index of every wet hour, ascending.
    temp_c: FloatArray  # Per wet hour.
    first_positions: IntArray  # Per period: the position of its first hour.

    @cached_property
    def end_positions(self) -> IntArray:
        """Per period: the position after its last hour."""
        return np.append(self.first_positions, len(self.hour_indices))[1:]

    @cached_property
    def wet_hour_counts(self) -> IntArray:
        return self.end_positions - self.first_positions

    @cached_property
    def start_offsets(self) -> IntArray:
        return self.hour_indices[self.first_positions]

    @cached_property
    def end_offsets(self) -> IntArray:
        return self.hour_indices[self.end_positions - 1] + 1

    @cached_property
    def running_wet_hours(self) -> FloatArray:
        """Per wet hour: the wet hours of its period so far."""
        return self.accumulate_values(np.ones(len(self.hour_indices)))

    @cached_property
    def running_mean_temp_c(self) -> FloatArray:
        """Per wet hour: the mean temperature of its period's wet hours so far."""
        return self.accumulate_values(self.temp_c) / self.running_wet_hours

    def accumulate_values(self, values: FloatArray) -> FloatArray:
        """Return the running sum of `values` per wet hour, which restarts with each period."""
        sums = compute_prefix_sums(values)
        sums_before_period = np.repeat(sums[self.first_positions], self.wet_hour_counts)
        return (sums[1:] - sums_before_period).round(SUM_DECIMALS)

    def compute_maxima(self, values: FloatArray) -> FloatArray:
        """Return the maximum in each period of `values`, which is per wet hour."""
        return np.maximum.reduceat(values, self.first_positions)


def find_wet_periods(
    is_wet: BoolArray, is_dry: BoolArray, temp_c: FloatArray, max_dry_gap_hours: int
) -> WetPeriods:
    """Join the wet hours that at most `max_dry_gap_hours` dry hours separate.

    An hour that is neither wet nor dry is unknown. Neither kind of gap adds to a period's wetness.
    """
    hour_indices = np.flatnonzero(is_wet)
    dry_gap_hours = np.diff(np.cumsum(is_dry)[hour_indices])
    unknown_gap_hours = np.diff(hour_indices) - 1 - dry_gap_hours
    starts_period = np.ones(len(hour_indices), dtype=np.bool_)
    starts_period[1:] = dry_gap_hours > max_dry_gap_hours
    starts_period[1:] |= unknown_gap_hours > MAX_UNKNOWN_GAP_HOURS
    return WetPeriods(hour_indices, temp_c[hour_indices], np.flatnonzero(starts_period))
