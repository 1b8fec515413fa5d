"""The growing season and the span of weather that the engine reads."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from epidemiology.inputs import Site

NORTHERN_START_MONTH = 1
SOUTHERN_START_MONTH = 7
# Early in a season, the symptom forecast and the score history reach into the previous one.
MIN_HISTORY_DAYS = 92


def get_local_date(site: Site, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(site.time_zone)).date()


def get_local_midnight(site: Site, local_date: date) -> datetime:
    """Return the start of `local_date` at `site`, in UTC."""
    return datetime.combine(local_date, time.min, ZoneInfo(site.time_zone)).astimezone(UTC)


def get_season_start(site: Site, now: datetime) -> datetime:
    """Return the latest local 1 January, or 1 July south of the equator, in UTC."""
    today = get_local_date(site, now)
    month = SOUTHERN_START_MONTH if site.latitude < 0 else NORTHERN_START_MONTH
    year = today.year if today.month >= month else today.year - 1
    return get_local_midnight(site, date(year, month, 1))


def get_first_weather_date(site: Site, now: datetime) -> date:
    """Return the first local date whose weather the engine reads."""
    history_start_date = get_local_date(site, now) - timedelta(days=MIN_HISTORY_DAYS)
    return min(get_local_date(site, get_season_start(site, now)), history_start_date)


def get_weather_start(site: Site, now: datetime) -> datetime:
    """Return the whole UTC hour from which the engine reads weather."""
    return get_local_midnight(site, get_first_weather_date(site, now)).replace(minute=0)
