"""Reads stored results."""

from datetime import date

from epidemiology.season import get_local_midnight
from farms.models import VineyardUnit
from risk.inputs import get_site
from risk.models import StoredInfectionEvent, UnitRiskSnapshot
from sync.entities import Record


def find_unit_risk(unit: VineyardUnit) -> Record | None:
    """Return the snapshot with its season's `infection_events`, or None before the first computation."""
    snapshot = UnitRiskSnapshot.objects.filter(unit=unit).first()
    if snapshot is None:
        return None
    season_starts_on = date.fromisoformat(snapshot.record["season_starts_on"])
    season_start = get_local_midnight(get_site(unit), season_starts_on)
    events = StoredInfectionEvent.objects.filter(unit=unit, ended_at__gte=season_start).order_by("started_at")
    return {**snapshot.record, "infection_events": list(events.values_list("record", flat=True))}
