import numpy as np
import pytest

from epidemiology.hourly_weather import HourSource
from weather.hours import FORECAST_HOUR, STATION_HOUR, get_hour_number
from weather.merging import build_station_weather, merge_weather_sources
from weather.tests.factories import build_series
from weather.tests.helpers import DAY, HOUR, MINUTE, NOW, list_values

NO_STATION = (np.nan,) * 6
NO_FORECAST = (np.nan,) * 4


def build_measured(humidity_pct=70, rain_mm=0, covered_minutes=60):
    return (15, humidity_pct, rain_mm, np.nan, covered_minutes * 60, 1)


def build_forecast(humidity_pct=60, rain_mm=0):
    return (20, humidity_pct, rain_mm, 8)


def merge_hours(pairs, now=NOW):
    """Merge (station, forecast) pairs, the last of which ends at NOW."""
    last_hour = get_hour_number(NOW.timestamp())
    return merge_weather_sources(
        np.array([station for station, _ in pairs], dtype=STATION_HOUR),
        np.array([forecast for _, forecast in pairs], dtype=FORECAST_HOUR),
        range(last_hour - len(pairs) + 1, last_hour + 1),
        now,
    )


def test_the_station_takes_precedence_and_the_forecast_fills_its_gaps():
    pairs = [(build_measured(), build_forecast()), (NO_STATION, build_forecast()), (NO_STATION, NO_FORECAST)]

    hourly = merge_hours(pairs).hourly

    assert list_values(hourly.air_temp_c) == [15, 20, None]
    assert hourly.source.tolist() == [HourSource.STATION, HourSource.FORECAST, HourSource.NONE]


@pytest.mark.parametrize(("covered_minutes", "expected_temp_c"), [(29, 20), (30, 15)])
def test_a_past_hour_needs_half_an_hour_of_readings(covered_minutes, expected_temp_c):
    pairs = [(build_measured(covered_minutes=covered_minutes), build_forecast())]

    assert merge_hours(pairs, NOW + DAY).hourly.air_temp_c.tolist() == [expected_temp_c]


def test_the_running_hour_holds_what_was_measured_so_far():
    pairs = [(build_measured(rain_mm=0.4, covered_minutes=5), build_forecast(rain_mm=3))]

    assert merge_hours(pairs, NOW - 55 * MINUTE).hourly.rain_mm.tolist() == [0.4]


def test_rain_measured_just_before_an_outage_is_not_lost():
    pairs = [(build_measured(rain_mm=6, covered_minutes=10), build_forecast(rain_mm=1))]

    assert merge_hours(pairs, NOW + DAY).hourly.rain_mm.tolist() == [6]


def test_a_station_without_a_gauge_uses_the_forecast_rain():
    weather = merge_hours([(build_measured(rain_mm=np.nan), build_forecast(rain_mm=2))])

    assert (weather.hourly.rain_mm.tolist(), weather.is_station_rain.tolist()) == ([2], [False])


@pytest.mark.parametrize(
    ("hour_count", "humidity_pct", "expected_bias_pct"),
    [(71, 63, None), (72, 63, 3), (72, 80, 5), (72, 40, -5)],
)
def test_calibration_needs_72_hours_and_is_limited_to_5_points(hour_count, humidity_pct, expected_bias_pct):
    weather = merge_hours([(build_measured(humidity_pct), build_forecast(60))] * hour_count)

    assert weather.calibration.humidity_bias_pct == expected_bias_pct
    assert weather.hourly.humidity_bias_pct == (expected_bias_pct or 0)


def test_calibration_ignores_hours_older_than_14_days():
    pairs = [(build_measured(99), build_forecast(60))] * 100 + [
        (build_measured(62), build_forecast(60))
    ] * 336

    assert merge_hours(pairs).calibration.humidity_bias_pct == 2


MISSED_RAIN = (build_measured(98), build_forecast(rain_mm=2))
DRY_HOUR = (build_measured(), build_forecast())


def test_a_gauge_at_zero_in_saturated_air_is_flagged_from_10_mm():
    weather = merge_hours([DRY_HOUR, *[MISSED_RAIN] * 5, DRY_HOUR])

    assert weather.is_gauge_blocked
    assert list_values(weather.hourly.substitute_rain_mm) == [None, 2, 2, 2, 2, 2, 0]
    assert weather.hourly.rain_mm.sum() == 0


@pytest.mark.parametrize(
    "pairs",
    [
        pytest.param([MISSED_RAIN] * 4, id="under 10 mm"),
        pytest.param([(build_measured(70), build_forecast(rain_mm=4))] * 5, id="dry air"),
        pytest.param([MISSED_RAIN, (build_measured(98, 0.2), build_forecast())] * 6, id="gauge tips"),
        pytest.param([MISSED_RAIN, *[DRY_HOUR] * 23] * 6, id="drizzle on separate nights"),
    ],
)
def test_a_working_gauge_is_not_flagged(pairs):
    weather = merge_hours(pairs)

    assert (weather.is_gauge_blocked, weather.hourly.substitute_rain_mm) == (False, None)


def test_measured_rain_clears_the_flag_and_keeps_the_substituted_hours():
    weather = merge_hours([*[MISSED_RAIN] * 5, (build_measured(98, 1), build_forecast()), DRY_HOUR])

    assert not weather.is_gauge_blocked
    assert list_values(weather.hourly.substitute_rain_mm) == [2, 2, 2, 2, 2, None, None]


def test_station_weather_starts_with_the_first_interval():
    assert build_station_weather(build_series(NOW, 3)).start == NOW - 3 * HOUR
