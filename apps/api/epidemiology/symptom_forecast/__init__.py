"""The learned probability that first downy mildew symptoms are found within a week."""

from epidemiology.symptom_forecast.inputs import DailyWeather, FieldVisit, VisitHistory
from epidemiology.symptom_forecast.prediction import forecast_symptoms
from epidemiology.symptom_forecast.results import (
    SymptomForecast,
    SymptomLevel,
    SymptomModelName,
    SymptomReason,
    SymptomReasonCode,
)

__all__ = [
    "DailyWeather",
    "FieldVisit",
    "SymptomForecast",
    "SymptomLevel",
    "SymptomModelName",
    "SymptomReason",
    "SymptomReasonCode",
    "VisitHistory",
    "forecast_symptoms",
]
