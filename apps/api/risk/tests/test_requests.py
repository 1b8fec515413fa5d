"""No race, killed worker or unreachable broker loses a requested recomputation."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.db import connection, transaction
from kombu.exceptions import OperationalError

from farms.farms import delete_farm
from farms.tests.factories import VineyardUnitFactory
from farms.units import delete_unit
from field_logs.tests.factories import ScoutingFactory
from risk.evaluation import evaluate_farm
from risk.models import RecomputationRequest, UnitRiskSnapshot
from risk.requests import request_recomputation
from risk.tasks import fan_out_hourly_job, process_recomputation_requests, sweep_recomputation_requests

pytestmark = pytest.mark.django_db(transaction=True)


def patch_evaluation(side_effect):
    return patch("risk.recomputation.evaluate_farm", side_effect=side_effect)


def write_during_first_evaluation(write):
    """Commit `write` on another connection after the first computation has read its inputs."""
    pending_writes = [write]

    def commit_write():
        with connection.cursor() as cursor:
            cursor.execute("SET lock_timeout = '5s'")
        try:
            transaction.atomic(pending_writes.pop())()
        finally:
            connection.close()

    def evaluate_then_write(*arguments):
        results = evaluate_farm(*arguments)
        if pending_writes:
            with ThreadPoolExecutor(1) as executor:
                executor.submit(commit_write).result()
        return results

    return patch_evaluation(evaluate_then_write)


def test_pending_requests_coalesce_into_one_computation(unit):
    with patch_evaluation(evaluate_farm) as evaluation, transaction.atomic():
        for _ in range(5):
            request_recomputation(unit.farm_id)

    assert (evaluation.call_count, RecomputationRequest.objects.count()) == (1, 0)


@pytest.mark.parametrize("is_hourly_job", [False, True])
def test_write_during_a_computation_neither_waits_nor_is_overwritten(unit, is_hourly_job):
    def log_symptoms():
        ScoutingFactory(unit=unit, symptoms=True)
        request_recomputation(unit.farm_id)

    with write_during_first_evaluation(log_symptoms):
        fan_out_hourly_job() if is_hourly_job else request_recomputation(unit.farm_id)

    assert UnitRiskSnapshot.objects.get().record["assessments"][0]["drivers"] == ["symptoms_seen"]


def test_unit_deleted_during_a_computation_gets_no_results(farm, unit):
    deleted_unit = VineyardUnitFactory(farm=farm)

    with write_during_first_evaluation(lambda: delete_unit(deleted_unit)):
        request_recomputation(farm.id)

    assert [snapshot.unit for snapshot in UnitRiskSnapshot.objects.all()] == [unit]


def test_farm_deleted_during_a_computation_leaves_no_request(farm, unit):
    with write_during_first_evaluation(lambda: delete_farm(farm)):
        request_recomputation(farm.id)

    assert (UnitRiskSnapshot.objects.count(), RecomputationRequest.objects.count()) == (0, 0)


def test_farm_deleted_during_the_hourly_job_logs_no_failure(farm, unit, caplog):
    with write_during_first_evaluation(lambda: delete_farm(farm)):
        fan_out_hourly_job()

    assert "hourly recomputation" not in caplog.text


def test_sweep_serves_a_request_made_while_the_broker_was_unreachable(unit, clock):
    with patch.object(process_recomputation_requests, "apply_async", side_effect=OperationalError):
        request_recomputation(unit.farm_id)
    assert UnitRiskSnapshot.objects.count() == 0

    clock.shift(timedelta(seconds=30))
    sweep_recomputation_requests()

    assert UnitRiskSnapshot.objects.count() == 1


def test_sweep_serves_a_request_whose_worker_died_while_storing(unit, clock):
    with patch("risk.storage.update_farm_alerts", side_effect=SystemExit), pytest.raises(SystemExit):
        request_recomputation(unit.farm_id)
    assert UnitRiskSnapshot.objects.count() == 0

    clock.shift(timedelta(seconds=30))
    sweep_recomputation_requests()

    assert UnitRiskSnapshot.objects.count() == 1
