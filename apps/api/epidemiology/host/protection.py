"""Effective protection: each treatment lasts until its time, rain or growth limit."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta

import numpy as np

from epidemiology.arrays import SUM_TOLERANCE, BoolArray, CumulativeSeries, FloatArray, IntArray
from epidemiology.diseases import Disease
from epidemiology.host.phenology import BBCH_FRUIT_SET
from epidemiology.ingredients.catalogue import INGREDIENT_CATALOGUE
from epidemiology.ingredients.matching import find_ingredient_effect
from epidemiology.ingredients.types import DepositLimits
from epidemiology.inputs import AppliedTreatment, UnitInputs
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.results.protection import ProtectionLimit, ProtectionWindow

MAX_PASS_INTERVAL = timedelta(hours=48)  # Passes over parts of a unit add up within this time.
# A phone's clock may run ahead of the server's. A treatment dated later is not applied yet.
CLOCK_TOLERANCE = timedelta(minutes=15)
# New leaves do not expose the flowers and berries that these diseases infect.
DISEASES_WITHOUT_LEAF_LIMIT = frozenset({Disease.BOTRYTIS})


@dataclass(frozen=True, slots=True)
class Deposit:
    """What one treatment leaves on the vines against one disease."""

    window: ProtectionWindow
    limits: DepositLimits  # Those that apply to this disease and growth stage.
    covered_area_pct: float
    curative_window_hours: int | None


def select_applied_treatments(
    weather: SeasonWeather, treatments: Sequence[AppliedTreatment]
) -> list[AppliedTreatment]:
    """Return the treatments up to now whose `protection_days` reach this season, oldest first."""
    applied_treatments = [
        treatment
        for treatment in treatments
        if treatment.applied_at <= weather.now + CLOCK_TOLERANCE
        and treatment.applied_at + timedelta(days=treatment.protection_days) >= weather.season_start
    ]
    return sorted(applied_treatments, key=lambda entry: (entry.applied_at, str(entry.id)))


def compute_deposits(
    weather: SeasonWeather,
    new_leaves: CumulativeSeries,
    bbch_stages: IntArray,
    unit: UnitInputs,
    disease: Disease,
) -> list[Deposit]:
    """Return a deposit for each applied treatment that acts on `disease`, oldest first."""
    passes = []
    for treatment in select_applied_treatments(weather, unit.treatments):
        effect = find_ingredient_effect(treatment.active_ingredient, treatment.target_disease, disease)
        if effect is None:
            continue
        limits = treatment.deposit_limits or effect.deposit_limits
        if disease in DISEASES_WITHOUT_LEAF_LIMIT or _is_fruit_set_first(
            weather, new_leaves, bbch_stages, treatment, limits
        ):
            limits = DepositLimits(limits.rain_limit_mm, new_leaf_limit=None)
        window = _compute_protection_window(weather, new_leaves, treatment, limits, disease)
        area_pct = min(100.0, 100.0 * treatment.area_ha / unit.area_ha)
        passes.append(Deposit(window, limits, area_pct, effect.curative_window_hours))
    return [_add_earlier_passes(deposit, passes) for deposit in passes]


def find_effective_deposit(deposits: Sequence[Deposit], time: datetime) -> Deposit | None:
    """Return the longest-lasting deposit that is effective at `time`."""
    effective = [entry for entry in deposits if entry.window.starts_at <= time < entry.window.ends_at]
    return max(effective, key=lambda entry: entry.window.ends_at) if effective else None


def mark_protected_offsets(
    weather: SeasonWeather, deposits: Sequence[Deposit], offsets: IntArray
) -> BoolArray:
    """Return whether any of `deposits` is effective at each of `offsets`."""
    is_protected = np.zeros(len(offsets), dtype=np.bool_)
    for deposit in deposits:
        start, end = map(weather.hourly.get_offset_hours, (deposit.window.starts_at, deposit.window.ends_at))
        is_protected |= (start <= offsets) & (offsets < end)
    return is_protected


def find_cure_offsets(
    weather: SeasonWeather,
    deposits: Sequence[Deposit],
    start_offsets: IntArray,
    infected_offsets: IntArray,
    deadline_offsets: FloatArray,
) -> FloatArray:
    """Return the first application between each infection's start and deadline that cures it, or NaN."""
    cure_offsets = np.full(len(start_offsets), np.nan)
    for deposit in reversed(deposits):
        if deposit.curative_window_hours is not None and _covers_unit(deposit.covered_area_pct):
            applied_offset = weather.hourly.get_offset_hours(deposit.window.starts_at)
            latest_offsets = np.minimum(deadline_offsets, infected_offsets + deposit.curative_window_hours)
            cure_offsets[(start_offsets <= applied_offset) & (applied_offset <= latest_offsets)] = (
                applied_offset
            )
    return cure_offsets


