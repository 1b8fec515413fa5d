"""The title and body of a push."""

from collections.abc import Sequence
from typing import NamedTuple

from alerts.advice_pushes import SPRAY_STATES
from alerts.causes import AlertCause, AlertCauseCode
from alerts.episodes import InfectionPhase, get_infection_phase
from alerts.formatting import DISEASE_NAMES, PushFormatter, capitalize_first, format_diseases, join_names
from alerts.notices import UnitNotice
from epidemiology.results.advice import AdviceReasonCode, AdviceState, MissingData, SprayAdvice, SprayWindow
from epidemiology.results.infection import InfectionEvent
from epidemiology.results.protection import ProtectionLimit, ProtectionState, ProtectionStatus

MAX_NAMED_UNIT_COUNT = 3
MIN_NAMED_RAIN_MM = 1.0


class PushText(NamedTuple):
    title: str
    body: str


def format_push_text(farm_name: str, notices: Sequence[UnitNotice], formatter: PushFormatter) -> PushText:
    """Word the first of `notices`, which is the most urgent, and name the units of all of them."""
    first_notice = notices[0]
    headline, details = _format_notice(first_notice, formatter)
    if len(notices) == 1:
        return PushText(f"{first_notice.unit.name}: {headline}", details)
    other_names = [notice.unit.name for notice in notices[1:MAX_NAMED_UNIT_COUNT]]
    if len(notices) > MAX_NAMED_UNIT_COUNT:
        other_names.append(f"{len(notices) - MAX_NAMED_UNIT_COUNT} more")
    return PushText(
        f"{farm_name}, {len(notices)} units: {headline}",
        f"{first_notice.unit.name}: {details} Also check {join_names(other_names)}.",
    )


def _format_notice(notice: UnitNotice, formatter: PushFormatter) -> PushText:
    advice_text = _format_advice(notice.advice, formatter)
    if notice.cause is None:
        return advice_text
    if event := notice.unprotected_event:
        cause_text = _format_event(event, formatter)
    else:
        cause_text = _format_score(notice.cause, formatter)
    return PushText(cause_text.title, f"{cause_text.body} {advice_text.body}".strip())


def _format_event(event: InfectionEvent, formatter: PushFormatter) -> PushText:
    infection = f"{DISEASE_NAMES[event.disease]} infection"
    has_rain = event.rain_mm >= MIN_NAMED_RAIN_MM
    weather = f"{formatter.format_rain(event.rain_mm)} of rain" if has_rain else "a long wet spell"
    match get_infection_phase(event):
        case InfectionPhase.FORECAST:
            return PushText(
                f"{infection} likely",
                f"{capitalize_first(weather)} is forecast from {formatter.format_time(event.started_at)} "
                "and the vines will be unprotected.",
            )
        case InfectionPhase.IN_PROGRESS:
            return PushText(
                f"{infection} under way",
                f"It has {event.wetness_progress_pct}% of the wetness it needs "
                f"and should be complete around {formatter.format_time(event.infected_at)}.",
            )
        case InfectionPhase.COMPLETE:
            body = (
                f"Unprotected vines were probably infected around {formatter.format_time(event.infected_at)}."
            )
            if event.symptoms_from:
                body += f" Expect symptoms from {formatter.format_date(event.symptoms_from)}."
            return PushText(f"{infection} complete", body)


def _format_score(cause: AlertCause, formatter: PushFormatter) -> PushText:
    headline = f"{cause.score_level} {DISEASE_NAMES[cause.protection.disease]} risk"
    if cause.code == AlertCauseCode.SCORE_PROTECTED:
        headline += ", but protected"
    return PushText(
        headline, f"The score is {cause.score}. {_format_protection(cause.protection, formatter)}"
    )


def _format_protection(protection: ProtectionStatus, formatter: PushFormatter) -> str:
    window = protection.window
    if window and protection.state == ProtectionState.EFFECTIVE:
        return f"The last spray should hold until {formatter.format_date(window.ends_at)}."
    if window and protection.state == ProtectionState.COMPROMISED:
        if window.limit == ProtectionLimit.RAIN and protection.rain_since_mm:
            return f"{formatter.format_rain(protection.rain_since_mm)} of rain has washed off the last spray."
        if window.limit == ProtectionLimit.GROWTH:
            return "The vines have outgrown the last spray."
        if window.limit == ProtectionLimit.AREA:
            return "The last spray covered only part of the unit."
    return "The vines are unprotected."


def _format_advice(advice: SprayAdvice, formatter: PushFormatter) -> PushText:
    """Word advice that asks for an action; any other advice has no text."""
    diseases = format_diseases(advice.diseases)
    if advice.state in SPRAY_STATES:
        return PushText(f"spray against {diseases}", _format_spray_advice(advice, diseases, formatter))
    if advice.state == AdviceState.SCOUTING_DUE:
        return PushText(f"check for {diseases}", _format_scouting_advice(advice, diseases, formatter))
    return PushText("", "")


def _format_spray_advice(advice: SprayAdvice, diseases: str, formatter: PushFormatter) -> str:
    deadline = f" before {formatter.format_time(advice.deadline)}" if advice.deadline else ""
    is_weather_unfit = advice.best_window is None and MissingData.FORECAST not in advice.missing_data
    caveat = ", but no hour looks fit for it" if is_weather_unfit else ""
    if advice.state == AdviceState.SPRAY_CURATIVE:
        return f"A curative spray against {diseases} can still work{deadline}{caveat}."
    if advice.best_window is None:
        action = f"A spray against {diseases} is needed{deadline}{caveat}."
    else:
        action = f"Spray against {diseases} {_format_spray_window(advice, advice.best_window, formatter)}."
    return f"{action} {_format_curative_note(advice, formatter)}".strip()


def _format_spray_window(advice: SprayAdvice, window: SprayWindow, formatter: PushFormatter) -> str:
    """Name the start of `window` too if a spray before it would be washed off."""
    start, end = formatter.format_time(window.starts_at), formatter.format_time(window.ends_at)
    follows_wash_off = any(
        reason.code == AdviceReasonCode.PROTECTION_ENDING and reason.time <= window.starts_at
        for reason in advice.reasons
        if reason.limit == ProtectionLimit.RAIN and reason.time
    )
    return f"after the next rain, between {start} and {end}" if follows_wash_off else f"before {end}"


def _format_curative_note(advice: SprayAdvice, formatter: PushFormatter) -> str:
    """Preventive `advice` outranks curative advice, but its spray does not stop an earlier infection."""
    for reason in advice.reasons:
        if reason.code == AdviceReasonCode.INFECTION_IN_PROGRESS:
            return "Only a curative product also stops the infection under way."
        if reason.code == AdviceReasonCode.INFECTION_CURABLE and reason.end_time:
            deadline = formatter.format_time(reason.end_time)
            return f"Only a curative product, before {deadline}, also stops the recent infection."
    return ""


def _format_scouting_advice(advice: SprayAdvice, diseases: str, formatter: PushFormatter) -> str:
    are_symptoms_due = any(reason.code == AdviceReasonCode.SYMPTOMS_DUE for reason in advice.reasons)
    outlook = "are due" if are_symptoms_due else "may appear this week"
    if advice.re_entry_until:
        re_entry_end = formatter.format_time(advice.re_entry_until)
        return f"Symptoms of {diseases} {outlook}. Scout once the re-entry interval ends, {re_entry_end}."
    return f"Symptoms of {diseases} {outlook}. Check the leaves and log a scouting."
