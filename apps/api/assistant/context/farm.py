"""The context of a question about a whole farm."""

from collections import Counter
from datetime import datetime
from zoneinfo import ZoneInfo

from django.forms import model_to_dict

from assistant.context.localization import Localizer
from assistant.context.risk import RISK_NOT_COMPUTED, summarize_risk
from epidemiology.results.advice import AdviceState
from farms.models import Farm, VineyardUnit
from field_logs.models import Scouting, Treatment
from risk.models import UnitRiskSnapshot
from sync.entities import Record

MAX_UNIT_COUNT = 12
_STATES_BY_URGENCY = [
    *(state for state in AdviceState if state is not AdviceState.DORMANT),
    RISK_NOT_COMPUTED,
    AdviceState.DORMANT,
]


def build_farm_context(farm: Farm, unit_system: str, now: datetime) -> Record:
    """Count all units by advice state, and describe the MAX_UNIT_COUNT most urgent."""
    units = list(farm.units.order_by("name"))
    snapshots = UnitRiskSnapshot.objects.filter(unit__in=units)
    states = {unit.id: RISK_NOT_COMPUTED for unit in units}
    states.update(snapshots.values_list("unit_id", "record__advice__state"))
    units.sort(key=lambda unit: _STATES_BY_URGENCY.index(states[unit.id]))
    context = {
        "local_time": now,
        "farm": model_to_dict(farm, ("name", "region", "monitored_diseases")),
        "unit_count": len(units),
        "total_area_ha": sum(unit.area_ha for unit in units),
        "unit_count_by_advice": dict(Counter(states.values())),
        "units_most_urgent_first": _summarize_units(units[:MAX_UNIT_COUNT], now),
        "units_not_listed": len(units[MAX_UNIT_COUNT:]) or None,
    }
    return Localizer(unit_system, ZoneInfo(units[0].time_zone if units else "UTC")).localize_record(context)


def _summarize_units(units: list[VineyardUnit], now: datetime) -> list[Record]:
    risks = {
        snapshot.unit_id: summarize_risk(snapshot.record, now)
        for snapshot in UnitRiskSnapshot.objects.filter(unit__in=units)
    }
    treatments = Treatment.objects.filter(unit__in=units).order_by("unit_id", "-applied_at")
    last_treatments = {
        treatment.unit_id: model_to_dict(treatment, ("applied_at", "product"))
        for treatment in treatments.distinct("unit_id")
    }
    scoutings = Scouting.objects.filter(unit__in=units).order_by("unit_id", "-date", "-symptoms")
    last_scoutings = {
        scouting.unit_id: model_to_dict(scouting, ("date", "disease", "symptoms"))
        for scouting in scoutings.distinct("unit_id")
    }
    return [
        {
            **model_to_dict(unit, ("name", "variety")),
            "risk": risks.get(unit.id, RISK_NOT_COMPUTED),
            "last_treatment": last_treatments.get(unit.id),
            "last_scouting": last_scoutings.get(unit.id),
        }
        for unit in units
    ]
