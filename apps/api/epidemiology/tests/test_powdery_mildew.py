import pytest

from epidemiology.diseases import Disease
from epidemiology.models.powdery_mildew import (
    ConidialDay,
    compute_ascospore_severity,
    compute_conidial_indices,
)
from epidemiology.tests.scenarios import NOW, Scenario, create_array, shift_now

FAVOURABLE = ConidialDay(is_favourable=True)
FAVOURABLE_HOT = ConidialDay(is_favourable=True, is_hot=True)
ADVERSE = ConidialDay(is_favourable=False)
ADVERSE_HOT = ConidialDay(is_favourable=False, is_hot=True)
UNKNOWN = ConidialDay(is_favourable=False, is_known=False)


def create_scenario(**options):
    return Scenario(monitored=(Disease.POWDERY_MILDEW,), **options)


def get_index(scenario):
    return scenario.get_assessment(Disease.POWDERY_MILDEW).score


def test_the_index_resets_until_three_consecutive_favourable_days():
    days = [FAVOURABLE, FAVOURABLE, ADVERSE, FAVOURABLE, FAVOURABLE, FAVOURABLE]

    assert compute_conidial_indices(days) == [20, 40, 0, 20, 40, 60]


def test_after_onset_heat_and_adverse_days_subtract_ten():
    days = [*[FAVOURABLE] * 4, FAVOURABLE_HOT, ADVERSE_HOT, FAVOURABLE, FAVOURABLE]

    assert compute_conidial_indices(days)[3:] == [80, 90, 80, 100, 100]


def test_the_three_day_condition_is_not_applied_twice():
    days = [*[FAVOURABLE] * 3, *[ADVERSE] * 7, FAVOURABLE, ADVERSE]

    assert compute_conidial_indices(days)[-4:] == [0, 0, 20, 10]


def test_an_unknown_day_holds_the_index():
    assert compute_conidial_indices([FAVOURABLE, UNKNOWN, FAVOURABLE]) == [20, 20, 40]


@pytest.mark.parametrize(
    ("temps_c", "expected"),
    [([22] * 6, 20), ([22] * 5, 0), ([25] * 4 + [32] + [25] * 4, 0)],
    ids=["six hours", "five hours", "split by midday heat"],
)
def test_a_favourable_day_needs_six_continuous_hours(temps_c, expected):
    assert get_index(create_scenario().set_weather(-24, len(temps_c), air_temp_c=temps_c)) == expected


def test_hours_either_side_of_local_midnight_do_not_add_up():
    assert get_index(create_scenario().set_weather(-38, 8, air_temp_c=22)) == 0


@pytest.mark.parametrize(
    ("day_count", "expected"), [(1, (20, "low")), (2, (40, "medium")), (3, (60, "high"))]
)
def test_the_level_follows_the_published_thresholds(day_count, expected):
    scenario = create_scenario().set_weather(-24 * day_count, 24 * day_count, air_temp_c=24)

    assessment = scenario.get_assessment(Disease.POWDERY_MILDEW)

    assert (assessment.score, assessment.level) == expected


@pytest.mark.parametrize(("bbch_stage", "expected"), [(5, 0), (75, 100), (85, 0)])
def test_the_index_is_quiet_outside_the_susceptible_stages(bbch_stage, expected):
    assert get_index(create_scenario(temp_c=24, bbch_stage=bbch_stage)) == expected


def test_ascospore_severity_follows_the_wetness_table():
    severities = compute_ascospore_severity(
        create_array(3, 6, 8, 12, 9, 30), create_array(20, 20, 20, 20, 10, 6)
    )

    assert severities.tolist() == [0.5, 1, 2, 3, 1, 0]


def test_spring_rain_causes_an_ascospore_infection():
    event = create_scenario(bbch_stage=15).add_rain(-24).get_only_event()

    assert (event.paths, event.strength, event.infected_at) == (("ascospore",), "moderate", shift_now(-17))
    assert (event.symptoms_from, event.symptoms_to) == (shift_now(151), shift_now(223))


@pytest.mark.parametrize(("bbch_stage", "rain_mm"), [(15, 2.0), (75, 10.0)], ids=["light rain", "summer"])
def test_ascospores_need_spring_and_two_and_a_half_mm(bbch_stage, rain_mm):
    assert create_scenario(bbch_stage=bbch_stage).add_rain(-24, 10, rain_mm).get_events() == ()


@pytest.mark.parametrize(
    ("bbch_stage", "expected"), [(15, "growth_stage"), (55, "low_index"), (65, "actionable")]
)
def test_an_ascospore_infection_is_actionable_only_under_pressure(bbch_stage, expected):
    assert create_scenario(bbch_stage=bbch_stage).add_rain(14).get_only_event().actionability == expected


@pytest.mark.parametrize(
    ("bbch_stage", "temp_c", "expected"),
    [
        (53, 24, ("spray_preventive", "powdery_index_high")),
        (79, 24, ("spray_preventive", "powdery_index_high")),
        (65, 15, ("spray_preventive", "powdery_at_flowering")),
        (55, 15, ("no_action", "no_infection_forecast")),
        (15, 24, ("monitor", "score_elevated")),
        (81, 24, ("monitor", "score_elevated")),
    ],
)
def test_dry_weather_needs_a_spray_at_flowering_or_a_high_index_on_young_bunches(
    bbch_stage, temp_c, expected
):
    advice = create_scenario(temp_c=temp_c, bbch_stage=bbch_stage).get_advice()

    assert (advice.state, advice.reasons[0].code) == expected


def test_pressure_that_has_begun_is_sprayed_at_the_first_chance():
    advice = create_scenario(temp_c=24, bbch_stage=75).get_advice()

    assert (advice.deadline, advice.best_window.starts_at, advice.best_window.ends_at) == (
        None,
        NOW,
        shift_now(11),
    )


def test_sulphur_protects_against_a_high_index():
    assert (
        create_scenario(temp_c=24, bbch_stage=75).add_treatment(-24, "sulphur").get_advice().state
        == "protected"
    )


def test_sulphur_is_renewed_before_it_runs_out_under_pressure():
    advice = create_scenario(temp_c=24, bbch_stage=75).add_treatment(-200, "sulphur").get_advice()

    assert (advice.state, advice.deadline, advice.best_window.starts_at) == (
        "spray_preventive",
        shift_now(40),
        shift_now(20),
    )
