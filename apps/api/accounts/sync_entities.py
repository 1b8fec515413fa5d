from uuid import UUID

from accounts.models import User
from accounts.serializers import UserSerializer
from common.models import save_fields
from farms.models import Membership
from risk.requests import request_recomputation
from sync.entities import Record, WritableSyncEntity
from sync.feed import lock_scopes, record_changes


class UserEntity(WritableSyncEntity[User]):
    name = "user"
    serializer_class = UserSerializer
    queryset = User.objects.all()

    def get_scope_id(self, instance: User) -> UUID:
        return instance.id

    def lock_scope(self, scope_id: UUID) -> None:
        # The update also writes to the user's farms, whose locks come first.
        lock_scopes(Membership.objects.filter(user_id=scope_id).values_list("farm_id", flat=True))
        super().lock_scope(scope_id)

    def update_record(self, user: User, instance: User, fields: Record) -> None:
        previous_threshold = instance.alert_threshold
        save_fields(instance, fields)
        record_changes(instance.id, self.name, [instance.id])
        for membership in instance.memberships.all():
            # A membership record carries the member's display name.
            record_changes(membership.farm_id, "membership", [membership.id])
            if instance.alert_threshold != previous_threshold:
                request_recomputation(membership.farm_id)


SYNC_ENTITIES = [UserEntity()]
