"""Wet periods whose weather allows an infection, before anything is known about the vines."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from epidemiology.arrays import (
    SUM_DECIMALS,
    SUM_TOLERANCE,
    BoolArray,
    FloatArray,
    IntArray,
    find_next_offsets,
)
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.microclimate.wet_periods import WetPeriods
from epidemiology.results.infection import InfectionPath, InfectionStrength
from epidemiology.tables import select_rows

STRENGTHS_BY_GRADE = tuple(InfectionStrength)
PATH_FLAGS = {path: 1 << index for index, path in enumerate(InfectionPath)}


class WetPeriodTotals(NamedTuple):
    """A table with one row per wet period."""

    start_offsets: IntArray
    end_offsets: IntArray
    wet_hours: IntArray
    degree_hours: FloatArray  # Sum of the temperatures of the wet hours, °C·h.
    rain_mm: FloatArray
    is_wetness_estimated: BoolArray
    is_rain_substituted: BoolArray


class InfectionRoutes(NamedTuple):
    """A table with one row per way in which a wet period infects."""

    path_flags: IntArray  # Values of `PATH_FLAGS`.
    infected_offsets: IntArray
    grades: IntArray  # Indices into `STRENGTHS_BY_GRADE`.
    wetness_progress: FloatArray  # Share of the required wetness that has accrued by now.
    # A range of the model's sporulation nights. Unless it is empty, the route needs a lesion on one of them.
    first_night_indices: IntArray
    end_night_indices: IntArray


class InfectionCandidates(NamedTuple):
    """Two parallel tables, by ascending time of infection. A period repeats for each of its routes."""

    routes: InfectionRoutes
    periods: WetPeriodTotals


@dataclass(frozen=True, slots=True, kw_only=True)
class SeverityScale:
    """The values of a model's severity at which each strength of infection begins."""

    initial: float = 0.0  # Before the first wet hour.
    weak: float
    moderate: float
    strong: float

    def grade_severities(self, severities: FloatArray) -> IntArray:
        """Return the index into `STRENGTHS_BY_GRADE` of each of `severities`."""
        return np.array((self.moderate, self.strong)).searchsorted(severities + SUM_TOLERANCE, side="right")

    def compute_progress(self, severities: FloatArray) -> FloatArray:
        """Return each of `severities` as a share, from 0 to 1, of what a weak infection needs."""
        return np.interp(severities, (self.initial, self.weak), (0.0, 1.0))


def describe_wet_periods(weather: SeasonWeather, periods: WetPeriods) -> WetPeriodTotals:
    rain_mm = weather.cumulative_rain_mm.get_amounts(periods.start_offsets, periods.end_offsets)
    is_estimated = weather.is_wetness_estimated[periods.hour_indices]
    is_substituted = (weather.rain_mm > weather.hourly.rain_mm)[periods.hour_indices]
    return WetPeriodTotals(
        start_offsets=periods.start_offsets,
        end_offsets=periods.end_offsets,
        wet_hours=periods.wet_hour_counts,
        degree_hours=np.add.reduceat(periods.temp_c, periods.first_positions),
        rain_mm=rain_mm.round(SUM_DECIMALS),
        is_wetness_estimated=np.logical_or.reduceat(is_estimated, periods.first_positions),
        is_rain_substituted=np.logical_or.reduceat(is_substituted, periods.first_positions),
    )


def find_severity_candidates(
    weather: SeasonWeather,
    periods: WetPeriods,
    severities: FloatArray,
    scale: SeverityScale,
    path: InfectionPath,
) -> InfectionCandidates:
    """Return the periods in which `severities`, the running value per wet hour, reach infection."""
    is_infected = severities >= scale.weak - SUM_TOLERANCE
    infected_offsets = find_next_offsets(periods.hour_indices[is_infected], periods.start_offsets) + 1
    indices = np.flatnonzero(infected_offsets <= periods.end_offsets)
    elapsed_severities = np.where(periods.hour_indices < int(weather.now_offset), severities, scale.initial)
    routes = InfectionRoutes(
        path_flags=np.full_like(indices, PATH_FLAGS[path]),
        infected_offsets=infected_offsets[indices],
        grades=scale.grade_severities(periods.compute_maxima(severities)[indices]),
        wetness_progress=scale.compute_progress(periods.compute_maxima(elapsed_severities)[indices]),
        first_night_indices=np.zeros_like(indices),
        end_night_indices=np.zeros_like(indices),
    )
    return InfectionCandidates(routes, select_rows(describe_wet_periods(weather, periods), indices))
