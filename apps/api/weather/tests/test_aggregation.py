from datetime import timedelta
from itertools import accumulate

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from weather.aggregation import aggregate_hours
from weather.hours import get_field_values, get_hour_range
from weather.readings import ReadingSeries, combine_readings
from weather.tests.factories import build_series
from weather.tests.helpers import HOUR, MINUTE, NOW, list_values


def aggregate_field(readings, field_name):
    hours = get_hour_range(readings.timestamps[0], readings.timestamps[-1])
    return list_values(get_field_values(aggregate_hours(readings, hours), field_name))


@pytest.mark.parametrize("interval_seconds", [16, 60, 600, 1350, 2700, 3600])
def test_every_interval_gives_the_same_hours(interval_seconds):
    share = interval_seconds / 3600
    readings = build_series(
        NOW, 10_800 // interval_seconds, timedelta(seconds=interval_seconds), (14, 92, 3 * share, 40 * share)
    )

    assert aggregate_field(readings, "air_temp_c") == [14, 14, 14]
    assert aggregate_field(readings, "rain_mm") == [3, 3, 3]
    assert aggregate_field(readings, "leaf_wetness_min") == [40, 40, 40]
    assert aggregate_field(readings, "covered_seconds") == [3600, 3600, 3600]


def test_an_interval_across_the_hour_is_divided():
    readings = build_series(NOW + 15 * MINUTE, 2, values=(14, 92, 4, None))

    assert aggregate_field(readings, "rain_mm") == [7, 1]


def test_an_outage_is_unknown_and_not_dry():
    assert aggregate_field(build_series(NOW, 2, 3 * HOUR), "rain_mm") == [0, None, None, 0]


def test_jitter_of_an_hourly_logger_leaves_no_hour_empty():
    readings = build_series(NOW + timedelta(seconds=2), 2, timedelta(seconds=3604))

    assert aggregate_field(readings, "air_temp_c") == [15, 15, 15]


def test_the_mean_skips_a_missing_sample():
    readings = build_series(NOW, 3, 20 * MINUTE)
    readings.values[:, 0] = [10, np.nan, 13]

    assert aggregate_field(readings, "air_temp_c") == [11.5]


def test_a_station_without_a_sensor_has_no_leaf_wetness():
    assert aggregate_field(build_series(NOW, 1), "leaf_wetness_min") == [None]


GAPS_AND_TIPS = st.lists(st.tuples(st.integers(1, 9000), st.integers(0, 50)), min_size=1, max_size=40)


def build_irregular_series(gaps_and_tips):
    timestamps = list(accumulate(gap for gap, _ in gaps_and_tips))
    return ReadingSeries.from_rows(timestamps, [(15, 70, tips * 0.2, None) for _, tips in gaps_and_tips])


@given(GAPS_AND_TIPS)
def test_rain_is_conserved_at_any_intervals(gaps_and_tips):
    hourly_rain_mm = aggregate_field(build_irregular_series(gaps_and_tips), "rain_mm")

    assert sum(filter(None, hourly_rain_mm)) == pytest.approx(sum(tips * 0.2 for _, tips in gaps_and_tips))


@given(GAPS_AND_TIPS, st.randoms())
def test_order_and_repetition_of_readings_do_not_matter(gaps_and_tips, random):
    readings = build_irregular_series(gaps_and_tips)
    indices = list(range(len(readings))) * 2
    random.shuffle(indices)

    shuffled = combine_readings(ReadingSeries(readings.timestamps[indices], readings.values[indices]))

    assert aggregate_field(shuffled, "rain_mm") == aggregate_field(readings, "rain_mm")
