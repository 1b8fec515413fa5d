from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from accounts.models import SessionToken
from accounts.tasks import delete_expired_credentials
from accounts.tests.factories import PASSWORD


def post_login(client, email, password=PASSWORD, **extra):
    return client.post("/auth/login", {"email": email, "password": password}, **extra)


def test_login_ignores_the_case_of_the_address(client, owner):
    assert post_login(client, owner.email.upper()).json()["user"]["id"] == str(owner.id)


def test_wrong_password_and_unknown_address_get_the_same_401(client, owner):
    wrong_password_response = post_login(client, owner.email, "wrong-password")
    unknown_address_response = post_login(client, "nobody@example.com")

    assert wrong_password_response.status_code == unknown_address_response.status_code == 401
    assert wrong_password_response.json() == unknown_address_response.json()


def test_stored_digest_is_not_a_valid_token(client, owner):
    post_login(client, owner.email)

    response = client.get("/sync", HTTP_AUTHORIZATION=f"Bearer {SessionToken.objects.get().digest}")

    assert response.status_code == 401


def test_logout_ends_only_that_devices_session(create_client, owner):
    phone_client, tablet_client = create_client(owner), create_client(owner)

    phone_client.post("/auth/logout")

    assert (phone_client.get("/sync").status_code, tablet_client.get("/sync").status_code) == (401, 200)


def test_session_expires_after_a_year_without_use(create_client, owner):
    client = create_client(owner)

    with time_machine.travel(timezone.now() + timedelta(days=366)):
        assert client.get("/sync").json()["code"] == "session_expired"


def test_use_extends_the_session(create_client, owner):
    client = create_client(owner)
    with time_machine.travel(timezone.now() + timedelta(days=300)):
        client.get("/sync")

    with time_machine.travel(timezone.now() + timedelta(days=600)):
        assert client.get("/sync").status_code == 200


@pytest.mark.parametrize(("day_count", "expected_token_count"), [(364, 1), (366, 0)])
def test_sweep_deletes_expired_sessions(create_client, owner, day_count, expected_token_count):
    create_client(owner)

    with time_machine.travel(timezone.now() + timedelta(days=day_count)):
        delete_expired_credentials()

    assert SessionToken.objects.count() == expected_token_count


def test_logins_to_one_account_are_limited_across_client_addresses(client, owner, settings):
    settings.AUTH_RATE_LIMIT = "2/min"

    responses = [
        post_login(client, owner.email, "wrong", REMOTE_ADDR=f"127.0.0.{index}") for index in (1, 2, 3)
    ]

    assert [response.status_code for response in responses] == [401, 401, 429]
