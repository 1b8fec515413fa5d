"""Botrytis bunch rot (Botrytis cinerea): the infection index of Broome et al. 1995."""

from functools import cached_property

import numpy as np

from epidemiology.arrays import FloatArray
from epidemiology.diseases import Disease
from epidemiology.host.phenology import is_stage_within
from epidemiology.models.candidates import SeverityScale
from epidemiology.models.wetness_model import WetnessModel
from epidemiology.results.assessment import DriverCode

FLOWER_STAGES = (60, 73)  # From flowering to fruit set.
BUNCH_STAGES = (77, 89)  # From bunch closure to harvest.

INDEX_INTERCEPT = -2.647866
# The index was fitted at 12-30 °C, and is evaluated at the nearest bound outside that range.
FITTED_TEMP_RANGE_C = (12.0, 30.0)
MIN_INFECTION_TEMP_C = 1.0  # Magarey et al. 2005: no infection in a colder wet period.


def compute_broome_index(wet_hours: FloatArray, mean_temp_c: FloatArray) -> FloatArray:
    """Return the logit of the infected share of inoculated berries."""
    temp_c = np.clip(mean_temp_c, *FITTED_TEMP_RANGE_C)
    hourly_gain = -0.374927 + 0.061601 * temp_c - 0.001511 * temp_c**2
    return INDEX_INTERCEPT + wet_hours * np.where(mean_temp_c > MIN_INFECTION_TEMP_C, hourly_gain, 0)


class BotrytisModel(WetnessModel):
    disease = Disease.BOTRYTIS
    susceptible_stages = (FLOWER_STAGES, BUNCH_STAGES)
    # Broome's interruption rule and risk classes: low above 0, moderate from 0.5, high from 1.
    max_dry_gap_hours = 4
    severity_scale = SeverityScale(initial=INDEX_INTERCEPT, weak=0.0, moderate=0.5, strong=1.0)
    score_severities = (0.0, 0.5, 1.0, 2.0)

    @cached_property
    def severities(self) -> FloatArray:
        return compute_broome_index(self.periods.running_wet_hours, self.periods.running_mean_temp_c)

    @cached_property
    def incubation(self) -> None:
        """Infections of flowers and green berries stay latent until the fruit ripens."""

    def get_driver_code(self, bbch_stage: int) -> DriverCode:
        if is_stage_within(bbch_stage, FLOWER_STAGES):
            return DriverCode.FLOWER_WETNESS
        return DriverCode.BUNCH_WETNESS
