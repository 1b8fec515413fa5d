from uuid import uuid4

import pytest
from rest_framework.test import APIClient

from assistant.models import ChatMessage
from assistant.tests.helpers import ask_question, build_answer_chunks, post_question
from farms.tests.actors import NON_MEMBERS, ROLES
from farms.tests.factories import FarmFactory
from sync.tests.helpers import pull_deleted_ids, pull_page, pull_records, push_delete, push_upsert

pytestmark = pytest.mark.usefixtures("chat_service")

for_each_member = pytest.mark.parametrize("actor", ROLES, indirect=True)
for_each_non_member = pytest.mark.parametrize("actor", NON_MEMBERS, indirect=True)


@for_each_member
def test_every_role_may_ask_about_a_unit_and_the_farm(create_client, actor, unit):
    client = create_client(actor)

    assert ask_question(client, unitId=unit.id)[-1][0] == "done"
    assert ask_question(client, farmId=unit.farm_id)[-1][0] == "done"


@for_each_non_member
def test_non_member_cannot_tell_a_unit_or_farm_from_an_unknown_id(create_client, actor, unit):
    client = create_client(actor)

    responses = [
        post_question(client, unitId=uuid4()),
        post_question(client, unitId=unit.id),
        post_question(client, farmId=unit.farm_id),
        client.delete(f"/farms/{unit.farm_id}/chat-messages"),
    ]

    assert {(response.status_code, response.json()["message"]) for response in responses} == {
        (404, "Not found.")
    }


def test_signed_out_request_is_refused():
    assert post_question(APIClient()).status_code == 401


def test_unit_must_belong_to_the_named_farm(owner_client, owner, unit):
    assert post_question(owner_client, unitId=unit.id, farmId=FarmFactory(owner=owner).id).status_code == 404


def test_history_is_private_even_from_the_owner(owner_client, create_client, agronomist, unit, chat_service):
    ask_question(create_client(agronomist), unitId=unit.id)

    assert pull_records(owner_client, "chatMessage") == []
    ask_question(owner_client, unitId=unit.id)
    assert [message["role"] for message in chat_service.last_request["messages"]] == ["system", "user"]


def test_another_users_message_id_does_not_replay_their_answer(
    owner_client, create_client, outsider, chat_service
):
    message_id = uuid4()
    ask_question(owner_client, clientMessageId=message_id)
    chat_service.scripted_chunks = build_answer_chunks("A new answer")

    assert ask_question(create_client(outsider), clientMessageId=message_id)[-1][1]["text"] == "A new answer"


def test_messages_cannot_be_written_through_sync(owner_client):
    _, answer = ask_question(owner_client)[-1]

    assert push_upsert(owner_client, "chatMessage", answer | {"text": "Edited"})["status"] == 403


def test_member_who_leaves_loses_the_history_of_that_farm(create_client, agronomist, unit):
    client = create_client(agronomist)
    ask_question(client, unitId=unit.id)

    push_delete(client, "membership", agronomist.memberships.get().id)

    assert not ChatMessage.objects.exists()


def test_deleting_a_unit_deletes_only_its_history(owner_client, unit):
    ask_question(owner_client, unitId=unit.id)
    ask_question(owner_client, farmId=unit.farm_id)

    push_delete(owner_client, "unit", unit.id)

    assert [record["unitId"] for record in pull_records(owner_client, "chatMessage")] == [None, None]


@for_each_member
def test_cleared_history_leaves_the_users_devices(create_client, actor, unit):
    client = create_client(actor)
    ask_question(client, unitId=unit.id)
    cursor = pull_page(client)["cursor"]

    assert client.delete(f"/farms/{unit.farm_id}/chat-messages").status_code == 204
    assert len(pull_deleted_ids(client, "chatMessage", cursor)) == 2


def test_clearing_keeps_other_farms_and_other_members_history(
    owner_client, create_client, owner, agronomist, farm
):
    ask_question(owner_client, farmId=FarmFactory(owner=owner).id)
    ask_question(create_client(agronomist), farmId=farm.id)

    owner_client.delete(f"/farms/{farm.id}/chat-messages")

    assert ChatMessage.objects.count() == 4
