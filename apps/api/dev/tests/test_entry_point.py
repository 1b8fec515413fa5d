import os
import socket
import subprocess
import sys

from django.conf import settings


def run_entry_point(port, socket_directory):
    """Run `python -m dev` against a directory that holds no PostgreSQL socket, and return its error lines."""
    result = subprocess.run(
        [sys.executable, "-m", "dev", "--host", "127.0.0.1", "--port", str(port)],
        cwd=settings.BASE_DIR,
        env=os.environ | {"DATABASE_URL": "postgres:///absent", "PGHOST": str(socket_directory)},
        capture_output=True,
        text=True,
        timeout=60,
    )
    assert result.returncode == 1
    return result.stderr.splitlines()


def test_missing_postgresql_gets_a_one_line_message(tmp_path):
    [message] = run_entry_point(0, tmp_path)

    assert message.startswith("Cannot create or open database 'absent': start PostgreSQL or set DATABASE_URL")


def test_occupied_port_gets_a_one_line_message(tmp_path):
    with socket.create_server(("127.0.0.1", 0)) as server:
        port = server.getsockname()[1]
        [message] = run_entry_point(port, tmp_path)

    assert message.startswith(f"Cannot listen on port {port}")
