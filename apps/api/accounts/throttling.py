from django.conf import settings
from rest_framework.request import Request
from rest_framework.views import APIView

from common.secrets import hash_secret
from common.throttling import FailOpenThrottle


class AuthThrottle(FailOpenThrottle):
    scope = "auth"

    def get_rate(self) -> str:
        return str(settings.AUTH_RATE_LIMIT)


class LoginAddressThrottle(AuthThrottle):
    """Applies the same rate to one email address, whichever client addresses the attempts come from."""

    def get_cache_key(self, request: Request, view: APIView) -> str:
        email = request.data.get("email") if isinstance(request.data, dict) else None
        return f"throttle_login_{hash_secret(ascii(str(email).strip().lower()))}"
