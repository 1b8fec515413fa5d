from django.db import models

from accounts.models import SessionToken, User
from farms.models import VineyardUnit
from sync.models import SyncedModel


class AlertStatus(models.TextChoices):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


class Alert(SyncedModel):
    """One user's warning about one disease on one unit.

    A recomputation never changes `updated_at`, so an acknowledgement made offline always applies.
    """

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="alerts")
    unit = models.ForeignKey(VineyardUnit, on_delete=models.CASCADE, related_name="alerts")
    disease = models.CharField(max_length=32)
    status = models.CharField(max_length=16, choices=AlertStatus, default=AlertStatus.OPEN)
    level = models.CharField(max_length=8)
    risk_assessment_id = models.UUIDField()
    # Decoded into AlertCause and AlertEpisode: a new field of those needs a default or a data migration.
    cause = models.JSONField()
    episode = models.JSONField()
    cause_changed_at = models.DateTimeField()
    # The end of the episode. An acknowledged alert keeps its status afterwards.
    resolved_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "unit", "disease"],
                condition=models.Q(status="open"),
                name="one_open_alert_per_user_unit_disease",
            )
        ]
        indexes = [
            models.Index(fields=["unit"], condition=models.Q(resolved_at=None), name="alert_unresolved")
        ]


class AdviceAnnouncement(models.Model):
    """Which advice of a unit was pushed, and when."""

    unit = models.OneToOneField(VineyardUnit, primary_key=True, on_delete=models.CASCADE, related_name="+")
    history = models.JSONField()  # alerts.advice_pushes.AdviceHistory


class PushToken(models.Model):
    """The Expo push token of one signed-in device. Signing out deletes it."""

    session_token = models.OneToOneField(SessionToken, on_delete=models.CASCADE, related_name="+")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    token = models.CharField(max_length=255, unique=True)


class PendingPush(models.Model):
    """A push that waits to be sent or, once it has a `ticket_id`, for its receipt."""

    # Without a constraint, a concurrent sign-out cannot fail the transaction that queues the push.
    push_token = models.ForeignKey(PushToken, on_delete=models.CASCADE, db_constraint=False, related_name="+")
    title = models.TextField()
    body = models.TextField()
    data = models.JSONField()
    collapse_id = models.CharField(max_length=64)
    audible_until = models.DateTimeField(null=True)
    created_at = models.DateTimeField()
    next_attempt_at = models.DateTimeField(db_index=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    ticket_id = models.TextField(blank=True)
