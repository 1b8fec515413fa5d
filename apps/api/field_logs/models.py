import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import User
from farms.models import VineyardUnit
from sync.models import SyncedModel

OTHER_DISEASE = "other"


class DoseUnit(models.TextChoices):
    KILOGRAMS_PER_HECTARE = "kg/ha"
    LITRES_PER_HECTARE = "L/ha"


class FieldRecord(SyncedModel):
    """A record that a member makes about one unit. `author` is null once that account is deleted."""

    unit = models.ForeignKey(VineyardUnit, on_delete=models.CASCADE, related_name="%(class)ss")
    author = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")

    class Meta:
        abstract = True


class Treatment(FieldRecord):
    # Shared by the records of one tank mix or one entry for several units.
    application_id = models.UUIDField(default=uuid.uuid4)
    applied_at = models.DateTimeField()
    product = models.CharField(max_length=120)
    active_ingredient = models.CharField(max_length=200, blank=True)
    dose = models.FloatField()
    dose_unit = models.CharField(max_length=8, choices=DoseUnit)
    area_ha = models.FloatField()
    target_disease = models.CharField(max_length=32)
    operator = models.CharField(max_length=120, blank=True)
    notes = models.TextField(blank=True)
    protection_days = models.PositiveSmallIntegerField(default=10)
    bbch_stage = models.PositiveSmallIntegerField(null=True)
    authorisation_number = models.CharField(max_length=60, blank=True)
    # Kilograms of copper metal per 100 kg or 100 L of product.
    copper_content_pct = models.FloatField(null=True)
    re_entry_hours = models.PositiveSmallIntegerField(null=True)
    pre_harvest_days = models.PositiveSmallIntegerField(null=True)


class Scouting(FieldRecord):
    # A calendar date in the unit's time zone.
    date = models.DateField()
    symptoms = models.BooleanField()
    disease = models.CharField(max_length=32)
    incidence_pct = models.FloatField(default=0)
    severity_pct = models.FloatField(default=0)
    bbch_stage = models.PositiveSmallIntegerField(null=True)
    photo_urls = ArrayField(models.CharField(max_length=64), default=list)
    notes = models.TextField(blank=True)


class Scan(FieldRecord):
    taken_at = models.DateTimeField()
    sample_count = models.PositiveIntegerField()
    ndvi = models.FloatField()
    # Null when the instrument has no bands near 531 and 570 nm.
    pri = models.FloatField(null=True)
    file_name = models.CharField(max_length=255, blank=True)
    baseline_ndvi = models.FloatField(null=True, editable=False)
    stress_flag = models.BooleanField(default=False, editable=False)


class Photo(models.Model):
    """An uploaded image. It has no scouting until a mutation lists its URL, and after an edit drops it."""

    id = models.UUIDField(primary_key=True)
    unit = models.ForeignKey(VineyardUnit, on_delete=models.CASCADE, related_name="photos")
    scouting = models.ForeignKey(Scouting, null=True, on_delete=models.CASCADE, related_name="photos")
    file = models.FileField(upload_to="photos/%Y/%m")
    unattached_since = models.DateTimeField(null=True, default=timezone.now)

    @property
    def url(self) -> str:
        return f"/photos/{self.id}"
