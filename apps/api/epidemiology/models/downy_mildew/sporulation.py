"""Night sporulation of downy mildew lesions, with VitiMeteo's thresholds (Dubuis et al. 2012)."""

import numpy as np

from epidemiology.arrays import CumulativeSeries, find_runs, is_between
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.models.downy_mildew.survival import (
    accumulate_mortality,
    compute_attached_lifetime_days,
    compute_dryness,
)
from epidemiology.models.incubation import Sporulations

SPORULATION_DARK_HOURS = 4
SPORULATION_HUMIDITY_PCT = 92.0
SPORULATION_TEMP_RANGE_C = (12.0, 29.0)

# Blaeser & Weltzien 1979: sporangia are dead after 6 h above 30 °C.
LETHAL_TEMP_C = 30.0
LETHAL_HEAT_HOURS = 6


def find_sporulations(weather: SeasonWeather) -> Sporulations:
    """Return each run of 4 dark, mild and moist hours."""
    temp_c, humidity_pct = weather.hourly.air_temp_c, weather.calibrated_humidity_pct
    is_moist = weather.is_wet | (humidity_pct >= SPORULATION_HUMIDITY_PCT)
    is_suitable = is_moist & is_between(temp_c, SPORULATION_TEMP_RANGE_C)
    is_suitable[is_suitable] = weather.mark_dark_hours(np.flatnonzero(is_suitable))
    run_starts, run_ends = find_runs(is_suitable)
    start_offsets = run_starts[run_ends - run_starts >= SPORULATION_DARK_HOURS]
    completed_offsets = start_offsets + SPORULATION_DARK_HOURS

    mortality = accumulate_mortality(compute_attached_lifetime_days(compute_dryness(temp_c, humidity_pct)))
    heat_hours = CumulativeSeries(temp_c > LETHAL_TEMP_C)
    death_offsets = np.minimum(
        mortality.find_offsets(completed_offsets, 1.0),
        heat_hours.find_offsets(completed_offsets, LETHAL_HEAT_HOURS),
    )
    return Sporulations(start_offsets, completed_offsets, death_offsets)
