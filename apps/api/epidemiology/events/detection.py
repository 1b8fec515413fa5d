"""Turn the wet periods that can infect into one unit's infection events."""

from collections.abc import Sequence

from msgspec import Struct

from epidemiology.arrays import SUM_TOLERANCE
from epidemiology.events.course import InfectionCourse, trace_infection_course
from epidemiology.hourly_weather import HOUR
from epidemiology.models.actionability import InfectionContext
from epidemiology.models.candidates import STRENGTHS_BY_GRADE, InfectionRoute, WetPeriod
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

PRIMARY_PATHS = frozenset({InfectionPath.RAIN_SPLASH, InfectionPath.OOSPORE_COHORT})


class Infection(Struct, frozen=True):
    """A wet period that infects the unit."""

    period: WetPeriod
    routes: list[InfectionRoute]  # Those that find susceptible tissue and, if they need one, a lesion.
    course: InfectionCourse


def detect_infection_events(unit_disease: UnitDisease) -> list[InfectionEvent]:
    """Return one event per wet period of the season that infects the unit, oldest first."""
    return [_create_event(unit_disease, infection) for infection in _trace_infections(unit_disease)]


def _trace_infections(unit_disease: UnitDisease) -> list[Infection]:
    """The order matters: the lesions of each infection are a source of spores for later ones."""
    weather, model = unit_disease.weather, unit_disease.model
    is_susceptible = model.mark_event_hours(unit_disease.growth.bbch_stages)
    has_lesions = unit_disease.has_recent_symptoms.copy()
    infections = []
    for candidate in model.candidates:
        routes = [
            route
            for route in candidate.routes
            if is_susceptible[route.infected_offset - 1]
            and (not route.lesion_indices or any(map(has_lesions.item, route.lesion_indices)))
        ]
        if not routes or candidate.period.end_offset <= weather.season_start_offset:
            continue
        infected_offset = min([route.infected_offset for route in routes])
        course = trace_infection_course(unit_disease, candidate.period, infected_offset)
        if course.symptom_offsets is not None and course.lesion_end_offset is not None:
            has_lesions[course.symptom_offsets[0] : int(course.lesion_end_offset)] = True
        infections.append(Infection(candidate.period, routes, course))
    return infections


def _describe_context(unit_disease: UnitDisease, infection: Infection) -> InfectionContext:
    index = infection.course.infected_offset - 1
    return InfectionContext(
        strength=_grade_routes(infection.routes),
        rain_mm=infection.period.rain_mm,
        bbch_stage=unit_disease.growth.bbch_stages.item(index),
        has_pressure=unit_disease.has_pressure.item(index),
        has_recent_symptoms=unit_disease.has_recent_symptoms.item(index),
    )


def _grade_routes(routes: Sequence[InfectionRoute]) -> InfectionStrength:
    """Take the strongest route, one grade higher if both primary paths agree."""
    grade = max([route.grade for route in routes])
    if {route.path for route in routes} >= PRIMARY_PATHS:
        grade = min(grade + 1, len(STRENGTHS_BY_GRADE) - 1)
    return STRENGTHS_BY_GRADE[grade]


def _create_event(unit_disease: UnitDisease, infection: Infection) -> InfectionEvent:
    """Return the event as if seen for the first time; reconciliation restores its identity."""
    weather, unit = unit_disease.weather, unit_disease.unit
    period, course = infection.period, infection.course
    get_time, now_offset = weather.hourly.get_time, weather.now_offset
    started_at, ended_at = get_time(period.start_offset), get_time(period.end_offset)
    context = _describe_context(unit_disease, infection)
    actionability = unit_disease.model.judge_actionability(context)
    is_actionable = actionability is Actionability.ACTIONABLE
    is_protected = course.outcome is InfectionOutcome.BLOCKED
    is_infected = now_offset >= course.infected_offset
    is_imminent = not is_infected and period.start_offset - now_offset <= WARNING_LEAD_HOURS
    is_closed = now_offset >= course.outcome_offset
    symptoms, sporulation = course.symptom_offsets, course.sporulation_offset
    curative_end = course.curative_end_offset
    return InfectionEvent(
        id=unit_disease.derive_event_id(started_at),
        disease=unit_disease.disease,
        stage=course.get_stage(now_offset),
        outcome=course.outcome if is_closed else None,
        strength=context.strength,
        paths=tuple(dict.fromkeys([route.path for route in infection.routes])),
        actionable=is_actionable,
        actionability=actionability,
        protected=is_protected,
        predates_unit=unit.created_at - ended_at > MAX_AGE_AT_UNIT_CREATION,
        first_warned_at=weather.now if is_imminent and is_actionable and not is_protected else None,
        started_at=started_at,
        infected_at=get_time(course.infected_offset),
        ended_at=ended_at,
        wetness_progress_pct=100 if is_infected else _compute_wetness_pct(infection.routes),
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


def _compute_wetness_pct(routes: Sequence[InfectionRoute]) -> int:
    return _compute_incomplete_pct(max(route.wetness_progress for route in routes))


def _compute_incubation_pct(unit_disease: UnitDisease, course: InfectionCourse) -> int | None:
    """Return the progress of the incubation by now, or by the outcome that stopped it."""
    incubation = unit_disease.model.incubation
    if incubation is None:
        return None
    offset = min(unit_disease.weather.now_offset, course.outcome_offset)
    are_symptoms_due = course.symptom_offsets is not None and offset >= course.symptom_offsets[0]
    if are_symptoms_due or course.outcome is InfectionOutcome.CONFIRMED:
        return 100
    return _compute_incomplete_pct(incubation.fastest.get_amount(course.infected_offset, offset))


def _compute_incomplete_pct(progress: float) -> int:
    """Return `progress` in percent, at most 99."""
    return min(99, int(100 * progress + SUM_TOLERANCE))
