"""OpenAPI schemas of the stored results, derived from the engine's dataclasses.

risk.records builds the records, and they are served as stored.
"""

from typing import Any

from rest_framework import serializers
from rest_framework_dataclasses.serializers import DataclassSerializer

from epidemiology.ingredients.types import IngredientCatalogue
from epidemiology.results.assessment import DailySummary, RiskAssessment
from epidemiology.results.infection import InfectionEvent
from epidemiology.results.unit_risk import UnitRisk


class RiskAssessmentSerializer(DataclassSerializer[RiskAssessment]):
    id = serializers.UUIDField()
    unit_id = serializers.UUIDField()

    class Meta:
        dataclass = RiskAssessment


class WeatherSourceSerializer(serializers.Serializer[Any]):
    source = serializers.ChoiceField(["station", "forecast"], help_text="What feeds the unit now.")  # type: ignore[assignment]
    station_id = serializers.UUIDField(allow_null=True)
    last_reading_at = serializers.DateTimeField(allow_null=True)
    forecast_fetched_at = serializers.DateTimeField(allow_null=True)
    humidity_bias_pct = serializers.FloatField(allow_null=True, help_text="Null until calibrated.")
    paired_hour_count = serializers.IntegerField()
    is_gauge_blocked = serializers.BooleanField()


class UnitRecordSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    unit_id = serializers.UUIDField()
    farm_id = serializers.UUIDField()


class UnitRiskSnapshotSerializer(UnitRecordSerializer, DataclassSerializer[UnitRisk]):
    assessments = RiskAssessmentSerializer(many=True)
    weather_source_key = serializers.CharField()
    weather = WeatherSourceSerializer()

    class Meta:
        dataclass = UnitRisk
        ref_name = "UnitRiskSnapshot"


class InfectionEventRecordSerializer(UnitRecordSerializer, DataclassSerializer[InfectionEvent]):
    class Meta:
        dataclass = InfectionEvent
        ref_name = "InfectionEventRecord"


class RiskSummarySerializer(UnitRecordSerializer):
    month = serializers.CharField(help_text="YYYY-MM, in the unit's time zone.")
    days = DataclassSerializer[DailySummary](dataclass=DailySummary, many=True)


class UnitRiskResponseSerializer(UnitRiskSnapshotSerializer):
    infection_events = InfectionEventRecordSerializer(many=True)

    class Meta:
        dataclass = UnitRisk
        ref_name = "UnitRiskResponse"


class IngredientCatalogueSerializer(DataclassSerializer[IngredientCatalogue]):
    id = serializers.CharField()

    class Meta:
        dataclass = IngredientCatalogue
