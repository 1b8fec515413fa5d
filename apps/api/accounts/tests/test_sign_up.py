from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from accounts.models import EmailCode, User
from accounts.tests.factories import PASSWORD, UserFactory
from accounts.tests.mailbox import build_wrong_code, read_latest_code

EMAIL = "grower@example.com"


def post_sign_up(client, **overrides):
    return client.post(
        "/auth/signup", {"email": EMAIL, "password": PASSWORD, "displayName": "Grower"} | overrides
    )


def post_verify(client, code, **overrides):
    return client.post("/auth/verify", {"email": EMAIL, "code": code, "password": PASSWORD} | overrides)


def test_mailed_code_creates_the_account_and_a_session(client):
    post_sign_up(client)

    session = post_verify(client, read_latest_code()).json()

    assert (session["user"]["displayName"], session["user"]["alertThreshold"]) == ("Grower", "high")
    assert client.get("/sync", HTTP_AUTHORIZATION=f"Bearer {session['token']}").status_code == 200


def test_unverified_address_cannot_sign_in(client):
    post_sign_up(client)

    assert client.post("/auth/login", {"email": EMAIL, "password": PASSWORD}).status_code == 401


def test_address_is_case_insensitive(client):
    post_sign_up(client, email="Grower@Example.COM")

    assert post_verify(client, read_latest_code()).json()["user"]["email"] == EMAIL


def test_code_is_single_use(client):
    post_sign_up(client)
    post_verify(client, read_latest_code())

    assert post_verify(client, read_latest_code()).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("minute_count", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(client, minute_count, expected_status):
    post_sign_up(client)

    with time_machine.travel(timezone.now() + timedelta(minutes=minute_count)):
        assert post_verify(client, read_latest_code()).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, failure_count, expected_status):
    post_sign_up(client)
    for _ in range(failure_count):
        post_verify(client, build_wrong_code())

    assert post_verify(client, read_latest_code()).status_code == expected_status


def test_resent_code_keeps_the_display_name(client):
    post_sign_up(client)

    client.post("/auth/resend-code", {"email": EMAIL})

    assert post_verify(client, read_latest_code()).json()["user"]["displayName"] == "Grower"


def test_sixth_code_within_an_hour_is_refused(client):
    statuses = [post_sign_up(client).status_code for _ in range(6)]

    assert statuses == [202, 202, 202, 202, 202, 429]


def test_code_is_not_stored_in_plain_text(client):
    post_sign_up(client)

    assert len(EmailCode.objects.get().digest) == 64


def test_reply_does_not_reveal_a_registered_address(client):
    UserFactory(email=EMAIL)

    registered_response = post_sign_up(client)
    unregistered_response = post_sign_up(client, email="other@example.com")

    assert registered_response.status_code == unregistered_response.status_code
    assert registered_response.content == unregistered_response.content


def test_registered_address_gets_a_notice_instead_of_a_code(client, mailoutbox):
    UserFactory(email=EMAIL)

    post_sign_up(client)

    assert [message.subject for message in mailoutbox] == ["You already have a RowRose account"]


def test_password_of_a_strangers_sign_up_never_takes_effect(client):
    post_sign_up(client)
    post_sign_up(client, password="chosen-by-a-stranger")

    post_verify(client, read_latest_code())

    assert User.objects.get().check_password(PASSWORD)


@pytest.mark.parametrize("password", ["short", "password123", "19283746501"])
def test_weak_password_is_refused(client, password):
    assert list(post_sign_up(client, password=password).json()["fieldErrors"]) == ["password"]


def test_smtp_failure_is_reported_and_uses_no_quota(client, monkeypatch):
    def refuse_connection(*_args, **_kwargs):
        raise ConnectionRefusedError

    monkeypatch.setattr("accounts.mail.send_mail", refuse_connection)

    assert post_sign_up(client).status_code == 503
    assert not EmailCode.objects.exists()


@pytest.mark.parametrize("email", ['"a\\\rb"@example.com', "grower@\ufffd.example"])
def test_address_that_smtp_cannot_encode_is_refused(client, email):
    assert post_sign_up(client, email=email).json()["fieldErrors"] == {
        "email": ["Enter a valid email address."]
    }
