"""The advice to look for symptoms."""

from datetime import datetime, timedelta

from epidemiology.advice.reasons import describe_event, select_first_per_disease
from epidemiology.advice.situation import UnitSituation, sort_diseases
from epidemiology.diseases import Disease
from epidemiology.host.protection import select_applied_treatments
from epidemiology.hourly_weather import HOUR
from epidemiology.results.advice import AdviceReason, AdviceReasonCode, AdviceState, SprayAdvice
from epidemiology.results.infection import InfectionStage
from epidemiology.season import get_local_midnight
from epidemiology.symptom_forecast import SymptomLevel

SCOUTING_INTERVAL = timedelta(days=7)


def find_re_entry_end(situation: UnitSituation) -> datetime | None:
    """Return the end of the longest re-entry interval that is running."""
    ends = [
        treatment.applied_at + HOUR * treatment.re_entry_hours
        for treatment in select_applied_treatments(situation.weather, situation.treatments)
        if treatment.re_entry_hours
    ]
    return max((end for end in ends if end > situation.weather.now), default=None)


def advise_scouting(situation: UnitSituation) -> SprayAdvice | None:
    """Advise a scouting for each disease whose symptoms are likely and not looked for in 7 days."""
    weather = situation.weather
    overdue_since = {
        disease: entry.scoutings.last_date
        for disease, entry in situation.diseases.items()
        if entry.scoutings.last_date is None or weather.today - entry.scoutings.last_date >= SCOUTING_INTERVAL
    }
    due_events = situation.select_actionable_events(InfectionStage.SYMPTOMS_DUE, InfectionStage.SPORULATING)
    reasons = [
        describe_event(AdviceReasonCode.SYMPTOMS_DUE, event)
        for event in select_first_per_disease(reversed(due_events))
        if event.disease in overdue_since
    ]
    forecast = situation.symptom_forecast
    if forecast and forecast.level is SymptomLevel.ELEVATED and Disease.DOWNY_MILDEW in overdue_since:
        reasons.append(
            AdviceReason(
                code=AdviceReasonCode.SYMPTOM_FORECAST_ELEVATED,
                disease=Disease.DOWNY_MILDEW,
                percent=round(100 * forecast.probability),
            )
        )
    if not reasons:
        return None

    diseases = sort_diseases(reason.disease for reason in reasons)
    last_date = max(filter(None, (overdue_since[disease] for disease in diseases)), default=None)
    last_scouted_at = get_local_midnight(weather.site, last_date) if last_date else None
    reasons.append(AdviceReason(code=AdviceReasonCode.NOT_SCOUTED, time=last_scouted_at))
    if re_entry_end := find_re_entry_end(situation):
        reasons.append(AdviceReason(code=AdviceReasonCode.RE_ENTRY_RUNNING, time=re_entry_end))
    return SprayAdvice(
        state=AdviceState.SCOUTING_DUE,
        diseases=diseases,
        reasons=tuple(reasons),
        look_again_at=re_entry_end or weather.now,
    )
