import pytest

from farms.tests.factories import VineyardUnitFactory
from sync.tests.helpers import pull_deleted_ids, pull_page, pull_records, push_delete
from weather.models import Reading, Station, StationDay
from weather.stations import count_exclusive_readings
from weather.tests.factories import build_series, create_linked_station, store_series
from weather.tests.helpers import NOW, build_reading, post_readings


@pytest.fixture
def client(clock, owner, create_client):
    return create_client(owner)


def test_linking_returns_a_working_key_and_syncs_the_station_without_it(client, unit):
    response = client.post("/stations", {"externalId": "WS-9", "name": "Ridge", "unitId": unit.id})

    [record] = pull_records(client, "station")
    assert response.status_code == 201
    assert response.json() == record | {"key": response.json()["key"]}
    assert (record["unitId"], record["status"], "key" in record) == (str(unit.id), "offline", False)
    assert post_readings(Station.objects.get(), [], key=response.json()["key"]).status_code == 200


def test_linking_several_units_updates_their_records(client, farm):
    unit_ids = [str(VineyardUnitFactory(farm=farm).id) for _ in range(2)]
    cursor = pull_page(client)["cursor"]

    station = client.post("/stations", {"externalId": "WS-9", "unitIds": unit_ids}).json()

    assert (station["unitIds"], station["name"]) == (unit_ids, "WS-9")
    assert [record["stationId"] for record in pull_records(client, "unit", cursor)] == [station["id"]] * 2


def test_a_station_id_is_unique_within_a_farm(client, station, unit):
    assert client.post("/stations", {"externalId": "WS-1", "unitId": unit.id}).status_code == 409


def test_another_farms_station_id_does_not_block_linking(client, unit):
    create_linked_station(VineyardUnitFactory())

    assert client.post("/stations", {"externalId": "WS-1", "unitId": unit.id}).status_code == 201


@pytest.mark.parametrize("external_id", ["", "a/b", "..", "a b", "x" * 65])
def test_a_station_id_must_fit_in_a_path(client, unit, external_id):
    response = client.post("/stations", {"externalId": external_id, "unitId": unit.id})

    assert list(response.json()["fieldErrors"]) == ["externalId"]


def test_linking_needs_a_unit(client):
    assert client.post("/stations", {"externalId": "WS-1"}).json()["message"] == "Choose at least one unit."


def test_a_unit_of_another_farm_cannot_be_linked(client, unit):
    response = client.post(
        "/stations", {"externalId": "WS-1", "unitIds": [unit.id, VineyardUnitFactory().id]}
    )

    assert (response.status_code, Station.objects.count()) == (404, 0)


def test_linking_takes_a_unit_from_its_previous_station(client, station, unit):
    client.post("/stations", {"externalId": "WS-2", "unitId": unit.id})

    unit_ids = {record["externalId"]: record["unitIds"] for record in pull_records(client, "station")}
    assert unit_ids == {"WS-1": [], "WS-2": [str(unit.id)]}


def test_an_update_changes_only_the_fields_that_it_names(client, station, unit):
    client.patch(f"/stations/{station.id}", {"name": "Valley", "leafWetnessScale": "davis"})

    [record] = pull_records(client, "station")
    assert (record["name"], record["leafWetnessScale"], record["unitId"]) == ("Valley", "davis", str(unit.id))


def test_an_update_replaces_the_linked_units(client, station, farm):
    unit_ids = [str(VineyardUnitFactory(farm=farm).id)]

    assert client.patch(f"/stations/{station.id}", {"unitIds": unit_ids}).json()["unitIds"] == unit_ids


def test_replacing_the_key_revokes_the_old_one(client, station):
    new_key = client.post(f"/stations/{station.id}/key").json()["key"]

    assert [post_readings(station, [], key).status_code for key in (station.key, new_key)] == [401, 200]


def test_unlinking_deletes_the_station_and_its_readings(client, station):
    post_readings(station, [build_reading()])
    cursor = pull_page(client)["cursor"]

    client.delete(f"/stations/{station.id}")

    assert pull_deleted_ids(client, "station", cursor) == [str(station.id)]
    assert [record["stationId"] for record in pull_records(client, "unit", cursor)] == [None]
    assert (Reading.objects.count(), StationDay.objects.count()) == (0, 0)


def test_deleting_the_only_unit_deletes_the_readings(client, station, unit):
    store_series(station, build_series(NOW, 5), NOW)
    assert count_exclusive_readings(unit) == 5

    push_delete(client, "unit", unit.id)

    assert (Reading.objects.count(), StationDay.objects.count()) == (0, 0)
    assert [record["unitId"] for record in pull_records(client, "station")] == [None]


def test_deleting_a_unit_keeps_the_readings_that_another_unit_uses(client, farm, unit):
    other_unit = VineyardUnitFactory(farm=farm)
    store_series(create_linked_station(unit, other_unit), build_series(NOW, 5), NOW)
    assert count_exclusive_readings(unit) == 0

    push_delete(client, "unit", unit.id)

    [record] = pull_records(client, "station")
    assert (record["unitId"], record["readingCount"]) == (str(other_unit.id), 5)
