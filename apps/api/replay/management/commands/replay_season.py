from datetime import date
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from epidemiology.hourly_weather import HourlyWeather
from epidemiology.inputs import Site
from farms.units import find_time_zone
from replay.recorded_season import RecordedSeason, find_replayable_dates
from replay.reports import format_json_report, format_table_report
from replay.season_replay import replay_sprays, replay_unsprayed_unit
from replay.weather_files import read_weather_file
from weather.station_csv.errors import StationCsvError


class Command(BaseCommand):
    help = "Print the scores, infections and spray advice that a recorded season would have produced."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("weather", type=Path, metavar="WEATHER.csv", help="a station file")
        parser.add_argument("--latitude", type=float, required=True, help="degrees north")
        parser.add_argument("--longitude", type=float, required=True, help="degrees east")
        parser.add_argument("--budburst", type=date.fromisoformat, required=True, metavar="YYYY-MM-DD")
        parser.add_argument(
            "--from",
            dest="first_date",
            type=date.fromisoformat,
            default=date.min,
            metavar="YYYY-MM-DD",
            help="first day to replay (default: the file's first day of the budburst's season)",
        )
        parser.add_argument(
            "--to",
            dest="last_date",
            type=date.fromisoformat,
            default=date.max,
            metavar="YYYY-MM-DD",
            help="last day to replay (default: the file's last day of that season)",
        )
        parser.add_argument(
            "--forecast", type=Path, metavar="FILE", help="what was forecast (default: the weather itself)"
        )
        parser.add_argument("--json", action="store_true", help="print JSON instead of a table")

    def handle(self, *args: Any, **options: Any) -> None:
        season = self._load_season(options)
        format_report = format_json_report if options["json"] else format_table_report
        self.stdout.write(format_report(replay_sprays(season), replay_unsprayed_unit(season)))

    def _load_season(self, options: dict[str, Any]) -> RecordedSeason:
        latitude, longitude, budburst_date = options["latitude"], options["longitude"], options["budburst"]
        if not (abs(latitude) <= 90 and abs(longitude) <= 180):
            raise CommandError("--latitude must be within -90..90 and --longitude within -180..180.")
        site = Site(latitude, longitude, find_time_zone(latitude, longitude))
        measured = self._read_weather(options["weather"], site, budburst_date)
        forecast_path = options["forecast"]
        first_date, last_date = find_replayable_dates(measured, site, budburst_date)
        season = RecordedSeason(
            measured=measured,
            forecast=self._read_weather(forecast_path, site, budburst_date) if forecast_path else measured,
            site=site,
            budburst_date=budburst_date,
            first_date=max(first_date, options["first_date"]),
            last_date=min(last_date, options["last_date"]),
        )
        if season.first_date > season.last_date:
            raise CommandError(f"--from and --to select no day of the weather, {first_date} to {last_date}.")
        return season

    def _read_weather(self, path: Path, site: Site, budburst_date: date) -> HourlyWeather:
        try:
            hourly, dropped_values = read_weather_file(path, site)
        except (OSError, StationCsvError) as error:
            raise CommandError(f"Cannot read {path}: {error}") from error
        first_date, last_date = find_replayable_dates(hourly, site, budburst_date)
        if first_date > last_date:
            raise CommandError(f"{path} has no weather in the season of --budburst {budburst_date}.")
        for problem in dropped_values:
            self.stderr.write(f"Dropped a value of {path.name}. {problem}")
        return hourly
