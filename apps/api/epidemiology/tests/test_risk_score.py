from datetime import UTC, datetime

import pytest

from epidemiology.diseases import Disease
from epidemiology.hourly_weather import HourSource
from epidemiology.inputs import GrowthObservation
from epidemiology.tests.scenarios import Scenario, shift_now


def get_points(scenario):
    return {driver.code: driver.points for driver in scenario.get_assessment().driver_details}


def test_acceptance_4_twelve_mm_at_14_degrees_on_bbch_15_is_a_primary_infection():
    assessment = Scenario(temp_c=14, bbch_stage=15).set_weather(-48, 48, rain_mm=0.25).get_assessment()

    assert (assessment.primary_infection, assessment.score, assessment.level) == (True, 40, "medium")


@pytest.mark.parametrize(
    ("temp_c", "rain_mm", "bbch_stage", "shoot_length_cm", "expected"),
    [
        (10.0, 10.0, 13, 0, True),
        (9.9, 10.0, 13, 0, False),
        (10.0, 9.9, 13, 0, False),
        (10.0, 10.0, 12, 9.9, False),
        (10.0, 10.0, 12, 10, True),
        (10.0, 10.0, 92, 120, True),
        (10.0, 10.0, 93, 120, False),
    ],
)
def test_primary_infection_needs_warmth_rain_and_shoots(
    temp_c, rain_mm, bbch_stage, shoot_length_cm, expected
):
    scenario = Scenario(temp_c=temp_c, bbch_stage=bbch_stage, shoot_length_cm=shoot_length_cm)

    assert scenario.add_rain(-48, 48, rain_mm).get_assessment().primary_infection is expected


def test_rain_older_than_48_hours_does_not_count():
    assert not Scenario().add_rain(-49, 10, 10.0).get_assessment().primary_infection


def test_primary_infection_is_not_gated_on_month_or_coverage():
    scenario = Scenario(now=datetime(2024, 1, 15, 12, tzinfo=UTC), bbch_stage=15, past_days=1)

    assessment = scenario.add_rain(-10).get_assessment()

    assert (assessment.primary_infection, assessment.enough_data) == (True, False)


def test_last_seasons_shoots_do_not_allow_a_primary_infection():
    scenario = Scenario(now=datetime(2024, 1, 15, 12, tzinfo=UTC), temp_c=12).add_rain(-10)
    scenario.observations = [GrowthObservation(datetime(2023, 8, 1, tzinfo=UTC), 81, 120)]

    assert not scenario.get_assessment().primary_infection


def test_all_five_drivers_add_up_to_100_and_carry_their_values():
    scenario = Scenario(temp_c=19).add_rain(-12, 12, 18.0).add_scan(3, stress_flag=True)

    assessment = scenario.add_scouting(2, symptoms=True).get_assessment()

    assert (assessment.score, assessment.level) == (100, "high")
    assert [(driver.code, driver.points, driver.value) for driver in assessment.driver_details] == [
        ("primary_infection", 40, 18.0),
        ("wet_hours", 20, 12.0),
        ("mild_temperature", 15, 19.0),
        ("canopy_stress", 15, 3.0),
        ("symptoms_seen", 10, 2.0),
    ]


@pytest.mark.parametrize(("score", "expected"), [(34, "low"), (35, "medium"), (64, "medium"), (65, "high")])
def test_levels_begin_at_35_and_65(score, expected):
    assert Scenario().analyze_weather().downy_mildew.get_level(score) == expected


@pytest.mark.parametrize(("temp_c", "expected"), [(17.9, 0), (18.0, 15), (25.0, 15), (25.1, 0)])
def test_the_mild_temperature_range_is_inclusive(temp_c, expected):
    assert Scenario(temp_c=temp_c).get_assessment().score == expected


@pytest.mark.parametrize(
    ("humidity_pct", "wet_minutes", "expected"), [(90, 0, 6), (60, 30, 6), (95, 60, 6), (89.9, 29, 0)]
)
def test_an_hour_is_wet_once_by_humidity_or_sensor(humidity_pct, wet_minutes, expected):
    scenario = Scenario().set_weather(-3, 3, rel_humidity_pct=humidity_pct, leaf_wetness_min=wet_minutes)

    assert scenario.get_assessment().score == expected


