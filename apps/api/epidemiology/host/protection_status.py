"""What is left of a unit's protection against one disease now."""

from collections.abc import Sequence

from epidemiology.arrays import SUM_TOLERANCE, CumulativeSeries
from epidemiology.diseases import Disease
from epidemiology.host.protection import Deposit, find_effective_deposit
from epidemiology.microclimate.local_days import DAY
from epidemiology.microclimate.season_weather import SeasonWeather
from epidemiology.results.protection import ProtectionState, ProtectionStatus


def compute_protection_status(
    weather: SeasonWeather,
    new_leaves: CumulativeSeries,
    deposits: Sequence[Deposit],
    disease: Disease,
) -> ProtectionStatus:
    """Describe the deposit that protects now or, failing that, the latest of `deposits`."""
    if not deposits:
        return ProtectionStatus(disease=disease, state=ProtectionState.UNTREATED)
    unexpired = [entry for entry in deposits if weather.now < entry.window.nominal_ends_at]
    if effective := find_effective_deposit(unexpired, weather.now):
        state, deposit = ProtectionState.EFFECTIVE, effective
    elif unexpired:
        state, deposit = ProtectionState.COMPROMISED, unexpired[-1]
    else:
        state, deposit = ProtectionState.EXPIRED, deposits[-1]

    start_offset = weather.hourly.get_offset_hours(deposit.window.starts_at)
    rain_mm = weather.cumulative_rain_mm.get_amount(start_offset, weather.now_offset)
    leaf_count = new_leaves.get_amount(start_offset, weather.now_offset)
    return ProtectionStatus(
        disease=disease,
        state=state,
        window=deposit.window,
        days_left=round(max(0.0, (deposit.window.nominal_ends_at - weather.now) / DAY), 1),
        rain_since_mm=round(rain_mm, 1),
        rain_limit_mm=deposit.limits.rain_limit_mm,
        rain_left_mm=_compute_remainder(deposit.limits.rain_limit_mm, rain_mm),
        new_leaves=round(leaf_count, 1),
        new_leaf_limit=deposit.limits.new_leaf_limit,
        new_leaves_left=_compute_remainder(deposit.limits.new_leaf_limit, leaf_count),
        covered_area_pct=int(deposit.covered_area_pct + SUM_TOLERANCE),
    )


def _compute_remainder(limit: float | None, amount: float) -> float | None:
    return None if limit is None else round(max(0.0, limit - amount), 1)
