"""Loads and analyses each weather source of a farm's units once."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from uuid import UUID

from epidemiology.alert_conditions import describe_alert_conditions
from epidemiology.diseases import Disease
from epidemiology.season import get_season_start
from epidemiology.weather_analysis import WeatherAnalysis
from farms.models import Farm, VineyardUnit
from risk.encoding import compute_digest
from risk.inputs import get_site
from weather.loading import UnitWeather, load_unit_weather

# A source is analysed at the position of its first unit, so every caller sorts the units alike.
UNIT_ORDER = ("name", "id")


@dataclass(frozen=True)
class AnalyzedSource:
    farm: Farm
    weather: UnitWeather
    analysis: WeatherAnalysis

    @cached_property
    def conditions_digest(self) -> str:
        diseases = map(Disease, self.farm.monitored_diseases)
        return compute_digest(describe_alert_conditions(self.analysis, diseases))


def analyze_unit_weather(
    farm: Farm, units: Sequence[VineyardUnit], start: datetime, now: datetime
) -> dict[UUID, AnalyzedSource]:
    """Return the sources by unit id. Units with the same station, grid cell and calendar share one."""
    weather_by_unit_id = load_unit_weather(units, start, now)
    sources: dict[tuple[str, datetime], AnalyzedSource] = {}
    sources_by_unit_id = {}
    for unit in units:
        weather, site = weather_by_unit_id[unit.id], get_site(unit)
        key = (weather.source_key, get_season_start(site, now))
        if key not in sources:
            sources[key] = AnalyzedSource(farm, weather, WeatherAnalysis(weather.hourly, site, now))
        sources_by_unit_id[unit.id] = sources[key]
    return sources_by_unit_id
