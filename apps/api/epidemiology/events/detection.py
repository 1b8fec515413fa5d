"""Turn the wet periods that can infect into one unit's infection events."""

from collections.abc import Iterable
from functools import cache
from itertools import repeat

import numpy as np

from epidemiology.arrays import SUM_TOLERANCE, BoolArray, FloatArray, IntArray
from epidemiology.events.course import RANKED_OUTCOMES, InfectionCourses, trace_infection_courses
from epidemiology.events.viability import Infections, find_infections
from epidemiology.hourly_weather import HOUR
from epidemiology.models.actionability import InfectionContexts
from epidemiology.models.candidates import PATH_FLAGS, STRENGTHS_BY_GRADE, WetPeriodTotals
from epidemiology.models.disease_model import DiseaseModel
from epidemiology.results.infection import (
    Actionability,
    InfectionEvent,
    InfectionOutcome,
    InfectionPath,
    InfectionStrength,
)
from epidemiology.tables import build_dataclass_rows, select_rows
from epidemiology.unit_disease import UnitDisease

WARNING_LEAD_HOURS = 48  # An actionable, unprotected event counts as warned of from then on.
MAX_AGE_AT_UNIT_CREATION = 48 * HOUR


def detect_infection_events(unit_disease: UnitDisease) -> list[InfectionEvent]:
    """Return one event per wet period of the season that infects the unit, oldest first."""
    courses = trace_infection_courses(unit_disease)
    infections = find_infections(unit_disease, courses)
    indices = infections.candidate_indices
    periods = select_rows(unit_disease.model.candidates.periods, indices)
    return _create_events(unit_disease, infections, periods, select_rows(courses, indices))


def _create_events(
    unit_disease: UnitDisease, infections: Infections, periods: WetPeriodTotals, courses: InfectionCourses
) -> list[InfectionEvent]:
    """Return the events as if seen for the first time; reconciliation restores their identity."""
    weather, model = unit_disease.weather, unit_disease.model
    get_times, now_offset = weather.hourly.get_times, weather.now_offset
    infected_indices = courses.infected_offsets - 1
    contexts = InfectionContexts(
        is_weak=infections.grades == STRENGTHS_BY_GRADE.index(InfectionStrength.WEAK),
        rain_mm=periods.rain_mm,
        bbch_stages=unit_disease.growth.bbch_stages[infected_indices],
        has_pressure=unit_disease.has_pressure[infected_indices],
        has_recent_symptoms=unit_disease.has_recent_symptoms[infected_indices],
    )
    actionabilities = model.judge_actionability(contexts)
    is_actionable = np.array([entry is Actionability.ACTIONABLE for entry in actionabilities], dtype=np.bool_)
    is_protected = courses.mark_outcome(InfectionOutcome.BLOCKED)
    is_infected = courses.infected_offsets <= now_offset
    is_imminent = ~is_infected & (periods.start_offsets <= now_offset + WARNING_LEAD_HOURS)
    is_warned = is_imminent & is_actionable & ~is_protected
    outcome_times = get_times(
        np.where(courses.outcome_offsets <= now_offset, courses.outcome_offsets, np.nan)
    )
    outcomes = zip(courses.outcome_ranks.tolist(), outcome_times, strict=True)
    # An outcome stops the stage and the incubation.
    reached_offsets = np.minimum(courses.outcome_offsets, now_offset)
    sporulation_offsets = _find_sporulation_offsets(model, courses)
    earliest_end = weather.hourly.get_offset_hours(unit_disease.unit.created_at - MAX_AGE_AT_UNIT_CREATION)
    return build_dataclass_rows(
        InfectionEvent,
        id=unit_disease.derive_event_ids(periods.start_offsets),
        disease=repeat(unit_disease.disease),
        stage=courses.classify_stages(reached_offsets, sporulation_offsets),
        outcome=[RANKED_OUTCOMES[rank] if time else None for rank, time in outcomes],
        strength=[STRENGTHS_BY_GRADE[grade] for grade in infections.grades.tolist()],
        paths=map(_list_paths, infections.path_flags.tolist()),
        actionable=is_actionable,
        actionability=actionabilities,
        protected=is_protected,
        predates_unit=periods.end_offsets < earliest_end,
        first_warned_at=[weather.now if warned else None for warned in is_warned.tolist()],
        started_at=get_times(periods.start_offsets),
        infected_at=get_times(courses.infected_offsets),
        ended_at=get_times(periods.end_offsets),
        wetness_progress_pct=_compute_percents(infections.wetness_progress, is_infected),
        rain_mm=periods.rain_mm.round(1),
        wet_hours=periods.wet_hours,
        mean_temp_c=(periods.degree_hours / periods.wet_hours).round(1),
        degree_hours=np.rint(periods.degree_hours).astype(np.int64),
        bbch_stage=contexts.bbch_stages,
        incubation_pct=_compute_incubation_percents(model, courses, reached_offsets),
        symptoms_from=get_times(courses.earliest_symptom_offsets),
        symptoms_to=get_times(courses.latest_symptom_offsets),
        sporulation_at=get_times(sporulation_offsets),
        curative_deadline=get_times(courses.curative_end_offsets),
        outcome_at=outcome_times,
        wetness_estimated=periods.is_wetness_estimated,
        rain_substituted=periods.is_rain_substituted,
    )


@cache
def _list_paths(path_flags: int) -> tuple[InfectionPath, ...]:
    return tuple(path for path, flag in PATH_FLAGS.items() if flag & path_flags)


def _find_sporulation_offsets(model: DiseaseModel, courses: InfectionCourses) -> FloatArray:
    """Return when the lesions of each infection first bear spores, or NaN."""
    night_indices = model.sporulations.start_offsets.searchsorted(courses.earliest_symptom_offsets)
    offsets = np.append(model.sporulations.completed_offsets, np.nan)[night_indices]
    return np.where(offsets <= courses.lesion_end_offsets, offsets, np.nan)


def _compute_incubation_percents(
    model: DiseaseModel, courses: InfectionCourses, offsets: FloatArray
) -> Iterable[int | None]:
    if model.incubation is None:
        return repeat(None)
    progress = model.incubation.fastest.get_amounts(courses.infected_offsets, offsets)
    return _compute_percents(np.maximum(progress, 0.0), courses.mark_symptoms_due(offsets))


def _compute_percents(progress: FloatArray, is_complete: BoolArray) -> IntArray:
    """Return `progress` in percent, which reaches 100 only where `is_complete`."""
    return np.where(is_complete, 100, np.minimum(100 * progress + SUM_TOLERANCE, 99).astype(np.int64))
