from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from accounts.authentication import SESSION_IDLE_TIMEOUT
from common.tasks import PeriodicTask
from sync.models import AppliedMutation, FeedReader

# After this, a retried mutation is still resolved by its updatedAt.
RECEIPT_RETENTION = timedelta(days=60)


@shared_task
def delete_old_mutation_receipts() -> None:
    AppliedMutation.objects.filter(applied_at__lt=timezone.now() - RECEIPT_RETENTION).delete()


@shared_task
def delete_idle_feed_readers() -> None:
    FeedReader.objects.filter(advanced_at__lt=timezone.now() - SESSION_IDLE_TIMEOUT).delete()


PERIODIC_TASKS = [
    PeriodicTask(delete_old_mutation_receipts, timedelta(days=1)),
    PeriodicTask(delete_idle_feed_readers, timedelta(days=1)),
]
