"""One disease on one unit: the shared model joined with the unit's own records."""

from functools import cached_property
from uuid import UUID, uuid5

import numpy as np

from epidemiology.arrays import BoolArray, IntArray
from epidemiology.diseases import Disease
from epidemiology.host.growth import GrowthTimeline, estimate_growth_stages
from epidemiology.host.protection import Deposit, compute_deposits
from epidemiology.host.protection_status import compute_protection_status
from epidemiology.host.scouting_history import ACTIVE_SYMPTOM_DAYS, ScoutingHistory
from epidemiology.hourly_weather import HOUR
from epidemiology.inputs import UnitInputs
from epidemiology.models.disease_model import RiskScores
from epidemiology.results.protection import ProtectionStatus
from epidemiology.weather_analysis import WeatherAnalysis


class UnitDisease:
    def __init__(
        self, analysis: WeatherAnalysis, unit: UnitInputs, growth: GrowthTimeline, disease: Disease
    ) -> None:
        self.disease = disease
        self.model = analysis.models[disease]
        self.weather = analysis.weather
        self.unit = unit
        self.growth = growth
        self.is_monitored = disease in unit.monitored_diseases
        self.scoutings = ScoutingHistory(analysis.weather, unit.scoutings, disease)
        self._analysis = analysis

    def derive_event_ids(self, start_offsets: IntArray) -> list[UUID]:
        """Return the ids of new events, the same for two workers that find them at once."""
        timestamps = self.weather.hourly.start.timestamp() + start_offsets * HOUR.total_seconds()
        base_id = uuid5(self.unit.unit_id, self.disease).int
        return [UUID(int=base_id ^ timestamp) for timestamp in timestamps.astype(np.int64).tolist()]

    @cached_property
    def scores(self) -> RiskScores:
        return self.model.compute_risk_scores(self.growth, self.scoutings, self.unit.scans)

    @cached_property
    def has_pressure(self) -> BoolArray:
        return self.model.mark_pressure_hours(self.growth.bbch_stages)

    @cached_property
    def has_recent_symptoms(self) -> BoolArray:
        return self.scoutings.mark_symptom_hours(ACTIVE_SYMPTOM_DAYS)

    @cached_property
    def deposits(self) -> list[Deposit]:
        return compute_deposits(
            self.weather, self._analysis.new_leaves, self.growth.bbch_stages, self.unit, self.disease
        )

    @cached_property
    def protection(self) -> ProtectionStatus:
        return compute_protection_status(self.weather, self._analysis.new_leaves, self.deposits, self.disease)


def create_unit_diseases(analysis: WeatherAnalysis, unit: UnitInputs) -> dict[Disease, UnitDisease]:
    """Return all four diseases in the order of `Disease`, sharing one growth timeline."""
    growth = estimate_growth_stages(
        analysis.weather, analysis.development_degree_days, unit.growth_observations
    )
    return {disease: UnitDisease(analysis, unit, growth, disease) for disease in Disease}
