"""What to do now, and why."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from epidemiology.diseases import Disease
from epidemiology.results.protection import ProtectionLimit


class AdviceState(StrEnum):
    """In order of precedence."""

    DORMANT = "dormant"
    SPRAY_PREVENTIVE = "spray_preventive"
    SPRAY_CURATIVE = "spray_curative"
    SCOUTING_DUE = "scouting_due"
    INSUFFICIENT_DATA = "insufficient_data"
    PROTECTED = "protected"
    MONITOR = "monitor"
    NO_ACTION = "no_action"


class AdviceReasonCode(StrEnum):
    """Each comment names the fields of `AdviceReason` that the code fills."""

    # About one event. All fill disease, event_id, rain_mm, wet_hours and mean_temp_c.
    INFECTION_FORECAST = "infection_forecast"  # time, end_time: the wet period.
    INFECTION_COVERED = "infection_covered"  # The same; protection will hold at its start.
    INFECTION_MINOR = "infection_minor"  # The same; the event is not actionable.
    INFECTION_IN_PROGRESS = "infection_in_progress"  # percent of wetness; time: completion.
    INFECTION_CURABLE = "infection_curable"  # time: infection; end_time: curative deadline.
    INFECTION_INCUBATING = "infection_incubating"  # percent; time, end_time: symptoms (or None).
    SYMPTOMS_DUE = "symptoms_due"  # time, end_time: symptoms.
    # Without a curative product: protect before the next rain, and scout from time to end_time.
    CURATIVE_FALLBACK = "curative_fallback"
    WETNESS_ESTIMATED = "wetness_estimated"
    RAIN_SUBSTITUTED = "rain_substituted"

    # About protection. All fill disease; all but the first also limit, time (the effective end),
    # rain_mm and new_leaves (both since the application) and percent (of the area).
    NOT_TREATED = "not_treated"
    PROTECTION_ENDED = "protection_ended"
    PROTECTION_ENDING = "protection_ending"  # Effective now, but not when it is needed.
    PROTECTION_HOLDS = "protection_holds"

    POWDERY_INDEX_HIGH = "powdery_index_high"  # disease, score; time, if it is still ahead.
    POWDERY_AT_FLOWERING = "powdery_at_flowering"  # The same.
    SCORE_ELEVATED = "score_elevated"  # disease, score: High, although no spray is needed.
    NO_SPRAY_WINDOW = "no_spray_window"  # No hour before the deadline is fit for spraying.
    SYMPTOM_FORECAST_ELEVATED = "symptom_forecast_elevated"  # disease, percent.
    SYMPTOMS_FOUND = "symptoms_found"  # disease; time: a scouting of the last 21 days.
    NOT_SCOUTED = "not_scouted"  # time: the last scouting, or None.
    RE_ENTRY_RUNNING = "re_entry_running"  # time: end of the re-entry interval.
    PAST_WEATHER_MISSING = "past_weather_missing"  # percent of the last 48 h that is known.
    FORECAST_MISSING = "forecast_missing"  # percent of the next 48 h that is known.
    NO_INFECTION_FORECAST = "no_infection_forecast"  # time: end of the forecast; rain_mm in it.
    NO_SUSCEPTIBLE_TISSUE = "no_susceptible_tissue"  # bbch_stage.


@dataclass(frozen=True, slots=True, kw_only=True)
class AdviceReason:
    """One reason with its numbers; `AdviceReasonCode` says which fields are filled."""

    code: AdviceReasonCode
    disease: Disease | None = None
    event_id: UUID | None = None
    time: datetime | None = None
    end_time: datetime | None = None
    rain_mm: float | None = None
    wet_hours: int | None = None
    mean_temp_c: float | None = None
    percent: int | None = None
    score: int | None = None
    limit: ProtectionLimit | None = None
    new_leaves: float | None = None
    bbch_stage: int | None = None


class SprayHourCondition(StrEnum):
    """Whether an hour is fit for spraying, or else the first cause that excludes it."""

    GOOD = "good"
    UNKNOWN = "unknown"  # No forecast for the hour.
    RAIN = "rain"
    DARK = "dark"
    RAIN_SOON = "rain_soon"  # Rain within the next 2 h.
    WINDY = "windy"  # Over 19 km/h.
    HOT = "hot"  # Over 28 °C.


@dataclass(frozen=True, slots=True)
class SprayHourStrip:
    starts_at: datetime  # `conditions[i]` is the hour that starts at `starts_at + i h`.
    conditions: tuple[SprayHourCondition, ...]  # From the running hour; 24 to 72 hours.


@dataclass(frozen=True, slots=True, kw_only=True)
class SprayWindow:
    starts_at: datetime  # Never before now.
    ends_at: datetime  # The time of the headline "Spray before ...".
    max_wind_speed_kmh: float | None  # None if the wind is unknown.
    max_temp_c: float


class ProductClass(StrEnum):
    PROTECTANT = "protectant"  # Any preventive product, contact ones included.
    RAINFAST = "rainfast"  # Preferably penetrant or systemic: the rain would remove a contact one.
    CURATIVE = "curative"


class MissingData(StrEnum):
    PAST_WEATHER = "past_weather"
    FORECAST = "forecast"


@dataclass(frozen=True, slots=True, kw_only=True)
class SprayAdvice:
    state: AdviceState
    diseases: tuple[Disease, ...]  # The monitored diseases that the state is about.
    reasons: tuple[AdviceReason, ...]  # At least one, the main reason first.
    event_id: UUID | None = None  # The event behind the main reason.
    # Spray states: the start of the wet period, or the end of the curative window.
    deadline: datetime | None = None
    best_window: SprayWindow | None = None  # Spray states; None if no hour is fit.
    hour_strip: SprayHourStrip | None = None  # Spray states.
    product_class: ProductClass | None = None  # Spray states.
    protected_until: datetime | None = None  # PROTECTED: the earliest end among `diseases`.
    protection_limit: ProtectionLimit | None = None  # PROTECTED: the cause of that end.
    look_again_at: datetime | None = None  # MONITOR: check again. SCOUTING_DUE: scout from.
    missing_data: tuple[MissingData, ...] = ()  # In every state but DORMANT.
    re_entry_until: datetime | None = None  # In every state, while an interval is running.
