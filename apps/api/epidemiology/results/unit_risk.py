"""Everything that the engine computes for one unit."""

from dataclasses import dataclass
from datetime import date, datetime

from epidemiology.results.advice import SprayAdvice
from epidemiology.results.assessment import DailySummary, RiskAssessment, ScoreSeries
from epidemiology.results.infection import EventClosure, InfectionEvent
from epidemiology.results.protection import ProtectionStatus, ProtectionWindow
from epidemiology.symptom_forecast import SymptomForecast


@dataclass(frozen=True, slots=True, kw_only=True)
class GrowthStage:
    bbch_stage: int
    estimated: bool  # Moved by degree-days: no observation of this season lies within a week.
    observed_at: datetime | None  # The latest observation of this season.
    shoot_length_cm: float | None  # As last entered this season.
    susceptible: bool  # The vine has green tissue: BBCH 9 to 92.


@dataclass(frozen=True, slots=True, kw_only=True)
class OosporeMaturity:
    """Readiness of downy mildew's overwintering spores. It never suppresses an event."""

    degree_days: int  # Above 8 °C since the start of the season.
    maturity_pct: int  # Of the 140 °C·d at which oospores count as mature; at most 100.
    matured_on: date | None  # Local date on which that sum was reached.
    past_dormancy_pct: int  # Share of the season's oospores able to germinate (Rossi 2008).


@dataclass(frozen=True, slots=True, kw_only=True)
class CurrentConditions:
    """The running hour. None is unknown."""

    air_temp_c: float | None
    rel_humidity_pct: float | None
    rain_mm: float | None
    wind_speed_kmh: float | None
    leaves_wet: bool | None
    daylight: bool


@dataclass(frozen=True, slots=True, kw_only=True)
class UnitRisk:
    """The replaceable picture of one unit at `computed_at`."""

    computed_at: datetime
    assessments: tuple[RiskAssessment, ...]  # All four diseases, in the order of `Disease`.
    score_series: tuple[ScoreSeries, ...]  # In the same order.
    protection: tuple[ProtectionStatus, ...]  # In the same order.
    protection_windows: tuple[ProtectionWindow, ...]  # Of the season, oldest first.
    advice: SprayAdvice
    growth_stage: GrowthStage
    oospore_maturity: OosporeMaturity | None  # None without weather since the season's start.
    symptom_forecast: SymptomForecast | None  # None if not susceptible or symptoms were found.
    current_conditions: CurrentConditions
    season_starts_on: date  # 1 January, or 1 July south of the equator.


@dataclass(frozen=True, slots=True, kw_only=True)
class UnitEvaluation:
    risk: UnitRisk
    infection_events: tuple[InfectionEvent, ...]  # Monitored diseases, this season, oldest first.
    event_closures: tuple[EventClosure, ...]  # Of previous events absent from `infection_events`.
    daily_summaries: tuple[DailySummary, ...]  # Oldest first.
