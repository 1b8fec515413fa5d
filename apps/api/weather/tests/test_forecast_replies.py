import json
from datetime import UTC, datetime

import pytest

from weather.hours import get_field_values, get_hour_end
from weather.open_meteo.replies import ForecastReplyError, parse_forecast_reply
from weather.tests.helpers import NOW, list_values

METRIC_UNITS = {
    "temperature_2m": "°C",
    "relative_humidity_2m": "%",
    "precipitation": "mm",
    "wind_speed_10m": "km/h",
}


def build_location(units=None, utc_offset_seconds=0, **hourly):
    defaults = {"time": [int(NOW.timestamp())]} | {name: [10] for name in METRIC_UNITS}
    return {
        "utc_offset_seconds": utc_offset_seconds,
        "hourly_units": METRIC_UNITS | (units or {}),
        "hourly": {name: values for name, values in (defaults | hourly).items() if values is not None},
    }


def parse_location(location):
    return parse_forecast_reply(json.dumps(location).encode())[0]


def test_several_locations_keep_their_order():
    body = json.dumps([build_location(temperature_2m=[1]), build_location(temperature_2m=[2])])

    assert [forecast.records["air_temp_c"][0] for forecast in parse_forecast_reply(body.encode())] == [1, 2]


@pytest.mark.parametrize(
    ("name", "unit", "value", "field_name", "expected_value"),
    [
        ("temperature_2m", "°F", 50, "air_temp_c", 10),
        ("precipitation", "inch", 0.5, "rain_mm", 12.7),
        ("wind_speed_10m", "m/s", 5, "wind_speed_kmh", 18),
        ("wind_speed_10m", "mp/h", 10, "wind_speed_kmh", 16.0934),
        ("precipitation", "mm", None, "rain_mm", None),
        ("precipitation", "undefined", None, "rain_mm", None),
        ("temperature_2m", "°C", -999, "air_temp_c", None),
    ],
)
def test_a_value_is_metric_or_unknown(name, unit, value, field_name, expected_value):
    forecast = parse_location(build_location({name: unit}, **{name: [value]}))

    assert list_values(get_field_values(forecast.records, field_name)) == [expected_value]


@pytest.mark.parametrize(("utc_offset_seconds", "expected_hour"), [(0, 12), (-18_000, 17), (34_200, 3)])
def test_local_time_labels_become_whole_utc_hours(utc_offset_seconds, expected_hour):
    forecast = parse_location(
        build_location(utc_offset_seconds=utc_offset_seconds, time=["2025-06-10T12:00"])
    )

    assert get_hour_end(forecast.hours.start) == datetime(2025, 6, 10, expected_hour, tzinfo=UTC)


@pytest.mark.parametrize(
    ("location", "expected_message"),
    [
        (build_location(relative_humidity_2m=None), "lacks hourly relative_humidity_2m"),
        (build_location({"temperature_2m": "K"}), "temperature_2m in unknown unit 'K'"),
        (build_location(precipitation=[0, 1]), "2 precipitation values for 1 times"),
        (build_location(time=[0, 10_800]), "not consecutive whole hours"),
        (build_location(precipitation=["heavy"]), "malformed"),
        ({"error": True}, "malformed"),
        (None, "malformed"),
    ],
)
def test_an_unusable_reply_is_refused(location, expected_message):
    with pytest.raises(ForecastReplyError, match=expected_message):
        parse_location(location)


@pytest.mark.parametrize("body", [b'{"hourly": {"time": [1Unexpected error', b'{"elevation": nan}', b"\xff"])
def test_a_broken_stream_is_refused(body):
    with pytest.raises(ForecastReplyError, match="malformed"):
        parse_forecast_reply(body)
