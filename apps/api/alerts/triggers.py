"""The two triggers of an alert: the score's level, and an infection of unprotected vines."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property

from epidemiology.diseases import DISEASES_ALERTED_BY_LEVEL_ONLY
from epidemiology.events.detection import WARNING_LEAD_HOURS
from epidemiology.results.assessment import RiskAssessment, RiskLevel
from epidemiology.results.infection import InfectionEvent
from epidemiology.results.protection import ProtectionState, ProtectionStatus
from epidemiology.results.unit_risk import UnitEvaluation

# An event triggers from this long before its wet period until this long after it.
EVENT_HORIZON = timedelta(hours=WARNING_LEAD_HOURS)
ASCENDING_LEVELS = (RiskLevel.LOW, RiskLevel.MEDIUM, RiskLevel.HIGH)


def get_level_rank(level: RiskLevel) -> int:
    return ASCENDING_LEVELS.index(level)


@dataclass(frozen=True)
class DiseaseRisk:
    """The engine's results for one disease on one unit."""

    assessment: RiskAssessment
    protection: ProtectionStatus
    events: Sequence[InfectionEvent]  # Oldest first.

    @property
    def computed_at(self) -> datetime:
        return self.assessment.computed_at

    @property
    def is_protection_effective(self) -> bool:
        return self.protection.state == ProtectionState.EFFECTIVE

    @cached_property
    def trigger_events(self) -> list[InfectionEvent]:
        if self.assessment.disease in DISEASES_ALERTED_BY_LEVEL_ONLY:
            return []
        return [
            event
            for event in self._select_actionable_events(self.computed_at - EVENT_HORIZON)
            if event.outcome is None and not event.protected and not event.predates_unit
        ]

    def find_covered_event(self) -> InfectionEvent | None:
        """Return the next infection that would trigger if the vines were unprotected."""
        events = self._select_actionable_events(self.computed_at)
        return next((event for event in events if event.protected), None)

    def find_trigger_level(self, threshold: RiskLevel) -> RiskLevel | None:
        """Return the level before protection, or None if nothing triggers at the user's `threshold`."""
        if self.trigger_events:
            return RiskLevel.HIGH
        has_tissue = self.assessment.susceptible or self.assessment.primary_infection
        if has_tissue and get_level_rank(self.assessment.level) >= get_level_rank(threshold):
            return self.assessment.level
        return None

    def get_shown_level(self, trigger_level: RiskLevel) -> RiskLevel:
        """Return `trigger_level`, one step lower while a treatment's protection days cover now."""
        if not self.assessment.protected:
            return trigger_level
        return ASCENDING_LEVELS[max(0, get_level_rank(trigger_level) - 1)]

    def _select_actionable_events(self, earliest_end: datetime) -> list[InfectionEvent]:
        latest_start = self.computed_at + EVENT_HORIZON
        return [
            event
            for event in self.events
            if event.actionable and event.ended_at >= earliest_end and event.started_at <= latest_start
        ]


def split_by_disease(evaluation: UnitEvaluation) -> list[DiseaseRisk]:
    risk = evaluation.risk
    return [
        DiseaseRisk(
            assessment,
            protection,
            [event for event in evaluation.infection_events if event.disease == assessment.disease],
        )
        for assessment, protection in zip(risk.assessments, risk.protection, strict=True)
    ]
