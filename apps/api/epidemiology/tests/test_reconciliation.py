from dataclasses import replace
from datetime import UTC, datetime

import pytest

from epidemiology.diseases import Disease
from epidemiology.results.infection import EventClosure, InfectionOutcome
from epidemiology.tests.scenarios import NOW, Scenario


@pytest.fixture
def stored_event():
    return Scenario().add_rain(24).get_only_event()


def test_two_computations_give_a_new_event_the_same_id(stored_event):
    assert Scenario().add_rain(24).get_only_event(hours=0.1).id == stored_event.id


@pytest.mark.parametrize("rain_hours", [24, 20, 48, 2], ids=["same", "overlap", "24 h later", "earlier"])
def test_an_event_keeps_its_id_when_the_forecast_shifts(stored_event, rain_hours):
    assert Scenario().add_rain(rain_hours).store_events([stored_event]).get_only_event().id == stored_event.id


def test_an_event_keeps_its_first_warning_when_measured_hours_replace_it(stored_event):
    event = Scenario().add_rain(27).store_events([stored_event]).get_only_event(hours=60)

    assert (event.stage, event.first_warned_at) == ("incubating", NOW)


def test_rain_over_24_hours_later_is_another_event(stored_event):
    evaluation = Scenario().add_rain(49).store_events([stored_event]).evaluate_unit()

    assert evaluation.infection_events[0].id != stored_event.id
    assert evaluation.event_closures == (EventClosure(stored_event.id, InfectionOutcome.CANCELLED),)


def test_overlap_takes_precedence_over_a_nearer_start(stored_event):
    events = Scenario().add_rain(19, 4).add_rain(31).store_events([stored_event]).get_events()

    assert [event.id == stored_event.id for event in events] == [False, True]


def test_when_two_wet_periods_merge_one_event_is_cancelled():
    first, second = Scenario().add_rain(24).add_rain(38).get_events()

    evaluation = Scenario().add_rain(24, 24).store_events([first, second]).evaluate_unit()

    assert [event.id for event in evaluation.infection_events] == [first.id]
    assert [closure.id for closure in evaluation.event_closures] == [second.id]


def test_a_cancelled_event_reopens_when_its_rain_returns(stored_event):
    cancelled = replace(stored_event, outcome=InfectionOutcome.CANCELLED)

    event = Scenario().add_rain(26).store_events([cancelled]).get_only_event()

    assert (event.id, event.outcome) == (stored_event.id, None)


def test_a_new_event_does_not_reuse_the_id_of_one_that_moved_away(stored_event):
    moved = Scenario().add_rain(44).store_events([stored_event]).get_only_event()

    events = Scenario().add_rain(24).add_rain(44).store_events([moved]).get_events()

    assert [event.id == stored_event.id for event in events] == [False, True]


def test_events_of_different_diseases_never_match(stored_event):
    scenario = Scenario(monitored=(Disease.BLACK_ROT,)).add_rain(24).store_events([stored_event])

    assert scenario.get_only_event().id != stored_event.id


def test_a_lost_forecast_does_not_cancel_an_event(stored_event):
    assert Scenario().remove_weather(0, 120).store_events([stored_event]).evaluate_unit().event_closures == ()


def test_an_event_whose_weather_stays_unknown_expires_after_its_end(stored_event):
    evaluation = Scenario().remove_weather(0, 120).store_events([stored_event]).evaluate_unit(hours=40)

    assert evaluation.event_closures == (EventClosure(stored_event.id, InfectionOutcome.EXPIRED),)


@pytest.mark.parametrize(
    "options",
    [{"now": datetime(2025, 1, 2, tzinfo=UTC)}, {"monitored": ()}],
    ids=["new season", "unmonitored"],
)
def test_an_open_event_that_is_no_longer_followed_expires(stored_event, options):
    evaluation = Scenario(**options).store_events([stored_event]).evaluate_unit()

    assert evaluation.event_closures == (EventClosure(stored_event.id, InfectionOutcome.EXPIRED),)
