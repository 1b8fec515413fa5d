from __future__ import annotations

import logging
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError
from redis import RedisError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PeriodicTask:
    task: Task[[], Any]
    interval: timedelta


def enqueue_on_commit(task: Task[..., Any], *args: Any) -> None:
    """Enqueue `task` after the transaction commits. A broker failure is logged and does not fail the write.

    The caller keeps the pending work in a table that a periodic task sweeps.
    """

    def enqueue_task() -> None:
        try:
            task.delay(*args)
        except (OperationalError, RedisError):
            logger.warning("The broker is unreachable; task %s was not enqueued", task.name)

    transaction.on_commit(enqueue_task)
