from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from farms.tests.actors import NON_MEMBERS, ROLES, parametrize_actors
from field_logs.tests.factories import TreatmentFactory
from risk.counts import count_unit_assessments
from risk.models import RiskSummary
from risk.queries import find_unit_risk
from risk.recomputation import recompute_farm
from risk.serializers import RiskSummarySerializer, UnitRiskResponseSerializer
from risk.tests.helpers import (
    NOW,
    build_readings,
    build_shower,
    fetch_risk,
    link_station,
    post_readings,
    script_showers,
)
from sync.tests.helpers import (
    build_scan_record,
    build_scouting_record,
    build_treatment_record,
    build_unit_record,
    pull_records,
    push_delete,
    push_upsert,
)

COMPUTED_ENTITIES = ["riskSnapshot", "infectionEvent", "riskSummary"]


@pytest.fixture
def scored_unit(unit, forecast_service):
    script_showers(unit, build_shower(12))
    recompute_farm(unit.farm_id, wait=True)
    return unit


def fetch_downy_assessment(client, unit):
    return fetch_risk(client, unit)["assessments"][0]


def list_schema_mismatches(field, value, path=""):
    """Return the paths at which `value` has other keys than `field`, or an undeclared null."""
    if value is None:
        return [] if field.allow_null else [path]
    if isinstance(value, list):
        return [mismatch for item in value for mismatch in list_schema_mismatches(field.child, item, path)]
    if not isinstance(value, dict):
        return []
    if value.keys() != field.fields.keys():
        return [path]
    return [
        mismatch
        for key, item in value.items()
        for mismatch in list_schema_mismatches(field.fields[key], item, f"{path}.{key}")
    ]


@pytest.mark.django_db(transaction=True)
def test_acceptance_4_twelve_millimetres_at_14_degrees_is_a_primary_infection(owner_client, unit):
    readings = [reading | {"rainMm": 0.25} for reading in build_readings(air_temp_c=14)]

    post_readings(link_station(owner_client, unit), readings)

    assessment = fetch_downy_assessment(owner_client, unit)
    assert unit.bbch_stage == 15
    assert (
        assessment.items()
        >= {
            "unitId": str(unit.id),
            "disease": "downy_mildew",
            "computedAt": "2026-06-10T08:00:00Z",
            "score": 40,
            "level": "medium",
            "primaryInfection": True,
            "drivers": ["primary_infection"],
            "protected": False,
        }.items()
    )


@pytest.mark.django_db(transaction=True)
def test_scouting_and_scan_recompute_the_score(owner_client, unit):
    push_upsert(owner_client, "scouting", build_scouting_record(unit))
    assert fetch_downy_assessment(owner_client, unit)["score"] == 10

    push_upsert(owner_client, "scan", build_scan_record(unit, takenAt=NOW - timedelta(days=5)))
    push_upsert(owner_client, "scan", build_scan_record(unit, ndvi=0.6))
    assert fetch_downy_assessment(owner_client, unit)["score"] == 25


@pytest.mark.django_db(transaction=True)
def test_saving_and_deleting_a_treatment_recompute_the_advice(owner_client, scored_unit):
    treatment = build_treatment_record(scored_unit)

    push_upsert(owner_client, "treatment", treatment)
    assert fetch_risk(owner_client, scored_unit)["advice"]["state"] == "protected"

    push_delete(owner_client, "treatment", treatment["id"])
    assert fetch_risk(owner_client, scored_unit)["advice"]["state"] == "spray_preventive"


@pytest.mark.django_db(transaction=True)
def test_unit_edit_recomputes_the_advice(owner_client, farm, scored_unit):
    push_upsert(owner_client, "unit", build_unit_record(farm, id=scored_unit.id, bbchStage=97))

    assert fetch_risk(owner_client, scored_unit)["advice"]["state"] == "dormant"


@pytest.mark.django_db(transaction=True)
def test_records_about_another_disease_change_nothing(owner_client, scored_unit):
    push_upsert(owner_client, "scouting", build_scouting_record(scored_unit, disease="other"))
    push_upsert(
        owner_client,
        "treatment",
        build_treatment_record(scored_unit, targetDisease="other", activeIngredient="Spinosad"),
    )

    assessment = fetch_downy_assessment(owner_client, scored_unit)
    assert (assessment["score"], assessment["protected"]) == (0, False)


