from django.db import models
from django.utils import timezone

from farms.models import Farm, VineyardUnit


class RecomputationRequest(models.Model):
    """A change to a farm's inputs that no stored result includes yet.

    Writers only insert, and `farm_id` is not a foreign key, so a request never waits for a lock.
    """

    farm_id = models.UUIDField(db_index=True)
    requested_at = models.DateTimeField(default=timezone.now)
    changed_from = models.DateTimeField(null=True)
    # If set, only the units of this station are affected.
    station_id = models.UUIDField(null=True)
    is_urgent = models.BooleanField(default=True)
    # Screening has found that this routine request can raise an alert.
    is_promoted = models.BooleanField(default=False)


class HourlyRun(models.Model):
    """When the hourly job last finished a farm."""

    farm = models.OneToOneField(Farm, primary_key=True, on_delete=models.CASCADE, related_name="hourly_run")
    completed_at = models.DateTimeField()


class ComputedRecord(models.Model):
    """A result of the engine. `record` is the JSON that devices receive, with snake_case keys."""

    record = models.JSONField()

    class Meta:
        abstract = True


class UnitRiskSnapshot(ComputedRecord):
    unit = models.OneToOneField(
        VineyardUnit, primary_key=True, on_delete=models.CASCADE, related_name="risk_snapshot"
    )
    computed_at = models.DateTimeField()
    # See `risk.screening`. The empty default equals no digest.
    conditions_digest = models.CharField(max_length=32, default="")


class UnitHistoryRecord(ComputedRecord):
    """A result that is rewritten only when `digest`, the hash of `record`, changes."""

    id = models.UUIDField(primary_key=True)
    unit = models.ForeignKey(VineyardUnit, on_delete=models.CASCADE, related_name="+")
    digest = models.CharField(max_length=32)

    class Meta:
        abstract = True


class StoredInfectionEvent(UnitHistoryRecord):
    """The columns repeat the fields of `record` that the next computation reads."""

    disease = models.CharField(max_length=32)
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField()
    first_warned_at = models.DateTimeField(null=True)
    outcome = models.CharField(max_length=16, blank=True)


class RiskSummary(UnitHistoryRecord):
    """The daily summaries of one unit in one calendar month."""

    month = models.DateField()
