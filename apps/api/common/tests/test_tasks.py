from unittest.mock import Mock, call

from kombu.exceptions import OperationalError

from common.tasks import defer_enqueueing, enqueue_task


def test_unreachable_broker_is_logged_and_not_raised(caplog):
    task = Mock()
    task.delay.side_effect = OperationalError

    enqueue_task(task, ())

    assert "The broker is unreachable" in caplog.text


def test_deferred_duplicates_are_enqueued_once():
    task = Mock()

    with defer_enqueueing():
        for farm_id in ("a", "b", "a"):
            enqueue_task(task, (farm_id,))

    assert task.delay.call_args_list == [call("a"), call("b")]
