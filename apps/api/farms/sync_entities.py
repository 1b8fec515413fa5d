from typing import TypeVar
from uuid import UUID

from rest_framework import serializers

from accounts.models import User
from common.serializers import validate_field
from farms.farms import create_farm, delete_farm, update_farm
from farms.invitations import invite_member
from farms.memberships import change_role, remove_membership
from farms.models import Farm, Membership, MembershipStatus, VineyardUnit
from farms.permissions import Permission, require_permission
from farms.serializers import (
    FarmSerializer,
    InvitationSerializer,
    MembershipSerializer,
    VineyardUnitSerializer,
)
from farms.units import create_unit, delete_unit, update_unit
from sync.entities import Record, SyncEntity, WritableSyncEntity

FarmChildT = TypeVar("FarmChildT", Membership, VineyardUnit)


class FarmEntity(WritableSyncEntity[Farm]):
    name = "farm"
    serializer_class = FarmSerializer
    queryset = Farm.objects.all()

    def get_scope_id(self, instance: Farm) -> UUID:
        return instance.id

    def find_new_record_scope_id(self, record: Record) -> None:
        return None

    def authorize_upsert(self, user: User, scope_id: UUID, instance: Farm | None) -> None:
        if instance is not None:
            require_permission(user, instance.id, Permission.MANAGE_FARM)

    def create_record(self, user: User, record_id: UUID, fields: Record) -> None:
        create_farm(user, record_id, fields)

    def update_record(self, user: User, instance: Farm, fields: Record) -> None:
        update_farm(instance, fields)

    def delete_record(self, instance: Farm) -> None:
        delete_farm(instance)


class FarmChildEntity(WritableSyncEntity[FarmChildT]):
    """A record that names its farm and that only an owner may write."""

    def get_scope_id(self, instance: FarmChildT) -> UUID:
        return instance.farm_id

    def find_new_record_scope_id(self, record: Record) -> UUID:
        farm_id: UUID = validate_field(record, "farm_id", serializers.UUIDField())
        return farm_id

    def authorize_upsert(self, user: User, scope_id: UUID, instance: FarmChildT | None) -> None:
        require_permission(user, scope_id, Permission.MANAGE_FARM)


class MembershipEntity(FarmChildEntity[Membership]):
    name = "membership"
    serializer_class = MembershipSerializer
    queryset = Membership.objects.select_related("user")

    def authorize_delete(self, user: User, scope_id: UUID, instance: Membership) -> None:
        is_leaving = instance.user_id == user.id
        if not is_leaving:
            super().authorize_delete(user, scope_id, instance)

    def create_record(self, user: User, record_id: UUID, fields: Record) -> None:
        invite_member(user, record_id, fields)

    def update_record(self, user: User, instance: Membership, fields: Record) -> None:
        require_unchanged_fields(instance, fields, ["farm_id", "invite_email"])
        change_role(instance, fields["role"], fields["updated_at"])

    def delete_record(self, instance: Membership) -> None:
        remove_membership(instance)


class UnitEntity(FarmChildEntity[VineyardUnit]):
    name = "unit"
    serializer_class = VineyardUnitSerializer
    queryset = VineyardUnit.objects.select_related("station_link")

    def create_record(self, user: User, record_id: UUID, fields: Record) -> None:
        create_unit(record_id, fields)

    def update_record(self, user: User, instance: VineyardUnit, fields: Record) -> None:
        require_unchanged_fields(instance, fields, ["farm_id"])
        update_unit(instance, fields)

    def delete_record(self, instance: VineyardUnit) -> None:
        delete_unit(instance)


class InvitationEntity(SyncEntity[Membership]):
    name = "invitation"
    serializer_class = InvitationSerializer
    queryset = Membership.objects.filter(status=MembershipStatus.PENDING).select_related("farm", "invited_by")


def require_unchanged_fields(instance: Membership | VineyardUnit, fields: Record, names: list[str]) -> None:
    for name in names:
        if fields[name] != getattr(instance, name):
            raise serializers.ValidationError({name: "This field cannot be changed."})


SYNC_ENTITIES = [FarmEntity(), MembershipEntity(), UnitEntity(), InvitationEntity()]
