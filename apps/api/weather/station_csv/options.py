"""What the reader needs to know where a station file does not say it."""

from dataclasses import dataclass
from datetime import UTC, datetime, tzinfo
from enum import StrEnum


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class FileUnits(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class LoggerClock(StrEnum):
    LOCAL = "local"
    # Local time without daylight saving, which many loggers keep all year.
    STANDARD = "standard"
    UTC = "utc"


@dataclass(frozen=True)
class CsvOptions:
    """`time_zone` and `clock` apply to times without an offset, `units` to headers without one."""

    time_zone: tzinfo = UTC
    clock: LoggerClock = LoggerClock.LOCAL
    date_order: DateOrder | None = None
    units: FileUnits | None = None
    # If set, readings after this time or before 2001 are dropped.
    now: datetime | None = None
