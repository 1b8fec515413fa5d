"""Each local day's rain and highest scores, for reports and the season timeline."""

from collections.abc import Iterable
from datetime import date

import numpy as np

from epidemiology.arrays import round_known
from epidemiology.microclimate.season_weather import MIN_COVERAGE, SeasonWeather
from epidemiology.models.disease_model import DiseaseModel
from epidemiology.results.assessment import DailyDiseaseRisk, DailySummary, RiskLevel
from epidemiology.unit_disease import UnitDisease


def summarize_days(
    weather: SeasonWeather, diseases: Iterable[UnitDisease], first_date: date
) -> list[DailySummary]:
    """Return the days from `first_date`, or the first day with weather if that is later, to today."""
    days = weather.days
    is_past = np.arange(weather.hourly.hour_count) <= weather.now_index
    rain_mm = days.compute_sums(np.where(is_past, weather.rain_mm, np.nan), min_known_hours=1)
    covered_hours = days.count_hours(is_past & weather.has_enough_data)
    is_covered = covered_hours >= MIN_COVERAGE * days.count_hours(is_past)
    max_scores = [
        (entry.model, np.maximum.reduceat(entry.scores.hourly_scores * is_past, days.start_offsets))
        for entry in diseases
    ]
    first_known_index = int(np.flatnonzero(weather.is_known).min(initial=weather.now_index))
    first_day = max(days.get_day_index(first_date), days.day_indices.item(first_known_index))
    # In a half-hour time zone, the running hour can belong to the next day.
    last_day = min(days.day_indices.item(weather.now_index), days.get_day_index(weather.today))
    return [
        DailySummary(
            date=days.get_date(day),
            rain_mm=round_known(rain_mm.item(day)),
            diseases=tuple(
                _create_daily_risk(model, scores.item(day), is_covered.item(day))
                for model, scores in max_scores
            ),
        )
        for day in range(first_day, last_day + 1)
    ]


def _create_daily_risk(model: DiseaseModel, max_score: int, is_covered: bool) -> DailyDiseaseRisk:
    level = model.get_level(max_score)
    is_unknown = level is RiskLevel.LOW and not is_covered
    return DailyDiseaseRisk(model.disease, max_score, None if is_unknown else level)
