"""Which candidate routes infect one unit, and their combination into one infection per wet period."""

from typing import NamedTuple

import numpy as np

from epidemiology.arrays import FloatArray, IntArray
from epidemiology.events.course import InfectionCourses
from epidemiology.models.candidates import PATH_FLAGS, STRENGTHS_BY_GRADE
from epidemiology.results.infection import InfectionPath
from epidemiology.unit_disease import UnitDisease

PRIMARY_PATH_FLAGS = PATH_FLAGS[InfectionPath.RAIN_SPLASH] | PATH_FLAGS[InfectionPath.OOSPORE_COHORT]


class Infections(NamedTuple):
    """A table with one row per wet period that infects the unit, oldest first."""

    candidate_indices: IntArray  # Of the period's earliest viable route.
    path_flags: IntArray  # The union over its viable routes.
    grades: IntArray
    wetness_progress: FloatArray


def find_infections(unit_disease: UnitDisease, courses: InfectionCourses) -> Infections:
    """Take each period's earliest and strongest route, one grade higher if both primary paths agree."""
    routes = unit_disease.model.candidates.routes
    indices, group_starts = _find_viable_routes(unit_disease, courses)
    path_flags = np.bitwise_or.reduceat(routes.path_flags[indices], group_starts)
    has_both_paths = path_flags & PRIMARY_PATH_FLAGS == PRIMARY_PATH_FLAGS
    grades = np.maximum.reduceat(routes.grades[indices], group_starts) + has_both_paths
    return Infections(
        candidate_indices=indices[group_starts],
        path_flags=path_flags,
        grades=np.minimum(grades, len(STRENGTHS_BY_GRADE) - 1),
        wetness_progress=np.maximum.reduceat(routes.wetness_progress[indices], group_starts),
    )


def _find_viable_routes(unit_disease: UnitDisease, courses: InfectionCourses) -> tuple[IntArray, IntArray]:
    """Return the indices of the viable routes, and where each period's group of them starts.

    A viable route finds susceptible tissue this season and, if it needs one, a lesion. The order
    matters: the lesions of each infection are a source of spores for later ones.
    """
    model = unit_disease.model
    routes, periods = model.candidates
    is_susceptible = model.mark_event_hours(unit_disease.growth.bbch_stages[routes.infected_offsets - 1])
    is_in_season = periods.end_offsets > model.weather.season_start_offset
    susceptible_indices = np.flatnonzero(is_susceptible & is_in_season)
    night_offsets = model.sporulations.start_offsets
    first_lesion_nights = night_offsets.searchsorted(courses.earliest_symptom_offsets).tolist()
    end_lesion_nights = night_offsets.searchsorted(np.floor(courses.lesion_end_offsets)).tolist()
    first_nights, end_nights = routes.first_night_indices.tolist(), routes.end_night_indices.tolist()
    period_starts = periods.start_offsets.tolist()

    lesion_nights = set(np.flatnonzero(unit_disease.has_recent_symptoms[night_offsets]).tolist())
    viable_indices: list[int] = []
    group_starts: dict[int, int] = {}
    for index in susceptible_indices.tolist():
        required_nights = range(first_nights[index], end_nights[index])
        if required_nights and lesion_nights.isdisjoint(required_nights):
            continue
        if period_starts[index] not in group_starts:
            group_starts[period_starts[index]] = len(viable_indices)
            lesion_nights.update(range(first_lesion_nights[index], end_lesion_nights[index]))
        viable_indices.append(index)
    return np.array(viable_indices, dtype=np.int64), np.fromiter(group_starts.values(), dtype=np.int64)
