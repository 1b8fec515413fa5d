"""The weather of one site as seen at one time, with the quantities that the models share."""

from datetime import datetime
from functools import cached_property

import numpy as np

from epidemiology.arrays import (
    SUM_TOLERANCE,
    BoolArray,
    CumulativeSeries,
    FloatArray,
    IntArray,
    compute_trailing_sums,
    extend_runs,
    mark_preceding,
    replace_unknown,
)
from epidemiology.hourly_weather import HOURS_PER_DAY, HourlyWeather, HourSource
from epidemiology.inputs import Site
from epidemiology.microclimate.daylight import is_sun_up
from epidemiology.microclimate.local_days import LocalDays
from epidemiology.microclimate.wet_periods import WetPeriods, find_wet_periods
from epidemiology.season import (
    get_first_weather_date,
    get_local_date,
    get_season_start,
    get_weather_start,
)

FORECAST_HORIZON_HOURS = 5 * HOURS_PER_DAY

WET_HUMIDITY_PCT = 90.0  # Sentelhas et al. 2008.
# Without a sensor, leaves that rain has wetted stay wet while the humidity holds at this level,
# the moisture threshold of Caffi et al. 2013. Design choice.
SLOW_DRYING_HUMIDITY_PCT = 80.0
PERIOD_SEPARATION_HOURS = 2  # The shortest dry gap that ends a wet period.
WET_SENSOR_MINUTES = 30.0
RAINY_HOUR_MM = 0.2  # One tip of a common gauge.

COVERAGE_WINDOW_HOURS = 48
MIN_COVERAGE = 0.8  # Share of known hours below which a span counts as missing.

# Growth and incubation continue beyond the forecast at the mean rate of this many last hours.
EXTRAPOLATION_BASE_HOURS = 7 * HOURS_PER_DAY
# With no known day, growth continues at this temperature, so an outage never implies dormancy.
FALLBACK_TEMP_C = 15.0


