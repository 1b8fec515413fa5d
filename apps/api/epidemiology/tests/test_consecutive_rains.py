"""Advice when one rain removes the deposit, or the chance to spray, that the next threat needs."""

from epidemiology.diseases import Disease
from epidemiology.tests.scenarios import Scenario, shift_now


def create_sulphur_scenario():
    """Flowering vines with fresh sulphur, which 30 mm wash off between hours 30 and 40."""
    scenario = Scenario(bbch_stage=65, monitored=(Disease.POWDERY_MILDEW,))
    return scenario.add_treatment(0, "sulphur", Disease.POWDERY_MILDEW).add_rain(30, 10, 30)


def test_sulphur_is_not_advised_again_before_the_rain_that_washes_it_off():
    advice = create_sulphur_scenario().get_advice()

    assert (advice.state, advice.protected_until) == ("protected", shift_now(37))


def test_sulphur_is_advised_again_once_it_is_washed_off():
    advice = create_sulphur_scenario().get_advice(hours=37)

    assert (advice.state, advice.best_window.starts_at) == ("spray_preventive", shift_now(44))


def test_window_between_two_rains_is_preferred_to_an_earlier_one_that_is_washed_off():
    advice = Scenario().add_treatment(0).add_rain(12, 10, 25).add_rain(27).get_advice()

    assert (advice.best_window.starts_at, advice.product_class) == (shift_now(22), "protectant")


def test_rainfast_product_is_advised_if_no_hour_between_two_rains_is_fit():
    advice = Scenario().add_rain(12, 10, 25).add_rain(24).get_advice()

    assert (advice.best_window.starts_at, advice.product_class) == (shift_now(0), "rainfast")


def test_curative_deadline_without_a_window_does_not_hide_a_later_one():
    advice = Scenario().add_rain(-46).add_rain(-2).get_advice()

    assert (advice.deadline, advice.best_window.starts_at) == (shift_now(50), shift_now(8))
