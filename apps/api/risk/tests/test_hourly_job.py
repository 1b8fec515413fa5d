from datetime import timedelta
from unittest.mock import patch

import pytest
from django.db import OperationalError as DatabaseOperationalError
from kombu.exceptions import OperationalError
from rest_framework.test import APIClient

from dev.fake_forecast import FakeResponse
from farms.tests.factories import FarmFactory, VineyardUnitFactory
from risk.hourly_job import list_due_batches
from risk.models import UnitRiskSnapshot
from risk.tasks import fan_out_hourly_job, run_hourly_batch
from risk.tests.helpers import NOW, run_hourly_jobs

pytestmark = pytest.mark.django_db


def fetch_failed_health_checks():
    response = APIClient().get("/health")
    return response.status_code, [name for name, is_passing in response.json().items() if not is_passing]


def test_farms_are_split_into_batches_of_two():
    FarmFactory.create_batch(5)

    assert [len(batch) for batch in list_due_batches()] == [2, 2, 1]


def test_batch_shares_one_forecast_request(forecast_service):
    for lon in (7, 8):
        VineyardUnitFactory(lon=lon)

    fan_out_hourly_job()

    assert (forecast_service.request_count, UnitRiskSnapshot.objects.count()) == (1, 2)


def test_farm_is_processed_once_per_clock_hour(unit, clock):
    computation_times = []
    for _ in range(3):
        run_hourly_batch([str(unit.farm_id)])
        computation_times.append(UnitRiskSnapshot.objects.get().computed_at)
        clock.shift(timedelta(minutes=30))

    assert computation_times == [NOW, NOW, NOW + timedelta(hours=1)]


def test_failing_farm_stays_due_and_stops_no_other():
    units = [VineyardUnitFactory(), VineyardUnitFactory(time_zone="Not/A_Zone"), VineyardUnitFactory()]

    fan_out_hourly_job()

    assert (UnitRiskSnapshot.objects.count(), list_due_batches()) == (2, [[units[1].farm_id]])


def test_failing_forecast_service_leaves_the_stored_forecast_with_its_age(unit, forecast_service, clock):
    run_hourly_jobs(clock, 1)
    forecast_service.queued_responses = [FakeResponse(503, "")]

    run_hourly_jobs(clock, 1)

    snapshot = UnitRiskSnapshot.objects.get().record
    assert snapshot["computed_at"] == "2026-06-10T10:00:00Z"
    assert snapshot["weather"]["forecast_fetched_at"] == "2026-06-10T09:00:00Z"


def test_new_installation_is_healthy():
    assert fetch_failed_health_checks() == (200, [])


@pytest.mark.parametrize(("idle_hours", "expected_result"), [(1.9, (200, [])), (2, (503, ["hourlyJob"]))])
def test_health_notices_a_stalled_hourly_job(unit, clock, idle_hours, expected_result):
    run_hourly_jobs(clock, 1)

    clock.shift(timedelta(hours=idle_hours))

    assert fetch_failed_health_checks() == expected_result


def test_health_notices_an_unreachable_broker():
    with patch("kombu.Connection.ensure_connection", side_effect=OperationalError):
        assert fetch_failed_health_checks() == (503, ["broker"])


def test_health_notices_an_unreachable_database():
    with patch("django.db.models.QuerySet.exists", side_effect=DatabaseOperationalError):
        assert fetch_failed_health_checks() == (503, ["database", "hourlyJob", "queues"])
