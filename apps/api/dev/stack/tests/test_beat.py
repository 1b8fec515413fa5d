import json

from redis import Redis

from config.celery import get_periodic_tasks
from dev.stack.processes import LOOPBACK_HOST, wait_until
from dev.stack.tests.deployment import wait_for_recovery


def list_queued_task_names(deployment):
    with Redis(LOOPBACK_HOST, deployment.stack.redis.port) as redis:
        messages = [message for key in redis.scan_iter(_type="list") for message in redis.lrange(key, 0, -1)]
    return {json.loads(message)["headers"]["task"] for message in messages}


def list_hourly_runs(deployment, grower):
    return deployment.postgres.select_rows("SELECT 1 FROM risk_hourlyrun WHERE farm_id = %s", grower.farm.id)


def test_beat_enqueues_every_periodic_task_at_start_and_none_fails(deployment):
    stack = deployment.stack
    task_names = {periodic_task.task.name for periodic_task in get_periodic_tasks()}
    for service in (stack.beat, *stack.list_workers(), stack.redis):
        service.kill_process()
    log_offset = len(deployment.read_log())

    stack.redis.start_process()
    stack.beat.start_process()
    wait_until(lambda: task_names <= list_queued_task_names(deployment), "every periodic task is queued")
    deployment.start_stopped_services()
    wait_for_recovery(lambda: not list_queued_task_names(deployment), "the workers have emptied the queues")

    assert "ERROR" not in deployment.read_log()[log_offset:]


def test_restart_of_beat_runs_the_hourly_job_for_a_farm_that_is_due(deployment, grower):
    deployment.stack.beat.kill_process()
    deployment.start_stopped_services()

    wait_until(lambda: list_hourly_runs(deployment, grower), "the hourly job has reached the farm")

    assert len(list_hourly_runs(deployment, grower)) == 1
