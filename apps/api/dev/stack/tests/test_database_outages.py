from dev.stack.tests.deployment import wait_for_recovery
from dev.stack.tests.write_load import run_write_load
from sync.tests.helpers import build_treatment_record


def test_crashes_under_load_store_each_accepted_write_once(deployment, grower):
    with run_write_load(grower) as load:
        for _ in range(3):
            deployment.postgres.crash_server()
            deployment.postgres.start_server()
            load.wait_for_writes()

    assert load.fetch_stored_counts() == load.accepted_counts


def test_crash_between_storing_the_risk_and_the_alert_sends_one_alert(deployment, grower):
    with deployment.postgres.lock_scope(grower.user_id) as list_blocked_sessions:
        grower.post_high_risk_readings()
        wait_for_recovery(list_blocked_sessions, "the recomputation waits for the user's scope")
        deployment.postgres.crash_server()
    deployment.postgres.start_server()

    assert grower.count_alerts_and_pushes() == (1, 1)


def test_request_during_an_outage_gets_503(deployment, grower):
    deployment.postgres.crash_server()

    assert grower.client.get("/sync").status_code == 503


def test_device_receives_the_writes_that_follow_a_restore(deployment, grower):
    cursor = grower.pull_page()["cursor"]
    deployment.postgres.run_program("pg_dump", "--format=custom", "--file=rowrose.dump", "rowrose")
    for _ in range(10):
        grower.save_record("treatment", build_treatment_record(grower.unit, product="After the backup"))
    cursor = grower.pull_page(cursor)["cursor"]

    for service in deployment.stack.list_services():
        service.kill_process()
    deployment.postgres.run_program("dropdb", "--force", "rowrose")
    deployment.postgres.run_program("createdb", "rowrose")
    deployment.postgres.run_program("pg_restore", "--single-transaction", "--dbname=rowrose", "rowrose.dump")
    deployment.start_stopped_services()
    for _ in range(30):
        grower.save_record("treatment", build_treatment_record(grower.unit, product="After the restore"))

    products = [record["product"] for record in grower.pull_records("treatment", cursor)]
    assert products == ["After the restore"] * 30
