"""Builds the rows that hold a unit's results, in the shapes that risk.serializers documents."""

from collections.abc import Container, Iterator
from datetime import datetime
from itertools import groupby

from epidemiology.results.infection import InfectionOutcome
from farms.models import VineyardUnit
from risk.encoding import compute_digest, convert_to_json
from risk.evaluation import UnitResult
from risk.identifiers import derive_assessment_id, derive_summary_id
from risk.models import RiskSummary, StoredInfectionEvent, UnitRiskSnapshot
from sync.entities import Record


def build_snapshot(result: UnitResult) -> UnitRiskSnapshot:
    unit, weather, risk = result.unit, result.source.weather, result.evaluation.risk
    record: Record = convert_to_json(risk) | _get_parent_ids(unit)
    record |= convert_to_json(
        {
            "id": unit.id,
            "weather_source_key": weather.source_key,
            "weather": {
                "source": weather.source.value,
                "station_id": weather.station_id,
                "last_reading_at": weather.last_reading_at,
                "forecast_fetched_at": weather.forecast_fetched_at,
                "humidity_bias_pct": weather.calibration.humidity_bias_pct,
                "paired_hour_count": weather.calibration.paired_hour_count,
                "is_gauge_blocked": weather.is_gauge_blocked,
            },
        }
    )
    for assessment, assessment_record in zip(risk.assessments, record["assessments"], strict=True):
        assessment_record.update(id=str(derive_assessment_id(unit.id, assessment)), unit_id=str(unit.id))
    return UnitRiskSnapshot(
        unit=unit,
        computed_at=risk.computed_at,
        conditions_digest=result.source.conditions_digest,
        record=record,
    )


def build_changed_events(
    result: UnitResult, stored_digests: Container[str]
) -> Iterator[StoredInfectionEvent]:
    for event in result.evaluation.infection_events:
        digest = compute_digest(event)
        if digest not in stored_digests:
            yield StoredInfectionEvent(
                id=event.id,
                unit=result.unit,
                disease=event.disease,
                started_at=event.started_at,
                ended_at=event.ended_at,
                first_warned_at=event.first_warned_at,
                outcome=event.outcome or "",
                digest=digest,
                record=convert_to_json(event) | _get_parent_ids(result.unit),
            )


def close_event(event: StoredInfectionEvent, outcome: InfectionOutcome, now: datetime) -> None:
    event.outcome = outcome
    event.record |= convert_to_json({"outcome": outcome, "outcome_at": now})
    event.digest = compute_digest(event.record)


def build_changed_summaries(result: UnitResult, stored_digests: Container[str]) -> Iterator[RiskSummary]:
    daily_summaries = [*result.evaluation.daily_summaries, *result.earlier_season_summaries]
    for month, days in groupby(daily_summaries, key=lambda day: day.date.replace(day=1)):
        summary_id = derive_summary_id(result.unit.id, month)
        summary = {"id": summary_id, "month": f"{month:%Y-%m}", "days": list(days)}
        digest = compute_digest(summary)
        if digest not in stored_digests:
            record = convert_to_json(summary) | _get_parent_ids(result.unit)
            yield RiskSummary(id=summary_id, unit=result.unit, month=month, digest=digest, record=record)


def _get_parent_ids(unit: VineyardUnit) -> dict[str, str]:
    return {"unit_id": str(unit.id), "farm_id": str(unit.farm_id)}
