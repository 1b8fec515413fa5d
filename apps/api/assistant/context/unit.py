"""The context of a question about one unit."""

from datetime import datetime
from zoneinfo import ZoneInfo

from django.forms import model_to_dict
from django.utils.text import Truncator

from assistant.context.localization import Localizer
from assistant.context.risk import RISK_NOT_COMPUTED, describe_risk
from assistant.context.weather import describe_weather
from farms.models import VineyardUnit
from field_logs.models import DoseUnit, Scan, Scouting, Treatment
from risk.queries import find_unit_risk
from sync.entities import Record

MAX_TREATMENT_COUNT = 5
MAX_SCOUTING_COUNT = 3
MAX_NOTES_LENGTH = 200

_UNIT_FIELDS = (
    "name",
    "area_ha",
    "variety",
    "row_spacing_m",
    "vine_spacing_m",
    "training_system",
    "soil_texture",
    "soil_ph",
    "organic_matter_pct",
    "bbch_stage",
    "shoot_length_cm",
    "stage_observed_at",
)
_TREATMENT_FIELDS = (
    "applied_at",
    "product",
    "active_ingredient",
    "area_ha",
    "target_disease",
    "protection_days",
    "re_entry_hours",
    "pre_harvest_days",
)
_SCOUTING_FIELDS = ("date", "disease", "symptoms", "incidence_pct", "severity_pct")
_SCAN_FIELDS = ("taken_at", "ndvi", "baseline_ndvi", "pri", "stress_flag")


def build_unit_context(unit: VineyardUnit, unit_system: str, now: datetime) -> Record:
    """Member names, operators and coordinates are left out: no answer needs them."""
    snapshot = find_unit_risk(unit)
    treatments = Treatment.objects.filter(unit=unit).order_by("-applied_at")
    scoutings = Scouting.objects.filter(unit=unit).order_by("-date", "-created_at")
    context = {
        "local_time": now,
        "unit": model_to_dict(unit, _UNIT_FIELDS),
        "risk": describe_risk(snapshot, now) if snapshot else RISK_NOT_COMPUTED,
        "weather": describe_weather(unit, now),
        "treatments_ever_logged": treatments.count(),
        "latest_treatments": [
            _describe_treatment(treatment) for treatment in treatments[:MAX_TREATMENT_COUNT]
        ],
        "scoutings_ever_logged": scoutings.count(),
        "latest_scoutings": [
            _describe_entry(scouting, _SCOUTING_FIELDS) for scouting in scoutings[:MAX_SCOUTING_COUNT]
        ],
        "latest_scan": Scan.objects.filter(unit=unit).order_by("-taken_at").values(*_SCAN_FIELDS).first(),
    }
    return Localizer(unit_system, ZoneInfo(unit.time_zone)).localize_record(context)


def _describe_treatment(treatment: Treatment) -> Record:
    dose_key = "dose_kg_ha" if treatment.dose_unit == DoseUnit.KILOGRAMS_PER_HECTARE else "dose_l_ha"
    return _describe_entry(treatment, _TREATMENT_FIELDS) | {dose_key: treatment.dose}


def _describe_entry(entry: Treatment | Scouting, field_names: tuple[str, ...]) -> Record:
    return model_to_dict(entry, field_names) | {"notes": Truncator(entry.notes).chars(MAX_NOTES_LENGTH)}
