"""Primary infection by oospore cohorts (Rossi et al. 2008).

Rain starts a cohort. It germinates into sporangia, which release zoospores in a wet period if they
live long enough. More rain splashes the zoospores onto the leaves, where they infect if the wetness
lasts. A cohort's size is ignored, because it depends on how the rains are split.
"""

import math
from collections.abc import Iterator

import numpy as np

from epidemiology.arrays import SUM_TOLERANCE, BoolArray, CumulativeSeries
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.microclimate.wet_periods import WetPeriods
from epidemiology.models.downy_mildew.survival import (
    accumulate_mortality,
    compute_detached_lifetime_days,
    compute_dryness,
)

# 3 % of the oospores are past dormancy. There is no upper limit: they infect all season.
MIN_HYDROTHERMAL_TIME = 1.3
COHORT_INFECTION_DEGREE_HOURS = 60.0


def is_release_complete(wet_hours: float, mean_temp_c: float) -> bool:
    """Return whether `wet_hours` reach exp(-1.022 + 19.634 / T), which releases zoospores."""
    return mean_temp_c > 0 and math.log(wet_hours) >= -1.022 + 19.634 / mean_temp_c


def find_cohort_starts(
    is_rainy: BoolArray, is_moist: BoolArray, hydrothermal_time: CumulativeSeries
) -> list[int]:
    """Return the index of the first rainy hour of each run of moist litter."""
    rainy_indices = np.flatnonzero(is_rainy & (hydrothermal_time.totals[1:] >= MIN_HYDROTHERMAL_TIME))
    dry_hours_before = np.cumsum(~is_moist)[rainy_indices]
    start_indices: list[int] = rainy_indices[np.diff(dry_hours_before, prepend=-1) > 0].tolist()
    return start_indices


def find_cohort_infections(
    weather: SeasonWeather,
    periods: WetPeriods,
    is_moist: BoolArray,
    hydrothermal_time: CumulativeSeries,
) -> dict[int, int]:
    """Map the start offset of each wet period in which a cohort infects to the first infection."""
    dryness = compute_dryness(weather.hourly.air_temp_c, weather.calibrated_humidity_pct)
    mortality = accumulate_mortality(compute_detached_lifetime_days(dryness))
    infected_offsets: dict[int, int] = {}
    for cohort_start in find_cohort_starts(weather.is_rainy, is_moist, hydrothermal_time):
        germinated_offset = hydrothermal_time.find_offset(cohort_start, 1.0)
        if math.isinf(germinated_offset):
            break
        death_offset = mortality.find_offset(germinated_offset, 1.0)
        release = _find_zoospore_release(weather, periods, int(germinated_offset), death_offset)
        if release is None:
            continue
        period_index, release_index = release
        offset = _find_infection(weather, release_index, periods.end_offsets.item(period_index))
        if offset is not None:
            period_start = periods.start_offsets.item(period_index)
            infected_offsets[period_start] = min(offset, infected_offsets.get(period_start, offset))
    return infected_offsets


def _find_zoospore_release(
    weather: SeasonWeather, periods: WetPeriods, germinated_offset: int, death_offset: float
) -> tuple[int, int] | None:
    """Return the indices of the wet period and the hour in which living sporangia release."""
    first_period = int(periods.end_offsets.searchsorted(germinated_offset, side="right"))
    for period_index in range(first_period, len(periods.end_offsets)):
        start_offset = max(periods.start_offsets.item(period_index), germinated_offset)
        wet_hours = _iterate_wet_hours(weather, start_offset, periods.end_offsets.item(period_index))
        degree_hours = 0.0
        for wet_hour_count, (index, temp_c) in enumerate(wet_hours, start=1):
            if index >= death_offset:
                return None
            degree_hours += temp_c
            if is_release_complete(wet_hour_count, degree_hours / wet_hour_count):
                return period_index, index
    return None


def _find_infection(weather: SeasonWeather, release_index: int, end_offset: int) -> int | None:
    """Return when zoospores infect: after a rainy hour, before the wetness ends at `end_offset`."""
    is_dispersed, degree_hours = False, 0.0
    for index, temp_c in _iterate_wet_hours(weather, release_index, end_offset):
        is_dispersed = is_dispersed or weather.is_rainy.item(index)
        if is_dispersed:
            degree_hours += temp_c
            if degree_hours >= COHORT_INFECTION_DEGREE_HOURS - SUM_TOLERANCE:
                return index + 1
    return None


def _iterate_wet_hours(
    weather: SeasonWeather, start_offset: int, end_offset: int
) -> Iterator[tuple[int, float]]:
    """Yield the index and temperature of each wet hour between two offsets."""
    for index in range(start_offset, end_offset):
        if weather.is_wet[index]:
            yield index, weather.filled_temp_c.item(index)
