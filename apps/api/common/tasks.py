from __future__ import annotations

import logging
from collections.abc import Hashable, Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from celery import Task
from django.db import transaction

from common.circuit_breaker import RedisUnavailableError, redis_circuit_breaker

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PeriodicTask:
    task: Task[[], Any]
    interval: timedelta


TaskCall = tuple["Task[..., Any]", tuple[Hashable, ...]]

deferred_calls: ContextVar[list[TaskCall] | None] = ContextVar("deferred_calls", default=None)


def enqueue_on_commit(task: Task[..., Any], *args: Hashable) -> None:
    """Enqueue `task` after the transaction commits. A broker failure is logged and does not fail the write.

    The caller keeps the pending work in a table that a periodic task sweeps.
    """
    transaction.on_commit(lambda: enqueue_task(task, args))


def enqueue_task(task: Task[..., Any], args: tuple[Hashable, ...]) -> None:
    calls = deferred_calls.get()
    if calls is not None:
        calls.append((task, args))
        return
    try:
        with redis_circuit_breaker.guard_call():
            task.delay(*args)
    except RedisUnavailableError:
        logger.warning("The broker is unreachable; task %s was not enqueued", task.name)


@contextmanager
def defer_enqueueing() -> Iterator[None]:
    """Hold back the tasks of the block's transactions and enqueue each distinct call once at its end."""
    calls: list[TaskCall] = []
    token = deferred_calls.set(calls)
    try:
        yield
    finally:
        deferred_calls.reset(token)
        for task, args in dict.fromkeys(calls):
            enqueue_task(task, args)
