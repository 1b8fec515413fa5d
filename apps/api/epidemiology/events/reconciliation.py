"""Keep an event's identity while the forecast shifts and measured hours replace it."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import timedelta
from uuid import UUID, uuid5

from epidemiology.inputs import PreviousEvent, UnitInputs
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.results.infection import EventClosure, InfectionEvent, InfectionOutcome

MAX_START_SHIFT = timedelta(hours=24)
NO_OVERLAP = timedelta(0)


def reconcile_infection_events(
    events: Sequence[InfectionEvent], previous_events: Sequence[PreviousEvent]
) -> list[InfectionEvent]:
    """Return `events` with the id and first warning of the previous event that each continues.

    Events of one disease match by overlap, or else by the nearest start within 24 h. A cancelled
    event reopens if its weather returns to the forecast.
    """
    matches = _match_events(events, previous_events)
    previous_ids = {previous.id for previous in previous_events}
    reconciled_events = []
    for index, event in enumerate(events):
        if previous := matches.get(index):
            event_id, first_warned_at = previous.id, previous.first_warned_at or event.first_warned_at
        else:
            event_id, first_warned_at = _derive_unused_id(event.id, previous_ids), event.first_warned_at
        is_unchanged = event_id == event.id and first_warned_at == event.first_warned_at
        reconciled_events.append(
            event if is_unchanged else replace(event, id=event_id, first_warned_at=first_warned_at)
        )
    return reconciled_events


def close_missing_events(
    weather: SeasonWeather, unit: UnitInputs, events: Sequence[InfectionEvent]
) -> Iterator[EventClosure]:
    """Yield an outcome for each open previous event that the reconciled `events` do not continue.

    Only known weather cancels an event. Without any, the event stays open until its end.
    """
    event_ids = {event.id for event in events}
    for previous in unit.previous_events:
        if previous.outcome is not None or previous.id in event_ids:
            continue
        first_index, last_index = (
            max(weather.hourly.get_index(time), 0) for time in (previous.started_at, previous.ended_at)
        )
        if previous.disease not in unit.monitored_diseases or previous.ended_at <= weather.season_start:
            yield EventClosure(previous.id, InfectionOutcome.EXPIRED)
        elif weather.is_known[first_index + 1 : last_index + 1].any():
            yield EventClosure(previous.id, InfectionOutcome.CANCELLED)
        elif previous.ended_at <= weather.now:
            yield EventClosure(previous.id, InfectionOutcome.EXPIRED)


def _match_events(
    events: Sequence[InfectionEvent], previous_events: Sequence[PreviousEvent]
) -> dict[int, PreviousEvent]:
    """Map indices of `events` to previous events, one to one."""
    # Nearly every event of a season is unchanged, and is matched without comparing all pairs.
    uncancelled_by_start = {
        (previous.disease, previous.started_at): previous
        for previous in previous_events
        if previous.outcome != InfectionOutcome.CANCELLED
    }
    matches = {
        index: previous
        for index, event in enumerate(events)
        if (previous := uncancelled_by_start.get((event.disease, event.started_at)))
    }
    matched_ids = {previous.id for previous in matches.values()}
    unmatched = {previous.id: previous for previous in previous_events if previous.id not in matched_ids}
    ranked_pairs = sorted(
        (rank, index, previous.id)
        for index, event in enumerate(events)
        if index not in matches
        for previous in unmatched.values()
        if (rank := _rank_match(event, previous))
    )
    for _, index, previous_id in ranked_pairs:
        if index not in matches and previous_id in unmatched:
            matches[index] = unmatched.pop(previous_id)
    return matches


def _rank_match(event: InfectionEvent, previous: PreviousEvent) -> tuple[bool, timedelta, timedelta] | None:
    """Return a sort key that is lowest for the best match, or None if the two cannot match."""
    if event.disease != previous.disease:
        return None
    overlap = min(event.ended_at, previous.ended_at) - max(event.started_at, previous.started_at)
    start_shift = abs(event.started_at - previous.started_at)
    if overlap <= NO_OVERLAP and start_shift > MAX_START_SHIFT:
        return None
    return previous.outcome == InfectionOutcome.CANCELLED, -max(overlap, NO_OVERLAP), start_shift


def _derive_unused_id(event_id: UUID, used_ids: set[UUID]) -> UUID:
    """Avoid the id of a previous event that first had the same start and has since moved."""
    while event_id in used_ids:
        event_id = uuid5(event_id, "successor")
    return event_id
