"""One infection, from its forecast to its outcome."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from epidemiology.diseases import Disease


class InfectionStage(StrEnum):
    FORECAST = "forecast"  # The wet period has not started.
    IN_PROGRESS = "in_progress"  # The wet period has started and the infection is incomplete.
    INCUBATING = "incubating"
    SYMPTOMS_DUE = "symptoms_due"
    SPORULATING = "sporulating"  # Downy mildew only.


class InfectionOutcome(StrEnum):
    CANCELLED = "cancelled"  # The weather did not come.
    BLOCKED = "blocked"  # Effective protection held at the start.
    CURED = "cured"  # A curative ingredient was applied inside its window.
    CONFIRMED = "confirmed"  # A scouting found the symptoms.
    SYMPTOMS_ABSENT = "symptoms_absent"  # A scouting found none when they were due.
    EXPIRED = "expired"  # Nobody scouted while its lesions could be active.


class InfectionStrength(StrEnum):
    WEAK = "weak"
    MODERATE = "moderate"
    STRONG = "strong"


class InfectionPath(StrEnum):
    RAIN_SPLASH = "rain_splash"  # Downy mildew, primary: 2.5 mm and 50 degree-hours.
    OOSPORE_COHORT = "oospore_cohort"  # Downy mildew, primary: Rossi's chain.
    SECONDARY = "secondary"  # Downy mildew: sporangia from earlier lesions.
    ASCOSPORE = "ascospore"  # Powdery mildew in spring.
    WETNESS = "wetness"  # Botrytis and black rot, whose inoculum is assumed present.


class Actionability(StrEnum):
    """Whether an event justifies a spray, or else why not."""

    ACTIONABLE = "actionable"
    TOO_WEAK = "too_weak"  # Weak, outside flowering.
    TOO_LITTLE_RAIN = "too_little_rain"  # Under 2.5 mm, and no symptoms found in 21 days.
    GROWTH_STAGE = "growth_stage"  # Ripe vines, or powdery mildew outside BBCH 53-79.
    LOW_INDEX = "low_index"  # Powdery mildew: index under 60, outside flowering.


# Never modified, but not `frozen`, which is several times slower to create.
@dataclass(slots=True)
class InfectionEvent:
    """Times after now, and totals of a wet period that has not ended, include the forecast."""

    id: UUID  # Stable when the forecast shifts or measured hours replace it.
    disease: Disease
    stage: InfectionStage  # With an outcome, the last stage that was reached.
    outcome: InfectionOutcome | None  # None while the event is open.
    strength: InfectionStrength
    paths: tuple[InfectionPath, ...]
    actionable: bool  # It justifies a spray unless `protected`.
    actionability: Actionability  # Why it is not actionable.
    protected: bool  # Effective protection held, or will hold, at `started_at`.
    predates_unit: bool  # Ended over 48 h before the unit was created: a prompt, never an alert.
    # First seen actionable, unprotected and within 48 h. None if that was not before `infected_at`.
    first_warned_at: datetime | None
    started_at: datetime  # Start of the wet period.
    infected_at: datetime  # Completion of the infection; expected, while it is after now.
    ended_at: datetime  # End of the wet period.
    wetness_progress_pct: int  # Share of the wetness that infection needs, reached by now.
    rain_mm: float  # Of the wet period.
    wet_hours: int  # Of the wet period.
    mean_temp_c: float  # Of the wet hours.
    degree_hours: int  # Sum of the temperatures of the wet hours, °C·h.
    bbch_stage: int  # At `infected_at`.
    incubation_pct: int | None  # 100 at `symptoms_from`; None for Botrytis, which stays latent.
    # Expected first symptoms, extrapolated beyond the forecast. None if blocked, cured or Botrytis.
    symptoms_from: datetime | None
    symptoms_to: datetime | None
    sporulation_at: datetime | None  # First sporulation night after `symptoms_from`, if any.
    curative_deadline: datetime | None  # None if no ingredient cures this disease.
    outcome_at: datetime | None  # When the outcome was settled: by the spray, scouting or expiry.
    wetness_estimated: bool  # Some wet hours come from humidity instead of a wetness sensor.
    rain_substituted: bool  # The forecast's rain replaced that of a possibly blocked gauge.


@dataclass(frozen=True, slots=True)
class EventClosure:
    """The outcome to store on an open previous event that the engine no longer detects."""

    id: UUID
    outcome: InfectionOutcome  # Cancelled, or expired (earlier season, disease not monitored).
