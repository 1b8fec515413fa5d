"""Processing of an uploaded station history file."""

import zlib
from dataclasses import asdict
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

import numpy as np
from django.db import transaction
from django.db.models import QuerySet

from common.errors import ConflictError
from risk.requests import request_recomputation
from weather.locks import lock_farm_and_station
from weather.models import Station, StationImport, StationImportStatus
from weather.publication import publish_station
from weather.reading_store import store_history
from weather.readings import RAIN, READING_VARIABLES
from weather.station_csv.errors import LineProblem, StationCsvError
from weather.station_csv.options import CsvOptions, DateOrder, FileUnits, LoggerClock
from weather.station_csv.reader import MAX_PROBLEM_COUNT, StationFile, read_station_csv

IMPORT_TIMEOUT = timedelta(minutes=15)
IMPORT_RETENTION = timedelta(days=1)


def create_import(station: Station, content: bytes, options: dict[str, str]) -> StationImport:
    """Store an upload for `process_import`. Its local times are those of the station's first unit."""
    unit = station.get_first_unit()
    if unit is None:
        raise ConflictError("Link a unit to this station before you import its history.", "no_linked_unit")
    return station.imports.create(
        content=zlib.compress(content, level=1), options=options | {"time_zone": unit.time_zone}
    )


def process_import(import_id: UUID, now: datetime) -> None:
    """Read and store the file, all or nothing. Only the first call for `import_id` does anything."""
    query = StationImport.objects.filter(id=import_id)
    if not query.filter(started_at=None).update(started_at=now):
        return
    station_import = query.get()

    def report_progress(progress: float) -> None:
        query.update(progress=progress)

    try:
        options = _build_csv_options(station_import.options, now)
        station_file = read_station_csv(zlib.decompress(station_import.content), options, report_progress)
    except StationCsvError as error:
        _fail_imports(query, error)
        return
    with transaction.atomic():
        station = lock_farm_and_station(station_import.station_id)
        store_history(station, station_file.readings, now)
        station.save()
        publish_station(station.id, now)
        request_recomputation(station.farm_id, changed_from=station_file.readings.get_time(0))
        query.update(
            status=StationImportStatus.SUCCEEDED,
            content=b"",
            progress=1,
            summary=_summarize_file(station_file),
            problems=[asdict(problem) for problem in station_file.dropped_values[:MAX_PROBLEM_COUNT]],
        )


def expire_imports(now: datetime) -> None:
    """Fail the imports whose worker died, and delete old results."""
    interrupted_imports = StationImport.objects.filter(
        status=StationImportStatus.PENDING, started_at__lt=now - IMPORT_TIMEOUT
    )
    problem = LineProblem(None, "The import was interrupted and stored nothing. Try again.")
    _fail_imports(interrupted_imports, StationCsvError([problem]))
    StationImport.objects.filter(created_at__lt=now - IMPORT_RETENTION).delete()


def _fail_imports(query: QuerySet[StationImport], error: StationCsvError) -> None:
    query.update(
        status=StationImportStatus.FAILED,
        content=b"",
        error_code=error.code,
        problems=[asdict(problem) for problem in error.problems],
    )


def _build_csv_options(options: dict[str, str], now: datetime) -> CsvOptions:
    return CsvOptions(
        time_zone=ZoneInfo(options["time_zone"]),
        clock=LoggerClock(options.get("clock", LoggerClock.LOCAL)),
        date_order=DateOrder(options["date_order"]) if "date_order" in options else None,
        units=FileUnits(options["units"]) if "units" in options else None,
        now=now,
    )


def _summarize_file(station_file: StationFile) -> dict[str, Any]:
    readings = station_file.readings
    columns = dict(zip(READING_VARIABLES, readings.values.T, strict=True))
    variables = [variable for variable, values in columns.items() if not np.isnan(values).all()]
    return {
        "reading_count": len(readings),
        "dropped_count": len(station_file.dropped_values),
        "first_reading_at": readings.get_time(0).isoformat(),
        "last_reading_at": readings.get_time(-1).isoformat(),
        "variables": [variable.name for variable in variables],
        "rain_mm": round(float(np.nansum(columns[RAIN])), 2) if RAIN in variables else None,
    }
