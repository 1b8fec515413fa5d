"""Consecutive mutations of a groupable entity share a transaction, and still get the result of each alone."""

from functools import partial
from uuid import UUID

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from common.tests.concurrency import run_between_steps
from farms.models import Membership, Role
from farms.tests.factories import FarmFactory, VineyardUnitFactory
from field_logs.models import Treatment
from field_logs.sync_entities import TreatmentEntity
from field_logs.tests.factories import TreatmentFactory
from risk.models import RecomputationRequest
from sync.feed import lock_scopes
from sync.tests.helpers import (
    build_mutation,
    build_scan_record,
    build_treatment_record,
    pull_records,
    push_delete,
    push_mutations,
)


def push_records(client, records, entity="treatment"):
    return push_mutations(client, [build_mutation(entity, record) for record in records])


def list_statuses(results):
    return [result["status"] for result in results]


def test_query_count_of_new_treatments_is_independent_of_their_number(owner_client, unit):
    def count_queries(record_count):
        with CaptureQueriesContext(connection) as queries:
            push_records(owner_client, [build_treatment_record(unit) for _ in range(record_count)])
        return len(queries)

    assert count_queries(100) == count_queries(1)


def test_results_keep_the_order_of_the_mutations_across_groups(owner_client, unit):
    records = [build_treatment_record(unit, dose=dose) for dose in range(1, 251)]

    results = push_records(owner_client, records)

    assert [result["record"]["dose"] for result in results] == list(range(1, 251))


def test_each_rejection_affects_only_its_mutation(create_client, owner_client, agronomist, unit):
    deleted_id = TreatmentFactory(unit=unit).id
    push_delete(owner_client, "treatment", deleted_id)
    rejected_records = [
        build_treatment_record(unit, areaHa=1000),
        build_treatment_record(unit, id=TreatmentFactory(unit=unit).id),
        build_treatment_record(VineyardUnitFactory()),
        build_treatment_record(unit, id=deleted_id),
    ]
    records = [record for rejected in rejected_records for record in (rejected, build_treatment_record(unit))]

    results = push_records(create_client(agronomist), records)

    assert list_statuses(results) == [400, 200, 403, 200, 404, 200, 409, 200]
    assert Treatment.objects.filter(author=agronomist).count() == 4


def test_record_of_another_farm_is_not_revealed_beside_an_own_record(owner_client, unit):
    records = [build_treatment_record(unit), build_treatment_record(unit, id=TreatmentFactory().id)]

    _, result = push_records(owner_client, records)

    assert (result["status"], result["record"]) == (404, None)


def test_unexpected_exception_fails_only_its_mutation(owner_client, unit, monkeypatch):
    monkeypatch.setattr(
        TreatmentEntity, "complete_save", lambda _, instance, previous: 1 / (instance.dose - 2)
    )

    results = push_records(owner_client, [build_treatment_record(unit, dose=dose) for dose in (1, 2, 3)])

    assert list_statuses(results) == [200, 500, 200]


def test_mutations_of_one_record_are_applied_in_order(owner_client, unit):
    record = build_treatment_record(unit, dose=1)
    edit = build_treatment_record(unit, id=str(record["id"]).upper(), dose=2)

    results = push_records(owner_client, [record, edit])

    assert [result["record"]["dose"] for result in results] == [1, 2]


def test_retry_applies_only_the_new_mutations_of_a_group(owner_client, unit):
    mutations = [build_mutation("treatment", build_treatment_record(unit, dose=1)) for _ in range(2)]
    push_mutations(owner_client, mutations[:1])
    Treatment.objects.update(dose=5)

    results = push_mutations(owner_client, mutations)

    assert [result["record"]["dose"] for result in results] == [5, 1]


def test_records_of_two_farms_reach_only_their_members(create_client, owner_client, owner, technician, unit):
    other_unit = VineyardUnitFactory(farm=FarmFactory(owner=owner))

    push_records(owner_client, map(build_treatment_record, [unit, other_unit, unit]))

    records = pull_records(create_client(technician), "treatment")
    assert [record["unitId"] for record in records] == [str(unit.id)] * 2


def test_each_farm_of_a_group_gets_a_recomputation_request(owner_client, owner, unit):
    other_unit = VineyardUnitFactory(farm=FarmFactory(owner=owner))

    push_records(owner_client, map(build_treatment_record, [unit, other_unit]))

    farm_ids = RecomputationRequest.objects.values_list("farm_id", flat=True)
    assert set(farm_ids) == {unit.farm_id, other_unit.farm_id}


@pytest.mark.django_db(transaction=True)
def test_farms_of_a_group_are_locked_in_id_order(owner_client, owner, monkeypatch):
    monkeypatch.setattr("field_logs.sync_entities.request_recomputation", lambda _farm_id: None)
    lower_id, higher_id = UUID(int=1), UUID(int=2)
    units = [VineyardUnitFactory(farm=FarmFactory(id=id, owner=owner)) for id in (higher_id, lower_id)]

    results = run_between_steps(
        partial(lock_scopes, [lower_id]),
        partial(push_records, owner_client, map(build_treatment_record, units)),
        partial(lock_scopes, [higher_id]),
    )

    assert list_statuses(results) == [200, 200]


@pytest.mark.django_db(transaction=True)
def test_role_change_during_the_wait_for_the_lock_applies_to_the_group(create_client, technician, unit):
    records = [build_scan_record(unit), build_scan_record(unit)]

    results = run_between_steps(
        partial(lock_scopes, [unit.farm_id]),
        partial(push_records, create_client(technician), records, "scan"),
        partial(Membership.objects.filter(user=technician).update, role=Role.AGRONOMIST),
    )

    assert list_statuses(results) == [403, 403]
