from uuid import UUID

from accounts.models import User
from alerts.models import Alert, AlertStatus
from alerts.serializers import AlertSerializer
from common.errors import ApiError
from common.models import save_fields
from sync.entities import Record, WritableSyncEntity
from sync.feed import record_changes


class AlertEntity(WritableSyncEntity[Alert]):
    """The server creates and resolves alerts. A device can only acknowledge them."""

    name = "alert"
    serializer_class = AlertSerializer
    queryset = Alert.objects.select_related("unit")

    def get_scope_id(self, instance: Alert) -> UUID:
        return instance.user_id

    def update_record(self, user: User, instance: Alert, fields: Record) -> None:
        if fields["status"] not in (AlertStatus.ACKNOWLEDGED, instance.status):
            raise ApiError("An alert can only be acknowledged.", "invalid_status")
        save_fields(instance, fields)
        record_changes(user.id, self.name, [instance.id])


SYNC_ENTITIES = [AlertEntity()]
