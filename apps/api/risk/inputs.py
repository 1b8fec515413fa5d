"""Loads the engine's inputs for a farm's units in a constant number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from itertools import chain
from uuid import UUID

from django.db.models import Q

from epidemiology.diseases import Disease
from epidemiology.inputs import (
    AppliedTreatment,
    CanopyScan,
    GrowthObservation,
    PreviousEvent,
    ScoutingVisit,
    Site,
    UnitInputs,
    create_visit_history,
)
from epidemiology.results.infection import InfectionOutcome
from epidemiology.season import get_local_date, get_local_midnight, get_weather_start
from farms.models import Farm, VineyardUnit
from field_logs.models import OTHER_DISEASE, Scan, Scouting, Treatment
from risk.models import StoredInfectionEvent


def get_site(unit: VineyardUnit) -> Site:
    return Site(unit.lat, unit.lon, unit.time_zone)


def find_input_start(units: Sequence[VineyardUnit], now: datetime) -> datetime:
    """Return the time from which the engine reads the weather and the records of `units`."""
    return min(get_weather_start(get_site(unit), now) for unit in units)


def load_unit_inputs(farm: Farm, units: Sequence[VineyardUnit], start: datetime) -> dict[UUID, UnitInputs]:
    """Return each unit's records from `start` onwards, by unit id."""
    treatments = _load_treatments(units, start)
    visits, observations = _load_scoutings(farm, units, start)
    farm_visits = create_visit_history(chain.from_iterable(visits.values()))
    scans = _load_scans(units, start)
    previous_events = _load_previous_events(units, start)
    return {
        unit.id: UnitInputs(
            unit_id=unit.id,
            area_ha=unit.area_ha,
            created_at=unit.created_at,
            growth_observations=[
                GrowthObservation(unit.stage_observed_at, unit.bbch_stage, unit.shoot_length_cm),
                *observations[unit.id],
            ],
            treatments=treatments[unit.id],
            scoutings=visits[unit.id],
            farm_visits=farm_visits,
            scans=scans[unit.id],
            monitored_diseases=[Disease(name) for name in farm.monitored_diseases],
            previous_events=previous_events[unit.id],
        )
        for unit in units
    }


def _parse_disease(name: str) -> Disease | None:
    return None if name == OTHER_DISEASE else Disease(name)


def _load_treatments(units: Sequence[VineyardUnit], start: datetime) -> dict[UUID, list[AppliedTreatment]]:
    treatments = defaultdict(list)
    stored_treatments = Treatment.objects.filter(unit__in=units, applied_at__gte=start).order_by("id")
    for treatment in stored_treatments.values_list(
        "id",
        "unit_id",
        "applied_at",
        "active_ingredient",
        "target_disease",
        "area_ha",
        "protection_days",
        "re_entry_hours",
        named=True,
    ):
        treatments[treatment.unit_id].append(
            AppliedTreatment(
                applied_at=treatment.applied_at,
                active_ingredient=treatment.active_ingredient,
                target_disease=_parse_disease(treatment.target_disease),
                area_ha=treatment.area_ha,
                protection_days=treatment.protection_days,
                re_entry_hours=treatment.re_entry_hours,
                id=treatment.id,
            )
        )
    return treatments


def _load_scoutings(
    farm: Farm, units: Sequence[VineyardUnit], start: datetime
) -> tuple[dict[UUID, list[ScoutingVisit]], dict[UUID, list[GrowthObservation]]]:
    """Return the visits to the whole farm and the growth observations of `units`, each by unit id."""
    sites = {unit.id: get_site(unit) for unit in units}
    scoutings = Scouting.objects.filter(unit__farm=farm, date__gte=start.date()).order_by(
        "date", "created_at"
    )
    visits, observations = defaultdict(list), defaultdict(list)
    for unit_id, date, disease, symptoms, bbch_stage, created_at in scoutings.values_list(
        "unit_id", "date", "disease", "symptoms", "bbch_stage", "created_at"
    ):
        visits[unit_id].append(ScoutingVisit(unit_id, date, _parse_disease(disease), symptoms))
        if bbch_stage is not None and unit_id in sites:
            # The time of entry orders a scouting and an edit of the unit's stage on the same date.
            is_entered_that_day = get_local_date(sites[unit_id], created_at) == date
            observed_at = created_at if is_entered_that_day else get_local_midnight(sites[unit_id], date)
            observations[unit_id].append(GrowthObservation(observed_at, bbch_stage))
    return visits, observations


def _load_scans(units: Sequence[VineyardUnit], start: datetime) -> dict[UUID, list[CanopyScan]]:
    scans = defaultdict(list)
    stored_scans = Scan.objects.filter(unit__in=units, taken_at__gte=start).order_by("created_at")
    for unit_id, taken_at, stress_flag in stored_scans.values_list("unit_id", "taken_at", "stress_flag"):
        scans[unit_id].append(CanopyScan(taken_at, stress_flag))
    return scans


def _load_previous_events(units: Sequence[VineyardUnit], start: datetime) -> dict[UUID, list[PreviousEvent]]:
    events = defaultdict(list)
    stored_events = StoredInfectionEvent.objects.filter(
        Q(ended_at__gte=start) | Q(outcome=""), unit__in=units
    )
    for (
        unit_id,
        event_id,
        disease,
        started_at,
        ended_at,
        first_warned_at,
        outcome,
    ) in stored_events.values_list(
        "unit_id", "id", "disease", "started_at", "ended_at", "first_warned_at", "outcome"
    ):
        events[unit_id].append(
            PreviousEvent(
                event_id,
                Disease(disease),
                started_at,
                ended_at,
                first_warned_at,
                InfectionOutcome(outcome) if outcome else None,
            )
        )
    return events
