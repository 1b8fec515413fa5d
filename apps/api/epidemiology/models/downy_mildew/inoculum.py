"""The spores that reach the leaves in each wet period, along downy mildew's three paths."""

from typing import NamedTuple

import numpy as np

from epidemiology.arrays import IntArray, find_next_offsets
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.microclimate.wet_periods import WetPeriods
from epidemiology.models.candidates import PATH_FLAGS
from epidemiology.models.incubation import Sporulations
from epidemiology.results.infection import InfectionPath
from epidemiology.tables import concatenate_tables

SPLASH_RAIN_MM = 2.5  # Kennelly et al. 2007.


class Inocula(NamedTuple):
    """A table with one row per source of spores and wet period."""

    period_indices: IntArray
    path_flags: IntArray
    wet_from_offsets: IntArray  # The period's wetness counts from then.
    earliest_offsets: IntArray  # The path completes no infection before then.
    first_night_indices: IntArray  # As in `InfectionRoutes`.
    end_night_indices: IntArray


def find_inocula(
    weather: SeasonWeather, periods: WetPeriods, cohort_offsets: IntArray, sporulations: Sporulations
) -> Inocula:
    """`cohort_offsets` holds the ascending times at which oospore cohorts infect."""
    splash_offsets = weather.cumulative_rain_mm.find_offsets(periods.start_offsets, SPLASH_RAIN_MM)
    next_cohort_offsets = find_next_offsets(cohort_offsets, periods.start_offsets + 1)
    return concatenate_tables(
        [
            _create_primary_inocula(periods, InfectionPath.RAIN_SPLASH, splash_offsets),
            _create_primary_inocula(periods, InfectionPath.OOSPORE_COHORT, next_cohort_offsets),
            _find_surviving_sporangia(periods, sporulations),
            _find_new_sporangia(periods, sporulations),
        ]
    )


def _create_primary_inocula(periods: WetPeriods, path: InfectionPath, earliest_offsets: IntArray) -> Inocula:
    period_count = len(earliest_offsets)
    no_nights = np.zeros(period_count, dtype=np.int64)
    return Inocula(
        period_indices=np.arange(period_count),
        path_flags=np.full(period_count, PATH_FLAGS[path]),
        wet_from_offsets=periods.start_offsets,
        earliest_offsets=earliest_offsets,
        first_night_indices=no_nights,
        end_night_indices=no_nights,
    )


def _find_surviving_sporangia(periods: WetPeriods, sporulations: Sporulations) -> Inocula:
    """Sporangia that are alive at the start of a period use all of its wetness."""
    first_nights = sporulations.death_offsets.searchsorted(periods.start_offsets, side="right")
    end_nights = sporulations.completed_offsets.searchsorted(periods.start_offsets, side="right")
    indices = np.flatnonzero(first_nights < end_nights)
    offsets = periods.start_offsets[indices]
    return _create_secondary_inocula(indices, offsets, first_nights[indices], end_nights[indices])


def _find_new_sporangia(periods: WetPeriods, sporulations: Sporulations) -> Inocula:
    """Sporangia that form during a period use the remainder of its wetness."""
    offsets = sporulations.completed_offsets
    ended_counts = periods.end_offsets.searchsorted(offsets, side="right")
    nights = np.flatnonzero(periods.start_offsets.searchsorted(offsets) > ended_counts)
    return _create_secondary_inocula(ended_counts[nights], offsets[nights], nights, nights + 1)


def _create_secondary_inocula(
    period_indices: IntArray, offsets: IntArray, first_night_indices: IntArray, end_night_indices: IntArray
) -> Inocula:
    path_flags = np.full(len(offsets), PATH_FLAGS[InfectionPath.SECONDARY])
    return Inocula(period_indices, path_flags, offsets, offsets, first_night_indices, end_night_indices)