class SeasonWeather:
    """`hourly`, cut or padded to run from `get_weather_start` to the forecast horizon."""

    def __init__(self, hourly: HourlyWeather, site: Site, now: datetime) -> None:
        start = get_weather_start(site, now)
        past_hour_count = hourly.get_index(now) - hourly.get_index(start)
        self.site = site
        self.now = now
        self.today = get_local_date(site, now)
        self.hourly = hourly.select_hours(start, past_hour_count + FORECAST_HORIZON_HOURS)
        self.now_offset = self.hourly.get_offset_hours(now)
        self.now_index = self.hourly.get_index(now)
        self.days = LocalDays(self.hourly, get_first_weather_date(site, now), site.time_zone)
        self.season_start = get_season_start(site, now)
        self.season_start_date = get_local_date(site, self.season_start)
        self.season_start_offset = self.days.get_start_offset(self.season_start_date)
        self._wet_periods: dict[int, WetPeriods] = {}

    @cached_property
    def is_known(self) -> BoolArray:
        """Hours with a temperature, a rain total and a measure of moisture."""
        has_gap = np.isnan(self.hourly.air_temp_c) | np.isnan(self.hourly.rain_mm)
        return self._is_moisture_known & ~has_gap

    @cached_property
    def coverage(self) -> FloatArray:
        """Known share of the 48 hours that end with each hour."""
        return compute_trailing_sums(self.is_known, COVERAGE_WINDOW_HOURS) / COVERAGE_WINDOW_HOURS

    @cached_property
    def has_enough_data(self) -> BoolArray:
        return self.coverage >= MIN_COVERAGE

    @cached_property
    def calibrated_humidity_pct(self) -> FloatArray:
        """Relative humidity, with the station's bias added to forecast hours."""
        is_forecast = self.hourly.source == HourSource.FORECAST.value
        bias_pct = np.where(is_forecast, self.hourly.humidity_bias_pct, 0.0)
        return np.minimum(self.hourly.rel_humidity_pct + bias_pct, 100.0)

    @cached_property
    def rain_mm(self) -> FloatArray:
        """Rain for infection and wash-off: the forecast's while the gauge may be blocked."""
        if self.hourly.substitute_rain_mm is None:
            return self.hourly.rain_mm
        return replace_unknown(self.hourly.substitute_rain_mm, self.hourly.rain_mm)

    @cached_property
    def cumulative_rain_mm(self) -> CumulativeSeries:
        return CumulativeSeries(replace_unknown(self.rain_mm, 0.0))

    @cached_property
    def is_rainy(self) -> BoolArray:
        return self.rain_mm >= RAINY_HOUR_MM - SUM_TOLERANCE

    @cached_property
    def is_humid(self) -> BoolArray:
        return self.calibrated_humidity_pct >= WET_HUMIDITY_PCT - SUM_TOLERANCE

    @cached_property
    def is_sensor_wet(self) -> BoolArray:
        return self.hourly.leaf_wetness_min >= WET_SENSOR_MINUTES - SUM_TOLERANCE

    @cached_property
    def is_wet(self) -> BoolArray:
        """Wet hours of the infection models: rain, else the sensor, else humidity.

        A running hour that has some wet minutes, and is followed by a wet forecast hour, is wet. It would
        otherwise be dry for its first half, and weaken a running infection once an hour.
        """
        is_wet = self.is_rainy | self.is_sensor_wet | self.is_wetness_estimated
        index = self.now_index
        if self.now_offset < index + 1 and self.hourly.leaf_wetness_min[index] > 0 and is_wet[index + 1]:
            is_wet[index] = True
        return is_wet

    @cached_property
    def is_wetness_estimated(self) -> BoolArray:
        """Hours without rain or a sensor that count as wet by their humidity.

        Slow drying lengthens a wet period but stops short of the next one. Joining the two on an
        estimate would let a deposit that the first washes off appear to cover the second.
        """
        is_moist = self.calibrated_humidity_pct >= SLOW_DRYING_HUMIDITY_PCT
        is_wet_soon = mark_preceding(self.is_rainy | self.is_humid, PERIOD_SEPARATION_HOURS)
        is_drying = extend_runs(self.is_rainy, is_moist) & ~is_wet_soon
        return (self.is_humid | is_drying) & ~self.is_rainy & np.isnan(self.hourly.leaf_wetness_min)

    @cached_property
    def daily_mean_temp_c(self) -> FloatArray:
        """Mean temperature of each local day, interpolated across unknown days."""
        means = self.days.compute_means(self.hourly.air_temp_c)
        known_days = np.flatnonzero(~np.isnan(means))
        if len(known_days) == 0:
            return np.full(len(means), FALLBACK_TEMP_C)
        return np.interp(np.arange(len(means)), known_days, means[known_days])

    @cached_property
    def filled_temp_c(self) -> FloatArray:
        """Hourly temperature, with the daily mean in unknown hours."""
        daily_means = self.daily_mean_temp_c[self.days.day_indices]
        return replace_unknown(self.hourly.air_temp_c, daily_means)

    def mark_daylight_hours(self, indices: IntArray) -> BoolArray:
        """Return whether each of the hours in `indices` lies wholly between sunrise and sunset."""
        return np.asarray(self._mark_sunlit_boundaries(indices).all(axis=0))

    def mark_dark_hours(self, indices: IntArray) -> BoolArray:
        """Return whether each of the hours in `indices` lies wholly between sunset and sunrise."""
        return ~np.asarray(self._mark_sunlit_boundaries(indices).any(axis=0))

    def find_wet_periods(self, max_dry_gap_hours: int) -> WetPeriods:
        """Models with the same `max_dry_gap_hours` share one result."""
        if max_dry_gap_hours not in self._wet_periods:
            is_dry = self._is_moisture_known & ~self.is_wet
            periods = find_wet_periods(self.is_wet, is_dry, self.filled_temp_c, max_dry_gap_hours)
            self._wet_periods[max_dry_gap_hours] = periods
        return self._wet_periods[max_dry_gap_hours]

    @cached_property
    def _is_moisture_known(self) -> BoolArray:
        return ~(np.isnan(self.hourly.rel_humidity_pct) & np.isnan(self.hourly.leaf_wetness_min))

    def _mark_sunlit_boundaries(self, indices: IntArray) -> BoolArray:
        """Return two rows: whether the sun is up at the start of each hour, and at its end."""
        return is_sun_up(self.site, self.hourly.start, np.array([indices, indices + 1]))


def accumulate_development(hourly_rates: FloatArray) -> CumulativeSeries:
    """Return the running total of a biological rate, which continues beyond the forecast."""
    return CumulativeSeries(hourly_rates, float(hourly_rates[-EXTRAPOLATION_BASE_HOURS:].mean()))
