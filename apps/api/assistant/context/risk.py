"""The parts of a stored risk snapshot that the assistant explains."""

from datetime import datetime, timedelta

from epidemiology.results.assessment import DriverCode, RiskLevel
from epidemiology.symptom_forecast import SymptomReasonCode
from sync.entities import Record

MAX_SNAPSHOT_AGE = timedelta(hours=6)
MAX_EVENT_COUNT = 5
RISK_NOT_COMPUTED = "not computed yet"

# The key of the `value` of each code, which names its unit.
DRIVER_VALUE_KEYS = {
    DriverCode.PRIMARY_INFECTION: "rain_last_48_hours_mm",
    DriverCode.WET_HOURS: "wet_hours",
    DriverCode.MILD_TEMPERATURE: "mean_temp_c",
    DriverCode.CANOPY_STRESS: "days_since_scan",
    DriverCode.SYMPTOMS_SEEN: "days_since_scouting",
    DriverCode.FAVOURABLE_DAYS: "days_of_last_7",
    DriverCode.FLOWER_WETNESS: "wet_hours",
    DriverCode.BUNCH_WETNESS: "wet_hours",
    DriverCode.LEAF_WETNESS: "wet_hours",
}
SYMPTOM_REASON_VALUE_KEYS = {
    SymptomReasonCode.RAINY_WEATHER: "rain_mm",
    SymptomReasonCode.DRY_WEATHER: "rain_mm",
    SymptomReasonCode.INFECTION_DAYS: "mild_rainy_days",
    SymptomReasonCode.MILD_TEMPERATURE: "mean_temp_c",
    SymptomReasonCode.LOW_TEMPERATURE: "mean_temp_c",
    SymptomReasonCode.HIGH_TEMPERATURE: "mean_temp_c",
    SymptomReasonCode.SYMPTOMS_ON_FARM: "scouting_count",
    SymptomReasonCode.CLEAN_SCOUTINGS: "scouting_count",
}
_EVENT_KEYS = ("disease", "strength", "protected", "infected_at", "rain_mm", "wet_hours")
_OPEN_EVENT_KEYS = (
    "stage",
    "actionability",
    "wetness_progress_pct",
    "incubation_pct",
    "symptoms_from",
    "symptoms_to",
)


def describe_risk(snapshot: Record, now: datetime) -> Record:
    """Describe one unit in full. `snapshot` includes `infection_events`."""
    protection_by_disease = {status["disease"]: status for status in snapshot["protection"]}
    events = snapshot["infection_events"]
    open_events_last = sorted(events, key=lambda event: event["outcome"] is None)
    return {
        **_describe_age(snapshot, now),
        "advice": snapshot["advice"] | {"hour_strip": None},
        "growth_stage": _select_keys(snapshot["growth_stage"], "bbch_stage", "estimated", "susceptible"),
        "diseases": [
            _describe_disease(assessment, protection_by_disease[assessment["disease"]])
            for assessment in snapshot["assessments"]
        ],
        "infection_event_count_this_season": len(events),
        "latest_infection_events": [_describe_event(event) for event in open_events_last[-MAX_EVENT_COUNT:]],
        "first_downy_mildew_symptoms_within_a_week": _describe_symptom_forecast(snapshot["symptom_forecast"]),
    }


def summarize_risk(snapshot: Record, now: datetime) -> Record:
    """Describe one unit in a line of the farm summary."""
    advice = snapshot["advice"]
    return {
        **(_describe_age(snapshot, now) if _is_outdated(snapshot, now) else {}),
        "advice": {
            **_select_keys(advice, "state", "diseases", "deadline", "protected_until", "re_entry_until"),
            "best_window": advice["best_window"]
            and _select_keys(advice["best_window"], "starts_at", "ends_at"),
            "reason": advice["reasons"][0]["code"],
        },
        **{
            assessment["disease"]: f"{_get_shown_level(assessment)}, score {assessment['score']}"
            for assessment in snapshot["assessments"]
            if assessment["monitored"]
        },
    }


def _is_outdated(snapshot: Record, now: datetime) -> bool:
    return now - datetime.fromisoformat(snapshot["computed_at"]) > MAX_SNAPSHOT_AGE


def _describe_age(snapshot: Record, now: datetime) -> Record:
    return {"computed_at": snapshot["computed_at"], "outdated": _is_outdated(snapshot, now)}


def _get_shown_level(assessment: Record) -> str:
    is_unknown = assessment["level"] == RiskLevel.LOW and not assessment["enough_data"]
    return "unknown (not enough weather data)" if is_unknown else str(assessment["level"])


def _describe_disease(assessment: Record, protection: Record) -> Record:
    window = protection["window"]
    return {
        **_select_keys(assessment, "disease", "monitored", "score"),
        "level": _get_shown_level(assessment),
        "drivers": [
            _rename_value(driver, DRIVER_VALUE_KEYS[driver["code"]])
            for driver in assessment["driver_details"]
        ],
        "protection": {
            **_select_keys(
                protection, "state", "rain_since_mm", "rain_limit_mm", "new_leaves", "new_leaf_limit"
            ),
            **(_select_keys(window, "ends_at", "limit") if window else {}),
        },
    }


def _describe_event(event: Record) -> Record:
    return _select_keys(event, *_EVENT_KEYS, *(("outcome",) if event["outcome"] else _OPEN_EVENT_KEYS))


def _describe_symptom_forecast(forecast: Record | None) -> Record | None:
    if forecast is None:
        return None
    reasons = [
        _rename_value(reason, SYMPTOM_REASON_VALUE_KEYS[reason["code"]]) for reason in forecast["reasons"]
    ]
    return forecast | {"reasons": reasons}


def _rename_value(record: Record, value_key: str) -> Record:
    return record | {"value": None, value_key: record["value"]}


def _select_keys(record: Record, *keys: str) -> Record:
    return {key: record[key] for key in keys}
