"""The score and events of a disease whose risk is one severity value per wet period."""

from abc import abstractmethod
from collections.abc import Sequence
from functools import cached_property
from typing import ClassVar

import numpy as np

from epidemiology.arrays import FloatArray, IntArray, compute_trailing_maxima
from epidemiology.host.growth import GrowthTimeline
from epidemiology.host.scouting_history import ScoutingHistory
from epidemiology.inputs import CanopyScan
from epidemiology.microclimate.wet_periods import WetPeriods
from epidemiology.models.candidates import (
    InfectionCandidates,
    SeverityScale,
    find_severity_candidates,
)
from epidemiology.models.disease_model import MAX_SCORE, DiseaseModel, RiskScores
from epidemiology.results.assessment import DriverCode, RiskDriver, RiskLevel
from epidemiology.results.infection import InfectionPath

SCORE_WINDOW_HOURS = 24  # The score is that of the most severe wet hour in this window.


class WetnessModel(DiseaseModel):
    """A disease whose inoculum is assumed present whenever the vine is susceptible."""

    max_dry_gap_hours: ClassVar[int]
    severity_scale: ClassVar[SeverityScale]
    # The severities that score 0, the lowest Medium, the lowest High and 100; linear in between.
    score_severities: ClassVar[tuple[float, float, float, float]]

    @cached_property
    @abstractmethod
    def severities(self) -> FloatArray:
        """Per wet hour of `periods`: the severity that its period has reached."""

    @abstractmethod
    def get_driver_code(self, bbch_stage: int) -> DriverCode:
        """Return the code that names the tissue at risk at `bbch_stage`."""

    @cached_property
    def periods(self) -> WetPeriods:
        return self.weather.find_wet_periods(self.max_dry_gap_hours)

    @cached_property
    def candidates(self) -> InfectionCandidates:
        return find_severity_candidates(
            self.weather, self.periods, self.severities, self.severity_scale, InfectionPath.WETNESS
        )

    def compute_risk_scores(
        self, growth: GrowthTimeline, scoutings: ScoutingHistory, scans: Sequence[CanopyScan]
    ) -> RiskScores:
        scores = self._weather_scores * self.mark_susceptible_hours(growth.bbch_stages)
        now_index = self.weather.now_index
        if scores[now_index] == 0:
            return RiskScores(scores, drivers=())
        window = [now_index + 1 - SCORE_WINDOW_HOURS, now_index + 1]
        first_position, end_position = self.periods.hour_indices.searchsorted(window).tolist()
        position = first_position + int(self.severities[first_position:end_position].argmax())
        driver = RiskDriver(
            code=self.get_driver_code(growth.current.bbch_stage),
            points=scores.item(now_index),
            value=self.periods.running_wet_hours.item(position),
            mean_temp_c=round(self.periods.running_mean_temp_c.item(position), 1),
        )
        return RiskScores(scores, drivers=(driver,))

    def describe_level_conditions(self) -> list[RiskLevel]:
        return [self.get_level(self._weather_scores.item(self.weather.now_index))]

    @cached_property
    def _weather_scores(self) -> IntArray:
        anchor_scores = (0, self.medium_from_score, self.high_from_score, MAX_SCORE)
        wet_hour_scores = np.interp(self.severities, self.score_severities, anchor_scores)
        scores = np.zeros(self.weather.hourly.hour_count, dtype=np.int64)
        # Rounding down keeps a severity just under a threshold in the lower level.
        scores[self.periods.hour_indices] = np.floor(wet_hour_scores)
        return compute_trailing_maxima(scores, SCORE_WINDOW_HOURS)
