"""Queues push notifications. A queued push is a table row, so no crash or outage loses it."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.utils import timezone

from alerts.models import PendingPush, PushToken
from alerts.tasks import deliver_pushes
from common.tasks import enqueue_on_commit


@dataclass(frozen=True)
class PushMessage:
    """A notification. It replaces a delivered one with the same `collapse_id`.

    It makes a sound only if it is sent before `audible_until`.
    """

    title: str
    body: str
    data: Mapping[str, str]
    collapse_id: str
    audible_until: datetime | None = None


def enqueue_push(user_ids: Iterable[UUID], message: PushMessage) -> None:
    """Queue `message` for every device of `user_ids`, within the caller's transaction."""
    enqueue_user_pushes(dict.fromkeys(user_ids, message))


def enqueue_user_pushes(messages_by_user_id: Mapping[UUID, PushMessage]) -> None:
    """Queue one message per user for each of that user's devices."""
    now = timezone.now()
    pushes = [
        PendingPush(
            push_token=push_token,
            created_at=now,
            next_attempt_at=now,
            **vars(messages_by_user_id[push_token.user_id]),
        )
        for push_token in PushToken.objects.filter(user_id__in=messages_by_user_id)
    ]
    if pushes:
        PendingPush.objects.bulk_create(pushes)
        enqueue_on_commit(deliver_pushes)
