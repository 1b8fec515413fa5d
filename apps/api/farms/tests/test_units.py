from datetime import UTC, datetime

import pytest
import time_machine

from farms.tests.actors import parametrize_actors
from farms.tests.factories import VineyardUnitFactory
from field_logs.models import Treatment
from field_logs.tests.factories import ScanFactory, ScoutingFactory, TreatmentFactory
from risk.models import RecomputationRequest
from sync.tests.helpers import build_unit_record, pull_records, push_delete, push_upsert

OBSERVED_AT = datetime(2026, 5, 1, tzinfo=UTC)
NOW = datetime(2026, 5, 20, tzinfo=UTC)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", ""),
        ("lat", None),
        ("lat", 90.1),
        ("lat", "nan"),
        ("lon", -180.1),
        ("areaHa", 0),
        ("areaHa", 1000.1),
        ("rowSpacingM", 0.29),
        ("vineSpacingM", 5.1),
        ("soilPh", 14.1),
        ("organicMatterPct", 101),
        ("bbchStage", 98),
        ("shootLengthCm", -1),
    ],
)
def test_value_outside_its_limits_is_refused(owner_client, farm, field_name, value):
    result = push_upsert(owner_client, "unit", build_unit_record(farm, **{field_name: value}))

    assert list(result["error"]["fieldErrors"]) == [field_name]


def test_values_at_their_limits_are_accepted(owner_client, farm):
    record = build_unit_record(
        farm, lat=-90, lon=180, areaHa=1000, rowSpacingM=0.3, vineSpacingM=5, bbchStage=97
    )

    assert push_upsert(owner_client, "unit", record)["status"] == 200


def test_time_zone_follows_the_position(owner_client, farm):
    result = push_upsert(owner_client, "unit", build_unit_record(farm, lat=-41.52, lon=173.87))

    assert result["record"]["timeZone"] == "Pacific/Auckland"


def test_saving_a_unit_requests_a_recomputation(owner_client, farm):
    push_upsert(owner_client, "unit", build_unit_record(farm))

    assert RecomputationRequest.objects.filter(farm_id=farm.id).exists()


@pytest.mark.parametrize(
    ("edit", "expected_time"),
    [
        ({"name": "Renamed", "stageObservedAt": "2026-05-18T00:00:00Z"}, "2026-05-01T00:00:00Z"),
        ({"bbchStage": 53}, "2026-05-20T00:00:00Z"),
        ({"shootLengthCm": 45, "stageObservedAt": OBSERVED_AT}, "2026-05-20T00:00:00Z"),
        ({"bbchStage": 53, "stageObservedAt": "2026-05-18T00:00:00Z"}, "2026-05-18T00:00:00Z"),
        ({"bbchStage": 53, "stageObservedAt": "2030-01-01T00:00:00Z"}, "2026-05-20T00:00:00Z"),
    ],
)
@time_machine.travel(NOW, tick=False)
def test_stage_is_dated_only_when_it_changes(owner_client, farm, edit, expected_time):
    unit = VineyardUnitFactory(farm=farm, stage_observed_at=OBSERVED_AT)

    result = push_upsert(owner_client, "unit", build_unit_record(farm, id=unit.id, **edit))

    assert result["record"]["stageObservedAt"] == expected_time


def test_acceptance_11_deleting_a_unit_removes_its_treatments(owner_client, unit):
    TreatmentFactory.create_batch(3, unit=unit)

    push_delete(owner_client, "unit", unit.id)

    assert not Treatment.objects.exists()
    assert pull_records(owner_client, "unit") == pull_records(owner_client, "treatment") == []


def test_unit_deletion_counts_cover_only_that_unit(owner_client, unit):
    TreatmentFactory.create_batch(3, unit=unit)
    ScoutingFactory.create_batch(2, unit=unit)
    ScanFactory(unit=unit)
    TreatmentFactory(unit__farm=unit.farm)

    counts = owner_client.get(f"/units/{unit.id}/deletion-counts").json()

    assert (counts["treatmentCount"], counts["scoutingCount"], counts["scanCount"]) == (3, 2, 1)


def test_farm_deletion_counts_cover_every_unit(owner_client, farm):
    TreatmentFactory.create_batch(2, unit__farm=farm)

    counts = owner_client.get(f"/farms/{farm.id}/deletion-counts").json()

    assert (counts["unitCount"], counts["treatmentCount"]) == (2, 2)


@parametrize_actors(["owner"], 200)
def test_reading_deletion_counts(create_client, unit, actor, expected_status):
    client = create_client(actor)

    assert client.get(f"/units/{unit.id}/deletion-counts").status_code == expected_status
    assert client.get(f"/farms/{unit.farm_id}/deletion-counts").status_code == expected_status
