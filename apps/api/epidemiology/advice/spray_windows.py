"""The forecast hours that are fit for spraying, and the best run of them before a deadline."""

import math
from datetime import datetime, timedelta

import numpy as np

from epidemiology.arrays import SUM_TOLERANCE, find_runs, mark_preceding, round_known
from epidemiology.ingredients.deposit_limits import MINERAL_RAIN_LIMIT_MM
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.results.advice import SprayHourCondition, SprayHourStrip, SprayWindow
from epidemiology.tables import classify_rows

MAX_WIND_SPEED_KMH = 19.0  # Beaufort 3, the French legal limit.
MAX_SPRAY_TEMP_C = 28.0
DRYING_HOURS = 2  # Rain this soon after a spray removes much of any product.
RAIN_TIMING_MARGIN = timedelta(hours=6)  # Forecasts mistime rain by about this much.
MIN_USABLE_SHARE_OF_HOUR = 0.5  # A shorter remainder of the running hour is no spray window.

STRIP_HOURS_RANGE = (24, 72)
STRIP_HOURS_AFTER_DEADLINE = 8


class SprayHours:
    """The condition of each hour from the running one to the end of the forecast."""

    def __init__(self, weather: SeasonWeather) -> None:
        self._weather = weather
        self._first_index = math.floor(weather.now_offset)
        self._conditions = _classify_hours(weather, self._first_index)
        is_good = np.array([condition is SprayHourCondition.GOOD for condition in self._conditions])
        self._good_runs: list[list[int]] = (self._first_index + np.transpose(find_runs(is_good))).tolist()

    def find_spray_windows(self, deadline: datetime) -> list[SprayWindow]:
        """Return each run of good hours between now and `deadline`, earliest first."""
        deadline_offset = math.floor(self._weather.hourly.get_offset_hours(deadline))
        clipped_runs = [(start, min(end, deadline_offset)) for start, end in self._good_runs]
        return [
            self._create_window(start, end)
            for start, end in clipped_runs
            if end - max(start, self._weather.now_offset) >= MIN_USABLE_SHARE_OF_HOUR
        ]

    def find_earliest_window(self, deadline: datetime) -> SprayWindow | None:
        return next(iter(self.find_spray_windows(deadline)), None)

    def find_preventive_window(self, deadline: datetime) -> SprayWindow | None:
        """Return the last window at least 6 h before `deadline`, or else the earliest before it.

        A window whose deposit is washed off before `deadline` is returned only if all are.
        """
        safe_windows = self.find_spray_windows(deadline - RAIN_TIMING_MARGIN)
        ranked_windows = safe_windows[-1:] + self.find_spray_windows(deadline)
        return min(ranked_windows, key=lambda window: self.is_washed_off(window, deadline), default=None)

    def is_washed_off(self, window: SprayWindow, time: datetime) -> bool:
        """Return whether the rain between `window` and `time` removes the least rainfast deposit."""
        offsets = map(self._weather.hourly.get_offset_hours, (window.ends_at, time))
        return self._weather.cumulative_rain_mm.get_amount(*offsets) >= MINERAL_RAIN_LIMIT_MM - SUM_TOLERANCE

    def create_strip(self, deadline: datetime) -> SprayHourStrip:
        """Return the conditions from the running hour to a few hours after `deadline`."""
        hourly = self._weather.hourly
        hour_count = hourly.get_index(deadline) + 1 - self._first_index + STRIP_HOURS_AFTER_DEADLINE
        min_hours, max_hours = STRIP_HOURS_RANGE
        conditions = self._conditions[: min(max(hour_count, min_hours), max_hours)]
        return SprayHourStrip(hourly.get_time(self._first_index), tuple(conditions))

    def _create_window(self, start_offset: int, end_offset: int) -> SprayWindow:
        hourly = self._weather.hourly
        return SprayWindow(
            starts_at=max(hourly.get_time(start_offset), self._weather.now),
            ends_at=hourly.get_time(end_offset),
            max_wind_speed_kmh=round_known(
                float(np.fmax.reduce(hourly.wind_speed_kmh[start_offset:end_offset]))
            ),
            max_temp_c=round(float(hourly.air_temp_c[start_offset:end_offset].max()), 1),
        )


def _classify_hours(weather: SeasonWeather, first_index: int) -> list[SprayHourCondition]:
    """Return the first cause that excludes each hour. Unknown wind excludes none."""
    temp_c, rain_mm = weather.hourly.air_temp_c[first_index:], weather.rain_mm[first_index:]
    is_raining = rain_mm > 0
    exclusions = {
        SprayHourCondition.UNKNOWN: np.isnan(temp_c) | np.isnan(rain_mm),
        SprayHourCondition.RAIN: is_raining,
        SprayHourCondition.DARK: ~weather.mark_daylight_hours(first_index + np.arange(len(temp_c))),
        SprayHourCondition.RAIN_SOON: mark_preceding(is_raining, DRYING_HOURS),
        SprayHourCondition.WINDY: weather.hourly.wind_speed_kmh[first_index:] > MAX_WIND_SPEED_KMH,
        SprayHourCondition.HOT: temp_c > MAX_SPRAY_TEMP_C,
    }
    return classify_rows(exclusions, SprayHourCondition.GOOD)
