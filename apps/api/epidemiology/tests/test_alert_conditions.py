from hypothesis import assume, given
from hypothesis import strategies as st

from epidemiology.alert_conditions import describe_alert_conditions
from epidemiology.diseases import Disease
from epidemiology.tests.scenarios import Scenario, shift_now


def describe_conditions(scenario, hours=0):
    return describe_alert_conditions(scenario.analyze_weather(hours), scenario.monitored)


def changes_conditions(scenario, **running_hour_values):
    previous_conditions = describe_conditions(scenario)
    return describe_conditions(scenario.set_weather(-1, 1, **running_hour_values)) != previous_conditions


def list_alert_inputs(scenario):
    evaluation = scenario.evaluate_unit()
    return [
        *((entry.level, entry.primary_infection) for entry in evaluation.risk.assessments),
        *(status.state for status in evaluation.risk.protection),
        *(
            (
                event.disease,
                event.started_at,
                event.strength,
                event.actionable,
                event.protected,
                event.wetness_progress_pct == 100,
            )
            for event in evaluation.infection_events
            if event.started_at <= shift_now(48) and event.disease != Disease.POWDERY_MILDEW
        ),
    ]


def test_a_warmer_dry_hour_leaves_the_conditions_equal():
    assert not changes_conditions(Scenario(), air_temp_c=16.5, rel_humidity_pct=55)


def test_a_warmer_wet_hour_within_one_strength_leaves_the_conditions_equal():
    assert not changes_conditions(Scenario().add_rain(-5, 5), air_temp_c=16.5)


def test_a_temperature_that_makes_an_infection_moderate_changes_the_conditions():
    assert changes_conditions(Scenario(temp_c=14).add_rain(-7, 7), air_temp_c=16)


def test_a_temperature_that_completes_the_primary_infection_rule_changes_the_conditions():
    assert changes_conditions(Scenario(temp_c=9.9).add_rain(-30, 2), air_temp_c=13)


def test_a_humid_hour_that_raises_the_level_changes_the_conditions():
    assert changes_conditions(Scenario(temp_c=20).add_dew(-22, 9), rel_humidity_pct=91)


def test_a_humid_hour_that_raises_no_level_leaves_the_conditions_equal():
    assert not changes_conditions(Scenario(), rel_humidity_pct=91)


def test_rain_that_infects_nothing_changes_the_conditions_because_it_washes_off():
    assert changes_conditions(Scenario(), rain_mm=0.2)


def test_an_infection_that_comes_within_48_hours_changes_the_conditions():
    scenario = Scenario().add_rain(49)

    assert describe_conditions(scenario, hours=1) != describe_conditions(scenario)


def test_only_a_monitored_disease_changes_the_conditions():
    downy_scenario, powdery_scenario = (
        Scenario(monitored=(disease,)) for disease in (Disease.DOWNY_MILDEW, Disease.POWDERY_MILDEW)
    )

    assert [
        describe_conditions(scenario) != describe_conditions(scenario.set_weather(-24, 6, air_temp_c=22))
        for scenario in (downy_scenario, powdery_scenario)
    ] == [False, True]


@given(
    temp_c=st.floats(8, 27),
    rain_hour_count=st.integers(1, 14),
    rain_mm=st.floats(0, 30),
    dew_hour_count=st.integers(0, 12),
    has_symptoms=st.booleans(),
    temp_change_c=st.floats(-8, 8),
    humidity_pct=st.floats(60, 100),
)
def test_equal_conditions_give_a_unit_equal_levels_and_infections(
    temp_c, rain_hour_count, rain_mm, dew_hour_count, has_symptoms, temp_change_c, humidity_pct
):
    scenario = (
        Scenario(temp_c=temp_c, bbch_stage=71, past_days=170, monitored=tuple(Disease))
        .add_rain(-dew_hour_count - rain_hour_count, rain_hour_count, rain_mm)
        .add_dew(-dew_hour_count, dew_hour_count)
        .add_scouting(3, symptoms=has_symptoms)
        .add_treatment(-72)
    )
    expected_inputs = list_alert_inputs(scenario)

    assume(not changes_conditions(scenario, air_temp_c=temp_c + temp_change_c, rel_humidity_pct=humidity_pct))

    assert list_alert_inputs(scenario) == expected_inputs
