from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from field_logs.models import Treatment
from field_logs.tests.factories import TreatmentFactory
from sync.models import AppliedMutation
from sync.tasks import delete_old_mutation_receipts
from sync.tests.helpers import (
    build_mutation,
    build_treatment_record,
    push_delete,
    push_mutations,
    push_upsert,
)


def test_upsert_returns_the_stored_record(owner_client, owner, unit):
    result = push_upsert(owner_client, "treatment", build_treatment_record(unit))

    assert result["status"] == 200
    assert (result["record"]["authorId"], result["record"]["protectionDays"]) == (str(owner.id), 10)


def test_retried_mutation_creates_no_duplicate(owner_client, unit):
    mutation = build_mutation("treatment", build_treatment_record(unit))

    results = push_mutations(owner_client, [mutation, mutation])

    assert [result["status"] for result in results] == [200, 200]
    assert Treatment.objects.count() == 1


def test_later_edit_wins(owner_client, unit):
    treatment = TreatmentFactory(unit=unit, updated_at=timezone.now() - timedelta(hours=1))

    result = push_upsert(
        owner_client, "treatment", build_treatment_record(unit, id=treatment.id, product="Later")
    )

    assert result["record"]["product"] == "Later"


def test_earlier_edit_loses_and_returns_the_winner(owner_client, unit):
    treatment = TreatmentFactory(unit=unit, product="Winner")
    record = build_treatment_record(unit, id=treatment.id, updatedAt=timezone.now() - timedelta(hours=1))

    result = push_upsert(owner_client, "treatment", record)

    assert (result["status"], result["record"]["product"]) == (200, "Winner")


def test_clock_in_the_future_does_not_beat_a_later_edit(owner_client, unit):
    record = build_treatment_record(unit, updatedAt=timezone.now() + timedelta(days=365))
    push_upsert(owner_client, "treatment", record)

    result = push_upsert(
        owner_client, "treatment", record | {"product": "Later", "updatedAt": timezone.now()}
    )

    assert result["record"]["product"] == "Later"


def test_retry_from_a_clock_in_the_future_does_not_undo_a_later_edit(owner_client, unit):
    record = build_treatment_record(unit, updatedAt=timezone.now() + timedelta(days=365))
    mutation = build_mutation("treatment", record)
    push_mutations(owner_client, [mutation])
    push_upsert(owner_client, "treatment", record | {"product": "Later", "updatedAt": timezone.now()})

    [result] = push_mutations(owner_client, [mutation])

    assert result["record"]["product"] == "Later"


def test_deleted_record_stays_deleted(owner_client, unit):
    treatment = TreatmentFactory(unit=unit)
    push_delete(owner_client, "treatment", treatment.id)

    result = push_upsert(owner_client, "treatment", build_treatment_record(unit, id=treatment.id))

    assert (result["status"], result["error"]["code"], result["record"]) == (409, "deleted", None)


def test_second_delete_of_a_record_succeeds(owner_client, unit):
    treatment = TreatmentFactory(unit=unit)
    push_delete(owner_client, "treatment", treatment.id)

    assert push_delete(owner_client, "treatment", treatment.id)["status"] == 200


def test_rejected_mutation_does_not_block_the_next(owner_client, unit):
    records = [build_treatment_record(unit, dose=0), build_treatment_record(unit)]

    results = push_mutations(owner_client, [build_mutation("treatment", record) for record in records])

    assert [result["status"] for result in results] == [400, 200]


def test_rejection_names_the_field(owner_client, unit):
    result = push_upsert(owner_client, "treatment", build_treatment_record(unit, areaHa=0))

    assert result["error"]["fieldErrors"] == {"areaHa": ["Enter a number above 0."]}


def test_rejected_edit_returns_the_stored_record(owner_client, unit):
    treatment = TreatmentFactory(unit=unit, dose=3)

    result = push_upsert(owner_client, "treatment", build_treatment_record(unit, id=treatment.id, dose=-1))

    assert result["record"]["dose"] == 3


@pytest.mark.parametrize(
    ("entity", "record", "expected_status"),
    [
        ("vehicle", {"id": str(uuid4())}, 400),
        ("treatment", {"id": "1"}, 400),
        ("treatment", {}, 400),
        ("treatment", {"id": str(uuid4())}, 400),
        ("riskSnapshot", {"id": str(uuid4())}, 403),
        ("station", {"id": str(uuid4())}, 403),
        ("user", {"id": str(uuid4())}, 404),
    ],
)
def test_unusable_mutation_is_rejected(owner_client, entity, record, expected_status):
    assert push_upsert(owner_client, entity, record)["status"] == expected_status


def test_batch_over_500_mutations_is_refused_whole(owner_client, unit):
    mutations = [build_mutation("treatment", build_treatment_record(unit)) for _ in range(501)]

    response = owner_client.post("/sync", {"mutations": mutations})

    assert response.status_code == 400
    assert "500" in response.json()["message"]
    assert not Treatment.objects.exists()


def test_only_old_receipts_are_deleted(owner):
    AppliedMutation.objects.create(
        user=owner, mutation_id="old", applied_at=timezone.now() - timedelta(days=61)
    )
    AppliedMutation.objects.create(user=owner, mutation_id="recent")

    delete_old_mutation_receipts()

    assert AppliedMutation.objects.get().mutation_id == "recent"
