from typing import Any
from uuid import UUID

from rest_framework import serializers

from weather.models import LeafWetnessScale, RainGauge, Station, StationWarning

MAX_LINKED_UNIT_COUNT = 1000


class StationLatestValuesSerializer(serializers.Serializer[Any]):
    time = serializers.DateTimeField(help_text="It can lag lastReadingAt by a minute.")
    air_temp_c = serializers.FloatField(allow_null=True)
    rel_humidity_pct = serializers.FloatField(allow_null=True)
    day_rain_mm = serializers.FloatField(allow_null=True, help_text="Of the 24 h before `time`.")
    day_leaf_wetness_min = serializers.FloatField(allow_null=True, help_text="Of the 24 h before `time`.")


class UnitCalibrationSerializer(serializers.Serializer[Any]):
    unit_id = serializers.UUIDField()
    humidity_bias_pct = serializers.FloatField(allow_null=True, help_text="Null below 72 paired hours.")
    paired_hour_count = serializers.IntegerField()


class StationSerializer(serializers.ModelSerializer[Station]):
    farm_id = serializers.UUIDField()
    unit_id = serializers.SerializerMethodField(help_text="The first of unitIds.")
    unit_ids = serializers.SerializerMethodField()
    latest_values = StationLatestValuesSerializer(allow_null=True)
    warnings = serializers.ListField(child=serializers.ChoiceField(StationWarning.choices))
    calibrations = UnitCalibrationSerializer(many=True)

    class Meta:
        model = Station
        fields = [
            "id",
            "farm_id",
            "external_id",
            "name",
            "unit_id",
            "unit_ids",
            "created_at",
            "last_reading_at",
            "status",
            "reading_count",
            "latest_values",
            "warnings",
            "calibrations",
            "preferred_rain_gauge",
            "leaf_wetness_scale",
            "leaf_wet_threshold_pct",
        ]

    def get_unit_ids(self, station: Station) -> list[UUID]:
        return [link.unit_id for link in station.links.all()]

    def get_unit_id(self, station: Station) -> UUID | None:
        return next(iter(self.get_unit_ids(station)), None)


class KeyedStationSerializer(StationSerializer):
    key = serializers.CharField(help_text="Returned once; the server keeps only its digest.")

    class Meta(StationSerializer.Meta):
        fields = [*StationSerializer.Meta.fields, "key"]


def _define_unit_ids_field() -> serializers.ListField:
    return serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_LINKED_UNIT_COUNT, required=False
    )


class StationCreationSerializer(serializers.Serializer[Any]):
    external_id = serializers.RegexField(
        r"^[A-Za-z0-9][A-Za-z0-9_.:-]*$",
        max_length=64,
        error_messages={"invalid": "Use only letters, digits and - _ . : in the station ID."},
    )
    name = serializers.CharField(
        max_length=120, required=False, allow_blank=True, help_text="Defaults to externalId."
    )
    unit_id = serializers.UUIDField(required=False)
    unit_ids = _define_unit_ids_field()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        unit_ids = ([attrs["unit_id"]] if "unit_id" in attrs else []) + attrs.get("unit_ids", [])
        if not unit_ids:
            raise serializers.ValidationError({"unit_ids": "Choose at least one unit."})
        return attrs | {"unit_ids": unit_ids, "name": attrs.get("name") or attrs["external_id"]}


class StationUpdateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=120, required=False)
    unit_ids = _define_unit_ids_field()
    preferred_rain_gauge = serializers.ChoiceField(RainGauge.choices, required=False)
    leaf_wetness_scale = serializers.ChoiceField(LeafWetnessScale.choices, required=False)
    leaf_wet_threshold_pct = serializers.IntegerField(min_value=1, max_value=100, required=False)
