import signal
from contextlib import contextmanager
from datetime import timedelta

import pytest
from django.utils import timezone

from dev.stack.processes import wait_until
from dev.stack.tests.deployment import wait_for_recovery
from dev.stack.tests.write_load import run_write_load
from weather.tests.helpers import build_reading


@contextmanager
def kill_redis(deployment):
    """Redis refuses connections, and comes back empty."""
    deployment.stack.redis.kill_process()
    yield
    deployment.stack.redis.start_process()


@contextmanager
def suspend_redis(deployment):
    """Redis accepts connections and answers nothing."""
    deployment.stack.redis.process.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        deployment.stack.redis.process.send_signal(signal.SIGCONT)


pytestmark = pytest.mark.parametrize("interrupt_redis", [kill_redis, suspend_redis])


def test_writes_continue_and_are_stored_once(deployment, grower, interrupt_redis):
    with run_write_load(grower) as load, interrupt_redis(deployment):
        # With one Redis timeout per write, these would exceed the timeout of the wait.
        load.wait_for_writes(50)

    assert load.fetch_stored_counts() == load.accepted_counts


def test_readings_of_an_outage_that_beat_notices_raise_one_alert(deployment, grower, interrupt_redis):
    log_offset = len(deployment.read_log())

    with interrupt_redis(deployment):
        grower.post_high_risk_readings()
        wait_until(lambda: "celery.beat" in deployment.read_log()[log_offset:], "beat has failed to publish")

    assert grower.count_alerts_and_pushes() == (1, 1)


def test_worker_that_loses_redis_during_a_job_serves_the_next_one(deployment, grower, interrupt_redis):
    with deployment.postgres.lock_scope(grower.user_id) as list_blocked_sessions:
        grower.post_readings([build_reading(timezone.now() - timedelta(days=10))])
        wait_for_recovery(list_blocked_sessions, "the recomputation waits for the user's scope")
        with interrupt_redis(deployment):
            grower.post_high_risk_readings()

    assert grower.count_alerts_and_pushes() == (1, 1)


def test_rate_limited_endpoint_stays_available(deployment, grower, interrupt_redis):
    with interrupt_redis(deployment):
        response = grower.client.post("/auth/login", json={"email": "a@example.com", "password": "wrong"})

    assert response.json()["code"] == "wrong_credentials"


def test_health_names_the_broker(deployment, interrupt_redis):
    with interrupt_redis(deployment):
        assert deployment.list_failed_health_checks() == ["broker"]
