"""Recognition of a station file's columns and their units from the header row."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from weather.conversions import FAHRENHEIT, IDENTITY, INCHES, Conversion
from weather.readings import AIR_TEMPERATURE, HUMIDITY, LEAF_WETNESS, RAIN, Variable
from weather.station_csv.errors import CsvErrorCode, LineProblem, StationCsvError
from weather.station_csv.options import FileUnits

_TIME_PATTERN = re.compile(r"(?:local|utc)?(timestamp|datetime|dateandtime|date|time)(?:local|utc|gmt)?")


@dataclass(frozen=True)
class _HeaderRule:
    """Matches normalised headers that consist of a name and an optional unit."""

    variable: Variable
    name_pattern: str
    conversions: dict[str, Conversion]
    imperial_conversion: Conversion | None = None

    def match_unit(self, header: str) -> str | None:
        """Return the header's unit, "" if it has none, or None if it is another column."""
        match = re.fullmatch(f"(?:{self.name_pattern})({'|'.join(self.conversions)}|)", header)
        return match[1] if match else None


_OUTDOOR = "(?:air|out|outdoor|outside)?"
_HEADER_RULES = (
    _HeaderRule(
        AIR_TEMPERATURE,
        f"{_OUTDOOR}temp(?:erature)?{_OUTDOOR}(?:deg)?",
        {"c": IDENTITY, "celsius": IDENTITY, "f": FAHRENHEIT, "fahrenheit": FAHRENHEIT},
        FAHRENHEIT,
    ),
    _HeaderRule(
        HUMIDITY,
        f"{_OUTDOOR}(?:rh|(?:rel|relative)?hum(?:idity)?){_OUTDOOR}",
        {"": IDENTITY, "%": IDENTITY, "pct": IDENTITY, "percent": IDENTITY, "rh": IDENTITY},
    ),
    _HeaderRule(
        RAIN,
        "rain|rainfall|precip|precipitation",
        {"mm": IDENTITY, "in": INCHES, "inch": INCHES, "inches": INCHES},
        INCHES,
    ),
    _HeaderRule(LEAF_WETNESS, "leafwet|leafwetness|wetness", {"min": IDENTITY, "minutes": IDENTITY}),
)


@dataclass(frozen=True)
class ValueColumn:
    index: int
    header: str
    # By the unit that follows a cell's number; "" maps to the header's unit.
    conversions: dict[str, Conversion]


@dataclass(frozen=True)
class ColumnLayout:
    """`time_indices` holds one column, or a date column followed by a time-of-day column."""

    time_indices: list[int]
    is_utc: bool
    value_columns: dict[Variable, ValueColumn]


def _normalize_header(header: str) -> str:
    # NFKD expands the single characters for °C and °F.
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", header).lower())


def is_header_row(cells: Sequence[str]) -> bool:
    headers = [_normalize_header(cell) for cell in cells]
    return any(_TIME_PATTERN.fullmatch(header) for header in headers) and any(
        rule.match_unit(header) is not None for header in headers for rule in _HEADER_RULES
    )


def resolve_columns(cells: Sequence[str], line_number: int, units: FileUnits | None) -> ColumnLayout:
    """Return the layout of the header row `cells`. Unrecognised columns are ignored."""
    time_columns: dict[str, int] = {}
    value_columns: dict[Variable, ValueColumn] = {}
    for index, cell in enumerate(cells):
        header = _normalize_header(cell)
        if time_match := _TIME_PATTERN.fullmatch(header):
            time_columns.setdefault(time_match[1], index)
        for rule in _HEADER_RULES:
            unit = rule.match_unit(header)
            if unit is None:
                continue
            if duplicate := value_columns.get(rule.variable):
                message = (
                    f'Both "{duplicate.header}" and "{cell}" hold {rule.variable.label}. '
                    "Remove one of these columns."
                )
                raise StationCsvError([LineProblem(line_number, message)])
            conversion = rule.conversions.get(unit) or _select_default_conversion(
                rule, cell, line_number, units
            )
            value_columns[rule.variable] = ValueColumn(
                index, cell.strip(), rule.conversions | {"": conversion}
            )
    time_indices = _select_time_indices(time_columns)
    is_utc = any(re.search("utc|gmt", cells[index], re.IGNORECASE) for index in time_indices)
    return ColumnLayout(time_indices, is_utc, value_columns)


def _select_time_indices(time_columns: dict[str, int]) -> list[int]:
    combined_indices = [index for name, index in time_columns.items() if name not in {"date", "time"}]
    return combined_indices[:1] or [time_columns[name] for name in ("date", "time") if name in time_columns]


def _select_default_conversion(
    rule: _HeaderRule, cell: str, line_number: int, units: FileUnits | None
) -> Conversion:
    if rule.imperial_conversion is None:
        message = (
            f'"{cell}" does not say that it counts minutes. Rename the column to '
            '"leafWetnessMin" if it does, or remove it.'
        )
        raise StationCsvError([LineProblem(line_number, message)])
    if units is None:
        message = f'"{cell}" has no unit, so it could be metric or imperial.'
        raise StationCsvError([LineProblem(line_number, message)], CsvErrorCode.AMBIGUOUS_UNITS)
    return rule.imperial_conversion if units is FileUnits.IMPERIAL else IDENTITY
