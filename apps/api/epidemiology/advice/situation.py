"""What the advice is selected from."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

from epidemiology.advice.spray_windows import SprayHours
from epidemiology.diseases import Disease
from epidemiology.inputs import AppliedTreatment
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.results.infection import InfectionEvent, InfectionStage
from epidemiology.results.unit_risk import GrowthStage
from epidemiology.symptom_forecast import SymptomForecast
from epidemiology.unit_disease import UnitDisease


@dataclass(frozen=True, slots=True, kw_only=True)
class UnitSituation:
    weather: SeasonWeather
    spray_hours: SprayHours
    growth_stage: GrowthStage
    treatments: Sequence[AppliedTreatment]
    diseases: Mapping[Disease, UnitDisease]  # The monitored ones.
    open_events: Sequence[InfectionEvent]  # Of `diseases`, oldest first.
    symptom_forecast: SymptomForecast | None

    def select_unprotected_events(self, *stages: InfectionStage) -> list[InfectionEvent]:
        return [event for event in self.open_events if event.stage in stages and not event.protected]

    def select_actionable_events(self, *stages: InfectionStage) -> list[InfectionEvent]:
        """Return the unprotected events in `stages` that justify a spray."""
        return [event for event in self.select_unprotected_events(*stages) if event.actionable]


def sort_diseases(diseases: Iterable[Disease | None]) -> tuple[Disease, ...]:
    """Return the distinct `diseases` in the order of `Disease`."""
    distinct_diseases = set(diseases)
    return tuple(disease for disease in Disease if disease in distinct_diseases)
