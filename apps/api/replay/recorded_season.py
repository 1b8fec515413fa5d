"""A recorded season's weather, and what was known of it at each time."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

import numpy as np

from epidemiology.hourly_weather import HOUR, HourlyWeather, HourSource
from epidemiology.inputs import Site
from epidemiology.microclimate.season_weather import FORECAST_HORIZON_HOURS
from epidemiology.season import get_local_date, get_local_midnight, get_season_start
from epidemiology.weather_analysis import WeatherAnalysis

# The last UTC day that ends within the season in every time zone.
LAST_SEASON_DAY = timedelta(days=363)


@dataclass(frozen=True, kw_only=True)
class RecordedSeason:
    measured: HourlyWeather
    forecast: HourlyWeather  # What was forecast for each hour; `measured` for a perfect forecast.
    site: Site
    budburst_date: date
    first_date: date  # First UTC day to replay.
    last_date: date  # Last UTC day to replay.

    @property
    def start(self) -> datetime:
        return datetime.combine(self.first_date, time.min, UTC)

    @property
    def end(self) -> datetime:
        return datetime.combine(self.last_date + timedelta(days=1), time.min, UTC)

    def iterate_steps(self, interval: timedelta) -> Iterator[datetime]:
        for index in range((self.end - self.start) // interval):
            yield self.start + interval * index

    def has_measured_rain(self, start: datetime, end: datetime) -> bool:
        return bool((self.measured.select_hours(start, (end - start) // HOUR).rain_mm > 0).any())

    def analyze_weather(self, now: datetime) -> WeatherAnalysis:
        """Use the measured hours up to `now`, and the forecast for later hours and for gaps."""
        start, hour_count = self.measured.start, self.measured.hour_count + FORECAST_HORIZON_HOURS
        measured = self.measured.select_hours(start, hour_count)
        forecast = self.forecast.select_hours(start, hour_count)
        is_measured = measured.source != HourSource.NONE.value
        is_measured[max(measured.get_index(now) + 1, 0) :] = False
        hourly = HourlyWeather(
            start=start,
            air_temp_c=np.where(is_measured, measured.air_temp_c, forecast.air_temp_c),
            rel_humidity_pct=np.where(is_measured, measured.rel_humidity_pct, forecast.rel_humidity_pct),
            rain_mm=np.where(is_measured, measured.rain_mm, forecast.rain_mm),
            leaf_wetness_min=np.where(is_measured, measured.leaf_wetness_min, forecast.leaf_wetness_min),
            wind_speed_kmh=forecast.wind_speed_kmh,
            source=np.where(is_measured, HourSource.STATION.value, HourSource.FORECAST.value),
        )
        return WeatherAnalysis(hourly, self.site, now)


def find_replayable_dates(measured: HourlyWeather, site: Site, budburst_date: date) -> tuple[date, date]:
    """Return the first and last day of `measured` within the season of `budburst_date`.

    The first is after the last if `measured` has no such day.
    """
    season_start_date = get_local_date(site, get_season_start(site, get_local_midnight(site, budburst_date)))
    return (
        max(measured.start.date(), season_start_date),
        min(measured.get_time(measured.hour_count - 1).date(), season_start_date + LAST_SEASON_DAY),
    )
