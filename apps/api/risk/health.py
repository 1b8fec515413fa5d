"""Checks of the services that risk computation depends on."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from celery import current_app
from django.db import Error as DatabaseError
from django.utils import timezone
from kombu.exceptions import OperationalError
from redis import RedisError

from alerts.models import PendingPush
from farms.models import VineyardUnit
from risk.models import HourlyRun, RecomputationRequest

logger = logging.getLogger(__name__)

HOURLY_JOB_STALL_TIMEOUT = timedelta(hours=2)
QUEUE_STALL_TIMEOUT = timedelta(minutes=15)
# About QUEUE_STALL_TIMEOUT of 50 readings a second. No table records a pending screening.
MAX_SCREENING_QUEUE_LENGTH = 50_000


@dataclass(frozen=True)
class Health:
    database: bool
    broker: bool
    hourly_job: bool
    queues: bool


def check_health() -> Health:
    screening_count = _count_queued_screenings()
    is_broker_reachable = screening_count is not None
    try:
        return Health(
            database=True,
            broker=is_broker_reachable,
            hourly_job=not _is_hourly_job_stalled(),
            queues=not _is_any_queue_stalled() and (screening_count or 0) <= MAX_SCREENING_QUEUE_LENGTH,
        )
    except DatabaseError as error:
        logger.warning("The database health check failed: %s", error)
        return Health(database=False, broker=is_broker_reachable, hourly_job=False, queues=False)


def _is_hourly_job_stalled() -> bool:
    cutoff = timezone.now() - HOURLY_JOB_STALL_TIMEOUT
    if HourlyRun.objects.filter(completed_at__gt=cutoff).exists():
        return False
    return VineyardUnit.objects.filter(created_at__lte=cutoff).exists()


def _is_any_queue_stalled() -> bool:
    """Return whether a recomputation is unfinished, or a push unsent, after QUEUE_STALL_TIMEOUT."""
    cutoff = timezone.now() - QUEUE_STALL_TIMEOUT
    return (
        RecomputationRequest.objects.filter(requested_at__lte=cutoff).exists()
        or PendingPush.objects.filter(ticket_id="", created_at__lte=cutoff).exists()
    )


def _count_queued_screenings() -> int | None:
    """Return None if the broker is unreachable."""
    try:
        with current_app.connection_for_write() as broker_connection:
            broker_connection.ensure_connection(max_retries=0)
            channel: Any = broker_connection.default_channel
            return int(channel.queue_declare("screening").message_count)
    except (OperationalError, RedisError) as error:
        logger.warning("The broker health check failed: %s", error)
        return None
