import psutil
import pytest

from dev.stack.processes import wait_until
from dev.stack.tests.deployment import wait_for_recovery
from dev.stack.tests.fault_proxy import Fault
from dev.stack.tests.write_load import run_write_load


def kill_service(service):
    service.kill_process()


def kill_pool_processes(service):
    for pool_process in psutil.Process(service.process.pid).children():
        pool_process.kill()


@pytest.mark.parametrize("kill_worker", [kill_service, kill_pool_processes])
def test_worker_killed_between_storing_the_risk_and_the_alert_sends_one_alert(
    deployment, grower, kill_worker
):
    with deployment.postgres.lock_scope(grower.user_id) as list_blocked_sessions:
        grower.post_high_risk_readings()
        wait_for_recovery(list_blocked_sessions, "the recomputation waits for the user's scope")
        kill_worker(deployment.stack.worker)
    deployment.start_stopped_services()

    assert grower.count_alerts_and_pushes() == (1, 1)


def test_delivery_worker_killed_during_a_push_request_sends_one_push(deployment, grower):
    proxy = deployment.proxies["PUSH_API_URL"]
    with proxy.inject_fault(Fault.STALL):
        grower.post_high_risk_readings()
        wait_until(lambda: proxy.faulted_connections, "the push request has started")
        deployment.stack.delivery_worker.kill_process()
    deployment.start_stopped_services()

    assert grower.count_alerts_and_pushes() == (1, 1)


def test_api_killed_under_load_stores_each_accepted_write_once(deployment, grower):
    with run_write_load(grower) as load:
        deployment.stack.api.kill_process()
        deployment.start_stopped_services()

    assert load.fetch_stored_counts() == load.accepted_counts


def test_services_that_start_before_redis_and_postgresql_recover(deployment, grower):
    stack = deployment.stack
    stack.worker.kill_process()
    grower.post_high_risk_readings()
    for service in stack.list_services():
        service.kill_process()
    deployment.postgres.crash_server()
    log_offset = len(deployment.read_log())

    for service in (stack.beat, *stack.list_workers(), stack.api):
        service.start_process()
    wait_until(lambda: "celery.beat" in deployment.read_log()[log_offset:], "beat has failed to connect")
    deployment.start_stopped_services()

    assert grower.count_alerts_and_pushes() == (1, 1)
