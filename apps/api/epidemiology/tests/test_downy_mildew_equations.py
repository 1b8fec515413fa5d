"""The published equations against values computed by hand."""

from datetime import UTC, date, datetime

import numpy as np
import pytest

from epidemiology.arrays import CumulativeSeries
from epidemiology.models.downy_mildew import cohorts, incubation, oospores, survival
from epidemiology.models.downy_mildew.sporulation import find_sporulations
from epidemiology.tests.scenarios import SOUTHERN_SITE, Scenario, create_array


def find_sporulation_hours(scenario):
    """Return the completion and the death of each batch, in hours from now."""
    weather = scenario.analyze_weather().weather
    _, completed_offsets, death_offsets = find_sporulations(weather)
    return list(zip(completed_offsets - weather.now_offset, death_offsets - weather.now_offset, strict=True))


def test_vapour_pressure_deficit_follows_the_magnus_formula():
    deficits = oospores.compute_vapour_pressure_deficit_hpa(
        create_array(10, 20, 20), create_array(80, 85, 70)
    )

    assert deficits == pytest.approx([2.45, 3.50, 7.00], abs=0.005)


def test_germination_is_faster_when_warm():
    hours = oospores.compute_germination_hours(create_array(10, 15, 20))

    assert hours == pytest.approx([430.8, 178.0, 56.5], abs=0.05)


@pytest.mark.parametrize(("hydrothermal_time", "expected"), [(1.3, 0.029), (4.0, 0.545), (8.6, 0.970)])
def test_dormancy_breaks_with_hydrothermal_time(hydrothermal_time, expected):
    assert oospores.compute_share_past_dormancy(hydrothermal_time) == pytest.approx(expected, abs=0.0005)


@pytest.mark.parametrize(("temp_c", "required_hours"), [(10, 2.56), (15, 1.33), (20, 0.96)])
def test_zoospores_are_released_after_the_required_wet_hours(temp_c, required_hours):
    assert cohorts.is_release_complete(required_hours + 0.01, temp_c)
    assert not cohorts.is_release_complete(required_hours - 0.01, temp_c)


@pytest.mark.parametrize("temp_c", [-2, 0, 0.001])
def test_no_zoospores_are_released_in_frost(temp_c):
    assert not cohorts.is_release_complete(100, temp_c)


def test_a_new_cohort_needs_an_hour_of_dry_litter_since_the_last():
    is_rainy = np.array([True, False, True, False, True])
    is_moist = np.array([True, True, True, False, True])

    start_indices = cohorts.find_cohort_starts(is_rainy, is_moist, CumulativeSeries(np.full(5, 2.0)))

    assert start_indices.tolist() == [0, 4]


def test_no_cohort_starts_before_dormancy_breaks():
    is_rainy = np.full(4, True)

    assert cohorts.find_cohort_starts(is_rainy, is_rainy, CumulativeSeries(np.full(4, 0.5))).tolist() == [2]


def test_oospores_mature_at_140_degree_days_above_8():
    maturity = Scenario(temp_c=13, past_days=170).evaluate_unit().risk.oospore_maturity

    assert (maturity.matured_on, maturity.maturity_pct) == (date(2024, 1, 28), 100)


def test_maturity_counts_from_july_in_the_southern_hemisphere():
    scenario = Scenario(now=datetime(2024, 7, 15, 2, tzinfo=UTC), site=SOUTHERN_SITE, temp_c=13)

    maturity = scenario.evaluate_unit().risk.oospore_maturity

    assert (maturity.degree_days, maturity.maturity_pct, maturity.matured_on) == (70, 50, None)


def test_maturity_is_unknown_without_the_weather_since_the_seasons_start():
    assert Scenario(past_days=92).evaluate_unit().risk.oospore_maturity is None


def test_incubation_follows_rossis_two_curves():
    temp_c = create_array(10, 15, 20, 24, 30)

    shortest_days = incubation.compute_shortest_incubation_days(temp_c)
    longest_days = incubation.compute_longest_incubation_days(temp_c)

    assert shortest_days == pytest.approx([17.90, 9.78, 5.30, 4.35, 7.30], abs=0.006)
    assert longest_days == pytest.approx([23.90, 13.02, 6.90, 5.42, 8.90], abs=0.006)


def test_sporangia_live_shorter_in_warm_dry_air():
    dryness = survival.compute_dryness(create_array(15, 20, 30), create_array(90, 70, 40))

    assert survival.compute_attached_lifetime_days(dryness) == pytest.approx([7.68, 3.99, 1.43], abs=0.005)
    assert survival.compute_detached_lifetime_days(dryness) == pytest.approx([4.99, 3.21, 0.45], abs=0.005)


def test_extreme_dryness_does_not_lengthen_the_life_of_sporangia():
    dryness = survival.compute_dryness(create_array(36), create_array(15))

    assert survival.compute_attached_lifetime_days(dryness) == pytest.approx([1.43], abs=0.005)


def test_four_dark_humid_hours_at_15_degrees_sporulate():
    assert find_sporulation_hours(Scenario().add_dew(-11, 5)) == [(-7, 90)]


@pytest.mark.parametrize(
    ("hours", "hour_count", "temp_c", "humidity_pct"),
    [(-11, 5, 11, 95), (-11, 5, 16, 85), (-11, 3, 15, 95), (-22, 6, 15, 95)],
    ids=["cold", "dry", "short", "daylight"],
)
def test_an_unsuitable_spell_does_not_sporulate(hours, hour_count, temp_c, humidity_pct):
    scenario = Scenario(temp_c=temp_c).set_weather(hours, hour_count, rel_humidity_pct=humidity_pct)

    assert find_sporulation_hours(scenario) == []


def test_six_hours_above_30_degrees_kill_sporangia():
    assert find_sporulation_hours(Scenario().add_dew(-11, 5).set_weather(2, 8, air_temp_c=31)) == [(-7, 8)]
