import pytest

from epidemiology.diseases import Disease
from epidemiology.tests.scenarios import NOW, Scenario, shift_now


def create_infection(hours):
    """Rain from `hours` that infects 3 hours later; oil spots follow 128 to 166 hours after that."""
    return Scenario(temp_c=20, bbch_stage=75).add_rain(hours)


@pytest.mark.parametrize(
    ("rain_hours", "expected"),
    [(1, "forecast"), (-2, "in_progress"), (-3, "incubating"), (-130, "incubating"), (-131, "symptoms_due")],
)
def test_an_event_passes_through_its_stages(rain_hours, expected):
    event = create_infection(rain_hours).get_only_event()

    assert (event.stage, event.outcome) == (expected, None)


def test_two_wet_hours_at_18_degrees_are_72_percent_of_an_infection():
    event = Scenario(temp_c=18).add_rain(-2).get_only_event()

    assert (event.wetness_progress_pct, event.infected_at) == (72, shift_now(1))


def test_a_shower_that_the_forecast_missed_is_followed_while_the_leaves_are_wet():
    event = Scenario(temp_c=18).add_rain(-2, 2).get_only_event()

    assert (event.stage, event.wetness_progress_pct, event.infected_at) == ("in_progress", 72, shift_now(1))


def test_drying_cancels_an_infection_in_progress():
    scenario = Scenario(temp_c=18).add_rain(-2, 2)

    closures = scenario.store_events(scenario.get_events()).evaluate_unit(hours=1).event_closures

    assert [closure.outcome for closure in closures] == ["cancelled"]


def test_incubation_advances_through_dry_days_with_a_low_score():
    scenario = create_infection(-67)

    assert (scenario.get_only_event().incubation_pct, scenario.get_assessment().level) == (50, "low")


def test_the_symptom_range_is_extrapolated_beyond_the_forecast():
    event = create_infection(-3).get_only_event()

    assert (event.symptoms_from, event.symptoms_to) == (shift_now(128), shift_now(166))


def test_incubation_continues_through_an_outage():
    assert create_infection(-67).remove_weather(-40, 160).get_only_event().incubation_pct == 50


def test_a_humid_night_after_the_oil_spots_makes_an_event_sporulate():
    event = create_infection(-168).add_dew(-11, 4).get_only_event()

    assert (event.stage, event.sporulation_at) == ("sporulating", shift_now(-7))


def test_an_unscouted_event_expires_14_days_after_its_latest_symptom_date():
    event = create_infection(-510).get_only_event()

    assert (event.outcome, event.outcome_at) == ("expired", shift_now(-5))


def test_a_protected_forecast_event_stays_open():
    event = create_infection(12).add_treatment(-1).get_only_event()

    assert (event.stage, event.protected, event.outcome) == ("forecast", True, None)


def test_protection_at_the_start_blocks_an_event():
    event = create_infection(-24).add_treatment(-30).get_only_event()

    assert (event.outcome, event.symptoms_from) == ("blocked", None)


def test_the_deposit_covers_the_rain_that_washes_it_off_but_not_the_next():
    scenario = Scenario().add_treatment(-80).add_rain(-72, 10, 40.0).add_rain(-24)

    assert [event.protected for event in scenario.get_events()] == [True, False]


@pytest.mark.parametrize("ingredient", ["copper", "folpet", "an unknown ingredient"])
def test_a_protectant_after_an_infection_cures_nothing(ingredient):
    event = create_infection(-24).add_treatment(-10, ingredient).get_only_event()

    assert (event.stage, event.outcome) == ("incubating", None)


@pytest.mark.parametrize(
    ("ingredient", "delay_hours", "expected"),
    [
        ("metalaxyl", 48, "cured"),
        ("metalaxyl", 49, None),
        ("mandipropamid", 24, "cured"),
        ("mandipropamid", 25, None),
    ],
)
def test_a_curative_ingredient_cures_inside_its_own_window(ingredient, delay_hours, expected):
    scenario = Scenario(temp_c=15).add_rain(-64).add_treatment(-60 + delay_hours, ingredient)

    assert scenario.get_only_event().outcome == expected


def test_warm_weather_shortens_the_curative_window():
    assert Scenario(temp_c=24).add_rain(-3).get_only_event().curative_deadline == shift_now(32)


def test_a_curative_spray_on_half_the_unit_cures_nothing():
    assert create_infection(-24).add_treatment(-2, "metalaxyl", area_ha=1.0).get_only_event().outcome is None


@pytest.mark.parametrize(("symptoms", "expected"), [(True, "confirmed"), (False, "symptoms_absent")])
def test_a_scouting_settles_an_event_that_was_due(symptoms, expected):
    assert create_infection(-168).add_scouting(0, symptoms=symptoms).get_only_event().outcome == expected


@pytest.mark.parametrize("symptoms", [True, False])
def test_a_scouting_early_in_the_incubation_settles_nothing(symptoms):
    assert create_infection(-48).add_scouting(0, symptoms=symptoms).get_only_event().outcome is None


@pytest.mark.parametrize(("symptoms", "expected"), [(True, "confirmed"), (False, None)])
def test_late_in_the_incubation_a_scouting_can_confirm_but_not_clear(symptoms, expected):
    assert create_infection(-100).add_scouting(0, symptoms=symptoms).get_only_event().outcome == expected


def test_symptoms_found_later_overrule_a_clean_scouting():
    scenario = create_infection(-240).add_scouting(3, symptoms=False).add_scouting(0, symptoms=True)

    assert scenario.get_only_event().outcome == "confirmed"


def test_a_scouting_for_another_disease_settles_nothing():
    scenario = create_infection(-168).add_scouting(0, symptoms=False, disease=Disease.POWDERY_MILDEW)

    assert scenario.get_only_event().outcome is None


def test_a_clean_scouting_stops_the_secondary_cycle():
    assert len(create_infection(-168).add_scouting(0, symptoms=False).add_dew(13, 8).get_events()) == 1


@pytest.mark.parametrize(("rain_hours", "expected"), [(49, None), (48, NOW), (-2, NOW), (-3, None)])
def test_a_warning_is_recorded_from_48_hours_ahead_until_the_infection(rain_hours, expected):
    assert create_infection(rain_hours).get_only_event().first_warned_at == expected
