"""One advice per unit: the first state that applies, in the order of `AdviceState`."""

from dataclasses import replace

from epidemiology.advice.exposures import find_exposures
from epidemiology.advice.scouting import advise_scouting, find_re_entry_end
from epidemiology.advice.situation import UnitSituation
from epidemiology.advice.spraying import advise_curative_spray, advise_preventive_spray
from epidemiology.advice.waiting import advise_monitoring, advise_no_action, advise_protected
from epidemiology.microclimate.season_weather import COVERAGE_WINDOW_HOURS, SeasonWeather
from epidemiology.results.advice import AdviceReason, AdviceReasonCode, AdviceState, MissingData, SprayAdvice


def select_spray_advice(situation: UnitSituation) -> SprayAdvice:
    re_entry_until = find_re_entry_end(situation)
    if not situation.growth_stage.susceptible:
        reason = AdviceReason(
            code=AdviceReasonCode.NO_SUSCEPTIBLE_TISSUE, bbch_stage=situation.growth_stage.bbch_stage
        )
        return SprayAdvice(
            state=AdviceState.DORMANT,
            diseases=tuple(situation.diseases),
            reasons=(reason,),
            re_entry_until=re_entry_until,
        )

    exposures = find_exposures(situation)
    missing_data = _describe_missing_data(situation.weather)
    advice = (
        advise_preventive_spray(situation, exposures)
        or advise_curative_spray(situation)
        or advise_scouting(situation)
        or _advise_insufficient_data(situation, missing_data)
        or advise_protected(situation, exposures)
        or advise_monitoring(situation, exposures)
        or advise_no_action(situation)
    )
    return replace(
        advice,
        event_id=advice.reasons[0].event_id,
        missing_data=tuple(missing_data),
        re_entry_until=re_entry_until,
    )


def _describe_missing_data(weather: SeasonWeather) -> dict[MissingData, AdviceReason]:
    """Return a reason for each of the last and the next 48 h that is under 80 % known."""
    spans = (
        (MissingData.PAST_WEATHER, AdviceReasonCode.PAST_WEATHER_MISSING, weather.now_index),
        (MissingData.FORECAST, AdviceReasonCode.FORECAST_MISSING, weather.now_index + COVERAGE_WINDOW_HOURS),
    )
    return {
        missing: AdviceReason(code=code, percent=int(100 * weather.coverage.item(last_index)))
        for missing, code, last_index in spans
        if not weather.has_enough_data[last_index]
    }


def _advise_insufficient_data(
    situation: UnitSituation, missing_data: dict[MissingData, AdviceReason]
) -> SprayAdvice | None:
    if not missing_data:
        return None
    return SprayAdvice(
        state=AdviceState.INSUFFICIENT_DATA,
        diseases=tuple(situation.diseases),
        reasons=tuple(missing_data.values()),
    )
