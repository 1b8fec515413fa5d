from django.conf import settings

from config.celery import PeriodicTaskScheduler, celery_app, get_periodic_tasks


def test_every_periodic_task_is_due_when_beat_starts():
    schedule = PeriodicTaskScheduler(celery_app).schedule

    due_task_names = {name for name, entry in schedule.items() if entry.is_due().is_due}

    assert due_task_names == {periodic_task.task.name for periodic_task in get_periodic_tasks()}


def test_every_route_names_an_existing_task():
    celery_app.autodiscover_tasks(force=True)

    assert settings.CELERY_TASK_ROUTES.keys() <= celery_app.tasks.keys()
