from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from common.tasks import PeriodicTask
from sync.models import AppliedMutation

# After this, a retried mutation is still resolved by its updatedAt.
RECEIPT_RETENTION = timedelta(days=60)


@shared_task
def delete_old_mutation_receipts() -> None:
    AppliedMutation.objects.filter(applied_at__lt=timezone.now() - RECEIPT_RETENTION).delete()


PERIODIC_TASKS = [PeriodicTask(delete_old_mutation_receipts, timedelta(days=1))]
