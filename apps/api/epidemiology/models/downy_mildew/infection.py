"""Infection by downy mildew: wet degree-hours (Blaeser & Weltzien 1979) along three paths."""

import math
from bisect import bisect_left, bisect_right

import numpy as np
from msgspec import Struct
from msgspec.structs import replace

from epidemiology.arrays import CumulativeSeries, IntArray, create_rows, find_next_offsets, is_between
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.microclimate.wet_periods import WetPeriods
from epidemiology.models.candidates import (
    InfectionCandidate,
    InfectionRoute,
    SeverityScale,
    WetPeriod,
    describe_wet_periods,
)
from epidemiology.models.downy_mildew.sporulation import Sporulations
from epidemiology.results.infection import InfectionPath

# Degree-hours above 0 °C. The classes are VitiMeteo's (Bleyer et al. 2008).
DEGREE_HOUR_SCALE = SeverityScale(weak=50.0, moderate=100.0, strong=200.0)
INFECTION_TEMP_RANGE_C = (3.0, 29.0)  # Wet hours outside it add nothing, as in Agroscope's model.
SPLASH_RAIN_MM = 2.5  # Kennelly et al. 2007.
# From this share of the required wetness, measured hours outweigh a dry forecast. Design choice.
MIN_UNFORECAST_PROGRESS = 0.5


class WetnessEffect(Struct, frozen=True):
    """What a wet period does for spores that are on the leaf from a given time."""

    infected_offset: int  # After the end of the period if its wetness does not suffice.
    grade: int
    progress: float


class InfectionFinder:
    """Finds the routes by which each wet period of one weather series can infect."""

    def __init__(self, weather: SeasonWeather, periods: WetPeriods, sporulations: Sporulations) -> None:
        temp_c = weather.filled_temp_c
        is_counted = weather.is_wet & is_between(temp_c, INFECTION_TEMP_RANGE_C)
        self._weather = weather
        self._periods = periods
        self._degree_hours = CumulativeSeries(np.where(is_counted, temp_c, 0.0))
        self._sporulation_starts: tuple[int, ...] = tuple(sporulations.start_offsets.tolist())
        self._sporulation_ends: list[int] = sporulations.completed_offsets.tolist()
        self._sporangia_deaths: list[int] = sporulations.death_offsets.tolist()
        self._new_sporangia_effects = self._compute_effects(sporulations.completed_offsets)

    def find_candidates(self, cohort_infection_offsets: IntArray) -> list[InfectionCandidate]:
        start_offsets = self._periods.start_offsets
        candidates = []
        for period, effect, splash_offset, cohort_offset in zip(
            describe_wet_periods(self._weather, self._periods),
            self._compute_effects(start_offsets),
            self._weather.cumulative_rain_mm.find_offsets(start_offsets, SPLASH_RAIN_MM).tolist(),
            find_next_offsets(cohort_infection_offsets, start_offsets + 1).tolist(),
            strict=True,
        ):
            if effect.infected_offset <= period.end_offset:
                routes = _find_primary_routes(period, effect, splash_offset, cohort_offset)
                routes += self._find_secondary_routes(period, effect)
                candidates.append(InfectionCandidate(period, routes))
            elif candidate := self._extend_running_period(period, effect):
                candidates.append(candidate)
        return [candidate for candidate in candidates if candidate.routes]

    def _compute_effects(self, arrival_offsets: IntArray) -> list[WetnessEffect]:
        """Return the effect of the wetness from each of `arrival_offsets` to the next end of a period."""
        degree_hours, weather = self._degree_hours, self._weather
        end_offsets = find_next_offsets(self._periods.end_offsets, arrival_offsets)
        elapsed = degree_hours.get_total(weather.now_offset) - degree_hours.totals[arrival_offsets]
        return create_rows(
            WetnessEffect,
            infected_offset=degree_hours.find_offsets(arrival_offsets, DEGREE_HOUR_SCALE.weak),
            grade=DEGREE_HOUR_SCALE.grade_severities(degree_hours.get_amounts(arrival_offsets, end_offsets)),
            progress=DEGREE_HOUR_SCALE.compute_progress(elapsed),
        )

    def _find_secondary_routes(self, period: WetPeriod, effect: WetnessEffect) -> list[InfectionRoute]:
        """Surviving sporangia use the whole period; those formed during it use the remainder."""
        first_surviving = bisect_right(self._sporangia_deaths, period.start_offset)
        first_new = bisect_right(self._sporulation_ends, period.start_offset)
        first_later = bisect_left(self._sporulation_ends, period.end_offset)
        routes = []
        if lesion_indices := self._sporulation_starts[first_surviving:first_new]:
            routes.append(_create_secondary_route(effect, lesion_indices))
        for index in range(first_new, first_later):
            remainder = self._new_sporangia_effects[index]
            if remainder.infected_offset <= period.end_offset:
                routes.append(_create_secondary_route(remainder, (self._sporulation_starts[index],)))
        return routes

    def _extend_running_period(self, period: WetPeriod, effect: WetnessEffect) -> InfectionCandidate | None:
        """Let splashed leaves that are wet now stay wet until they are infected.

        A forecast that missed a shower shows dry hours ahead, which would hide the infection until
        it is complete. The event is cancelled if the leaves do dry.
        """
        has_ended = period.end_offset < int(self._weather.now_offset)
        if has_ended or period.rain_mm < SPLASH_RAIN_MM or effect.progress < MIN_UNFORECAST_PROGRESS:
            return None
        total = self._degree_hours.get_amount(period.start_offset, period.end_offset)
        wet_hours = math.ceil(period.wet_hours * DEGREE_HOUR_SCALE.weak / total)
        end_offset = period.end_offset + wet_hours - period.wet_hours
        if self._weather.is_wet[period.end_offset : end_offset + 1].any():
            return None  # It would overlap the next wet period.
        degree_hours = period.degree_hours * wet_hours / period.wet_hours
        return InfectionCandidate(
            replace(period, end_offset=end_offset, wet_hours=wet_hours, degree_hours=degree_hours),
            [InfectionRoute(InfectionPath.RAIN_SPLASH, end_offset, effect.grade, effect.progress)],
        )


def _find_primary_routes(
    period: WetPeriod, effect: WetnessEffect, splash_offset: int, cohort_offset: int
) -> list[InfectionRoute]:
    """A primary infection completes once the wetness suffices and its own path has."""
    path_offsets = ((InfectionPath.RAIN_SPLASH, splash_offset), (InfectionPath.OOSPORE_COHORT, cohort_offset))
    return [
        InfectionRoute(path, max(effect.infected_offset, offset), effect.grade, effect.progress)
        for path, offset in path_offsets
        if offset <= period.end_offset
    ]


def _create_secondary_route(effect: WetnessEffect, lesion_indices: tuple[int, ...]) -> InfectionRoute:
    return InfectionRoute(
        InfectionPath.SECONDARY, effect.infected_offset, effect.grade, effect.progress, lesion_indices
    )
