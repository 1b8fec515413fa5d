"""A weather station that measures the generated weather.

Usage: python -m dev.station_simulator STATION_ID KEY --latitude 44.6 --longitude 7.9
"""

import argparse
import sys
import time
from datetime import UTC, datetime, timedelta
from typing import Any

import httpx
import numpy as np

from dev.generated_weather import GeneratedWeather, ScenarioName, build_scenario, generate_noise
from weather.hours import SECONDS_PER_HOUR, get_field_values, get_hour_range
from weather.readings import MAX_BATCH_READING_COUNT, ReadingSeries

DEFAULT_INTERVAL_SECONDS = 600
JSON_FIELD_NAMES = ("airTempC", "relHumidityPct", "rainMm", "leafWetnessMin")
# The canopy is a little more humid than the forecast, which gives calibration something to find.
HUMIDITY_BIAS_PCT = 2
WET_LEAF_HUMIDITY_PCT = 90


def generate_readings(
    weather: GeneratedWeather,
    lat: float,
    lon: float,
    start: datetime,
    end: datetime,
    interval_seconds: int = DEFAULT_INTERVAL_SECONDS,
) -> ReadingSeries:
    """Return a reading at each multiple of `interval_seconds` after `start`, up to `end`."""
    first_step, last_step = (int(bound.timestamp()) // interval_seconds for bound in (start, end))
    timestamps = np.arange(first_step + 1, last_step + 1) * interval_seconds
    hours = get_hour_range(start.timestamp(), end.timestamp())
    hour_indices = np.ceil(timestamps / SECONDS_PER_HOUR).astype(np.int64) - hours.start
    records = weather.generate_hours(lat, lon, hours)[hour_indices]
    noise = generate_noise("station", timestamps / SECONDS_PER_HOUR, period_hours=1.5)
    humidity_pct = get_field_values(records, "rel_humidity_pct")
    columns = [
        (get_field_values(records, "air_temp_c") + 0.4 * noise).round(1),
        np.minimum(humidity_pct + HUMIDITY_BIAS_PCT - noise, 100).round(),
        (get_field_values(records, "rain_mm") * interval_seconds / SECONDS_PER_HOUR).round(3),
        np.where(humidity_pct >= WET_LEAF_HUMIDITY_PCT, interval_seconds / 60, 0),
    ]
    return ReadingSeries.from_rows(timestamps, np.column_stack(columns))


def format_json_readings(readings: ReadingSeries) -> list[dict[str, Any]]:
    return [
        {"time": readings.get_time(index).isoformat(), **dict(zip(JSON_FIELD_NAMES, values, strict=True))}
        for index, values in enumerate(readings.values.tolist())
    ]


def post_readings(api_url: str, external_id: str, key: str, readings: ReadingSeries) -> None:
    items = format_json_readings(readings)
    for index in range(0, len(items), MAX_BATCH_READING_COUNT):
        httpx.post(
            f"{api_url}/stations/{external_id}/readings",
            headers={"Authorization": f"Bearer {key}"},
            json={"readings": items[index : index + MAX_BATCH_READING_COUNT]},
            timeout=60,
        ).raise_for_status()


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description="Post generated readings as a linked station.")
    parser.add_argument("external_id", metavar="STATION_ID")
    parser.add_argument("key", metavar="KEY")
    parser.add_argument("--latitude", type=float, required=True)
    parser.add_argument("--longitude", type=float, required=True)
    parser.add_argument("--api-url", default="http://localhost:8000")
    parser.add_argument("--scenario", type=ScenarioName, choices=list(ScenarioName))
    parser.add_argument("--history-days", type=int, default=14, help="days to post first (default: 14)")
    parser.add_argument("--interval", type=int, default=60, help="seconds between readings (default: 60)")
    parser.add_argument("--once", action="store_true", help="post the history and exit")
    return parser.parse_args()


def run_simulator(arguments: argparse.Namespace) -> None:
    lat, lon, now = arguments.latitude, arguments.longitude, datetime.now(UTC)
    weather = GeneratedWeather()
    if arguments.scenario:
        weather.set_scenario(lat, lon, build_scenario(arguments.scenario, lon, now))
    last_reading_at = now - timedelta(days=arguments.history_days)
    interval_seconds = DEFAULT_INTERVAL_SECONDS
    while True:
        readings = generate_readings(weather, lat, lon, last_reading_at, datetime.now(UTC), interval_seconds)
        if len(readings):
            post_readings(arguments.api_url, arguments.external_id, arguments.key, readings)
            last_reading_at = readings.get_time(-1)
            print(f"Posted {len(readings)} readings up to {last_reading_at:%H:%M:%S} UTC")
        if arguments.once:
            return
        interval_seconds = arguments.interval
        time.sleep(interval_seconds)


if __name__ == "__main__":
    try:
        run_simulator(parse_arguments())
    except httpx.HTTPError as error:
        sys.exit(f"Posting the readings failed: {error}")
    except KeyboardInterrupt:
        sys.exit(0)
