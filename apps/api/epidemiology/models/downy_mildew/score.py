"""The downy mildew score: five terms that describe conditions now and add up to at most 100."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import cached_property
from itertools import product

import numpy as np

from epidemiology.arrays import (
    SUM_DECIMALS,
    BoolArray,
    FloatArray,
    IntArray,
    compute_trailing_means,
    compute_trailing_sums,
    is_between,
    replace_unknown,
)
from epidemiology.host.growth import GrowthTimeline
from epidemiology.host.phenology import BBCH_LEAF_FALL
from epidemiology.host.scouting_history import ScoutingHistory
from epidemiology.hourly_weather import HourSource
from epidemiology.inputs import CanopyScan
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.models.disease_model import RiskScores
from epidemiology.results.assessment import DriverCode, RiskDriver

TEMP_WINDOW_HOURS = 24
RAIN_WINDOW_HOURS = 48
WETNESS_WINDOW_HOURS = 24

# The 3-10 rule (Baldacci 1947).
PRIMARY_MIN_TEMP_C = 10.0
PRIMARY_MIN_RAIN_MM = 10.0
PRIMARY_MIN_SHOOT_LENGTH_CM = 10.0
PRIMARY_MIN_BBCH_STAGE = 13
PRIMARY_INFECTION_POINTS = 40

MAX_COUNTED_WET_HOURS = 10
POINTS_PER_WET_HOUR = 2
MILD_TEMP_RANGE_C = (18.0, 25.0)
MILD_TEMPERATURE_POINTS = 15
CANOPY_STRESS_DURATION = timedelta(days=30)
CANOPY_STRESS_POINTS = 15
SYMPTOM_MAX_AGE_DAYS = 7
SYMPTOM_POINTS = 10


@dataclass(frozen=True, eq=False)
class ScoreWeather:
    """The weather of the windows that end with each hour."""

    mean_temp_c: FloatArray
    rain_mm: FloatArray
    wet_hours: IntArray

    @cached_property
    def allows_primary_infection(self) -> BoolArray:
        return (self.mean_temp_c >= PRIMARY_MIN_TEMP_C) & (self.rain_mm >= PRIMARY_MIN_RAIN_MM)

    @cached_property
    def wet_hour_points(self) -> IntArray:
        return POINTS_PER_WET_HOUR * np.minimum(self.wet_hours, MAX_COUNTED_WET_HOURS)

    @cached_property
    def mild_temperature_points(self) -> IntArray:
        return MILD_TEMPERATURE_POINTS * is_between(self.mean_temp_c, MILD_TEMP_RANGE_C)

    def list_possible_scores(self, index: int) -> list[int]:
        """Return the score of hour `index` with and without each term that depends on the unit."""
        weather_points = self.wet_hour_points.item(index) + self.mild_temperature_points.item(index)
        primary_points = PRIMARY_INFECTION_POINTS * self.allows_primary_infection.item(index)
        unit_terms = product((0, primary_points), (0, CANOPY_STRESS_POINTS), (0, SYMPTOM_POINTS))
        return [weather_points + sum(points) for points in unit_terms]


def summarize_score_weather(weather: SeasonWeather) -> ScoreWeather:
    """Unlike the infection models, the score counts humid hours beside a dry sensor, not rain."""
    hourly = weather.hourly
    is_wet = weather.is_humid | weather.is_sensor_wet
    mean_temp_c = compute_trailing_means(hourly.air_temp_c, TEMP_WINDOW_HOURS).round(SUM_DECIMALS)
    rain_mm = compute_trailing_sums(replace_unknown(hourly.rain_mm, 0.0), RAIN_WINDOW_HOURS)
    wet_hours = compute_trailing_sums(is_wet, WETNESS_WINDOW_HOURS).astype(np.int64)

    # Until a station reports in the running hour, the current windows end with the last complete one.
    index = weather.now_index
    if weather.now_offset < index + 1 and hourly.source.item(index) != HourSource.STATION:
        for values in (mean_temp_c, rain_mm, wet_hours):
            values[index] = values[index - 1]
    return ScoreWeather(mean_temp_c, rain_mm, wet_hours)


def compute_risk_score(
    weather: SeasonWeather,
    windows: ScoreWeather,
    growth: GrowthTimeline,
    scoutings: ScoutingHistory,
    scans: Sequence[CanopyScan],
) -> RiskScores:
    """Return the score of every hour, with the drivers of the current one."""
    is_primary = _mark_primary_infection(windows, growth)
    has_symptoms = scoutings.mark_symptom_hours(SYMPTOM_MAX_AGE_DAYS)
    hourly_points = {
        DriverCode.PRIMARY_INFECTION: PRIMARY_INFECTION_POINTS * is_primary,
        DriverCode.WET_HOURS: windows.wet_hour_points,
        DriverCode.MILD_TEMPERATURE: windows.mild_temperature_points,
        DriverCode.CANOPY_STRESS: CANOPY_STRESS_POINTS * _mark_canopy_stress(weather, scans),
        DriverCode.SYMPTOMS_SEEN: SYMPTOM_POINTS * has_symptoms,
    }

    now_index = weather.now_index
    mean_temp_c = round(windows.mean_temp_c.item(now_index), 1)
    past_scan_times = [scan.taken_at for scan in scans if scan.taken_at <= weather.now]
    symptom_date = scoutings.find_recent_symptom_date(SYMPTOM_MAX_AGE_DAYS) or weather.today
    values = {
        DriverCode.PRIMARY_INFECTION: round(windows.rain_mm.item(now_index), 1),
        DriverCode.WET_HOURS: windows.wet_hours.item(now_index),
        DriverCode.MILD_TEMPERATURE: mean_temp_c,
        DriverCode.CANOPY_STRESS: (weather.now - max(past_scan_times, default=weather.now)).days,
        DriverCode.SYMPTOMS_SEEN: (weather.today - symptom_date).days,
    }
    drivers = [
        RiskDriver(
            code=code,
            points=int(points[now_index]),
            value=float(values[code]),
            mean_temp_c=mean_temp_c if code is DriverCode.PRIMARY_INFECTION else None,
        )
        for code, points in hourly_points.items()
    ]
    scores = np.sum(list(hourly_points.values()), axis=0)
    return RiskScores(scores, drivers, primary_infection=is_primary.item(now_index))


def _mark_primary_infection(windows: ScoreWeather, growth: GrowthTimeline) -> BoolArray:
    has_shoots = growth.shoot_length_cm >= PRIMARY_MIN_SHOOT_LENGTH_CM
    has_leaves = growth.bbch_stages >= PRIMARY_MIN_BBCH_STAGE
    is_before_leaf_fall = growth.bbch_stages < BBCH_LEAF_FALL
    return windows.allows_primary_infection & (has_shoots | has_leaves) & is_before_leaf_fall


def _mark_canopy_stress(weather: SeasonWeather, scans: Sequence[CanopyScan]) -> BoolArray:
    """Return the hours whose latest scan is flagged and at most 30 days old."""
    hourly = weather.hourly
    is_stressed = np.zeros(hourly.hour_count, dtype=np.bool_)
    for scan in sorted(scans, key=lambda entry: (entry.taken_at, entry.stress_flag)):
        first_index = max(hourly.get_index(scan.taken_at), 0)
        end_index = max(hourly.get_index(scan.taken_at + CANOPY_STRESS_DURATION) + 1, 0)
        is_stressed[first_index:end_index] = scan.stress_flag
    return is_stressed
