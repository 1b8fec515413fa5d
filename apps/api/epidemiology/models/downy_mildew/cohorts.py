"""Primary infection by oospore cohorts (Rossi et al. 2008).

Rain starts a cohort. It germinates into sporangia, which release zoospores in a wet period if they
live long enough. More rain splashes the zoospores onto the leaves, where they infect if the wetness
lasts. A cohort's size is ignored, because it depends on how the rains are split.
"""

import math
from collections.abc import Sequence

import numpy as np

from epidemiology.arrays import SUM_TOLERANCE, BoolArray, CumulativeSeries
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.microclimate.wet_periods import WetHour, WetPeriods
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
        death_offset = mortality.find_offset(germinated_offset, 1.0)
        for period_start, wet_hours in periods.iterate_remaining_hours(germinated_offset):
            release_index = _find_zoospore_release(wet_hours)
            if release_index is None:
                continue
            if release_index < death_offset and (
                offset := _find_infection(weather, wet_hours, release_index)
            ):
                infected_offsets[period_start] = min(offset, infected_offsets.get(period_start, offset))
            break  # Sporangia release once, and their zoospores die when the wetness ends.
    return infected_offsets


def _find_zoospore_release(wet_hours: Sequence[WetHour]) -> int | None:
    """Return the index of the hour in which sporangia have been wet long enough."""
    degree_hours = 0.0
    for wet_hour_count, (index, temp_c) in enumerate(wet_hours, start=1):
        degree_hours += temp_c
        if is_release_complete(wet_hour_count, degree_hours / wet_hour_count):
            return index
    return None


def _find_infection(weather: SeasonWeather, wet_hours: Sequence[WetHour], release_index: int) -> int | None:
    """Return when zoospores infect, counting from the first rainy hour since their release."""
    is_dispersed, degree_hours = False, 0.0
    for index, temp_c in wet_hours:
        is_dispersed = is_dispersed or (index >= release_index and weather.is_rainy.item(index))
        if is_dispersed:
            degree_hours += temp_c
            if degree_hours >= COHORT_INFECTION_DEGREE_HOURS - SUM_TOLERANCE:
                return index + 1
    return None
