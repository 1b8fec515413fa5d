"""Conversion of a console's accumulating rain counters to the rain of one interval."""

from dataclasses import dataclass
from datetime import datetime, timedelta, tzinfo
from typing import NamedTuple

from epidemiology.hourly_weather import HOUR
from weather.aggregation import MAX_INTERVAL_SECONDS
from weather.readings import RAIN

# An increase above this rate is a replaced sensor or an edited total, not rain.
_MAX_BURST_MM = 15.0
_MAX_RATE_MM_PER_MINUTE = 5.0
MAX_RECOVERED_OUTAGE = timedelta(days=7)


class GaugeCounters(NamedTuple):
    """The upload parameters of one gauge, each group ordered from the longest period."""

    long_term_names: tuple[str, ...]
    periodic_names: tuple[str, ...]

    @property
    def names(self) -> tuple[str, ...]:
        return self.long_term_names + self.periodic_names


# The hourly and event parameters are rolling totals or rates, which cannot be differenced.
BUCKET_COUNTERS = GaugeCounters(
    ("totalrainin", "yearlyrainin", "yearlyrain"),
    ("monthlyrainin", "monthlyrain", "weeklyrainin", "weeklyrain", "dailyrainin", "dailyrain"),
)
PIEZO_COUNTERS = GaugeCounters(("yrain_piezo",), ("mrain_piezo", "wrain_piezo", "drain_piezo"))


@dataclass(frozen=True)
class CounterState:
    """Accumulated millimetres by upload parameter, at `time`."""

    time: datetime
    counters_mm: dict[str, float]


def compute_interval_rain(
    baseline: CounterState, current: CounterState, gauge: GaugeCounters, time_zone: tzinfo
) -> float | None:
    """Return the millimetres that fell between both states, or None if that is unknown."""
    changes_mm = {
        name: current.counters_mm[name] - baseline.counters_mm[name]
        for name in gauge.names
        if name in baseline.counters_mm and name in current.counters_mm
    }
    elapsed = current.time - baseline.time
    if not changes_mm or elapsed > MAX_RECOVERED_OUTAGE:
        return None
    name, change_mm = next(iter(changes_mm.items()))
    is_outage = elapsed.total_seconds() > MAX_INTERVAL_SECONDS
    # A console's midnight is an hour off if it ignores daylight saving.
    first_date, last_date = (
        time.astimezone(time_zone).date() for time in (baseline.time - HOUR, current.time + HOUR)
    )
    may_have_reset = change_mm < 0 or (name in gauge.periodic_names and first_date != last_date)
    if is_outage and may_have_reset:
        return None
    elapsed_minutes = elapsed / timedelta(minutes=1)
    limit_mm = min(_MAX_BURST_MM + _MAX_RATE_MM_PER_MINUTE * elapsed_minutes, RAIN.maximum)
    if change_mm >= 0:
        return change_mm if change_mm <= limit_mm else None
    # A reset counter holds the rain since the reset, and one that kept running holds all of it.
    lower_bounds_mm = [
        change if change >= 0 else current.counters_mm[name] for name, change in changes_mm.items()
    ]
    return max((bound for bound in lower_bounds_mm if bound <= limit_mm), default=None)


def advance_baseline(baseline: CounterState, current: CounterState) -> CounterState:
    """Return the state against which the next upload is differenced.

    A console that has lost a gauge reports zero in all its counters and later restores them. The
    last non-zero long-term total is kept, so that the restored value does not count as rain.
    """
    counters_mm = dict(current.counters_mm)
    for gauge in (BUCKET_COUNTERS, PIEZO_COUNTERS):
        if not any(counters_mm.get(name) for name in gauge.names):
            for name in baseline.counters_mm.keys() & counters_mm.keys() & set(gauge.long_term_names):
                counters_mm[name] = baseline.counters_mm[name]
    return CounterState(current.time, counters_mm)
