"""Writes one sample farm's records."""

from dataclasses import asdict, dataclass
from datetime import UTC, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Model
from django.utils.text import slugify

from dev.seed.definitions import SeedFarm, SeedUnit, derive_seed_id
from dev.seed.scenarios import HISTORY_DURATION
from dev.seed.weather import locate_unit
from epidemiology.diseases import Disease
from farms.invitations import publish_invitations
from farms.models import Farm, Membership, MembershipStatus, Role, VineyardUnit
from field_logs.models import Scan, Scouting, Treatment
from field_logs.stress_flags import update_stress_flags
from sync.feed import record_changes
from weather.stations import create_station

# The `updated_at` of a sample record that nobody has edited.
UNEDITED_TIME = datetime(2020, 1, 1, tzinfo=UTC)
FIELD_WORK_TIME = time(8, 30)


@dataclass(frozen=True)
class SeedRecord:
    model: type[Model]
    entity: str
    id: UUID
    fields: dict[str, object]
    dated_fields: dict[str, object]  # Those that depend on the time of seeding.


def create_farm_records(sample: SeedFarm, now: datetime) -> None:
    for record in _list_records(sample, now):
        record.model._default_manager.create(
            id=record.id, updated_at=UNEDITED_TIME, **record.fields, **record.dated_fields
        )
        record_changes(sample.id, record.entity, [record.id])
    for unit in VineyardUnit.objects.filter(farm_id=sample.id):
        update_stress_flags(unit)
    for station in {unit.station for unit in sample.units if unit.station}:
        unit_ids = [
            derive_seed_id(sample.name, unit.name) for unit in sample.units if unit.station == station
        ]
        create_station(sample.id, station.external_id, station.name, unit_ids)
    _create_memberships(sample)


def redate_farm_records(sample: SeedFarm, now: datetime) -> None:
    """Date the sample records relative to `now`. Edited, deleted and added records are left as they are."""
    for record in _list_records(sample, now):
        unedited_rows = record.model._default_manager.filter(id=record.id, updated_at=UNEDITED_TIME)
        if unedited_rows.update(**record.dated_fields):
            record_changes(sample.id, record.entity, [record.id])


def _get_member_id(sample: SeedFarm, role: Role) -> UUID:
    return derive_seed_id(sample.get_member(role).email)


def _create_memberships(sample: SeedFarm) -> None:
    active_memberships = [
        Membership(
            farm_id=sample.id,
            role=role,
            invite_email=user.email,
            user_id=_get_member_id(sample, role),
            status=MembershipStatus.ACTIVE,
        )
        for role, user in sample.members.items()
    ]
    invitations = [
        Membership(
            farm_id=sample.id, role=role, invite_email=email, invited_by_id=_get_member_id(sample, Role.OWNER)
        )
        for role, email in sample.invited_emails.items()
    ]
    memberships = Membership.objects.bulk_create(active_memberships + invitations)
    record_changes(sample.id, "membership", [membership.id for membership in memberships])
    publish_invitations(invitations)


def _list_records(sample: SeedFarm, now: datetime) -> list[SeedRecord]:
    region = sample.get_region(now)
    local_now = now.astimezone(ZoneInfo(region.time_zone))
    farm_fields: dict[str, object] = {"name": sample.name, "owner_id": _get_member_id(sample, Role.OWNER)}
    records = [SeedRecord(Farm, "farm", sample.id, farm_fields, {"region": region.name})]
    for unit in sample.units:
        unit_id = derive_seed_id(sample.name, unit.name)
        records.append(_build_unit(sample, unit, unit_id, now))
        records += _list_treatments(sample, unit, unit_id, local_now)
        records += _list_scoutings(sample, unit, unit_id, local_now)
        records += _list_scans(sample, unit, unit_id, local_now)
    return records


def _build_unit(sample: SeedFarm, unit: SeedUnit, unit_id: UUID, now: datetime) -> SeedRecord:
    region = sample.get_region(now)
    lat, lon = locate_unit(region, unit)
    fields = {
        "farm_id": sample.id,
        "name": unit.name,
        "variety": unit.variety,
        "area_ha": unit.area_ha,
        "row_spacing_m": 2.5,
        "vine_spacing_m": 0.9,
        "training_system": "Guyot",
        "soil_texture": "Clay loam",
        "soil_ph": 7.4,
        "organic_matter_pct": 1.8,
        "bbch_stage": unit.bbch_stage,
        "shoot_length_cm": unit.shoot_length_cm,
    }
    dated_fields = {
        "lat": lat,
        "lon": lon,
        "time_zone": region.time_zone,
        "created_at": now - HISTORY_DURATION,
        "stage_observed_at": now,
    }
    return SeedRecord(VineyardUnit, "unit", unit_id, fields, dated_fields)


def _list_treatments(sample: SeedFarm, unit: SeedUnit, unit_id: UUID, now: datetime) -> list[SeedRecord]:
    return [
        SeedRecord(
            Treatment,
            "treatment",
            derive_seed_id(unit_id, "treatment", spray.days_ago, product.product),
            {
                **asdict(product),
                "unit_id": unit_id,
                "author_id": _get_member_id(sample, Role.TECHNICIAN),
                "operator": sample.get_member(Role.TECHNICIAN).display_name,
                "application_id": derive_seed_id(unit_id, "application", spray.days_ago),
                "area_ha": unit.area_ha,
                "bbch_stage": spray.bbch_stage,
            },
            dict.fromkeys(["applied_at", "created_at"], _get_morning(now, spray.days_ago)),
        )
        for spray in unit.sprays
        for product in spray.products
    ]


def _list_scoutings(sample: SeedFarm, unit: SeedUnit, unit_id: UUID, now: datetime) -> list[SeedRecord]:
    return [
        SeedRecord(
            Scouting,
            "scouting",
            derive_seed_id(unit_id, "scouting", scouting.days_ago),
            {
                "unit_id": unit_id,
                "author_id": _get_member_id(sample, Role.AGRONOMIST),
                "disease": Disease.DOWNY_MILDEW,
                "symptoms": scouting.incidence_pct > 0,
                "incidence_pct": scouting.incidence_pct,
                "severity_pct": scouting.severity_pct,
                "notes": scouting.notes,
            },
            {
                "date": _get_morning(now, scouting.days_ago).date(),
                "created_at": _get_morning(now, scouting.days_ago),
            },
        )
        for scouting in unit.scoutings
    ]


def _list_scans(sample: SeedFarm, unit: SeedUnit, unit_id: UUID, now: datetime) -> list[SeedRecord]:
    return [
        SeedRecord(
            Scan,
            "scan",
            derive_seed_id(unit_id, "scan", scan.days_ago),
            {
                "unit_id": unit_id,
                "author_id": _get_member_id(sample, Role.TECHNICIAN),
                "sample_count": 24,
                "ndvi": scan.ndvi,
                "pri": scan.pri,
                "file_name": f"{slugify(unit.name)}-{index}.csv",
            },
            dict.fromkeys(["taken_at", "created_at"], _get_morning(now, scan.days_ago)),
        )
        for index, scan in enumerate(unit.scans, start=1)
    ]


def _get_morning(local_now: datetime, days_ago: int) -> datetime:
    return datetime.combine(local_now.date() - timedelta(days=days_ago), FIELD_WORK_TIME, local_now.tzinfo)
