"""The stack on a private PostgreSQL cluster, with a fault proxy in front of each outside service."""

import re
import subprocess
import sys
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass
from mailbox import Maildir
from pathlib import Path

import httpx

from config.base_settings import BASE_DIR
from dev.fake_services import FAKE_SERVICES
from dev.http_server import start_http_server
from dev.stack.processes import find_free_port, wait_until
from dev.stack.services import Stack, define_stack, run_services, run_smtp_sink
from dev.stack.tests.fault_proxy import FaultProxy
from dev.stack.tests.postgres_cluster import PostgresCluster, run_postgres_cluster

# Covers the slowest recovery: the forecast's first backoff (90 s) and the sweep after it (60 s).
RECOVERY_TIMEOUT_S = 200


@dataclass(frozen=True)
class Deployment:
    stack: Stack
    postgres: PostgresCluster
    proxies: dict[str, FaultProxy]
    state_directory: Path

    def read_log(self):
        return (self.state_directory / "services.log").read_text()

    def list_mail_bodies(self, recipient):
        messages = Maildir(self.state_directory / "mail")
        return [message.get_payload() for message in messages if message["To"] == recipient]

    def read_mailed_code(self, recipient):
        [body] = self.list_mail_bodies(recipient)
        return re.search(r"\b\d{6}\b", body)[0]

    def list_failed_health_checks(self):
        with suppress(httpx.TransportError):
            checks = httpx.get(f"{self.stack.api_url}/health", timeout=15).json()
            return [name for name, is_passing in checks.items() if not is_passing]
        return ["api"]

    def start_stopped_services(self):
        """Do what systemd does in production."""
        if not self.postgres.is_running:
            self.postgres.start_server()
        for service in self.stack.list_services():
            if service.process is None:
                service.start_process()
        wait_until(lambda: not self.list_failed_health_checks(), "every health check passes")


def wait_for_recovery(condition, description):
    wait_until(condition, description, RECOVERY_TIMEOUT_S, poll_interval_s=0.5)


@contextmanager
def run_deployment(state_directory):
    with ExitStack() as exit_stack:
        postgres = exit_stack.enter_context(run_postgres_cluster())
        upstream_urls = {"EMAIL_URL": exit_stack.enter_context(run_smtp_sink(state_directory / "mail"))}
        for setting_name, handler_class, base_path in FAKE_SERVICES:
            server = exit_stack.enter_context(start_http_server(handler_class))
            upstream_urls[setting_name] = server.url + base_path
        proxies = {name: exit_stack.enter_context(FaultProxy(url)) for name, url in upstream_urls.items()}
        service_urls = {name: proxy.url for name, proxy in proxies.items()} | {"DATABASE_URL": postgres.url}
        log_file = exit_stack.enter_context((state_directory / "services.log").open("ab"))
        stack = define_stack(find_free_port(), service_urls, state_directory, log_file)
        migration_command = [sys.executable, "manage.py", "migrate", "--verbosity", "0"]
        subprocess.run(migration_command, cwd=BASE_DIR, env=stack.api.environment, check=True)
        exit_stack.enter_context(run_services(stack))
        yield Deployment(stack, postgres, proxies, state_directory)
