from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework_dataclasses.serializers import DataclassSerializer

from alerts.causes import AlertCause
from alerts.models import Alert, AlertStatus
from epidemiology.diseases import Disease
from epidemiology.results.assessment import RiskLevel


@extend_schema_field(DataclassSerializer(dataclass=AlertCause))
class AlertCauseField(serializers.JSONField):
    """Returns the stored JSON of an AlertCause as it is."""


class AlertSerializer(serializers.ModelSerializer[Alert]):
    unit_id = serializers.UUIDField(read_only=True)
    farm_id = serializers.UUIDField(source="unit.farm_id", read_only=True)
    disease = serializers.ChoiceField([disease.value for disease in Disease], read_only=True)
    level = serializers.ChoiceField([level.value for level in RiskLevel], read_only=True)
    status = serializers.ChoiceField(AlertStatus.values)
    cause = AlertCauseField(read_only=True)

    class Meta:
        model = Alert
        read_only_fields = ["risk_assessment_id", "cause_changed_at", "resolved_at"]
        fields = [
            "id",
            "unit_id",
            "farm_id",
            "disease",
            "level",
            "status",
            "cause",
            "created_at",
            "updated_at",
            *read_only_fields,
        ]


class PushTokenSerializer(serializers.Serializer[Any]):
    token = serializers.RegexField(
        r"^Expo(nent)?PushToken\[[!-~]+\]$",
        max_length=255,
        error_messages={"invalid": "token must have the form ExponentPushToken[...]."},
    )
