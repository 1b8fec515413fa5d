"""Powdery mildew (Erysiphe necator): the Gubler-Thomas model (Gubler et al. 1999).

Ascospores infect in spring rain. Conidia then spread without free water, as fast as the
temperature allows, which the daily index measures.
"""

from collections.abc import Iterable, Sequence
from functools import cached_property
from typing import NamedTuple

import numpy as np

from epidemiology.arrays import BoolArray, FloatArray, IntArray, compute_trailing_sums, is_between
from epidemiology.diseases import Disease
from epidemiology.host.growth import GrowthTimeline
from epidemiology.host.phenology import BBCH_BUDBURST, BBCH_VERAISON, FLOWERING_STAGES
from epidemiology.host.scouting_history import ScoutingHistory
from epidemiology.hourly_weather import HOURS_PER_DAY
from epidemiology.inputs import CanopyScan
from epidemiology.microclimate.local_days import MIN_KNOWN_HOURS_PER_DAY, LocalDays
from epidemiology.microclimate.season_weather import SeasonWeather, accumulate_development
from epidemiology.models.actionability import InfectionContexts
from epidemiology.models.candidates import (
    InfectionCandidates,
    SeverityScale,
    find_severity_candidates,
)
from epidemiology.models.disease_model import MAX_SCORE, DiseaseModel, RiskScores
from epidemiology.models.incubation import Incubation
from epidemiology.results.assessment import DriverCode, RiskDriver
from epidemiology.results.infection import Actionability, InfectionPath
from epidemiology.tables import classify_rows

# The conidial index, by the University of California's rules.
FAVOURABLE_TEMP_RANGE_C = (21.0, 30.0)
FAVOURABLE_CONTINUOUS_HOURS = 6
LETHAL_TEMP_C = 35.0
FAVOURABLE_DAY_POINTS = 20
ADVERSE_DAY_POINTS = -10  # For a day that is unfavourable, hot, or both.
ONSET_INDEX = 60
MODERATE_INDEX = 40
HIGH_INDEX = 60
DRIVER_WINDOW_DAYS = 7

BUNCH_RISK_STAGES = (53, 79)  # From visible inflorescences to bunch closure.

ASCOSPORE_STAGES = (BBCH_BUDBURST, FLOWERING_STAGES[1])
ASCOSPORE_RELEASE_RAIN_MM = 2.5
ASCOSPORE_MAX_DRY_GAP_HOURS = 1
# Two-thirds of Mills' apple scab table: wet hours by mean temperature.
ASCOSPORE_TEMPS_C = (8, 10, 12, 14, 16, 18, 23, 24, 26)
ASCOSPORE_LIGHT_HOURS = (12, 9, 8, 7, 7, 6, 6, 7, 8)
ASCOSPORE_MEDIUM_HOURS = (16, 13, 11, 9, 9, 8, 8, 9, 11)
ASCOSPORE_HEAVY_HOURS = (24, 19, 16, 14, 13, 12, 12, 13, 17)
ASCOSPORE_SCALE = SeverityScale(weak=1.0, moderate=2.0, strong=3.0)
# When to look for the first colonies. A rule of advisory practice, independent of temperature.
INCUBATION_RANGE_DAYS = (7, 10)


class ConidialDay(NamedTuple):
    is_favourable: bool
    is_hot: bool = False
    is_known: bool = True


def classify_days(temp_c: FloatArray, days: LocalDays) -> list[ConidialDay]:
    """Classify each local day. A day with gaps is known only if it is favourable despite them."""
    hours_in_range = compute_trailing_sums(
        is_between(temp_c, FAVOURABLE_TEMP_RANGE_C), FAVOURABLE_CONTINUOUS_HOURS
    )
    elapsed_hours = np.arange(1, len(temp_c) + 1) - days.start_offsets[days.day_indices]
    completes_run = np.minimum(hours_in_range, elapsed_hours) == FAVOURABLE_CONTINUOUS_HOURS
    is_favourable = days.count_hours(completes_run) > 0
    is_hot = days.count_hours(temp_c >= LETHAL_TEMP_C) > 0
    is_known = is_favourable | (days.count_hours(~np.isnan(temp_c)) >= MIN_KNOWN_HOURS_PER_DAY)
    return list(map(ConidialDay, is_favourable.tolist(), is_hot.tolist(), is_known.tolist()))


def compute_conidial_indices(days: Iterable[ConidialDay]) -> list[int]:
    """Return the index at the end of each day from budburst. An unknown day changes nothing."""
    indices = []
    index, has_started = 0, False
    for day in days:
        if day.is_known and has_started:
            index += FAVOURABLE_DAY_POINTS if day.is_favourable else 0
            index += ADVERSE_DAY_POINTS if day.is_hot or not day.is_favourable else 0
            index = min(max(index, 0), MAX_SCORE)
        elif day.is_known:
            index = index + FAVOURABLE_DAY_POINTS if day.is_favourable else 0
            has_started = index >= ONSET_INDEX
        indices.append(index)
    return indices


