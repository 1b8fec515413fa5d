"""Conversion of a station file's time column to Unix timestamps."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta, timezone
from functools import lru_cache

from dateutil import parser as date_parser

from weather.station_csv.errors import CsvErrorCode, LineProblem, StationCsvError
from weather.station_csv.options import CsvOptions, DateOrder, LoggerClock

_YEAR_LAST_PATTERN = re.compile(r"(\d{1,2})([./-]) ?(\d{1,2})\2 ?(\d{4}|\d{2})(?!\d)")
_YEAR_FIRST_PATTERN = re.compile(r"(\d{4})[./-](\d{1,2})[./-](\d{1,2})")
_DATE_TIME_PATTERN = re.compile(
    r"(?P<date>.+?)(?:(?:T|,?\s+)(?P<hour>\d{1,2})[:h.](?P<minute>\d{2})"
    r"(?:[:.](?P<second>\d{2})(?:[.,]\d+)?)?\s*(?:(?P<meridiem>[ap])\.?m?\.?)?"
    r"\s*(?P<utc>Z|UTC|GMT)?(?P<offset>[+-]\d{2}(?::?\d{2})?)?)?",
    re.IGNORECASE,
)


def detect_date_order(numbered_texts: Iterable[tuple[int, str]]) -> DateOrder | None:
    """Return the order of day and month, or None if no date ends with its year.

    Raises `StationCsvError` if every such date is valid in both orders.
    """
    ambiguity: LineProblem | None = None
    for line_number, text in numbered_texts:
        match = _YEAR_LAST_PATTERN.match(text)
        if match is None:
            continue
        if int(match[3]) > 12:
            return DateOrder.MONTH_FIRST
        # No locale writes the month first with dots.
        if int(match[1]) > 12 or match[2] == ".":
            return DateOrder.DAY_FIRST
        ambiguity = ambiguity or LineProblem(
            line_number, f'The date "{match[0]}" could start with the day or with the month.'
        )
    if ambiguity:
        raise StationCsvError([ambiguity], CsvErrorCode.AMBIGUOUS_DATE_ORDER)
    return None


def parse_time(text: str, date_order: DateOrder | None) -> datetime:
    """Parse an ISO 8601 or local date and time; the result is naive unless `text` has an offset.

    Raises `ValueError` if `text` is not a valid time.
    """
    with suppress(ValueError):
        return datetime.fromisoformat(text)
    match = _DATE_TIME_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError(f"text={text!r} is not a date and time")
    day = _parse_date(match["date"], date_order)
    hour, minute, second = (int(match[name] or 0) for name in ("hour", "minute", "second"))
    if match["meridiem"]:
        hour = hour % 12 + (12 if match["meridiem"].lower() == "p" else 0)
    if (hour, minute, second) == (24, 0, 0):
        day, hour = day + timedelta(days=1), 0
    offset = match["offset"] or ("Z" if match["utc"] else "")
    return datetime.combine(day, time.fromisoformat(f"{hour:02}:{minute:02}:{second:02}{offset}"))


@lru_cache(maxsize=64)
def _parse_date(text: str, date_order: DateOrder | None) -> date:
    if match := _YEAR_FIRST_PATTERN.fullmatch(text):
        return date(int(match[1]), int(match[2]), int(match[3]))
    if match := _YEAR_LAST_PATTERN.fullmatch(text):
        first, separator, second, year = match.groups()
        if separator == "-" and len(year) == 2:
            raise ValueError(f"text={text!r} could start or end with the year")
        day, month = (first, second) if date_order is DateOrder.DAY_FIRST else (second, first)
        return date(int(year if len(year) == 4 else f"20{year}"), int(month), int(day))
    if not re.search("[A-Za-z]{3}", text):
        raise ValueError(f"text={text!r} has neither a numeric date nor a month name")
    # dateutil fills missing components from `default`, so two defaults reveal an incomplete date.
    first_result, second_result = (
        date_parser.parse(text, dayfirst=True, ignoretz=True, default=default)
        for default in (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))
    )
    if first_result != second_result or first_result.time() != time.min:
        raise ValueError(f"text={text!r} is not exactly one complete date")
    return first_result.date()


class TimestampResolver:
    """Resolves the times of one file, in row order, against the logger's clock."""

    def __init__(self, options: CsvOptions) -> None:
        self._time_zone = UTC if options.clock is LoggerClock.UTC else options.time_zone
        self._is_standard_time = options.clock is LoggerClock.STANDARD
        self._previous_timestamp = 0
        self._repeated_hour_timestamps: set[int] = set()

    def resolve_timestamp(self, parsed_time: datetime, line_number: int) -> int:
        if parsed_time.tzinfo:
            return int(parsed_time.timestamp())
        local_time = parsed_time.replace(tzinfo=self._time_zone)
        if self._is_standard_time:
            offset = (local_time.utcoffset() or timedelta()) - (local_time.dst() or timedelta())
            return int(parsed_time.replace(tzinfo=timezone(offset)).timestamp())
        first, second = int(local_time.timestamp()), int(local_time.replace(fold=1).timestamp())
        if first > second:
            message = (
                f"{parsed_time:%H:%M on %d %B %Y} does not exist in {self._time_zone}, where the "
                "clocks went forward. The station may keep winter time or UTC all year."
            )
            raise StationCsvError([LineProblem(line_number, message)], CsvErrorCode.AMBIGUOUS_CLOCK)
        timestamp = first if first == second else self._select_occurrence(first, second)
        self._previous_timestamp = timestamp
        return timestamp

    def _select_occurrence(self, first: int, second: int) -> int:
        """Choose between the two instants of a time in the hour that repeats in autumn.

        The unused instant nearest to the previous row is right for both sort directions.
        """
        unused = {first, second} - self._repeated_hour_timestamps
        timestamp = min(
            sorted(unused or {first, second}),
            key=lambda candidate: abs(candidate - self._previous_timestamp),
        )
        self._repeated_hour_timestamps.add(timestamp)
        return timestamp
