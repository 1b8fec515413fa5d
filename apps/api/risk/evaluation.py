"""Runs the engine on a farm's stored inputs. It writes nothing and takes no lock."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from epidemiology.engine import evaluate_unit
from epidemiology.results.assessment import DailySummary
from epidemiology.results.unit_risk import UnitEvaluation
from epidemiology.season import get_local_date, get_season_start
from farms.models import Farm, VineyardUnit
from risk.inputs import find_input_start, get_site, load_unit_inputs
from risk.weather_sources import AnalyzedSource, analyze_unit_weather

MAX_EARLIER_SEASON_COUNT = 5


@dataclass(frozen=True)
class UnitResult:
    unit: VineyardUnit
    source: AnalyzedSource
    evaluation: UnitEvaluation
    earlier_season_summaries: list[DailySummary] = field(default_factory=list)


def evaluate_farm(
    farm: Farm, units: Sequence[VineyardUnit], now: datetime, changed_from: datetime
) -> list[UnitResult]:
    """Return each unit's risk at `now`, with the daily summaries of the months since `changed_from`."""
    results = {result.unit.id: result for result in _evaluate_units(farm, units, now, changed_from)}
    for season_end, season_units in _group_by_earlier_season(units, now, changed_from).items():
        for season_result in _evaluate_units(farm, season_units, season_end, changed_from):
            days = season_result.evaluation.daily_summaries
            if any(day.rain_mm is not None for day in days):
                results[season_result.unit.id].earlier_season_summaries.extend(days)
    return list(results.values())


def _evaluate_units(
    farm: Farm, units: Sequence[VineyardUnit], now: datetime, changed_from: datetime
) -> Iterator[UnitResult]:
    """The daily summaries cover the season of `now`, from the month that contains `changed_from`."""
    start = find_input_start(units, now)
    inputs = load_unit_inputs(farm, units, start)
    sources = analyze_unit_weather(farm, units, start, now)
    for unit in units:
        source, site = sources[unit.id], get_site(unit)
        first_date = get_local_date(site, max(changed_from, get_season_start(site, now))).replace(day=1)
        yield UnitResult(unit, source, evaluate_unit(source.analysis, inputs[unit.id], first_date))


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
