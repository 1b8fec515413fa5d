"""A reading recomputes its station's units, ahead of other work if it brings rain."""

from datetime import timedelta
from unittest.mock import patch

import pytest

from farms.tests.factories import VineyardUnitFactory
from field_logs.tests.factories import ScoutingFactory
from risk.models import RecomputationRequest, UnitRiskSnapshot
from risk.recomputation import recompute_farm
from risk.requests import request_recomputation
from risk.tasks import process_recomputation_requests, process_routine_request, sweep_recomputation_requests
from risk.tests.helpers import NOW
from weather.tests.factories import create_linked_station
from weather.tests.helpers import MINUTE, build_reading, post_readings

pytestmark = pytest.mark.usefixtures("forecast_service")


@pytest.fixture
def station(unit):
    station = create_linked_station(unit)
    RecomputationRequest.objects.all().delete()
    return station


@pytest.fixture
def unlinked_unit(farm):
    return VineyardUnitFactory(farm=farm)


def get_computed_units():
    return {snapshot.unit for snapshot in UnitRiskSnapshot.objects.all()}


@pytest.mark.parametrize(
    ("earlier_values", "values", "is_urgent"),
    [
        ({}, {"airTempC": 16}, False),
        ({}, {"rainMm": 0.2}, True),
        ({"rainMm": 0.2}, {}, False),
    ],
)
def test_reading_is_urgent_if_it_adds_rain(station, earlier_values, values, is_urgent):
    post_readings(station, [build_reading(NOW - 40 * MINUTE, **earlier_values)])
    post_readings(station, [build_reading(NOW - 20 * MINUTE, **values)])

    assert RecomputationRequest.objects.latest("id").is_urgent is is_urgent


def test_routine_reading_recomputes_only_the_units_of_its_station(
    station, unit, unlinked_unit, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        post_readings(station, [build_reading(NOW)])

    assert (get_computed_units(), RecomputationRequest.objects.count()) == ({unit}, 0)


def test_pending_farm_request_extends_a_station_request_to_all_units(farm, station, unit, unlinked_unit):
    request_recomputation(farm.id, station_id=station.id)
    request_recomputation(farm.id)

    process_recomputation_requests(str(farm.id))

    assert get_computed_units() == {unit, unlinked_unit}


def test_station_request_gives_the_same_snapshot_as_the_whole_farm(farm, station, unit, unlinked_unit):
    ScoutingFactory(unit=unlinked_unit, date=NOW.date() - timedelta(days=2), symptoms=True)
    request_recomputation(farm.id, station_id=station.id)
    process_recomputation_requests(str(farm.id))
    station_record = UnitRiskSnapshot.objects.get().record

    recompute_farm(farm.id, wait=True)

    assert station_record == UnitRiskSnapshot.objects.get(unit=unit).record


def test_symptom_forecast_of_a_station_request_counts_scoutings_of_other_units(farm, station, unlinked_unit):
    ScoutingFactory(unit=unlinked_unit, date=NOW.date() - timedelta(days=2), symptoms=True)
    request_recomputation(farm.id, station_id=station.id)

    process_recomputation_requests(str(farm.id))

    reasons = UnitRiskSnapshot.objects.get().record["symptom_forecast"]["reasons"]
    assert "symptoms_on_farm" in [reason["code"] for reason in reasons]


def test_task_of_a_served_routine_request_leaves_newer_requests_to_their_own_tasks(farm, unit):
    served_request = RecomputationRequest.objects.create(farm_id=farm.id, is_urgent=False)
    process_recomputation_requests(str(farm.id))
    newer_request = RecomputationRequest.objects.create(farm_id=farm.id, is_urgent=False)

    process_routine_request(served_request.id)

    assert list(RecomputationRequest.objects.all()) == [newer_request]


@pytest.mark.parametrize(
    ("urgencies", "expected_task"),
    [([False, False], process_routine_request), ([False, True, False], process_recomputation_requests)],
)
def test_sweep_enqueues_one_task_per_farm_for_its_most_urgent_request(farm, clock, urgencies, expected_task):
    for is_urgent in urgencies:
        request_recomputation(farm.id, is_urgent=is_urgent)
    clock.shift(timedelta(seconds=30))

    with patch("risk.tasks.enqueue_on_commit") as enqueue_on_commit:
        sweep_recomputation_requests()

    assert [call.args[0] for call in enqueue_on_commit.call_args_list] == [expected_task]
