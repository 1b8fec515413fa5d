"""The development API with everything that it needs in one process."""

import logging
import time
from collections.abc import Callable
from datetime import timedelta
from functools import partial
from threading import Thread

from django.conf import settings
from django.core.servers.basehttp import run
from django.core.wsgi import get_wsgi_application
from django.db import connection

from config.celery import get_periodic_tasks
from dev import fake_push
from dev.fake_services import FAKE_SERVICES, start_fake_services
from dev.seed.samples import PASSWORD, USERS
from dev.seed.seeding import seed_database
from dev.seed.weather import simulate_stations

logger = logging.getLogger(__name__)

STATION_SIMULATION_INTERVAL = timedelta(minutes=1)


def serve_api(host: str, port: int) -> None:
    application = get_wsgi_application()
    fake_push.logger.setLevel(logging.INFO)
    weather = start_fake_services()
    seeded_at = seed_database(weather)
    connection.close()
    _start_timer(partial(simulate_stations, weather, seeded_at), STATION_SIMULATION_INTERVAL)
    for periodic_task in get_periodic_tasks():
        _start_timer(periodic_task.task.run, periodic_task.interval)
    run(host, port, application, threading=True, on_bind=partial(_print_addresses, host))


def _start_timer(job: Callable[[], object], interval: timedelta) -> None:
    def repeat_job() -> None:
        while True:
            try:
                job()
            except Exception:
                logger.exception("Periodic job %r failed", job)
            connection.close()
            time.sleep(interval.total_seconds())

    Thread(target=repeat_job, daemon=True).start()


def _print_addresses(host: str, port: int) -> None:
    lines = [
        f"RowRose API: http://localhost:{port} (listening on {host})",
        *(f"  {name}: {getattr(settings, name)}" for name, _, _ in FAKE_SERVICES),
        f"Test logins, all with the password {PASSWORD}:",
        *(f"  {user.email}" for user in USERS),
        "Mail and pushes are printed here. Ctrl-C stops the server.",
    ]
    print("\n".join(lines), flush=True)
