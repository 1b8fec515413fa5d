"""Whether the sun is above the horizon, for a whole season at once."""

from datetime import datetime
from functools import lru_cache

import numpy as np
from astral.julian import julianday, julianday_to_juliancentury
from astral.sun import eq_of_time, sun_declination

from epidemiology.arrays import BoolArray, FloatArray, IntArray
from epidemiology.hourly_weather import HOURS_PER_DAY
from epidemiology.inputs import Site

SUNRISE_ELEVATION_DEG = -0.833  # The sun's radius plus atmospheric refraction.
EARTH_ROTATION_DEG_PER_HOUR = 15.0
MINUTES_PER_HOUR = 60
# The sun's coordinates change slowly: interpolating them moves sunrise by under a minute.
SAMPLE_INTERVAL_HOURS = 10 * HOURS_PER_DAY


def is_sun_up(site: Site, start: datetime, offsets: FloatArray | IntArray) -> BoolArray:
    """Return whether the sun is up at each of the `offsets` from the UTC hour `start`."""
    samples = np.arange(0, offsets.max(initial=0) + SAMPLE_INTERVAL_HOURS, SAMPLE_INTERVAL_HOURS)
    julian_days = julianday(start.date()) + (start.hour + samples) / HOURS_PER_DAY
    declination_deg, equation_of_time_min = np.transpose(list(map(_locate_sun, julian_days.tolist())))
    declination = np.radians(declination_deg)

    latitude = np.radians(site.latitude)
    cos_sunset_angle = (
        np.sin(np.radians(SUNRISE_ELEVATION_DEG)) - np.sin(latitude) * np.sin(declination)
    ) / (np.cos(latitude) * np.cos(declination))
    # Values outside -1 to 1 are the polar day and night.
    sunset_angle_deg = np.degrees(np.arccos(np.clip(cos_sunset_angle, -1.0, 1.0)))
    half_day_hours: FloatArray = np.interp(offsets, samples, sunset_angle_deg / EARTH_ROTATION_DEG_PER_HOUR)

    solar_lead_hours = site.longitude / EARTH_ROTATION_DEG_PER_HOUR + equation_of_time_min / MINUTES_PER_HOUR
    solar_hours = start.hour + offsets + np.interp(offsets, samples, solar_lead_hours)
    solar_days = solar_hours / HOURS_PER_DAY
    hours_from_noon: FloatArray = np.abs(solar_days - np.floor(solar_days) - 0.5) * HOURS_PER_DAY
    return hours_from_noon <= half_day_hours


@lru_cache(maxsize=1024)
def _locate_sun(julian_day: float) -> tuple[float, float]:
    """Return the declination in degrees and the equation of time in minutes, the same for every site."""
    century = julianday_to_juliancentury(julian_day)
    return sun_declination(century), eq_of_time(century)
