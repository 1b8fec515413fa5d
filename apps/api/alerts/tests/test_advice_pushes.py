import pytest

from alerts.advice_pushes import AdviceHistory, decide_advice_push
from alerts.tests.factories import build_advice, get_time

TIME_ZONE = "Europe/Rome"  # Hour 0 is 10:00 there.


def list_push_hours(states_by_hour):
    history, push_hours = AdviceHistory(), []
    for hour, state in states_by_hour.items():
        decision = decide_advice_push(history, build_advice(state), get_time(hour), TIME_ZONE)
        history = decision.history
        if decision.is_push_due:
            push_hours.append(hour)
    return push_hours


def test_standing_spray_advice_is_repeated_after_72_hours():
    assert list_push_hours(dict.fromkeys([0, 1, 71, 72, 73], "spray_preventive")) == [0, 72]


def test_spray_advice_that_comes_and_goes_with_the_forecast_is_pushed_once():
    assert list_push_hours({0: "spray_preventive", 1: "monitor", 2: "spray_preventive"}) == [0]


@pytest.mark.parametrize("state", ["spray_preventive", "spray_curative", "scouting_due"])
def test_advice_that_arises_at_night_is_pushed_at_6(state):
    assert list_push_hours({0: "monitor"} | dict.fromkeys([12, 19, 20, 21], state)) == [20]


def test_spray_advice_after_a_wash_off_is_new():
    assert list_push_hours({0: "spray_preventive", 5: "protected", 30: "spray_preventive"}) == [0, 30]


def test_curative_advice_after_preventive_advice_is_new():
    assert list_push_hours({0: "spray_preventive", 20: "spray_curative", 21: "spray_curative"}) == [0, 20]


def test_standing_scouting_advice_is_pushed_once():
    assert list_push_hours({0: "monitor", 1: "scouting_due", 2: "scouting_due", 300: "scouting_due"}) == [1]


def test_scouting_advice_interrupted_by_other_advice_is_not_repeated_within_a_week():
    assert list_push_hours({0: "monitor", 1: "scouting_due", 2: "protected", 50: "scouting_due"}) == [1]


def test_scouting_advice_from_a_new_units_backfill_is_not_pushed():
    assert list_push_hours({0: "scouting_due", 1: "scouting_due"}) == []


@pytest.mark.parametrize("state", ["dormant", "insufficient_data", "protected", "monitor", "no_action"])
def test_advice_without_an_action_is_not_pushed(state):
    assert list_push_hours({0: "spray_preventive", 100: state}) == [0]


@pytest.mark.parametrize(
    ("deadline_offset_hours", "window_offset_hours", "is_push_due"),
    [(58, 46, False), (48, 36, True), (70, 24, True), (70, None, False)],
)
def test_spray_advice_waits_for_its_alert_unless_the_window_is_within_a_day(
    deadline_offset_hours, window_offset_hours, is_push_due
):
    advice = build_advice("spray_preventive", deadline_offset_hours, window_offset_hours)

    assert decide_advice_push(AdviceHistory(), advice, get_time(0), TIME_ZONE).is_push_due == is_push_due
