"""The next time at which each disease will meet susceptible, unprotected vines."""

from dataclasses import dataclass
from datetime import datetime, timedelta

import numpy as np

from epidemiology.advice.reasons import describe_event, select_first_per_disease
from epidemiology.advice.situation import UnitSituation
from epidemiology.diseases import Disease
from epidemiology.host.protection import find_effective_deposit
from epidemiology.results.advice import AdviceReason, AdviceReasonCode, SprayWindow
from epidemiology.results.infection import InfectionEvent, InfectionStage
from epidemiology.results.protection import ProtectionLimit
from epidemiology.unit_disease import UnitDisease

SPRAY_NOTICE = timedelta(hours=48)  # A spray is advised once its window is this near.


@dataclass(frozen=True, slots=True, kw_only=True)
class Exposure:
    disease: Disease
    starts_at: datetime  # Now, if the vines are already exposed.
    deadline: datetime | None  # `starts_at`, unless pressure begins before any hour that is fit.
    reason: AdviceReason
    window: SprayWindow | None  # When to spray against it; None if no hour is fit.
    event: InfectionEvent | None = None  # None for disease pressure without a wet period.
    awaits_wash_off: bool = False  # The rain that causes it would also remove an earlier spray.

    @property
    def advised_from(self) -> datetime:
        if self.awaits_wash_off:
            return self.starts_at
        return (self.window.starts_at if self.window else self.starts_at) - SPRAY_NOTICE


def find_exposures(situation: UnitSituation) -> list[Exposure]:
    """Return the first exposure of each monitored disease, earliest first."""
    exposures = [
        Exposure(
            disease=event.disease,
            starts_at=event.started_at,
            deadline=event.started_at,
            reason=describe_event(AdviceReasonCode.INFECTION_FORECAST, event),
            window=situation.spray_hours.find_preventive_window(event.started_at),
            event=event,
        )
        for event in select_first_per_disease(situation.select_actionable_events(InfectionStage.FORECAST))
    ]
    for unit_disease in situation.diseases.values():
        if exposure := _find_pressure_exposure(situation, unit_disease):
            exposures.append(exposure)
    first_exposures: dict[Disease, Exposure] = {}
    for exposure in sorted(exposures, key=lambda entry: entry.starts_at):
        first_exposures.setdefault(exposure.disease, exposure)
    return list(first_exposures.values())


def _find_pressure_exposure(situation: UnitSituation, unit_disease: UnitDisease) -> Exposure | None:
    """Return the first unprotected time at which the disease spreads without a wet period."""
    weather, scores = situation.weather, unit_disease.scores.hourly_scores
    deposit = find_effective_deposit(unit_disease.deposits, weather.now)
    unprotected_from = deposit.window.ends_at if deposit else weather.now
    pressure_indices = np.flatnonzero(unit_disease.has_pressure)
    exposed_indices = pressure_indices[pressure_indices >= weather.hourly.get_index(unprotected_from)]
    if len(exposed_indices) == 0:
        return None

    index = exposed_indices.item(0)
    starts_at = max(weather.hourly.get_time(index), unprotected_from)
    is_high = scores[index] >= unit_disease.model.high_from_score
    reason = AdviceReason(
        code=AdviceReasonCode.POWDERY_INDEX_HIGH if is_high else AdviceReasonCode.POWDERY_AT_FLOWERING,
        disease=unit_disease.disease,
        score=scores.item(index),
        time=starts_at if starts_at > weather.now else None,
    )
    timely_window = situation.spray_hours.find_preventive_window(starts_at)
    return Exposure(
        disease=unit_disease.disease,
        starts_at=starts_at,
        deadline=starts_at if timely_window else None,
        reason=reason,
        # Unlike a wet period, the pressure lasts, so a spray after its start still protects.
        window=timely_window or situation.spray_hours.find_earliest_window(starts_at + SPRAY_NOTICE),
        awaits_wash_off=deposit is not None and deposit.window.limit is ProtectionLimit.RAIN,
    )
