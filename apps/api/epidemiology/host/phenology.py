"""Vine development by degree-days: BBCH stages and new leaves."""

import numpy as np

from epidemiology.arrays import FloatArray, IntArray

BBCH_DORMANT = 0
BBCH_WOOL = 5
BBCH_BUDBURST = 9
BBCH_FRUIT_SET = 71
BBCH_VERAISON = 81
BBCH_RIPE = 89
BBCH_AFTER_HARVEST = 91
BBCH_LEAF_FALL = 93
BBCH_END_OF_LEAF_FALL = 97
FLOWERING_STAGES = (60, 69)
GREEN_TISSUE_STAGES = (BBCH_BUDBURST, BBCH_LEAF_FALL - 1)

# Molitor et al. 2014: the lower, upper and heat thresholds of the daily mean temperature.
DEVELOPMENT_BASE_TEMP_C = 5.0
DEVELOPMENT_PLATEAU_TEMP_C = 20.0
DEVELOPMENT_HEAT_TEMP_C = 22.0

# From the season's start to budburst, for Chardonnay: the earliest variety of García de
# Cortázar-Atauri et al. 2009, so that an unobserved vine is assumed susceptible early.
BUDBURST_DEGREE_DAYS = 220.1

# Degree-days from budburst to each BBCH stage. 11 to 89 are Molitor's, for Müller-Thurgau. Design
# choices: the bud stages divide `BUDBURST_DEGREE_DAYS` evenly, and 91 follows 89 by about a month.
STAGE_DEGREE_DAYS = {
    **{stage: BUDBURST_DEGREE_DAYS * (stage / BBCH_BUDBURST - 1) for stage in (0, 1, 3, 5, 7, 9)},
    **{11: 34.9, 12: 58.6, 13: 80.8, 14: 110.2, 15: 144.4, 16: 173.6},
    **{53: 178.1, 55: 253.2, 57: 375.5, 61: 463.3, 65: 517.5, 68: 548.4, 69: 569.6},
    **{71: 603.5, 73: 659.0, 75: 774.9, 77: 870.0, 79: 999.4},
    **{81: 1160.2, 85: 1287.8, 89: 1719.8, 91: 2020.0},
}
# These leaf stages overlap BBCH 53 to 55, so they can be observed but are never estimated.
LATE_LEAF_STAGE_DEGREE_DAYS = {17: 213.5, 18: 248.8, 19: 285.2}

# Lebon et al. 2004.
LEAF_BASE_TEMP_C = 10.0
LEAVES_PER_DEGREE_DAY = 0.046

_ESTIMATED_STAGES = np.array(list(STAGE_DEGREE_DAYS), dtype=np.int64)
_ESTIMATED_DEGREE_DAYS = np.array(list(STAGE_DEGREE_DAYS.values()))
_OBSERVED_STAGES, _OBSERVED_DEGREE_DAYS = np.transpose(
    sorted((STAGE_DEGREE_DAYS | LATE_LEAF_STAGE_DEGREE_DAYS).items())
)


def compute_development_degree_days(daily_mean_temp_c: FloatArray) -> FloatArray:
    """Return each day's degree-days: T - 5 up to 20 °C, 15 up to 22 °C, then falling to 0."""
    warmth = np.minimum(daily_mean_temp_c, DEVELOPMENT_PLATEAU_TEMP_C) - DEVELOPMENT_BASE_TEMP_C
    excess_heat = np.maximum(daily_mean_temp_c - DEVELOPMENT_HEAT_TEMP_C, 0.0)
    return np.maximum(warmth - excess_heat, 0.0)


def compute_new_leaves(daily_mean_temp_c: FloatArray) -> FloatArray:
    """Return the leaves that a shoot unfolds on each day."""
    return LEAVES_PER_DEGREE_DAY * np.maximum(daily_mean_temp_c - LEAF_BASE_TEMP_C, 0.0)


def get_stage_degree_days(bbch_stage: int) -> float:
    """Return the degree-days from budburst to `bbch_stage`; negative before budburst."""
    return float(np.interp(bbch_stage, _OBSERVED_STAGES, _OBSERVED_DEGREE_DAYS))


def get_bbch_stages(degree_days: FloatArray) -> IntArray:
    """Return the last stage reached at each number of `degree_days` from budburst."""
    return _ESTIMATED_STAGES[_ESTIMATED_DEGREE_DAYS[1:].searchsorted(degree_days, side="right")]


def is_stage_within(bbch_stage: int, stages: tuple[int, int]) -> bool:
    return stages[0] <= bbch_stage <= stages[1]
