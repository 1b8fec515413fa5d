"""Collects what one recomputation has to tell one member, for a single push."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from alerts.advice_pushes import SPRAY_STATES
from alerts.causes import AlertCause
from alerts.decision import AlertAction, AlertDecision, AlertState
from alerts.episodes import get_infection_phase
from epidemiology.results.advice import SprayAdvice
from epidemiology.results.infection import InfectionEvent
from farms.models import VineyardUnit

# Alerts about one storm count as raised together within this time.
NEW_ALERT_GROUPING_INTERVAL = timedelta(hours=6)


@dataclass(frozen=True, slots=True)
class AlertTransition:
    """One unresolved alert before and after a recomputation."""

    alert_id: UUID
    previous: AlertState | None
    state: AlertState
    decision: AlertDecision | None


@dataclass(frozen=True, slots=True)
class UnitUpdate:
    """One member's alerts on a unit, with the unit's advice."""

    unit: VineyardUnit
    advice: SprayAdvice
    is_advice_push_due: bool
    transitions: Sequence[AlertTransition]


@dataclass(frozen=True, slots=True)
class UnitNotice:
    """One unit's part of a push. Without `cause` and `alert_id`, it is about `advice` alone."""

    unit: VineyardUnit
    advice: SprayAdvice
    is_audible: bool
    cause: AlertCause | None = None
    alert_id: UUID | None = None
    is_new_alert: bool = False

    @property
    def unprotected_event(self) -> InfectionEvent | None:
        event = self.cause.event if self.cause else None
        return event if event and not event.protected else None


def collect_notices(updates: Sequence[UnitUpdate], now: datetime) -> list[UnitNotice]:
    """Return at most one notice per unit, the most urgent first.

    Units with different stations reach a stage of one storm in separate recomputations. The stage is
    pushed for the first of them only. If that push named a single unit and a second unit raises an
    alert, a silent push for both replaces it.
    """
    notices: dict[UUID, UnitNotice] = {}
    for update in updates:
        notice = _build_notice(update)
        if notice is None:
            continue
        earlier_notices = _find_earlier_storm_notices(notice, updates, now)
        if not earlier_notices:
            notices[notice.unit.id] = notice
        elif notice.is_new_alert and len(earlier_notices) == 1:
            notices.setdefault(earlier_notices[0].unit.id, earlier_notices[0])
            notices[notice.unit.id] = replace(notice, is_audible=False)
    return sorted(notices.values(), key=_get_urgency, reverse=True)


def _build_notice(update: UnitUpdate) -> UnitNotice | None:
    has_new_advice = update.is_advice_push_due and not _is_advice_acknowledged(update)
    alert_notices = [
        UnitNotice(
            update.unit,
            update.advice,
            is_audible=decision.is_push_audible or has_new_advice,
            cause=decision.push_cause,
            alert_id=transition.alert_id,
            is_new_alert=decision.action is AlertAction.CREATE,
        )
        for transition in update.transitions
        if (decision := transition.decision) and decision.push_cause
    ]
    if alert_notices:
        return max(alert_notices, key=_get_urgency)
    return UnitNotice(update.unit, update.advice, is_audible=True) if has_new_advice else None


def _is_advice_acknowledged(update: UnitUpdate) -> bool:
    """Return whether the member has acknowledged the alert about the event that the spray advice is for."""
    return update.advice.state in SPRAY_STATES and any(
        announced.id == update.advice.event_id
        for transition in update.transitions
        if transition.state.is_acknowledged
        for announced in transition.state.episode.announced_events
    )


def _find_earlier_storm_notices(
    notice: UnitNotice, updates: Sequence[UnitUpdate], now: datetime
) -> list[UnitNotice]:
    """Return the other units for which the news of `notice` was pushed, and which are still unprotected."""
    earlier_notices = [
        UnitNotice(update.unit, update.advice, False, transition.state.cause, transition.alert_id)
        for update in updates
        if update.unit is not notice.unit
        for transition in update.transitions
        if _has_announced_same_stage(transition, notice, now)
    ]
    return [earlier_notice for earlier_notice in earlier_notices if earlier_notice.unprotected_event]


def _has_announced_same_stage(transition: AlertTransition, notice: UnitNotice, now: datetime) -> bool:
    event, previous = notice.unprotected_event, transition.previous
    if event is None or previous is None or previous.cause.protection.disease != event.disease:
        return False
    if previous.is_acknowledged or transition.state.episode.untriggered_since:
        return False
    return any(
        not notice.is_new_alert or now - announced.first_announced_at <= NEW_ALERT_GROUPING_INTERVAL
        for announced in previous.episode.find_announcements(event, get_infection_phase(event))
    )


def _get_urgency(notice: UnitNotice) -> tuple[bool, ...]:
    return notice.is_audible, notice.advice.state in SPRAY_STATES, notice.unprotected_event is not None
