from datetime import timedelta

from django.utils import timezone
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from accounts.models import SessionToken, User
from common.secrets import generate_secret, hash_secret

# Longer than a dormant season, so that the first alert of spring reaches a phone unused since harvest.
SESSION_IDLE_TIMEOUT = timedelta(days=365)
LAST_USE_RESOLUTION = timedelta(days=1)


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, SessionToken]:
        now = timezone.now()
        tokens = SessionToken.objects.filter(
            digest=hash_secret(key), last_used_at__gt=now - SESSION_IDLE_TIMEOUT
        )
        token = tokens.select_related("user").first()
        if token is None:
            raise AuthenticationFailed("Your session has ended. Sign in again.", "session_expired")
        if now - token.last_used_at > LAST_USE_RESOLUTION:
            tokens.update(last_used_at=now)
        return token.user, token


def create_session_token(user: User) -> str:
    """Sign a device in and return its bearer token."""
    key = generate_secret()
    SessionToken.objects.create(user=user, digest=hash_secret(key))
    return key


def get_request_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


def get_session_token(request: Request) -> SessionToken:
    token: object = request.auth
    if not isinstance(token, SessionToken):
        raise NotAuthenticated
    return token
