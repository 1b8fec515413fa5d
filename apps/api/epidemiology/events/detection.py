"""Turn the wet periods that can infect into one unit's infection events."""

from collections.abc import Sequence
from typing import NamedTuple

from epidemiology.arrays import SUM_TOLERANCE
from epidemiology.events.course import InfectionCourse, trace_infection_course
from epidemiology.host.protection import find_effective_deposit
from epidemiology.host.scouting_history import ACTIVE_SYMPTOM_DAYS
from epidemiology.hourly_weather import HOUR
from epidemiology.models.actionability import InfectionContext
from epidemiology.models.candidates import InfectionRoute, WetPeriod
from epidemiology.results.infection import (
    Actionability,
    InfectionEvent,
    InfectionOutcome,
    InfectionPath,
    InfectionStrength,
)
from epidemiology.unit_disease import UnitDisease

WARNING_LEAD_HOURS = 48  # An actionable, unprotected event counts as warned of from then on.
MAX_AGE_AT_UNIT_CREATION = 48 * HOUR

STRENGTH_ORDER = tuple(InfectionStrength)
PRIMARY_PATHS = frozenset({InfectionPath.RAIN_SPLASH, InfectionPath.OOSPORE_COHORT})


class Infection(NamedTuple):
    """The viable routes of one wet period, combined."""

    period: WetPeriod
    paths: tuple[InfectionPath, ...]
    infected_offset: int
    strength: InfectionStrength
    wetness_progress: float


def detect_infection_events(unit_disease: UnitDisease) -> list[InfectionEvent]:
    """Return one event per wet period of the season that infects the unit, oldest first.

    The order matters: the lesions of each event are a source of spores for later ones.
    """
    weather, model = unit_disease.weather, unit_disease.model
    is_susceptible = model.mark_event_hours(unit_disease.growth.bbch_stages)
    has_recent_symptoms = unit_disease.scoutings.mark_symptom_hours(ACTIVE_SYMPTOM_DAYS)
    has_lesions = has_recent_symptoms.copy()
    events = []
    for period, routes in model.candidates:
        viable_routes = [
            route
            for route in routes
            if is_susceptible[route.infected_offset - 1]
            and (not route.lesion_indices or any(map(has_lesions.item, route.lesion_indices)))
        ]
        if not viable_routes or period.end_offset <= weather.season_start_offset:
            continue
        infection = _combine_routes(period, viable_routes)
        deposit = find_effective_deposit(unit_disease.deposits, weather.hourly.get_time(period.start_offset))
        course = trace_infection_course(unit_disease, period, infection.infected_offset, deposit is not None)
        if course.symptom_offsets is not None and course.lesion_end_offset is not None:
            has_lesions[int(course.symptom_offsets[0]) : int(course.lesion_end_offset)] = True

        infected_index = infection.infected_offset - 1
        context = InfectionContext(
            strength=infection.strength,
            rain_mm=period.rain_mm,
            bbch_stage=unit_disease.growth.bbch_stages.item(infected_index),
            has_pressure=unit_disease.has_pressure.item(infected_index),
            has_recent_symptoms=has_recent_symptoms.item(infected_index),
        )
        events.append(_create_event(unit_disease, infection, context, course))
    return events


def _combine_routes(period: WetPeriod, routes: Sequence[InfectionRoute]) -> Infection:
    """Take the earliest and the strongest route, one grade higher if both primary paths agree."""
    paths, infected_offsets, strengths, progresses, _ = zip(*routes, strict=True)
    grade = max(map(STRENGTH_ORDER.index, strengths))
    if PRIMARY_PATHS.issubset(paths):
        grade = min(grade + 1, len(STRENGTH_ORDER) - 1)
    unique_paths = tuple(dict.fromkeys(paths))
    return Infection(period, unique_paths, min(infected_offsets), STRENGTH_ORDER[grade], max(progresses))


def _create_event(
    unit_disease: UnitDisease, infection: Infection, context: InfectionContext, course: InfectionCourse
) -> InfectionEvent:
    """Return the event as if seen for the first time; reconciliation restores its identity."""
    weather, unit, period = unit_disease.weather, unit_disease.unit, infection.period
    get_time, now_offset = weather.hourly.get_time, weather.now_offset
    started_at, ended_at = get_time(period.start_offset), get_time(period.end_offset)
    actionability = unit_disease.model.judge_actionability(context)
    is_actionable = actionability is Actionability.ACTIONABLE
    is_protected = course.outcome is InfectionOutcome.BLOCKED
    is_infected = now_offset >= infection.infected_offset
    is_imminent = not is_infected and period.start_offset - now_offset <= WARNING_LEAD_HOURS
    is_closed = now_offset >= course.outcome_offset
    symptoms, sporulation, curative_end = (
        course.symptom_offsets,
        course.sporulation_offset,
        course.curative_end_offset,
    )
    return InfectionEvent(
        id=unit_disease.derive_event_id(started_at),
        disease=unit_disease.disease,
        stage=course.get_stage(now_offset),
        outcome=course.outcome if is_closed else None,
        strength=infection.strength,
        paths=infection.paths,
        actionable=is_actionable,
        actionability=actionability,
        protected=is_protected,
        predates_unit=unit.created_at - ended_at > MAX_AGE_AT_UNIT_CREATION,
        first_warned_at=weather.now if is_imminent and is_actionable and not is_protected else None,
        started_at=started_at,
        infected_at=get_time(infection.infected_offset),
        ended_at=ended_at,
        wetness_progress_pct=_compute_percent(infection.wetness_progress, is_infected),
        rain_mm=round(period.rain_mm, 1),
        wet_hours=period.wet_hours,
        mean_temp_c=round(period.degree_hours / period.wet_hours, 1),
        degree_hours=round(period.degree_hours),
        bbch_stage=context.bbch_stage,
        incubation_pct=_compute_incubation_pct(unit_disease, course),
        symptoms_from=None if symptoms is None else get_time(symptoms[0]),
        symptoms_to=None if symptoms is None else get_time(symptoms[1]),
        sporulation_at=None if sporulation is None else get_time(sporulation),
        curative_deadline=None if curative_end is None else get_time(curative_end),
        outcome_at=get_time(course.outcome_offset) if is_closed else None,
        wetness_estimated=period.wetness_estimated,
        rain_substituted=period.rain_substituted,
    )


def _compute_incubation_pct(unit_disease: UnitDisease, course: InfectionCourse) -> int | None:
    """Return the progress of the incubation by now, or by the outcome that stopped it."""
    incubation = unit_disease.model.incubation
    if incubation is None:
        return None
    offset = min(unit_disease.weather.now_offset, course.outcome_offset)
    are_symptoms_due = course.symptom_offsets is not None and offset >= course.symptom_offsets[0]
    if are_symptoms_due or course.outcome is InfectionOutcome.CONFIRMED:
        return 100
    return _compute_percent(incubation.fastest.get_amount(course.infected_offset, offset), is_complete=False)


def _compute_percent(progress: float, is_complete: bool) -> int:
    """Return `progress` in percent, which reaches 100 only if `is_complete`."""
    return 100 if is_complete else min(99, int(100 * progress + SUM_TOLERANCE))
