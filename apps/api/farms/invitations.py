"""Pending memberships. The invitee sees one as an `invitation` record in their own scope."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from common.errors import ConflictError
from common.models import save_fields
from common.tasks import enqueue_on_commit
from farms.models import InvitationMail, Membership, MembershipStatus
from farms.tasks import send_due_invitations
from risk.requests import request_recomputation
from sync.feed import create_tombstones, delete_tombstone, lock_scopes, record_changes

MAX_PENDING_INVITATION_COUNT = 50


def invite_member(inviter: User, membership_id: UUID, fields: dict[str, Any]) -> Membership:
    """Create a pending membership. The caller holds a transaction and the farm's lock."""
    if Membership.objects.filter(farm_id=fields["farm_id"], invite_email=fields["invite_email"]).exists():
        raise ConflictError(f"{fields['invite_email']} is already a member or invited.", "already_invited")
    if Membership.objects.filter(invited_by=inviter, user=None).count() >= MAX_PENDING_INVITATION_COUNT:
        raise ConflictError(
            f"You have {MAX_PENDING_INVITATION_COUNT} unanswered invitations. Remove some first.",
            "too_many_invitations",
        )
    membership = Membership.objects.create(id=membership_id, invited_by=inviter, **fields)
    record_changes(membership.farm_id, "membership", [membership.id])
    queue_invitation(membership)
    return membership


def queue_invitation(membership: Membership) -> None:
    """Send the invitation to the invitee's devices and mailbox, for the first time or again."""
    if membership.status != MembershipStatus.PENDING:
        raise ConflictError("This invitation has already been accepted.", "already_accepted")
    InvitationMail.objects.get_or_create(membership=membership)
    publish_invitations([membership])
    enqueue_on_commit(send_due_invitations)


def publish_invitations(memberships: Iterable[Membership]) -> None:
    """Publish those of `memberships` that are pending to the invitees who have an account."""
    for membership in memberships:
        if membership.status == MembershipStatus.PENDING and (invitee := find_invitee(membership)):
            record_changes(invitee.id, "invitation", [membership.id])


def withdraw_invitation(membership: Membership) -> None:
    if invitee := find_invitee(membership):
        create_tombstones(invitee.id, "invitation", [membership.id])


def find_invitee(membership: Membership) -> User | None:
    return User.objects.filter(email=membership.invite_email).first()


def lock_invitation(invitee: User, membership_id: UUID) -> Membership:
    """Return the pending membership that is addressed to `invitee`, with its farm locked; else raise 404."""
    invitations = Membership.objects.filter(invite_email=invitee.email, status=MembershipStatus.PENDING)
    return lock_membership(invitations.filter(id=membership_id))


def lock_membership(memberships: QuerySet[Membership]) -> Membership:
    """Return the one row of `memberships` as it is once its farm is locked; else raise 404."""
    lock_scopes([get_object_or_404(memberships).farm_id])
    return get_object_or_404(memberships)


def accept_invitation(invitee: User, membership: Membership) -> None:
    save_fields(membership, {"user": invitee, "status": MembershipStatus.ACTIVE})
    record_changes(membership.farm_id, "membership", [membership.id])
    withdraw_invitation(membership)
    # An earlier removal from this farm must not reach the member's devices after they rejoined.
    delete_tombstone(invitee.id, "farm", membership.farm_id)
    request_recomputation(membership.farm_id)
