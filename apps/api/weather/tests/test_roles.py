import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from rest_framework.test import APIClient

from farms.tests.actors import NON_MEMBERS
from weather.imports import create_import

# Method, path and the status on success.
MANAGEMENT_ROUTES = [
    ("post", "/stations", 201),
    ("patch", "/stations/{station}", 200),
    ("delete", "/stations/{station}", 204),
    ("post", "/stations/{station}/key", 200),
    ("post", "/stations/{station}/imports", 202),
    ("get", "/stations/{station}/imports/{station_import}", 200),
]
READ_ROUTES = [("get", "/units/{unit}/forecast", 200), ("get", "/units/{unit}/readings", 200)]
ALL_ROUTES = [route[:2] for route in MANAGEMENT_ROUTES + READ_ROUTES]


@pytest.fixture
def request_status(station, unit):
    station_import = create_import(station, b"", {})

    def send_request(client, method, path):
        url = path.format(station=station.id, unit=unit.id, station_import=station_import.id)
        if path.endswith("/imports"):
            return client.post(
                url, {"file": SimpleUploadedFile("a.csv", b"a")}, format="multipart"
            ).status_code
        return getattr(client, method)(url, {"externalId": "WS-2", "unitId": unit.id}).status_code

    return send_request


@pytest.mark.parametrize("actor", ["owner", "technician"], indirect=True)
@pytest.mark.parametrize(("method", "path", "expected_status"), MANAGEMENT_ROUTES + READ_ROUTES)
def test_owners_and_technicians_use_every_route(
    request_status, create_client, actor, method, path, expected_status
):
    assert request_status(create_client(actor), method, path) == expected_status


@pytest.mark.parametrize(
    ("method", "path", "expected_status"), [(*route[:2], 403) for route in MANAGEMENT_ROUTES] + READ_ROUTES
)
def test_an_agronomist_only_reads(request_status, create_client, agronomist, method, path, expected_status):
    assert request_status(create_client(agronomist), method, path) == expected_status


@pytest.mark.parametrize("actor", NON_MEMBERS, indirect=True)
@pytest.mark.parametrize(("method", "path"), ALL_ROUTES)
def test_a_non_member_learns_nothing(request_status, create_client, actor, method, path):
    assert request_status(create_client(actor), method, path) == 404


@pytest.mark.parametrize(("method", "path"), ALL_ROUTES)
def test_a_station_key_is_not_a_session_token(request_status, station, method, path):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {station.key}")

    assert request_status(client, method, path) == 401
