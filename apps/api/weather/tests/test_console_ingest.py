from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode
from zoneinfo import ZoneInfo

import pytest
from django.test import Client

from common.models import save_fields
from config.log_formatter import RedactingFormatter
from dev.generated_weather import Scenario, Shower
from weather.forecasts import refresh_forecasts
from weather.publication import publish_station
from weather.tests.helpers import DAY, HOUR, MINUTE, NOW, load_stored_values, sum_stored_rain


def post_ecowitt(station, time=NOW, **parameters):
    defaults = {"dateutc": f"{time:%Y-%m-%d %H:%M:%S}", "tempf": "59.0", "humidity": "80", "tempinf": "72"}
    return Client(enforce_csrf_checks=True).post(
        f"/ingest/ecowitt/{station.key}",
        urlencode(defaults | parameters),
        content_type="application/x-www-form-urlencoded",
    )


def post_sequence(station, uploads, interval=MINUTE):
    """Post one upload per interval, the last at NOW."""
    for index, parameters in enumerate(uploads, start=1 - len(uploads)):
        post_ecowitt(station, NOW + interval * index, **parameters)


def send_wunderground(station, **parameters):
    defaults = {"ID": station.external_id, "PASSWORD": station.key, "dateutc": "now", "tempf": "68"}
    return Client().get("/weatherstation/updateweatherstation.php", defaults | parameters)


def test_an_ecowitt_upload_stores_the_outdoor_values_in_metric_units(station):
    assert post_ecowitt(station).content == b"success"
    assert station.readings.values_list("air_temp_c", "rel_humidity_pct").get() == (15, 80)


@pytest.mark.parametrize("dateutc", ["now", "2025-6-10 12:0:0"])
def test_a_wunderground_upload_is_stored(station, dateutc):
    assert send_wunderground(station, dateutc=dateutc, humidity="054").content == b"success"
    assert station.readings.values_list("time", "air_temp_c", "rel_humidity_pct").get() == (NOW, 20, 54)


@pytest.mark.parametrize("separator", ["?", "/?", "?&", "&", "/", ""])
def test_an_ambient_upload_is_stored_however_its_query_is_attached(station, separator):
    Client().get(f"/ingest/ambient/{station.key}{separator}tempf=50&dateutc=2025-06-10+11:59:00")

    assert station.readings.values_list("time", "air_temp_c").get() == (NOW - MINUTE, 10)


@pytest.mark.parametrize("parameters", [{"PASSWORD": "wrong"}, {"ID": "other"}, {"PASSWORD": ""}])
def test_wrong_wunderground_credentials_are_refused(station, parameters):
    assert send_wunderground(station, **parameters).status_code == 401


def test_an_unknown_key_in_the_path_is_refused(station):
    assert Client().post(f"/ingest/ecowitt/{'0' * 32}").status_code == 401


def test_an_unreadable_time_is_refused(station):
    assert send_wunderground(station, dateutc="yesterday").status_code == 400


