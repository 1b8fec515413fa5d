"""The reasons of an advice, each with the numbers that its code promises."""

from collections.abc import Iterable, Iterator
from datetime import datetime

from epidemiology.host.scouting_history import ACTIVE_SYMPTOM_DAYS
from epidemiology.results.advice import AdviceReason, AdviceReasonCode
from epidemiology.results.infection import InfectionEvent
from epidemiology.results.protection import ProtectionState, ProtectionStatus
from epidemiology.season import get_local_midnight
from epidemiology.unit_disease import UnitDisease


def describe_event(code: AdviceReasonCode, event: InfectionEvent) -> AdviceReason:
    time: datetime | None = event.started_at
    end_time: datetime | None = event.ended_at
    percent = None
    match code:
        case AdviceReasonCode.INFECTION_IN_PROGRESS:
            time, percent = event.infected_at, event.wetness_progress_pct
        case AdviceReasonCode.INFECTION_CURABLE:
            time, end_time = event.infected_at, event.curative_deadline
        case AdviceReasonCode.INFECTION_INCUBATING:
            time, end_time, percent = event.symptoms_from, event.symptoms_to, event.incubation_pct
        case AdviceReasonCode.SYMPTOMS_DUE | AdviceReasonCode.CURATIVE_FALLBACK:
            time, end_time = event.symptoms_from, event.symptoms_to
    return AdviceReason(
        code=code,
        disease=event.disease,
        event_id=event.id,
        time=time,
        end_time=end_time,
        rain_mm=event.rain_mm,
        wet_hours=event.wet_hours,
        mean_temp_c=event.mean_temp_c,
        percent=percent,
    )


def describe_data_caveats(event: InfectionEvent) -> Iterator[AdviceReason]:
    """Yield what was estimated rather than measured in the weather of `event`."""
    if event.rain_substituted:
        yield describe_event(AdviceReasonCode.RAIN_SUBSTITUTED, event)
    if event.wetness_estimated:
        yield describe_event(AdviceReasonCode.WETNESS_ESTIMATED, event)


def describe_protection(status: ProtectionStatus, ends_too_soon: bool = False) -> AdviceReason:
    if status.window is None:
        return AdviceReason(code=AdviceReasonCode.NOT_TREATED, disease=status.disease)
    if status.state is not ProtectionState.EFFECTIVE:
        code = AdviceReasonCode.PROTECTION_ENDED
    else:
        code = AdviceReasonCode.PROTECTION_ENDING if ends_too_soon else AdviceReasonCode.PROTECTION_HOLDS
    return AdviceReason(
        code=code,
        disease=status.disease,
        limit=status.window.limit,
        time=status.window.ends_at,
        rain_mm=status.rain_since_mm,
        new_leaves=status.new_leaves,
        percent=status.covered_area_pct,
    )


def describe_found_symptoms(diseases: Iterable[UnitDisease]) -> Iterator[AdviceReason]:
    for entry in diseases:
        if symptom_date := entry.scoutings.find_recent_symptom_date(ACTIVE_SYMPTOM_DAYS):
            time = get_local_midnight(entry.weather.site, symptom_date)
            yield AdviceReason(code=AdviceReasonCode.SYMPTOMS_FOUND, disease=entry.disease, time=time)


def select_first_per_disease(events: Iterable[InfectionEvent]) -> list[InfectionEvent]:
    """Return the first of `events` of each disease, in their order."""
    first_events: dict[str, InfectionEvent] = {}
    for event in events:
        first_events.setdefault(event.disease, event)
    return list(first_events.values())
