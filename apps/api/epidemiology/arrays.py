"""Array types and the array operations that several models share.

An *index* names an hour of a series. An *offset* is a time in hours since the start of the series,
so the hour with index `i` runs from offset `i` to offset `i + 1`.
"""

import math
from bisect import bisect_left

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
IntArray = NDArray[np.int64]
BoolArray = NDArray[np.bool_]

# Sums are compared with thresholds at this precision, so that fifty tips of 0.2 mm reach 10 mm.
SUM_DECIMALS = 7
SUM_TOLERANCE = 10.0**-SUM_DECIMALS
# The offset of something that never happens. Unlike infinity, it fits an array of integers.
UNREACHED_OFFSET = 10**7


def compute_prefix_sums(values: FloatArray | BoolArray) -> FloatArray:
    """Return the sum of `values` up to each offset from 0 to `len(values)`."""
    sums = np.zeros(len(values) + 1)
    sums[1:] = values.cumsum()
    return sums


def replace_unknown(values: FloatArray, replacement: FloatArray | IntArray | float) -> FloatArray:
    """Return `values` with `replacement` instead of NaN."""
    return np.where(np.isnan(values), replacement, values)


def round_known(value: float) -> float | None:
    """Return `value` to one decimal for a result, or None if it is NaN."""
    return None if math.isnan(value) else round(value, 1)


def compute_trailing_sums(values: FloatArray | BoolArray, window_size: int) -> FloatArray:
    """Return the sum of the `window_size` elements that end at each index."""
    prefix_sums = compute_prefix_sums(values)[1:]
    sums = prefix_sums.copy()
    sums[window_size:] -= prefix_sums[:-window_size]
    return sums.round(SUM_DECIMALS)


def compute_trailing_means(values: FloatArray, window_size: int) -> FloatArray:
    """Return the mean of the known values among the `window_size` that end at each index."""
    sums = compute_trailing_sums(replace_unknown(values, 0.0), window_size)
    counts = compute_trailing_sums(~np.isnan(values), window_size)
    return sums / np.where(counts > 0, counts, np.nan)


def compute_trailing_maxima(values: IntArray, window_size: int) -> IntArray:
    """Return the maximum of the `window_size` elements that end at each index."""
    maxima = values.copy()
    for lag in range(1, window_size):
        np.maximum(maxima[lag:], values[:-lag], out=maxima[lag:])
    return maxima


def is_between(values: FloatArray | IntArray, bounds: tuple[float, float]) -> BoolArray:
    """Return whether each value lies within the inclusive `bounds`; False for NaN."""
    return (values >= bounds[0]) & (values <= bounds[1])


def find_runs(mask: BoolArray) -> tuple[IntArray, IntArray]:
    """Return the start offsets and the end offsets of the runs of True in `mask`."""
    padded = np.concatenate(([False], mask, [False]))
    edges = np.flatnonzero(padded[1:] != padded[:-1])
    return edges[::2], edges[1::2]


def find_next_offsets(ascending_offsets: IntArray, start_offsets: IntArray) -> IntArray:
    """Return the first of `ascending_offsets` from each of `start_offsets`, or `UNREACHED_OFFSET`."""
    return np.append(ascending_offsets, UNREACHED_OFFSET)[ascending_offsets.searchsorted(start_offsets)]


def extend_runs(mask: BoolArray, continues: BoolArray) -> BoolArray:
    """Return `mask` with each run of True extended for as long as `continues` is True."""
    positions = np.arange(1, len(mask) + 1)
    last_start = np.maximum.accumulate(positions * mask)
    last_interruption = np.maximum.accumulate(positions * ~(mask | continues))
    is_extended: BoolArray = last_start > last_interruption
    return is_extended


def mark_preceding(mask: BoolArray, element_count: int) -> BoolArray:
    """Return whether any of the `element_count` elements after each index is True."""
    precedes = np.zeros_like(mask)
    for lead in range(1, element_count + 1):
        precedes[:-lead] |= mask[lead:]
    return precedes


class CumulativeSeries:
    """The running total of non-negative hourly amounts, such as rain or incubation progress.

    Beyond the last hour the total grows by `extrapolated_rate` per hour.
    """

    def __init__(self, amounts: FloatArray | BoolArray, extrapolated_rate: float = 0.0) -> None:
        self.totals = compute_prefix_sums(amounts)
        # Scalar reads and bisection are several times faster on a memoryview than on an array.
        self._view = self.totals.data
        self._hour_count = len(amounts)
        self._final_total = self.totals.item(-1)
        self._extrapolated_rate = extrapolated_rate

    def get_total(self, offset: float) -> float:
        """Return the total at `offset`, interpolated within an hour."""
        if offset <= 0:
            return 0.0
        if offset >= self._hour_count:
            return self._final_total + (offset - self._hour_count) * self._extrapolated_rate
        index = int(offset)
        total = self._view[index]
        return total if offset == index else total + (offset - index) * (self._view[index + 1] - total)

    def get_amount(self, start_offset: float, end_offset: float) -> float:
        """Return the amount between two offsets; 0 if `end_offset` is the earlier one."""
        if end_offset <= start_offset:
            return 0.0
        return self.get_total(end_offset) - self.get_total(start_offset)

    def get_amounts(self, start_offsets: IntArray, end_offsets: IntArray | FloatArray) -> FloatArray:
        """Return the amount between each pair of offsets within the series."""
        indices = end_offsets.astype(np.int64)
        totals = self.totals[indices]
        hourly_amounts = self.totals.take(indices + 1, mode="clip") - totals
        return totals + (end_offsets - indices) * hourly_amounts - self.totals[start_offsets]

    def find_offset(self, start_offset: float, amount: float) -> int:
        """Return the end of the hour in which `amount` has accrued since `start_offset`.

        The result is `UNREACHED_OFFSET` if that never happens.
        """
        target = self.get_total(start_offset) + amount - SUM_TOLERANCE
        if target <= self._final_total:
            return bisect_left(self._view, target)
        return self._extrapolate_offset(target) if self._extrapolated_rate > 0 else UNREACHED_OFFSET

    def find_offsets(self, start_offsets: IntArray, amount: float) -> IntArray:
        """Return `find_offset` of each of `start_offsets`. One beyond the series counts as its end."""
        targets = self.totals.take(start_offsets, mode="clip") + amount - SUM_TOLERANCE
        offsets = self.totals.searchsorted(targets)
        is_beyond = offsets > self._hour_count
        if self._extrapolated_rate <= 0:
            offsets[is_beyond] = UNREACHED_OFFSET
        else:
            offsets[is_beyond] = list(map(self._extrapolate_offset, targets[is_beyond].tolist()))
        return offsets

    def _extrapolate_offset(self, target: float) -> int:
        remaining_hours = (target - self._final_total) / self._extrapolated_rate
        return math.ceil(min(self._hour_count + remaining_hours, UNREACHED_OFFSET))
