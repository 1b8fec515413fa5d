from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.serializers import validate_input
from farms.permissions import Permission, get_permitted_unit
from weather.ingest import authenticate_station
from weather.json_readings import ingest_json_readings
from weather.serializers.readings import (
    IngestResultSerializer,
    ReadingBatchSerializer,
    UnitForecastSerializer,
    UnitReadingsSerializer,
)
from weather.unit_readings import get_unit_forecast, get_unit_readings


class StationReadingsView(APIView):
    """Stores a station's readings. The header `Authorization: Bearer KEY` carries the station's key."""

    authentication_classes = []
    permission_classes = []

    def get_authenticate_header(self, request: Request) -> str:
        # Without a challenge, DRF turns 401 into 403.
        return "Bearer"

    @extend_schema(request=ReadingBatchSerializer, responses=IngestResultSerializer)
    def post(self, request: Request, external_id: str) -> Response:
        _scheme, _, key = request.headers.get("Authorization", "").partition(" ")
        station = authenticate_station(key.strip(), external_id)
        readings = validate_input(ReadingBatchSerializer, request.data)["readings"]
        return Response(
            IngestResultSerializer(ingest_json_readings(station.id, readings, timezone.now())).data
        )


class UnitForecastView(APIView):
    @extend_schema(responses=UnitForecastSerializer)
    def get(self, request: Request, unit_id: UUID) -> Response:
        unit = get_permitted_unit(get_request_user(request), unit_id, Permission.READ_FARM)
        return Response(UnitForecastSerializer(get_unit_forecast(unit, timezone.now())).data)


class UnitReadingsView(APIView):
    @extend_schema(parameters=[OpenApiParameter("since")], responses=UnitReadingsSerializer)
    def get(self, request: Request, unit_id: UUID) -> Response:
        unit = get_permitted_unit(get_request_user(request), unit_id, Permission.READ_FARM)
        cursor = request.query_params.get("since", "")
        return Response(UnitReadingsSerializer(get_unit_readings(unit, cursor, timezone.now())).data)
