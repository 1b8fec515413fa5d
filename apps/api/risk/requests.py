from datetime import datetime
from uuid import UUID

from common.tasks import enqueue_on_commit
from risk.models import RecomputationRequest
from risk.tasks import process_recomputation_requests


def request_recomputation(farm_id: UUID, changed_from: datetime | None = None) -> None:
    """Recompute the farm after the current transaction commits. Pending requests coalesce.

    `changed_from` is the earliest time whose inputs changed; None stands for the whole current season.
    """
    RecomputationRequest.objects.create(farm_id=farm_id, changed_from=changed_from)
    enqueue_on_commit(process_recomputation_requests, str(farm_id))
