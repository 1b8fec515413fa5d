from sync.feed import record_changes
from sync.tests.helpers import build_farm_record, pull_records, push_upsert


def test_farm_with_the_id_of_another_user_does_not_expose_their_records(create_client, owner, technician):
    record_changes(owner.id, "user", [owner.id])
    client = create_client(technician)

    result = push_upsert(client, "farm", build_farm_record(id=owner.id))

    assert (result["status"], pull_records(client, "user")) == (404, [])
