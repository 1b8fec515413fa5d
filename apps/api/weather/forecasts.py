"""Keeps the forecast and the past hours of each grid cell current."""

import logging
import random
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from http import HTTPStatus

import numpy as np
from django.conf import settings
from django.db import transaction

from epidemiology.hourly_weather import HOUR, HOURS_PER_DAY
from epidemiology.microclimate.season_weather import FORECAST_HORIZON_HOURS
from farms.models import VineyardUnit
from weather.grid import locate_grid_cell
from weather.hour_store import FORECAST_HOURS
from weather.hours import FORECAST_HOUR
from weather.models import ForecastBackoff, GridCell
from weather.open_meteo.client import ForecastRequestError, fetch_forecasts
from weather.open_meteo.replies import LocationForecast

logger = logging.getLogger(__name__)

BACKFILL_HOUR_COUNT = 92 * HOURS_PER_DAY
FORECAST_HOUR_COUNT = FORECAST_HORIZON_HOURS
# Later model runs revise the recent past.
REVISED_HOUR_COUNT = 24
BATCH_CELL_COUNT = 50
# A cell whose refresh is this overdue had no unit in the meantime, and counts as missing.
MAX_REFRESH_DELAY = timedelta(days=1)
INITIAL_BACKOFF = timedelta(minutes=1)
MAX_BACKOFF = timedelta(minutes=45)
MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60


def refresh_forecasts(units: Iterable[VineyardUnit], now: datetime, *, only_missing: bool = False) -> None:
    """Fetch the cells of `units` that were not fetched in this clock hour, or `only_missing` ones.

    A service failure is logged and leaves the stored forecast as it is.
    """
    due_cells = [cell for cell in _get_or_create_cells(units, now) if cell.next_fetch_at <= now]
    if only_missing:
        due_cells = [
            cell
            for cell in due_cells
            if cell.fetched_at is None or now - cell.next_fetch_at > MAX_REFRESH_DELAY
        ]
    if not due_cells:
        return
    backoff = ForecastBackoff.objects.filter(api_url=settings.FORECAST_API_URL).first()
    if backoff and backoff.retry_at > now:
        return
    new_cells = [cell for cell in due_cells if cell.fetched_at is None]
    known_cells = [cell for cell in due_cells if cell.fetched_at is not None]
    try:
        for cells in (new_cells, known_cells):
            for index in range(0, len(cells), BATCH_CELL_COUNT):
                _refresh_cells(cells[index : index + BATCH_CELL_COUNT], now)
    except ForecastRequestError as error:
        _start_backoff(error, backoff.failure_count if backoff else 0, now)
        return
    if backoff:
        backoff.delete()


def _get_or_create_cells(units: Iterable[VineyardUnit], now: datetime) -> list[GridCell]:
    positions = sorted({locate_grid_cell(unit.lat, unit.lon) for unit in units})
    cells = GridCell.objects.in_bulk([position.cell_id for position in positions])
    new_cells = [
        GridCell(id=cell_id, lat=lat, lon=lon, next_fetch_at=now)
        for cell_id, lat, lon in positions
        if cell_id not in cells
    ]
    GridCell.objects.bulk_create(new_cells, ignore_conflicts=True)
    return [*cells.values(), *new_cells]


def _count_past_hours(cell: GridCell, now: datetime) -> int:
    if cell.fetched_at is None:
        return BACKFILL_HOUR_COUNT
    return min((now - cell.fetched_at) // HOUR + REVISED_HOUR_COUNT, BACKFILL_HOUR_COUNT)


def _get_next_hour_start(now: datetime) -> datetime:
    return now.replace(minute=0, second=0, microsecond=0) + HOUR


def _refresh_cells(cells: Sequence[GridCell], now: datetime) -> None:
    try:
        forecasts = fetch_forecasts(
            [(cell.lat, cell.lon) for cell in cells],
            past_hour_count=max(_count_past_hours(cell, now) for cell in cells),
            # The service counts the hour that has just ended as its first forecast hour.
            forecast_hour_count=FORECAST_HOUR_COUNT + 2,
        )
    except ForecastRequestError as error:
        if error.status_code != HTTPStatus.BAD_REQUEST:
            raise
        _isolate_refused_cells(cells, error, now)
        return
    _store_forecasts({cell.id: forecast for cell, forecast in zip(cells, forecasts, strict=True)}, now)


def _isolate_refused_cells(cells: Sequence[GridCell], error: ForecastRequestError, now: datetime) -> None:
    """One position that the service does not cover fails its whole batch: request each on its own."""
    if len(cells) > 1:
        for cell in cells:
            _refresh_cells([cell], now)
        return
    logger.error("The forecast service refused a grid cell: %s", error)
    GridCell.objects.filter(id=cells[0].id).update(next_fetch_at=_get_next_hour_start(now))


@transaction.atomic
def _store_forecasts(forecasts: dict[int, LocationForecast], now: datetime) -> None:
    cells = list(GridCell.objects.select_for_update(no_key=True).filter(id__in=forecasts).order_by("id"))
    hours = next(iter(forecasts.values())).hours
    records = FORECAST_HOURS.load_hours([cell.id for cell in cells], hours)
    for cell in cells:
        forecast = forecasts[cell.id]
        # A null in the reply does not erase a value from an earlier reply.
        for name in FORECAST_HOUR.names or ():
            np.copyto(records[cell.id][name], forecast.records[name], where=~np.isnan(forecast.records[name]))
        cell.revision += 1
        cell.next_fetch_at = _get_next_hour_start(now)
        if forecast.is_empty:
            logger.warning("The forecast service returned only nulls for a grid cell")
        else:
            cell.fetched_at = now
    FORECAST_HOURS.store_hours(records, hours, {cell.id: cell.revision for cell in cells})
    GridCell.objects.bulk_update(cells, ["revision", "fetched_at", "next_fetch_at"])


def _start_backoff(error: ForecastRequestError, previous_failure_count: int, now: datetime) -> None:
    if error.retry_after_seconds is not None:
        delay = timedelta(seconds=min(error.retry_after_seconds, MAX_RETRY_AFTER_SECONDS))
    elif error.is_permanent:
        delay = MAX_BACKOFF
    else:
        delay = INITIAL_BACKOFF * min(2**previous_failure_count, MAX_BACKOFF // INITIAL_BACKOFF)
    delay += INITIAL_BACKOFF * random.uniform(0, 0.5)
    level = logging.ERROR if error.is_permanent else logging.WARNING
    logger.log(level, "Forecast requests are paused for %d s: %s", delay.total_seconds(), error)
    ForecastBackoff.objects.update_or_create(
        api_url=settings.FORECAST_API_URL,
        defaults={"failure_count": previous_failure_count + 1, "retry_at": now + delay},
    )
