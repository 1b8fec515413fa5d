import uuid
from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

from farms.models import Farm, VineyardUnit

STALE_AFTER = timedelta(hours=2)
OFFLINE_AFTER = timedelta(hours=24)


class WeatherSource(models.TextChoices):
    STATION = "station"
    FORECAST = "forecast"


class StationStatus(models.TextChoices):
    ONLINE = "online"
    STALE = "stale"
    OFFLINE = "offline"


class StationWarning(models.TextChoices):
    OUTDOOR_SENSOR_LOST = "outdoor_sensor_lost"
    WRONG_CLOCK = "wrong_clock"
    GAUGE_BLOCKED = "gauge_blocked"
    RAIN_MISSING = "rain_missing"
    IMPOSSIBLE_TEMPERATURE = "impossible_temperature"
    IMPOSSIBLE_HUMIDITY = "impossible_humidity"
    IMPOSSIBLE_RAIN = "impossible_rain"
    IMPOSSIBLE_LEAF_WETNESS = "impossible_leaf_wetness"


class RainGauge(models.TextChoices):
    BUCKET = "bucket"
    PIEZO = "piezo"


class LeafWetnessScale(models.TextChoices):
    PERCENT = "percent"
    DAVIS = "davis"


class Station(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    farm = models.ForeignKey(Farm, on_delete=models.CASCADE, related_name="stations")
    external_id = models.CharField(max_length=64)
    name = models.CharField(max_length=120)
    key_digest = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    # Settings of the console protocols.
    preferred_rain_gauge = models.CharField(max_length=8, choices=RainGauge, default=RainGauge.BUCKET)
    leaf_wetness_scale = models.CharField(
        max_length=8, choices=LeafWetnessScale, default=LeafWetnessScale.PERCENT
    )
    leaf_wet_threshold_pct = models.PositiveSmallIntegerField(default=50)

    # Written by ingest under the row lock.
    last_reading_at = models.DateTimeField(null=True)
    reading_count = models.BigIntegerField(default=0)
    revision = models.BigIntegerField(default=0)
    rain_counters_mm = models.JSONField(default=dict)
    rain_counters_at = models.DateTimeField(null=True)
    # Maps a `StationWarning` to the Unix time at which it last occurred.
    fault_timestamps = models.JSONField(default=dict)
    is_publication_due = models.BooleanField(default=False)

    # Written by `publish_station`, which also holds the farm's lock.
    status = models.CharField(max_length=8, choices=StationStatus, default=StationStatus.OFFLINE)
    latest_values = models.JSONField(null=True)
    warnings = models.JSONField(default=list)
    calibrations = models.JSONField(default=list)
    published_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["farm", "external_id"], name="one_station_per_external_id")
        ]

    def compute_status(self, now: datetime) -> StationStatus:
        if self.last_reading_at is None or now - self.last_reading_at > OFFLINE_AFTER:
            return StationStatus.OFFLINE
        return StationStatus.STALE if now - self.last_reading_at > STALE_AFTER else StationStatus.ONLINE

    def list_units(self) -> list[VineyardUnit]:
        """Return the linked units, in the order in which they were linked."""
        return list(VineyardUnit.objects.filter(station_link__station=self).order_by("station_link__id"))

    def get_first_unit(self) -> VineyardUnit | None:
        """Return the unit whose position and time zone stand for the station's."""
        link = self.links.select_related("unit").first()
        return link.unit if link else None


class StationLink(models.Model):
    unit = models.OneToOneField(VineyardUnit, on_delete=models.CASCADE, related_name="station_link")
    station = models.ForeignKey(Station, on_delete=models.CASCADE, related_name="links")

    class Meta:
        ordering = ["id"]


class Reading(models.Model):
    """A recent reading as received. It is pruned after a week; its hour remains in `StationDay`."""

    pk = models.CompositePrimaryKey("station_id", "time")
    station = models.ForeignKey(Station, on_delete=models.CASCADE, related_name="readings", db_index=False)
    time = models.DateTimeField()
    received_at = models.DateTimeField()
    air_temp_c = models.FloatField(null=True)
    rel_humidity_pct = models.FloatField(null=True)
    rain_mm = models.FloatField(null=True)
    leaf_wetness_min = models.FloatField(null=True)


class GridCell(models.Model):
    """A cell of `weather.grid`, which also defines its id and centre."""

    id = models.IntegerField(primary_key=True)
    lat = models.FloatField()
    lon = models.FloatField()
    revision = models.BigIntegerField(default=0)
    fetched_at = models.DateTimeField(null=True)
    next_fetch_at = models.DateTimeField()


class HourlyDay(models.Model):
    """The 24 packed hourly records (see `weather.hours`) whose hour number // 24 is `day_number`.

    A season loads as about 200 rows, without a Python object per hour. `revision` is that of the
    source when the row last changed.
    """

    day_number = models.IntegerField()
    revision = models.BigIntegerField()
    records = models.BinaryField()

    class Meta:
        abstract = True


class StationDay(HourlyDay):
    pk = models.CompositePrimaryKey("source_id", "day_number")
    source = models.ForeignKey(Station, on_delete=models.CASCADE, related_name="days", db_index=False)


class ForecastDay(HourlyDay):
    pk = models.CompositePrimaryKey("source_id", "day_number")
    source = models.ForeignKey(GridCell, on_delete=models.CASCADE, related_name="days", db_index=False)


class ForecastBackoff(models.Model):
    """Exists while the service at `api_url` fails, so that all workers pause together."""

    api_url = models.TextField(primary_key=True)
    failure_count = models.PositiveIntegerField()
    retry_at = models.DateTimeField()


class StationImportStatus(models.TextChoices):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class StationImport(models.Model):
    """An uploaded history file. `content` is zlib-compressed, and emptied once a worker has processed it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    station = models.ForeignKey(Station, on_delete=models.CASCADE, related_name="imports")
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    started_at = models.DateTimeField(null=True)
    content = models.BinaryField()
    options = models.JSONField()
    status = models.CharField(max_length=16, choices=StationImportStatus, default=StationImportStatus.PENDING)
    progress = models.FloatField(default=0)
    summary = models.JSONField(null=True)
    error_code = models.CharField(max_length=32, blank=True)
    problems = models.JSONField(default=list)
