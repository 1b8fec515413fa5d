import logging

from rest_framework.request import Request
from rest_framework.throttling import UserRateThrottle
from rest_framework.views import APIView

from common.circuit_breaker import RedisUnavailableError, redis_circuit_breaker

logger = logging.getLogger(__name__)


class FailOpenThrottle(UserRateThrottle):
    """Limits requests per user, or per client address when signed out; allows them while Redis is down.

    A subclass sets `scope` and `rate`.
    """

    def allow_request(self, request: Request, view: APIView) -> bool:
        try:
            with redis_circuit_breaker.guard_call():
                return super().allow_request(request, view)
        except RedisUnavailableError:
            logger.warning("The cache is unreachable; throttle scope %s was not applied", self.scope)
            return True
