from datetime import UTC, date, datetime, time
from typing import Any, TypeVar
from zoneinfo import ZoneInfo

from rest_framework import serializers

from common.fields import (
    BbchStageField,
    OptionalTextField,
    PercentField,
    validate_past_time,
    validate_positive,
)
from epidemiology.diseases import Disease
from farms.models import VineyardUnit
from field_logs.models import OTHER_DISEASE, FieldRecord, Scan, Scouting, Treatment

DISEASE_CHOICES = [*(disease.value for disease in Disease), OTHER_DISEASE]
MAX_NOTES_LENGTH = 4000
MAX_PHOTO_COUNT = 3

FieldRecordT = TypeVar("FieldRecordT", bound=FieldRecord)


class FieldRecordSerializer(serializers.ModelSerializer[FieldRecordT]):
    unit_id = serializers.UUIDField()
    farm_id = serializers.UUIDField(source="unit.farm_id", read_only=True)
    author_id = serializers.UUIDField(read_only=True, allow_null=True)

    def to_internal_value(self, data: dict[str, Any]) -> Any:
        """Treat null as an absent field, so that an optional one takes its default."""
        return super().to_internal_value({name: value for name, value in data.items() if value is not None})


class TreatmentSerializer(FieldRecordSerializer[Treatment]):
    applied_at = serializers.DateTimeField(validators=[validate_past_time])
    active_ingredient = OptionalTextField(max_length=200)
    dose = serializers.FloatField(max_value=10_000, validators=[validate_positive])
    area_ha = serializers.FloatField(validators=[validate_positive])
    target_disease = serializers.ChoiceField(DISEASE_CHOICES)
    operator = OptionalTextField(max_length=120)
    notes = OptionalTextField(max_length=MAX_NOTES_LENGTH)
    protection_days = serializers.IntegerField(min_value=0, max_value=60, required=False)
    bbch_stage = BbchStageField(allow_null=True, default=None)
    authorisation_number = OptionalTextField(max_length=60)
    copper_content_pct = PercentField(allow_null=True, default=None)
    re_entry_hours = serializers.IntegerField(min_value=0, max_value=1000, allow_null=True, default=None)
    pre_harvest_days = serializers.IntegerField(min_value=0, max_value=365, allow_null=True, default=None)

    class Meta:
        model = Treatment
        exclude = ["unit", "author"]


class DateOrInstantField(serializers.DateField):
    """Also accepts an ISO 8601 datetime, which stays a datetime if it has a UTC offset."""

    def to_internal_value(self, value: Any) -> date:
        try:
            parsed_time = datetime.fromisoformat(value)
        except (TypeError, ValueError):
            parsed_time = datetime.combine(super().to_internal_value(value), time.min)
        if parsed_time.tzinfo:
            validate_past_time(parsed_time)
            return parsed_time
        validate_past_time(datetime.combine(parsed_time, time.min, UTC))
        return parsed_time.date()


class ScoutingSerializer(FieldRecordSerializer[Scouting]):
    date = DateOrInstantField()
    disease = serializers.ChoiceField(DISEASE_CHOICES)
    incidence_pct = PercentField(default=0)
    severity_pct = PercentField(default=0)
    bbch_stage = BbchStageField(allow_null=True, default=None)
    photo_urls = serializers.ListField(
        child=serializers.RegexField(r"^/photos/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$"),
        max_length=MAX_PHOTO_COUNT,
        default=list,
    )
    notes = OptionalTextField(max_length=MAX_NOTES_LENGTH)

    class Meta:
        model = Scouting
        exclude = ["unit", "author"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Convert an instant in `date` to its date in the unit's time zone."""
        if isinstance(attrs["date"], datetime):
            unit = VineyardUnit.objects.filter(id=attrs["unit_id"]).first()
            attrs["date"] = attrs["date"].astimezone(ZoneInfo(unit.time_zone) if unit else UTC).date()
        return attrs


class ScanSerializer(FieldRecordSerializer[Scan]):
    taken_at = serializers.DateTimeField(validators=[validate_past_time])
    sample_count = serializers.IntegerField(min_value=1, max_value=10_000_000)
    ndvi = serializers.FloatField(min_value=-1, max_value=1)
    pri = serializers.FloatField(min_value=-1, max_value=1, allow_null=True, default=None)
    file_name = OptionalTextField(max_length=255)

    class Meta:
        model = Scan
        exclude = ["unit", "author"]


class PhotoUploadSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    unit_id = serializers.UUIDField()
    file = serializers.FileField()


class PhotoSerializer(serializers.Serializer[Any]):
    url = serializers.CharField()
