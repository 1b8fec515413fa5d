"""Sends pending pushes in batches and checks their receipts."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from alerts import expo
from alerts.models import PendingPush, PushToken

logger = logging.getLogger(__name__)

PUSH_LIFETIME = timedelta(hours=24)
# Longer than the request timeout, so that no second worker claims a push that is being sent.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DOUBLINGS = 4
RECEIPT_DELAY = timedelta(minutes=15)

# The app creates Android notification channels with these ids.
AUDIBLE_CHANNEL_ID = "alerts"
SILENT_CHANNEL_ID = "updates"


def send_pending_pushes() -> None:
    """Send every push that is due. A device receives its pushes in the order in which they were queued."""
    while pushes := _claim_pushes(_select_sendable_pushes(), expo.MAX_MESSAGES_PER_REQUEST):
        try:
            _send_batch_by_project(pushes)
        except expo.PushServiceError:
            logger.exception("Sending %d pushes failed; they will be retried", len(pushes))
            return


def check_push_receipts() -> None:
    """Delete the pushes that were delivered or have expired, and handle those that failed."""
    PendingPush.objects.filter(created_at__lte=timezone.now() - PUSH_LIFETIME).delete()
    while pushes := _claim_pushes(PendingPush.objects.exclude(ticket_id=""), expo.MAX_RECEIPTS_PER_REQUEST):
        try:
            receipts = expo.fetch_receipts([push.ticket_id for push in pushes])
        except expo.PushServiceError:
            logger.exception("Fetching %d push receipts failed; they will be retried", len(pushes))
            return
        _store_results([(push, receipts[push.ticket_id]) for push in pushes if push.ticket_id in receipts])


def _select_sendable_pushes() -> QuerySet[PendingPush]:
    now = timezone.now()
    unsent_pushes = PendingPush.objects.filter(ticket_id="", created_at__gt=now - PUSH_LIFETIME)
    waiting_predecessors = unsent_pushes.filter(
        push_token=OuterRef("push_token"), id__lt=OuterRef("id"), next_attempt_at__gt=now
    )
    return unsent_pushes.exclude(Exists(waiting_predecessors))


@transaction.atomic
def _claim_pushes(candidates: QuerySet[PendingPush], limit: int) -> list[PendingPush]:
    """Return up to `limit` due pushes with their retry already scheduled, in case this worker is killed."""
    now = timezone.now()
    due_pushes = candidates.filter(next_attempt_at__lte=now).select_related("push_token").order_by("id")
    pushes = list(due_pushes.select_for_update(skip_locked=True, of=["self"])[:limit])
    for push in pushes:
        push.next_attempt_at = now + FIRST_RETRY_DELAY * 2 ** min(push.attempt_count, MAX_RETRY_DOUBLINGS)
        push.attempt_count += 1
    PendingPush.objects.bulk_update(pushes, ["next_attempt_at", "attempt_count"])
    return pushes


def _send_batch_by_project(pushes: Sequence[PendingPush]) -> None:
    try:
        _send_batch(pushes)
    except expo.MixedProjectsError as error:
        # One token of another project fails the whole request, and must not block the other tokens.
        for tokens in error.token_groups:
            try:
                _send_batch([push for push in pushes if push.push_token.token in tokens])
            except expo.PushServiceError:
                logger.exception("Sending to %d tokens of one Expo project failed", len(tokens))


def _send_batch(pushes: Sequence[PendingPush]) -> None:
    now = timezone.now()
    tickets = expo.send_messages([_build_message(push, now) for push in pushes])
    _store_results(list(zip(pushes, tickets, strict=True)))


def _build_message(push: PendingPush, now: datetime) -> dict[str, object]:
    is_audible = push.audible_until is not None and now < push.audible_until
    return {
        "to": push.push_token.token,
        "title": push.title,
        "body": push.body,
        "data": push.data,
        "sound": "default" if is_audible else None,
        "channelId": AUDIBLE_CHANNEL_ID if is_audible else SILENT_CHANNEL_ID,
        "priority": "high",
        "ttl": max(1, int((push.created_at + PUSH_LIFETIME - now).total_seconds())),
        # iOS replaces a displayed notification by collapseId, Android by tag.
        "collapseId": push.collapse_id,
        "tag": push.collapse_id,
    }


def _store_results(results: Sequence[tuple[PendingPush, expo.PushResult]]) -> None:
    """Apply tickets or receipts. A push stays only to await its receipt or to be sent again."""
    kept_pushes, finished_push_ids, dead_token_ids = [], [], []
    for push, result in results:
        push.ticket_id = result.ticket_id
        if result.ticket_id:
            push.next_attempt_at = timezone.now() + RECEIPT_DELAY
            kept_pushes.append(push)
        elif result.error_code == expo.MESSAGE_RATE_EXCEEDED:
            kept_pushes.append(push)
        elif result.error_code == expo.DEVICE_NOT_REGISTERED:
            dead_token_ids.append(push.push_token_id)
        else:
            finished_push_ids.append(push.id)
            if result.error_code:
                logger.error("Push %d failed permanently with error code %s", push.id, result.error_code)
    PendingPush.objects.bulk_update(kept_pushes, ["ticket_id", "next_attempt_at"])
    PendingPush.objects.filter(id__in=finished_push_ids).delete()
    PushToken.objects.filter(id__in=dead_token_ids).delete()
