from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import pytest

from alerts.delivery import check_push_receipts, send_pending_pushes
from alerts.models import PendingPush, PushToken
from alerts.pushes import PushMessage, enqueue_push
from alerts.tests.factories import PushTokenFactory, get_time

MESSAGE = PushMessage("Title", "Body", {"screen": "unit"}, "topic", audible_until=get_time(1))


@pytest.fixture
def push_token(db, push_service):
    """A device with one pending push."""
    push_token = PushTokenFactory()
    enqueue_push([push_token.user_id], MESSAGE)
    return push_token


def run_periodic_tasks(clock, after_minutes):
    clock.shift(timedelta(minutes=after_minutes))
    send_pending_pushes()
    check_push_receipts()


def test_message_follows_the_expo_contract(push_token, push_service):
    send_pending_pushes()

    assert push_service.messages == [
        {
            "to": push_token.token,
            "title": "Title",
            "body": "Body",
            "data": {"screen": "unit"},
            "sound": "default",
            "channelId": "alerts",
            "priority": "high",
            "ttl": 86400,
            "collapseId": "topic",
            "tag": "topic",
        }
    ]


def test_access_token_is_sent_as_bearer(push_token, push_service, settings):
    settings.EXPO_ACCESS_TOKEN = push_service.required_access_token = "secret"

    send_pending_pushes()

    assert len(push_service.messages) == 1


def test_pushes_are_sent_in_batches_of_100(owner, push_service):
    PushTokenFactory.create_batch(130, user=owner)
    enqueue_push([owner.id], MESSAGE)

    send_pending_pushes()

    assert push_service.batch_sizes == [100, 30]


def test_delivered_push_is_sent_once_and_deleted_with_its_receipt(push_token, push_service, clock):
    for after_minutes in (0, 5, 15, 15):
        run_periodic_tasks(clock, after_minutes)

    assert (len(push_service.messages), PendingPush.objects.count()) == (1, 0)


@pytest.mark.parametrize(
    "response",
    [
        (429, {}),
        (503, "Unavailable"),
        (400, {}),
        (200, "nonsense"),
        (200, {"data": []}),
        (200, {"data": [None]}),
        (200, {"data": [{"status": "ok"}]}),
    ],
)
def test_failed_request_is_retried(push_token, push_service, clock, response):
    push_service.queued_responses = [response]

    send_pending_pushes()
    run_periodic_tasks(clock, after_minutes=1)

    assert len(push_service.messages) == 1


def test_retry_delay_doubles(push_token, push_service, clock):
    push_service.queued_responses = [(503, {})] * 2
    message_counts = []
    for after_minutes in (0, 1, 1, 1):
        run_periodic_tasks(clock, after_minutes)
        message_counts.append(len(push_service.messages))

    assert message_counts == [0, 0, 0, 1]


def test_push_of_a_killed_worker_is_sent_by_the_next_run(push_token, push_service, clock):
    with patch("alerts.expo.send_messages", side_effect=SystemExit), pytest.raises(SystemExit):
        send_pending_pushes()

    run_periodic_tasks(clock, after_minutes=1)

    assert len(push_service.messages) == 1


def test_retried_push_never_arrives_after_its_successor(push_token, push_service, clock):
    push_service.queued_responses = [(503, {})]
    send_pending_pushes()
    enqueue_push([push_token.user_id], replace(MESSAGE, title="Newer"))

    for after_minutes in (0, 1):
        run_periodic_tasks(clock, after_minutes)

    assert [message["title"] for message in push_service.messages] == ["Title", "Newer"]


def test_push_delayed_into_the_quiet_hours_is_silent(push_token, push_service, clock):
    run_periodic_tasks(clock, after_minutes=60)

    [message] = push_service.messages
    assert (message["sound"], message["channelId"]) == (None, "updates")


def test_push_older_than_a_day_is_discarded(push_token, push_service, clock):
    run_periodic_tasks(clock, after_minutes=24 * 60)

    assert (push_service.messages, PendingPush.objects.count()) == ([], 0)


@pytest.mark.parametrize("errors_name", ["ticket_errors_by_token", "receipt_errors_by_token"])
@pytest.mark.parametrize(
    ("error_code", "expected_token_count"),
    [("DeviceNotRegistered", 0), ("InvalidCredentials", 1), ("UnheardOf", 1)],
)
def test_permanent_error_ends_the_push_and_only_a_dead_token_is_deleted(
    push_token, push_service, clock, errors_name, error_code, expected_token_count
):
    getattr(push_service, errors_name)[push_token.token] = error_code

    for after_minutes in (0, 15):
        run_periodic_tasks(clock, after_minutes)

    assert (PushToken.objects.count(), PendingPush.objects.count()) == (expected_token_count, 0)


@pytest.mark.parametrize(
    ("errors_name", "expected_message_count"), [("ticket_errors_by_token", 1), ("receipt_errors_by_token", 2)]
)
def test_rate_limited_push_is_sent_again(
    push_token, push_service, clock, errors_name, expected_message_count
):
    getattr(push_service, errors_name)[push_token.token] = "MessageRateExceeded"
    send_pending_pushes()
    getattr(push_service, errors_name).clear()

    for after_minutes in (15, 15, 15):
        run_periodic_tasks(clock, after_minutes)

    assert len(push_service.messages) == expected_message_count


@pytest.mark.parametrize("response", [(200, {"data": {}}), (200, {"data": []}), (503, {})])
def test_missing_receipt_is_requested_again(push_token, push_service, clock, response):
    push_service.receipt_errors_by_token[push_token.token] = "DeviceNotRegistered"
    send_pending_pushes()
    push_service.queued_responses = [response]

    for after_minutes in (15, 5):
        run_periodic_tasks(clock, after_minutes)

    assert not PushToken.objects.exists()


def test_token_of_another_project_does_not_block_the_batch(push_token, push_service):
    foreign_token = PushTokenFactory()
    push_service.projects_by_token[foreign_token.token] = "@other/app"
    enqueue_push([foreign_token.user_id], MESSAGE)

    send_pending_pushes()

    assert push_service.batch_sizes == [1, 1]
