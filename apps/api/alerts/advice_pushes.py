"""Decides when a unit's spray or scouting advice is pushed. It uses no database and no clock."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from alerts.quiet_hours import is_in_quiet_hours
from alerts.triggers import EVENT_HORIZON
from epidemiology.results.advice import AdviceState, SprayAdvice

SPRAY_STATES = (AdviceState.SPRAY_PREVENTIVE, AdviceState.SPRAY_CURATIVE)
SPRAY_REPEAT_INTERVAL = timedelta(hours=72)
MIN_SCOUTING_PUSH_INTERVAL = timedelta(days=7)
MIN_SPRAY_WINDOW_NOTICE = timedelta(hours=24)


@dataclass(frozen=True, slots=True)
class AdviceHistory:
    state: AdviceState | None = None  # At the last recomputation.
    pushed_at: dict[AdviceState, datetime] = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class AdviceDecision:
    history: AdviceHistory
    is_push_due: bool


def decide_advice_push(
    history: AdviceHistory, advice: SprayAdvice, now: datetime, time_zone: str
) -> AdviceDecision:
    """Advice that is due during the quiet hours of `time_zone` stays due until its push can make a sound."""
    is_push_due = _is_push_due(history, advice, now)
    if is_push_due and is_in_quiet_hours(now.astimezone(ZoneInfo(time_zone))):
        return AdviceDecision(history, is_push_due=False)
    pushed_at = dict(history.pushed_at)
    if is_push_due:
        pushed_at[advice.state] = now
    elif advice.state == AdviceState.PROTECTED:
        # The advice was followed, so the next spray advice is new however soon it comes.
        pushed_at = {state: time for state, time in pushed_at.items() if state not in SPRAY_STATES}
    return AdviceDecision(AdviceHistory(advice.state, pushed_at), is_push_due)


def _is_push_due(history: AdviceHistory, advice: SprayAdvice, now: datetime) -> bool:
    last_pushed_at = history.pushed_at.get(advice.state)
    push_age = timedelta.max if last_pushed_at is None else now - last_pushed_at
    if advice.state in SPRAY_STATES:
        return push_age >= SPRAY_REPEAT_INTERVAL and not _can_wait_for_alert(advice, now)
    if advice.state == AdviceState.SCOUTING_DUE:
        # A new unit's first advice comes from backfilled weather, and the app already shows it.
        is_new = history.state not in (None, AdviceState.SCOUTING_DUE)
        return is_new and push_age >= MIN_SCOUTING_PUSH_INTERVAL
    return False


def _can_wait_for_alert(advice: SprayAdvice, now: datetime) -> bool:
    """Preventive advice starts some hours before its event raises an alert; the two share one push."""
    if advice.state != AdviceState.SPRAY_PREVENTIVE or advice.deadline is None:
        return False
    window = advice.best_window
    is_window_near = window is not None and window.starts_at - now <= MIN_SPRAY_WINDOW_NOTICE
    return advice.deadline - now > EVENT_HORIZON and not is_window_near
