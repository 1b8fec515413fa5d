"""The course of each candidate infection on one unit, from its wet period to its outcome."""

from datetime import date
from typing import NamedTuple

import numpy as np

from epidemiology.arrays import BoolArray, FloatArray, IntArray, replace_unknown
from epidemiology.host.protection import find_cure_offsets, mark_protected_offsets
from epidemiology.hourly_weather import HOURS_PER_DAY
from epidemiology.ingredients.catalogue import get_longest_curative_window_hours
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.results.infection import InfectionOutcome, InfectionStage
from epidemiology.tables import classify_rows
from epidemiology.unit_disease import UnitDisease

# Young leaves show symptoms from this share of the incubation (Bleyer et al. 2008).
EARLIEST_SYMPTOM_INCUBATION = 0.7
# Design choices: an event expires this long after its latest symptom date or, if it has none,
# after its wet period.
LESION_LIFETIME_HOURS = 14 * HOURS_PER_DAY
LATENT_EVENT_LIFETIME_HOURS = 7 * HOURS_PER_DAY

# An infection has the first of these that applies.
RANKED_OUTCOMES = (
    InfectionOutcome.BLOCKED,
    InfectionOutcome.CURED,
    InfectionOutcome.CONFIRMED,
    InfectionOutcome.SYMPTOMS_ABSENT,
    InfectionOutcome.EXPIRED,
)


class InfectionCourses(NamedTuple):
    """A table of the offsets at which infections pass each stage. NaN is a stage that is never reached."""

    start_offsets: IntArray
    infected_offsets: IntArray
    curative_end_offsets: FloatArray
    outcome_ranks: IntArray  # Indices into `RANKED_OUTCOMES`.
    outcome_offsets: FloatArray  # The event is open until then.
    earliest_symptom_offsets: FloatArray
    latest_symptom_offsets: FloatArray
    lesion_end_offsets: FloatArray  # Its lesions can bear spores until then.

    def mark_outcome(self, outcome: InfectionOutcome) -> BoolArray:
        return np.equal(self.outcome_ranks, RANKED_OUTCOMES.index(outcome))

    def mark_symptoms_due(self, offsets: FloatArray) -> BoolArray:
        return (offsets >= self.earliest_symptom_offsets) | self.mark_outcome(InfectionOutcome.CONFIRMED)

    def classify_stages(self, offsets: FloatArray, sporulation_offsets: FloatArray) -> list[InfectionStage]:
        """Return the stage of each infection at its element of `offsets`."""
        is_blocked = self.mark_outcome(InfectionOutcome.BLOCKED)
        conditions = {
            InfectionStage.FORECAST: offsets < self.start_offsets,
            InfectionStage.IN_PROGRESS: (offsets < self.infected_offsets) | is_blocked,
            InfectionStage.SPORULATING: offsets >= sporulation_offsets,
            InfectionStage.SYMPTOMS_DUE: self.mark_symptoms_due(offsets),
        }
        return classify_rows(conditions, InfectionStage.INCUBATING)


def trace_infection_courses(unit_disease: UnitDisease) -> InfectionCourses:
    """Return the course that the weather, the treatments and the scoutings imply for each candidate."""
    weather, deposits, scoutings = unit_disease.weather, unit_disease.deposits, unit_disease.scoutings
    routes, periods = unit_disease.model.candidates
    start_offsets, infected_offsets = periods.start_offsets, routes.infected_offsets
    incurable_offsets, symptoms_from, symptoms_to = unit_disease.model.incubation_schedules
    window_hours = get_longest_curative_window_hours(unit_disease.disease)
    curative_ends = np.minimum(incurable_offsets, infected_offsets + (window_hours or np.nan))
    visible_from = np.floor(
        infected_offsets + EARLIEST_SYMPTOM_INCUBATION * (symptoms_from - infected_offsets)
    )
    lesion_ends = symptoms_to + LESION_LIFETIME_HOURS

    is_protected = mark_protected_offsets(weather, deposits, start_offsets)
    blocked_offsets = np.where(is_protected, infected_offsets, np.nan)
    cured_offsets = find_cure_offsets(weather, deposits, start_offsets, infected_offsets, curative_ends)
    found_offsets = _find_scouting_offsets(weather, scoutings.symptom_dates, visible_from, lesion_ends)
    clean_offsets = _find_scouting_offsets(weather, scoutings.clean_dates, symptoms_from, lesion_ends)
    expiry_offsets = replace_unknown(lesion_ends, periods.end_offsets + LATENT_EVENT_LIFETIME_HOURS)
    ranked_offsets = np.array([blocked_offsets, cured_offsets, found_offsets, clean_offsets, expiry_offsets])
    ranks = np.isfinite(ranked_offsets).argmax(axis=0)

    has_lesions = ~is_protected & np.isnan(cured_offsets)
    lesion_ends = np.where(np.isnan(found_offsets), replace_unknown(clean_offsets, lesion_ends), lesion_ends)
    return InfectionCourses(
        start_offsets=start_offsets,
        infected_offsets=infected_offsets,
        curative_end_offsets=curative_ends,
        outcome_ranks=ranks,
        outcome_offsets=ranked_offsets[ranks, np.arange(len(ranks))],
        earliest_symptom_offsets=np.where(has_lesions, symptoms_from, np.nan),
        latest_symptom_offsets=np.where(has_lesions, symptoms_to, np.nan),
        lesion_end_offsets=np.where(has_lesions, lesion_ends, np.nan),
    )


def _find_scouting_offsets(
    weather: SeasonWeather, dates: list[date], start_offsets: FloatArray, end_offsets: FloatArray
) -> FloatArray:
    """Return the time of the first of the ascending `dates` whose day overlaps each span, or NaN.

    A scouting has no time of day, so it takes the earliest time in that overlap, and at most now.
    """
    day_starts = np.array([*map(weather.days.get_start_offset, dates), np.nan])
    first_day_starts = day_starts[day_starts[:-1].searchsorted(start_offsets - HOURS_PER_DAY, side="right")]
    offsets = np.minimum(np.maximum(first_day_starts, start_offsets), weather.now_offset)
    return np.where(first_day_starts <= end_offsets, offsets, np.nan)
