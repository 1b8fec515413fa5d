import socket
from uuid import uuid4

import pytest

from dev.stack.processes import LOOPBACK_HOST
from sync.cursor import Cursor, encode_cursor


def send_raw_request(deployment, request_line, *header_lines):
    """Send a request without a body and return the response's status."""
    with socket.create_connection((LOOPBACK_HOST, deployment.stack.api.port), timeout=15) as connection:
        connection.sendall("\r\n".join([request_line, "Host: localhost", *header_lines, "", ""]).encode())
        return int(connection.recv(1024).split()[1])


def test_console_upload_with_an_unescaped_space_leaves_no_key_in_the_log(deployment, grower):
    query = f"ID=WS-1&dateutc=2026-1-4 21:2:35&PASSWORD={grower.station.key}"

    send_raw_request(deployment, f"GET /weatherstation/updateweatherstation.php?{query} HTTP/1.1")

    assert "Invalid request" in deployment.read_log()
    assert grower.station.key not in deployment.read_log()


def test_cursor_of_1000_farms_is_accepted(grower):
    cursor = encode_cursor(Cursor({uuid4(): 100_000 for _ in range(1000)}))

    assert len(grower.pull_records("farm", cursor)) == 1


@pytest.mark.parametrize("path", ["/photos", "/stations/{station_id}/imports", "/sync"])
def test_oversized_request_is_refused_before_its_body_is_sent(deployment, grower, path):
    status = send_raw_request(
        deployment,
        f"POST {path.format(station_id=grower.station.id)} HTTP/1.1",
        f"Authorization: {grower.client.headers['Authorization']}",
        "Content-Type: application/json",
        "Content-Length: 60000000",
    )

    assert status == 413
