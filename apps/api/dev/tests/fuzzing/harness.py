"""Runs generated examples in process. `--hypothesis-profile long` runs 50 times as many, unseeded."""

import logging
from contextlib import contextmanager
from functools import cache

import schemathesis
from django.core.cache import cache as throttle_cache
from django.db import connection, transaction
from django.test import TestCase
from hypothesis import HealthCheck, settings

from config.base_settings import BASE_DIR


def limit_examples(seeded_example_count):
    """Return settings whose example count grows with that of the active profile."""
    scale = settings.default.max_examples // settings.get_profile("seeded").max_examples
    return settings(max_examples=seeded_example_count * scale, suppress_health_check=list(HealthCheck))


@cache
def load_api_schema():
    return schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml")


@contextmanager
def isolate_example():
    """Roll the block back afterwards. Fail if it logs an error or violates a deferred constraint."""
    throttle_cache.clear()
    with TestCase().assertNoLogs(level=logging.ERROR), transaction.atomic():
        yield
        connection.check_constraints()
        transaction.set_rollback(True)


def run_enqueued_tasks():
    """Return a context manager that runs the block's tasks at its end; a task's exception propagates."""
    return TestCase.captureOnCommitCallbacks(execute=True)
