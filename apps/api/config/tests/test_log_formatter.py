import logging

from config.log_formatter import RedactingFormatter


def format_record(message, exception=None):
    exc_info = (type(exception), exception, None) if exception else None
    return RedactingFormatter().format(logging.LogRecord("api", logging.ERROR, "", 0, message, (), exc_info))


def test_exception_keeps_its_type_and_loses_its_message():
    exception = ValueError("private note")

    output = format_record(f"Task raised {exception!r}", exception)

    assert output == "ERROR api: Task raised ValueError\nbuiltins.ValueError"


def test_station_key_in_a_path_is_redacted():
    assert format_record("Not Found: /ingest/0123abcd") == "ERROR api: Not Found: /ingest/[redacted]"
