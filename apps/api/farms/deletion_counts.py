"""What deleting a unit or a farm would remove."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from alerts.models import Alert
from farms.models import VineyardUnit
from field_logs.models import Photo, Scan, Scouting, Treatment
from risk.counts import count_unit_assessments
from weather.models import Station
from weather.stations import count_exclusive_readings


@dataclass(frozen=True)
class DeletionCounts:
    unit_count: int
    reading_count: int
    scan_count: int
    assessment_count: int
    alert_count: int
    treatment_count: int
    scouting_count: int
    photo_count: int


def get_unit_deletion_counts(unit: VineyardUnit) -> DeletionCounts:
    return count_records([unit], count_exclusive_readings(unit))


def get_farm_deletion_counts(farm_id: UUID) -> DeletionCounts:
    reading_count = sum(Station.objects.filter(farm_id=farm_id).values_list("reading_count", flat=True))
    return count_records(list(VineyardUnit.objects.filter(farm_id=farm_id)), reading_count)


def count_records(units: Sequence[VineyardUnit], reading_count: int) -> DeletionCounts:
    return DeletionCounts(
        unit_count=len(units),
        reading_count=reading_count,
        scan_count=Scan.objects.filter(unit__in=units).count(),
        assessment_count=sum(count_unit_assessments(unit) for unit in units),
        alert_count=Alert.objects.filter(unit__in=units).count(),
        treatment_count=Treatment.objects.filter(unit__in=units).count(),
        scouting_count=Scouting.objects.filter(unit__in=units).count(),
        photo_count=Photo.objects.filter(scouting__unit__in=units).count(),
    )
