from uuid import UUID

from accounts.models import User
from farms.models import Membership


def get_followed_scope_ids(user: User) -> list[UUID]:
    """Return the scopes that `user` may read: their own, then each farm that they joined."""
    memberships = Membership.objects.filter(user=user).order_by("farm_id")
    return [user.id, *memberships.values_list("farm_id", flat=True)]
