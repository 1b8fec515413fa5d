"""A reading without rain overtakes other work only if it can raise an alert."""

from datetime import timedelta
from unittest.mock import patch

import pytest

from alerts.models import Alert
from config.celery import celery_app
from field_logs.tests.factories import TreatmentFactory
from risk.models import RecomputationRequest, UnitRiskSnapshot
from risk.recomputation import recompute_farm
from risk.tasks import process_promoted_request, screen_routine_request, sweep_recomputation_requests
from risk.tests.helpers import NOW, build_readings, script_showers
from weather.tests.factories import create_linked_station
from weather.tests.helpers import post_readings

pytestmark = pytest.mark.usefixtures("forecast_service")


@pytest.fixture
def station(farm, unit):
    """Rain has scored 60 with a mean of 17.9 °C, just under the range that adds 15 points."""
    script_showers(unit)
    station = create_linked_station(unit)
    TreatmentFactory(unit=unit, applied_at=NOW - timedelta(days=1), area_ha=unit.area_ha)
    post_readings(station, build_readings(air_temp_c=17.9, rain_mm=12, wet_hour_count=10))
    recompute_farm(farm.id, wait=True)
    return station


def post_temperature(station, air_temp_c):
    """Resend the latest reading with another temperature, and return its request."""
    post_readings(station, [{"time": NOW.isoformat(), "airTempC": air_temp_c}])
    return RecomputationRequest.objects.get()


def test_reading_that_raises_the_level_is_recomputed_by_its_screening(
    station, django_capture_on_commit_callbacks
):
    request = post_temperature(station, 21)
    assert not Alert.objects.exists()

    with django_capture_on_commit_callbacks(execute=True):
        screen_routine_request(request.id)

    assert [alert.cause["score"] for alert in Alert.objects.all()] == [75]


def test_reading_that_changes_no_condition_stays_routine(station):
    screen_routine_request(post_temperature(station, 18).id)

    assert not RecomputationRequest.objects.get().is_promoted


def test_snapshot_without_a_digest_promotes_the_next_reading(station):
    UnitRiskSnapshot.objects.update(conditions_digest="")

    screen_routine_request(post_temperature(station, 18).id)

    assert RecomputationRequest.objects.get().is_promoted


def test_served_request_is_screened_without_loading_weather(farm, station, django_assert_num_queries):
    request = post_temperature(station, 21)
    recompute_farm(farm.id, wait=True)

    with django_assert_num_queries(1):
        screen_routine_request(request.id)


def test_reading_of_a_station_without_units_stays_routine(station):
    request = post_temperature(station, 21)
    station.links.all().delete()

    screen_routine_request(request.id)

    assert not RecomputationRequest.objects.get().is_promoted


def test_sweep_keeps_the_priority_of_a_promoted_request(station, clock):
    request = post_temperature(station, 21)
    screen_routine_request(request.id)
    clock.shift(timedelta(seconds=30))

    with patch("risk.tasks.enqueue_on_commit") as enqueue_on_commit:
        sweep_recomputation_requests()

    enqueue_on_commit.assert_called_once_with(process_promoted_request, request.id)


def test_routine_reading_enqueues_its_screening(station):
    with patch("risk.requests.enqueue_on_commit") as enqueue_on_commit:
        request = post_temperature(station, 18)

    enqueue_on_commit.assert_called_once_with(screen_routine_request, request.id)


def test_screening_has_its_own_queue():
    assert celery_app.amqp.router.route({}, screen_routine_request.name)["queue"].name == "screening"