def _is_fruit_set_first(
    weather: SeasonWeather,
    new_leaves: CumulativeSeries,
    bbch_stages: IntArray,
    treatment: AppliedTreatment,
    limits: DepositLimits,
) -> bool:
    """Return whether fruit set, which lifts the leaf limit, comes before that limit is reached."""
    if limits.new_leaf_limit is None:
        return False
    start_offset = weather.hourly.get_offset_hours(treatment.applied_at)
    limit_offset = new_leaves.find_offset(start_offset, limits.new_leaf_limit)
    return bbch_stages.item(int(min(limit_offset, len(bbch_stages))) - 1) >= BBCH_FRUIT_SET


def _compute_protection_window(
    weather: SeasonWeather,
    new_leaves: CumulativeSeries,
    treatment: AppliedTreatment,
    limits: DepositLimits,
    disease: Disease,
) -> ProtectionWindow:
    """Return the window that ends at the first limit reached, whatever area was treated."""
    hourly = weather.hourly
    start_offset = hourly.get_offset_hours(treatment.applied_at)
    nominal_ends_at = treatment.applied_at + timedelta(days=treatment.protection_days)
    ends_at, first_limit = nominal_ends_at, ProtectionLimit.TIME
    for limit, series, amount in (
        (ProtectionLimit.RAIN, weather.cumulative_rain_mm, limits.rain_limit_mm),
        (ProtectionLimit.GROWTH, new_leaves, limits.new_leaf_limit),
    ):
        if amount is None:
            continue
        limit_offset = series.find_offset(start_offset, amount)
        if limit_offset < hourly.get_offset_hours(ends_at):
            ends_at, first_limit = hourly.get_time(limit_offset), limit
    return ProtectionWindow(
        disease=disease,
        treatment_id=treatment.id,
        starts_at=min(treatment.applied_at, weather.now),
        ends_at=ends_at,
        nominal_ends_at=nominal_ends_at,
        limit=first_limit,
    )


def _add_earlier_passes(deposit: Deposit, passes: Sequence[Deposit]) -> Deposit:
    """Complete a partial pass with those of the 48 h before it; the first to end ends them all.

    Products applied at the same time are one tank mix on the same vines, so they count once.
    """
    if _covers_unit(deposit.covered_area_pct):
        return deposit
    window, area_pct = deposit.window, deposit.covered_area_pct
    earliest_counted_at = window.starts_at
    latest_first = sorted(
        passes, key=lambda entry: (entry.window.starts_at, entry.window.ends_at), reverse=True
    )
    for earlier in latest_first:
        if not window.starts_at - MAX_PASS_INTERVAL <= earlier.window.starts_at < earliest_counted_at:
            continue
        earliest_counted_at = earlier.window.starts_at
        area_pct += earlier.covered_area_pct
        if earlier.window.ends_at < window.ends_at:
            ends_at = max(earlier.window.ends_at, window.starts_at)
            window = replace(window, ends_at=ends_at, limit=earlier.window.limit)
        if _covers_unit(area_pct):
            return replace(deposit, window=window, covered_area_pct=min(area_pct, 100.0))
    window = replace(window, ends_at=window.starts_at, limit=ProtectionLimit.AREA)
    return replace(deposit, window=window, covered_area_pct=area_pct)


def _covers_unit(area_pct: float) -> bool:
    return area_pct >= INGREDIENT_CATALOGUE.min_covered_area_pct - SUM_TOLERANCE
