import logging

import pytest
from celery import shared_task

from config.log_formatter import RedactingFormatter

STATION_KEY = "0123456789abcdef0123456789abcdef"


class UnpicklableError(Exception):
    def __init__(self, *, text):
        super().__init__(text)


@shared_task
def raise_error(error):
    raise error


def format_message(message):
    return RedactingFormatter().format(logging.LogRecord("api", logging.ERROR, "", 0, message, (), None))


@pytest.mark.parametrize("error", [ValueError("private note"), UnpicklableError(text="private note")])
def test_failed_task_is_logged_with_its_stack_and_without_the_exception_message(caplog, error):
    raise_error.apply([error], throw=False)

    output = RedactingFormatter().format(caplog.records[-1])

    assert "in raise_error" in output
    assert "private note" not in output


@pytest.mark.parametrize(
    ("message", "expected_message"),
    [
        ("Not Found: /ingest/0123abcd", "Not Found: /ingest/[redacted]"),
        ("GET /weatherstation/update?dateutc=2026-1-4 21:2:35&PASSWORD=ab", "GET /weatherstation/[redacted]"),
        (f"Error handling request /data/{STATION_KEY}", "Error handling request /data/[redacted]"),
        ("Invalid request from ip=::1: Invalid chunk: 'note'", "Invalid request from ip=::1: [redacted]"),
    ],
)
def test_request_content_is_redacted(message, expected_message):
    assert format_message(message) == f"ERROR api: {expected_message}"
