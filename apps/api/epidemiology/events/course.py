"""The course of one infection, from its wet period to its outcome."""

from datetime import date

from msgspec import Struct

from epidemiology.host.protection import find_cure_time, find_effective_deposit
from epidemiology.hourly_weather import HOURS_PER_DAY
from epidemiology.ingredients.catalogue import get_longest_curative_window_hours
from epidemiology.models.candidates import WetPeriod
from epidemiology.models.incubation import IncubationSchedule
from epidemiology.results.infection import InfectionOutcome, InfectionStage
from epidemiology.unit_disease import UnitDisease

# Young leaves show symptoms from this share of the incubation (Bleyer et al. 2008).
EARLIEST_SYMPTOM_INCUBATION = 0.7
# Design choices: an event expires this long after its latest symptom date or, if it has none,
# after its wet period.
LESION_LIFETIME_HOURS = 14 * HOURS_PER_DAY
LATENT_EVENT_LIFETIME_HOURS = 7 * HOURS_PER_DAY


class InfectionCourse(Struct, frozen=True):
    """The offsets at which an infection passes each stage. A stage that it never reaches is None."""

    start_offset: int
    infected_offset: int
    curative_end_offset: int | None
    outcome: InfectionOutcome
    outcome_offset: float  # The event is open until then.
    symptom_offsets: tuple[int, int] | None = None  # The earliest and the latest.
    lesion_end_offset: float | None = None  # Its lesions can bear spores until then.
    sporulation_offset: int | None = None

    def get_stage(self, now_offset: float) -> InfectionStage:
        """Return the stage at `now_offset`, or the last one reached before the outcome."""
        offset = min(now_offset, self.outcome_offset)
        if offset < self.start_offset:
            return InfectionStage.FORECAST
        if offset < self.infected_offset or self.outcome is InfectionOutcome.BLOCKED:
            return InfectionStage.IN_PROGRESS
        if self.sporulation_offset is not None and offset >= self.sporulation_offset:
            return InfectionStage.SPORULATING
        are_symptoms_due = self.symptom_offsets is not None and offset >= self.symptom_offsets[0]
        if are_symptoms_due or self.outcome is InfectionOutcome.CONFIRMED:
            return InfectionStage.SYMPTOMS_DUE
        return InfectionStage.INCUBATING


def trace_infection_course(
    unit_disease: UnitDisease, period: WetPeriod, infected_offset: int
) -> InfectionCourse:
    """Return the course that the weather, the treatments and the scoutings imply."""
    schedule = unit_disease.model.incubation_schedules.get(infected_offset)
    curative_end = _find_curative_end(unit_disease, infected_offset, schedule)
    onset = (period.start_offset, infected_offset, curative_end)
    started_at = unit_disease.weather.hourly.get_time(period.start_offset)
    if find_effective_deposit(unit_disease.deposits, started_at):
        return InfectionCourse(*onset, InfectionOutcome.BLOCKED, infected_offset)
    if (cure_offset := _find_cure(unit_disease, *onset)) is not None:
        return InfectionCourse(*onset, InfectionOutcome.CURED, cure_offset)
    if schedule is None:
        expiry_offset = period.end_offset + LATENT_EVENT_LIFETIME_HOURS
        return InfectionCourse(*onset, InfectionOutcome.EXPIRED, expiry_offset)

    symptoms_from, symptoms_to = schedule.earliest_symptom_offset, schedule.latest_symptom_offset
    lesion_end: float = symptoms_to + LESION_LIFETIME_HOURS
    visible_from = infected_offset + EARLIEST_SYMPTOM_INCUBATION * (symptoms_from - infected_offset)
    scoutings = unit_disease.scoutings
    found_offset = _find_scouting(unit_disease, scoutings.symptom_dates, int(visible_from), lesion_end)
    clean_offset = _find_scouting(unit_disease, scoutings.clean_dates, symptoms_from, lesion_end)
    if found_offset is not None:
        outcome, outcome_offset = InfectionOutcome.CONFIRMED, found_offset
    elif clean_offset is not None:
        outcome, outcome_offset = InfectionOutcome.SYMPTOMS_ABSENT, clean_offset
        lesion_end = clean_offset
    else:
        outcome, outcome_offset = InfectionOutcome.EXPIRED, lesion_end

    sporulation = schedule.sporulation_offset if schedule.sporulation_offset <= lesion_end else None
    return InfectionCourse(
        *onset, outcome, outcome_offset, (symptoms_from, symptoms_to), lesion_end, sporulation
    )


def _find_curative_end(
    unit_disease: UnitDisease, infected_offset: int, schedule: IncubationSchedule | None
) -> int | None:
    window_hours = get_longest_curative_window_hours(unit_disease.disease)
    if window_hours is None or schedule is None:
        return None
    return min(infected_offset + window_hours, schedule.incurable_offset)


def _find_cure(
    unit_disease: UnitDisease, start_offset: int, infected_offset: int, curative_end_offset: int | None
) -> float | None:
    if curative_end_offset is None or not unit_disease.deposits:
        return None
    hourly = unit_disease.weather.hourly
    cured_at = find_cure_time(
        unit_disease.deposits,
        started_at=hourly.get_time(start_offset),
        infected_at=hourly.get_time(infected_offset),
        deadline=hourly.get_time(curative_end_offset),
    )
    return None if cured_at is None else hourly.get_offset_hours(cured_at)


def _find_scouting(
    unit_disease: UnitDisease, dates: list[date], start_offset: float, end_offset: float
) -> float | None:
    """Return the time of the first of the ascending `dates` whose day overlaps the two offsets.

    A scouting has no time of day, so it takes the earliest time in that overlap, and at most now.
    """
    weather = unit_disease.weather
    for scouting_date in dates:
        day_start = weather.days.get_start_offset(scouting_date)
        if start_offset < day_start + HOURS_PER_DAY and day_start <= end_offset:
            return min(max(day_start, start_offset), weather.now_offset)
    return None
