from datetime import timedelta

import pytest
from django.utils import timezone

from field_logs.models import Treatment
from field_logs.tests.factories import TreatmentFactory
from risk.models import RecomputationRequest
from sync.tests.helpers import build_scouting_record, build_treatment_record, push_delete, push_upsert


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("product", ""),
        ("dose", 0),
        ("dose", "inf"),
        ("doseUnit", "g/ha"),
        ("areaHa", 2.01),
        ("targetDisease", "rust"),
        ("protectionDays", 61),
        ("copperContentPct", 101),
        ("appliedAt", "1999-12-31T00:00:00Z"),
        ("appliedAt", "2999-01-01T00:00:00Z"),
        ("notes", "null \x00 byte"),
    ],
)
def test_invalid_treatment_is_not_stored(owner_client, unit, field_name, value):
    result = push_upsert(owner_client, "treatment", build_treatment_record(unit, **{field_name: value}))

    assert list(result["error"]["fieldErrors"]) == [field_name]
    assert not Treatment.objects.exists()


def test_treatment_stays_editable_after_its_unit_was_reduced(owner_client, unit):
    treatment = TreatmentFactory(unit=unit, area_ha=5)

    record = build_treatment_record(unit, id=treatment.id, areaHa=5, notes="Edited")

    assert push_upsert(owner_client, "treatment", record)["status"] == 200


def test_deleting_a_treatment_requests_a_recomputation(owner_client, unit):
    push_delete(owner_client, "treatment", TreatmentFactory(unit=unit).id)

    assert RecomputationRequest.objects.filter(farm_id=unit.farm_id).exists()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("incidencePct", 100.1),
        ("severityPct", -1),
        ("bbchStage", 98),
        ("date", "2999-01-01"),
        ("photoUrls", ["https://example.com/photo.jpg"]),
    ],
)
def test_invalid_scouting_is_refused(owner_client, unit, field_name, value):
    result = push_upsert(owner_client, "scouting", build_scouting_record(unit, **{field_name: value}))

    assert list(result["error"]["fieldErrors"]) == [field_name]


def test_scouting_may_carry_the_local_date_east_of_utc(owner_client, unit):
    record = build_scouting_record(unit, date=timezone.localdate() + timedelta(days=1))

    assert push_upsert(owner_client, "scouting", record)["status"] == 200


@pytest.mark.parametrize(
    ("value", "expected_date"),
    [
        ("2025-06-10", "2025-06-10"),
        ("2025-06-10T23:30:00", "2025-06-10"),
        ("2025-06-10T08:00:00.000Z", "2025-06-10"),
        ("2025-06-10T22:30:00Z", "2025-06-11"),
    ],
)
def test_scouting_date_is_stored_as_the_units_local_date(owner_client, unit, value, expected_date):
    result = push_upsert(owner_client, "scouting", build_scouting_record(unit, date=value))

    assert result["record"]["date"] == expected_date


def test_null_protection_days_take_the_default(owner_client, unit):
    result = push_upsert(owner_client, "treatment", build_treatment_record(unit, protectionDays=None))

    assert result["record"]["protectionDays"] == 10


def test_entry_for_a_unit_that_is_deleted_during_the_lock_wait_is_not_found(owner_client, unit, monkeypatch):
    monkeypatch.setattr("sync.entities.lock_scopes", lambda _scope_ids: unit.delete())

    assert push_upsert(owner_client, "scouting", build_scouting_record(unit))["status"] == 404
