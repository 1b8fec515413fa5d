import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from typing import IO

from config.base_settings import BASE_DIR

LOOPBACK_HOST = "127.0.0.1"
POLL_INTERVAL_S = 0.05


@dataclass
class ServiceProcess:
    """A child process with its descendants, which can be killed and started again."""

    command: Sequence[str]
    environment: Mapping[str, str] = field(repr=False)
    port: int | None = None
    log_file: IO[bytes] | None = None
    process: subprocess.Popen[bytes] | None = None

    def start_process(self) -> None:
        """Start the process, and wait until it listens if it has a port."""
        self.process = subprocess.Popen(
            self.command,
            cwd=BASE_DIR,
            env=self.environment,
            stdout=self.log_file,
            stderr=self.log_file,
            process_group=0,
        )
        if (port := self.port) is not None:
            wait_until(lambda: is_listening(port), f"{self.command[0]} listens on port {port}")

    def kill_process(self) -> None:
        if self.process is None:
            return
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()
        self.process = None


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return int(server.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(
    condition: Callable[[], bool],
    description: str,
    timeout_s: float = 60,
    poll_interval_s: float = POLL_INTERVAL_S,
) -> None:
    deadline = time.monotonic() + timeout_s
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Condition {description!r} was still false after {timeout_s} s")
        time.sleep(poll_interval_s)
