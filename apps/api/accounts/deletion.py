from django.db import transaction

from accounts.models import EmailCode, User
from farms.farms import delete_farm
from farms.memberships import find_other_owner, lock_member_scopes, remove_membership
from farms.models import Farm, Membership, Role
from field_logs.authorship import get_authored_farm_ids, remove_authorship
from sync.feed import delete_scope, lock_scopes


def get_solely_owned_farms(user: User) -> list[Farm]:
    ownerships = user.memberships.filter(role=Role.OWNER).select_related("farm").order_by("farm__name")
    return [membership.farm for membership in ownerships if find_other_owner(membership) is None]


@transaction.atomic
def delete_account(user: User) -> None:
    """Delete `user` and the farms that they alone own. Their other entries stay, without an author."""
    memberships = Membership.objects.filter(invite_email=user.email)
    farm_ids = list(memberships.values_list("farm_id", flat=True))
    lock_scopes([*farm_ids, *get_authored_farm_ids(user)])
    lock_member_scopes(farm_ids)
    for farm in get_solely_owned_farms(user):
        delete_farm(farm)
    for membership in memberships:
        remove_membership(membership)
    remove_authorship(user)
    EmailCode.objects.filter(email=user.email).delete()
    delete_scope(user.id)
    user.delete()
