"""Invariants of the engine over generated weather and records."""

import json
from dataclasses import asdict
from datetime import UTC, date, datetime
from enum import Enum
from itertools import pairwise
from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from epidemiology.diseases import Disease
from epidemiology.inputs import Site
from epidemiology.tests.scenarios import NOW, SITE, SOUTHERN_SITE, Scenario

SITES = (
    SITE,
    SOUTHERN_SITE,
    Site(90, 0, "UTC"),
    Site(-90, 180, "Etc/GMT-12"),
    Site(0, -78, "America/Guayaquil"),
)
INGREDIENTS = ("copper", "sulphur", "metalaxyl + folpet", "difenoconazole", "fenhexamid", "orange oil")

spans = st.tuples(st.integers(-500, 110), st.integers(1, 30))
diseases = st.sampled_from(Disease)
whole_hours = st.datetimes(datetime.fromisoformat("2023-01-01"), datetime.fromisoformat("2025-01-02")).map(
    lambda time: time.replace(minute=0, second=0, microsecond=0, tzinfo=UTC)
)


@st.composite
def generate_scenarios(draw, *, anywhere=False):
    scenario = Scenario(
        now=draw(whole_hours) if anywhere else NOW,
        site=draw(st.sampled_from(SITES)) if anywhere else SITE,
        temp_c=draw(st.integers(-20, 45) if anywhere else st.integers(8, 28)),
        bbch_stage=draw(st.integers(0, 97) if anywhere else st.sampled_from((15, 57, 65, 75, 85))),
        monitored=tuple(Disease),
    )
    for span in draw(st.lists(spans, max_size=6)):
        scenario.add_dew(*span)
    for span in draw(st.lists(spans, min_size=1, max_size=8)):
        scenario.add_rain(*span, rain_mm=draw(st.floats(0.2, 60)))
    for span in draw(st.lists(spans, max_size=2)):
        scenario.remove_weather(*span)
    for hours in draw(st.lists(st.integers(-500, 0), max_size=4, unique=True)):
        area_ha = draw(st.sampled_from((2.0, 1.0)))
        scenario.add_treatment(hours, draw(st.sampled_from(INGREDIENTS)), draw(diseases), area_ha=area_ha)
    for days_ago in draw(st.lists(st.integers(0, 30), max_size=3)):
        scenario.add_scouting(days_ago, symptoms=draw(st.booleans()), disease=draw(diseases))
        scenario.add_scan(days_ago, stress_flag=draw(st.booleans()))
    return scenario


def iterate_values(value):
    if isinstance(value, dict | tuple):
        for item in value.values() if isinstance(value, dict) else value:
            yield from iterate_values(item)
    else:
        yield value


@given(generate_scenarios(), st.integers(-60, -1), st.floats(0, 50))
def test_more_rain_never_lowers_the_score(scenario, hours, extra_rain_mm):
    score = scenario.get_assessment().score

    scenario.series["rain_mm"][scenario.past_hours + hours] += extra_rain_mm

    assert scenario.get_assessment().score >= score


@given(generate_scenarios())
def test_the_order_of_the_records_never_matters(scenario):
    evaluation = scenario.evaluate_unit()

    for records in (scenario.treatments, scenario.scoutings, scenario.scans):
        records.reverse()

    assert scenario.evaluate_unit() == evaluation


@given(generate_scenarios())
def test_a_recomputation_with_its_own_events_changes_nothing(scenario):
    evaluation = scenario.evaluate_unit()

    assert scenario.store_events(evaluation.infection_events).evaluate_unit() == evaluation


@given(generate_scenarios(), generate_scenarios())
def test_event_ids_stay_unique_whatever_was_stored(earlier, later):
    events = later.store_events(earlier.get_events()).get_events()

    assert len({event.id for event in events}) == len(events)


@given(generate_scenarios())
def test_the_forecast_never_changes_the_current_assessments(scenario):
    scores = [assessment.score for assessment in scenario.evaluate_unit().risk.assessments]

    assessments = scenario.add_rain(0, 120, 200.0).evaluate_unit().risk.assessments

    assert [assessment.score for assessment in assessments] == scores


@given(generate_scenarios(), st.integers(-500, 0))
def test_another_treatment_never_removes_protection(scenario, hours):
    protected_ids = {event.id for event in scenario.get_events() if event.protected}

    events = scenario.add_treatment(hours).get_events()

    assert all(event.protected for event in events if event.id in protected_ids)


@given(generate_scenarios(anywhere=True))
def test_the_drivers_add_up_to_the_score(scenario):
    for assessment in scenario.evaluate_unit().risk.assessments:
        assert sum(driver.points for driver in assessment.driver_details) == assessment.score <= 100


@given(generate_scenarios(), diseases)
def test_the_events_of_one_disease_are_ordered_and_disjoint(scenario, disease):
    events = [event for event in scenario.get_events() if event.disease == disease]

    assert all(event.started_at < event.infected_at <= event.ended_at for event in events)
    assert all(earlier.ended_at < later.started_at for earlier, later in pairwise(events))


@given(generate_scenarios(), st.floats(0, 24))
def test_the_times_of_an_advice_lie_between_now_and_its_deadline(scenario, hours):
    risk = scenario.evaluate_unit(hours).risk
    advice, window = risk.advice, risk.advice.best_window

    window_times = [window.starts_at, window.ends_at] if window else []
    times = [
        time for time in (risk.computed_at, advice.look_again_at, *window_times, advice.deadline) if time
    ]

    assert times == sorted(times)


@given(generate_scenarios(anywhere=True))
def test_a_unit_without_any_weather_is_never_reported_as_safe(scenario):
    risk = scenario.remove_weather(-scenario.past_hours, scenario.past_hours + 120).evaluate_unit().risk

    assert risk.advice.state not in ("protected", "monitor", "no_action")
    assert not any(assessment.enough_data for assessment in risk.assessments)


@given(st.one_of(generate_scenarios(), generate_scenarios(anywhere=True)), st.floats(0, 1))
def test_results_hold_only_plain_finite_values(scenario, hours):
    results = asdict(scenario.evaluate_unit(hours))

    value_types = {type(value) for value in iterate_values(results) if not isinstance(value, Enum)}

    assert value_types <= {bool, int, float, date, datetime, UUID, type(None)}
    assert "NaN" not in json.dumps(results, default=str)
