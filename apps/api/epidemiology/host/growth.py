"""A unit's growth stage in every hour, from dated observations and degree-days."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from epidemiology.arrays import CumulativeSeries, FloatArray, IntArray, round_known
from epidemiology.host import phenology
from epidemiology.hourly_weather import HOURS_PER_DAY
from epidemiology.inputs import GrowthObservation
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.results.unit_risk import GrowthStage

OBSERVATION_VALIDITY_HOURS = 7 * HOURS_PER_DAY  # Either side of the observation.

# Design choices, in days since the season's start; the dates are those of the northern hemisphere.
# Buds need chilling first, so a mild winter does not burst dormant ones before 1 March.
EARLIEST_BUDBURST_SEASON_DAY = 59
# A stage after harvest that is entered before 1 May describes the winter before budburst.
WINTER_END_SEASON_DAY = 120
# Dormancy that is entered from 1 October describes the winter after leaf fall.
AUTUMN_START_SEASON_DAY = 273
# Leaf fall follows day length and frost rather than warmth, so ripening vines pass it in November.
LEAF_FALL_SEASON_DAYS = {phenology.BBCH_LEAF_FALL: 304, phenology.BBCH_END_OF_LEAF_FALL: 334}


@dataclass(frozen=True, slots=True, eq=False)
class GrowthTimeline:
    bbch_stages: IntArray  # Per hour.
    shoot_length_cm: FloatArray  # Per hour: as last entered this season, or NaN.
    current: GrowthStage


def estimate_growth_stages(
    weather: SeasonWeather,
    degree_days: CumulativeSeries,
    observations: Sequence[GrowthObservation],
) -> GrowthTimeline:
    """Return the stage of every hour. Observations of earlier seasons are ignored.

    An observation stands as entered for a week either side, and moves by `degree_days` beyond.
    """
    hourly = weather.hourly
    season_observations = sorted(
        (entry for entry in observations if entry.observed_at >= weather.season_start),
        key=lambda entry: (entry.observed_at, entry.bbch_stage),
    )
    anchors = season_observations or [GrowthObservation(weather.season_start, phenology.BBCH_DORMANT)]
    anchor_indices = [hourly.get_index(anchor.observed_at) for anchor in anchors]
    bbch_stages = np.zeros(hourly.hour_count, dtype=np.int64)
    is_observed = np.zeros(hourly.hour_count, dtype=np.bool_)
    shoot_length_cm = np.full(hourly.hour_count, np.nan)

    spans = _assign_spans(anchor_indices, hourly.hour_count)
    for anchor, anchor_index, (start, end) in zip(anchors, anchor_indices, spans, strict=True):
        bbch_stages[start:end] = _extrapolate_stage(weather, degree_days, anchor, start, end)
        first_observed = max(start, anchor_index - OBSERVATION_VALIDITY_HOURS)
        observed_hours = slice(first_observed, min(end, anchor_index + OBSERVATION_VALIDITY_HOURS + 1))
        is_observed[observed_hours] = True
        bbch_stages[observed_hours] = anchor.bbch_stage
        if anchor.shoot_length_cm is not None:
            shoot_length_cm[first_observed:] = anchor.shoot_length_cm

    current_stage = bbch_stages.item(weather.now_index)
    current = GrowthStage(
        bbch_stage=current_stage,
        estimated=not (season_observations and is_observed[weather.now_index]),
        observed_at=season_observations[-1].observed_at if season_observations else None,
        shoot_length_cm=round_known(shoot_length_cm.item(weather.now_index)),
        susceptible=phenology.is_stage_within(current_stage, phenology.GREEN_TISSUE_STAGES),
    )
    return GrowthTimeline(bbch_stages, shoot_length_cm, current)


def _assign_spans(anchor_indices: list[int], hour_count: int) -> list[tuple[int, int]]:
    """Return the start and end offsets of the hours that each observation decides.

    An observation takes over a week before its time, or halfway from a nearer predecessor.
    """
    boundaries = [
        max(later - OBSERVATION_VALIDITY_HOURS, (earlier + later + 1) // 2)
        for earlier, later in pairwise(anchor_indices)
    ]
    clipped = [min(max(boundary, 0), hour_count) for boundary in boundaries]
    return list(pairwise([0, *clipped, hour_count]))


def _extrapolate_stage(
    weather: SeasonWeather,
    degree_days: CumulativeSeries,
    anchor: GrowthObservation,
    start_offset: int,
    end_offset: int,
) -> IntArray:
    """Return the stage that `anchor` implies for each hour between the two offsets."""
    anchor_offset = weather.hourly.get_offset_hours(anchor.observed_at)
    anchor_stage = _resolve_winter_stage(weather, anchor.bbch_stage, anchor_offset)
    if anchor_stage == phenology.BBCH_DORMANT:
        anchor_degree_days = -_estimate_degree_days_to_budburst(weather, degree_days, anchor_offset)
    else:
        anchor_degree_days = phenology.get_stage_degree_days(anchor_stage)

    totals = degree_days.totals[start_offset + 1 : end_offset + 1]
    stages = phenology.get_bbch_stages(anchor_degree_days + (totals - degree_days.get_total(anchor_offset)))

    def select_stages_from(offset: float) -> IntArray:
        return stages[max(math.ceil(offset) - start_offset, 0) :]

    for leaf_fall_stage, season_day in LEAF_FALL_SEASON_DAYS.items():
        due_stages = select_stages_from(_get_season_day_offset(weather, season_day))
        due_stages[due_stages >= phenology.BBCH_VERAISON] = leaf_fall_stage
    later_stages = select_stages_from(anchor_offset)
    later_stages[later_stages < anchor_stage] = anchor_stage
    return stages


def _resolve_winter_stage(weather: SeasonWeather, bbch_stage: int, offset: float) -> int:
    """Map a leafless vine, which BBCH 0 and 97 both describe, to the nearer end of the season."""
    is_before_summer = offset < _get_season_day_offset(weather, WINTER_END_SEASON_DAY)
    is_after_summer = offset >= _get_season_day_offset(weather, AUTUMN_START_SEASON_DAY)
    if is_before_summer and bbch_stage >= phenology.BBCH_AFTER_HARVEST:
        return phenology.BBCH_DORMANT
    if is_after_summer and bbch_stage == phenology.BBCH_DORMANT:
        return phenology.BBCH_END_OF_LEAF_FALL
    return bbch_stage


def _estimate_degree_days_to_budburst(
    weather: SeasonWeather, degree_days: CumulativeSeries, offset: float
) -> float:
    """Return what a bud that is dormant at `offset` still needs, given the warmth it has received."""
    received = degree_days.get_amount(weather.season_start_offset, offset)
    earliest_offset = _get_season_day_offset(weather, EARLIEST_BUDBURST_SEASON_DAY)
    return max(
        phenology.BUDBURST_DEGREE_DAYS - received,
        degree_days.get_amount(offset, earliest_offset),
        -phenology.get_stage_degree_days(phenology.BBCH_WOOL),
    )


def _get_season_day_offset(weather: SeasonWeather, season_day: int) -> int:
    return weather.season_start_offset + season_day * HOURS_PER_DAY
