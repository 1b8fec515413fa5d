import random

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from farms.tests.factories import VineyardUnitFactory
from risk.models import RecomputationRequest
from weather.reading_store import prune_readings
from weather.tests.factories import create_linked_station
from weather.tests.helpers import (
    DAY,
    HOUR,
    MINUTE,
    NOW,
    build_reading,
    load_stored_values,
    post_readings,
    sum_stored_rain,
)


def build_rainy_readings(count, end=NOW):
    return [build_reading(end - index * 10 * MINUTE, rainMm=0.5) for index in range(count)]


def test_readings_are_stored_as_hours(station):
    response = post_readings(station, build_rainy_readings(12))

    assert response.json() == {"acceptedCount": 12, "rejections": []}
    assert load_stored_values(station, "rain_mm", NOW - 2 * HOUR) == [None, 3, 3]


def test_a_resent_batch_counts_once(station):
    post_readings(station, build_rainy_readings(12))
    post_readings(station, build_rainy_readings(12))

    station.refresh_from_db()
    assert (sum_stored_rain(station), station.reading_count) == (6, 12)


@pytest.mark.parametrize("seed", range(8))
def test_readings_posted_one_by_one_in_any_order_equal_one_batch(station, farm, seed):
    generator = random.Random(seed)
    readings = [
        build_reading(NOW - minutes * MINUTE, rainMm=generator.randrange(5), airTempC=generator.randrange(30))
        for minutes in generator.sample(range(600), 16)
    ]
    batch_station = create_linked_station(VineyardUnitFactory(farm=farm), external_id="WS-2")

    post_readings(batch_station, readings)
    for reading in readings:
        post_readings(station, [reading])

    for field_name in ("rain_mm", "air_temp_c", "covered_seconds"):
        expected_values = load_stored_values(batch_station, field_name, NOW - DAY)
        assert load_stored_values(station, field_name, NOW - DAY) == pytest.approx(expected_values, abs=0.001)


def test_a_late_reading_does_not_move_the_last_reading_time_back(station):
    post_readings(station, [build_reading(NOW)])
    post_readings(station, [build_reading(NOW - DAY)])

    station.refresh_from_db()
    assert station.last_reading_at == NOW


def test_late_data_requests_a_recomputation_from_its_time(station):
    post_readings(station, [build_reading(NOW - 3 * DAY), build_reading(NOW)])

    assert RecomputationRequest.objects.latest("id").changed_from == NOW - 3 * DAY


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("airTempC", -7999),
        ("relHumidityPct", 0),
        ("rainMm", 1400),
        ("rainMm", -1),
        ("leafWetnessMin", 61),
        ("airTempC", "warm"),
        ("airTempC", "NaN"),
        ("rainMm", True),
        ("rainMm", 10**400),
    ],
)
def test_an_impossible_value_is_reported_and_the_rest_is_stored(station, field, value):
    result = post_readings(station, [build_reading(NOW - HOUR), build_reading(**{field: value})]).json()

    assert result["acceptedCount"] == 2
    assert [(rejection["index"], rejection["field"]) for rejection in result["rejections"]] == [(1, field)]


def test_a_dropped_temperature_keeps_the_rain_of_its_reading(station):
    post_readings(station, [build_reading(airTempC=-7999, rainMm=2)])

    assert load_stored_values(station, "air_temp_c") + load_stored_values(station, "rain_mm") == [None, 2]


@pytest.mark.parametrize(
    "time",
    [
        "2025-06-10T12:10:00Z",
        "2025-06-10T11:00:00",
        "2000-01-01T00:00:00Z",
        "0001-01-01T00:00+14:00",
        "soon",
        5,
    ],
)
def test_a_future_or_unreadable_time_rejects_only_that_reading(station, time):
    result = post_readings(station, [{"time": time, "rainMm": 9}, build_reading(rainMm=1)]).json()

    assert [(rejection["index"], rejection["field"]) for rejection in result["rejections"]] == [(0, "time")]
    assert sum_stored_rain(station) == 1


def test_elements_that_are_not_objects_are_rejected(station):
    result = post_readings(station, [None, 7, "text", []]).json()

    assert (result["acceptedCount"], len(result["rejections"])) == (0, 4)


def test_a_reading_without_any_known_field_is_reported(station):
    result = post_readings(station, [{"time": NOW.isoformat(), "temperature": 15}]).json()

    assert result["rejections"][0]["message"] == "The reading has no measured value."


def test_more_than_5000_readings_are_refused(station):
    response = post_readings(station, [{}] * 5001)

    assert response.status_code == 400
    assert response.json()["message"] == "Send at most 5000 readings in one request."


def test_a_wrong_key_is_refused(station):
    assert post_readings(station, [build_reading()], key="0" * 32).status_code == 401


def test_a_missing_key_is_refused(station):
    assert APIClient().post("/stations/WS-1/readings", {"readings": []}).status_code == 401


def test_a_session_token_is_not_a_station_key(station, owner, create_client):
    assert create_client(owner).post("/stations/WS-1/readings", {"readings": []}).status_code == 401


def test_a_key_is_valid_only_with_its_own_station_id(station, farm):
    other_station = create_linked_station(VineyardUnitFactory(farm=farm), external_id="WS-2")

    assert post_readings(station, [build_reading()], key=other_station.key).status_code == 401


def test_two_farms_with_one_station_id_keep_their_readings_apart(station):
    other_station = create_linked_station(VineyardUnitFactory(), external_id=station.external_id)

    post_readings(other_station, [build_reading(rainMm=4)])

    assert (sum_stored_rain(station), sum_stored_rain(other_station)) == (0, 4)


def test_ingest_takes_no_farm_lock(station):
    with CaptureQueriesContext(connection) as queries:
        post_readings(station, [build_reading()])

    assert [query for query in queries if "sync_scopeversion" in query["sql"]] == []


@pytest.fixture
def pruned_station(station, clock):
    post_readings(station, build_rainy_readings(6))
    clock.move_to(NOW + 8 * DAY)
    post_readings(station, [build_reading(NOW + 8 * DAY)])
    prune_readings(NOW + 8 * DAY)
    return station


def test_pruning_deletes_old_readings_and_keeps_their_hours(pruned_station):
    assert (pruned_station.readings.count(), sum_stored_rain(pruned_station)) == (1, 3)


@pytest.mark.parametrize("count", [1, 2, 6])
def test_readings_resent_after_pruning_count_once(pruned_station, count):
    post_readings(pruned_station, build_rainy_readings(count))

    assert sum_stored_rain(pruned_station) == 3


def test_a_backlog_completes_the_hour_in_which_a_long_outage_began(station, clock):
    readings = build_rainy_readings(6)
    post_readings(station, readings[4:])
    clock.move_to(NOW + 30 * DAY)
    prune_readings(NOW + 30 * DAY)

    post_readings(station, readings[:4])

    assert sum_stored_rain(station) == 3
