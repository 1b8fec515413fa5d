"""Black rot (Phyllosticta ampelicida): Spotts' wetness table and Molitor's incubation."""

from functools import cached_property

import numpy as np

from epidemiology.arrays import FloatArray
from epidemiology.diseases import Disease
from epidemiology.microclimate.season_weather import accumulate_development
from epidemiology.models.candidates import SeverityScale
from epidemiology.models.incubation import Incubation
from epidemiology.models.wetness_model import WetnessModel
from epidemiology.results.assessment import DriverCode

# Spotts 1977: the wet hours that a light leaf infection needs at each temperature.
SPOTTS_TEMPS_C = (10.0, 13.0, 15.5, 18.5, 21.0, 24.0, 26.5, 29.0, 32.0)
SPOTTS_WET_HOURS = (24.0, 12.0, 9.0, 8.0, 7.0, 7.0, 6.0, 9.0, 12.0)

# Molitor et al. 2016: leaf symptoms at 175 °C·d, counting daily means between 6 and 24 °C.
INCUBATION_TEMP_RANGE_C = (6.0, 24.0)
INCUBATION_DEGREE_DAYS = 175.0
# The paper gives one date; the range ends this many times later. Design choice.
LATEST_INCUBATION_FACTOR = 1.2


def compute_required_wet_hours(temp_c: FloatArray) -> FloatArray:
    """Interpolate Spotts' table; infinity outside it, where nothing infects."""
    return np.interp(temp_c, SPOTTS_TEMPS_C, SPOTTS_WET_HOURS, left=np.inf, right=np.inf)


def compute_daily_incubation(daily_mean_temp_c: FloatArray) -> FloatArray:
    """Return the share of the incubation that passes on each day."""
    degree_days = np.clip(daily_mean_temp_c, *INCUBATION_TEMP_RANGE_C) - INCUBATION_TEMP_RANGE_C[0]
    return degree_days / INCUBATION_DEGREE_DAYS


class BlackRotModel(WetnessModel):
    disease = Disease.BLACK_ROT
    susceptible_stages = ((11, 81),)
    # Spores survive drying, but published limits run from 1 to 48 h. Design choice.
    max_dry_gap_hours = 4
    # Multiples of Spotts' wet hours: light from 1; FieldClimate's moderate and severe classes.
    severity_scale = SeverityScale(weak=1.0, moderate=1.5, strong=2.0)
    score_severities = (0.0, 1.0, 2.0, 3.0)

    @cached_property
    def severities(self) -> FloatArray:
        return self.periods.accumulate_values(1.0 / compute_required_wet_hours(self.periods.temp_c))

    @cached_property
    def incubation(self) -> Incubation:
        daily_rates = compute_daily_incubation(self.weather.daily_mean_temp_c)
        hourly_rates = self.weather.days.spread_over_hours(daily_rates)
        return Incubation(
            fastest=accumulate_development(hourly_rates),
            slowest=accumulate_development(hourly_rates / LATEST_INCUBATION_FACTOR),
        )

    def get_driver_code(self, bbch_stage: int) -> DriverCode:
        return DriverCode.LEAF_WETNESS
