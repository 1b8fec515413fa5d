"""Log output without user content, station keys or session tokens."""

import logging
import re
import traceback
from collections.abc import Mapping

# Each match is replaced by its first group and a marker.
REDACTION_PATTERNS = (
    re.compile(r"(/ingest/|/weatherstation/).+"),
    # Gunicorn quotes the malformed request line, header or body chunk.
    re.compile(r"(Invalid request from ip=\S*: ).+", re.DOTALL),
    # A station key or a session token in any other position, such as a mistyped path.
    re.compile(r"()[0-9a-f]{32,}"),
)


class RedactingFormatter(logging.Formatter):
    """Drops exception messages, which may quote a row or a request body, and applies REDACTION_PATTERNS."""

    def format(self, record: logging.LogRecord) -> str:
        exception = record.exc_info[1] if record.exc_info else None
        message = record.getMessage()
        if isinstance(record.args, Mapping) and "exc" in record.args:
            # Celery interpolates the repr of the exception into its task failure message.
            message = message.replace(str(record.args["exc"]), "[redacted]")
        for pattern in REDACTION_PATTERNS:
            message = pattern.sub(r"\1[redacted]", message)
        if exception is not None:
            message += f"\n{format_stack(exception)}"
        return f"{record.levelname} {record.name}: {message}"


def format_stack(exception: BaseException) -> str:
    frames = "".join(traceback.format_tb(exception.__traceback__))
    stack = f"{frames}{type(exception).__module__}.{type(exception).__qualname__}"
    if exception.__cause__ is None:
        return stack
    return f"{stack}\nCaused by:\n{format_stack(exception.__cause__)}"
