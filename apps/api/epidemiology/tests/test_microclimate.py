from datetime import UTC, date, datetime

import numpy as np
import pytest
from astral import Observer
from astral.sun import sunrise

from epidemiology.hourly_weather import HOUR
from epidemiology.inputs import Site
from epidemiology.microclimate.daylight import is_sun_up
from epidemiology.season import get_season_start, get_weather_start
from epidemiology.tests.scenarios import NOW, SITE, SOUTHERN_SITE, Scenario, create_array


def find_period_hours(scenario):
    """Return the start and end of each wet period, in hours from now."""
    weather = scenario.analyze_weather().weather
    periods = weather.find_wet_periods(max_dry_gap_hours=1)
    return (np.transpose([periods.start_offsets, periods.end_offsets]) - weather.now_offset).tolist()


def test_a_wet_period_survives_one_dry_hour():
    assert find_period_hours(Scenario().add_dew(0, 2).add_dew(3, 2)) == [[0, 5]]


def test_two_dry_hours_end_a_wet_period():
    assert find_period_hours(Scenario().add_dew(0, 2).add_dew(4, 2)) == [[0, 2], [4, 6]]


def test_missing_hours_do_not_dry_the_leaves():
    assert find_period_hours(Scenario().add_dew(0, 10).remove_weather(2, 6)) == [[0, 10]]


def test_a_long_outage_does_not_join_two_wet_periods():
    assert find_period_hours(Scenario().add_dew(0, 30).remove_weather(2, 26)) == [[0, 2], [28, 30]]


def test_a_dry_sensor_overrules_humid_air():
    assert find_period_hours(Scenario().add_dew(-5, 5, leaf_wetness_min=0)) == []


@pytest.mark.parametrize(
    ("wet_minutes", "elapsed_minutes", "is_wet"),
    [(0, 10, False), (5, 10, True), (5, 29, True), (5, 60, False)],
)
def test_a_running_hour_with_wet_minutes_is_wet_before_a_wet_forecast(wet_minutes, elapsed_minutes, is_wet):
    scenario = Scenario().set_weather(0, 1, leaf_wetness_min=wet_minutes).add_dew(1, 1)

    assert scenario.evaluate_unit(hours=elapsed_minutes / 60).risk.current_conditions.leaves_wet is is_wet


def test_one_gauge_tip_overrules_a_dry_sensor():
    assert find_period_hours(Scenario().set_weather(-1, 1, rain_mm=0.2, leaf_wetness_min=0)) == [[-1, 0]]


def test_without_a_sensor_leaves_stay_wet_after_rain_while_the_air_is_moist():
    scenario = Scenario().set_weather(0, 9, rel_humidity_pct=82).add_rain(3, 2)

    assert find_period_hours(scenario) == [[3, 9]]


def test_estimated_slow_drying_does_not_join_two_rains():
    scenario = Scenario().set_weather(0, 12, rel_humidity_pct=82).add_rain(0, 2).add_rain(10, 2)

    assert find_period_hours(scenario) == [[0, 8], [10, 12]]


@pytest.mark.parametrize("site", [SITE, SOUTHERN_SITE, Site(38.3, -122.3, "America/Los_Angeles")])
@pytest.mark.parametrize("day", [date(2024, 3, 17), date(2024, 6, 25), date(2024, 12, 20)])
def test_sunrise_is_within_two_minutes_of_the_exact_one(site, day):
    start = datetime(2024, 1, 1, tzinfo=UTC)
    offset = (sunrise(Observer(site.latitude, site.longitude), day, site.time_zone) - start) / HOUR

    assert is_sun_up(site, start, create_array(0, offset - 2 / 60, offset + 2 / 60)).tolist()[1:] == [
        False,
        True,
    ]


def test_the_sun_does_not_set_in_the_polar_summer():
    assert is_sun_up(Site(80, 15, "Arctic/Longyearbyen"), NOW, np.arange(24.0)).all()


@pytest.mark.parametrize(
    ("site", "now", "expected"),
    [
        (SITE, "2024-06-10T08:00Z", "2023-12-31T23:00Z"),
        (SITE, "2024-12-31T23:30Z", "2024-12-31T23:00Z"),
        (SOUTHERN_SITE, "2024-02-01T00:00Z", "2023-06-30T14:30Z"),
        (SOUTHERN_SITE, "2024-10-01T00:00Z", "2024-06-30T14:30Z"),
    ],
)
def test_the_season_starts_at_local_midnight_in_midwinter(site, now, expected):
    assert get_season_start(site, datetime.fromisoformat(now)) == datetime.fromisoformat(expected)


def test_early_in_the_season_the_weather_starts_92_days_back_on_a_whole_hour():
    start = get_weather_start(SOUTHERN_SITE, datetime(2024, 8, 1, tzinfo=UTC))

    assert start == datetime(2024, 4, 30, 14, tzinfo=UTC)


def test_the_day_on_which_the_clocks_go_forward_has_23_hours():
    days = Scenario().analyze_weather().weather.days

    assert days.hour_counts[days.get_day_index(date(2024, 3, 31))] == 23


def test_current_conditions_describe_the_running_hour():
    conditions = Scenario().add_rain(0, 1, 1.5).evaluate_unit(hours=0.5).risk.current_conditions

    assert (conditions.rain_mm, conditions.leaves_wet, conditions.daylight) == (1.5, True, True)


def test_current_conditions_are_unknown_without_weather():
    conditions = Scenario().remove_weather(10, 10).evaluate_unit(hours=15).risk.current_conditions

    assert (conditions.air_temp_c, conditions.leaves_wet, conditions.daylight) == (None, None, False)
