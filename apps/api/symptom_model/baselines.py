"""Rule-based predictors that the model is compared with. They see the same days as the model."""

import numpy as np

from epidemiology.arrays import FloatArray, is_between
from epidemiology.models.downy_mildew import score
from symptom_model.dataset import Dataset, SiteWeather, VisitRecord
from symptom_model.examples import get_cutoff_date

BASELINE_WINDOW_DAYS = 21
WET_DAY_HUMIDITY_RANGE_PCT = (70, 90)  # Daily means that stand for no wet hour and for the maximum.


def score_baselines(dataset: Dataset, visits: list[VisitRecord]) -> dict[str, FloatArray]:
    """Return, per baseline, the sum of its daily values over `BASELINE_WINDOW_DAYS` for each visit."""
    scores = {}
    for name, compute_daily_values in {
        "3-10 rule": _apply_three_ten_rule,
        "Risk score": _estimate_score,
    }.items():
        values_by_site = {
            site_id: compute_daily_values(weather) for site_id, weather in dataset.weather_by_site.items()
        }
        scores[name] = np.array(
            [values_by_site[visit.site_id][_get_window(dataset, visit)].sum() for visit in visits]
        )
    return scores


def _get_window(dataset: Dataset, visit: VisitRecord) -> slice:
    stop_index = (get_cutoff_date(visit) - dataset.weather_by_site[visit.site_id].start_date).days + 1
    return slice(max(stop_index - BASELINE_WINDOW_DAYS, 0), max(stop_index, 0))


def _apply_three_ten_rule(weather: SiteWeather) -> FloatArray:
    """Return 1 for each day of at least 10 °C with 10 mm of rain in two days, otherwise 0."""
    two_day_rain_mm = np.convolve(weather.rain_mm, np.ones(2))[:-1]
    is_warm = weather.mean_temp_c >= score.PRIMARY_MIN_TEMP_C
    return np.where(is_warm & (two_day_rain_mm >= score.PRIMARY_MIN_RAIN_MM), 1.0, 0.0)


def _estimate_score(weather: SiteWeather) -> FloatArray:
    """Approximate the weather terms of the hourly risk score; humidity stands in for wet hours."""
    wet_hours = np.interp(
        weather.mean_rel_humidity_pct, WET_DAY_HUMIDITY_RANGE_PCT, (0, score.MAX_COUNTED_WET_HOURS)
    )
    return (
        score.PRIMARY_INFECTION_POINTS * _apply_three_ten_rule(weather)
        + score.POINTS_PER_WET_HOUR * np.nan_to_num(wet_hours)
        + score.MILD_TEMPERATURE_POINTS * is_between(weather.mean_temp_c, score.MILD_TEMP_RANGE_C)
    )