def test_console_routes_are_not_redirected_to_https(station, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert (post_ecowitt(station).status_code, send_wunderground(station).status_code) == (200, 200)


def test_a_logged_request_path_does_not_contain_the_key(station, caplog):
    with caplog.at_level("WARNING", logger="django.request"):
        post_ecowitt(station, dateutc="yesterday")

    assert [RedactingFormatter().format(record) for record in caplog.records] == [
        "WARNING django.request: Bad Request: /ingest/[redacted]"
    ]


def test_metric_parameter_names_are_read(station):
    uploads = [{"tempf": "", "outtemp": "12.5", "dailyrain": rain_mm} for rain_mm in ("1.2", "1.8")]

    post_sequence(station, uploads)

    assert load_stored_values(station, "air_temp_c") + load_stored_values(station, "rain_mm") == [12.5, 0.6]


@pytest.mark.parametrize(
    ("counters", "expected_rain_mm"),
    [
        pytest.param({"yearlyrainin": [11.6, 11.7, 11.8]}, 5.08, id="the first value is only a baseline"),
        pytest.param({"dailyrainin": [0.4, 0.5, 0.1]}, 5.08, id="daily counter at midnight"),
        pytest.param({"yearlyrainin": [9, 9.2], "dailyrainin": [0.5, 0.1]}, 5.08, id="longest counter"),
        pytest.param({"yearlyrainin": [30, 0.1], "weeklyrainin": [1, 1.2]}, 5.08, id="new year"),
        pytest.param({"totalrainin": [48, 0, 0, 0.1, 0.2]}, 5.08, id="factory reset"),
        pytest.param({"yearlyrainin": [0.3, 0, 0, 0.3, 0.4]}, 2.54, id="gauge lost and restored"),
        pytest.param({"yearlyrainin": [2, 14, 14.1]}, 2.54, id="total edited upwards"),
        pytest.param({"yearlyrainin": [14, 12, 12.1]}, 2.54, id="total edited downwards"),
        pytest.param({"yearlyrainin": [2, "", -9999, 2.1]}, 2.54, id="sentinels"),
        pytest.param({"dailyrainin": [0, 0.1, 0.1], "rainin": [0, 0.1, 0.1]}, 2.54, id="rolling total"),
        pytest.param({"yrain_piezo": [4, 4.1]}, 2.54, id="piezo gauge only"),
        pytest.param({"yearlyrainin": [3, 3.1], "yrain_piezo": [4, 4.3]}, 2.54, id="two gauges"),
    ],
)
def test_rain_counters_add_and_lose_no_rain(station, counters, expected_rain_mm):
    uploads = [dict(zip(counters, values, strict=True)) for values in zip(*counters.values(), strict=True)]

    post_sequence(station, uploads)

    assert sum_stored_rain(station) == expected_rain_mm


def test_the_piezo_gauge_can_be_preferred(station):
    save_fields(station, {"preferred_rain_gauge": "piezo"})

    post_sequence(station, [{"yearlyrainin": 3, "yrain_piezo": 4}, {"yearlyrainin": 3.1, "yrain_piezo": 4.3}])

    assert sum_stored_rain(station) == 7.62


def test_resent_and_out_of_order_uploads_count_once(station):
    for minutes, inches in [(3, 1.0), (1, 1.2), (1, 1.2), (2, 1.1), (3, 1.0), (0, 1.3)]:
        post_ecowitt(station, NOW - minutes * MINUTE, yearlyrainin=inches, leafwetness_ch1=90)

    assert load_stored_values(station, "rain_mm") + load_stored_values(station, "leaf_wetness_min") == [
        7.62,
        3,
    ]


@pytest.mark.parametrize(
    "start", [datetime(2025, 3, 29, 21, tzinfo=UTC), datetime(2024, 10, 26, 20, tzinfo=UTC)]
)
def test_local_midnight_and_a_clock_change_add_and_lose_no_rain(station, start):
    tips_by_date = {}
    for index in range(17):
        time = start + index * 30 * MINUTE
        local_date = (time - MINUTE).astimezone(ZoneInfo("Europe/Rome")).date()
        tips_by_date[local_date] = tips_by_date.get(local_date, 0) + 1
        post_ecowitt(station, time, dailyrainin=tips_by_date[local_date] / 100)

    assert load_stored_values(station, "rain_mm", start + HOUR, start + 8 * HOUR) == [0.508] * 8


LOST_SENSOR = {"tempf": "-9999", "humidity": "255", "dailyrainin": "0.00"}


def test_a_lost_outdoor_sensor_does_not_move_the_rain_baseline(station):
    post_sequence(station, [{"dailyrainin": 0.3}, LOST_SENSOR, {"dailyrainin": 0.4}])

    assert sum_stored_rain(station) == 2.54


def test_a_lost_outdoor_sensor_warns_and_does_not_mark_the_station_online(station):
    post_ecowitt(station, **LOST_SENSOR)

    published_station = publish_station(station.id, NOW)

    assert (published_station.status, published_station.warnings) == ("offline", ["outdoor_sensor_lost"])


def test_the_warning_ends_when_the_sensor_is_back(station):
    post_sequence(station, [LOST_SENSOR, {}])

    assert publish_station(station.id, NOW).warnings == []


def test_a_future_upload_does_not_move_the_rain_baseline(station):
    post_ecowitt(station, NOW + DAY, yearlyrainin=1)
    post_sequence(station, [{"yearlyrainin": 1}, {"yearlyrainin": 1.1}])

    assert sum_stored_rain(station) == 2.54


def test_the_rain_of_an_outage_is_spread_evenly_without_a_forecast(station):
    post_sequence(station, [{"yearlyrainin": 1}, {"yearlyrainin": 1.4}], 4 * HOUR)

    assert load_stored_values(station, "rain_mm", NOW - 3 * HOUR) == [2.54] * 4


def test_the_rain_of_an_outage_follows_the_forecast(station, unit, forecast_service):
    scenario = Scenario(NOW - DAY, [Shower(NOW - 3 * HOUR, hour_count=1, rain_mm=6)])
    forecast_service.weather.set_scenario(unit.lat, unit.lon, scenario)
    refresh_forecasts([unit], NOW)

    post_sequence(station, [{"yearlyrainin": 1}, {"yearlyrainin": 1.4}], 4 * HOUR)

    assert load_stored_values(station, "rain_mm", NOW - 3 * HOUR) == [0, 10.16, 0, 0]


def test_an_outage_within_one_day_is_recovered_from_the_daily_counter(station):
    post_sequence(station, [{"dailyrainin": 0.1}, {"dailyrainin": 0.5}], 4 * HOUR)

    assert sum_stored_rain(station) == 10.16


def test_a_daily_counter_says_nothing_about_an_outage_across_midnight(station):
    post_sequence(station, [{"dailyrainin": 0.1}, {"dailyrainin": 0.5}], DAY)

    assert load_stored_values(station, "rain_mm", NOW - HOUR) == [None, None]


def test_an_unchanged_counter_leaves_an_outage_unknown(station):
    post_sequence(station, [{"yearlyrainin": 1}] * 2, 3 * HOUR)

    assert load_stored_values(station, "rain_mm", NOW - 2 * HOUR) == [None, None, 0]


@pytest.mark.parametrize(
    ("settings_fields", "parameters", "expected_minutes"),
    [
        ({}, {"leafwetness_ch1": 14}, 0),
        ({}, {"leafwetness_ch3": 50}, 4),
        ({"leaf_wet_threshold_pct": 10}, {"leafwetness_ch1": 14}, 4),
        ({"leaf_wetness_scale": "davis"}, {"leafwetness": 8}, 4),
        ({"leaf_wetness_scale": "davis"}, {"leafwetness": 7}, 0),
        ({"leaf_wetness_scale": "davis"}, {"leafwetness": 255}, None),
    ],
)
def test_wetness_samples_every_16_seconds_become_minutes(
    station, settings_fields, parameters, expected_minutes
):
    save_fields(station, settings_fields)

    post_sequence(station, [parameters] * 16, timedelta(seconds=16))

    assert load_stored_values(station, "leaf_wetness_min") == [expected_minutes]
