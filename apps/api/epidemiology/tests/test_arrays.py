import numpy as np
from hypothesis import given
from hypothesis import strategies as st

from epidemiology.arrays import UNREACHED_OFFSET, CumulativeSeries, find_next_offsets, find_runs
from epidemiology.tests.scenarios import create_array


def test_runs_include_those_at_both_ends():
    start_offsets, end_offsets = find_runs(np.array([True, True, False, True]))

    assert (start_offsets.tolist(), end_offsets.tolist()) == ([0, 3], [2, 4])


def test_the_next_offset_may_equal_the_start_or_be_unreached():
    offsets = find_next_offsets(np.array([3, 7]), np.array([3, 4, 8]))

    assert offsets.tolist() == [3, 7, UNREACHED_OFFSET]


def test_an_amount_beyond_the_series_accrues_at_the_extrapolated_rate():
    assert CumulativeSeries(create_array(1, 1), extrapolated_rate=0.5).find_offset(1, amount=3) == 6


def test_an_amount_beyond_the_series_is_unreached_without_extrapolation():
    assert CumulativeSeries(create_array(1, 1)).find_offset(1, amount=3) == UNREACHED_OFFSET


@given(
    amounts=st.lists(st.floats(0, 5), max_size=20),
    extrapolated_rate=st.floats(0, 2),
    amount=st.floats(0.1, 30),
)
def test_the_array_search_equals_the_scalar_search(amounts, extrapolated_rate, amount):
    series = CumulativeSeries(create_array(*amounts), extrapolated_rate)
    expected_offsets = [series.find_offset(start_offset, amount) for start_offset in range(len(amounts) + 1)]

    assert series.find_offsets(np.arange(len(amounts) + 1), amount).tolist() == expected_offsets
