"""Infection by downy mildew: spores on the leaf need wet degree-hours (Blaeser & Weltzien 1979)."""

import math

import numpy as np

from epidemiology.arrays import SUM_TOLERANCE, CumulativeSeries, is_between
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.microclimate.wet_periods import WetPeriods
from epidemiology.models.candidates import (
    PATH_FLAGS,
    InfectionCandidates,
    InfectionRoutes,
    SeverityScale,
    WetPeriodTotals,
    describe_wet_periods,
)
from epidemiology.models.downy_mildew.inoculum import SPLASH_RAIN_MM, Inocula
from epidemiology.results.infection import InfectionPath
from epidemiology.tables import select_rows

# Degree-hours above 0 °C. The classes are VitiMeteo's (Bleyer et al. 2008).
DEGREE_HOUR_SCALE = SeverityScale(weak=50.0, moderate=100.0, strong=200.0)
INFECTION_TEMP_RANGE_C = (3.0, 29.0)  # Wet hours outside it add nothing, as in Agroscope's model.
# From this share of the required wetness, measured hours outweigh a dry forecast. Design choice.
MIN_UNFORECAST_PROGRESS = 0.5


def find_candidates(weather: SeasonWeather, periods: WetPeriods, inocula: Inocula) -> InfectionCandidates:
    """Return the `inocula` whose wetness reaches 50 °C·h, and whose path completes, within their period."""
    temp_c = weather.filled_temp_c
    is_counted = weather.is_wet & is_between(temp_c, INFECTION_TEMP_RANGE_C)
    degree_hours = CumulativeSeries(np.where(is_counted, temp_c, 0.0))
    totals = describe_wet_periods(weather, periods)
    wetness_offsets = degree_hours.find_offsets(inocula.wet_from_offsets, DEGREE_HOUR_SCALE.weak)

    running_index = int(totals.end_offsets.searchsorted(int(weather.now_offset)))
    if added_hours := _estimate_remaining_wet_hours(weather, totals, degree_hours, running_index):
        totals = _extend_period(totals, running_index, added_hours)
        is_splash = inocula.path_flags == PATH_FLAGS[InfectionPath.RAIN_SPLASH]
        is_running = inocula.period_indices == running_index
        wetness_offsets[is_splash & is_running] = totals.end_offsets[running_index]

    infected_offsets = np.maximum(wetness_offsets, inocula.earliest_offsets)
    indices = np.flatnonzero(infected_offsets <= totals.end_offsets[inocula.period_indices])
    indices = indices[infected_offsets[indices].argsort(kind="stable")]
    inocula = select_rows(inocula, indices)
    totals = select_rows(totals, inocula.period_indices)
    wet_from_offsets = inocula.wet_from_offsets
    final_degree_hours = degree_hours.get_amounts(wet_from_offsets, totals.end_offsets)
    elapsed_degree_hours = degree_hours.get_total(weather.now_offset) - degree_hours.totals[wet_from_offsets]
    routes = InfectionRoutes(
        path_flags=inocula.path_flags,
        infected_offsets=infected_offsets[indices],
        grades=DEGREE_HOUR_SCALE.grade_severities(final_degree_hours),
        wetness_progress=DEGREE_HOUR_SCALE.compute_progress(elapsed_degree_hours),
        first_night_indices=inocula.first_night_indices,
        end_night_indices=inocula.end_night_indices,
    )
    return InfectionCandidates(routes, totals)


def _estimate_remaining_wet_hours(
    weather: SeasonWeather, totals: WetPeriodTotals, degree_hours: CumulativeSeries, index: int
) -> int:
    """Return the hours that period `index` lacks to infect if its splashed leaves are wet now, or else 0.

    A forecast that missed a shower shows dry hours ahead, which would hide the infection until it is
    complete. The leaves are assumed to stay wet, and the event is cancelled if they do dry.
    """
    if index == len(totals.rain_mm) or totals.rain_mm[index] < SPLASH_RAIN_MM:
        return 0
    start_offset, end_offset = totals.start_offsets.item(index), totals.end_offsets.item(index)
    required = DEGREE_HOUR_SCALE.weak
    total = degree_hours.get_amount(start_offset, end_offset)
    elapsed = degree_hours.get_amount(start_offset, weather.now_offset)
    if total >= required - SUM_TOLERANCE or elapsed < MIN_UNFORECAST_PROGRESS * required:
        return 0
    wet_hours = totals.wet_hours.item(index)
    added_hours: int = math.ceil(wet_hours * required / total) - wet_hours
    reaches_next_period = weather.is_wet[end_offset : end_offset + added_hours + 1].any()
    exceeds_forecast = end_offset + added_hours > weather.hourly.hour_count
    return 0 if reaches_next_period or exceeds_forecast else added_hours


def _extend_period(totals: WetPeriodTotals, index: int, hour_count: int) -> WetPeriodTotals:
    """Add `hour_count` wet hours to period `index`, at its mean temperature."""
    added_hours = np.zeros_like(totals.wet_hours)
    added_hours[index] = hour_count
    return totals._replace(
        end_offsets=totals.end_offsets + added_hours,
        wet_hours=totals.wet_hours + added_hours,
        degree_hours=totals.degree_hours * (1 + added_hours / totals.wet_hours),
    )
