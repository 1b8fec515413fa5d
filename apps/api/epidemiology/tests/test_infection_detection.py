from datetime import UTC, datetime

import pytest

from epidemiology.diseases import Disease
from epidemiology.tests.scenarios import NOW, Scenario, shift_now

# Dew from 21:00 UTC sporulates at 01:00, and leaves four more wet hours.
NIGHT_DEW = (13, 8)


def create_moist_season():
    """A season whose oospores are past dormancy; a cohort germinates 57 hours after each rain."""
    return Scenario(temp_c=20, past_days=170).set_weather(
        -170 * 24, 175 * 24, rel_humidity_pct=85, leaf_wetness_min=0
    )


def test_splash_rain_and_50_degree_hours_infect():
    event = Scenario().add_rain(-10, 4, 4.0, air_temp_c=[14, 13, 13, 12]).get_only_event()

    assert (event.paths, event.strength, event.degree_hours) == (("rain_splash",), "weak", 52)
    assert (event.started_at, event.infected_at, event.ended_at) == (
        shift_now(-10),
        shift_now(-6),
        shift_now(-6),
    )


def test_drying_before_50_degree_hours_prevents_infection():
    assert Scenario(temp_c=18).add_rain(-10, 2).get_events() == ()


def test_under_two_and_a_half_mm_splash_no_oospores():
    assert Scenario().add_rain(-24, 10, 2.4).get_events() == ()


def test_an_infection_does_not_complete_before_its_splash_rain():
    assert Scenario().add_dew(-24, 8).add_rain(-16, 2, 3.0).get_only_event().infected_at == shift_now(-14)


@pytest.mark.parametrize("temp_c", [2, 30])
def test_wetness_outside_3_to_29_degrees_does_not_infect(temp_c):
    assert Scenario(temp_c=temp_c).add_rain(-48, 40).get_events() == ()


@pytest.mark.parametrize(("bbch_stage", "expected"), [(0, 0), (9, 0), (11, 1), (91, 1), (93, 0)])
def test_only_vines_with_leaves_are_infected(bbch_stage, expected):
    assert len(Scenario(bbch_stage=bbch_stage).add_rain(-24).get_events()) == expected


@pytest.mark.parametrize(
    ("wet_hours", "expected"), [(5, "weak"), (6, "moderate"), (11, "moderate"), (12, "strong")]
)
def test_strength_follows_the_degree_hours(wet_hours, expected):
    assert Scenario(temp_c=18).add_rain(-24, wet_hours).get_only_event().strength == expected


def test_several_showers_in_one_wet_period_are_one_event():
    event = Scenario().add_dew(-30, 24).add_rain(-30, 4, 6.0).add_rain(-15, 4, 8.0).get_only_event()

    assert (event.rain_mm, event.wet_hours, event.mean_temp_c) == (14.0, 24, 15.0)


def test_an_oospore_cohort_infects_with_less_than_splash_rain():
    event = create_moist_season().add_rain(-96, 1, 1.0).add_rain(-24, 4, 1.0).get_only_event()

    assert (event.paths, event.strength, event.infected_at) == (("oospore_cohort",), "weak", shift_now(-21))


def test_agreement_of_both_primary_paths_raises_the_grade():
    event = create_moist_season().add_rain(-96, 1, 1.0).add_rain(-24, 4, 4.0).get_only_event()

    assert (event.paths, event.strength) == (("rain_splash", "oospore_cohort"), "moderate")


@pytest.mark.parametrize("first_rain_hours", [-48, -400], ids=["not germinated", "sporangia dead"])
def test_a_cohort_without_living_sporangia_does_not_infect(first_rain_hours):
    assert create_moist_season().add_rain(first_rain_hours, 1, 1.0).add_rain(-24, 4, 1.0).get_events() == ()


def test_zoospores_released_by_dew_die_before_the_next_rain():
    scenario = create_moist_season().add_rain(-96, 1, 1.0).add_dew(-32, 2, leaf_wetness_min=60)

    assert scenario.add_rain(-24, 4, 1.0).get_events() == ()


def test_cohorts_need_the_weather_since_the_seasons_start():
    scenario = create_moist_season().remove_weather(-170 * 24, 80 * 24)

    assert scenario.add_rain(-96, 1, 1.0).add_rain(-24, 4, 1.0).get_events() == ()


def test_immature_oospores_do_not_suppress_an_event():
    scenario = Scenario(now=datetime(2024, 4, 20, tzinfo=UTC), temp_c=8, bbch_stage=13, past_days=120)

    evaluation = scenario.add_rain(-24, 15).evaluate_unit()

    assert (evaluation.risk.oospore_maturity.maturity_pct, len(evaluation.infection_events)) == (0, 1)


def test_dew_without_a_lesion_does_not_infect():
    assert Scenario(temp_c=16).add_dew(*NIGHT_DEW).get_events() == ()


