"""Reads stored results."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from farms.models import VineyardUnit
from risk.models import StoredInfectionEvent, UnitRiskSnapshot
from sync.entities import Record


def find_unit_risk(unit: VineyardUnit) -> Record | None:
    """Return the snapshot with its season's `infection_events`, or None before the first computation."""
    snapshot = UnitRiskSnapshot.objects.filter(unit=unit).first()
    if snapshot is None:
        return None
    season_starts_on = date.fromisoformat(snapshot.record["season_starts_on"])
    season_start = datetime.combine(season_starts_on, time.min, ZoneInfo(unit.time_zone))
    events = StoredInfectionEvent.objects.filter(unit=unit, ended_at__gte=season_start).order_by("started_at")
    return {**snapshot.record, "infection_events": list(events.values_list("record", flat=True))}
