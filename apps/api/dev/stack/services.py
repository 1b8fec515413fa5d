"""Gunicorn, a Celery worker, beat, a private Redis and an SMTP sink, on production settings."""

import os
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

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
    beat: ServiceProcess
    api: ServiceProcess


@contextmanager
def run_stack(api_port: int | None = None, mail_directory: Path | None = None) -> Iterator[Stack]:
    """Run every service against this process's database and fake servers.

    Received mail is stored in the Maildir `mail_directory`.
    """
    with ExitStack() as exit_stack:
        state_directory = Path(exit_stack.enter_context(TemporaryDirectory()))
        mailbox = Mailbox(mail_directory or state_directory / "mail")
        smtp_sink = Controller(mailbox, hostname=LOOPBACK_HOST, port=find_free_port())
        smtp_sink.start()
        exit_stack.callback(smtp_sink.stop)

        stack = define_stack(api_port or find_free_port(), smtp_sink.port, state_directory)
        for service in (stack.redis, stack.worker, stack.beat, stack.api):
            exit_stack.callback(service.kill_process)
            service.start_process()
        yield stack


def define_stack(api_port: int, smtp_port: int, state_directory: Path) -> Stack:
    redis_port = find_free_port()
    environment = {
        **os.environ,
        **{setting_name: getattr(settings, setting_name) for setting_name, _, _ in FAKE_SERVICES},
        "DJANGO_SETTINGS_MODULE": "dev.stack.settings",
        "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}",
        "EMAIL_URL": f"smtp://{LOOPBACK_HOST}:{smtp_port}",
        "MEDIA_ROOT": str(state_directory / "media"),
    }
    redis_command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(redis_port), "--save", ""]
    redis_command += ["--logfile", str(state_directory / "redis.log")]
    worker_command = [*CELERY_COMMAND, "worker", "--concurrency", str(WORKER_CONCURRENCY)]
    beat_command = [*CELERY_COMMAND, "beat", "--schedule", str(state_directory / "schedule")]
    api_command = [sys.executable, "-m", "gunicorn", "--bind", f"{LOOPBACK_HOST}:{api_port}"]
    return Stack(
        api_url=f"http://{LOOPBACK_HOST}:{api_port}",
        redis=ServiceProcess(redis_command, environment, redis_port),
        worker=ServiceProcess(worker_command, environment),
        beat=ServiceProcess(beat_command, environment),
        api=ServiceProcess([*api_command, "--log-level", "warning"], environment, api_port),
    )
