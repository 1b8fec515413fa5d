"""Downy mildew's models behind the common interface."""

from collections.abc import Sequence
from functools import cached_property

import numpy as np

from epidemiology.arrays import BoolArray, CumulativeSeries
from epidemiology.diseases import Disease
from epidemiology.host.growth import GrowthTimeline
from epidemiology.host.scouting_history import ScoutingHistory
from epidemiology.inputs import CanopyScan
from epidemiology.models.candidates import InfectionCandidates
from epidemiology.models.disease_model import DiseaseModel, RiskScores
from epidemiology.models.downy_mildew import oospores
from epidemiology.models.downy_mildew.cohorts import find_cohort_infections
from epidemiology.models.downy_mildew.incubation import compute_incubation
from epidemiology.models.downy_mildew.infection import find_candidates
from epidemiology.models.downy_mildew.inoculum import find_inocula
from epidemiology.models.downy_mildew.score import (
    ScoreWeather,
    compute_risk_score,
    summarize_score_weather,
)
from epidemiology.models.downy_mildew.sporulation import find_sporulations
from epidemiology.models.incubation import Incubation, Sporulations
from epidemiology.results.assessment import RiskLevel
from epidemiology.results.unit_risk import OosporeMaturity

MAX_DRY_GAP_HOURS = 1  # Zoospores die when the leaf dries for longer.


class DownyMildewModel(DiseaseModel):
    disease = Disease.DOWNY_MILDEW
    susceptible_stages = ((11, 92),)  # From the first unfolded leaf, which has stomata.

    @cached_property
    def candidates(self) -> InfectionCandidates:
        periods = self.weather.find_wet_periods(MAX_DRY_GAP_HOURS)
        cohort_offsets = np.empty(0, dtype=np.int64)
        if oospores.is_season_weather_known(self.weather):
            cohort_offsets = find_cohort_infections(
                self.weather, periods, self._is_litter_moist, self._hydrothermal_time
            )
        inocula = find_inocula(self.weather, periods, cohort_offsets, self.sporulations)
        return find_candidates(self.weather, periods, inocula)

    @cached_property
    def sporulations(self) -> Sporulations:
        return find_sporulations(self.weather)

    @cached_property
    def incubation(self) -> Incubation:
        return compute_incubation(self.weather.filled_temp_c)

    @cached_property
    def oospore_maturity(self) -> OosporeMaturity | None:
        if not oospores.is_season_weather_known(self.weather):
            return None
        return oospores.compute_oospore_maturity(self.weather, self._hydrothermal_time)

    def compute_risk_scores(
        self, growth: GrowthTimeline, scoutings: ScoutingHistory, scans: Sequence[CanopyScan]
    ) -> RiskScores:
        return compute_risk_score(self.weather, self._score_weather, growth, scoutings, scans)

    def describe_level_conditions(self) -> list[RiskLevel]:
        return list(map(self.get_level, self._score_weather.list_possible_scores(self.weather.now_index)))

    @cached_property
    def _score_weather(self) -> ScoreWeather:
        return summarize_score_weather(self.weather)

    @cached_property
    def _is_litter_moist(self) -> BoolArray:
        return oospores.mark_moist_litter(self.weather)

    @cached_property
    def _hydrothermal_time(self) -> CumulativeSeries:
        return oospores.compute_hydrothermal_time(self.weather, self._is_litter_moist)
