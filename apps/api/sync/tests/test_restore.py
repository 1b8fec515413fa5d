from contextlib import contextmanager
from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from field_logs.tests.factories import TreatmentFactory
from sync.tasks import delete_idle_feed_readers
from sync.tests.helpers import pull_page, pull_records


@contextmanager
def restore_database_on_exit():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


@pytest.fixture
def lost_cursor(owner_client, unit):
    """A cursor that was issued after the backup from which the database has been restored."""
    cursor = pull_page(owner_client)["cursor"]
    with restore_database_on_exit():
        TreatmentFactory(unit=unit)
        return pull_page(owner_client, cursor)["cursor"]


def test_cursor_ahead_of_a_restored_database_resets_the_feed(owner_client, lost_cursor):
    page = pull_page(owner_client, lost_cursor)

    assert (page["isReset"], page["changes"]) == (True, pull_page(owner_client)["changes"])


def test_cursor_that_new_writes_have_overtaken_misses_none_of_them(owner_client, unit, lost_cursor):
    TreatmentFactory.create_batch(3, unit=unit)

    assert len(pull_records(owner_client, "treatment", lost_cursor)) == 3


def test_reset_is_repeated_after_a_lost_response(owner_client, lost_cursor):
    pull_page(owner_client, lost_cursor)

    assert pull_page(owner_client, lost_cursor)["isReset"] is True


def test_pull_after_a_reset_is_incremental(owner_client, lost_cursor):
    page = pull_page(owner_client, pull_page(owner_client, lost_cursor)["cursor"])

    assert (page["isReset"], page["changes"]) == (False, [])


def test_first_cursor_issued_after_the_backup_resets_the_feed(owner_client):
    with restore_database_on_exit():
        cursor = pull_page(owner_client)["cursor"]

    assert pull_page(owner_client, cursor)["isReset"] is True


def test_pull_that_was_retried_after_the_backup_resets_the_feed(owner_client, unit):
    cursor = pull_page(owner_client)["cursor"]
    TreatmentFactory(unit=unit)
    pull_page(owner_client, cursor)
    with restore_database_on_exit():
        TreatmentFactory(unit=unit)
        retry_cursor = pull_page(owner_client, cursor)["cursor"]

    assert pull_page(owner_client, retry_cursor)["isReset"] is True


def test_repeated_pull_with_an_earlier_cursor_is_no_reset(owner_client, unit):
    cursor = pull_page(owner_client)["cursor"]
    TreatmentFactory(unit=unit)
    pull_page(owner_client, cursor)

    assert pull_page(owner_client, cursor)["isReset"] is False


@pytest.mark.parametrize(("idle_day_count", "expected_is_reset"), [(364, False), (366, True)])
def test_cursor_expires_after_a_year(create_client, owner, time_machine, idle_day_count, expected_is_reset):
    cursor = pull_page(create_client(owner))["cursor"]
    time_machine.move_to(timezone.now() + timedelta(days=idle_day_count))

    delete_idle_feed_readers()

    assert pull_page(create_client(owner), cursor)["isReset"] is expected_is_reset
