"""Read a station file into hourly weather, without a database."""

from pathlib import Path
from typing import NamedTuple
from zoneinfo import ZoneInfo

from epidemiology.hourly_weather import HourlyWeather
from epidemiology.inputs import Site
from weather.merging import build_station_weather
from weather.station_csv.errors import LineProblem
from weather.station_csv.options import CsvOptions
from weather.station_csv.reader import read_station_csv


class WeatherFile(NamedTuple):
    hourly: HourlyWeather
    dropped_values: list[LineProblem]


def read_weather_file(path: Path, site: Site) -> WeatherFile:
    """Read times without an offset as local to `site`. Raises `OSError` or `StationCsvError`."""
    station_file = read_station_csv(path.read_bytes(), CsvOptions(time_zone=ZoneInfo(site.time_zone)))
    return WeatherFile(build_station_weather(station_file.readings), station_file.dropped_values)
