"""What the engine needs to know about a vineyard unit. Every datetime is timezone-aware."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Self
from uuid import UUID

from epidemiology.diseases import DEFAULT_MONITORED_DISEASES, Disease
from epidemiology.ingredients.types import DepositLimits
from epidemiology.results.infection import InfectionEvent, InfectionOutcome
from epidemiology.symptom_forecast import FieldVisit, VisitHistory


@dataclass(frozen=True, slots=True)
class Site:
    """The position that defines local days, darkness and the start of the season."""

    latitude: float  # Degrees north.
    longitude: float  # Degrees east.
    time_zone: str  # IANA name, such as "Europe/Zurich".


@dataclass(frozen=True, slots=True)
class GrowthObservation:
    """A dated growth stage, from the unit form or from a scouting."""

    observed_at: datetime  # For a scouting, a time within its local date.
    bbch_stage: int  # 0 to 97.
    shoot_length_cm: float | None = None  # None for a scouting.


@dataclass(frozen=True, slots=True)
class AppliedTreatment:
    applied_at: datetime
    active_ingredient: str  # As typed; a mixture names several.
    target_disease: Disease | None  # None for "other".
    area_ha: float  # Treated area.
    protection_days: int
    re_entry_hours: float | None = None  # From the label.
    id: UUID | None = None  # Returned in the protection results.
    deposit_limits: DepositLimits | None = None  # Replaces the limits of the ingredient's class.


@dataclass(frozen=True, slots=True)
class ScoutingVisit:
    unit_id: UUID
    date: date  # Local date.
    disease: Disease | None  # None for "other".
    symptoms: bool


@dataclass(frozen=True, slots=True)
class CanopyScan:
    taken_at: datetime
    stress_flag: bool  # NDVI more than 0.1 below the unit's 30-day mean.


@dataclass(frozen=True, slots=True)
class PreviousEvent:
    """The fields of a stored `InfectionEvent` that the next computation carries over."""

    id: UUID
    disease: Disease
    started_at: datetime
    ended_at: datetime
    first_warned_at: datetime | None
    outcome: InfectionOutcome | None

    @classmethod
    def from_event(cls, event: InfectionEvent) -> Self:
        return cls(
            event.id, event.disease, event.started_at, event.ended_at, event.first_warned_at, event.outcome
        )


@dataclass(frozen=True, slots=True, kw_only=True)
class UnitInputs:
    """One unit's records, in any order. Records of earlier seasons are allowed and not needed."""

    unit_id: UUID  # Namespace of the ids of new infection events.
    area_ha: float
    created_at: datetime
    growth_observations: Sequence[GrowthObservation]  # The unit's own and its scoutings'.
    treatments: Sequence[AppliedTreatment] = ()
    scoutings: Sequence[ScoutingVisit] = ()  # Of this unit.
    farm_visits: VisitHistory = field(default_factory=VisitHistory)  # Of all the farm's units.
    scans: Sequence[CanopyScan] = ()
    monitored_diseases: Collection[Disease] = DEFAULT_MONITORED_DISEASES
    previous_events: Sequence[PreviousEvent] = ()  # This season's, and older ones still open.


def create_visit_history(scoutings: Iterable[ScoutingVisit]) -> VisitHistory:
    """Index a farm's downy mildew `scoutings` once for the symptom forecasts of all its units."""
    return VisitHistory(
        FieldVisit(visit.unit_id.hex, visit.date, visit.symptoms)
        for visit in scoutings
        if visit.disease == Disease.DOWNY_MILDEW
    )
