"""Runs the engine on a farm's stored inputs. It writes nothing and takes no lock."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from epidemiology.daily_summaries import summarize_days
from epidemiology.engine import evaluate_unit
from epidemiology.inputs import UnitInputs
from epidemiology.results.assessment import DailySummary
from epidemiology.results.unit_risk import UnitEvaluation
from epidemiology.season import get_local_date, get_season_start, get_weather_start
from epidemiology.weather_analysis import WeatherAnalysis
from farms.models import Farm, VineyardUnit
from risk.inputs import get_site, load_unit_inputs
from weather.loading import UnitWeather, load_unit_weather

MAX_EARLIER_SEASON_COUNT = 5


@dataclass(frozen=True)
class UnitResult:
    unit: VineyardUnit
    weather: UnitWeather
    evaluation: UnitEvaluation
    daily_summaries: list[DailySummary]


@dataclass(frozen=True)
class _LoadedUnit:
    unit: VineyardUnit
    inputs: UnitInputs
    weather: UnitWeather
    analysis: WeatherAnalysis


def evaluate_farm(
    farm: Farm, units: Sequence[VineyardUnit], now: datetime, changed_from: datetime
) -> list[UnitResult]:
    """Return each unit's risk at `now`, with the daily summaries of the months since `changed_from`."""
    results = {
        loaded.unit.id: UnitResult(
            loaded.unit,
            loaded.weather,
            evaluate_unit(loaded.analysis, loaded.inputs),
            _summarize_months(loaded, now, changed_from),
        )
        for loaded in _load_units(farm, units, now)
    }
    for season_end, season_units in _group_by_earlier_season(units, now, changed_from).items():
        for loaded in _load_units(farm, season_units, season_end):
            days = _summarize_months(loaded, season_end, changed_from)
            if any(day.rain_mm is not None for day in days):
                results[loaded.unit.id].daily_summaries.extend(days)
    return list(results.values())


def _load_units(farm: Farm, units: Sequence[VineyardUnit], now: datetime) -> Iterator[_LoadedUnit]:
    """Units with the same station, grid cell and calendar share one analysis of their weather."""
    start = min(get_weather_start(get_site(unit), now) for unit in units)
    inputs_by_unit_id = load_unit_inputs(farm, units, start)
    weather_by_unit_id = load_unit_weather(units, start, now)
    analyses: dict[tuple[str, datetime], WeatherAnalysis] = {}
    for unit in units:
        weather, site = weather_by_unit_id[unit.id], get_site(unit)
        key = (weather.source_key, get_season_start(site, now))
        if key not in analyses:
            analyses[key] = WeatherAnalysis(weather.hourly, site, now)
        yield _LoadedUnit(unit, inputs_by_unit_id[unit.id], weather, analyses[key])


def _summarize_months(loaded: _LoadedUnit, now: datetime, changed_from: datetime) -> list[DailySummary]:
    """Return the days of the season of `now`, from the month that contains `changed_from`."""
    site = get_site(loaded.unit)
    first_date = get_local_date(site, max(changed_from, get_season_start(site, now))).replace(day=1)
    last_date = get_local_date(site, now)
    # In a half-hour time zone, the hour that contains `now` can belong to the next day and season.
    return [
        day for day in summarize_days(loaded.analysis, loaded.inputs, first_date) if day.date <= last_date
    ]


def _group_by_earlier_season(
    units: Sequence[VineyardUnit], now: datetime, changed_from: datetime
) -> dict[datetime, list[VineyardUnit]]:
    """Map the last instant of each season that ended after `changed_from` to its units."""
    units_by_season_end: dict[datetime, list[VineyardUnit]] = {}
    for unit in units:
        season_end = now
        for _ in range(MAX_EARLIER_SEASON_COUNT):
            season_end = get_season_start(get_site(unit), season_end) - timedelta(seconds=1)
            if season_end < changed_from:
                break
            units_by_season_end.setdefault(season_end, []).append(unit)
    return units_by_season_end
