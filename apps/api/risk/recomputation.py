"""Recomputes one farm, consuming its pending requests."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.db import connection, transaction
from django.utils import timezone

from epidemiology.season import get_season_start
from farms.models import VineyardUnit
from risk.evaluation import evaluate_farm
from risk.inputs import get_site
from risk.models import RecomputationRequest, UnitRiskSnapshot
from risk.storage import store_farm_results
from risk.weather_sources import UNIT_ORDER
from weather.forecasts import refresh_forecasts

# A reading covers the interval before its time, and a forecast refresh revises the last day.
CHANGE_MARGIN = timedelta(days=2)


def recompute_farm(farm_id: UUID, *, wait: bool, only_requested: bool = False) -> bool:
    """Recompute the farm and return True. Unless `wait`, return False if another worker is doing so.

    With `only_requested`, units that no pending request affects are skipped.

    One transaction holds the farm's advisory lock from before the inputs are read until the results
    are committed, so an older computation can never overwrite a newer one. Only other recomputations
    wait for that lock. The same transaction deletes the requests that were visible beforehand: a request
    that arrives meanwhile, or whose worker is killed, stays pending.
    """
    requests = list(RecomputationRequest.objects.filter(farm_id=farm_id))
    station_ids = [request.station_id for request in requests if request.station_id]
    farm_units = VineyardUnit.objects.filter(farm_id=farm_id)
    if only_requested and len(station_ids) == len(requests):
        farm_units = farm_units.filter(station_link__station_id__in=station_ids)
    refresh_forecasts(farm_units.only("lat", "lon"), timezone.now(), only_missing=True)
    with transaction.atomic():
        if not _acquire_farm_lock(farm_id, wait=wait):
            return False
        if units := list(farm_units.select_related("farm").order_by(*UNIT_ORDER)):
            farm, now = units[0].farm, timezone.now()
            changed_from = _find_earliest_change(units, [request.changed_from for request in requests], now)
            store_farm_results(farm, evaluate_farm(farm, units, now, changed_from), now)
        RecomputationRequest.objects.filter(id__in=[request.id for request in requests]).delete()
    return True


def _find_earliest_change(
    units: Sequence[VineyardUnit], change_times: Collection[datetime | None], now: datetime
) -> datetime:
    """Return the time from which the daily summaries are recomputed.

    A unit's first computation of each day covers the whole season, because the estimate of past growth
    stages moves with new weather and a forecast outage is filled in afterwards.
    """
    times = [time - CHANGE_MARGIN for time in (now, *change_times) if time]
    current_snapshots = UnitRiskSnapshot.objects.filter(unit__in=units, computed_at__date=now.date())
    if None in change_times or current_snapshots.count() < len(units):
        times += [get_season_start(get_site(unit), now) for unit in units]
    return min(times)


def _acquire_farm_lock(farm_id: UUID, *, wait: bool) -> bool:
    lock_key = int.from_bytes(farm_id.bytes[8:], signed=True)
    with connection.cursor() as cursor:
        if wait:
            cursor.execute("SELECT pg_advisory_xact_lock(%s)", [lock_key])
            return True
        cursor.execute("SELECT pg_try_advisory_xact_lock(%s)", [lock_key])
        return bool(cursor.fetchone()[0])
