import numpy as np
import pytest

from epidemiology.tests.scenarios import NOW, Scenario, shift_now


def get_window_times(scenario, hours=0):
    window = scenario.get_advice(hours).best_window
    return window.starts_at, window.ends_at


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"wind_speed_kmh": 19}, "good"),
        ({"wind_speed_kmh": 19.1}, "windy"),
        ({"wind_speed_kmh": np.nan}, "good"),
        ({"air_temp_c": 28}, "good"),
        ({"air_temp_c": 28.1}, "hot"),
        ({"air_temp_c": np.nan}, "unknown"),
        ({"rain_mm": 0.1}, "rain"),
    ],
)
def test_an_hour_is_classified_by_its_weather(values, expected):
    advice = Scenario().add_rain(20).set_weather(0, 1, **values).get_advice()

    assert advice.hour_strip.conditions[0] == expected


def test_the_strip_shows_drying_time_rain_and_darkness():
    strip = Scenario().add_rain(8).get_advice().hour_strip

    assert strip.starts_at == NOW
    assert list(strip.conditions) == 6 * ["good"] + 2 * ["rain_soon"] + 10 * ["rain"] + 2 * ["dark"] + 4 * [
        "good"
    ]


def test_the_window_ends_six_hours_before_the_wet_period():
    assert get_window_times(Scenario().add_rain(14)) == (NOW, shift_now(8))


def test_the_window_ends_at_dusk():
    assert get_window_times(Scenario().add_rain(22)) == (NOW, shift_now(11))


def test_the_last_of_several_good_windows_is_advised():
    scenario = Scenario().add_rain(22).set_weather(2, 6, wind_speed_kmh=30)

    assert get_window_times(scenario) == (shift_now(8), shift_now(11))


def test_without_six_hours_to_spare_the_earliest_good_hours_are_advised():
    assert get_window_times(Scenario().add_rain(5)) == (NOW, shift_now(3))


def test_a_window_never_starts_before_now():
    assert get_window_times(Scenario().add_rain(14), hours=0.25) == (shift_now(0.25), shift_now(8))


def test_the_last_minutes_of_daylight_are_no_window():
    assert Scenario().add_rain(18).get_advice(hours=10.75).best_window is None


def test_the_window_reports_its_strongest_wind():
    scenario = Scenario().add_rain(14).set_weather(1, 2, wind_speed_kmh=[np.nan, 12])

    assert scenario.get_advice().best_window.max_wind_speed_kmh == 12


def test_the_advice_says_when_no_hour_is_fit():
    advice = Scenario().add_rain(14).set_weather(0, 14, wind_speed_kmh=35).get_advice()

    assert (advice.state, advice.best_window, advice.deadline) == ("spray_preventive", None, shift_now(14))
    assert advice.reasons[-1].code == "no_spray_window"
