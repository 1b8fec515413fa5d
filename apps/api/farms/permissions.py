"""What each role may do on a farm. Every endpoint and mutation is authorised here."""

from enum import StrEnum
from uuid import UUID

from rest_framework.exceptions import NotFound, PermissionDenied

from accounts.models import User
from farms.models import Membership, Role, VineyardUnit


class Permission(StrEnum):
    READ_FARM = "read_farm"
    WRITE_OWN_LOG_ENTRIES = "write_own_log_entries"
    EDIT_ANY_TREATMENT = "edit_any_treatment"
    EDIT_ANY_SCOUTING = "edit_any_scouting"
    MANAGE_DATA_SOURCES = "manage_data_sources"
    MANAGE_FARM = "manage_farm"


MEMBER_PERMISSIONS = (Permission.READ_FARM, Permission.WRITE_OWN_LOG_ENTRIES)

ROLE_PERMISSIONS: dict[str, tuple[Permission, ...]] = {
    Role.OWNER: tuple(Permission),
    Role.AGRONOMIST: (*MEMBER_PERMISSIONS, Permission.EDIT_ANY_SCOUTING),
    Role.TECHNICIAN: (*MEMBER_PERMISSIONS, Permission.EDIT_ANY_TREATMENT, Permission.MANAGE_DATA_SOURCES),
}

DENIAL_MESSAGES = {
    Permission.EDIT_ANY_TREATMENT: "Only an owner or a technician can change someone else's treatment.",
    Permission.EDIT_ANY_SCOUTING: "Only an owner or an agronomist can change someone else's scouting.",
    Permission.MANAGE_DATA_SOURCES: "Only an owner or a technician can manage stations and scans.",
    Permission.MANAGE_FARM: "Only an owner can change the farm, its units and its members.",
}


def require_permission(user: User, farm_id: UUID, permission: Permission) -> None:
    """Raise NotFound unless `user` is a member, and PermissionDenied if the role lacks `permission`."""
    role = Membership.objects.filter(farm_id=farm_id, user=user).values_list("role", flat=True).first()
    if role is None:
        raise NotFound
    if permission not in ROLE_PERMISSIONS[role]:
        raise PermissionDenied(DENIAL_MESSAGES[permission])


def get_permitted_unit(user: User, unit_id: UUID, permission: Permission) -> VineyardUnit:
    unit = VineyardUnit.objects.filter(id=unit_id).first()
    if unit is None:
        raise NotFound
    require_permission(user, unit.farm_id, permission)
    return unit
