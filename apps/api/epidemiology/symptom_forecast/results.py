"""The symptom forecast as it is sent to the app."""

from dataclasses import dataclass
from enum import StrEnum


class SymptomLevel(StrEnum):
    UNLIKELY = "unlikely"
    POSSIBLE = "possible"
    ELEVATED = "elevated"


class SymptomModelName(StrEnum):
    WEATHER_ONLY = "weather_only"
    WEATHER_AND_SCOUTING = "weather_and_scouting"


class SymptomReasonCode(StrEnum):
    """Why the probability is high or low. The comments give the unit of `SymptomReason.value`."""

    RAINY_WEATHER = "rainy_weather"  # total mm
    DRY_WEATHER = "dry_weather"  # total mm
    INFECTION_DAYS = "infection_days"  # count of mild, rainy days
    MILD_TEMPERATURE = "mild_temperature"  # mean °C
    LOW_TEMPERATURE = "low_temperature"  # mean °C
    HIGH_TEMPERATURE = "high_temperature"  # mean °C
    SYMPTOMS_ON_FARM = "symptoms_on_farm"  # count of scoutings with symptoms
    CLEAN_SCOUTINGS = "clean_scoutings"  # count of scoutings without symptoms


@dataclass(frozen=True)
class SymptomReason:
    """One observed quantity behind the probability, measured over the last `window_days`."""

    code: SymptomReasonCode
    value: float
    window_days: int


@dataclass(frozen=True)
class SymptomForecast:
    """The probability (0 to 1) that a scouting in a week finds a field's first symptoms.

    `reasons` holds at most three entries, the most influential first.
    """

    probability: float
    level: SymptomLevel
    reasons: tuple[SymptomReason, ...]
    model: SymptomModelName
