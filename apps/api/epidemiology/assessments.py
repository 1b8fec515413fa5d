"""A disease's hourly scores as the current assessment and the chart's series."""

from operator import attrgetter

from epidemiology.hourly_weather import HOURS_PER_DAY
from epidemiology.results.assessment import RiskAssessment, ScoreSeries
from epidemiology.results.protection import ProtectionState
from epidemiology.unit_disease import UnitDisease

HISTORY_HOURS = 7 * HOURS_PER_DAY
FORWARD_HOURS = 48


def create_risk_assessment(unit_disease: UnitDisease) -> RiskAssessment:
    weather, model, scores = unit_disease.weather, unit_disease.model, unit_disease.scores
    score = scores.hourly_scores.item(weather.now_index)
    drivers = sorted(
        (driver for driver in scores.drivers if driver.points > 0), key=attrgetter("points"), reverse=True
    )
    return RiskAssessment(
        disease=unit_disease.disease,
        computed_at=weather.now,
        score=score,
        level=model.get_level(score),
        primary_infection=scores.primary_infection,
        drivers=tuple(driver.code for driver in drivers),
        protected=unit_disease.protection.state in (ProtectionState.EFFECTIVE, ProtectionState.COMPROMISED),
        driver_details=tuple(drivers),
        enough_data=weather.has_enough_data.item(weather.now_index),
        susceptible=model.mark_susceptible_hours(unit_disease.growth.bbch_stages).item(weather.now_index),
        monitored=unit_disease.is_monitored,
        medium_from_score=model.medium_from_score,
        high_from_score=model.high_from_score,
    )


def create_score_series(unit_disease: UnitDisease) -> ScoreSeries:
    """Leave out Low scores that rest on too little data, and the hours that have no forecast."""
    weather = unit_disease.weather
    hours = slice(weather.now_index - HISTORY_HOURS, weather.now_index + FORWARD_HOURS + 1)
    scores = unit_disease.scores.hourly_scores[hours]
    is_shown = weather.has_enough_data[hours] | (scores >= unit_disease.model.medium_from_score)
    is_shown[-FORWARD_HOURS:] &= weather.is_known[hours][-FORWARD_HOURS:]
    return ScoreSeries(
        disease=unit_disease.disease,
        first_time=weather.hourly.get_time(hours.start + 1),
        current_index=HISTORY_HOURS,
        scores=tuple(
            score if shown else None for score, shown in zip(scores.tolist(), is_shown.tolist(), strict=True)
        ),
    )
