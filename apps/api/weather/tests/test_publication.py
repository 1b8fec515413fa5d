import pytest

from alerts.models import PendingPush
from dev.generated_weather import Scenario, Shower
from dev.station_simulator import generate_readings
from sync.tests.helpers import pull_records
from weather.forecasts import refresh_forecasts
from weather.tasks import publish_station_change, sweep_weather
from weather.tests.factories import build_series, store_series
from weather.tests.helpers import DAY, HOUR, MINUTE, NOW, build_reading, post_readings


@pytest.fixture
def sweep_at(clock, owner, create_client):
    """Returns a function that runs the periodic sweep and returns the synced station record."""

    def run_sweep(now):
        clock.move_to(now)
        sweep_weather()
        return pull_records(create_client(owner), "station")[0]

    return run_sweep


def test_the_first_reading_is_published_without_a_sweep(
    station, owner, create_client, forecast_service, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        post_readings(station, [build_reading(NOW - HOUR, rainMm=2), build_reading(airTempC=17.5, rainMm=1)])

    [record] = pull_records(create_client(owner), "station")
    assert (record["status"], record["lastReadingAt"]) == ("online", "2025-06-10T12:00:00Z")
    assert record["latestValues"] == {
        "time": "2025-06-10T12:00:00+00:00",
        "airTempC": 17.5,
        "relHumidityPct": 70,
        "dayRainMm": 3,
        "dayLeafWetnessMin": None,
    }


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_status"),
    [(120, "online"), (121, "stale"), (1440, "stale"), (1441, "offline")],
)
def test_a_station_is_stale_after_2_hours_and_offline_after_24(
    station, sweep_at, elapsed_minutes, expected_status
):
    post_readings(station, [build_reading()])
    sweep_at(NOW)

    assert sweep_at(NOW + elapsed_minutes * MINUTE)["status"] == expected_status


@pytest.fixture
def push_tokens(station, owner, agronomist, pending_invitee, outsider, create_client):
    for index, user in enumerate((owner, agronomist, pending_invitee, outsider)):
        create_client(user).post("/push-tokens", {"token": f"ExponentPushToken[device{index}]"})


def test_members_are_told_once_when_a_station_goes_offline(station, push_tokens, sweep_at, owner, agronomist):
    post_readings(station, [build_reading()])

    for elapsed_hours in (0, 3, 25, 26):
        sweep_at(NOW + elapsed_hours * HOUR)

    assert sorted(PendingPush.objects.values_list("push_token__user_id", "title")) == sorted(
        [(owner.id, "Hilltop is offline"), (agronomist.id, "Hilltop is offline")]
    )


def test_a_station_that_never_reported_sends_no_push(push_tokens, sweep_at):
    sweep_at(NOW + 2 * DAY)

    assert PendingPush.objects.count() == 0


def test_a_fault_is_a_warning_for_24_hours(station, sweep_at):
    post_readings(station, [build_reading(relHumidityPct=0), build_reading(NOW + DAY)])

    assert sweep_at(NOW)["warnings"] == ["wrong_clock", "impossible_humidity"]
    assert sweep_at(NOW + 25 * HOUR)["warnings"] == []


def test_a_station_that_sends_no_rain_has_a_warning(station, sweep_at):
    store_series(station, build_series(NOW, 3, values=(15, 70, None, None)), NOW)

    assert sweep_at(NOW)["warnings"] == ["rain_missing"]


def test_a_blocked_gauge_is_a_warning(station, unit, forecast_service, sweep_at):
    scenario = Scenario(NOW - 2 * DAY, [Shower(NOW - 10 * HOUR, hour_count=6, rain_mm=12)])
    forecast_service.weather.set_scenario(unit.lat, unit.lon, scenario)
    refresh_forecasts([unit], NOW)
    store_series(station, build_series(NOW, 12, values=(15, 99, 0, None)), NOW)

    assert sweep_at(NOW)["warnings"] == ["gauge_blocked"]


def test_the_record_carries_each_units_calibration(station, unit, forecast_service, sweep_at):
    refresh_forecasts([unit], NOW)
    store_series(
        station, generate_readings(forecast_service.weather, unit.lat, unit.lon, NOW - 4 * DAY, NOW), NOW
    )

    assert sweep_at(NOW)["calibrations"] == [
        {"unitId": str(unit.id), "humidityBiasPct": pytest.approx(2, abs=0.2), "pairedHourCount": 96}
    ]


def test_a_duplicate_task_does_not_publish_the_station_again(station, sweep_at, clock):
    post_readings(station, [build_reading()])
    sweep_at(NOW + MINUTE)

    clock.move_to(NOW + 2 * MINUTE)
    publish_station_change(str(station.id))

    station.refresh_from_db()
    assert station.published_at == NOW + MINUTE
