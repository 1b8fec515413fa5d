"""Location of the header and the data rows in a station file."""

import csv
import io
import re
from collections.abc import Iterator
from itertools import islice, zip_longest

from weather.station_csv.columns import is_header_row
from weather.station_csv.errors import LineProblem, StationCsvError

MAX_TITLE_LINE_COUNT = 50
_MAX_HEADER_LENGTH = 10_000
_DELIMITERS = ",;\t|"
_DIGIT_PATTERN = re.compile(r"\d")
_UNIT_PATTERN = re.compile(r"\W*(?:(?:deg ?)?[cf]|mm|in|min|utc|%)\W*", re.IGNORECASE)
_SUMMARY_PATTERN = re.compile(r"\s*(?:#|(?:grand )?totals?\b|sum\b|average\b|mean\b)", re.IGNORECASE)


class CsvTable:
    """The rows of a file, which can be iterated repeatedly without holding them in memory."""

    def __init__(self, content: bytes) -> None:
        self._content = content
        self.line_count = max(content.count(b"\n"), content.count(b"\r")) + 1
        self.header_line_number, self._delimiter, self._header_cells = self._find_header()
        self._last_header_line_number = self.header_line_number
        self.headers = self._header_cells
        self._merge_unit_row()

    def iterate_rows(self) -> Iterator[tuple[int, list[str]]]:
        """Yield line numbers and cells, without blank, comment, summary and repeated header rows."""
        skipped_line_count = self._last_header_line_number
        lines = islice(self._open_text(), skipped_line_count, None)
        reader = csv.reader(lines, delimiter=self._delimiter, skipinitialspace=True, strict=True)
        line_number = skipped_line_count + 1
        try:
            for cells in reader:
                is_blank = not "".join(cells).strip()
                if not (is_blank or cells == self._header_cells or _SUMMARY_PATTERN.match(cells[0])):
                    yield line_number, cells
                line_number = skipped_line_count + reader.line_num + 1
        except csv.Error as error:
            message = "This row cannot be split into columns. Check its quotation marks."
            raise StationCsvError([LineProblem(line_number, message)]) from error

    def _open_text(self) -> io.TextIOWrapper:
        return io.TextIOWrapper(io.BytesIO(self._content), encoding="utf-8-sig", errors="replace", newline="")

    def _find_header(self) -> tuple[int, str, list[str]]:
        for index, line in enumerate(islice(self._open_text(), MAX_TITLE_LINE_COUNT + 1)):
            try:
                delimiter = csv.Sniffer().sniff(line[:_MAX_HEADER_LENGTH], _DELIMITERS).delimiter
                cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            except csv.Error:
                continue
            if is_header_row(cells):
                return index + 1, delimiter, cells
        message = (
            'No header row was found. The file needs a "time" column and at least one of '
            '"airTempC", "relHumidityPct", "rainMm" and "leafWetnessMin", saved as CSV UTF-8.'
        )
        raise StationCsvError([LineProblem(None, message)])

    def _merge_unit_row(self) -> None:
        """Append the units to the headers if they have a row of their own."""
        line_number, cells = next(self.iterate_rows(), (0, []))
        units = [cell if _UNIT_PATTERN.fullmatch(cell) else "" for cell in cells]
        if any(units) and not _DIGIT_PATTERN.search("".join(cells)):
            pairs = zip_longest(self._header_cells, units, fillvalue="")
            self.headers = [f"{header} {unit}".strip() for header, unit in pairs]
            self._last_header_line_number = line_number
