"""The 0-100 score of one disease: now, hour by hour and day by day."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum

from epidemiology.diseases import Disease


class RiskLevel(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class DriverCode(StrEnum):
    """A term of a score. Each comment says what `RiskDriver.value` holds."""

    # Downy mildew.
    PRIMARY_INFECTION = "primary_infection"  # Rain of the last 48 h, mm.
    WET_HOURS = "wet_hours"  # Wet hours of the last 24 h.
    MILD_TEMPERATURE = "mild_temperature"  # Mean of the last 24 h, °C.
    CANOPY_STRESS = "canopy_stress"  # Age of the scan, days.
    SYMPTOMS_SEEN = "symptoms_seen"  # Age of the scouting, days.
    # Powdery mildew.
    FAVOURABLE_DAYS = "favourable_days"  # Days of the last 7 with 6 continuous hours at 21-30 °C.
    # Botrytis and black rot: wet hours of the most severe wet period of the last 24 h.
    FLOWER_WETNESS = "flower_wetness"
    BUNCH_WETNESS = "bunch_wetness"
    LEAF_WETNESS = "leaf_wetness"


@dataclass(frozen=True, slots=True)
class RiskDriver:
    code: DriverCode
    points: int  # The points of an assessment's drivers add up to its score.
    value: float  # See `DriverCode`.
    mean_temp_c: float | None = None  # For primary infection and the three wetness codes.


@dataclass(frozen=True, slots=True, kw_only=True)
class RiskAssessment:
    disease: Disease
    computed_at: datetime
    score: int  # 0 to 100.
    level: RiskLevel  # Before protection, which lowers only the level of an alert.
    primary_infection: bool  # The 3-10 rule; False for diseases other than downy mildew.
    drivers: tuple[DriverCode, ...]  # The terms with points, highest first.
    protected: bool  # A treatment's `protection_days` cover now, whatever rain has fallen.
    driver_details: tuple[RiskDriver, ...]  # In the order of `drivers`.
    enough_data: bool  # If False, Low is shown as "Not enough data"; Medium and High stand.
    susceptible: bool  # The vine has tissue that this disease infects.
    monitored: bool  # The disease feeds the unit's colour, advice and alerts.
    medium_from_score: int  # Lowest Medium score of this disease, for the gauge and chart bands.
    high_from_score: int  # Lowest High score of this disease.


@dataclass(frozen=True, slots=True, kw_only=True)
class ScoreSeries:
    """Hourly scores from 7 days back to 48 h ahead."""

    disease: Disease
    first_time: datetime  # `scores[i]` is the score at `first_time + i h`.
    current_index: int  # Index of the current score; later ones are the forward score.
    scores: tuple[int | None, ...]  # None where the score is Low for lack of weather data.


@dataclass(frozen=True, slots=True)
class DailyDiseaseRisk:
    disease: Disease
    max_score: int  # Highest hourly score of the day.
    level: RiskLevel | None  # None for an unknown day: Low, without enough weather data.


@dataclass(frozen=True, slots=True)
class DailySummary:
    date: date  # Local date; today covers the hours up to now.
    rain_mm: float | None  # None if no hour of the day has known rain.
    diseases: tuple[DailyDiseaseRisk, ...]  # All four, in the order of `Disease`.
