"""A question, and the farm or unit that the user is allowed to ask it about."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import NotFound

from accounts.models import User
from farms.models import Membership, VineyardUnit
from farms.permissions import Permission, get_permitted_unit, require_permission


@dataclass(frozen=True)
class Question:
    user: User
    membership: Membership | None
    unit: VineyardUnit | None
    client_message_id: UUID
    text: str
    asked_at: datetime


def authorize_question(
    user: User, *, text: str, client_message_id: UUID, unit_id: UUID | None, farm_id: UUID | None
) -> Question:
    """Raise NotFound unless `user` may read the unit and farm.

    Without either id, the question is about the user's farm if they have exactly one, else about none.
    """
    unit = None
    if unit_id:
        unit = get_permitted_unit(user, unit_id, Permission.READ_FARM)
        if farm_id not in (None, unit.farm_id):
            raise NotFound
        farm_id = unit.farm_id
    elif farm_id:
        require_permission(user, farm_id, Permission.READ_FARM)

    memberships = Membership.objects.filter(user=user).select_related("farm")
    candidates = list((memberships.filter(farm_id=farm_id) if farm_id else memberships)[:2])
    membership = candidates[0] if len(candidates) == 1 else None
    return Question(user, membership, unit, client_message_id, text, timezone.now())
