"""Adapter from the JSON protocol to the ingest path. One bad reading never fails its batch."""

import math
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction

from weather.ingest import IngestResult, Rejection, ingest_readings
from weather.locks import lock_station
from weather.readings import READING_VARIABLES, ReadingSeries


@transaction.atomic
def ingest_json_readings(station_id: UUID, items: Sequence[Any], now: datetime) -> IngestResult:
    """Ingest the elements of a request's `readings` array, whose keys are in snake case."""
    timestamps: list[float] = []
    rows: list[list[float]] = []
    rejections: list[Rejection] = []
    for index, item in enumerate(items):
        time = _parse_time(item)
        # A rejected reading stays as a row without values, so that indices match the request.
        values = [math.nan] * len(READING_VARIABLES)
        if time is None:
            message = "The time must be ISO 8601 with a UTC offset, such as 2025-05-31T14:30:00Z."
            rejections.append(Rejection(index, "time", message))
        elif all(item.get(variable.name) is None for variable in READING_VARIABLES):
            rejections.append(Rejection(index, "time", "The reading has no measured value."))
        else:
            values = _parse_values(item, index, rejections)
        timestamps.append((time or now).timestamp())
        rows.append(values)
    result = ingest_readings(lock_station(station_id), ReadingSeries.from_rows(timestamps, rows), now)
    all_rejections = sorted(rejections + result.rejections, key=lambda rejection: rejection.index)
    return IngestResult(result.accepted_count, all_rejections)


def _parse_time(item: Any) -> datetime | None:
    try:
        time = datetime.fromisoformat(item["time"])
    except (KeyError, TypeError, ValueError):
        return None
    return time if time.tzinfo else None


def _parse_values(item: dict[str, Any], index: int, rejections: list[Rejection]) -> list[float]:
    """Return one value per variable, appending each non-numeric one to `rejections`."""
    values = []
    for variable in READING_VARIABLES:
        raw_value = item.get(variable.name)
        value = _parse_number(raw_value)
        if math.isnan(value) and raw_value is not None:
            rejections.append(Rejection(index, variable.name, f"The {variable.label} is not a number."))
        values.append(value)
    return values


def _parse_number(value: Any) -> float:
    try:
        return math.nan if isinstance(value, bool) else float(value)
    except (OverflowError, TypeError, ValueError):
        return math.nan
