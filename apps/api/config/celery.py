"""The Celery application. Beat's schedule is the PERIODIC_TASKS list of every app's tasks module."""

import os
from typing import Any

from celery import Celery
from celery.beat import Scheduler
from celery.signals import task_prerun
from django.db import close_old_connections

from common.discovery import collect_declarations
from common.tasks import PeriodicTask

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

celery_app = Celery("rowrose")
celery_app.config_from_object("django.conf:settings", namespace="CELERY")
celery_app.autodiscover_tasks()


@task_prerun.connect
def close_unusable_connections(task: Any, **_arguments: Any) -> None:
    """Apply CONN_MAX_AGE and CONN_HEALTH_CHECKS before each task, as Django does before each request."""
    if not task.request.is_eager:
        close_old_connections()


def get_periodic_tasks() -> list[PeriodicTask]:
    return collect_declarations("tasks", "PERIODIC_TASKS")


class PeriodicTaskScheduler(Scheduler):
    """Reads the schedule when beat starts, since task modules cannot be imported while settings load.

    Every task is idempotent and is due at once, so beat needs no state file and a restart postpones nothing.
    """

    def setup_schedule(self) -> None:
        celery_app.conf.beat_schedule = {
            periodic_task.task.name: {
                "task": periodic_task.task.name,
                "schedule": periodic_task.interval,
                "last_run_at": celery_app.now() - periodic_task.interval,
                # Runs that were queued while no worker was up are discarded, except the last one.
                "options": {"expires": periodic_task.interval.total_seconds()},
            }
            for periodic_task in get_periodic_tasks()
        }
        super().setup_schedule()
