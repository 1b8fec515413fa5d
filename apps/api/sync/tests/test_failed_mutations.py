import json
from uuid import uuid4

import pytest
from django.core.serializers.json import DjangoJSONEncoder
from django.db import OperationalError

from farms.models import VineyardUnit
from sync.tests.helpers import build_mutation, build_treatment_record, build_unit_record, push_mutations


@pytest.fixture
def mutations(farm, unit):
    """A new unit, a treatment of that unit, and a treatment of an existing unit."""
    new_unit = VineyardUnit(id=uuid4())
    return [
        build_mutation("unit", build_unit_record(farm, id=new_unit.id)),
        build_mutation("treatment", build_treatment_record(new_unit)),
        build_mutation("treatment", build_treatment_record(unit)),
    ]


def fail_unit_writes(monkeypatch, error_class):
    def raise_error(_unit):
        raise error_class

    monkeypatch.setattr("farms.units.publish_unit", raise_error)


def push_statuses(client, mutations):
    return [result["status"] for result in push_mutations(client, mutations)]


def test_unexpected_exception_defers_only_the_dependent_mutations(owner_client, mutations, monkeypatch):
    fail_unit_writes(monkeypatch, ZeroDivisionError)

    assert push_statuses(owner_client, mutations) == [500, 424, 200]


def test_unexpected_exception_is_logged(owner_client, mutations, monkeypatch, caplog):
    fail_unit_writes(monkeypatch, ZeroDivisionError)

    push_mutations(owner_client, mutations)

    assert [record.exc_info[0] for record in caplog.records] == [ZeroDivisionError]


def test_failed_edit_of_a_unit_does_not_defer_its_treatments(owner_client, farm, unit, monkeypatch):
    fail_unit_writes(monkeypatch, ZeroDivisionError)
    mutations = [
        build_mutation("unit", build_unit_record(farm, id=unit.id)),
        build_mutation("treatment", build_treatment_record(unit)),
    ]

    assert push_statuses(owner_client, mutations) == [500, 200]


def test_failed_mutations_are_accepted_once_the_fault_is_gone(owner_client, mutations, monkeypatch):
    with monkeypatch.context() as patch:
        fail_unit_writes(patch, ZeroDivisionError)
        push_mutations(owner_client, mutations)

    assert push_statuses(owner_client, mutations) == [200, 200, 200]


def test_database_outage_fails_the_whole_request(owner_client, mutations, monkeypatch):
    fail_unit_writes(monkeypatch, OperationalError)

    assert owner_client.post("/sync", {"mutations": mutations}).status_code == 503


def test_lone_surrogate_in_a_choice_rejects_only_its_mutation(owner_client, unit):
    records = [build_treatment_record(unit, doseUnit="\ud800"), build_treatment_record(unit)]
    body = {"mutations": [build_mutation("treatment", record) for record in records]}

    response = owner_client.post(
        "/sync", json.dumps(body, cls=DjangoJSONEncoder), content_type="application/json"
    )

    assert [result["status"] for result in response.json()["results"]] == [400, 200]
