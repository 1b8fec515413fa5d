from collections.abc import Collection
from copy import copy
from functools import cached_property
from typing import Any
from uuid import UUID

from rest_framework import serializers
from rest_framework.exceptions import NotFound

from accounts.models import User
from common.models import save_fields
from common.serializers import validate_field
from farms.models import VineyardUnit
from farms.permissions import Permission, require_permission
from field_logs.models import Scan, Scouting, Treatment
from field_logs.photos import attach_photos, delete_photos
from field_logs.serializers import FieldRecordT, ScanSerializer, ScoutingSerializer, TreatmentSerializer
from field_logs.stress_flags import update_stress_flags
from risk.requests import request_recomputation
from sync.entities import Record, WritableSyncEntity
from sync.feed import create_tombstones, record_changes


class FieldRecordEntity(WritableSyncEntity[FieldRecordT]):
    """A record about one unit. An edit may move it to another unit of the same farm."""

    own_record_permission = Permission.WRITE_OWN_LOG_ENTRIES
    any_record_permission: Permission

    @cached_property
    def _lookups_by_field_name(self) -> dict[str, str]:
        return {name: "__".join(field.source_attrs) for name, field in self.serializer_class().fields.items()}

    def load_records(self, record_ids: Collection[UUID]) -> dict[UUID, Record]:
        """Return the serializer's fields without building model instances. Every field is a column."""
        lookups = self._lookups_by_field_name
        rows = self.filter_by_ids(record_ids).values_list(*lookups.values())
        records = (dict(zip(lookups, row, strict=True)) for row in rows)
        return {record["id"]: record for record in records}

    def get_scope_id(self, instance: FieldRecordT) -> UUID:
        return instance.unit.farm_id

    def find_new_record_scope_id(self, record: Record) -> UUID:
        return get_unit(id=validate_field(record, "unit_id", serializers.UUIDField())).farm_id

    def authorize_upsert(self, user: User, scope_id: UUID, instance: FieldRecordT | None) -> None:
        is_own_record = instance is None or instance.author_id == user.id
        permission = self.own_record_permission if is_own_record else self.any_record_permission
        require_permission(user, scope_id, permission)

    def create_record(self, user: User, record_id: UUID, fields: Record) -> None:
        # The unit may have been deleted while this mutation waited for the farm's lock.
        unit = get_unit(id=fields.pop("unit_id"))
        self.publish_record(
            self.queryset.create(id=record_id, unit=unit, author=user, **fields), previous=None
        )

    def update_record(self, user: User, instance: FieldRecordT, fields: Record) -> None:
        previous = copy(instance)
        instance.unit = get_unit(id=fields["unit_id"], farm_id=instance.unit.farm_id)
        save_fields(instance, fields)
        self.publish_record(instance, previous)

    def publish_record(self, instance: FieldRecordT, previous: FieldRecordT | None) -> None:
        """Runs after `instance` is saved; an exception rolls it back. `previous` is None if it is new."""
        record_changes(instance.unit.farm_id, self.name, [instance.id])
        request_recomputation(instance.unit.farm_id)

    def delete_record(self, instance: FieldRecordT) -> None:
        create_tombstones(instance.unit.farm_id, self.name, [instance.id])
        request_recomputation(instance.unit.farm_id)
        instance.delete()


class TreatmentEntity(FieldRecordEntity[Treatment]):
    name = "treatment"
    serializer_class = TreatmentSerializer
    queryset = Treatment.objects.prefetch_related("unit")
    any_record_permission = Permission.EDIT_ANY_TREATMENT

    def publish_record(self, instance: Treatment, previous: Treatment | None) -> None:
        # An entry that was made before the unit was reduced stays editable.
        is_same_area = previous and (previous.unit_id, previous.area_ha) == (
            instance.unit_id,
            instance.area_ha,
        )
        if instance.area_ha > instance.unit.area_ha and not is_same_area:
            raise serializers.ValidationError({"area_ha": "The treated area is larger than the unit."})
        super().publish_record(instance, previous)


class ScoutingEntity(FieldRecordEntity[Scouting]):
    name = "scouting"
    serializer_class = ScoutingSerializer
    queryset = Scouting.objects.prefetch_related("unit")
    any_record_permission = Permission.EDIT_ANY_SCOUTING

    def publish_record(self, instance: Scouting, previous: Scouting | None) -> None:
        attach_photos(instance)
        super().publish_record(instance, previous)

    def delete_record(self, instance: Scouting) -> None:
        delete_photos(instance.photos.all())
        super().delete_record(instance)


class ScanEntity(FieldRecordEntity[Scan]):
    name = "scan"
    serializer_class = ScanSerializer
    queryset = Scan.objects.prefetch_related("unit")
    own_record_permission = Permission.MANAGE_DATA_SOURCES
    any_record_permission = Permission.MANAGE_DATA_SOURCES

    def publish_record(self, instance: Scan, previous: Scan | None) -> None:
        super().publish_record(instance, previous)
        update_stress_flags(instance.unit)
        if previous and previous.unit_id != instance.unit_id:
            update_stress_flags(previous.unit)

    def delete_record(self, instance: Scan) -> None:
        super().delete_record(instance)
        update_stress_flags(instance.unit)


def get_unit(**filters: UUID) -> VineyardUnit:
    unit = VineyardUnit.objects.filter(**filters).first()
    if unit is None:
        raise NotFound
    return unit


SYNC_ENTITIES: list[FieldRecordEntity[Any]] = [TreatmentEntity(), ScoutingEntity(), ScanEntity()]
