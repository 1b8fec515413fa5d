"""Decides what a recomputation does to one user's alert. It uses no database and no clock."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import timedelta
from enum import Enum, auto

from alerts.causes import AlertCause, AlertCauseCode
from alerts.episodes import AlertEpisode, AnnouncedEvent, InfectionPhase, get_infection_phase
from alerts.triggers import DiseaseRisk, get_level_rank
from epidemiology.results.assessment import RiskLevel
from epidemiology.results.infection import InfectionEvent, InfectionOutcome, InfectionStage

RESOLUTION_DELAY = timedelta(hours=24)

CAUSE_CODES_BY_STAGE = {
    InfectionStage.FORECAST: AlertCauseCode.INFECTION_FORECAST,
    InfectionStage.IN_PROGRESS: AlertCauseCode.INFECTION_IN_PROGRESS,
    InfectionStage.INCUBATING: AlertCauseCode.INFECTION_INCUBATING,
    InfectionStage.SYMPTOMS_DUE: AlertCauseCode.SYMPTOMS_DUE,
    InfectionStage.SPORULATING: AlertCauseCode.SYMPTOMS_DUE,
}


@dataclass(frozen=True, slots=True)
class AlertState:
    level: RiskLevel  # As shown to the user.
    cause: AlertCause
    episode: AlertEpisode
    is_acknowledged: bool = False


class AlertAction(Enum):
    CREATE = auto()  # Also ends the acknowledged alert that the new one follows.
    UPDATE = auto()
    RESOLVE = auto()


@dataclass(frozen=True, slots=True)
class AlertDecision:
    action: AlertAction
    state: AlertState
    push_cause: AlertCause | None = None  # What to tell the user; None sends no push.
    is_push_audible: bool = False


def decide_alert(current: AlertState | None, risk: DiseaseRisk, threshold: RiskLevel) -> AlertDecision | None:
    """Return the change to `current`, the user's unresolved alert, or None if nothing changes."""
    if not risk.assessment.monitored:
        return AlertDecision(AlertAction.RESOLVE, current) if current else None
    if trigger_level := risk.find_trigger_level(threshold):
        decision = _decide_with_trigger(current, risk, trigger_level)
    elif current:
        decision = _decide_without_trigger(current, risk)
    else:
        return None
    return None if decision.action is AlertAction.UPDATE and decision.state == current else decision


def _decide_with_trigger(current: AlertState | None, risk: DiseaseRisk, level: RiskLevel) -> AlertDecision:
    previous = current.episode if current else AlertEpisode()
    advanced_events = [
        event
        for event in risk.trigger_events
        if not previous.find_announcements(event, get_infection_phase(event))
    ]
    has_escalated = (
        any(not previous.find_announcements(event) for event in advanced_events)
        or get_level_rank(level) > get_level_rank(previous.peak_level)
        or (previous.was_protected and not risk.is_protection_effective)
    )
    episode = AlertEpisode(
        trigger_level=level,
        peak_level=max(level, previous.peak_level, key=get_level_rank),
        announced_events=_merge_announced_events(previous, risk),
        was_protected=risk.is_protection_effective,
    )
    state = AlertState(risk.get_shown_level(level), _build_cause(risk, risk.trigger_events), episode)

    if current is None or (current.is_acknowledged and has_escalated):
        is_unprotected = bool(risk.trigger_events) or not risk.is_protection_effective
        return AlertDecision(AlertAction.CREATE, state, state.cause, is_push_audible=is_unprotected)
    if current.is_acknowledged:
        return AlertDecision(AlertAction.UPDATE, replace(current, episode=episode))
    if advanced_events:
        return AlertDecision(AlertAction.UPDATE, state, _build_cause(risk, advanced_events))
    return AlertDecision(AlertAction.UPDATE, state, state.cause if has_escalated else None)


