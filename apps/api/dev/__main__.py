"""Usage: python -m dev

Creates, migrates and seeds the development database, then serves the API and reloads it on code changes.
"""

import argparse
import socket
import sys

from django.utils.autoreload import run_with_reloader

from dev.bootstrap import create_database, migrate_database


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Run the development API.")
    parser.add_argument(
        "--host", default="0.0.0.0", help="default: every interface, so that a phone can connect"
    )
    parser.add_argument("--port", type=int, default=8000, help="default: 8000")
    return parser.parse_args()


def require_free_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        sys.exit(f"Cannot listen on port {port}: {error.strerror}")


def start_server(host: str, port: int) -> None:
    migrate_database()
    # Modules that import models load only after Django is set up.
    from dev.server import serve_api

    serve_api(host, port)


def main() -> None:
    arguments = parse_arguments()
    require_free_port(arguments.host, arguments.port)
    create_database()
    run_with_reloader(start_server, arguments.host, arguments.port)


if __name__ == "__main__":
    main()
