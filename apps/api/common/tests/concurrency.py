"""Overlapping transactions for tests that are marked django_db(transaction=True)."""

from concurrent.futures import ThreadPoolExecutor

from django.db import connection, transaction


def run_and_disconnect(operation):
    try:
        return operation()
    finally:
        connection.close()


def is_any_query_waiting_for_a_lock():
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_stat_clear_snapshot()")
        cursor.execute(
            "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
        return cursor.fetchone() is not None


def wait_until_blocked_or_done(future):
    while not (future.done() or is_any_query_waiting_for_a_lock()):
        pass


def run_between_steps(first_step, operation, second_step):
    """Start `operation` between two steps of another transaction, and return its result."""
    with ThreadPoolExecutor() as executor, transaction.atomic():
        first_step()
        future = executor.submit(run_and_disconnect, operation)
        wait_until_blocked_or_done(future)
        second_step()
    return future.result()
