"""Refreshes the forecast and the risk of every farm once per clock hour."""

import logging
from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from farms.models import Farm, VineyardUnit
from risk.models import HourlyRun
from risk.recomputation import recompute_farm
from sync.feed import lock_scopes
from weather.forecasts import refresh_forecasts

logger = logging.getLogger(__name__)

# A batch shares one forecast request, and is short enough not to delay a station reading's alert.
BATCH_FARM_COUNT = 2


def list_due_batches() -> list[list[UUID]]:
    farm_ids = list(_select_due_farms().order_by("hourly_run__completed_at").values_list("id", flat=True))
    return [farm_ids[index : index + BATCH_FARM_COUNT] for index in range(0, len(farm_ids), BATCH_FARM_COUNT)]


def refresh_farms(farm_ids: Sequence[UUID]) -> None:
    """Process those of `farm_ids` that are still due. A farm that fails stays due and stops no other."""
    due_farm_ids = list(_select_due_farms().filter(id__in=farm_ids).values_list("id", flat=True))
    refresh_forecasts(
        VineyardUnit.objects.filter(farm_id__in=due_farm_ids).only("lat", "lon"), timezone.now()
    )
    for farm_id in due_farm_ids:
        try:
            recompute_farm(farm_id, wait=True)
            _record_run(farm_id)
        except Exception:
            logger.exception("The hourly recomputation of farm %s failed", farm_id)


@transaction.atomic
def _record_run(farm_id: UUID) -> None:
    # A deletion of the farm holds the same lock.
    lock_scopes([farm_id])
    if Farm.objects.filter(id=farm_id).exists():
        HourlyRun(farm_id=farm_id, completed_at=timezone.now()).save()


def _select_due_farms() -> QuerySet[Farm]:
    hour_start = timezone.now().replace(minute=0, second=0, microsecond=0)
    return Farm.objects.exclude(hourly_run__completed_at__gte=hour_start)
