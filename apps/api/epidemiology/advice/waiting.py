"""The three advice states in which there is nothing to do today."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

import numpy as np

from epidemiology.advice.exposures import Exposure
from epidemiology.advice.reasons import (
    describe_event,
    describe_found_symptoms,
    describe_protection,
    select_first_per_disease,
)
from epidemiology.advice.scouting import SCOUTING_INTERVAL
from epidemiology.advice.situation import UnitSituation, sort_diseases
from epidemiology.diseases import Disease
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.results.advice import AdviceReason, AdviceReasonCode, AdviceState, SprayAdvice
from epidemiology.results.infection import InfectionStage
from epidemiology.results.protection import ProtectionState
from epidemiology.season import get_local_midnight

# The forecast changes daily, so an open question about it is worth another look after this time.
FORECAST_REVIEW_INTERVAL = timedelta(hours=24)


class Concern(NamedTuple):
    """A reason to keep watching a unit, and when it will next matter."""

    reason: AdviceReason
    look_again_at: datetime
    is_actionable: bool


def advise_protected(situation: UnitSituation, exposures: Sequence[Exposure]) -> SprayAdvice | None:
    """Report effective protection, unless that would hide a threat from a disease that it omits."""
    statuses = [
        entry.protection
        for entry in situation.diseases.values()
        if entry.protection.state is ProtectionState.EFFECTIVE
    ]
    if not statuses:
        return None
    diseases = sort_diseases(status.disease for status in statuses)
    threats = [concern.reason for concern in _find_concerns(situation, exposures) if concern.is_actionable]
    if any(threat.disease not in diseases for threat in threats):
        return None

    windows = sorted((status.window for status in statuses if status.window), key=lambda entry: entry.ends_at)
    exposed_diseases = {exposure.disease for exposure in exposures}
    reasons = [
        describe_protection(situation.diseases[window.disease].protection, window.disease in exposed_diseases)
        for window in windows
    ]
    covered_events = [event for event in situation.open_events if event.protected and event.actionable]
    reasons += [
        describe_event(AdviceReasonCode.INFECTION_COVERED, event)
        for event in select_first_per_disease(covered_events)
    ]
    return SprayAdvice(
        state=AdviceState.PROTECTED,
        diseases=diseases,
        reasons=(*reasons, *threats),
        protected_until=windows[0].ends_at,
        protection_limit=windows[0].limit,
    )


def advise_monitoring(situation: UnitSituation, exposures: Sequence[Exposure]) -> SprayAdvice | None:
    """Name what may yet matter, the actionable and soonest first, and when to look again."""
    concerns = list(_find_concerns(situation, exposures))
    explained_diseases = sort_diseases(concern.reason.disease for concern in concerns)
    concerns += _find_high_scores(situation, explained_diseases)
    concerns.sort(key=lambda concern: (not concern.is_actionable, concern.look_again_at))
    if not concerns:
        return None
    reasons = [concern.reason for concern in concerns]
    return SprayAdvice(
        state=AdviceState.MONITOR,
        diseases=sort_diseases(reason.disease for reason in reasons),
        reasons=(*reasons, *describe_found_symptoms(situation.diseases.values())),
        look_again_at=concerns[0].look_again_at,
    )


def advise_no_action(situation: UnitSituation) -> SprayAdvice:
    weather = situation.weather
    forecast_end_offset = np.flatnonzero(weather.is_known).item(-1) + 1
    reason = AdviceReason(
        code=AdviceReasonCode.NO_INFECTION_FORECAST,
        time=weather.hourly.get_time(forecast_end_offset),
        rain_mm=round(weather.cumulative_rain_mm.get_amount(weather.now_offset, forecast_end_offset), 1),
    )
    return SprayAdvice(
        state=AdviceState.NO_ACTION,
        diseases=tuple(situation.diseases),
        reasons=(reason, *describe_found_symptoms(situation.diseases.values())),
    )


def _find_concerns(situation: UnitSituation, exposures: Sequence[Exposure]) -> Iterator[Concern]:
    weather = situation.weather
    review_at = _get_review_time(weather)
    for exposure in exposures:
        yield Concern(exposure.reason, min(exposure.advised_from, review_at), is_actionable=True)

    incubating_events = situation.select_unprotected_events(InfectionStage.INCUBATING)
    for event in select_first_per_disease(sorted(incubating_events, key=lambda entry: not entry.actionable)):
        reason = describe_event(AdviceReasonCode.INFECTION_INCUBATING, event)
        yield Concern(reason, event.symptoms_from or review_at, event.actionable)

    # The last scouting came before these symptoms were due, and the next is not due yet.
    due_events = situation.select_actionable_events(InfectionStage.SYMPTOMS_DUE, InfectionStage.SPORULATING)
    for event in select_first_per_disease(due_events):
        last_date = situation.diseases[event.disease].scoutings.last_date or weather.today
        next_scouting_at = get_local_midnight(weather.site, last_date + SCOUTING_INTERVAL)
        yield Concern(
            describe_event(AdviceReasonCode.SYMPTOMS_DUE, event), next_scouting_at, is_actionable=True
        )

    # Those of a disease that has a curative ingredient have already led to a spray advice.
    for event in situation.select_actionable_events(InfectionStage.IN_PROGRESS):
        reason = describe_event(AdviceReasonCode.INFECTION_IN_PROGRESS, event)
        yield Concern(reason, event.ended_at, is_actionable=True)

    upcoming_events = situation.select_unprotected_events(InfectionStage.FORECAST, InfectionStage.IN_PROGRESS)
    for event in select_first_per_disease(entry for entry in upcoming_events if not entry.actionable):
        reason = describe_event(AdviceReasonCode.INFECTION_MINOR, event)
        yield Concern(reason, min(event.ended_at, review_at), is_actionable=False)


def _find_high_scores(situation: UnitSituation, excluded_diseases: Sequence[Disease]) -> Iterator[Concern]:
    """Keep a High score from standing beside the advice that there is nothing to watch."""
    for disease, entry in situation.diseases.items():
        score = entry.scores.hourly_scores.item(situation.weather.now_index)
        if score >= entry.model.high_from_score and disease not in excluded_diseases:
            reason = AdviceReason(code=AdviceReasonCode.SCORE_ELEVATED, disease=disease, score=score)
            yield Concern(reason, _get_review_time(situation.weather), is_actionable=False)


def _get_review_time(weather: SeasonWeather) -> datetime:
    return weather.hourly.get_time(weather.now_index + 1) + FORECAST_REVIEW_INTERVAL
