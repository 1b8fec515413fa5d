"""A bounded stream of writes that are retried like those of a device's outbox."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta
from functools import partial
from itertools import count
from threading import Event

import httpx
from django.utils import timezone

from dev.stack.processes import wait_until
from sync.tests.helpers import build_mutation, build_scouting_record
from weather.tests.helpers import build_reading

WRITE_INTERVAL_S = 0.1


def generate_scouting_writes(grower):
    while True:
        record = build_scouting_record(grower.unit, disease="other")
        yield partial(grower.push_mutation, build_mutation("scouting", record))


def generate_reading_writes(grower):
    """The readings are dry and over a week old, so they change no alert."""
    start = timezone.now() - timedelta(days=10)
    for index in count():
        yield partial(grower.post_readings, [build_reading(start + timedelta(minutes=index))])


def attempt_write(send_write):
    """Return False after a failure that a client retries; raise on any other."""
    try:
        send_write()
    except httpx.TransportError:
        return False
    except httpx.HTTPStatusError as error:
        if error.response.status_code != httpx.codes.SERVICE_UNAVAILABLE:
            raise
        return False
    return True


class WriteLoad:
    def __init__(self, grower):
        self.grower = grower
        self.accepted_counts = {"scouting": 0, "reading": 0}
        self.stop_event = Event()

    def send_writes(self, kind, writes):
        while not self.stop_event.wait(WRITE_INTERVAL_S):
            wait_until(partial(attempt_write, next(writes)), f"a {kind} is accepted", poll_interval_s=0.2)
            self.accepted_counts[kind] += 1

    def wait_for_writes(self, write_count=10):
        """Wait until `write_count` further writes of each kind are accepted."""
        initial_counts = dict(self.accepted_counts)
        wait_until(
            lambda: all(
                self.accepted_counts[kind] - initial_counts[kind] >= write_count for kind in initial_counts
            ),
            f"{write_count} writes of each kind are accepted",
        )

    def fetch_stored_counts(self):
        counts = self.grower.client.get(f"/farms/{self.grower.farm.id}/deletion-counts").json()
        return {"scouting": len(self.grower.pull_records("scouting")), "reading": counts["readingCount"]}


@contextmanager
def run_write_load(grower):
    """Write before, during and after the block."""
    load = WriteLoad(grower)
    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(load.send_writes, "scouting", generate_scouting_writes(grower)),
            executor.submit(load.send_writes, "reading", generate_reading_writes(grower)),
        ]
        try:
            load.wait_for_writes()
            yield load
            load.wait_for_writes()
        finally:
            load.stop_event.set()
            for future in futures:
                future.result()
