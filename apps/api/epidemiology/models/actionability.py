"""Which infections justify a spray.

Spraying before every wet period that can infect takes as many sprays as a 10-day calendar.
"""

from typing import NamedTuple

from epidemiology.arrays import BoolArray, FloatArray, IntArray, is_between
from epidemiology.host.phenology import BBCH_RIPE, FLOWERING_STAGES
from epidemiology.results.infection import Actionability
from epidemiology.tables import classify_rows

MIN_ACTIONABLE_RAIN_MM = 2.5


class InfectionContexts(NamedTuple):
    """A table of infections, with the state of the unit when each completes."""

    is_weak: BoolArray
    rain_mm: FloatArray
    bbch_stages: IntArray
    has_pressure: BoolArray  # The disease needs protection then even without a wet period.
    has_recent_symptoms: BoolArray  # A scouting found the disease in the 21 days before.


def judge_wetness_infections(contexts: InfectionContexts) -> list[Actionability]:
    """Require unripe fruit, rain or a known source of spores, and strength or open flowers."""
    has_little_rain = contexts.rain_mm < MIN_ACTIONABLE_RAIN_MM
    exclusions = {
        Actionability.GROWTH_STAGE: contexts.bbch_stages >= BBCH_RIPE,
        Actionability.TOO_LITTLE_RAIN: has_little_rain & ~contexts.has_recent_symptoms,
        Actionability.TOO_WEAK: contexts.is_weak & ~is_between(contexts.bbch_stages, FLOWERING_STAGES),
    }
    return classify_rows(exclusions, Actionability.ACTIONABLE)
