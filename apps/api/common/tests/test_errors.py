import pytest
from django.db import OperationalError


def post_body(client, body):
    return client.post("/auth/login", body, content_type="application/json")


@pytest.mark.parametrize(
    "body", ["{", "[]", "null", '{"email": NaN}', "[" * 100_000, b"\xff"], ids=lambda body: repr(body[:16])
)
def test_malformed_body_is_refused_with_a_message(client, body):
    response = post_body(client, body)

    assert response.status_code == 400
    assert response.json()["message"]


def test_oversized_body_is_refused(client):
    assert post_body(client, " " * 9_000_000).json() == {
        "code": "payload_too_large",
        "message": "The limit is 8 MB.",
    }


def test_unknown_route_has_the_common_error_body(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not found."}


def test_unreachable_database_gives_503(client, monkeypatch):
    def fail_query(**_credentials):
        raise OperationalError

    monkeypatch.setattr("accounts.auth_views.authenticate", fail_query)

    assert post_body(client, {"email": "grower@example.com", "password": "secret"}).status_code == 503
