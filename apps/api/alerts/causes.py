"""Why an alert exists, as codes and metric numbers that the app and the pushes word."""

from dataclasses import dataclass
from enum import StrEnum

from epidemiology.results.assessment import RiskDriver, RiskLevel
from epidemiology.results.infection import InfectionEvent
from epidemiology.results.protection import ProtectionStatus


class AlertCauseCode(StrEnum):
    # `event` is an actionable infection of unprotected vines.
    INFECTION_FORECAST = "infection_forecast"
    INFECTION_IN_PROGRESS = "infection_in_progress"
    INFECTION_INCUBATING = "infection_incubating"
    SYMPTOMS_DUE = "symptoms_due"
    # The score has reached the user's threshold.
    SCORE_UNPROTECTED = "score_unprotected"
    SCORE_PROTECTED = "score_protected"  # `event`, if set, is the next infection that the spray covers.
    # The trigger has ended, and the alert resolves within 24 h.
    INFECTION_COVERED = "infection_covered"  # A spray protects against `event`, or cured it.
    INFECTION_CANCELLED = "infection_cancelled"  # The weather of `event` did not come.
    RISK_EASED = "risk_eased"


@dataclass(frozen=True, slots=True, kw_only=True)
class AlertCause:
    """`score`, `score_level` and `drivers` are those of the last assessment that had a trigger."""

    code: AlertCauseCode
    score: int
    score_level: RiskLevel
    drivers: tuple[RiskDriver, ...]
    event: InfectionEvent | None
    protection: ProtectionStatus
