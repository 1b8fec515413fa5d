"""The discrete facts through which one weather series can raise or advance an alert."""

from collections.abc import Iterable

from epidemiology.arrays import SUM_DECIMALS
from epidemiology.diseases import Disease
from epidemiology.events.detection import WARNING_LEAD_HOURS
from epidemiology.models.candidates import InfectionCandidate
from epidemiology.weather_analysis import WeatherAnalysis


def describe_alert_conditions(analysis: WeatherAnalysis, diseases: Iterable[Disease]) -> list[object]:
    """Return values to compare between two analyses of one weather source.

    If they are equal, a unit with the same records and growth stages has the same levels and wash-off,
    and the same infections up to `WARNING_LEAD_HOURS` ahead, each as strong and as far advanced.
    """
    weather = analysis.weather
    conditions: list[object] = [round(weather.cumulative_rain_mm.totals.item(-1), SUM_DECIMALS)]
    for disease in diseases:
        model = analysis.models[disease]
        conditions += model.describe_level_conditions()
        conditions += [
            _describe_candidate(candidate, weather.now_offset)
            for candidate in model.candidates
            if candidate.period.start_offset <= weather.now_offset + WARNING_LEAD_HOURS
        ]
    return conditions


def _describe_candidate(candidate: InfectionCandidate, now_offset: float) -> object:
    """Omit what moves with every temperature: degree-hours, and the time of an incomplete infection."""
    period = candidate.period
    routes = [
        (
            route.path,
            route.grade,
            route.lesion_indices,
            route.infected_offset if route.infected_offset <= now_offset else None,
        )
        for route in candidate.routes
    ]
    return period.start_offset, period.start_offset <= now_offset, period.rain_mm, routes
