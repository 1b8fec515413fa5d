from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from weather.models import WeatherSource
from weather.readings import MAX_BATCH_READING_COUNT

_JSON_FIELD_NAMES = {
    "time": "time",
    "air_temp_c": "airTempC",
    "rel_humidity_pct": "relHumidityPct",
    "rain_mm": "rainMm",
    "leaf_wetness_min": "leafWetnessMin",
}


class ReadingFieldNameField(serializers.ChoiceField):
    """The name of a reading's field as a value, which the renderer does not convert to camel case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(list(_JSON_FIELD_NAMES.values()), **kwargs)

    def to_representation(self, value: Any) -> str:
        return _JSON_FIELD_NAMES[value]


class StationReadingSerializer(serializers.Serializer[Any]):
    time = serializers.DateTimeField(help_text="End of the interval, with a UTC offset.")
    air_temp_c = serializers.FloatField(required=False, allow_null=True)
    rel_humidity_pct = serializers.FloatField(required=False, allow_null=True)
    rain_mm = serializers.FloatField(required=False, allow_null=True)
    leaf_wetness_min = serializers.FloatField(required=False, allow_null=True)


@extend_schema_field(StationReadingSerializer(many=True))
class UnvalidatedReadingsField(serializers.ListField):
    """Ingest validates each element on its own, so that a bad one does not fail the batch."""


class ReadingBatchSerializer(serializers.Serializer[Any]):
    readings = UnvalidatedReadingsField(
        max_length=MAX_BATCH_READING_COUNT,
        error_messages={"max_length": "Send at most {max_length} readings in one request."},
    )


class ReadingRejectionSerializer(serializers.Serializer[Any]):
    index = serializers.IntegerField()
    field = ReadingFieldNameField(source="field_name", help_text='"time" rejects the whole reading.')
    message = serializers.CharField()


class IngestResultSerializer(serializers.Serializer[Any]):
    accepted_count = serializers.IntegerField()
    rejections = ReadingRejectionSerializer(many=True)


class ReadingSerializer(serializers.Serializer[Any]):
    """One hour of a unit's weather."""

    id = serializers.CharField()
    station_id = serializers.CharField(help_text='The id of the station, or "forecast".')
    unit_id = serializers.UUIDField()
    time = serializers.DateTimeField(help_text="End of the hour.")
    air_temp_c = serializers.FloatField(allow_null=True)
    rel_humidity_pct = serializers.FloatField(allow_null=True)
    rain_mm = serializers.FloatField(allow_null=True)
    leaf_wetness_min = serializers.FloatField(allow_null=True)
    wind_speed_kmh = serializers.FloatField(allow_null=True)
    is_wet = serializers.BooleanField(help_text="Whether the infection models count the hour as wet.")
    source = serializers.ChoiceField(WeatherSource.choices)  # type: ignore[assignment]
    rain_source = serializers.ChoiceField(WeatherSource.choices)


class UnitForecastSerializer(serializers.Serializer[Any]):
    fetched_at = serializers.DateTimeField(allow_null=True)
    age_minutes = serializers.IntegerField(allow_null=True)
    readings = ReadingSerializer(many=True)


class UnitReadingsSerializer(serializers.Serializer[Any]):
    source_key = serializers.CharField(help_text="Equal for units that share a station and a grid cell.")
    cursor = serializers.CharField(help_text="Pass as `since` to receive only the hours that changed.")
    history_from = serializers.DateTimeField(help_text="Earlier hours are no longer served.")
    changed_from = serializers.DateTimeField(help_text="`readings` replaces every hour from this one on.")
    readings = ReadingSerializer(many=True)
