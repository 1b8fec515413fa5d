import pytest

from weather.forecasts import refresh_forecasts
from weather.stations import delete_station
from weather.tests.helpers import DAY, HOUR, MINUTE, NOW, build_reading, post_readings


@pytest.fixture
def get_json(unit, owner, create_client, forecast_service):
    client = create_client(owner)
    return lambda resource, **parameters: client.get(f"/units/{unit.id}/{resource}", parameters).json()


def test_the_forecast_is_48_reading_rows(unit, get_json):
    refresh_forecasts([unit], NOW)

    readings = get_json("forecast")["readings"]

    assert (len(readings), readings[0]["time"]) == (48, "2025-06-10T13:00:00Z")
    assert {(row["source"], row["stationId"], row["unitId"]) for row in readings} == {
        ("forecast", "forecast", str(unit.id))
    }


def test_an_old_forecast_is_served_with_its_age(unit, get_json, clock):
    refresh_forecasts([unit], NOW)
    clock.move_to(NOW + 4 * DAY)

    forecast = get_json("forecast")

    assert (forecast["fetchedAt"], forecast["ageMinutes"]) == ("2025-06-10T12:00:00Z", 5760)
    assert len(forecast["readings"]) == 25


def test_a_unit_without_a_forecast_has_no_rows(get_json):
    assert get_json("forecast") == {"fetchedAt": None, "ageMinutes": None, "readings": []}


def test_readings_cover_31_days_and_name_their_source(unit, station, get_json):
    refresh_forecasts([unit], NOW)
    post_readings(station, [build_reading(rainMm=1.5)])

    *earlier_rows, last_row = get_json("readings")["readings"]

    assert [row["source"] for row in earlier_rows] == ["forecast"] * 743
    assert [last_row[key] for key in ("source", "stationId", "rainMm", "isWet")] == [
        "station",
        str(station.id),
        1.5,
        True,
    ]


def test_readings_include_the_running_hour(station, get_json, clock):
    clock.move_to(NOW + 10 * MINUTE)
    post_readings(station, [build_reading(NOW + 10 * MINUTE)])

    assert [row["time"] for row in get_json("readings")["readings"]] == ["2025-06-10T13:00:00Z"]


def test_a_current_cursor_returns_only_the_last_hours(unit, get_json):
    refresh_forecasts([unit], NOW)

    assert len(get_json("readings", since=get_json("readings")["cursor"])["readings"]) == 3


def test_a_cursor_returns_late_data(station, get_json):
    cursor = get_json("readings")["cursor"]
    post_readings(station, [build_reading(NOW - 5 * DAY - HOUR)])

    page = get_json("readings", since=cursor)

    assert (page["changedFrom"], page["readings"][0]["time"]) == (
        "2025-06-05T00:00:00Z",
        "2025-06-05T11:00:00Z",
    )


def test_the_cursor_of_another_source_returns_everything(station, get_json):
    cursor = get_json("readings")["cursor"]
    delete_station(station.id)

    assert get_json("readings", since=cursor)["changedFrom"] == "2025-05-10T13:00:00Z"


def test_a_malformed_cursor_returns_everything(get_json):
    assert get_json("readings", since="x_y")["changedFrom"] == "2025-05-10T13:00:00Z"
