"""From features to the probability, its level and its reasons."""

import datetime

from epidemiology.symptom_forecast.features import FeatureName, Features, compute_features
from epidemiology.symptom_forecast.inputs import DailyWeather, VisitHistory
from epidemiology.symptom_forecast.parameters import SHIPPED_PARAMETERS, LogisticModel, ModelParameters
from epidemiology.symptom_forecast.results import (
    SymptomForecast,
    SymptomLevel,
    SymptomModelName,
    SymptomReason,
    SymptomReasonCode,
)

POSSIBLE_THRESHOLD = 0.10
ELEVATED_THRESHOLD = 0.20

_MAX_REASON_COUNT = 3
_MIN_REASON_LOG_ODDS = 0.1
_RAISING_REASON_CODES = {
    FeatureName.INFECTION_DAYS: SymptomReasonCode.INFECTION_DAYS,
    FeatureName.RAIN: SymptomReasonCode.RAINY_WEATHER,
    FeatureName.CANOPY_GROWTH: SymptomReasonCode.MILD_TEMPERATURE,
    FeatureName.SYMPTOM_SHARE: SymptomReasonCode.SYMPTOMS_ON_FARM,
}
_LOWERING_REASON_CODES = {
    FeatureName.RAIN: SymptomReasonCode.DRY_WEATHER,
    FeatureName.CANOPY_GROWTH: SymptomReasonCode.LOW_TEMPERATURE,
    FeatureName.CANOPY_AGE: SymptomReasonCode.HIGH_TEMPERATURE,
    FeatureName.CLEAN_VISITS: SymptomReasonCode.CLEAN_SCOUTINGS,
}


def forecast_symptoms(
    weather: DailyWeather, visits: VisitHistory, today: datetime.date
) -> SymptomForecast | None:
    """Return the forecast for a visit 7 days after `today`; None if too few days are known."""
    features = compute_features(weather, visits, today)
    if features is None:
        return None

    if has_scouting_features(features):
        model_name, model = SymptomModelName.WEATHER_AND_SCOUTING, SHIPPED_PARAMETERS.weather_and_scouting
    else:
        model_name, model = SymptomModelName.WEATHER_ONLY, SHIPPED_PARAMETERS.weather_only
    # Rounding first keeps the level consistent with the percentage that the app shows.
    probability = round(predict_symptom_probability(features, SHIPPED_PARAMETERS), 2)
    level = classify_probability(probability)
    return SymptomForecast(probability, level, _select_reasons(model, features, level), model_name)


def predict_symptom_probability(features: Features, parameters: ModelParameters) -> float:
    weather_probability = parameters.weather_only.predict_probability(features)
    if not has_scouting_features(features):
        return weather_probability

    probability = parameters.weather_and_scouting.predict_probability(features)
    if features[FeatureName.SYMPTOM_SHARE].value > 0:
        return probability
    # The models weigh the weather differently; switching models on a clean visit must not raise the result.
    return min(probability, weather_probability)


def has_scouting_features(features: Features) -> bool:
    return FeatureName.SYMPTOM_SHARE in features


def classify_probability(probability: float) -> SymptomLevel:
    if probability >= ELEVATED_THRESHOLD:
        return SymptomLevel.ELEVATED
    return SymptomLevel.POSSIBLE if probability >= POSSIBLE_THRESHOLD else SymptomLevel.UNLIKELY


def _select_reasons(
    model: LogisticModel, features: Features, level: SymptomLevel
) -> tuple[SymptomReason, ...]:
    """Return the features that lower an unlikely forecast most, or raise any other most."""
    sign, codes = (
        (-1, _LOWERING_REASON_CODES) if level is SymptomLevel.UNLIKELY else (1, _RAISING_REASON_CODES)
    )
    influences = {
        name: sign * contribution
        for name, contribution in model.compute_contributions(features).items()
        if name in codes and sign * contribution >= _MIN_REASON_LOG_ODDS
    }
    names = sorted(influences, key=lambda name: -influences[name])[:_MAX_REASON_COUNT]
    return tuple(
        SymptomReason(codes[name], round(features[name].observed_quantity, 1), features[name].window_days)
        for name in names
    )
