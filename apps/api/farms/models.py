from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import User
from epidemiology.diseases import DEFAULT_MONITORED_DISEASES
from sync.models import SyncedModel


class Role(models.TextChoices):
    OWNER = "owner"
    AGRONOMIST = "agronomist"
    TECHNICIAN = "technician"


class MembershipStatus(models.TextChoices):
    PENDING = "pending"
    ACTIVE = "active"


def get_default_monitored_diseases() -> list[str]:
    return [disease.value for disease in DEFAULT_MONITORED_DISEASES]


class Farm(SyncedModel):
    name = models.CharField(max_length=120)
    region = models.CharField(max_length=120, blank=True)
    # One of the active owners. Permissions come from Membership alone.
    owner = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    monitored_diseases = ArrayField(models.CharField(max_length=32), default=get_default_monitored_diseases)


class Membership(SyncedModel):
    """A role on a farm. `user` is null until the invitation is accepted."""

    farm = models.ForeignKey(Farm, on_delete=models.CASCADE, related_name="memberships")
    user = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="memberships")
    invite_email = models.EmailField(db_index=True)
    role = models.CharField(max_length=16, choices=Role)
    status = models.CharField(max_length=8, choices=MembershipStatus, default=MembershipStatus.PENDING)
    invited_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["farm", "invite_email"], name="one_membership_per_address"),
            models.CheckConstraint(
                condition=models.Q(status="active", user__isnull=False)
                | models.Q(status="pending", user__isnull=True),
                name="only_active_membership_has_user",
            ),
        ]


class InvitationMail(models.Model):
    """An invitation whose mail has not been handed to the SMTP server yet."""

    membership = models.OneToOneField(Membership, on_delete=models.CASCADE, related_name="+")


class VineyardUnit(SyncedModel):
    farm = models.ForeignKey(Farm, on_delete=models.CASCADE, related_name="units")
    name = models.CharField(max_length=120)
    lat = models.FloatField()
    lon = models.FloatField()
    time_zone = models.CharField(max_length=64, editable=False)
    area_ha = models.FloatField()
    variety = models.CharField(max_length=120, blank=True)
    row_spacing_m = models.FloatField()
    vine_spacing_m = models.FloatField()
    training_system = models.CharField(max_length=120, blank=True)
    soil_texture = models.CharField(max_length=120, blank=True)
    soil_ph = models.FloatField(null=True)
    organic_matter_pct = models.FloatField(null=True)
    bbch_stage = models.PositiveSmallIntegerField()
    shoot_length_cm = models.FloatField()
    stage_observed_at = models.DateTimeField(default=timezone.now)