def test_dew_after_sporulation_spreads_scouted_lesions():
    event = Scenario(temp_c=16).add_scouting(2, symptoms=True).add_dew(*NIGHT_DEW).get_only_event()

    assert (event.paths, event.strength, event.infected_at) == (("secondary",), "weak", shift_now(21))


def test_dew_spreads_the_lesions_of_an_earlier_event():
    events = Scenario(temp_c=20).add_rain(-7 * 24).add_dew(*NIGHT_DEW).get_events()

    assert [event.paths for event in events] == [("rain_splash",), ("secondary",)]


def test_an_incubating_event_is_no_source_of_spores():
    assert len(Scenario(temp_c=20).add_rain(-3 * 24).add_dew(*NIGHT_DEW).get_events()) == 1


@pytest.mark.parametrize(("dew_hours", "expected"), [(24, 1), (96, 0)], ids=["alive", "dead"])
def test_sporangia_of_an_earlier_night_infect_while_they_live(dew_hours, expected):
    scenario = Scenario(temp_c=20).add_scouting(2, symptoms=True).add_dew(-11, 4)

    assert len(scenario.add_dew(dew_hours, 4).get_events()) == expected


@pytest.mark.parametrize(
    ("treatment_hours", "ingredient", "expected"), [(-175, "copper", "blocked"), (-150, "metalaxyl", "cured")]
)
def test_a_blocked_or_cured_event_starts_no_secondary_cycle(treatment_hours, ingredient, expected):
    scenario = (
        Scenario(temp_c=20).add_rain(-168).add_dew(*NIGHT_DEW).add_treatment(treatment_hours, ingredient)
    )

    assert [event.outcome for event in scenario.get_events()] == [expected]


@pytest.mark.parametrize(
    ("bbch_stage", "wet_hours", "expected"),
    [
        (55, 7, "actionable"),
        (55, 5, "too_weak"),
        (65, 5, "actionable"),
        (85, 7, "actionable"),
        (89, 20, "growth_stage"),
    ],
)
def test_actionability_depends_on_strength_and_stage(bbch_stage, wet_hours, expected):
    assert Scenario(bbch_stage=bbch_stage).add_rain(24, wet_hours).get_only_event().actionability == expected


@pytest.mark.parametrize(("days_ago", "expected"), [(20, "actionable"), (25, "too_little_rain")])
def test_a_dew_event_is_actionable_only_with_symptoms_found_in_21_days(days_ago, expected):
    scenario = Scenario(temp_c=20).add_rain(-168).add_dew(13, 10).add_scouting(days_ago, symptoms=True)

    assert scenario.get_events()[-1].actionability == expected


def test_an_event_says_when_its_wetness_was_estimated():
    scenario = (
        Scenario().add_dew(-48, 8).add_rain(-48, 2).add_dew(-24, 8, leaf_wetness_min=60).add_rain(-24, 2)
    )

    assert [event.wetness_estimated for event in scenario.get_events()] == [True, False]


def test_a_blocked_gauge_uses_the_forecasts_rain_and_says_so():
    event = Scenario().add_dew(-24, 10, substitute_rain_mm=1.2).get_only_event()

    assert (event.rain_mm, event.rain_substituted, event.actionable) == (12.0, True, True)


def test_events_that_ended_over_48_hours_before_the_unit_was_created_are_marked():
    scenario = Scenario().add_rain(-96).add_rain(-58)
    scenario.created_at = NOW

    assert [event.predates_unit for event in scenario.get_events()] == [True, False]


def test_only_monitored_diseases_have_events():
    scenario = Scenario(temp_c=20, bbch_stage=65, monitored=(Disease.BOTRYTIS,)).add_rain(-24, 16)

    assert [event.disease for event in scenario.get_events()] == ["botrytis"]


def test_a_cold_wet_week_is_not_extended_beyond_the_forecast():
    scenario = Scenario(temp_c=2).add_rain(-168, 168, rain_mm=40).set_weather(-7, 7, air_temp_c=4)

    assert scenario.get_events() == ()


def test_the_first_wet_minutes_of_an_hour_do_not_weaken_a_running_infection():
    scenario = Scenario().add_rain(-5, 5).add_dew(0, 2).set_weather(0, 1, leaf_wetness_min=10)

    assert scenario.get_only_event(hours=10 / 60).strength == "moderate"


def test_the_first_wet_minutes_of_an_hour_do_not_strengthen_an_infection_before_a_dry_forecast():
    scenario = Scenario().add_rain(-6, 6).set_weather(0, 1, leaf_wetness_min=5)

    assert scenario.get_only_event(hours=5 / 60).strength == "weak"


def test_a_wet_period_that_outlasts_the_incubation_spreads_its_own_lesions():
    scenario = Scenario(temp_c=23, past_days=20).add_rain(-192, 168, rain_mm=60)

    assert scenario.get_only_event().paths == ("rain_splash", "secondary")
