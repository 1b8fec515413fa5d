"""Row locks on a station. A transaction that also changes the feed locks the farm first."""

from uuid import UUID

from django.shortcuts import get_object_or_404

from sync.feed import lock_scopes
from weather.models import Station


def lock_station(station_id: UUID) -> Station:
    """Return the station, locked until the transaction ends. Raises Http404 if it was deleted."""
    return get_object_or_404(Station.objects.select_for_update(no_key=True), id=station_id)


def lock_farm_and_station(station_id: UUID) -> Station:
    lock_scopes(Station.objects.filter(id=station_id).values_list("farm_id", flat=True))
    return lock_station(station_id)
