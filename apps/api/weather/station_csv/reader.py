"""Reader of station history files. It needs no database."""

import math
import re
import unicodedata
from array import array
from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from functools import lru_cache

import numpy as np

from weather.aggregation import MAX_INTERVAL_SECONDS
from weather.readings import (
    IMPOSSIBLE_TIME_MESSAGE,
    READING_VARIABLES,
    ReadingSeries,
    combine_readings,
    drop_impossible_values,
    find_impossible_times,
)
from weather.station_csv.columns import ColumnLayout, ValueColumn, resolve_columns
from weather.station_csv.errors import LineProblem, StationCsvError
from weather.station_csv.options import CsvOptions, LoggerClock
from weather.station_csv.table import CsvTable
from weather.station_csv.times import TimestampResolver, detect_date_order, parse_time

MAX_FILE_BYTES = 50 * 1024 * 1024
FILE_TOO_LARGE_MESSAGE = "The file is larger than 50 MB. Split it into several files."
MAX_PROBLEM_COUNT = 100
_PROGRESS_LINE_COUNT = 20_000
_MAX_CELL_LENGTH = 60
_QUANTITY_PATTERN = re.compile(r"([+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?)[\s°]*(.*)")
_MISSING_PATTERN = re.compile(r"[-–—.]*|#?n/?a|nan|null|none")

ProgressCallback = Callable[[float], None]


@dataclass(frozen=True)
class StationFile:
    """`readings` is sorted and unique; `dropped_values` lists the impossible values left out."""

    readings: ReadingSeries
    dropped_values: list[LineProblem]


class _RowError(Exception):
    """A row is malformed. The message is shown to the user."""


def read_station_csv(
    content: bytes, options: CsvOptions, report_progress: ProgressCallback | None = None
) -> StationFile:
    """Parse a station file, calling `report_progress` with the fraction of lines read.

    Raises `StationCsvError` if the file is malformed or ambiguous.
    """
    if len(content) > MAX_FILE_BYTES:
        raise StationCsvError([LineProblem(None, FILE_TOO_LARGE_MESSAGE)])
    line_numbers, rows = _parse_rows(CsvTable(content), options, report_progress)
    valid_rows, impossible_values = drop_impossible_values(rows)
    dropped_values = [LineProblem(line_numbers[value.index], value.message) for value in impossible_values]
    _reject_conflicting_rows(valid_rows, line_numbers)
    if options.now:
        has_impossible_time = find_impossible_times(valid_rows, options.now)
        dropped_values += [
            LineProblem(line_numbers[index], IMPOSSIBLE_TIME_MESSAGE)
            for index in np.flatnonzero(has_impossible_time).tolist()
        ]
        valid_rows = valid_rows.select_rows(~has_impossible_time)
    readings = combine_readings(valid_rows)
    if not len(readings):
        problem = LineProblem(None, "The file has no usable readings below its header.")
        raise StationCsvError([problem, *dropped_values][:MAX_PROBLEM_COUNT])
    if len(readings) > 1 and np.diff(readings.timestamps).min() > MAX_INTERVAL_SECONDS:
        message = "The readings are more than an hour apart. Export hourly or finer data."
        raise StationCsvError([LineProblem(None, message)])
    return StationFile(readings, dropped_values)


def _parse_rows(
    table: CsvTable, options: CsvOptions, report_progress: ProgressCallback | None
) -> tuple[Sequence[int], ReadingSeries]:
    row_parser = _RowParser(table, options)
    line_numbers, timestamps, values = array("q"), array("q"), array("d")
    problems: list[LineProblem] = []
    for line_number, cells in table.iterate_rows():
        try:
            timestamps.append(row_parser.parse_timestamp(cells, line_number))
            values.extend(row_parser.parse_values(cells))
            line_numbers.append(line_number)
        except _RowError as error:
            problems.append(LineProblem(line_number, str(error)))
            if len(problems) == MAX_PROBLEM_COUNT:
                break
        if report_progress and line_number % _PROGRESS_LINE_COUNT == 0:
            report_progress(line_number / table.line_count)
    if problems:
        raise StationCsvError(problems)
    return line_numbers, ReadingSeries.from_rows(timestamps, values)


class _RowParser:
    def __init__(self, table: CsvTable, options: CsvOptions) -> None:
        self._column_count = len(table.headers)
        self._layout: ColumnLayout = resolve_columns(table.headers, table.header_line_number, options.units)
        self._columns = [self._layout.value_columns.get(variable) for variable in READING_VARIABLES]
        self._date_order = options.date_order or detect_date_order(
            (line_number, self._get_time_text(cells)) for line_number, cells in table.iterate_rows()
        )
        self._resolver = TimestampResolver(
            replace(options, clock=LoggerClock.UTC) if self._layout.is_utc else options
        )

    def parse_timestamp(self, cells: list[str], line_number: int) -> int:
        text = self._get_time_text(cells)
        try:
            return self._resolver.resolve_timestamp(parse_time(text, self._date_order), line_number)
        except (ValueError, OverflowError) as error:
            cause = f'"{text}" is not a date and time.' if text else "The time is missing."
            raise _RowError(f"{cause} Write it like 2025-05-31 14:30.") from error

    def parse_values(self, cells: list[str]) -> list[float]:
        if any(cells[self._column_count :]):
            raise _RowError(
                f"This row has {len(cells)} columns and the header has {self._column_count}. "
                "With decimal commas, separate the columns with semicolons."
            )
        return [_parse_cell(cells, column) if column else math.nan for column in self._columns]

    def _get_time_text(self, cells: list[str]) -> str:
        parts = [cells[index].strip() for index in self._layout.time_indices if index < len(cells)]
        return " ".join(parts)[:_MAX_CELL_LENGTH]


def _parse_cell(cells: list[str], column: ValueColumn) -> float:
    # Spreadsheets omit trailing empty cells.
    text = cells[column.index][:_MAX_CELL_LENGTH] if column.index < len(cells) else ""
    number, unit = _parse_quantity(text)
    if unit not in column.conversions:
        raise _RowError(f'"{text}" in the column "{column.header}" is not a number.')
    return column.conversions[unit].to_metric(number)


@lru_cache(maxsize=4096)
def _parse_quantity(text: str) -> tuple[float, str]:
    """Return the leading number, or NaN, and the text that follows it. A missing value is (NaN, "").

    No variable reaches 1,000, so a comma is always a decimal separator.
    """
    text = unicodedata.normalize("NFKC", text).strip().lower().replace(",", ".").replace("−", "-")
    if match := _QUANTITY_PATTERN.fullmatch(text):
        return float(match[1]), match[2]
    return math.nan, "" if _MISSING_PATTERN.fullmatch(text) else text


def _reject_conflicting_rows(rows: ReadingSeries, line_numbers: Sequence[int]) -> None:
    """Raise if two rows have the same time and different values, as when seconds were cut off."""
    order = np.argsort(rows.timestamps, kind="stable")
    repeats = np.flatnonzero(np.diff(rows.timestamps[order]) == 0)
    earlier, later = order[repeats], order[repeats + 1]
    is_conflict = (np.abs(rows.values[earlier] - rows.values[later]) > 0).any(axis=1)
    conflicts = np.column_stack([earlier, later])[is_conflict][:MAX_PROBLEM_COUNT]
    if len(conflicts):
        raise StationCsvError(
            [
                LineProblem(
                    line_numbers[later_index],
                    f"This row has the same time as line {line_numbers[earlier_index]} but other "
                    "values. Remove one of them, or export the times with seconds.",
                )
                for earlier_index, later_index in conflicts
            ]
        )
