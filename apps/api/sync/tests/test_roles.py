"""Every writable farm entity, as every kind of user."""

from uuid import uuid4

import pytest

from farms.tests.actors import ROLES, list_expected_statuses
from farms.tests.factories import FarmFactory, MembershipFactory, VineyardUnitFactory
from field_logs.tests.factories import ScanFactory, ScoutingFactory, TreatmentFactory
from sync.tests.helpers import (
    build_farm_record,
    build_membership_record,
    build_scan_record,
    build_scouting_record,
    build_treatment_record,
    build_unit_record,
    push_delete,
    push_upsert,
)

CREATOR_ROLES = {
    "unit": ["owner"],
    "membership": ["owner"],
    "treatment": ROLES,
    "scouting": ROLES,
    "scan": ["owner", "technician"],
}
EDITOR_ROLES = CREATOR_ROLES | {
    "farm": ["owner"],
    "treatment": ["owner", "technician"],
    "scouting": ["owner", "agronomist"],
}


def parametrize_entities(permitted_roles):
    cases = [
        (entity, actor, expected_status)
        for entity, roles in permitted_roles.items()
        for actor, expected_status in list_expected_statuses(roles, 200)
    ]
    return pytest.mark.parametrize(("entity", "actor", "expected_status"), cases, indirect=["actor"])


def build_new_record(entity, unit):
    return {
        "farm": build_farm_record(),
        "unit": build_unit_record(unit.farm),
        "membership": build_membership_record(unit.farm),
        "treatment": build_treatment_record(unit),
        "scouting": build_scouting_record(unit),
        "scan": build_scan_record(unit),
    }[entity]


def create_colleagues_record(entity, unit):
    colleague = MembershipFactory(farm=unit.farm, user__email="new@example.com")
    instance = {
        "farm": unit.farm,
        "unit": unit,
        "membership": colleague,
        "treatment": TreatmentFactory(unit=unit, author=colleague.user),
        "scouting": ScoutingFactory(unit=unit, author=colleague.user),
        "scan": ScanFactory(unit=unit, author=colleague.user),
    }[entity]
    return build_new_record(entity, unit) | {"id": instance.id}


@parametrize_entities(CREATOR_ROLES)
def test_creating_a_record(create_client, unit, entity, actor, expected_status):
    result = push_upsert(create_client(actor), entity, build_new_record(entity, unit))

    assert result["status"] == expected_status


@parametrize_entities(EDITOR_ROLES)
def test_editing_a_colleagues_record(create_client, unit, entity, actor, expected_status):
    result = push_upsert(create_client(actor), entity, create_colleagues_record(entity, unit))

    assert result["status"] == expected_status


@parametrize_entities(EDITOR_ROLES)
def test_deleting_a_colleagues_record(create_client, unit, entity, actor, expected_status):
    result = push_delete(create_client(actor), entity, create_colleagues_record(entity, unit)["id"])

    assert result["status"] == expected_status


@pytest.mark.parametrize(
    ("entity", "actor"), [("treatment", "agronomist"), ("scouting", "technician")], indirect=["actor"]
)
def test_author_may_edit_and_delete_their_own_entry(create_client, unit, entity, actor):
    client = create_client(actor)
    record = build_new_record(entity, unit)
    push_upsert(client, entity, record)

    assert push_upsert(client, entity, record | {"notes": "Edited"})["record"]["notes"] == "Edited"
    assert push_delete(client, entity, record["id"])["status"] == 200


@pytest.mark.parametrize("entity", EDITOR_ROLES)
def test_outsider_gets_the_same_reply_for_an_existing_and_an_unknown_id(
    create_client, outsider, unit, entity
):
    client = create_client(outsider)

    existing_result = push_delete(client, entity, create_colleagues_record(entity, unit)["id"])
    unknown_result = push_delete(client, entity, uuid4())

    assert existing_result | {"mutationId": ""} == unknown_result | {"mutationId": ""}


@pytest.mark.parametrize("entity", CREATOR_ROLES)
def test_outsider_cannot_take_a_record_into_their_own_farm(create_client, unit, entity):
    outsiders_unit = VineyardUnitFactory()
    record_id = create_colleagues_record(entity, unit)["id"]
    record = build_new_record(entity, outsiders_unit) | {"id": record_id}

    result = push_upsert(create_client(outsiders_unit.farm.owner), entity, record)

    assert (result["status"], result["record"]) == (404, None)


@pytest.mark.parametrize("entity", CREATOR_ROLES)
def test_owner_of_two_farms_cannot_move_a_record_between_them(create_client, owner, unit, entity):
    other_unit = VineyardUnitFactory(farm=FarmFactory(owner=owner))
    record_id = create_colleagues_record(entity, unit)["id"]

    result = push_upsert(
        create_client(owner), entity, build_new_record(entity, other_unit) | {"id": record_id}
    )

    assert result["status"] in (400, 404)
    assert result["record"]["farmId"] == str(unit.farm_id)
