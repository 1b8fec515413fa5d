from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from common.tasks import PeriodicTask, enqueue_on_commit
from weather.grid_maintenance import prune_forecasts, retry_unfetched_cells
from weather.imports import expire_imports, process_import
from weather.models import Station, StationImport
from weather.publication import has_unpublished_change, list_unpublished_station_ids, publish_station
from weather.reading_store import prune_readings


@shared_task
def publish_station_change(station_id: str) -> None:
    now = timezone.now()
    # The station may have been published or deleted since the task was enqueued.
    with suppress(Http404):
        if has_unpublished_change(get_object_or_404(Station, id=station_id), now):
            publish_station(UUID(station_id), now)


@shared_task
def import_station_file(import_id: str) -> None:
    with suppress(Http404):
        process_import(UUID(import_id), timezone.now())


@shared_task
def sweep_weather() -> None:
    """Publish status changes, and pick up the work that a broker or service outage left undone."""
    now = timezone.now()
    for station_id in list_unpublished_station_ids(now):
        publish_station_change.delay(str(station_id))
    expire_imports(now)
    for import_id in StationImport.objects.filter(started_at=None).values_list("id", flat=True):
        enqueue_on_commit(import_station_file, str(import_id))
    retry_unfetched_cells(now)


@shared_task
def prune_weather() -> None:
    now = timezone.now()
    prune_readings(now)
    prune_forecasts(now)


PERIODIC_TASKS = [
    PeriodicTask(sweep_weather, timedelta(minutes=1)),
    PeriodicTask(prune_weather, timedelta(hours=6)),
]
