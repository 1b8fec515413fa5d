import pytest

from epidemiology.diseases import Disease
from epidemiology.tests.scenarios import Scenario, shift_now


def test_sulphur_never_protects_against_downy_mildew():
    scenario = Scenario().add_treatment(-1, "sulphur", Disease.DOWNY_MILDEW)

    assert (scenario.get_protection().state, scenario.get_assessment().protected) == ("untreated", False)


def test_the_status_says_what_is_left_of_each_limit():
    status = Scenario().add_treatment(-72).add_rain(-24, 4, 6.0).get_protection()

    assert (status.days_left, status.rain_left_mm, status.new_leaves_left) == (7.0, 14.0, 2.3)


def test_copper_ends_with_the_rain_that_passes_20_mm():
    status = Scenario().add_treatment(-120).add_rain(-72, 4, 12.0).add_rain(-24, 3, 9.0).get_protection()

    assert (status.state, status.rain_since_mm) == ("compromised", 21.0)
    assert (status.window.limit, status.window.ends_at) == ("rain", shift_now(-21))


def test_the_protected_flag_outlasts_a_wash_off():
    assert Scenario().add_treatment(-72).add_rain(-48, 10, 32.0).get_assessment().protected


def test_rain_before_the_application_removes_nothing():
    assert Scenario().add_rain(-48, 10, 40.0).add_treatment(-24).get_protection().rain_since_mm == 0


def test_forecast_rain_is_named_as_the_limit_that_comes_first():
    status = Scenario().add_treatment(-1).add_rain(24, 10, 40.0).get_protection()

    assert (status.state, status.window.limit, status.window.ends_at) == ("effective", "rain", shift_now(29))


def test_the_forecasts_rain_washes_off_while_the_gauge_is_blocked():
    assert (
        Scenario().add_treatment(-72).add_dew(-24, 10, substitute_rain_mm=3).get_protection().state
        == "compromised"
    )


def test_folpet_is_outgrown_in_under_six_days_at_22_degrees():
    window = Scenario(temp_c=22).add_treatment(0, "folpet").get_protection().window

    assert (window.limit, window.ends_at) == ("growth", shift_now(131))


def test_new_leaves_do_not_end_protection_from_fruit_set():
    status = Scenario(temp_c=22, bbch_stage=71).add_treatment(0, "folpet").get_protection()

    assert (status.window.limit, status.new_leaf_limit) == ("time", None)


def test_new_leaves_do_not_end_protection_against_botrytis():
    scenario = Scenario(temp_c=22, bbch_stage=61).add_treatment(0, "fenhexamid", Disease.BOTRYTIS)

    assert scenario.get_protection(Disease.BOTRYTIS).window.limit == "time"


def test_a_systemic_outlasts_40_mm_of_rain():
    scenario = Scenario().add_treatment(-96, "metalaxyl", protection_days=12).add_rain(-24, 10, 40.0)

    window = scenario.get_protection().window

    assert (window.limit, window.ends_at) == ("time", shift_now(8 * 24))


@pytest.mark.parametrize(("age_hours", "expected"), [(239, True), (240, False)])
def test_the_protected_flag_ends_with_the_protection_days(age_hours, expected):
    assert Scenario().add_treatment(-age_hours).get_assessment().protected is expected


@pytest.mark.parametrize(("hours", "expected"), [(0.1, "effective"), (2, "untreated")])
def test_a_treatment_in_the_future_counts_only_within_clock_skew(hours, expected):
    assert Scenario().add_treatment(hours).get_protection().state == expected


def test_an_older_systemic_still_protects_after_newer_copper_is_washed_off():
    scenario = Scenario().add_treatment(-96, "metalaxyl").add_treatment(-48).add_rain(-24, 10, 30.0)

    status = scenario.get_protection()

    assert (status.state, status.window.starts_at) == ("effective", shift_now(-96))


@pytest.mark.parametrize(
    ("area_ha", "expected"), [(1.8, ("effective", "time", 90)), (1.7, ("compromised", "area", 85))]
)
def test_effective_protection_needs_90_percent_of_the_area(area_ha, expected):
    status = Scenario().add_treatment(-1, area_ha=area_ha).get_protection()

    assert (status.state, status.window.limit, status.covered_area_pct) == expected


def test_passes_within_48_hours_add_up_and_end_with_the_first():
    window = Scenario().add_treatment(-50, area_ha=1.0).add_treatment(-2, area_ha=1.0).get_protection().window

    assert (window.starts_at, window.ends_at) == (shift_now(-2), shift_now(190))


def test_passes_over_48_hours_apart_do_not_add_up():
    scenario = Scenario().add_treatment(-51, area_ha=1.0).add_treatment(-2, area_ha=1.0)

    assert scenario.get_protection().covered_area_pct == 50


def test_the_products_of_one_tank_mix_do_not_add_up():
    scenario = Scenario().add_treatment(-2, "copper", area_ha=1.0).add_treatment(-2, "folpet", area_ha=1.0)

    assert scenario.get_protection().covered_area_pct == 50


def test_the_seasons_windows_are_listed_per_disease_oldest_first():
    scenario = Scenario().add_treatment(-24, "copper + sulphur").add_treatment(-500).add_treatment(-300 * 24)

    windows = scenario.evaluate_unit().risk.protection_windows

    assert [(window.disease, window.starts_at) for window in windows] == [
        ("downy_mildew", shift_now(-500)),
        ("downy_mildew", shift_now(-24)),
        ("powdery_mildew", shift_now(-24)),
    ]