def _decide_without_trigger(current: AlertState, risk: DiseaseRisk) -> AlertDecision:
    previous = current.episode
    incubating_events = [
        event
        for event in risk.events
        if event.stage == InfectionStage.INCUBATING
        and event.outcome is None
        and previous.find_announcements(event)
    ]
    untriggered_since = None if incubating_events else (previous.untriggered_since or risk.computed_at)
    if untriggered_since and risk.computed_at - untriggered_since >= RESOLUTION_DELAY:
        return AlertDecision(AlertAction.RESOLVE, current)

    episode = replace(
        previous,
        untriggered_since=untriggered_since,
        was_protected=previous.was_protected or risk.is_protection_effective,
    )
    if current.is_acknowledged:
        return AlertDecision(AlertAction.UPDATE, replace(current, episode=episode))
    if incubating_events:
        cause = _build_cause(risk, incubating_events)
    else:
        cause = _follow_ended_trigger(current.cause, risk)
    state = AlertState(risk.get_shown_level(episode.trigger_level), cause, episode)
    return AlertDecision(AlertAction.UPDATE, state)


def _merge_announced_events(episode: AlertEpisode, risk: DiseaseRisk) -> tuple[AnnouncedEvent, ...]:
    """Keep each event's furthest phase and widest period, so that a shifting forecast repeats no push."""
    merged = {announced.id: announced for announced in episode.announced_events}
    for event in risk.trigger_events:
        latest = AnnouncedEvent(
            event.id, get_infection_phase(event), event.started_at, event.ended_at, risk.computed_at
        )
        earlier = merged.get(event.id, latest)
        merged[event.id] = AnnouncedEvent(
            event.id,
            max(earlier.phase, latest.phase),
            min(earlier.started_at, latest.started_at),
            max(earlier.ended_at, latest.ended_at),
            earlier.first_announced_at,
        )
    return tuple(merged.values())


def _build_cause(risk: DiseaseRisk, events: Sequence[InfectionEvent]) -> AlertCause:
    """Return the most urgent of `events` as the cause or, if there is none, the score."""
    event: InfectionEvent | None
    if events:
        event = _select_most_urgent_event(events)
        code = CAUSE_CODES_BY_STAGE[event.stage]
    elif risk.is_protection_effective:
        event, code = risk.find_covered_event(), AlertCauseCode.SCORE_PROTECTED
    else:
        event, code = None, AlertCauseCode.SCORE_UNPROTECTED
    return AlertCause(
        code=code,
        score=risk.assessment.score,
        score_level=risk.assessment.level,
        drivers=risk.assessment.driver_details,
        event=event,
        protection=risk.protection,
    )


def _select_most_urgent_event(events: Sequence[InfectionEvent]) -> InfectionEvent:
    """Return the event in progress, else the next forecast one, else the latest complete one."""
    for phase in (InfectionPhase.IN_PROGRESS, InfectionPhase.FORECAST):
        for event in events:
            if get_infection_phase(event) is phase:
                return event
    return events[-1]


def _follow_ended_trigger(cause: AlertCause, risk: DiseaseRisk) -> AlertCause:
    """Return `cause` with the reason why it no longer triggers."""
    eased_cause = replace(cause, code=AlertCauseCode.RISK_EASED, protection=risk.protection)
    if cause.event is None or cause.code == AlertCauseCode.SCORE_PROTECTED:
        return replace(eased_cause, event=None)
    event = next((event for event in risk.events if event.id == cause.event.id), None)
    if event is None or event.outcome == InfectionOutcome.CANCELLED:
        return replace(eased_cause, code=AlertCauseCode.INFECTION_CANCELLED)
    if event.protected or event.outcome == InfectionOutcome.CURED:
        return replace(eased_cause, code=AlertCauseCode.INFECTION_COVERED, event=event)
    if event.outcome is None and CAUSE_CODES_BY_STAGE[event.stage] == AlertCauseCode.SYMPTOMS_DUE:
        return replace(eased_cause, code=AlertCauseCode.SYMPTOMS_DUE, event=event)
    return replace(eased_cause, event=event)
