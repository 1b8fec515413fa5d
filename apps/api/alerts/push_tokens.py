from django.db import transaction

from accounts.models import SessionToken
from alerts.models import PushToken


@transaction.atomic
def register_push_token(session_token: SessionToken, token: str) -> None:
    """Bind `token` to this sign-in. Pushes still queued for an earlier sign-in on the device are dropped."""
    PushToken.objects.filter(token=token).exclude(session_token=session_token).delete()
    PushToken.objects.filter(session_token=session_token).exclude(token=token).delete()
    push_token = PushToken(session_token=session_token, user_id=session_token.user_id, token=token)
    PushToken.objects.bulk_create([push_token], ignore_conflicts=True)


def delete_push_token(session_token: SessionToken) -> None:
    PushToken.objects.filter(session_token=session_token).delete()
