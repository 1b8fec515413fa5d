"""The features of the symptom forecast, shared by training, evaluation and production.

Every feature lies between 0 and 1, so a climate wetter than the training data saturates the
probability instead of extrapolating it. None depends on the calendar date, the site or the year.
"""

import datetime
import math
from dataclasses import dataclass
from enum import StrEnum

import numpy as np

from epidemiology.arrays import FloatArray
from epidemiology.symptom_forecast.inputs import DailyWeather, FieldVisit, VisitHistory

LEAD_DAYS = 7
HISTORY_DAYS = 90
INFECTION_WINDOW_DAYS = 35
RAIN_WINDOW_DAYS = 28
WARMING_WINDOW_DAYS = 21
SCOUTING_WINDOW_DAYS = 21
MIN_KNOWN_SHARE = 0.8

_ACTIVITY_BASE_TEMP_C = 10.0
_BUDBURST_BASE_TEMP_C = 5.0
# Added to the visit count, so that one visit of a small group is not read as 0 % or 100 %.
_SYMPTOM_SHARE_PSEUDOCOUNT = 2
_HALF_SATURATION_VISIT_COUNT = 10


class FeatureName(StrEnum):
    INFECTION_DAYS = "infection_days"
    RAIN = "rain"
    CANOPY_GROWTH = "canopy_growth"
    CANOPY_AGE = "canopy_age"
    SYMPTOM_SHARE = "symptom_share"
    CLEAN_VISITS = "clean_visits"


@dataclass(frozen=True)
class Feature:
    """A model input (`value`), and the quantity over `window_days` that explains it to a user."""

    value: float
    observed_quantity: float
    window_days: int


Features = dict[FeatureName, Feature]


def compute_features(
    weather: DailyWeather, visits: VisitHistory, cutoff_date: datetime.date
) -> Features | None:
    """Return the features for a visit `LEAD_DAYS` after `cutoff_date`; no later data is read.

    The scouting features are absent if the group has no visit in `SCOUTING_WINDOW_DAYS`. The result
    is None if under `MIN_KNOWN_SHARE` of the last `INFECTION_WINDOW_DAYS` have known weather.
    """
    stop_index = (cutoff_date - weather.start_date).days + 1
    temp_c = _slice_history(weather.mean_temp_c, stop_index)
    rain_mm = _slice_history(weather.rain_mm, stop_index)
    if np.isfinite(temp_c + rain_mm)[-INFECTION_WINDOW_DAYS:].mean() < MIN_KNOWN_SHARE:
        return None

    temp_c = _interpolate_unknown_days(temp_c)
    return {
        **_compute_rain_features(temp_c, rain_mm),
        **_compute_canopy_features(temp_c),
        **_compute_scouting_features(visits.select_window(cutoff_date, SCOUTING_WINDOW_DAYS)),
    }


def _compute_rain_features(temp_c: FloatArray, rain_mm: FloatArray) -> Features:
    # A day counts in full from 2 mm and 18 °C, and in part from a trace of rain and 10 °C.
    infection_weights = np.interp(rain_mm, (0, 2), (0, 1)) * np.interp(
        temp_c, (_ACTIVITY_BASE_TEMP_C, 18), (0, 1)
    )
    infection_weights = infection_weights[-INFECTION_WINDOW_DAYS:]
    recent_rain_mm = rain_mm[-RAIN_WINDOW_DAYS:]
    return {
        FeatureName.INFECTION_DAYS: Feature(
            value=math.sqrt(_normalize_value(_estimate_total(infection_weights), 0, 10)),
            observed_quantity=float(np.count_nonzero(infection_weights > 0)),
            window_days=INFECTION_WINDOW_DAYS,
        ),
        FeatureName.RAIN: Feature(
            value=math.sqrt(_normalize_value(_estimate_total(recent_rain_mm), 0, 100)),
            observed_quantity=float(np.nansum(recent_rain_mm)),
            window_days=RAIN_WINDOW_DAYS,
        ),
    }


def _compute_canopy_features(temp_c: FloatArray) -> Features:
    """Estimate from temperature how much foliage there is, and how much of it has hardened.

    A cold-winter site has leaves at a heat sum that a mild-winter site reaches before budburst, so
    growth is the larger of two measures: the heat sum and the warming since the coldest period.
    """
    degree_days = float(np.maximum(temp_c - _ACTIVITY_BASE_TEMP_C, 0).sum())
    running_mean_c = np.convolve(temp_c, np.ones(WARMING_WINDOW_DAYS), "valid") / WARMING_WINDOW_DAYS
    recent_mean_c = float(running_mean_c[-1])
    warming_c = recent_mean_c - max(float(running_mean_c.min()), _BUDBURST_BASE_TEMP_C)
    return {
        FeatureName.CANOPY_GROWTH: Feature(
            value=max(_normalize_value(degree_days, 200, 450), _normalize_value(warming_c, 4, 8)),
            observed_quantity=recent_mean_c,
            window_days=WARMING_WINDOW_DAYS,
        ),
        FeatureName.CANOPY_AGE: Feature(
            value=_normalize_value(degree_days, 700, 1400),
            observed_quantity=float(temp_c.mean()),
            window_days=HISTORY_DAYS,
        ),
    }


def _compute_scouting_features(recent_visits: list[FieldVisit]) -> Features:
    if not recent_visits:
        return {}
    symptom_count = sum(visit.has_symptoms for visit in recent_visits)
    clean_count = 0 if symptom_count else len(recent_visits)
    return {
        FeatureName.SYMPTOM_SHARE: Feature(
            value=math.sqrt(symptom_count / (len(recent_visits) + _SYMPTOM_SHARE_PSEUDOCOUNT)),
            observed_quantity=symptom_count,
            window_days=SCOUTING_WINDOW_DAYS,
        ),
        FeatureName.CLEAN_VISITS: Feature(
            value=clean_count / (clean_count + _HALF_SATURATION_VISIT_COUNT),
            observed_quantity=clean_count,
            window_days=SCOUTING_WINDOW_DAYS,
        ),
    }


def _slice_history(values: FloatArray, stop_index: int) -> FloatArray:
    """Return the `HISTORY_DAYS` values before `stop_index`, with NaN outside the array's bounds."""
    indices = np.arange(stop_index - HISTORY_DAYS, stop_index)
    is_in_bounds = (indices >= 0) & (indices < len(values))
    history = np.full(HISTORY_DAYS, np.nan)
    history[is_in_bounds] = values[indices[is_in_bounds]]
    return history


def _interpolate_unknown_days(values: FloatArray) -> FloatArray:
    known_indices = np.flatnonzero(np.isfinite(values))
    return np.interp(np.arange(len(values)), known_indices, values[known_indices])


def _estimate_total(values: FloatArray) -> float:
    """Sum `values`, counting an unknown day as the mean of the known days rather than as zero."""
    return float(values[np.isfinite(values)].mean()) * len(values)


def _normalize_value(value: float, lower_bound: float, upper_bound: float) -> float:
    return min(max((value - lower_bound) / (upper_bound - lower_bound), 0.0), 1.0)