def test_unit_that_no_worker_has_reached_is_scored_on_request(owner_client, unit):
    assert fetch_risk(owner_client, unit)["advice"]["state"] == "insufficient_data"


def test_risk_lists_the_event_behind_the_advice(owner_client, scored_unit):
    risk = fetch_risk(owner_client, scored_unit)

    [event] = [event for event in risk["infectionEvents"] if event["id"] == risk["advice"]["eventId"]]
    assert (event["stage"], event["startedAt"], event["rainMm"]) == ("forecast", "2026-06-10T20:00:00Z", 14)


def test_snapshot_names_its_weather_source_and_age(owner_client, scored_unit):
    [snapshot] = pull_records(owner_client, "riskSnapshot")

    assert snapshot["weatherSourceKey"].startswith("forecast:")
    assert snapshot["weather"] == {
        "source": "forecast",
        "stationId": None,
        "lastReadingAt": None,
        "forecastFetchedAt": "2026-06-10T08:00:00Z",
        "humidityBiasPct": None,
        "pairedHourCount": 0,
        "isGaugeBlocked": False,
    }


def test_stored_records_have_the_documented_shape(scored_unit):
    TreatmentFactory(unit=scored_unit, applied_at=NOW - timedelta(days=12))
    recompute_farm(scored_unit.farm_id, wait=True)

    assert list_schema_mismatches(UnitRiskResponseSerializer(), find_unit_risk(scored_unit)) == []
    assert list_schema_mismatches(RiskSummarySerializer(), RiskSummary.objects.first().record) == []


def test_new_unit_has_summaries_of_its_92_backfilled_days_and_today(owner_client, scored_unit):
    months = sorted(summary["month"] for summary in pull_records(owner_client, "riskSummary"))

    assert months == ["2026-03", "2026-04", "2026-05", "2026-06"]
    assert count_unit_assessments(scored_unit) == 93


@parametrize_actors(ROLES, 200)
def test_only_members_read_a_units_risk(create_client, actor, unit, expected_status):
    assert create_client(actor).get(f"/units/{unit.id}/risk").status_code == expected_status


def test_signed_out_caller_cannot_read_risk(unit):
    assert APIClient().get(f"/units/{unit.id}/risk").status_code == 401


@pytest.mark.parametrize(
    ("actor", "expected_entities"),
    [(role, COMPUTED_ENTITIES) for role in ROLES] + [(actor, []) for actor in NON_MEMBERS],
    indirect=["actor"],
)
def test_only_members_pull_computed_records(create_client, actor, scored_unit, expected_entities):
    client = create_client(actor)

    assert [entity for entity in COMPUTED_ENTITIES if pull_records(client, entity)] == expected_entities


@pytest.mark.parametrize("actor", ROLES + NON_MEMBERS, indirect=True)
def test_nobody_writes_computed_records(create_client, actor, unit):
    client = create_client(actor)

    results = [
        push_upsert(client, entity, {"id": unit.id}) for entity in [*COMPUTED_ENTITIES, "ingredientCatalogue"]
    ]

    assert {(result["status"], result["record"]) for result in results} == {(403, None)}


@pytest.mark.parametrize("actor", ROLES + NON_MEMBERS, indirect=True)
def test_every_user_pulls_the_ingredient_catalogue(create_client, actor):
    [catalogue] = pull_records(create_client(actor), "ingredientCatalogue")

    assert "Cymoxanil" in [ingredient["name"] for ingredient in catalogue["ingredients"]]


def test_stage_of_a_scouting_replaces_one_entered_earlier_that_day(owner_client, scored_unit, clock):
    clock.shift(timedelta(hours=2))
    push_upsert(owner_client, "scouting", build_scouting_record(scored_unit, bbchStage=61))
    recompute_farm(scored_unit.farm_id, wait=True)

    assert fetch_risk(owner_client, scored_unit)["growthStage"]["bbchStage"] == 61
