"""Write operations on farms. The caller holds a transaction and has authorised the user."""

from typing import Any
from uuid import UUID

from rest_framework.exceptions import NotFound

from accounts.models import User
from common.models import save_fields
from farms.invitations import publish_invitations
from farms.memberships import lock_member_scopes, revoke_access
from farms.models import Farm, Membership, MembershipStatus, Role
from field_logs.models import Photo
from field_logs.photos import delete_photos
from risk.requests import request_recomputation
from sync.feed import create_tombstones, delete_scope, record_changes
from weather.locks import lock_station
from weather.models import Station


def create_farm(owner: User, farm_id: UUID, fields: dict[str, Any]) -> Farm:
    if User.objects.filter(id=farm_id).exists():
        # Farms and users share one namespace of scope ids: the owner would follow that user's feed.
        raise NotFound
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
    lock_member_scopes([farm.id])
    publish_invitations(farm.memberships.all())
    request_recomputation(farm.id)


def delete_farm(farm: Farm) -> None:
    lock_member_scopes([farm.id])
    for membership in farm.memberships.all():
        revoke_access(membership)
    # Ingest takes no farm lock, and must not add readings while the cascade deletes them.
    for station_id in Station.objects.filter(farm=farm).values_list("id", flat=True):
        lock_station(station_id)
    delete_photos(Photo.objects.filter(unit__farm=farm))
    delete_scope(farm.id)
    # Keeps the id from being created again by a device that was offline.
    create_tombstones(farm.id, "farm", [farm.id])
    farm.delete()
