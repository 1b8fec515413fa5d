"""A private PostgreSQL cluster that a test may crash."""

import os
import shutil
import subprocess
from contextlib import closing, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg

from dev.stack.processes import LOOPBACK_HOST, find_free_port

# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


class PostgresCluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgres://rowrose@{LOOPBACK_HOST}:{self.port}/rowrose"
        self.is_running = False
        self._program_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())

    def run_program(self, name, *arguments):
        environment = {
            "PGDATA": "data",
            "PGHOST": LOOPBACK_HOST,
            "PGPORT": str(self.port),
            "PGUSER": "rowrose",
        }
        command = [self._program_directory / name, *arguments]
        subprocess.run(
            command, cwd=self.directory, env=environment | {"LC_ALL": "C"}, user=SYSTEM_USER, check=True
        )

    def start_server(self):
        options = f"-c listen_addresses={LOOPBACK_HOST} -c unix_socket_directories="
        self.run_program("pg_ctl", "start", "--log", "server.log", "--options", options)
        self.is_running = True

    def crash_server(self):
        """Stop without a checkpoint, so that the next start performs crash recovery."""
        self.run_program("pg_ctl", "stop", "--mode", "immediate")
        self.is_running = False

    def select_rows(self, query, *parameters):
        with psycopg.connect(self.url) as connection:
            return connection.execute(query, parameters).fetchall()

    @contextmanager
    def lock_scope(self, scope_id):
        """Hold the scope's lock, and yield a function that lists the sessions that wait for it."""
        query = "SELECT pid FROM pg_stat_activity WHERE %s = ANY(pg_blocking_pids(pid))"
        with closing(psycopg.connect(self.url)) as connection:
            connection.execute("SELECT 1 FROM sync_scopeversion WHERE scope_id = %s FOR UPDATE", [scope_id])
            yield lambda: self.select_rows(query, connection.info.backend_pid)


@contextmanager
def run_postgres_cluster():
    with TemporaryDirectory() as directory:
        if SYSTEM_USER:
            shutil.chown(directory, SYSTEM_USER)
        cluster = PostgresCluster(directory)
        cluster.run_program("initdb", "--username=rowrose", "--auth=trust", "--encoding=UTF8", "--no-sync")
        cluster.start_server()
        try:
            cluster.run_program("createdb", "rowrose")
            yield cluster
        finally:
            if cluster.is_running:
                cluster.crash_server()
