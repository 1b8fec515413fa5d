"""Step the production engine through a recorded season, seeing only the past and a forecast."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from epidemiology.diseases import Disease
from epidemiology.engine import evaluate_unit
from epidemiology.host.phenology import BBCH_BUDBURST
from epidemiology.ingredients.types import DepositLimits
from epidemiology.inputs import AppliedTreatment, GrowthObservation, PreviousEvent, UnitInputs
from epidemiology.results.advice import AdviceState
from epidemiology.results.assessment import RiskAssessment
from epidemiology.results.infection import InfectionEvent
from epidemiology.season import get_local_midnight
from replay.recorded_season import RecordedSeason

ADVICE_INTERVAL = timedelta(hours=3)
UNSPRAYED_INTERVAL = timedelta(hours=6)  # Dormant vines are evaluated daily.
DAILY_HOUR_UTC = 12

UNIT_AREA_HA = 1.0
PRODUCT_PROTECTION_DAYS = 10
PRODUCT_LIMITS = DepositLimits(rain_limit_mm=25.0, new_leaf_limit=None)


@dataclass(frozen=True)
class UnsprayedSeason:
    infection_events: list[InfectionEvent]  # Of the replayed days, as seen at their end.
    assessments: list[RiskAssessment]  # Of each day at 12:00 UTC.


def create_replay_unit(season: RecordedSeason, monitored_diseases: tuple[Disease, ...]) -> UnitInputs:
    budburst = GrowthObservation(get_local_midnight(season.site, season.budburst_date), BBCH_BUDBURST)
    return UnitInputs(
        unit_id=UUID(int=0),
        area_ha=UNIT_AREA_HA,
        created_at=season.start,
        growth_observations=(budburst,),
        monitored_diseases=monitored_diseases,
    )


def replay_sprays(season: RecordedSeason) -> list[datetime]:
    """Return when a grower who follows the downy mildew advice sprays a non-curative product.

    The grower sprays as the advised window opens, and not again until the advice has ended or it has
    rained. A spray is advised 48 h ahead, so a daily evaluation suffices unless one is pending or
    measured rain may have changed the advice.
    """
    unit = create_replay_unit(season, (Disease.DOWNY_MILDEW,))
    is_spray_pending = has_sprayed = False
    for now in season.iterate_steps(ADVICE_INTERVAL):
        is_scheduled = now == season.start or now.hour == DAILY_HOUR_UTC
        has_rained = season.has_measured_rain(now - ADVICE_INTERVAL, now)
        if not (is_scheduled or is_spray_pending or has_rained) or now.date() < season.budburst_date:
            continue
        advice = evaluate_unit(season.analyze_weather(now), unit).risk.advice
        is_spray_pending = advice.state is AdviceState.SPRAY_PREVENTIVE
        has_sprayed = has_sprayed and is_spray_pending and not has_rained
        window = advice.best_window
        if is_spray_pending and not has_sprayed and window and window.starts_at < now + ADVICE_INTERVAL:
            unit = replace(unit, treatments=(*unit.treatments, _create_treatment(window.starts_at)))
            has_sprayed = True
    return [treatment.applied_at for treatment in unit.treatments]


def replay_unsprayed_unit(season: RecordedSeason) -> UnsprayedSeason:
    """Return the events and daily assessments of all four diseases on a unit that is never sprayed."""
    unit = create_replay_unit(season, tuple(Disease))
    assessments: list[RiskAssessment] = []
    is_susceptible = True
    for now in season.iterate_steps(UNSPRAYED_INTERVAL):
        if not is_susceptible and now.hour != DAILY_HOUR_UTC:
            continue
        evaluation = evaluate_unit(season.analyze_weather(now), unit)
        is_susceptible = evaluation.risk.growth_stage.susceptible
        unit = replace(unit, previous_events=list(map(PreviousEvent.from_event, evaluation.infection_events)))
        if now.hour == DAILY_HOUR_UTC:
            assessments += evaluation.risk.assessments
    final_events = evaluate_unit(season.analyze_weather(season.end), unit).infection_events
    events = [
        event for event in final_events if event.ended_at > season.start and event.started_at < season.end
    ]
    return UnsprayedSeason(events, assessments)


def _create_treatment(applied_at: datetime) -> AppliedTreatment:
    return AppliedTreatment(
        applied_at=applied_at,
        active_ingredient="",
        target_disease=Disease.DOWNY_MILDEW,
        area_ha=UNIT_AREA_HA,
        protection_days=PRODUCT_PROTECTION_DAYS,
        deposit_limits=PRODUCT_LIMITS,
    )
