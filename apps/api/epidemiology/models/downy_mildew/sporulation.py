"""Night sporulation of downy mildew lesions, with VitiMeteo's thresholds (Dubuis et al. 2012)."""

from typing import NamedTuple

from epidemiology.arrays import CumulativeSeries, find_runs, is_between
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.models.downy_mildew.survival import (
    accumulate_mortality,
    compute_attached_lifetime_days,
    compute_dryness,
)

SPORULATION_DARK_HOURS = 4
SPORULATION_HUMIDITY_PCT = 92.0
SPORULATION_TEMP_RANGE_C = (12.0, 29.0)

# Blaeser & Weltzien 1979: sporangia are dead after 6 h above 30 °C.
LETHAL_TEMP_C = 30.0
LETHAL_HEAT_HOURS = 6


class Sporulation(NamedTuple):
    """A night on which any active lesion bears a batch of sporangia."""

    start_offset: int  # The lesion must exist by then.
    completed_offset: int
    death_offset: float  # Infinity if the batch outlives the series.


def find_sporulations(weather: SeasonWeather) -> list[Sporulation]:
    """Return each run of 4 dark, mild and moist hours. All three offsets ascend with the list."""
    temp_c, humidity_pct = weather.hourly.air_temp_c, weather.calibrated_humidity_pct
    is_moist = weather.is_wet | (humidity_pct >= SPORULATION_HUMIDITY_PCT)
    is_suitable = weather.is_dark & is_moist & is_between(temp_c, SPORULATION_TEMP_RANGE_C)
    lifetime_days = compute_attached_lifetime_days(compute_dryness(temp_c, humidity_pct))
    mortality = accumulate_mortality(lifetime_days)
    heat_hours = CumulativeSeries(temp_c > LETHAL_TEMP_C)

    sporulations = []
    for start_offset, end_offset in find_runs(is_suitable):
        completed_offset = start_offset + SPORULATION_DARK_HOURS
        if completed_offset <= end_offset:
            death_offset = min(
                mortality.find_offset(completed_offset, 1.0),
                heat_hours.find_offset(completed_offset, LETHAL_HEAT_HOURS),
            )
            sporulations.append(Sporulation(start_offset, completed_offset, death_offset))
    return sporulations
