"""Keeps requests from waiting for a Redis server that accepts connections but does not answer."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

from kombu.exceptions import OperationalError
from redis import RedisError

# A faster failure, such as a refused connection, delays no request and leaves the circuit closed.
SLOW_FAILURE_THRESHOLD_S = 0.9
OPEN_DURATION_S = 20


class RedisUnavailableError(Exception):
    """The call to the broker or the cache failed, or was skipped because the circuit is open."""


class CircuitBreaker:
    def __init__(self) -> None:
        self._open_until = 0.0

    @contextmanager
    def guard_call(self) -> Iterator[None]:
        """Translate the block's Redis errors. After a timeout, skip all blocks for OPEN_DURATION_S."""
        started_at = time.monotonic()
        if started_at < self._open_until:
            raise RedisUnavailableError
        try:
            yield
        except (OperationalError, RedisError) as error:
            failed_at = time.monotonic()
            if failed_at - started_at >= SLOW_FAILURE_THRESHOLD_S:
                self._open_until = failed_at + OPEN_DURATION_S
            raise RedisUnavailableError from error


redis_circuit_breaker = CircuitBreaker()
