"""Scripts the sample units' weather and feeds their stations."""

import math
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from dev.generated_weather import GeneratedWeather
from dev.seed.definitions import SeedFarm, SeedRegion, SeedUnit
from dev.seed.samples import FARMS
from dev.station_simulator import generate_readings
from weather.grid import locate_grid_cell
from weather.ingest import ingest_readings
from weather.locks import lock_station
from weather.models import GridCell, Station

KILOMETRES_PER_DEGREE = 111.2
STATION_HISTORY_DURATION = timedelta(days=35)


def locate_unit(region: SeedRegion, unit: SeedUnit) -> tuple[float, float]:
    """Return latitude and longitude, measuring the offset from the centre of the grid cell of `region`."""
    _, lat, lon = locate_grid_cell(region.lat, region.lon)
    north_degrees, east_degrees = (offset / KILOMETRES_PER_DEGREE for offset in unit.offset_km)
    return round(lat + north_degrees, 5), round(lon + east_degrees / math.cos(math.radians(lat)), 5)


def script_weather(weather: GeneratedWeather, seeded_at: datetime) -> None:
    for farm in FARMS:
        region = farm.get_region(seeded_at)
        local_time = seeded_at.astimezone(ZoneInfo(region.time_zone))
        for unit in farm.units:
            weather.set_scenario(*locate_unit(region, unit), unit.build_scenario(local_time))


def discard_stored_weather(farm: SeedFarm, now: datetime) -> None:
    """Make the farm's sample stations and grid cells load their whole history again."""
    external_ids = [unit.station.external_id for unit in farm.units if unit.station]
    stations = Station.objects.filter(farm_id=farm.id, external_id__in=external_ids)
    for station in stations:
        station.readings.all().delete()
        station.days.all().delete()
    stations.update(last_reading_at=None, reading_count=0)
    cell_ids = [locate_grid_cell(*locate_unit(farm.get_region(now), unit)).cell_id for unit in farm.units]
    GridCell.objects.filter(id__in=cell_ids).update(fetched_at=None, next_fetch_at=now)


def simulate_stations(weather: GeneratedWeather, seeded_at: datetime) -> None:
    """Store what each sample station has measured since its last reading."""
    now = timezone.now()
    for farm in FARMS:
        units_by_station = {unit.station: unit for unit in farm.units if unit.station}
        for sample, unit in units_by_station.items():
            station = Station.objects.filter(farm_id=farm.id, external_id=sample.external_id).first()
            if station is None:
                continue
            start = station.last_reading_at or seeded_at - STATION_HISTORY_DURATION
            end = seeded_at - timedelta(hours=sample.silent_hours) if sample.silent_hours else now
            lat, lon = locate_unit(farm.get_region(seeded_at), unit)
            if start < end and len(readings := generate_readings(weather, lat, lon, start, end)):
                with transaction.atomic():
                    ingest_readings(lock_station(station.id), readings, now)
