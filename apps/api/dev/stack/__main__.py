"""Usage: python -m dev.stack --port PORT --mail-directory DIRECTORY

Serves the sample data from a disposable deployment until SIGINT or SIGTERM.
"""

import argparse
import shutil
import signal
from contextlib import suppress
from pathlib import Path
from threading import Event

from dev.stack.database import use_disposable_database


def serve_stack(api_port: int, mail_directory: Path) -> None:
    # Modules that import models load only after Django is set up.
    from dev.fake_services import start_fake_services
    from dev.seed.seeding import seed_database
    from dev.stack.services import run_stack

    seed_database(start_fake_services())
    with run_stack(api_port, mail_directory):
        Event().wait()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.stack")
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--mail-directory", type=Path, required=True, help="Maildir for received mail")
    arguments = parser.parse_args()
    if shutil.which("redis-server") is None:
        parser.exit(1, "redis-server is not on PATH; install Redis.\n")

    arguments.mail_directory.parent.mkdir(parents=True, exist_ok=True)
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), use_disposable_database():
        serve_stack(arguments.port, arguments.mail_directory)


if __name__ == "__main__":
    main()
