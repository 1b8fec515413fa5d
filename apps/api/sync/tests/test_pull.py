from uuid import uuid4

import pytest

from farms.tests.factories import FarmFactory, VineyardUnitFactory
from field_logs.tests.factories import TreatmentFactory
from sync.cursor import Cursor, encode_cursor
from sync.pull import pull_changes
from sync.tests.helpers import pull_deleted_ids, pull_page, pull_records, push_delete


@pytest.mark.parametrize("actor", ["owner", "agronomist", "technician"], indirect=True)
def test_member_receives_the_farms_records(create_client, actor, unit):
    treatment = TreatmentFactory(unit=unit)

    [record] = pull_records(create_client(actor), "treatment")

    assert (record["id"], record["farmId"]) == (str(treatment.id), str(unit.farm_id))


@pytest.mark.parametrize("actor", ["pending_invitee", "removed_member", "outsider"], indirect=True)
def test_non_member_receives_nothing_of_the_farm(create_client, actor, unit):
    TreatmentFactory(unit=unit)

    response = create_client(actor).get("/sync")

    assert str(unit.farm_id) not in response.content.decode()


def test_pull_requires_a_token(client):
    assert client.get("/sync").status_code == 401


def test_second_pull_is_empty(create_client, owner, unit):
    client = create_client(owner)
    cursor = pull_page(client)["cursor"]

    assert pull_page(client, cursor) == {"changes": [], "cursor": cursor, "hasMore": False, "isReset": False}


def test_pull_returns_only_changes_after_the_cursor(create_client, owner, unit):
    client = create_client(owner)
    cursor = pull_page(client)["cursor"]
    treatment = TreatmentFactory(unit=unit)

    assert [change["id"] for change in pull_page(client, cursor)["changes"]] == [str(treatment.id)]


@pytest.mark.parametrize("farm_count", [1, 10])
def test_unchanged_pull_has_a_constant_query_count(
    create_client, owner, farm_count, django_assert_num_queries
):
    FarmFactory.create_batch(farm_count, owner=owner)
    client = create_client(owner)
    cursor = pull_page(client)["cursor"]

    with django_assert_num_queries(5):
        pull_page(client, cursor)


def test_pages_deliver_every_record_of_every_farm_once(owner, unit):
    other_unit = VineyardUnitFactory(farm=FarmFactory(owner=owner))
    treatments = [
        *TreatmentFactory.create_batch(5, unit=unit),
        *TreatmentFactory.create_batch(4, unit=other_unit),
    ]

    page = pull_changes(owner, Cursor(), page_size=4)
    changes = page.changes
    while page.has_more:
        page = pull_changes(owner, page.cursor, page_size=4)
        changes += page.changes

    treatment_ids = [change["id"] for change in changes if change["entity"] == "treatment"]
    assert sorted(treatment_ids) == sorted(str(treatment.id) for treatment in treatments)


def test_deleted_record_arrives_as_a_tombstone(create_client, owner, unit):
    client = create_client(owner)
    cursor = pull_page(client)["cursor"]

    push_delete(client, "unit", unit.id)

    assert pull_deleted_ids(client, "unit", cursor) == [str(unit.id)]


def test_record_removed_by_a_cascade_arrives_as_deleted(create_client, owner, unit):
    client = create_client(owner)
    treatment = TreatmentFactory(unit=unit)

    push_delete(client, "unit", unit.id)

    assert pull_deleted_ids(client, "treatment") == [str(treatment.id)]


def test_cursor_that_names_another_farm_grants_no_access(create_client, outsider, unit):
    cursor = encode_cursor(Cursor({unit.farm_id: 0, uuid4(): 3}))

    assert pull_records(create_client(outsider), "unit", cursor) == []


@pytest.mark.parametrize("cursor", ["2026-01-01T00:00:00Z", "W10", "é", "W1siYSJdLDFd"])
def test_malformed_cursor_is_refused(create_client, owner, cursor):
    response = create_client(owner).get("/sync", {"since": cursor})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_cursor")


def test_page_holds_text_as_unescaped_utf8(owner_client, unit):
    TreatmentFactory(unit=unit, notes="18 °C 🍇")

    assert '"notes":"18 °C 🍇"' in owner_client.get("/sync").content.decode()
