"""Maturation of downy mildew oospores in the leaf litter."""

import math

import numpy as np

from epidemiology.arrays import BoolArray, CumulativeSeries, FloatArray
from epidemiology.microclimate.season_weather import MIN_COVERAGE, SeasonWeather
from epidemiology.results.unit_risk import OosporeMaturity

MOIST_LITTER_MAX_DEFICIT_HPA = 4.5  # Rossi et al. 2008.

# Gehmann's temperature sum, with the Swiss threshold (Dubuis et al. 2012).
MATURITY_BASE_TEMP_C = 8.0
MATURITY_DEGREE_DAYS = 140.0


def compute_vapour_pressure_deficit_hpa(temp_c: FloatArray, rel_humidity_pct: FloatArray) -> FloatArray:
    """Return the deficit by the Magnus formula."""
    saturation_pressure_hpa: FloatArray = 6.112 * np.exp(17.62 * temp_c / (243.12 + temp_c))
    return saturation_pressure_hpa * (1.0 - rel_humidity_pct / 100.0)


def compute_germination_hours(temp_c: FloatArray) -> FloatArray:
    """Return the moist hours that an oospore needs to germinate (Rossi et al. 2008)."""
    return 1330.1 - 116.19 * temp_c + 2.6256 * temp_c**2


def compute_share_past_dormancy(hydrothermal_time: float) -> float:
    """Return the share of the season's oospores that can germinate (Rossi et al. 2008)."""
    return math.exp(-15.891 * math.exp(-0.653 * (hydrothermal_time + 1.0)))


def is_season_weather_known(weather: SeasonWeather) -> bool:
    """Return whether enough hours since the season's start are known to sum over them."""
    is_known = weather.is_known[weather.season_start_offset : weather.now_index + 1]
    return len(is_known) > 0 and int(is_known.sum()) >= MIN_COVERAGE * len(is_known)


def mark_moist_litter(weather: SeasonWeather) -> BoolArray:
    deficit_hpa = compute_vapour_pressure_deficit_hpa(
        weather.hourly.air_temp_c, weather.calibrated_humidity_pct
    )
    return (weather.rain_mm > 0) | (deficit_hpa <= MOIST_LITTER_MAX_DEFICIT_HPA)


def compute_hydrothermal_time(weather: SeasonWeather, is_moist: BoolArray) -> CumulativeSeries:
    """Sum the germination rate over the season's moist hours above 0 °C."""
    temp_c = weather.hourly.air_temp_c
    rates = np.where(is_moist & (temp_c > 0), 1.0 / compute_germination_hours(temp_c), 0.0)
    rates[: weather.season_start_offset] = 0.0
    return CumulativeSeries(rates)


def compute_oospore_maturity(weather: SeasonWeather, hydrothermal_time: CumulativeSeries) -> OosporeMaturity:
    """Return the maturity after the season's complete days."""
    first_day = weather.days.get_day_index(weather.season_start_date)
    mean_temp_c = weather.daily_mean_temp_c[first_day : weather.days.get_day_index(weather.today)]
    running_sums = np.cumsum(np.maximum(mean_temp_c - MATURITY_BASE_TEMP_C, 0.0))
    degree_days = float(running_sums.max(initial=0.0))
    maturity_day = first_day + int(running_sums.searchsorted(MATURITY_DEGREE_DAYS))
    is_mature = degree_days >= MATURITY_DEGREE_DAYS
    share = compute_share_past_dormancy(hydrothermal_time.get_total(weather.now_offset))
    return OosporeMaturity(
        degree_days=int(degree_days),
        maturity_pct=min(100, int(100 * degree_days / MATURITY_DEGREE_DAYS)),
        matured_on=weather.days.get_date(maturity_day) if is_mature else None,
        past_dormancy_pct=round(100 * share),
    )
