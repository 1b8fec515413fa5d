"""Infection by downy mildew: wet degree-hours (Blaeser & Weltzien 1979) along three paths."""

import math
from bisect import bisect_left, bisect_right
from collections.abc import Mapping, Sequence
from typing import NamedTuple

import numpy as np

from epidemiology.arrays import SUM_TOLERANCE, CumulativeSeries, is_between
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.microclimate.wet_periods import WetPeriods
from epidemiology.models.candidates import (
    InfectionCandidate,
    InfectionRoute,
    SeverityScale,
    WetPeriod,
    describe_wet_periods,
)
from epidemiology.models.downy_mildew.sporulation import Sporulation
from epidemiology.results.infection import InfectionPath, InfectionStrength

# Degree-hours above 0 °C. The classes are VitiMeteo's (Bleyer et al. 2008).
DEGREE_HOUR_SCALE = SeverityScale(weak=50.0, moderate=100.0, strong=200.0)
INFECTION_TEMP_RANGE_C = (3.0, 29.0)  # Wet hours outside it add nothing, as in Agroscope's model.
SPLASH_RAIN_MM = 2.5  # Kennelly et al. 2007.
# From this share of the required wetness, measured hours outweigh a dry forecast. Design choice.
MIN_UNFORECAST_PROGRESS = 0.5


class WetnessInfection(NamedTuple):
    """What the wetness does for spores that are on the leaf from a given time."""

    infected_offset: int
    strength: InfectionStrength
    wetness_progress: float


class InfectionFinder:
    """Finds the routes by which each wet period of one weather series can infect."""

    def __init__(
        self,
        weather: SeasonWeather,
        cohort_infections: Mapping[int, int],
        sporulations: Sequence[Sporulation],
    ) -> None:
        temp_c = weather.filled_temp_c
        is_counted = weather.is_wet & is_between(temp_c, INFECTION_TEMP_RANGE_C)
        self._weather = weather
        self._degree_hours = CumulativeSeries(np.where(is_counted, temp_c, 0.0))
        self._cohort_infections = cohort_infections
        self._sporulation_starts = tuple(batch.start_offset for batch in sporulations)
        self._sporulation_ends = [batch.completed_offset for batch in sporulations]
        self._sporangia_deaths = [batch.death_offset for batch in sporulations]

    def find_candidates(self, periods: WetPeriods) -> list[InfectionCandidate]:
        totals = self._degree_hours.totals
        degree_hours = totals[periods.end_offsets] - totals[periods.start_offsets]
        is_long_enough = degree_hours >= DEGREE_HOUR_SCALE.weak - SUM_TOLERANCE
        now_offset = self._weather.now_offset
        is_running = (periods.start_offsets < now_offset) & (periods.end_offsets >= int(now_offset))
        candidates = []
        for period in describe_wet_periods(self._weather, periods, is_long_enough | is_running):
            if infection := self._find_infection(period.start_offset, period.end_offset):
                routes = self._find_primary_routes(period, infection)
                routes += self._find_secondary_routes(period, infection)
                candidates.append(InfectionCandidate(period, routes))
            elif candidate := self._extend_running_period(period):
                candidates.append(candidate)
        return candidates

    def _extend_running_period(self, period: WetPeriod) -> InfectionCandidate | None:
        """Let splashed leaves that are wet now stay wet until they are infected.

        A forecast that missed a shower shows dry hours ahead, which would hide the infection until
        it is complete. The event is cancelled if the leaves do dry.
        """
        progress = self._compute_progress(period.start_offset)
        if period.rain_mm < SPLASH_RAIN_MM or progress < MIN_UNFORECAST_PROGRESS:
            return None
        total = self._degree_hours.get_amount(period.start_offset, period.end_offset)
        wet_hours = math.ceil(period.wet_hours * DEGREE_HOUR_SCALE.weak / total)
        end_offset = period.end_offset + wet_hours - period.wet_hours
        if self._weather.is_wet[period.end_offset : end_offset + 1].any():
            return None  # It would overlap the next wet period.
        degree_hours = period.degree_hours * wet_hours / period.wet_hours
        return InfectionCandidate(
            period._replace(end_offset=end_offset, wet_hours=wet_hours, degree_hours=degree_hours),
            [InfectionRoute(InfectionPath.RAIN_SPLASH, end_offset, InfectionStrength.WEAK, progress)],
        )

    def _find_infection(self, start_offset: int, end_offset: int) -> WetnessInfection | None:
        """Return the infection by the wet hours between two offsets, if they reach 50 °C·h."""
        infected_offset = self._degree_hours.find_offset(start_offset, DEGREE_HOUR_SCALE.weak)
        if infected_offset > end_offset:
            return None
        total = self._degree_hours.get_amount(start_offset, end_offset)
        is_complete = infected_offset <= self._weather.now_offset
        progress = 1.0 if is_complete else self._compute_progress(start_offset)
        return WetnessInfection(int(infected_offset), DEGREE_HOUR_SCALE.grade_severity(total), progress)

    def _compute_progress(self, start_offset: int) -> float:
        elapsed = self._degree_hours.get_amount(start_offset, self._weather.now_offset)
        return DEGREE_HOUR_SCALE.compute_progress(elapsed)

    def _find_primary_routes(self, period: WetPeriod, infection: WetnessInfection) -> list[InfectionRoute]:
        """A primary infection completes once the wetness suffices and its own path has."""
        path_offsets: dict[InfectionPath, float] = {}
        if period.rain_mm >= SPLASH_RAIN_MM:
            rain_mm = self._weather.cumulative_rain_mm
            splash_offset = rain_mm.find_offset(period.start_offset, SPLASH_RAIN_MM)
            path_offsets[InfectionPath.RAIN_SPLASH] = splash_offset
        if period.start_offset in self._cohort_infections:
            cohort_offset = self._cohort_infections[period.start_offset]
            path_offsets[InfectionPath.OOSPORE_COHORT] = cohort_offset
        wetness_offset, strength, progress = infection
        return [
            InfectionRoute(path, max(wetness_offset, int(offset)), strength, progress)
            for path, offset in path_offsets.items()
        ]

    def _find_secondary_routes(self, period: WetPeriod, infection: WetnessInfection) -> list[InfectionRoute]:
        """Surviving sporangia use the whole period; those formed during it use the remainder."""
        first_surviving = bisect_right(self._sporangia_deaths, period.start_offset)
        first_new = bisect_right(self._sporulation_ends, period.start_offset)
        first_later = bisect_left(self._sporulation_ends, period.end_offset)
        routes = []
        if lesion_indices := self._sporulation_starts[first_surviving:first_new]:
            routes.append(InfectionRoute(InfectionPath.SECONDARY, *infection, lesion_indices))
        for index in range(first_new, first_later):
            if remainder := self._find_infection(self._sporulation_ends[index], period.end_offset):
                lesion_indices = (self._sporulation_starts[index],)
                routes.append(InfectionRoute(InfectionPath.SECONDARY, *remainder, lesion_indices))
        return routes
