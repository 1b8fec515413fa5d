"""The weather of the sample units. Each function takes the local time of seeding."""

from dataclasses import replace
from datetime import datetime, timedelta

from dev.generated_weather import Scenario, Shower

HISTORY_DURATION = timedelta(days=60)
# Warm enough for downy mildew, and too cool for powdery mildew's index to turn every unit red.
MEAN_TEMP_C = 15
WARM_MEAN_TEMP_C = 21
WINTER_MEAN_TEMP_C = 3
EVENING_RAIN_HOUR = 22
MIN_TIME_TO_SPRAY = timedelta(hours=5)
# Days before the seed, hours of rain and millimetres.
EARLIER_SHOWERS = ((41, 7, 13), (30, 10, 22), (20, 8, 16))


def build_rain_yesterday_and_tonight(now: datetime) -> Scenario:
    tonight = now.replace(hour=EVENING_RAIN_HOUR, minute=0, second=0, microsecond=0)
    if tonight - now < MIN_TIME_TO_SPRAY:
        tonight += timedelta(days=1)
    return _build_season(
        now,
        Shower(now - timedelta(days=5.5), 8, 18),
        Shower(now - timedelta(hours=22), 6, 12),
        Shower(tonight, 8, 14),
    )


def build_rain_eleven_days_ago(now: datetime) -> Scenario:
    return _build_season(
        now, Shower(now - timedelta(days=11), 9, 19), Shower(now - timedelta(hours=30), 4, 11)
    )


def build_rain_under_way(now: datetime) -> Scenario:
    return _build_season(now, Shower(now - timedelta(hours=1), 9, 16))


def build_rain_in_four_days(now: datetime) -> Scenario:
    return _build_season(now, Shower(now + timedelta(days=4), 8, 15))


def build_dry_spell(now: datetime) -> Scenario:
    return _build_season(now, Shower(now - timedelta(hours=12), 1, 0.6))


def build_warm_spell(now: datetime) -> Scenario:
    return replace(_build_season(now), mean_temp_c=WARM_MEAN_TEMP_C)


def build_winter(now: datetime) -> Scenario:
    return Scenario(now - HISTORY_DURATION, [Shower(now - timedelta(hours=30), 9, 11)], WINTER_MEAN_TEMP_C)


def build_missing_weather(now: datetime) -> Scenario:
    return Scenario(now - HISTORY_DURATION, has_data=False)


def _build_season(now: datetime, *recent_showers: Shower) -> Scenario:
    earlier_showers = [
        Shower(now - timedelta(days=days_ago), hour_count, rain_mm)
        for days_ago, hour_count, rain_mm in EARLIER_SHOWERS
    ]
    return Scenario(now - HISTORY_DURATION, [*earlier_showers, *recent_showers], MEAN_TEMP_C)
