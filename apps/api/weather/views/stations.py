from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from accounts.authentication import get_request_user
from common.serializers import validate_input
from farms.permissions import Permission, get_permitted_unit, require_permission
from weather.models import Station
from weather.serializers.stations import (
    KeyedStationSerializer,
    StationCreationSerializer,
    StationSerializer,
    StationUpdateSerializer,
)
from weather.stations import create_station, delete_station, replace_station_key, update_station


def get_managed_station(request: Request, station_id: UUID) -> Station:
    station = get_object_or_404(Station, id=station_id)
    require_permission(get_request_user(request), station.farm_id, Permission.MANAGE_DATA_SOURCES)
    return station


class StationViewSet(ViewSet):
    """Devices read stations through the change feed."""

    @extend_schema(request=StationCreationSerializer, responses={201: KeyedStationSerializer})
    def create(self, request: Request) -> Response:
        fields = validate_input(StationCreationSerializer, request.data)
        unit_ids = fields["unit_ids"]
        unit = get_permitted_unit(get_request_user(request), unit_ids[0], Permission.MANAGE_DATA_SOURCES)
        station, key = create_station(unit.farm_id, fields["external_id"], fields["name"], unit_ids)
        return Response({**StationSerializer(station).data, "key": key}, status.HTTP_201_CREATED)

    @extend_schema(request=StationUpdateSerializer, responses=StationSerializer)
    def partial_update(self, request: Request, station_id: UUID) -> Response:
        station = get_managed_station(request, station_id)
        fields = validate_input(StationUpdateSerializer, request.data)
        unit_ids = fields.pop("unit_ids", None)
        return Response(StationSerializer(update_station(station.id, fields, unit_ids)).data)

    @extend_schema(responses={204: None})
    def destroy(self, request: Request, station_id: UUID) -> Response:
        delete_station(get_managed_station(request, station_id).id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses=KeyedStationSerializer)
    def replace_key(self, request: Request, station_id: UUID) -> Response:
        station, key = replace_station_key(get_managed_station(request, station_id).id)
        return Response({**StationSerializer(station).data, "key": key})
