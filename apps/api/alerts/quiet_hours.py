"""The hours at the farm in which no push makes a sound."""

from datetime import datetime, time

QUIET_HOURS_START = time(22)
QUIET_HOURS_END = time(6)


def is_in_quiet_hours(local_time: datetime) -> bool:
    return not QUIET_HOURS_END <= local_time.time() < QUIET_HOURS_START


def find_quiet_hours_start(local_time: datetime) -> datetime | None:
    """Return when the next quiet hours start, or None if `local_time` lies within them."""
    if is_in_quiet_hours(local_time):
        return None
    return datetime.combine(local_time.date(), QUIET_HOURS_START, local_time.tzinfo)
