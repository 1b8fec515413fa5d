from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.fields import (
    BbchStageField,
    NormalizedEmailField,
    OptionalTextField,
    PercentField,
    validate_positive,
)
from epidemiology.diseases import Disease
from farms.models import Farm, Membership, VineyardUnit
from farms.permissions import ROLE_PERMISSIONS, Permission


class FarmSerializer(serializers.ModelSerializer[Farm]):
    owner_id = serializers.UUIDField(read_only=True)
    region = OptionalTextField(max_length=120)
    monitored_diseases = serializers.ListField(
        child=serializers.ChoiceField([disease.value for disease in Disease]), min_length=1, required=False
    )

    class Meta:
        model = Farm
        exclude = ["owner"]

    def validate_monitored_diseases(self, diseases: list[str]) -> list[str]:
        return [disease.value for disease in Disease if disease in diseases]


class MembershipSerializer(serializers.ModelSerializer[Membership]):
    farm_id = serializers.UUIDField()
    user_id = serializers.UUIDField(read_only=True, allow_null=True)
    invite_email = NormalizedEmailField()
    display_name = serializers.CharField(source="user.display_name", read_only=True, allow_null=True)
    permissions = serializers.SerializerMethodField()

    class Meta:
        model = Membership
        exclude = ["farm", "user", "invited_by"]
        read_only_fields = ["status"]

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField([permission.value for permission in Permission]))
    )
    def get_permissions(self, membership: Membership) -> list[Permission]:
        return list(ROLE_PERMISSIONS[membership.role]) if membership.user_id else []


class InvitationSerializer(serializers.ModelSerializer[Membership]):
    """A pending membership, as its invitee sees it."""

    farm_name = serializers.CharField(source="farm.name")
    invited_by_name = serializers.CharField(source="invited_by.display_name", allow_null=True)

    class Meta:
        model = Membership
        fields = ["id", "farm_name", "role", "invited_by_name", "created_at"]


class VineyardUnitSerializer(serializers.ModelSerializer[VineyardUnit]):
    farm_id = serializers.UUIDField()
    station_id = serializers.UUIDField(source="station_link.station_id", read_only=True, allow_null=True)
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lon = serializers.FloatField(min_value=-180, max_value=180)
    area_ha = serializers.FloatField(max_value=1000, validators=[validate_positive])
    variety = OptionalTextField(max_length=120)
    row_spacing_m = serializers.FloatField(min_value=0.3, max_value=5)
    vine_spacing_m = serializers.FloatField(min_value=0.3, max_value=5)
    training_system = OptionalTextField(max_length=120)
    soil_texture = OptionalTextField(max_length=120)
    soil_ph = serializers.FloatField(min_value=0, max_value=14, allow_null=True, default=None)
    organic_matter_pct = PercentField(allow_null=True, default=None)
    bbch_stage = BbchStageField()
    shoot_length_cm = serializers.FloatField(min_value=0, max_value=1000)

    class Meta:
        model = VineyardUnit
        exclude = ["farm"]


class DeletionCountsSerializer(serializers.Serializer[Any]):
    unit_count = serializers.IntegerField()
    reading_count = serializers.IntegerField()
    scan_count = serializers.IntegerField()
    assessment_count = serializers.IntegerField()
    alert_count = serializers.IntegerField()
    treatment_count = serializers.IntegerField()
    scouting_count = serializers.IntegerField()
    photo_count = serializers.IntegerField()
