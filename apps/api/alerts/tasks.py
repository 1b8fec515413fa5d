from datetime import timedelta

from celery import shared_task

from alerts.cleanup import delete_old_alerts
from alerts.delivery import check_push_receipts, send_pending_pushes
from common.tasks import PeriodicTask


@shared_task
def deliver_pushes() -> None:
    send_pending_pushes()


@shared_task
def process_push_receipts() -> None:
    check_push_receipts()


@shared_task
def prune_alerts() -> None:
    delete_old_alerts()


PERIODIC_TASKS = [
    PeriodicTask(deliver_pushes, timedelta(seconds=30)),
    PeriodicTask(process_push_receipts, timedelta(minutes=5)),
    PeriodicTask(prune_alerts, timedelta(days=1)),
]
