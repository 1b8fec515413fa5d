"""Log output without user content or station keys."""

import logging
import re
import traceback

STATION_ROUTE_PATTERN = re.compile(r"(/ingest/|/weatherstation/)\S+")


class RedactingFormatter(logging.Formatter):
    """Drops exception messages, which may quote a row or a request body, and station route parameters."""

    def format(self, record: logging.LogRecord) -> str:
        exception = record.exc_info[1] if record.exc_info else None
        message = STATION_ROUTE_PATTERN.sub(r"\1[redacted]", record.getMessage())
        if exception is not None:
            # Celery interpolates repr(exception) into its task failure message.
            message = message.replace(repr(exception), type(exception).__name__)
            message += f"\n{format_stack(exception)}"
        return f"{record.levelname} {record.name}: {message}"


def format_stack(exception: BaseException) -> str:
    frames = "".join(traceback.format_tb(exception.__traceback__))
    stack = f"{frames}{type(exception).__module__}.{type(exception).__qualname__}"
    if exception.__cause__ is None:
        return stack
    return f"{stack}\nCaused by:\n{format_stack(exception.__cause__)}"