def test_only_the_wet_hours_of_the_last_24_count():
    assert get_points(Scenario().add_dew(-28, 6)) == {"wet_hours": 4}


@pytest.mark.parametrize(
    ("source", "bias_pct", "humidity_pct", "expected"),
    [(HourSource.FORECAST, 4, 86, 6), (HourSource.FORECAST, -4, 93, 0), (HourSource.STATION, 4, 86, 0)],
)
def test_the_humidity_bias_shifts_the_threshold_of_forecast_hours_only(
    source, bias_pct, humidity_pct, expected
):
    scenario = Scenario().set_weather(-3, 3, rel_humidity_pct=humidity_pct, source=source)
    scenario.humidity_bias_pct = bias_pct

    assert scenario.get_assessment().score == expected


def test_the_measured_part_of_the_running_hour_counts():
    evaluation = Scenario().add_rain(0, 1, 10.0, source=HourSource.STATION).evaluate_unit(hours=0.25)

    assert evaluation.risk.assessments[0].primary_infection


@pytest.mark.parametrize(("days_ago", "expected"), [(0, 10), (7, 10), (8, 0), (-2, 0)])
def test_symptoms_count_for_seven_days(days_ago, expected):
    assert Scenario().add_scouting(days_ago, symptoms=True).get_assessment().score == expected


@pytest.mark.parametrize("disease", [Disease.POWDERY_MILDEW, None])
def test_symptoms_of_another_disease_add_nothing(disease):
    assert get_points(Scenario().add_scouting(1, symptoms=True, disease=disease)) == {}


@pytest.mark.parametrize(("days_ago", "expected"), [(30, 15), (31, 0)])
def test_a_stress_flag_counts_for_30_days(days_ago, expected):
    assert Scenario().add_scan(days_ago, stress_flag=True).get_assessment().score == expected


def test_a_later_scan_without_the_flag_clears_the_stress():
    assert get_points(Scenario().add_scan(1, stress_flag=False).add_scan(5, stress_flag=True)) == {}


def test_a_treatment_marks_the_unit_protected_and_changes_neither_score_nor_level():
    assessment = Scenario(temp_c=20).add_rain(-10).add_treatment(-12).get_assessment()

    assert (assessment.protected, assessment.score, assessment.level) == (True, 75, "high")


@pytest.mark.parametrize(("missing_hours", "expected"), [(9, True), (10, False)])
def test_enough_data_needs_80_percent_of_48_hours(missing_hours, expected):
    assert Scenario().remove_weather(-20, missing_hours).get_assessment().enough_data is expected


def test_the_series_runs_from_7_days_back_to_48_hours_ahead():
    series = Scenario().evaluate_unit().risk.score_series[0]

    assert (series.first_time, series.current_index, len(series.scores)) == (shift_now(-168), 168, 217)


def test_forecast_rain_raises_the_forward_score_and_not_the_current_one():
    scores = Scenario().add_rain(2).evaluate_unit().risk.score_series[0].scores

    assert (scores[168], scores[180]) == (0, 60)


def test_the_forward_score_is_unknown_without_a_forecast():
    scores = Scenario().remove_weather(0, 120).evaluate_unit().risk.score_series[0].scores

    assert scores[168:] == (0, *[None] * 48)


def test_forecast_for_the_running_hour_does_not_count_in_the_current_score():
    scenario = Scenario().add_rain(0, hour_count=1, rain_mm=12)

    assert scenario.evaluate_unit(hours=0.1).risk.assessments[0].score == 0


def test_score_keeps_48_measured_hours_until_the_station_reports_again():
    scenario = Scenario().add_rain(-48, hour_count=48, rain_mm=10)

    assert scenario.evaluate_unit(hours=0.7).risk.assessments[0].primary_infection


def test_symptoms_dated_tomorrow_by_a_device_in_another_time_zone_count_today():
    assert Scenario().add_scouting(-1, symptoms=True).get_assessment().score == 10
