from abc import abstractmethod
from collections.abc import Mapping, Sequence
from copy import copy
from itertools import groupby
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
from sync.entities import DatabaseJsonEntity, Record, WritableSyncEntity
from sync.feed import create_tombstones, record_changes


class FieldRecordEntity(DatabaseJsonEntity[FieldRecordT], WritableSyncEntity[FieldRecordT]):
    """A record about one unit. An edit may move it to another unit of the same farm."""

    is_groupable = True
    own_record_permission = Permission.WRITE_OWN_LOG_ENTRIES
    any_record_permission: Permission

    def get_scope_id(self, instance: FieldRecordT) -> UUID:
        return instance.unit.farm_id

    def find_new_record_scope_ids(self, records: Sequence[Record]) -> list[UUID]:
        unit_ids = [validate_field(record, "unit_id", serializers.UUIDField()) for record in records]
        return [unit.farm_id for unit in get_units(unit_ids)]

    def authorize_upsert(self, user: User, scope_id: UUID, instance: FieldRecordT | None) -> None:
        is_own_record = instance is None or instance.author_id == user.id
        permission = self.own_record_permission if is_own_record else self.any_record_permission
        require_permission(user, scope_id, permission)

    def create_records(self, user: User, fields_by_id: Mapping[UUID, Record]) -> None:
        # A unit may have been deleted while the mutations waited for the farm's lock.
        units = get_units([fields.pop("unit_id") for fields in fields_by_id.values()])
        instances = self.queryset.bulk_create(
            self.queryset.model(id=record_id, unit=unit, author=user, **fields)
            for unit, (record_id, fields) in zip(units, fields_by_id.items(), strict=True)
        )
        self.publish_records(instances)
        for instance in instances:
            self.complete_save(instance, previous=None)

    def update_record(self, user: User, instance: FieldRecordT, fields: Record) -> None:
        previous = copy(instance)
        [instance.unit] = get_units([fields["unit_id"]], farm_id=instance.unit.farm_id)
        save_fields(instance, fields)
        self.publish_records([instance])
        self.complete_save(instance, previous)

    def publish_records(self, instances: Sequence[FieldRecordT]) -> None:
        for farm_id, farm_instances in groupby(instances, self.get_scope_id):
            record_changes(farm_id, self.name, [instance.id for instance in farm_instances])
            request_recomputation(farm_id)

    @abstractmethod
    def complete_save(self, instance: FieldRecordT, previous: FieldRecordT | None) -> None:
        """Runs after `instance` is saved; an exception rolls it back. `previous` is None if it is new."""

    def delete_record(self, instance: FieldRecordT) -> None:
        create_tombstones(instance.unit.farm_id, self.name, [instance.id])
        request_recomputation(instance.unit.farm_id)
        instance.delete()


class TreatmentEntity(FieldRecordEntity[Treatment]):
    name = "treatment"
    serializer_class = TreatmentSerializer
    queryset = Treatment.objects.prefetch_related("unit")
    any_record_permission = Permission.EDIT_ANY_TREATMENT

    def complete_save(self, instance: Treatment, previous: Treatment | None) -> None:
        # An entry that was made before the unit was reduced stays editable.
        is_same_area = previous and (previous.unit_id, previous.area_ha) == (
            instance.unit_id,
            instance.area_ha,
        )
        if instance.area_ha > instance.unit.area_ha and not is_same_area:
            raise serializers.ValidationError({"area_ha": "The treated area is larger than the unit."})


class ScoutingEntity(FieldRecordEntity[Scouting]):
    name = "scouting"
    serializer_class = ScoutingSerializer
    queryset = Scouting.objects.prefetch_related("unit")
    any_record_permission = Permission.EDIT_ANY_SCOUTING

    def complete_save(self, instance: Scouting, previous: Scouting | None) -> None:
        attach_photos(instance)

    def delete_record(self, instance: Scouting) -> None:
        delete_photos(instance.photos.all())
        super().delete_record(instance)


class ScanEntity(FieldRecordEntity[Scan]):
    name = "scan"
    serializer_class = ScanSerializer
    queryset = Scan.objects.prefetch_related("unit")
    own_record_permission = Permission.MANAGE_DATA_SOURCES
    any_record_permission = Permission.MANAGE_DATA_SOURCES

    def complete_save(self, instance: Scan, previous: Scan | None) -> None:
        update_stress_flags(instance.unit)
        if previous and previous.unit_id != instance.unit_id:
            update_stress_flags(previous.unit)

    def delete_record(self, instance: Scan) -> None:
        super().delete_record(instance)
        update_stress_flags(instance.unit)


def get_units(unit_ids: Sequence[UUID], **filters: UUID) -> list[VineyardUnit]:
    """Return the unit of each of `unit_ids`. Raise NotFound unless all of them exist and match `filters`."""
    units = VineyardUnit.objects.filter(**filters).in_bulk(set(unit_ids))
    if units.keys() != set(unit_ids):
        raise NotFound
    return [units[unit_id] for unit_id in unit_ids]


SYNC_ENTITIES: list[FieldRecordEntity[Any]] = [TreatmentEntity(), ScoutingEntity(), ScanEntity()]
