from farms.models import Farm
from sync.tests.helpers import build_farm_record, pull_deleted_ids, pull_records, push_delete, push_upsert


def test_creator_becomes_the_active_owner(create_client, removed_member):
    client = create_client(removed_member)

    push_upsert(client, "farm", build_farm_record())

    [membership] = pull_records(client, "membership")
    assert (membership["role"], membership["status"]) == ("owner", "active")


def test_new_farm_monitors_both_mildews(create_client, owner):
    result = push_upsert(create_client(owner), "farm", build_farm_record())

    assert result["record"]["monitoredDiseases"] == ["downy_mildew", "powdery_mildew"]


def test_name_is_required(create_client, owner):
    result = push_upsert(create_client(owner), "farm", build_farm_record(name=" "))

    assert list(result["error"]["fieldErrors"]) == ["name"]


def test_owner_id_cannot_be_written(create_client, farm, owner, outsider):
    result = push_upsert(create_client(owner), "farm", build_farm_record(id=farm.id, ownerId=outsider.id))

    assert result["record"]["ownerId"] == str(owner.id)


def test_deleted_farm_leaves_members_devices(create_client, farm, owner, technician, unit):
    push_delete(create_client(owner), "farm", farm.id)

    assert pull_deleted_ids(create_client(technician), "farm") == [str(farm.id)]


def test_deleted_farm_withdraws_its_invitations(create_client, farm, owner, pending_invitee):
    push_delete(create_client(owner), "farm", farm.id)

    assert len(pull_deleted_ids(create_client(pending_invitee), "invitation")) == 1


def test_offline_edit_does_not_restore_a_deleted_farm(create_client, farm, owner):
    client = create_client(owner)
    push_delete(client, "farm", farm.id)

    push_upsert(client, "farm", build_farm_record(id=farm.id))

    assert not Farm.objects.exists()
