import numpy as np
import pytest

from epidemiology.diseases import Disease
from epidemiology.models.black_rot import compute_daily_incubation, compute_required_wet_hours
from epidemiology.tests.scenarios import Scenario, create_array, shift_now


def create_scenario(temp_c=20, bbch_stage=73):
    return Scenario(temp_c=temp_c, bbch_stage=bbch_stage, monitored=(Disease.BLACK_ROT,))


def test_spotts_table_is_interpolated_and_excludes_other_temperatures():
    hours = compute_required_wet_hours(create_array(7, 11.5, 20, 26.5, 33))

    assert hours == pytest.approx([np.inf, 18, 7.4, 6, np.inf])


def test_incubation_takes_175_degree_days_between_6_and_24_degrees():
    days = 1 / compute_daily_incubation(create_array(16, 20, 30))

    assert days == pytest.approx([17.5, 12.5, 9.72], abs=0.005)


def test_eight_wet_hours_at_20_degrees_are_a_light_infection_with_symptoms_in_300_hours():
    event = create_scenario().add_rain(-8, 8).get_only_event()

    assert (event.strength, event.symptoms_from, event.symptoms_to) == (
        "weak",
        shift_now(300),
        shift_now(360),
    )


def test_twelve_wet_hours_at_11_and_a_half_degrees_do_not_infect():
    assert create_scenario(temp_c=11.5).add_rain(-12, 12).get_events() == ()


@pytest.mark.parametrize(
    ("wet_hours", "expected"), [(6, (30, "low")), (7, (35, "medium")), (14, (65, "high"))]
)
def test_the_level_is_medium_from_a_light_infection_and_high_from_a_severe_one(wet_hours, expected):
    assessment = create_scenario(temp_c=21).add_rain(-20, wet_hours).get_assessment(Disease.BLACK_ROT)

    assert (assessment.score, assessment.level) == expected


@pytest.mark.parametrize("bbch_stage", [9, 85])
def test_black_rot_is_quiet_outside_its_susceptible_stages(bbch_stage):
    scenario = create_scenario(bbch_stage=bbch_stage).add_rain(-20, 20)

    assert (scenario.get_assessment(Disease.BLACK_ROT).score, scenario.get_events()) == (0, ())


def test_a_dmi_cures_an_infection_for_72_hours():
    scenario = create_scenario().add_rain(-80, 16).add_treatment(-1, "difenoconazole", Disease.POWDERY_MILDEW)

    assert scenario.get_only_event().outcome == "cured"


def test_the_symptom_date_is_bounded_when_cold_stops_the_incubation():
    event = create_scenario(temp_c=2).add_rain(-8, 8, air_temp_c=20).get_only_event()

    assert event.symptoms_from == shift_now(60 * 24)
