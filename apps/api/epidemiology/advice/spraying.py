"""The two advice states that ask for a spray."""

from collections.abc import Sequence
from datetime import datetime

from epidemiology.advice.exposures import Exposure
from epidemiology.advice.reasons import (
    describe_data_caveats,
    describe_event,
    describe_found_symptoms,
    describe_protection,
    select_first_per_disease,
)
from epidemiology.advice.situation import UnitSituation, sort_diseases
from epidemiology.ingredients.deposit_limits import CONTACT_RAIN_LIMIT_MM
from epidemiology.results.advice import AdviceReason, AdviceReasonCode, AdviceState, ProductClass, SprayAdvice
from epidemiology.results.infection import InfectionEvent, InfectionStage
from epidemiology.results.protection import ProtectionState


def advise_preventive_spray(situation: UnitSituation, exposures: Sequence[Exposure]) -> SprayAdvice | None:
    """Advise one spray, in the earliest window, against every disease whose window is near."""
    now = situation.weather.now
    due_exposures = [exposure for exposure in exposures if exposure.advised_from <= now]
    if not due_exposures:
        return None
    # Pressure that has already begun has no deadline, so a wet period or a later start leads.
    due_exposures.sort(key=lambda exposure: exposure.deadline is None)
    first = due_exposures[0]
    windows = [exposure.window for exposure in due_exposures if exposure.window]
    window = min(windows, key=lambda entry: entry.ends_at) if first.window else None

    reasons = []
    for exposure in due_exposures:
        unit_disease = situation.diseases[exposure.disease]
        reasons += [exposure.reason, describe_protection(unit_disease.protection, ends_too_soon=True)]
        reasons += describe_found_symptoms([unit_disease])
    if window is None:
        reasons.append(AdviceReason(code=AdviceReasonCode.NO_SPRAY_WINDOW))
    reasons += map(_describe_curable_event, _select_curable_events(situation))
    if first.event:
        reasons += describe_data_caveats(first.event)

    return SprayAdvice(
        state=AdviceState.SPRAY_PREVENTIVE,
        diseases=sort_diseases(exposure.disease for exposure in due_exposures),
        reasons=tuple(reasons),
        deadline=first.deadline,
        best_window=window,
        hour_strip=situation.spray_hours.create_strip(first.deadline or (window.ends_at if window else now)),
        product_class=_select_preventive_class(situation, first),
    )


def advise_curative_spray(situation: UnitSituation) -> SprayAdvice | None:
    """Advise the earliest window before the first curative deadline that can be met."""
    events = _select_curable_events(situation)
    if not events:
        return None
    deadline = _get_curative_deadline(situation, events[0])
    window = situation.spray_hours.find_earliest_window(deadline)

    reasons = []
    for event in events:
        reasons.append(_describe_curable_event(event))
        protection = situation.diseases[event.disease].protection
        if protection.state is not ProtectionState.EFFECTIVE:
            reasons.append(describe_protection(protection))
    if window is None:
        reasons.append(AdviceReason(code=AdviceReasonCode.NO_SPRAY_WINDOW))
    reasons.append(describe_event(AdviceReasonCode.CURATIVE_FALLBACK, events[0]))
    reasons += describe_data_caveats(events[0])
    return SprayAdvice(
        state=AdviceState.SPRAY_CURATIVE,
        diseases=sort_diseases(event.disease for event in events),
        reasons=tuple(reasons),
        deadline=deadline,
        best_window=window,
        hour_strip=situation.spray_hours.create_strip(deadline),
        product_class=ProductClass.CURATIVE,
    )


def _select_preventive_class(situation: UnitSituation, exposure: Exposure) -> ProductClass:
    """Require a rainfast product for heavy rain, or if a washed-off one could not be renewed in time."""
    if exposure.event and exposure.event.rain_mm >= CONTACT_RAIN_LIMIT_MM:
        return ProductClass.RAINFAST
    hours = situation.spray_hours
    for event in situation.select_actionable_events(InfectionStage.FORECAST):
        window = hours.find_preventive_window(event.started_at)
        if (
            window
            and window.starts_at <= exposure.starts_at
            and hours.is_washed_off(window, event.started_at)
        ):
            return ProductClass.RAINFAST
    return ProductClass.PROTECTANT


def _get_curative_deadline(situation: UnitSituation, event: InfectionEvent) -> datetime:
    """Return now for a disease that no ingredient cures."""
    return event.curative_deadline or situation.weather.now


def _select_curable_events(situation: UnitSituation) -> list[InfectionEvent]:
    """Return each disease's most urgent curable infection. One without a spray window ranks last."""

    def rank_event(event: InfectionEvent) -> tuple[bool, datetime]:
        deadline = _get_curative_deadline(situation, event)
        return situation.spray_hours.find_earliest_window(deadline) is None, deadline

    now = situation.weather.now
    events = situation.select_actionable_events(InfectionStage.IN_PROGRESS, InfectionStage.INCUBATING)
    curable_events = [event for event in events if _get_curative_deadline(situation, event) > now]
    return select_first_per_disease(sorted(curable_events, key=rank_event))


def _describe_curable_event(event: InfectionEvent) -> AdviceReason:
    if event.stage is InfectionStage.IN_PROGRESS:
        return describe_event(AdviceReasonCode.INFECTION_IN_PROGRESS, event)
    return describe_event(AdviceReasonCode.INFECTION_CURABLE, event)
