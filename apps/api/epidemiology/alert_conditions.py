"""The discrete facts through which one weather series can raise or advance an alert."""

from collections.abc import Iterable

import numpy as np

from epidemiology.arrays import SUM_DECIMALS, UNREACHED_OFFSET
from epidemiology.diseases import DISEASES_ALERTED_BY_LEVEL_ONLY, Disease
from epidemiology.events.detection import WARNING_LEAD_HOURS
from epidemiology.models.candidates import InfectionCandidates
from epidemiology.weather_analysis import WeatherAnalysis


def describe_alert_conditions(analysis: WeatherAnalysis, diseases: Iterable[Disease]) -> list[object]:
    """Return values to compare between two analyses of one weather source.

    If they are equal, a unit with the same records and growth stages has the same levels and wash-off,
    and the same alerting infections up to `WARNING_LEAD_HOURS` ahead, each as strong and as far advanced.
    """
    weather = analysis.weather
    conditions: list[object] = [round(weather.cumulative_rain_mm.totals.item(-1), SUM_DECIMALS)]
    for disease in diseases:
        model = analysis.models[disease]
        conditions += model.describe_level_conditions()
        if disease not in DISEASES_ALERTED_BY_LEVEL_ONLY:
            conditions += _describe_candidates(model.candidates, weather.now_offset)
    return conditions


def _describe_candidates(candidates: InfectionCandidates, now_offset: float) -> Iterable[object]:
    """Omit what moves with every temperature: degree-hours, and the time of an incomplete infection."""
    routes, periods = candidates
    columns = (
        periods.start_offsets,
        periods.start_offsets <= now_offset,
        periods.rain_mm,
        routes.path_flags,
        routes.grades,
        routes.first_night_indices,
        routes.end_night_indices,
        np.where(routes.infected_offsets <= now_offset, routes.infected_offsets, UNREACHED_OFFSET),
    )
    is_within_lead = periods.start_offsets <= now_offset + WARNING_LEAD_HOURS
    return sorted(zip(*(column[is_within_lead].tolist() for column in columns), strict=True))
