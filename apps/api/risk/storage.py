"""Stores a farm's results and publishes those that changed."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import TypeVar

from django.db import transaction
from django.db.models import JSONField, Q, QuerySet, Value
from django.db.models.functions import Cast
from django.utils import timezone

from alerts.updates import update_farm_alerts
from epidemiology.results.infection import InfectionOutcome
from farms.models import Farm
from risk.encoding import encode_json
from risk.evaluation import UnitResult
from risk.models import ComputedRecord, RiskSummary, StoredInfectionEvent, UnitRiskSnapshot
from risk.records import build_changed_events, build_changed_summaries, build_snapshot, close_event
from sync.feed import create_tombstones, lock_scopes, record_changes

EVENT_RETENTION = timedelta(days=2 * 365)
CANCELLED_EVENT_RETENTION = timedelta(days=30)
# The forecast hours behind an older summary may have been pruned, so rewriting it would lose days.
MAX_REWRITTEN_SUMMARY_AGE = timedelta(days=450)

ComputedRecordT = TypeVar("ComputedRecordT", bound=ComputedRecord)


def store_farm_results(farm: Farm, results: Sequence[UnitResult], now: datetime) -> None:
    """Write `results` and the alerts that follow from them, within the caller's transaction."""
    snapshots = [build_snapshot(result) for result in results]
    events = _collect_changed_events(farm, results, now)
    summaries = _collect_changed_summaries(farm, results, now)

    lock_scopes([farm.id])
    # A unit may have been deleted during the computation.
    unit_ids = set(farm.units.values_list("id", flat=True))
    _publish_rows(
        farm, "riskSnapshot", UnitRiskSnapshot, [row for row in snapshots if row.unit_id in unit_ids]
    )
    _publish_rows(
        farm, "infectionEvent", StoredInfectionEvent, [row for row in events if row.unit_id in unit_ids]
    )
    _publish_rows(farm, "riskSummary", RiskSummary, [row for row in summaries if row.unit_id in unit_ids])
    evaluations = {result.unit: result.evaluation for result in results if result.unit.id in unit_ids}
    update_farm_alerts(farm, evaluations, now)


def delete_old_events() -> None:
    """Delete infection events past their retention. The daily summaries that reports use are kept."""
    now = timezone.now()
    old_events = StoredInfectionEvent.objects.filter(
        Q(ended_at__lt=now - EVENT_RETENTION)
        | Q(ended_at__lt=now - CANCELLED_EVENT_RETENTION, outcome=InfectionOutcome.CANCELLED)
    )
    delete_events(old_events)


def delete_events(events: QuerySet[StoredInfectionEvent]) -> None:
    for farm_id in events.values_list("unit__farm_id", flat=True).distinct():
        with transaction.atomic():
            lock_scopes([farm_id])
            farm_events = events.filter(unit__farm_id=farm_id)
            create_tombstones(farm_id, "infectionEvent", farm_events.values_list("id", flat=True))
            farm_events.delete()


def _collect_changed_events(
    farm: Farm, results: Sequence[UnitResult], now: datetime
) -> list[StoredInfectionEvent]:
    outcomes = {
        closure.id: closure.outcome for result in results for closure in result.evaluation.event_closures
    }
    events = list(StoredInfectionEvent.objects.filter(id__in=outcomes))
    for event in events:
        close_event(event, outcomes[event.id], now)
    digests = set(StoredInfectionEvent.objects.filter(unit__farm=farm).values_list("digest", flat=True))
    return events + [event for result in results for event in build_changed_events(result, digests)]


def _collect_changed_summaries(farm: Farm, results: Sequence[UnitResult], now: datetime) -> list[RiskSummary]:
    digests_by_id = dict(RiskSummary.objects.filter(unit__farm=farm).values_list("id", "digest"))
    digests = set(digests_by_id.values())
    return [
        summary
        for result in results
        for summary in build_changed_summaries(result, digests)
        if summary.id not in digests_by_id or now.date() - summary.month <= MAX_REWRITTEN_SUMMARY_AGE
    ]


def _publish_rows(farm: Farm, entity: str, model: type[ComputedRecordT], rows: list[ComputedRecordT]) -> None:
    for row in rows:
        # Django would send plain values as one array, in which psycopg escapes every quote in Python.
        row.record = Cast(Value(encode_json(row.record)), JSONField())
    model._default_manager.bulk_create(
        rows,
        batch_size=500,
        update_conflicts=True,
        unique_fields=["pk"],
        update_fields=[field.name for field in model._meta.fields if not field.primary_key],
    )
    record_changes(farm.id, entity, [row.pk for row in rows])
