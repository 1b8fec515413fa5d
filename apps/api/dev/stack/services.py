"""Gunicorn, the Celery workers, beat, a private Redis and an SMTP sink, on production settings."""

import os
import sys
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from django.conf import settings

from dev.fake_services import FAKE_SERVICES
from dev.stack.processes import LOOPBACK_HOST, ServiceProcess, find_free_port

WORKER_CONCURRENCY = 2
CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app", "config"]


@dataclass(frozen=True)
class Stack:
    api_url: str
    redis: ServiceProcess
    worker: ServiceProcess
    delivery_worker: ServiceProcess
    screening_worker: ServiceProcess
    beat: ServiceProcess
    api: ServiceProcess

    def list_workers(self) -> list[ServiceProcess]:
        return [self.worker, self.delivery_worker, self.screening_worker]

    def list_services(self) -> list[ServiceProcess]:
        return [self.redis, *self.list_workers(), self.beat, self.api]


@contextmanager
def run_stack(api_port: int | None = None, mail_directory: Path | None = None) -> Iterator[Stack]:
    """Run every service against this process's database and fake servers.

    Received mail is stored in the Maildir `mail_directory`.
    """
    with (
        TemporaryDirectory() as directory,
        run_smtp_sink(mail_directory or Path(directory, "mail")) as smtp_url,
    ):
        service_urls = {setting_name: getattr(settings, setting_name) for setting_name, _, _ in FAKE_SERVICES}
        stack = define_stack(
            api_port or find_free_port(), service_urls | {"EMAIL_URL": smtp_url}, Path(directory)
        )
        with run_services(stack):
            yield stack


@contextmanager
def run_smtp_sink(mail_directory: Path) -> Iterator[str]:
    """Yield the URL of an SMTP server that stores its mail in the Maildir `mail_directory`."""
    smtp_sink = Controller(Mailbox(mail_directory), hostname=LOOPBACK_HOST, port=find_free_port())
    smtp_sink.start()
    try:
        yield f"smtp://{LOOPBACK_HOST}:{smtp_sink.port}"
    finally:
        smtp_sink.stop()


@contextmanager
def run_services(stack: Stack) -> Iterator[None]:
    with ExitStack() as exit_stack:
        for service in stack.list_services():
            exit_stack.callback(service.kill_process)
            service.start_process()
        yield


def define_stack(
    api_port: int, service_urls: Mapping[str, str], state_directory: Path, log_file: IO[bytes] | None = None
) -> Stack:
    """`service_urls` overrides this process's environment. Without `log_file`, output is inherited."""
    redis_port = find_free_port()
    environment = {
        **os.environ,
        **service_urls,
        "DJANGO_SETTINGS_MODULE": "dev.stack.settings",
        "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}",
        "MEDIA_ROOT": str(state_directory / "media"),
        "SENTRY_DSN": "",
    }
    redis_command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(redis_port), "--save", ""]
    redis_command += ["--logfile", str(state_directory / "redis.log")]
    beat_command = [*CELERY_COMMAND, "beat"]
    api_command = [sys.executable, "-m", "gunicorn", "--bind", f"{LOOPBACK_HOST}:{api_port}"]
    return Stack(
        api_url=f"http://{LOOPBACK_HOST}:{api_port}",
        redis=ServiceProcess(redis_command, environment, redis_port),
        worker=ServiceProcess(build_worker_command("celery"), environment, log_file=log_file),
        delivery_worker=ServiceProcess(build_worker_command("delivery"), environment, log_file=log_file),
        screening_worker=ServiceProcess(build_worker_command("screening"), environment, log_file=log_file),
        beat=ServiceProcess(beat_command, environment, log_file=log_file),
        api=ServiceProcess([*api_command, "--log-level", "warning"], environment, api_port, log_file),
    )


def build_worker_command(queue_name: str) -> list[str]:
    options = [
        "--queues",
        queue_name,
        "--hostname",
        f"{queue_name}@%h",
        "--without-gossip",
        "--without-mingle",
    ]
    return [*CELERY_COMMAND, "worker", *options, "--concurrency", str(WORKER_CONCURRENCY)]
