from datetime import datetime
from uuid import UUID

from common.tasks import enqueue_on_commit
from risk.models import RecomputationRequest
from risk.tasks import enqueue_request, screen_routine_request


def request_recomputation(
    farm_id: UUID,
    changed_from: datetime | None = None,
    *,
    station_id: UUID | None = None,
    is_urgent: bool = True,
) -> None:
    """Recompute the farm, or only the units of `station_id`, after the current transaction commits.

    `changed_from` is the earliest time whose inputs changed; None stands for the whole current season.
    Pending requests coalesce. When all workers are busy, urgent requests overtake the others. A station's
    request comes next if `risk.screening` finds that its readings can raise an alert.
    """
    request = RecomputationRequest.objects.create(
        farm_id=farm_id, changed_from=changed_from, station_id=station_id, is_urgent=is_urgent
    )
    enqueue_request(request)
    if not is_urgent:
        enqueue_on_commit(screen_routine_request, request.id)
