"""Reading the visits file and the daily weather file."""

import csv
import datetime
import math
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

import numpy as np
from django.core.management import CommandError

from epidemiology.arrays import FloatArray
from epidemiology.symptom_forecast import DailyWeather, FieldVisit

RecordT = TypeVar("RecordT")

_VISIT_COLUMNS = ["fieldId", "groupId", "siteId", "date", "symptoms"]
_WEATHER_RANGES = {"meanTempC": (-60, 60), "rainMm": (0, 2000), "meanRelHumidityPct": (0, 100)}


@dataclass(frozen=True)
class VisitRecord(FieldVisit):
    """`group_id` names the fields that share scouting results, and `site_id` the weather point."""

    group_id: str
    site_id: str


@dataclass(frozen=True)
class SiteWeather(DailyWeather):
    """Adds the humidity, which only the risk score baseline reads."""

    mean_rel_humidity_pct: FloatArray


@dataclass(frozen=True)
class Dataset:
    visits: list[VisitRecord]
    weather_by_site: dict[str, SiteWeather]


def read_dataset(visits_path: Path, weather_path: Path) -> Dataset:
    """Raise `CommandError`, naming the file and line, if either file is malformed."""
    visits = _read_records(visits_path, _VISIT_COLUMNS, _parse_visit)
    days_by_site: dict[str, dict[datetime.date, list[float]]] = defaultdict(dict)
    for site_id, date, values in _read_records(
        weather_path, ["siteId", "date", *_WEATHER_RANGES], _parse_day
    ):
        if not np.array_equal(days_by_site[site_id].setdefault(date, values), values, equal_nan=True):
            raise CommandError(f"{weather_path} has conflicting rows for siteId {site_id!r} on {date}.")

    if unknown_site_ids := {visit.site_id for visit in visits} - days_by_site.keys():
        raise CommandError(f"{weather_path} has no rows for siteId {', '.join(sorted(unknown_site_ids))}.")
    return Dataset(visits, {site_id: _build_site_weather(days) for site_id, days in days_by_site.items()})


def _read_records(
    path: Path, columns: list[str], parse_row: Callable[[dict[str, str]], RecordT]
) -> list[RecordT]:
    try:
        lines = path.read_text(encoding="utf-8-sig").splitlines()
        delimiter = csv.Sniffer().sniff("".join(lines[:1]), ",;\t").delimiter
    except (OSError, UnicodeDecodeError, csv.Error) as error:
        raise CommandError(f"{path} cannot be read as a UTF-8 CSV file with a header: {error}") from error

    reader = csv.DictReader(lines, delimiter=delimiter, restval="")
    reader.fieldnames = [name.strip().lower() for name in reader.fieldnames or []]
    if missing_columns := [column for column in columns if column.lower() not in reader.fieldnames]:
        raise CommandError(f"{path}, line 1: missing column {', '.join(missing_columns)}.")

    records = []
    try:
        for cells in reader:
            if None in cells:
                raise ValueError("the row has more cells than the header")
            row = {column: cells[column.lower()].strip() for column in columns}
            if any(row.values()):
                records.append(parse_row(row))
    except (ValueError, csv.Error) as error:
        raise CommandError(f"{path}, line {reader.line_num}: {error}.") from error
    return records


def _parse_visit(row: dict[str, str]) -> VisitRecord:
    if row["symptoms"] not in ("0", "1"):
        raise ValueError(f"symptoms must be 0 or 1, got {row['symptoms']!r}")
    return VisitRecord(
        field_id=row["fieldId"],
        date=datetime.date.fromisoformat(row["date"]),
        has_symptoms=row["symptoms"] == "1",
        group_id=row["groupId"],
        site_id=row["siteId"],
    )


def _parse_day(row: dict[str, str]) -> tuple[str, datetime.date, list[float]]:
    values = [_parse_measurement(column, row[column]) for column in _WEATHER_RANGES]
    return row["siteId"], datetime.date.fromisoformat(row["date"]), values


def _parse_measurement(column: str, text: str) -> float:
    """Return NaN for an empty cell."""
    value = float(text.replace(",", ".")) if text else math.nan
    minimum, maximum = _WEATHER_RANGES[column]
    if value < minimum or value > maximum:
        raise ValueError(f"{column} must be between {minimum} and {maximum}, got {text}")
    return value


def _build_site_weather(days: dict[datetime.date, list[float]]) -> SiteWeather:
    start_date = min(days)
    table = np.full(((max(days) - start_date).days + 1, len(_WEATHER_RANGES)), np.nan)
    for date, values in days.items():
        table[(date - start_date).days] = values
    mean_temp_c, rain_mm, mean_rel_humidity_pct = table.T
    return SiteWeather(start_date, mean_temp_c, rain_mm, mean_rel_humidity_pct)
