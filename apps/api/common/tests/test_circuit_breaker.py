from contextlib import suppress
from unittest.mock import patch

import pytest
from redis import RedisError

from common.circuit_breaker import CircuitBreaker, RedisUnavailableError


@pytest.mark.parametrize(
    ("failure_time_s", "retry_time_s", "expected_call_count"), [(0.01, 0.02, 1), (2, 21, 0), (2, 22, 1)]
)
def test_only_a_timeout_opens_the_circuit_for_20_seconds(failure_time_s, retry_time_s, expected_call_count):
    circuit_breaker, call_count = CircuitBreaker(), 0

    with patch("common.circuit_breaker.time") as time:
        time.monotonic.side_effect = [0, failure_time_s, retry_time_s]
        with suppress(RedisUnavailableError), circuit_breaker.guard_call():
            raise RedisError
        with suppress(RedisUnavailableError), circuit_breaker.guard_call():
            call_count += 1

    assert call_count == expected_call_count