def compute_ascospore_severity(wet_hours: FloatArray, mean_temp_c: FloatArray) -> FloatArray:
    """Return 1, 2 or 3 for a light, medium or heavy infection, or the share of a light one."""
    light_hours, medium_hours, heavy_hours = (
        np.interp(mean_temp_c, ASCOSPORE_TEMPS_C, hours, left=np.inf, right=np.inf)
        for hours in (ASCOSPORE_LIGHT_HOURS, ASCOSPORE_MEDIUM_HOURS, ASCOSPORE_HEAVY_HOURS)
    )
    light_share: FloatArray = np.minimum(wet_hours / light_hours, 1.0)
    return light_share + (wet_hours >= medium_hours) + (wet_hours >= heavy_hours)


class PowderyMildewModel(DiseaseModel):
    disease = Disease.POWDERY_MILDEW
    susceptible_stages = ((BBCH_BUDBURST, BBCH_VERAISON),)
    medium_from_score = MODERATE_INDEX
    high_from_score = HIGH_INDEX

    def __init__(self, weather: SeasonWeather) -> None:
        super().__init__(weather)
        self._indices_by_budburst_day: dict[int, IntArray] = {}

    @cached_property
    def candidates(self) -> InfectionCandidates:
        periods = self.weather.find_wet_periods(ASCOSPORE_MAX_DRY_GAP_HOURS)
        severities = compute_ascospore_severity(periods.running_wet_hours, periods.running_mean_temp_c)
        rain_totals = self.weather.cumulative_rain_mm.totals
        rain_mm = periods.accumulate_values(np.diff(rain_totals)[periods.hour_indices])
        return find_severity_candidates(
            self.weather,
            periods,
            np.where(rain_mm >= ASCOSPORE_RELEASE_RAIN_MM, severities, 0.0),
            ASCOSPORE_SCALE,
            InfectionPath.ASCOSPORE,
        )

    @cached_property
    def incubation(self) -> Incubation:
        fastest, slowest = (
            accumulate_development(np.full(self.weather.hourly.hour_count, 1 / (days * HOURS_PER_DAY)))
            for days in INCUBATION_RANGE_DAYS
        )
        return Incubation(fastest, slowest)

    def compute_risk_scores(
        self, growth: GrowthTimeline, scoutings: ScoutingHistory, scans: Sequence[CanopyScan]
    ) -> RiskScores:
        scores = self._compute_hourly_indices(growth.bbch_stages)
        recent_days = self._list_complete_days()[-DRIVER_WINDOW_DAYS:]
        driver = RiskDriver(
            code=DriverCode.FAVOURABLE_DAYS,
            points=scores.item(self.weather.now_index),
            value=float(sum(day.is_favourable for day in recent_days)),
        )
        return RiskScores(scores, drivers=(driver,))

    def describe_level_conditions(self) -> list[ConidialDay]:
        return self._list_complete_days()

    def mark_event_hours(self, bbch_stages: IntArray) -> BoolArray:
        return is_between(bbch_stages, ASCOSPORE_STAGES)

    def mark_pressure_hours(self, bbch_stages: IntArray) -> BoolArray:
        """Flowers need protection at any index, because a cool spring keeps the index at 0."""
        is_high = self._compute_hourly_indices(bbch_stages) >= HIGH_INDEX
        has_bunches = is_between(bbch_stages, BUNCH_RISK_STAGES)
        return (is_high & has_bunches) | is_between(bbch_stages, FLOWERING_STAGES)

    def judge_actionability(self, contexts: InfectionContexts) -> list[Actionability]:
        conditions = {
            Actionability.ACTIONABLE: contexts.has_pressure,
            Actionability.LOW_INDEX: is_between(contexts.bbch_stages, BUNCH_RISK_STAGES),
        }
        return classify_rows(conditions, Actionability.GROWTH_STAGE)

    def _compute_hourly_indices(self, bbch_stages: IntArray) -> IntArray:
        """Give each susceptible hour the index at the end of the previous local day."""
        is_susceptible = self.mark_susceptible_hours(bbch_stages)
        days = self.weather.days
        budburst_day = days.day_indices.item(is_susceptible.argmax())
        if budburst_day not in self._indices_by_budburst_day:
            daily_indices = np.zeros(days.day_count, dtype=np.int64)
            daily_indices[budburst_day + 1 :] = compute_conidial_indices(self._days[budburst_day:-1])
            self._indices_by_budburst_day[budburst_day] = daily_indices[days.day_indices]
        return self._indices_by_budburst_day[budburst_day] * is_susceptible

    def _list_complete_days(self) -> list[ConidialDay]:
        return self._days[: self.weather.days.day_indices.item(self.weather.now_index)]

    @cached_property
    def _days(self) -> list[ConidialDay]:
        return classify_days(self.weather.hourly.air_temp_c, self.weather.days)
