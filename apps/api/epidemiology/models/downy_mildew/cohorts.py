"""Primary infection by oospore cohorts (Rossi et al. 2008).

Rain starts a cohort. It germinates into sporangia, which release zoospores in a wet period if they
live long enough. More rain splashes the zoospores onto the leaves, where they infect if the wetness
lasts. A cohort's size is ignored, because it depends on how the rains are split.
"""

import math

import numpy as np

from epidemiology.arrays import BoolArray, CumulativeSeries, IntArray, find_next_offsets
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.microclimate.wet_periods import WetPeriods
from epidemiology.models.downy_mildew.survival import (
    accumulate_mortality,
    compute_detached_lifetime_days,
    compute_dryness,
)

# 3 % of the oospores are past dormancy. There is no upper limit: they infect all season.
MIN_HYDROTHERMAL_TIME = 1.3
COHORT_INFECTION_DEGREE_HOURS = 60.0  # Above 0 °C.


def is_release_complete(wet_hours: float, mean_temp_c: float) -> bool:
    """Return whether `wet_hours` reach exp(-1.022 + 19.634 / T), which releases zoospores."""
    return mean_temp_c > 0 and math.log(wet_hours) >= -1.022 + 19.634 / mean_temp_c


def find_cohort_starts(
    is_rainy: BoolArray, is_moist: BoolArray, hydrothermal_time: CumulativeSeries
) -> IntArray:
    """Return the index of the first rainy hour of each run of moist litter."""
    rainy_indices = np.flatnonzero(is_rainy & (hydrothermal_time.totals[1:] >= MIN_HYDROTHERMAL_TIME))
    dry_hours_before = np.cumsum(~is_moist)[rainy_indices]
    return rainy_indices[np.diff(dry_hours_before, prepend=-1) > 0]


def find_cohort_infections(
    weather: SeasonWeather,
    periods: WetPeriods,
    is_moist: BoolArray,
    hydrothermal_time: CumulativeSeries,
) -> IntArray:
    """Return the ascending offsets at which cohorts infect."""
    cohort_starts = find_cohort_starts(weather.is_rainy, is_moist, hydrothermal_time)
    germinated_offsets = hydrothermal_time.find_offsets(cohort_starts, 1.0)
    dryness = compute_dryness(weather.hourly.air_temp_c, weather.calibrated_humidity_pct)
    mortality = accumulate_mortality(compute_detached_lifetime_days(dryness))
    death_offsets = mortality.find_offsets(germinated_offsets, 1.0)
    release_positions = _find_zoospore_releases(periods, germinated_offsets, death_offsets)
    return np.sort(_find_infections(weather, periods, release_positions))


def _find_zoospore_releases(
    periods: WetPeriods, germinated_offsets: IntArray, death_offsets: IntArray
) -> IntArray:
    """Return the position of the wet hour in which each cohort releases, if it lives until then."""
    temps_c, period_starts = periods.temp_c.data, set(periods.first_positions.tolist())
    lifetimes = periods.hour_indices.searchsorted([germinated_offsets, death_offsets]).T
    release_positions = []
    for first_position, death_position in lifetimes.tolist():
        wet_hours, degree_hours = 0, 0.0
        for position in range(first_position, death_position):
            if position in period_starts:
                wet_hours, degree_hours = 0, 0.0
            wet_hours += 1
            degree_hours += temps_c[position]
            if is_release_complete(wet_hours, degree_hours / wet_hours):
                release_positions.append(position)
                break  # Sporangia release once.
    return np.array(release_positions, dtype=np.int64)


def _find_infections(weather: SeasonWeather, periods: WetPeriods, release_positions: IntArray) -> IntArray:
    """Return when zoospores infect, counting from the first rainy hour since their release.

    They die when the wet period of their release ends.
    """
    rainy_positions = np.flatnonzero(weather.is_rainy[periods.hour_indices])
    dispersal_positions = find_next_offsets(rainy_positions, release_positions)
    degree_hours = CumulativeSeries(np.maximum(periods.temp_c, 0.0))
    infected_positions = degree_hours.find_offsets(dispersal_positions, COHORT_INFECTION_DEGREE_HOURS) - 1
    period_indices = periods.end_positions.searchsorted(release_positions, side="right")
    is_in_time = infected_positions < periods.end_positions[period_indices]
    return periods.hour_indices[infected_positions[is_in_time]] + 1
