"""Scripts the weather and steps through time as the hourly job does."""

from datetime import UTC, datetime, timedelta

from django.utils import timezone
from rest_framework.test import APIClient

from dev.fake_forecast import FakeForecastHandler
from dev.generated_weather import Scenario, Shower
from risk.tasks import fan_out_hourly_job

# Wednesday, 10:00 in the time zone of the default unit.
NOW = datetime(2026, 6, 10, 8, tzinfo=UTC)
SEASON_START = datetime(2026, 1, 1, tzinfo=UTC)


def build_shower(start_offset_hours, hour_count=8, rain_mm=14):
    return Shower(NOW + timedelta(hours=start_offset_hours), hour_count, rain_mm)


def script_showers(unit, *showers, mean_temp_c=14):
    """Make `showers` the only rain of the season in the forecast of the unit's grid cell."""
    scenario = Scenario(SEASON_START, showers, mean_temp_c)
    FakeForecastHandler.service.weather.set_scenario(unit.lat, unit.lon, scenario)


def run_hourly_jobs(clock, hour_count, step_hours=1):
    for _ in range(hour_count // step_hours):
        clock.shift(timedelta(hours=step_hours))
        fan_out_hourly_job()


def build_readings(air_temp_c, rain_mm=0, wet_hour_count=0, hour_count=48, end=None):
    """Return hourly readings up to `end`. `rain_mm` falls evenly in the last `wet_hour_count` hours."""
    return [
        {
            "time": ((end or timezone.now()) - timedelta(hours=age_hours)).isoformat(),
            "airTempC": air_temp_c,
            "relHumidityPct": 96 if age_hours < wet_hour_count else 60,
            "rainMm": rain_mm / wet_hour_count if age_hours < wet_hour_count else 0,
        }
        for age_hours in reversed(range(hour_count))
    ]


def link_station(client, unit, external_id="WS-1"):
    body = {"externalId": external_id, "name": "Hilltop", "unitId": str(unit.id)}
    return client.post("/stations", body).json()


def post_readings(station, readings):
    response = APIClient().post(
        f"/stations/{station['externalId']}/readings",
        {"readings": readings},
        HTTP_AUTHORIZATION=f"Bearer {station['key']}",
    )
    assert response.status_code < 300, response.json()


def fetch_risk(client, unit):
    return client.get(f"/units/{unit.id}/risk").json()
