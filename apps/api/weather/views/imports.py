from uuid import UUID

from django.shortcuts import get_object_or_404
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from common.errors import PayloadTooLargeError
from common.parsers import reject_oversized_upload
from common.serializers import validate_input
from common.tasks import enqueue_on_commit
from weather.imports import create_import
from weather.serializers.imports import StationFileSerializer, StationImportSerializer
from weather.station_csv.reader import FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES
from weather.tasks import import_station_file
from weather.views.stations import get_managed_station


class StationImportViewSet(ViewSet):
    parser_classes = [CamelCaseMultiPartParser]

    @extend_schema(request=StationFileSerializer, responses={202: StationImportSerializer})
    def create(self, request: Request, station_id: UUID) -> Response:
        station = get_managed_station(request, station_id)
        reject_oversized_upload(request, MAX_FILE_BYTES)
        options = validate_input(StationFileSerializer, request.data)
        file = options.pop("file")
        if file.size > MAX_FILE_BYTES:
            raise PayloadTooLargeError(FILE_TOO_LARGE_MESSAGE)
        station_import = create_import(station, file.read(), options)
        enqueue_on_commit(import_station_file, str(station_import.id))
        return Response(StationImportSerializer(station_import).data, status.HTTP_202_ACCEPTED)

    @extend_schema(responses=StationImportSerializer)
    def retrieve(self, request: Request, station_id: UUID, import_id: UUID) -> Response:
        imports = get_managed_station(request, station_id).imports.defer("content")
        return Response(StationImportSerializer(get_object_or_404(imports, id=import_id)).data)
