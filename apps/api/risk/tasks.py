from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from common.tasks import PeriodicTask, enqueue_on_commit
from risk.hourly_job import list_due_batches, refresh_farms
from risk.models import RecomputationRequest
from risk.recomputation import recompute_farm
from risk.screening import promote_alerting_request
from risk.storage import delete_old_events

REQUEST_SWEEP_INTERVAL = timedelta(seconds=30)
# Shorter than an hour, so that a batch lost with a worker or the broker is enqueued again soon.
HOURLY_FAN_OUT_INTERVAL = timedelta(minutes=5)


@shared_task
def process_recomputation_requests(farm_id: str) -> None:
    """Serve the farm's pending requests together, or leave them to the worker that holds the farm."""
    requests = RecomputationRequest.objects.filter(farm_id=farm_id)
    if requests.exists() and recompute_farm(UUID(farm_id), wait=False, only_requested=True):
        _enqueue_requests(requests)


@shared_task
def process_routine_request(request_id: int) -> None:
    """Do nothing if another task has served the request. Under overload, that keeps the queue bounded."""
    if request := RecomputationRequest.objects.filter(id=request_id).first():
        process_recomputation_requests(str(request.farm_id))


@shared_task
def process_promoted_request(request_id: int) -> None:
    process_routine_request(request_id)


@shared_task
def screen_routine_request(request_id: int) -> None:
    if request := promote_alerting_request(request_id):
        enqueue_request(request)


@shared_task
def sweep_recomputation_requests() -> None:
    """Enqueue the requests whose task was lost with a worker or the broker."""
    cutoff = timezone.now() - REQUEST_SWEEP_INTERVAL
    _enqueue_requests(RecomputationRequest.objects.filter(requested_at__lte=cutoff))


@shared_task
def fan_out_hourly_job() -> None:
    for farm_ids in list_due_batches():
        run_hourly_batch.apply_async(
            ([str(farm_id) for farm_id in farm_ids],), expires=HOURLY_FAN_OUT_INTERVAL.total_seconds()
        )


@shared_task
def run_hourly_batch(farm_ids: list[str]) -> None:
    refresh_farms([UUID(farm_id) for farm_id in farm_ids])
    _enqueue_requests(RecomputationRequest.objects.filter(farm_id__in=farm_ids))


@shared_task
def prune_infection_events() -> None:
    delete_old_events()


def enqueue_request(request: RecomputationRequest) -> None:
    if request.is_urgent:
        enqueue_on_commit(process_recomputation_requests, str(request.farm_id))
    elif request.is_promoted:
        enqueue_on_commit(process_promoted_request, request.id)
    else:
        enqueue_on_commit(process_routine_request, request.id)


def _enqueue_requests(requests: QuerySet[RecomputationRequest]) -> None:
    """Enqueue one task per farm, at the priority of its most urgent request."""
    for request in requests.order_by("farm_id", "-is_urgent", "-is_promoted").distinct("farm_id"):
        enqueue_request(request)


PERIODIC_TASKS = [
    PeriodicTask(sweep_recomputation_requests, REQUEST_SWEEP_INTERVAL),
    PeriodicTask(fan_out_hourly_job, HOURLY_FAN_OUT_INTERVAL),
    PeriodicTask(prune_infection_events, timedelta(days=1)),
]
