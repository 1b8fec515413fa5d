"""Changes to a farm's members. The caller holds a transaction and the farm's lock."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from accounts.models import User
from alerts.cleanup import delete_member_alerts
from common.errors import ConflictError
from common.models import save_fields
from farms.invitations import publish_invitations, withdraw_invitation
from farms.models import Farm, Membership, MembershipStatus, Role
from sync.feed import create_tombstones, lock_scopes, record_changes


class LastOwnerError(ConflictError):
    default_code = "last_owner"
    default_detail = "A farm needs an owner. Make another member an owner first, or delete the farm."


def lock_member_scopes(farm_ids: Iterable[UUID]) -> None:
    """Lock the scopes of the farms' members and invitees in id order, before writing to several of them."""
    emails = Membership.objects.filter(farm_id__in=farm_ids).values("invite_email")
    lock_scopes(User.objects.filter(email__in=emails).values_list("id", flat=True))


def change_role(membership: Membership, role: str, updated_at: datetime) -> None:
    if role != Role.OWNER:
        release_ownership(membership)
    save_fields(membership, {"role": role, "updated_at": updated_at})
    record_changes(membership.farm_id, "membership", [membership.id])
    publish_invitations([membership])


def remove_membership(membership: Membership) -> None:
    release_ownership(membership)
    create_tombstones(membership.farm_id, "membership", [membership.id])
    revoke_access(membership)
    membership.delete()


def revoke_access(membership: Membership) -> None:
    """Remove the farm, or the invitation to it, from the member's devices."""
    if membership.user_id is None:
        withdraw_invitation(membership)
    else:
        delete_member_alerts(membership.user_id, membership.farm_id)
        create_tombstones(membership.user_id, "farm", [membership.farm_id])


def find_other_owner(membership: Membership) -> Membership | None:
    owners = Membership.objects.filter(
        farm_id=membership.farm_id, role=Role.OWNER, status=MembershipStatus.ACTIVE
    )
    return owners.exclude(id=membership.id).order_by("created_at").first()


def release_ownership(membership: Membership) -> None:
    """Pass Farm.owner on before an active owner steps down; raise LastOwnerError if nobody can take it."""
    if membership.role != Role.OWNER or membership.user_id is None:
        return
    successor = find_other_owner(membership)
    if successor is None:
        raise LastOwnerError
    owned_farms = Farm.objects.filter(id=membership.farm_id, owner_id=membership.user_id)
    if owned_farms.update(owner_id=successor.user_id):
        record_changes(membership.farm_id, "farm", [membership.farm_id])
