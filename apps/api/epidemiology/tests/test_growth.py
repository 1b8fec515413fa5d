from datetime import UTC, datetime, timedelta

import pytest

from epidemiology.host import phenology
from epidemiology.inputs import GrowthObservation
from epidemiology.tests.scenarios import SOUTHERN_SITE, Scenario, create_array


def estimate_stage(stages_by_age_days, **scenario_options):
    scenario = Scenario(past_days=200, **scenario_options)
    scenario.observations = [
        GrowthObservation(scenario.now - timedelta(days=age_days), stage)
        for age_days, stage in stages_by_age_days.items()
    ]
    return scenario.evaluate_unit().risk.growth_stage


def test_development_rises_levels_off_and_falls_with_temperature():
    degree_days = phenology.compute_development_degree_days(create_array(3, 15, 21, 25, 40))

    assert degree_days.tolist() == [0, 10, 15, 12, 0]


def test_three_leaves_take_less_time_when_warm():
    days = 3 / phenology.compute_new_leaves(create_array(15, 20, 24))

    assert days == pytest.approx([13.0, 6.5, 4.7], abs=0.05)


@pytest.mark.parametrize(("age_days", "expected"), [(8, 12), (9, 13), (51, 61), (52, 65)])
def test_at_15_degrees_bbch_13_falls_on_day_9_and_65_on_day_52(age_days, expected):
    assert estimate_stage({age_days: 9}).bbch_stage == expected


def test_an_observation_stands_as_entered_for_a_week():
    stage = estimate_stage({7: 19}, temp_c=21)

    assert (stage.bbch_stage, stage.estimated) == (19, False)


def test_after_a_week_the_stage_is_estimated():
    stage = estimate_stage({8: 19}, temp_c=21)

    assert (stage.bbch_stage, stage.estimated) == (57, True)


def test_the_later_observation_wins_even_if_its_stage_is_lower():
    assert estimate_stage({1: 57, 3: 65}).bbch_stage == 57


def test_the_stage_is_estimated_backwards_from_a_first_observation():
    scenario = Scenario(bbch_stage=55).add_rain(-40 * 24).add_rain(-15 * 24)

    assert [event.bbch_stage for event in scenario.get_events()] == [14]


def test_last_seasons_stage_does_not_carry_over():
    stage = estimate_stage({150: 85}, now=datetime(2024, 1, 20, tzinfo=UTC), temp_c=5)

    assert (stage.bbch_stage, stage.susceptible, stage.estimated, stage.observed_at) == (0, False, True, None)


def test_a_southern_season_continues_through_the_new_year():
    stage = estimate_stage({30: 65}, now=datetime(2024, 1, 10, tzinfo=UTC), site=SOUTHERN_SITE)

    assert stage.bbch_stage == 75


@pytest.mark.parametrize("stages_by_age_days", [{}, {100: 0}, {100: 97}], ids=["none", "dormant", "leafless"])
def test_buds_burst_by_the_warmth_since_the_seasons_start(stages_by_age_days):
    assert estimate_stage(stages_by_age_days, now=datetime(2024, 4, 25, tzinfo=UTC), temp_c=7).bbch_stage == 9


@pytest.mark.parametrize(("month", "expected"), [(10, 91), (11, 93), (12, 97)])
def test_an_unobserved_vine_loses_its_leaves_in_november(month, expected):
    assert estimate_stage({60: 89}, now=datetime(2024, month, 15, tzinfo=UTC)).bbch_stage == expected


def test_observed_leaf_fall_is_not_undone_by_the_estimate():
    assert estimate_stage({10: 95}, now=datetime(2024, 10, 25, tzinfo=UTC)).bbch_stage == 95


def test_vines_that_shoot_in_november_keep_growing():
    assert estimate_stage({10: 15}, now=datetime(2024, 11, 20, tzinfo=UTC)).bbch_stage == 53


@pytest.mark.parametrize(("month", "day", "expected"), [(2, 27, False), (3, 2, True)])
def test_a_mild_winter_does_not_burst_buds_before_march(month, day, expected):
    assert estimate_stage({}, now=datetime(2024, month, day, tzinfo=UTC), temp_c=14).susceptible is expected


def test_dormancy_entered_in_autumn_lasts_to_the_end_of_the_season():
    assert not estimate_stage({30: 0}, now=datetime(2024, 12, 20, tzinfo=UTC)).susceptible
