import pytest
from rest_framework.test import APIClient

from alerts.models import PendingPush, PushToken
from alerts.pushes import PushMessage, enqueue_push

TOKEN = "ExponentPushToken[abc-123]"


def register_token(client, token=TOKEN):
    return client.post("/push-tokens", {"token": token})


def list_tokens():
    return list(PushToken.objects.order_by("id").values_list("user_id", "token"))


def test_registration_is_idempotent(owner, owner_client):
    statuses = [register_token(owner_client).status_code for _ in range(2)]

    assert (statuses, list_tokens()) == ([204, 204], [(owner.id, TOKEN)])


def test_new_token_replaces_the_devices_old_one(owner, owner_client):
    register_token(owner_client, "ExpoPushToken[old]")

    register_token(owner_client)

    assert list_tokens() == [(owner.id, TOKEN)]


def test_next_user_of_a_device_takes_its_token_without_the_pending_pushes(
    owner, owner_client, outsider, create_client
):
    register_token(owner_client)
    enqueue_push([owner.id], PushMessage("Title", "Body", {}, "topic"))

    register_token(create_client(outsider))

    assert (list_tokens(), PendingPush.objects.count()) == ([(outsider.id, TOKEN)], 0)


@pytest.mark.parametrize(("method", "path"), [("delete", "/push-tokens"), ("post", "/auth/logout")])
def test_removal_and_sign_out_delete_only_this_devices_token(
    owner, owner_client, create_client, method, path
):
    register_token(owner_client, "ExpoPushToken[phone]")
    register_token(create_client(owner))

    getattr(owner_client, method)(path)

    assert list_tokens() == [(owner.id, TOKEN)]


@pytest.mark.parametrize("token", ["", "abc", "ExponentPushToken[]", f"ExponentPushToken[{'a' * 300}]", None])
def test_malformed_token_is_refused(owner_client, token):
    response = register_token(owner_client, token)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["token"])


@pytest.mark.parametrize("method", ["post", "delete"])
def test_signed_out_caller_is_refused(method):
    assert getattr(APIClient(), method)("/push-tokens").status_code == 401
