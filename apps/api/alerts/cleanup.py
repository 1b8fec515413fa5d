"""Deletes alerts and removes them from their users' devices."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from alerts.models import Alert, PendingPush
from sync.feed import create_tombstones, lock_scopes

RESOLVED_ALERT_RETENTION = timedelta(days=365)


def delete_member_alerts(user_id: UUID, farm_id: UUID) -> None:
    """Delete the alerts and pending pushes of a user who is no longer a member of `farm_id`."""
    _delete_user_alerts(user_id, Alert.objects.filter(unit__farm_id=farm_id))
    PendingPush.objects.filter(push_token__user_id=user_id, data__farmId=str(farm_id)).delete()


def delete_old_alerts() -> None:
    old_alerts = Alert.objects.filter(resolved_at__lt=timezone.now() - RESOLVED_ALERT_RETENTION)
    for user_id in old_alerts.values_list("user_id", flat=True).distinct():
        _delete_user_alerts(user_id, old_alerts)


@transaction.atomic
def _delete_user_alerts(user_id: UUID, alerts: QuerySet[Alert]) -> None:
    lock_scopes([user_id])
    user_alerts = alerts.filter(user_id=user_id)
    create_tombstones(user_id, "alert", user_alerts.values_list("id", flat=True))
    user_alerts.delete()
