"""The interface through which events, protection and advice use any disease."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import ClassVar

import numpy as np

from epidemiology.arrays import BoolArray, IntArray, is_between
from epidemiology.diseases import Disease
from epidemiology.host.growth import GrowthTimeline
from epidemiology.host.scouting_history import ScoutingHistory
from epidemiology.inputs import CanopyScan
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.models.actionability import InfectionContexts, judge_wetness_infections
from epidemiology.models.candidates import InfectionCandidates
from epidemiology.models.incubation import Incubation, IncubationSchedules, Sporulations
from epidemiology.results.assessment import RiskDriver, RiskLevel
from epidemiology.results.infection import Actionability

StageRanges = tuple[tuple[int, int], ...]  # Inclusive ranges of BBCH stages.

MEDIUM_FROM_SCORE = 35
HIGH_FROM_SCORE = 65
MAX_SCORE = 100


@dataclass(frozen=True, slots=True, eq=False)
class RiskScores:
    hourly_scores: IntArray  # 0 to 100, at the end of each hour.
    drivers: Sequence[RiskDriver]  # The terms of the current score.
    primary_infection: bool = False


class DiseaseModel(ABC):
    """One disease in one weather series. An instance caches the work that units share."""

    disease: ClassVar[Disease]
    susceptible_stages: ClassVar[StageRanges]
    medium_from_score: ClassVar[int] = MEDIUM_FROM_SCORE
    high_from_score: ClassVar[int] = HIGH_FROM_SCORE

    def __init__(self, weather: SeasonWeather) -> None:
        self.weather = weather

    @cached_property
    @abstractmethod
    def candidates(self) -> InfectionCandidates:
        """The wet periods that can infect, oldest first."""

    @cached_property
    @abstractmethod
    def incubation(self) -> Incubation | None:
        """None if infections stay latent for an unpredictable time."""

    @cached_property
    def incubation_schedules(self) -> IncubationSchedules:
        """Parallel to `candidates`."""
        infected_offsets = self.candidates.routes.infected_offsets
        if self.incubation is None:
            never = np.full(len(infected_offsets), np.nan)
            return IncubationSchedules(never, never, never)
        return self.incubation.create_schedules(infected_offsets)

    @cached_property
    def sporulations(self) -> Sporulations:
        """Empty if sporulation is not modelled."""
        empty = np.empty(0, dtype=np.int64)
        return Sporulations(empty, empty, empty)

    @abstractmethod
    def compute_risk_scores(
        self, growth: GrowthTimeline, scoutings: ScoutingHistory, scans: Sequence[CanopyScan]
    ) -> RiskScores:
        """Return one unit's score in every hour, with the drivers of the current one."""

    @abstractmethod
    def describe_level_conditions(self) -> Sequence[object]:
        """Return the values through which the weather decides the current level of any unit."""

    def mark_susceptible_hours(self, bbch_stages: IntArray) -> BoolArray:
        is_susceptible = np.zeros(len(bbch_stages), dtype=np.bool_)
        for stages in self.susceptible_stages:
            is_susceptible |= is_between(bbch_stages, stages)
        return is_susceptible

    def mark_event_hours(self, bbch_stages: IntArray) -> BoolArray:
        """Return the hours in which a candidate becomes an infection event."""
        return self.mark_susceptible_hours(bbch_stages)

    def mark_pressure_hours(self, bbch_stages: IntArray) -> BoolArray:
        """Return the hours that need protection even without a wet period."""
        return np.zeros(len(bbch_stages), dtype=np.bool_)

    def judge_actionability(self, contexts: InfectionContexts) -> list[Actionability]:
        return judge_wetness_infections(contexts)

    def get_level(self, score: int) -> RiskLevel:
        if score >= self.high_from_score:
            return RiskLevel.HIGH
        return RiskLevel.MEDIUM if score >= self.medium_from_score else RiskLevel.LOW
