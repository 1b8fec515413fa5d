from datetime import date, timedelta

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis.extra.numpy import arrays

from epidemiology.symptom_forecast import (
    DailyWeather,
    FieldVisit,
    SymptomReason,
    VisitHistory,
    forecast_symptoms,
)
from epidemiology.symptom_forecast.features import FeatureName, compute_features
from epidemiology.symptom_forecast.parameters import (
    SHIPPED_PARAMETERS,
    SHIPPED_PARAMETERS_PATH,
    serialize_parameters,
)
from epidemiology.symptom_forecast.prediction import classify_probability

TODAY = date(2026, 6, 1)
NO_VISITS = VisitHistory()

property_settings = settings(derandomize=True, deadline=None, max_examples=60)
temperature_arrays = arrays(np.float64, 92, elements=st.floats(-20, 40))
rain_arrays = arrays(np.float64, 92, elements=st.floats(0, 200))


def build_weather(temp_c=17.0, rain_mm=0.0, end_date=TODAY, day_count=92):
    start_date = end_date - timedelta(days=day_count - 1)
    return DailyWeather(start_date, np.full(day_count, temp_c), np.full(day_count, rain_mm))


def build_visits(*outcomes, days_ago=0):
    visit_date = TODAY - timedelta(days=days_ago)
    return VisitHistory(
        FieldVisit(f"field-{index}", visit_date, outcome) for index, outcome in enumerate(outcomes)
    )


def test_features_follow_their_equations():
    weather = build_weather(temp_c=14.0)
    weather.rain_mm[-5:] = 5.0

    features = compute_features(weather, build_visits(True, False), TODAY)

    assert {name: feature.value for name, feature in features.items()} == pytest.approx(
        {
            "infection_days": 0.5,
            "rain": 0.5,
            "canopy_growth": 0.64,
            "canopy_age": 0,
            "symptom_share": 0.5,
            "clean_visits": 0,
        }
    )


def test_spring_warming_after_a_cold_winter_counts_as_canopy_growth():
    weather = build_weather(temp_c=2.0)
    weather.mean_temp_c[-21:] = 12.0

    assert compute_features(weather, NO_VISITS, TODAY)[FeatureName.CANOPY_GROWTH].value == pytest.approx(0.75)


def test_mild_wet_weather_is_elevated_and_names_its_causes():
    forecast = forecast_symptoms(build_weather(rain_mm=4.0), NO_VISITS, TODAY)

    assert forecast.level == "elevated"
    assert forecast.reasons == (
        SymptomReason("infection_days", 35, 35),
        SymptomReason("rainy_weather", 112, 28),
        SymptomReason("mild_temperature", 17, 21),
    )


@pytest.mark.parametrize(
    ("temp_c", "rain_mm", "expected_codes"),
    [
        (17.0, 0.0, ["dry_weather"]),
        (6.0, 4.0, ["low_temperature"]),
        (28.0, 0.0, ["high_temperature", "dry_weather"]),
    ],
)
def test_unfavourable_weather_is_unlikely(temp_c, rain_mm, expected_codes):
    forecast = forecast_symptoms(build_weather(temp_c, rain_mm), NO_VISITS, TODAY)

    assert forecast.level == "unlikely"
    assert [reason.code for reason in forecast.reasons] == expected_codes


def test_rain_beyond_the_training_range_saturates_the_probability():
    forecasts = [
        forecast_symptoms(build_weather(rain_mm=rain_mm), NO_VISITS, TODAY) for rain_mm in (5.0, 80.0)
    ]

    assert [forecast.probability for forecast in forecasts] == [0.36, 0.36]


@pytest.mark.parametrize(
    ("days_ago", "expected_model"),
    [(-1, "weather_only"), (0, "weather_and_scouting"), (20, "weather_and_scouting"), (21, "weather_only")],
)
def test_only_scoutings_of_the_last_21_days_select_the_scouting_model(days_ago, expected_model):
    forecast = forecast_symptoms(build_weather(), build_visits(True, days_ago=days_ago), TODAY)

    assert forecast.model == expected_model


def test_one_find_on_the_farm_raises_the_level_and_is_the_first_reason():
    weather = build_weather()
    weather.rain_mm[-3:] = 12.0

    forecast = forecast_symptoms(weather, build_visits(True), TODAY)

    assert forecast_symptoms(weather, NO_VISITS, TODAY).level == "unlikely"
    assert forecast.level == "possible"
    assert forecast.reasons[0] == SymptomReason("symptoms_on_farm", 1, 21)


def test_weather_after_today_is_ignored():
    weather = build_weather(end_date=TODAY + timedelta(days=7), day_count=99)
    weather.rain_mm[-7:] = 50.0
    weather.mean_temp_c[-7:] = 30.0

    assert compute_features(weather, NO_VISITS, TODAY) == compute_features(build_weather(), NO_VISITS, TODAY)


def test_same_weather_gives_the_same_forecast_in_the_southern_season():
    december_date = date(2026, 12, 1)
    southern_weather = build_weather(rain_mm=1.0, end_date=december_date)

    assert forecast_symptoms(southern_weather, NO_VISITS, december_date) == forecast_symptoms(
        build_weather(rain_mm=1.0), NO_VISITS, TODAY
    )


def test_unknown_days_are_not_counted_as_dry():
    weather = build_weather(rain_mm=0.5)
    weather.rain_mm[-6:] = np.nan
    weather.mean_temp_c[-6:] = np.nan

    assert compute_features(weather, NO_VISITS, TODAY)[FeatureName.RAIN].value == pytest.approx(
        0.374, abs=0.001
    )


@pytest.mark.parametrize(
    "weather",
    [
        build_weather(day_count=0),
        build_weather(day_count=27),
        build_weather(end_date=TODAY - timedelta(days=8)),
        build_weather(end_date=TODAY + timedelta(days=400)),
    ],
)
def test_too_little_weather_gives_no_forecast(weather):
    assert forecast_symptoms(weather, NO_VISITS, TODAY) is None


@pytest.mark.parametrize(
    ("probability", "expected_level"),
    [(0.099, "unlikely"), (0.1, "possible"), (0.199, "possible"), (0.2, "elevated")],
)
def test_level_thresholds_are_inclusive(probability, expected_level):
    assert classify_probability(probability) == expected_level


def test_parameter_file_round_trips():
    assert serialize_parameters(SHIPPED_PARAMETERS) == SHIPPED_PARAMETERS_PATH.read_text()


@property_settings
@given(temperature_arrays, rain_arrays, st.lists(st.booleans(), max_size=8))
def test_features_are_bounded(temp_c, rain_mm, outcomes):
    features = compute_features(build_weather(temp_c, rain_mm), build_visits(*outcomes), TODAY)

    assert all(0 <= feature.value <= 1 for feature in features.values())


@property_settings
@given(temperature_arrays, rain_arrays, rain_arrays)
def test_more_rain_never_lowers_the_probability(temp_c, rain_mm, extra_rain_mm):
    drier = forecast_symptoms(build_weather(temp_c, rain_mm), NO_VISITS, TODAY)
    wetter = forecast_symptoms(build_weather(temp_c, rain_mm + extra_rain_mm), NO_VISITS, TODAY)

    assert wetter.probability >= drier.probability


@property_settings
@given(temperature_arrays, rain_arrays)
def test_no_scouting_lies_between_a_clean_scouting_and_a_find(temp_c, rain_mm):
    clean, unscouted, infected = (
        forecast_symptoms(build_weather(temp_c, rain_mm), visits, TODAY).probability
        for visits in (build_visits(False), NO_VISITS, build_visits(True))
    )

    assert clean <= unscouted <= infected
