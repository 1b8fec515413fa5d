from datetime import timedelta

import pytest

from alerts.pushes import PushMessage, enqueue_push
from alerts.tests.factories import PushTokenFactory
from config.celery import celery_app
from risk.health import check_health
from risk.requests import request_recomputation


def queue_recomputation(farm):
    request_recomputation(farm.id)


def queue_push(farm):
    PushTokenFactory(user=farm.owner)
    enqueue_push([farm.owner_id], PushMessage("Title", "Body", {}, "collapse-id"))


@pytest.mark.parametrize("queue_work", [queue_recomputation, queue_push])
@pytest.mark.parametrize(("wait_minutes", "expected_is_passing"), [(14, True), (15, False)])
def test_health_notices_work_that_no_worker_finishes(
    farm, clock, queue_work, wait_minutes, expected_is_passing
):
    queue_work(farm)

    clock.shift(timedelta(minutes=wait_minutes))

    assert check_health().queues is expected_is_passing


@pytest.mark.django_db
@pytest.mark.parametrize(("message_count", "expected_is_passing"), [(1, True), (2, False)])
def test_health_notices_screenings_that_no_worker_consumes(monkeypatch, message_count, expected_is_passing):
    monkeypatch.setattr("risk.health.MAX_SCREENING_QUEUE_LENGTH", 1)
    with celery_app.connection_for_write() as connection, connection.SimpleQueue("screening") as queue:
        queue.clear()
        for _ in range(message_count):
            queue.put({})

    assert check_health().queues is expected_is_passing
