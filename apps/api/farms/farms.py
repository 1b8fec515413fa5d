"""Write operations on farms. The caller holds a transaction and has authorised the user."""

from typing import Any
from uuid import UUID

from accounts.models import User
from common.models import save_fields
from farms.invitations import publish_invitations
from farms.memberships import revoke_access
from farms.models import Farm, Membership, MembershipStatus, Role
from field_logs.models import Photo
from field_logs.photos import delete_photos
from risk.requests import request_recomputation
from sync.feed import create_tombstones, delete_scope, lock_scopes, record_changes


def create_farm(owner: User, farm_id: UUID, fields: dict[str, Any]) -> Farm:
    farm = Farm.objects.create(id=farm_id, owner=owner, **fields)
    membership = Membership.objects.create(
        farm=farm, user=owner, invite_email=owner.email, role=Role.OWNER, status=MembershipStatus.ACTIVE
    )
    record_changes(farm.id, "farm", [farm.id])
    record_changes(farm.id, "membership", [membership.id])
    return farm


def update_farm(farm: Farm, fields: dict[str, Any]) -> None:
    save_fields(farm, fields)
    record_changes(farm.id, "farm", [farm.id])
    publish_invitations(farm.memberships.all())
    request_recomputation(farm.id)


def delete_farm(farm: Farm) -> None:
    memberships = list(farm.memberships.all())
    lock_scopes(membership.user_id for membership in memberships if membership.user_id)
    for membership in memberships:
        revoke_access(membership)
    delete_photos(Photo.objects.filter(unit__farm=farm))
    delete_scope(farm.id)
    # Keeps the id from being created again by a device that was offline.
    create_tombstones(farm.id, "farm", [farm.id])
    farm.delete()
