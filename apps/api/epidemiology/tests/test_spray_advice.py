from datetime import UTC, datetime

import pytest

from epidemiology.diseases import DEFAULT_MONITORED_DISEASES, Disease
from epidemiology.symptom_forecast import SymptomForecast, SymptomLevel, SymptomModelName
from epidemiology.tests.scenarios import NOW, Scenario, shift_now


@pytest.fixture(autouse=True)
def set_symptom_forecast(monkeypatch):
    """Replaces the trained model, so that retraining it changes no scenario."""

    def set_forecast(probability, level):
        forecast = SymptomForecast(probability, level, (), SymptomModelName.WEATHER_ONLY)
        monkeypatch.setattr("epidemiology.engine.forecast_symptoms", lambda *_: forecast)

    set_forecast(0.01, SymptomLevel.UNLIKELY)
    return set_forecast


def get_reason_codes(advice):
    return [reason.code for reason in advice.reasons]


def test_a_dry_month_advises_no_spray():
    scenario = Scenario(temp_c=22, bbch_stage=75)

    assert {scenario.get_advice(hours=-24 * day).state for day in range(30)} == {"no_action"}


def test_a_dormant_vine_in_a_mild_wet_january_needs_nothing():
    scenario = Scenario(
        now=datetime(2024, 1, 20, tzinfo=UTC), temp_c=12, bbch_stage=0, monitored=tuple(Disease)
    )

    evaluation = scenario.add_rain(-30, 20, 25.0).add_rain(12, 20, 25.0).evaluate_unit()

    assert (evaluation.risk.advice.state, evaluation.infection_events) == ("dormant", ())


def test_a_forecast_infection_on_untreated_vines_asks_for_a_preventive_spray():
    evaluation = Scenario().add_rain(14, 10, 14.0).evaluate_unit()
    advice = evaluation.risk.advice

    assert (advice.state, advice.deadline, advice.product_class) == (
        "spray_preventive",
        shift_now(14),
        "protectant",
    )
    assert get_reason_codes(advice) == ["infection_forecast", "not_treated"]
    assert (advice.reasons[0].rain_mm, advice.event_id) == (14.0, evaluation.infection_events[0].id)


def test_the_advice_says_when_the_last_spray_ran_out():
    reason = Scenario().add_treatment(-15 * 24).add_rain(14).get_advice().reasons[1]

    assert (reason.code, reason.limit, reason.time) == ("protection_ended", "time", shift_now(-5 * 24))


def test_copper_followed_by_40_mm_is_advised_again_before_the_next_rain():
    advice = Scenario().add_treatment(-96).add_rain(-72, 10, 40.0).add_rain(24).get_advice()

    assert (advice.state, advice.reasons[1].limit, advice.reasons[1].rain_mm) == (
        "spray_preventive",
        "rain",
        40,
    )


def test_protection_that_ends_before_the_rain_is_renewed():
    advice = Scenario().add_treatment(-230).add_rain(24).get_advice()

    assert (advice.state, advice.reasons[1].code) == ("spray_preventive", "protection_ending")


def test_heavy_rain_asks_for_a_rainfast_product():
    assert Scenario().add_rain(14, 10, 35.0).get_advice().product_class == "rainfast"


def test_logging_the_advised_spray_makes_the_unit_protected():
    advice = Scenario().add_rain(14).add_treatment(0).get_advice()

    assert (advice.state, advice.protected_until, advice.protection_limit) == (
        "protected",
        shift_now(240),
        "time",
    )
    assert get_reason_codes(advice) == ["protection_holds", "infection_covered"]


def test_an_infection_whose_window_is_over_48_hours_away_is_monitored():
    advice = Scenario().add_rain(80).get_advice()

    assert (advice.state, advice.look_again_at) == ("monitor", shift_now(20))


def test_a_weak_infection_is_monitored():
    advice = Scenario().add_rain(10, 4).get_advice()

    assert (advice.state, get_reason_codes(advice)) == ("monitor", ["infection_minor"])


def test_an_infection_in_progress_asks_for_a_curative_spray_after_the_rain():
    advice = Scenario().add_rain(-2).get_advice()

    assert (advice.state, advice.deadline, advice.best_window.starts_at) == (
        "spray_curative",
        shift_now(50),
        shift_now(8),
    )
    assert (advice.reasons[0].code, advice.reasons[0].percent) == ("infection_in_progress", 60)


def test_curative_advice_says_what_to_do_without_a_curative_product():
    advice = Scenario().add_rain(-24).get_advice()

    assert advice.product_class == "curative"
    assert get_reason_codes(advice) == ["infection_curable", "not_treated", "curative_fallback"]


