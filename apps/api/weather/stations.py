"""Operations on stations and their links to units."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound

from common.errors import ConflictError
from common.models import save_fields
from common.secrets import generate_secret, hash_secret
from farms.models import VineyardUnit
from risk.requests import request_recomputation
from sync.feed import create_tombstones, lock_scopes, record_changes
from weather.locks import lock_farm_and_station, lock_station
from weather.models import Station, StationLink
from weather.publication import STATION_ENTITY, publish_station

# 32 characters keep a console's upload path under its limit of about 64.
STATION_KEY_BYTE_COUNT = 16


@transaction.atomic
def create_station(
    farm_id: UUID, external_id: str, name: str, unit_ids: Sequence[UUID]
) -> tuple[Station, str]:
    """Return the new station and its key, which is stored only as a digest."""
    lock_scopes([farm_id])
    if Station.objects.filter(farm_id=farm_id, external_id=external_id).exists():
        raise ConflictError("This farm already has a station with this ID.", "station_exists")
    key = generate_secret(STATION_KEY_BYTE_COUNT)
    station = Station.objects.create(
        farm_id=farm_id, external_id=external_id, name=name, key_digest=hash_secret(key)
    )
    _set_linked_units(station, unit_ids)
    return publish_station(station.id, timezone.now()), key


@transaction.atomic
def update_station(station_id: UUID, fields: Mapping[str, Any], unit_ids: Sequence[UUID] | None) -> Station:
    """Assign `fields`, and replace the linked units unless `unit_ids` is None."""
    station = lock_farm_and_station(station_id)
    save_fields(station, fields)
    if unit_ids is not None:
        _set_linked_units(station, unit_ids)
    return publish_station(station_id, timezone.now())


@transaction.atomic
def replace_station_key(station_id: UUID) -> tuple[Station, str]:
    station = lock_station(station_id)
    key = generate_secret(STATION_KEY_BYTE_COUNT)
    save_fields(station, {"key_digest": hash_secret(key)})
    return station, key


@transaction.atomic
def delete_station(station_id: UUID) -> None:
    """Delete the station with its readings. Its units return to the forecast."""
    station = lock_farm_and_station(station_id)
    _set_linked_units(station, [])
    create_tombstones(station.farm_id, STATION_ENTITY, [station.id])
    station.delete()


def count_exclusive_readings(unit: VineyardUnit) -> int:
    """Return the number of readings that deleting `unit` removes."""
    station = Station.objects.filter(links__unit=unit).first()
    return station.reading_count if station and station.links.count() == 1 else 0


@transaction.atomic
def release_unit_weather(unit: VineyardUnit) -> None:
    """Unlink a unit that is about to be deleted, and delete the readings that no other unit uses."""
    link = StationLink.objects.filter(unit=unit).first()
    if link is None:
        return
    station = lock_farm_and_station(link.station_id)
    link.delete()
    if not station.links.exists():
        station.readings.all().delete()
        station.days.all().delete()
        station.imports.all().delete()
        save_fields(station, {"reading_count": 0, "last_reading_at": None})
    publish_station(station.id, timezone.now())


def _set_linked_units(station: Station, unit_ids: Sequence[UUID]) -> None:
    """Link exactly `unit_ids`, taking them from other stations. The caller holds the farm's lock."""
    if VineyardUnit.objects.filter(farm_id=station.farm_id, id__in=unit_ids).count() != len(set(unit_ids)):
        raise NotFound("One of these units is not part of the station's farm.")
    linked_ids = set(station.links.values_list("unit_id", flat=True))
    changed_ids = linked_ids.symmetric_difference(unit_ids)
    if not changed_ids:
        return
    old_links = StationLink.objects.filter(unit_id__in=changed_ids)
    other_station_ids = set(old_links.values_list("station_id", flat=True)) - {station.id}
    old_links.delete()
    StationLink.objects.bulk_create(
        StationLink(station=station, unit_id=unit_id)
        for unit_id in dict.fromkeys(unit_ids)
        if unit_id not in linked_ids
    )
    for other_station_id in sorted(other_station_ids):
        publish_station(other_station_id, timezone.now())
    record_changes(station.farm_id, "unit", changed_ids)
    request_recomputation(station.farm_id)
