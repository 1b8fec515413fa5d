"""Loads the merged weather of units in a constant number of queries."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from farms.models import VineyardUnit
from weather.forecasts import FORECAST_HOUR_COUNT
from weather.grid import locate_grid_cell
from weather.hour_store import FORECAST_HOURS, STATION_HOURS
from weather.hours import SECONDS_PER_HOUR, STATION_HOUR, create_unknown_hours, get_hour_number
from weather.merging import MergedWeather, merge_weather_sources
from weather.models import GridCell, Station, StationLink, StationStatus, WeatherSource


@dataclass(frozen=True)
class UnitWeather(MergedWeather):
    """The weather that all units with the same station and grid cell share."""

    source_key: str
    # What feeds the unit now: the station while it is online, otherwise the forecast service.
    source: WeatherSource
    station_id: UUID | None
    station_revision: int
    last_reading_at: datetime | None
    cell_id: int
    cell_revision: int
    forecast_fetched_at: datetime | None


def load_unit_weather(
    units: Iterable[VineyardUnit], start: datetime, now: datetime
) -> dict[UUID, UnitWeather]:
    """Return each unit's hours from `start`, rounded down, until five days after `now`.

    Units of one source share one object. Calibration needs `start` to be 14 days before `now`.
    """
    cell_ids = {unit.id: locate_grid_cell(unit.lat, unit.lon).cell_id for unit in units}
    links = StationLink.objects.filter(unit_id__in=cell_ids)
    station_ids: dict[UUID, UUID] = dict(links.values_list("unit_id", "station_id"))
    # Revisions are read before the hours, so a concurrent write is never reported as delivered.
    stations = Station.objects.only("last_reading_at", "revision").in_bulk(set(station_ids.values()))
    cells = GridCell.objects.in_bulk(set(cell_ids.values()))
    hours = range(
        int(start.timestamp()) // SECONDS_PER_HOUR + 1,
        get_hour_number(now.timestamp()) + FORECAST_HOUR_COUNT + 1,
    )
    station_records = STATION_HOURS.load_hours(stations.keys(), hours)
    forecast_records = FORECAST_HOURS.load_hours(set(cell_ids.values()), hours)
    unmeasured_records = create_unknown_hours(len(hours), STATION_HOUR)

    def build_unit_weather(station_id: UUID | None, cell_id: int) -> UnitWeather:
        station, cell = stations.get(station_id), cells.get(cell_id)
        merged_weather = merge_weather_sources(
            station_records.get(station_id, unmeasured_records), forecast_records[cell_id], hours, now
        )
        is_online = station is not None and station.compute_status(now) == StationStatus.ONLINE
        return UnitWeather(
            **vars(merged_weather),
            source_key=f"{station_id or WeatherSource.FORECAST}:{cell_id}",
            source=WeatherSource.STATION if is_online else WeatherSource.FORECAST,
            station_id=station_id,
            station_revision=station.revision if station else 0,
            last_reading_at=station.last_reading_at if station else None,
            cell_id=cell_id,
            cell_revision=cell.revision if cell else 0,
            forecast_fetched_at=cell.fetched_at if cell else None,
        )

    sources = {unit_id: (station_ids.get(unit_id), cell_id) for unit_id, cell_id in cell_ids.items()}
    weather_by_source = {source: build_unit_weather(*source) for source in set(sources.values())}
    return {unit_id: weather_by_source[source] for unit_id, source in sources.items()}