@pytest.mark.parametrize(
    ("ingredient", "expected"), [("copper", "spray_curative"), ("metalaxyl", "protected")]
)
def test_only_a_curative_ingredient_ends_the_curative_advice(ingredient, expected):
    assert Scenario().add_rain(-24).add_treatment(0, ingredient).get_advice().state == expected


def test_preventive_advice_comes_first_and_mentions_a_curable_infection():
    advice = Scenario().add_rain(-24).add_rain(14).get_advice()

    assert (advice.state, advice.reasons[-1].code) == ("spray_preventive", "infection_curable")


def test_after_the_curative_window_the_advice_says_when_to_look_for_symptoms():
    advice = Scenario(temp_c=20).add_rain(-67).get_advice()

    assert (advice.state, advice.look_again_at, advice.reasons[0].percent) == ("monitor", shift_now(64), 50)


def test_protected_advice_still_mentions_an_incubating_infection():
    advice = Scenario().add_rain(-96).add_treatment(-1).get_advice()

    assert get_reason_codes(advice) == ["protection_holds", "infection_incubating"]


def test_due_oil_spots_ask_for_a_scouting():
    advice = Scenario(temp_c=20).add_rain(-144).get_advice()

    assert (advice.state, advice.look_again_at) == ("scouting_due", NOW)
    assert get_reason_codes(advice) == ["symptoms_due", "not_scouted"]


@pytest.mark.parametrize(("days_ago", "expected"), [(0, "no_action"), (6, "monitor"), (7, "scouting_due")])
def test_a_scouting_is_asked_for_at_most_weekly(days_ago, expected):
    scenario = Scenario(temp_c=20).add_rain(-144).add_scouting(days_ago, symptoms=False)

    assert scenario.get_advice().state == expected


def test_scouting_waits_for_the_re_entry_interval():
    advice = Scenario(temp_c=20).add_rain(-144).add_treatment(-2, re_entry_hours=24).get_advice()

    assert (advice.state, advice.look_again_at, advice.re_entry_until) == (
        "scouting_due",
        shift_now(22),
        shift_now(22),
    )


@pytest.mark.parametrize(
    ("level", "expected"), [(SymptomLevel.POSSIBLE, "no_action"), (SymptomLevel.ELEVATED, "scouting_due")]
)
def test_the_symptom_forecast_prompts_a_scouting_and_never_a_spray(set_symptom_forecast, level, expected):
    set_symptom_forecast(0.2, level)

    assert Scenario().get_advice().state == expected


def test_there_is_no_symptom_forecast_once_symptoms_were_found():
    assert Scenario().add_scouting(30, symptoms=True).evaluate_unit().risk.symptom_forecast is None


def test_there_is_no_symptom_forecast_for_dormant_vines():
    assert Scenario(bbch_stage=0).evaluate_unit().risk.symptom_forecast is None


@pytest.mark.parametrize(
    ("hours", "hour_count", "expected"),
    [(-24, 24, ("past_weather",)), (-3, 123, ("forecast",)), (-72, 192, ("past_weather", "forecast"))],
)
def test_missing_weather_is_named_and_never_reported_as_safe(hours, hour_count, expected):
    advice = Scenario().add_treatment(-1).remove_weather(hours, hour_count).get_advice()

    assert (advice.state, advice.missing_data) == ("insufficient_data", expected)


def test_missing_past_weather_does_not_hide_a_forecast_infection():
    advice = Scenario().remove_weather(-48, 48).add_rain(14).get_advice()

    assert (advice.state, advice.missing_data) == ("spray_preventive", ("past_weather",))


def test_a_high_score_without_an_infection_is_monitored():
    advice = Scenario(temp_c=20).add_rain(-5, 1, 12.0).add_scan(1, stress_flag=True).get_advice()

    assert (advice.state, advice.reasons[0].code, advice.reasons[0].score) == (
        "monitor",
        "score_elevated",
        72,
    )


def test_the_advice_names_every_monitored_disease_that_needs_the_spray():
    advice = Scenario(temp_c=20, bbch_stage=65, monitored=tuple(Disease)).add_rain(14, 16).get_advice()

    assert advice.diseases == ("downy_mildew", "powdery_mildew", "botrytis", "black_rot")
    assert advice.deadline == shift_now(14)


def test_a_disease_that_is_protected_against_is_left_out_of_the_spray():
    scenario = Scenario(bbch_stage=65, monitored=DEFAULT_MONITORED_DISEASES).add_rain(14)

    assert scenario.add_treatment(-1, "sulphur").get_advice().diseases == ("downy_mildew",)


def test_protection_against_one_disease_does_not_hide_a_threat_from_another():
    scenario = Scenario(monitored=DEFAULT_MONITORED_DISEASES).add_treatment(-1, "sulphur").add_rain(100)

    advice = scenario.get_advice()

    assert (advice.state, advice.diseases) == ("monitor", ("downy_mildew",))
