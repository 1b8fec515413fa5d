"""Periodic work on grid cells."""

from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction

from epidemiology.hourly_weather import HOURS_PER_DAY
from farms.models import VineyardUnit
from risk.requests import request_recomputation
from weather.grid import locate_grid_cell
from weather.hours import get_hour_number
from weather.models import ForecastBackoff, ForecastDay, GridCell

UNUSED_CELL_RETENTION = timedelta(days=30)
# One season, and the months before it that the models read.
FORECAST_RETENTION = timedelta(days=550)


def retry_unfetched_cells(now: datetime) -> None:
    """Recompute the farms whose first forecast request failed, without waiting for the hourly job."""
    if ForecastBackoff.objects.filter(api_url=settings.FORECAST_API_URL, retry_at__gt=now).exists():
        return
    cells = GridCell.objects.filter(fetched_at=None, next_fetch_at__lte=now)
    cell_ids = set(cells.values_list("id", flat=True))
    if not cell_ids:
        return
    farm_ids_by_cell = _group_farm_ids_by_cell()
    cells.filter(id__in=cell_ids - farm_ids_by_cell.keys()).delete()
    for farm_id in {farm_id for cell_id in cell_ids for farm_id in farm_ids_by_cell[cell_id]}:
        with transaction.atomic():
            request_recomputation(farm_id)


def prune_forecasts(now: datetime) -> None:
    idle_cells = GridCell.objects.filter(next_fetch_at__lt=now - UNUSED_CELL_RETENTION)
    unused_ids = set(idle_cells.values_list("id", flat=True)) - _group_farm_ids_by_cell().keys()
    idle_cells.filter(id__in=unused_ids).delete()
    first_day_number = get_hour_number((now - FORECAST_RETENTION).timestamp()) // HOURS_PER_DAY
    ForecastDay.objects.filter(day_number__lt=first_day_number).delete()


def _group_farm_ids_by_cell() -> defaultdict[int, set[UUID]]:
    farm_ids_by_cell = defaultdict(set)
    for farm_id, lat, lon in VineyardUnit.objects.values_list("farm_id", "lat", "lon").iterator():
        farm_ids_by_cell[locate_grid_cell(lat, lon).cell_id].add(farm_id)
    return farm_ids_by_cell
