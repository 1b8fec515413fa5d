"""The engine's entry point, which the hourly job, the triggers and the season replay all call."""

from datetime import date
from itertools import chain
from operator import attrgetter

from epidemiology.advice.selection import select_spray_advice
from epidemiology.advice.situation import UnitSituation
from epidemiology.assessments import create_risk_assessment, create_score_series
from epidemiology.daily_summaries import summarize_days
from epidemiology.diseases import Disease
from epidemiology.events.detection import detect_infection_events
from epidemiology.events.reconciliation import close_missing_events, reconcile_infection_events
from epidemiology.inputs import UnitInputs
from epidemiology.results.unit_risk import UnitEvaluation, UnitRisk
from epidemiology.symptom_forecast import SymptomForecast, forecast_symptoms
from epidemiology.unit_disease import UnitDisease, create_unit_diseases
from epidemiology.weather_analysis import WeatherAnalysis


def evaluate_unit(
    analysis: WeatherAnalysis, unit: UnitInputs, first_summary_date: date | None = None
) -> UnitEvaluation:
    """Return the assessments, infection events and advice of `unit` at the time of `analysis`.

    The daily summaries run from `first_summary_date`, and are omitted without one.
    """
    weather = analysis.weather
    diseases = create_unit_diseases(analysis, unit)
    downy_mildew = diseases[Disease.DOWNY_MILDEW]
    monitored = {disease: entry for disease, entry in diseases.items() if entry.is_monitored}

    detected_events = chain.from_iterable(map(detect_infection_events, monitored.values()))
    events = reconcile_infection_events(
        sorted(detected_events, key=attrgetter("started_at")), unit.previous_events
    )
    symptom_forecast = _forecast_first_symptoms(analysis, downy_mildew)
    situation = UnitSituation(
        weather=weather,
        spray_hours=analysis.spray_hours,
        growth_stage=downy_mildew.growth.current,
        treatments=unit.treatments,
        diseases=monitored,
        open_events=[event for event in events if event.outcome is None],
        symptom_forecast=symptom_forecast,
    )
    windows = [deposit.window for entry in diseases.values() for deposit in entry.deposits]
    risk = UnitRisk(
        computed_at=weather.now,
        assessments=tuple(map(create_risk_assessment, diseases.values())),
        score_series=tuple(map(create_score_series, diseases.values())),
        protection=tuple(entry.protection for entry in diseases.values()),
        protection_windows=tuple(sorted(windows, key=attrgetter("starts_at"))),
        advice=select_spray_advice(situation),
        growth_stage=situation.growth_stage,
        oospore_maturity=analysis.downy_mildew.oospore_maturity,
        symptom_forecast=symptom_forecast,
        current_conditions=analysis.current_conditions,
        season_starts_on=weather.season_start_date,
    )
    summaries = summarize_days(weather, diseases.values(), first_summary_date) if first_summary_date else []
    return UnitEvaluation(
        risk=risk,
        infection_events=tuple(events),
        event_closures=tuple(close_missing_events(weather, unit, events)),
        daily_summaries=tuple(summaries),
    )


def _forecast_first_symptoms(analysis: WeatherAnalysis, downy_mildew: UnitDisease) -> SymptomForecast | None:
    """Return no forecast for leafless vines, or once this season's first symptoms were found."""
    weather, unit = analysis.weather, downy_mildew.unit
    has_symptoms = any(found >= weather.season_start_date for found in downy_mildew.scoutings.symptom_dates)
    if has_symptoms or not downy_mildew.growth.current.susceptible:
        return None
    return forecast_symptoms(analysis.daily_weather, unit.farm_visits, weather.today)
