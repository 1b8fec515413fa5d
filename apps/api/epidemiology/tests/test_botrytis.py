import pytest

from epidemiology.diseases import Disease
from epidemiology.models.botrytis import compute_broome_index
from epidemiology.results.assessment import RiskDriver
from epidemiology.tests.scenarios import Scenario, create_array


def create_scenario(bbch_stage=85):
    return Scenario(temp_c=20, bbch_stage=bbch_stage, monitored=(Disease.BOTRYTIS,))


def test_the_index_follows_broomes_equation():
    indices = compute_broome_index(create_array(6, 12, 16), create_array(15, 20, 20))

    assert indices == pytest.approx([-1.3932, 0.3845, 1.3952], abs=0.0001)


def test_a_moderate_index_needs_the_fewest_wet_hours_near_20_degrees():
    indices = compute_broome_index(create_array(21.5, 15.1, 12.5, 14.3), create_array(12, 15, 20, 25))

    assert indices == pytest.approx([0.5] * 4, abs=0.015)


def test_wetness_in_frost_does_not_infect():
    assert compute_broome_index(create_array(60), create_array(0)) == pytest.approx([-2.6479], abs=0.0001)


@pytest.mark.parametrize(
    ("wet_hours", "expected"), [(6, (0, "low")), (12, (26, "low")), (13, (43, "medium")), (16, (78, "high"))]
)
def test_the_level_follows_broomes_classes(wet_hours, expected):
    assessment = create_scenario().add_rain(-20, wet_hours).get_assessment(Disease.BOTRYTIS)

    assert (assessment.score, assessment.level) == expected


@pytest.mark.parametrize(("bbch_stage", "code"), [(65, "flower_wetness"), (85, "bunch_wetness")])
def test_the_driver_names_the_wet_tissue(bbch_stage, code):
    assessment = create_scenario(bbch_stage).add_rain(-20, 16).get_assessment(Disease.BOTRYTIS)

    assert assessment.driver_details == (RiskDriver(code, points=78, value=16, mean_temp_c=20),)


@pytest.mark.parametrize(("hours_since_end", "expected"), [(23, 78), (24, 0)])
def test_the_score_holds_for_24_hours_after_the_wet_period(hours_since_end, expected):
    scenario = create_scenario().add_rain(-16 - hours_since_end, 16)

    assert scenario.get_assessment(Disease.BOTRYTIS).score == expected


@pytest.mark.parametrize(("dry_hours", "expected"), [(4, [16]), (5, [])])
def test_a_wet_period_survives_four_dry_hours(dry_hours, expected):
    scenario = create_scenario().add_rain(-30, 8).add_rain(-22 + dry_hours, 8)

    assert [event.wet_hours for event in scenario.get_events()] == expected


@pytest.mark.parametrize("bbch_stage", [15, 57, 75, 91])
def test_botrytis_is_quiet_outside_flowering_and_ripening(bbch_stage):
    scenario = create_scenario(bbch_stage).add_rain(-20, 20)

    assert (scenario.get_assessment(Disease.BOTRYTIS).score, scenario.get_events()) == (0, ())


def test_an_infection_has_neither_a_symptom_date_nor_a_cure():
    event = create_scenario().add_rain(-20, 16).get_only_event()

    assert (event.strength, event.symptoms_from, event.curative_deadline) == ("strong", None, None)


def test_an_infection_in_progress_is_monitored_because_nothing_cures_it():
    advice = create_scenario().add_rain(-5, 16).get_advice()

    assert (advice.state, advice.reasons[0].code, advice.reasons[0].percent) == (
        "monitor",
        "infection_in_progress",
        47,
    )
