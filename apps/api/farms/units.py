"""Write operations on vineyard units. The caller holds a transaction and has authorised the user."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils import timezone
from tzfpy import get_tz

from common.fields import EARLIEST_RECORD_TIME
from common.models import save_fields
from farms.models import VineyardUnit
from field_logs.photos import delete_photos
from risk.requests import request_recomputation
from sync.feed import create_tombstones, record_changes
from weather.stations import release_unit_weather


def create_unit(unit_id: UUID, fields: dict[str, Any]) -> VineyardUnit:
    derived_fields = {
        "time_zone": find_time_zone(fields["lat"], fields["lon"]),
        "stage_observed_at": select_observation_time(fields.get("stage_observed_at")),
    }
    unit = VineyardUnit.objects.create(id=unit_id, **fields | derived_fields)
    publish_unit(unit)
    return unit


def update_unit(unit: VineyardUnit, fields: dict[str, Any]) -> None:
    derived_fields = {
        "time_zone": find_time_zone(fields["lat"], fields["lon"]),
        "stage_observed_at": date_growth_stage(unit, fields),
    }
    save_fields(unit, fields | derived_fields)
    publish_unit(unit)


def delete_unit(unit: VineyardUnit) -> None:
    release_unit_weather(unit)
    delete_photos(unit.photos.all())
    create_tombstones(unit.farm_id, "unit", [unit.id])
    unit.delete()
    request_recomputation(unit.farm_id)


def publish_unit(unit: VineyardUnit) -> None:
    record_changes(unit.farm_id, "unit", [unit.id])
    request_recomputation(unit.farm_id)


def find_time_zone(lat: float, lon: float) -> str:
    return get_tz(lon, lat) or "UTC"


def date_growth_stage(unit: VineyardUnit, fields: dict[str, Any]) -> datetime:
    """Return the observation time of the edited stage. Only a new stage or shoot length moves it."""
    if (fields["bbch_stage"], fields["shoot_length_cm"]) == (unit.bbch_stage, unit.shoot_length_cm):
        return unit.stage_observed_at
    device_time = fields.get("stage_observed_at")
    return select_observation_time(None if device_time == unit.stage_observed_at else device_time)


def select_observation_time(device_time: datetime | None) -> datetime:
    """Prefer `device_time`, which dates an offline edit correctly, unless it is implausible."""
    now = timezone.now()
    return device_time if device_time and EARLIEST_RECORD_TIME <= device_time <= now else now
