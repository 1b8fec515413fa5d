"""Incubation of downy mildew: the two curves of Rossi et al. 2008, fitted to Goidanich's data."""

from epidemiology.arrays import FloatArray
from epidemiology.hourly_weather import HOURS_PER_DAY
from epidemiology.microclimate.season_weather import accumulate_development
from epidemiology.models.incubation import Incubation


def compute_shortest_incubation_days(temp_c: FloatArray) -> FloatArray:
    return 45.1 - 3.45 * temp_c + 0.073 * temp_c**2


def compute_longest_incubation_days(temp_c: FloatArray) -> FloatArray:
    return 59.9 - 4.55 * temp_c + 0.095 * temp_c**2


def compute_incubation(hourly_temp_c: FloatArray) -> Incubation:
    """Each hour adds 1 / (24 · days) of the incubation, at its own temperature."""
    shortest_hours = HOURS_PER_DAY * compute_shortest_incubation_days(hourly_temp_c)
    longest_hours = HOURS_PER_DAY * compute_longest_incubation_days(hourly_temp_c)
    return Incubation(
        fastest=accumulate_development(1.0 / shortest_hours),
        slowest=accumulate_development(1.0 / longest_hours),
    )
