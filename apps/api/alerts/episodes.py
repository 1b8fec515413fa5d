"""What an alert remembers of its episode, so that nothing is announced twice."""

from dataclasses import dataclass
from datetime import datetime
from enum import IntEnum
from uuid import UUID

from epidemiology.results.assessment import RiskLevel
from epidemiology.results.infection import InfectionEvent, InfectionStage


class InfectionPhase(IntEnum):
    """The stages of an infection that have a push, in order."""

    FORECAST = 0
    IN_PROGRESS = 1
    COMPLETE = 2


def get_infection_phase(event: InfectionEvent) -> InfectionPhase:
    match event.stage:
        case InfectionStage.FORECAST:
            return InfectionPhase.FORECAST
        case InfectionStage.IN_PROGRESS:
            return InfectionPhase.IN_PROGRESS
        case _:
            return InfectionPhase.COMPLETE


@dataclass(frozen=True, slots=True)
class AnnouncedEvent:
    id: UUID
    phase: InfectionPhase
    started_at: datetime
    ended_at: datetime
    first_announced_at: datetime

    def matches_event(self, event: InfectionEvent) -> bool:
        """Overlap also counts, because a wet period that the forecast splits or merges gets a new id."""
        return self.id == event.id or (self.started_at < event.ended_at and event.started_at < self.ended_at)


@dataclass(frozen=True, slots=True, kw_only=True)
class AlertEpisode:
    """The levels are those before protection."""

    trigger_level: RiskLevel = RiskLevel.LOW
    peak_level: RiskLevel = RiskLevel.LOW
    announced_events: tuple[AnnouncedEvent, ...] = ()
    # Protection has been effective since the unit was last at risk without it.
    was_protected: bool = False
    untriggered_since: datetime | None = None

    def find_announcements(
        self, event: InfectionEvent, phase: InfectionPhase = InfectionPhase.FORECAST
    ) -> list[AnnouncedEvent]:
        """Return the announcements of `event` in `phase` or a later one."""
        return [
            announced
            for announced in self.announced_events
            if announced.phase >= phase and announced.matches_event(event)
        ]
